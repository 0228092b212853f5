import type { Menu, MenuItem, OptionChoice } from '@bluehour/core/api/menus';
import type { OrderLine } from '@bluehour/core/api/orders';
import { LIMITS } from '@bluehour/core/limits';
import { priceItem, subtotalOf } from '@bluehour/core/pricing';
import type { CartLine, Visit } from '@/types/visit';

type Choice = Pick<CartLine, 'menuItemId' | 'options'>;

/** The same item with the same options is one line. */
export function lineKeyOf({ menuItemId, options }: Choice): string {
  return JSON.stringify([menuItemId, options.map(({ group, name }) => [group, name]).sort()]);
}

/** Null when the choices do not fit the item's option groups. */
export function toCartLine(
  item: MenuItem,
  choices: readonly OptionChoice[],
  qty: number,
): CartLine | null {
  const price = priceItem(item, choices);
  if (!price) return null;
  const options = price.options.map(({ group, name }) => ({ group, name }));
  return {
    menuItemId: item.id,
    name: item.name,
    options,
    unitPriceMinor: price.unitPriceMinor,
    qty,
  };
}

/** Null when the cart cannot hold that much. */
export function withLineAdded(lines: CartLine[], added: CartLine): CartLine[] | null {
  const same = lines.find((line) => lineKeyOf(line) === lineKeyOf(added));
  if (!same) return lines.length < LIMITS.cartLines ? [...lines, added] : null;
  const qty = same.qty + added.qty;
  return qty > LIMITS.lineQuantity
    ? null
    : lines.map((line) => (line === same ? { ...same, qty } : line));
}

export function withLineTaken(lines: CartLine[], taken: Choice & { qty: number }): CartLine[] {
  return lines
    .map((line) =>
      lineKeyOf(line) === lineKeyOf(taken) ? { ...line, qty: line.qty - taken.qty } : line,
    )
    .filter(({ qty }) => qty > 0);
}

export function itemCountOf(lines: readonly { qty: number }[]): number {
  return lines.reduce((count, { qty }) => count + qty, 0);
}

export function findItemOnSale(menu: Menu, menuItemId: string): MenuItem | undefined {
  return menu.categories
    .flatMap(({ items }) => items)
    .find(({ id, available }) => id === menuItemId && available);
}

/** An earlier round at today's prices, and the names of whatever can no longer be had. */
export function repeatRound(round: OrderLine[], menu: Menu): { lines: CartLine[]; gone: string[] } {
  const lines: CartLine[] = [];
  const gone: string[] = [];
  for (const { menuItemId, options, qty, nameSnapshot } of round) {
    const item = findItemOnSale(menu, menuItemId);
    const line = item && toCartLine(item, options, qty);
    if (line) lines.push(line);
    else gone.push(nameSnapshot);
  }
  return { lines, gone };
}

export function tipOf({ lines, tipPercent }: Pick<Visit, 'lines' | 'tipPercent'>): number {
  return Math.round((subtotalOf(lines) * tipPercent) / 100);
}
