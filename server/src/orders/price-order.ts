import { randomUUID } from 'node:crypto';
import type { ChangedLine, OrderLine, OrderRequest } from '@bluehour/core/api/orders';
import { LIMITS } from '@bluehour/core/limits';
import { reviewLine, subtotalOf } from '@bluehour/core/pricing';
import type { ItemOnSale } from '../menus/find-table';
import { Refusal } from '../refusal';

export interface PricedOrder {
  lines: OrderLine[];
  tipMinor: number;
  totalMinor: number;
}

/** Totals the order from today's prices, and refuses it if any differs from what the guest saw. */
export function priceOrder(request: OrderRequest, itemsOnSale: ItemOnSale[]): PricedOrder {
  const lines: OrderLine[] = [];
  const changed: ChangedLine[] = [];

  for (const [index, line] of request.lines.entries()) {
    const { menuItemId, qty } = line;
    const review = reviewLine(
      line,
      itemsOnSale.find(({ id }) => id === menuItemId),
    );
    if (review.change) {
      changed.push({ index, menuItemId, ...review });
    } else {
      const { item, unitPriceMinor, options } = review;
      lines.push({
        id: randomUUID(),
        menuItemId,
        nameSnapshot: item.name,
        unitPriceMinor,
        qty,
        options,
        ageRestricted: item.ageRestricted,
        refundedQty: 0,
      });
    }
  }
  if (changed.length > 0)
    throw new Refusal('menu_changed', 'Menu changed, review cart', { details: { lines: changed } });

  const totalMinor = subtotalOf(lines) + request.tipMinor;
  if (totalMinor > LIMITS.amountMinor)
    throw new Refusal('invalid_input', 'That total is too large for one order');
  return { lines, tipMinor: request.tipMinor, totalMinor };
}
