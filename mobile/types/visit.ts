import type { OptionChoice, Seat } from '@bluehour/core/api/menus';

export interface CartLine {
  menuItemId: string;
  name: string;
  options: OptionChoice[];
  /** The price that the guest saw, with its options. */
  unitPriceMinor: number;
  qty: number;
}

/** All that the device keeps of one venue: the table, the cart and the payment under way. */
export interface Visit extends Seat {
  tableCode: string;
  scannedAt: number;
  /** When the guest was last known to be at this table. */
  confirmedAt: number;
  lines: CartLine[];
  note: string;
  tipPercent: number;
  /** Kept, through cart edits too, until an order is known to hold it. */
  payment: { key: string; outcome: 'unknown' | 'not_found' | 'refused' } | null;
}
