import type { MenuItem, OptionChoice, PricedOption } from './api/menus';

export interface ItemPrice {
  unitPriceMinor: number;
  options: PricedOption[];
}

/** Prices one item with its chosen options. Null when the choices do not fit its option groups. */
export function priceItem(
  item: Pick<MenuItem, 'priceMinor' | 'optionGroups'>,
  choices: readonly OptionChoice[],
): ItemPrice | null {
  const options: PricedOption[] = [];
  for (const group of item.optionGroups) {
    const chosen = group.options.filter(({ name }) =>
      choices.some((choice) => choice.group === group.name && choice.name === name),
    );
    if (chosen.length < group.min || chosen.length > group.max) return null;
    options.push(
      ...chosen.map(({ name, priceMinor }) => ({ group: group.name, name, priceMinor })),
    );
  }
  if (options.length !== choices.length) return null;
  const unitPriceMinor = options.reduce((sum, option) => sum + option.priceMinor, item.priceMinor);
  return { unitPriceMinor, options };
}

export function subtotalOf(lines: readonly { unitPriceMinor: number; qty: number }[]): number {
  return lines.reduce((sum, line) => sum + line.unitPriceMinor * line.qty, 0);
}

/** How a cart line differs from today's menu. */
export type LineChange =
  { change: 'unavailable' | 'options' } | { change: 'price'; unitPriceMinor: number };

/** The server refuses a payment by this rule, and the cart marks its lines by it. */
export function reviewLine<Item extends Pick<MenuItem, 'priceMinor' | 'optionGroups'>>(
  seen: { unitPriceMinor: number; options: readonly OptionChoice[] },
  itemOnSale: Item | undefined,
): LineChange | (ItemPrice & { change: null; item: Item }) {
  if (!itemOnSale) return { change: 'unavailable' };
  const price = priceItem(itemOnSale, seen.options);
  if (!price) return { change: 'options' };
  if (price.unitPriceMinor !== seen.unitPriceMinor)
    return { change: 'price', unitPriceMinor: price.unitPriceMinor };
  return { ...price, change: null, item: itemOnSale };
}
