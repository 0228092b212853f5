import type { IncomingHttpHeaders } from 'node:http';

export type CardPaymentState =
  /** The checkout is open and no card was tried. */
  | 'unpaid'
  /** The same after the checkout expired, so it is safe to cancel. */
  | 'abandoned'
  | 'in_progress'
  | 'paid'
  | 'failed'
  /** The card was charged, and the charge has since been undone. */
  | 'reversed'
  /** Money may have moved, but not in a way that can be credited. A person must look. */
  | 'needs_review';

export interface CardPayment {
  reference: string;
  state: CardPaymentState;
  amountMinor: number;
  receivedMinor: number | null;
  currency: string;
  checkoutUrl: string | null;
}

export type CardEvent =
  | { kind: 'payment'; payment: CardPayment }
  | { kind: 'dispute'; reference: string }
  /** Correctly signed, but nothing that we act on. */
  | { kind: 'other' }
  /** The signature is missing or wrong. */
  | { kind: 'forged' };

export interface CheckoutRequest {
  reference: string;
  amountMinor: number;
  currency: string;
  returnUrl: string;
}

export interface CardProcessor {
  newReference(): string;
  /** Safe to repeat with the same reference. Gives up within about seven seconds. */
  openCheckout(request: CheckoutRequest): Promise<CardPayment>;
  /** Null only when the processor itself says that it has no such payment. */
  findPayment(reference: string): Promise<CardPayment | null>;
  /** Safe to repeat. Rejects when the payment went ahead in the meantime. */
  cancelPayment(reference: string): Promise<void>;
  /** `body` must be the exact bytes received, since those are what is signed. */
  readEvent(body: Buffer, headers: IncomingHttpHeaders): CardEvent;
}
