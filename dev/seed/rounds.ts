import type { OptionChoice, OptionGroup } from '@bluehour/core/api/menus';
import type { OrderRequest } from '@bluehour/core/api/orders';
import { priceItem, subtotalOf } from '@bluehour/core/pricing';
import { tableQrText } from '@bluehour/core/table-code';
import { cycle, type Random } from '../artwork/drawing';
import type { Bar } from './read-bar';

const NOTES = [
  'No straws, please',
  'Easy on the ice',
  'A jug of tap water too, please',
  'It’s her birthday!',
  'Nut allergy at the table',
  'Bring it all together, we are by the window',
];

function chooseOptions({ name, min, options }: OptionGroup, random: Random): OptionChoice[] {
  const count = min || (random.chance(0.5) ? 1 : 0);
  const first = Math.floor(random.between(0, options.length));
  return Array.from({ length: count }, (_, index) => ({
    group: name,
    name: cycle(options, first + index).name,
  }));
}

/** What a table might order. */
export function inventRound({ itemsOnSale, tableCodes }: Bar, random: Random): OrderRequest {
  // Squaring favours the top of the menu, so that there are clear best sellers.
  const pickItem = () =>
    cycle(itemsOnSale, Math.floor(random.between(0, 1) ** 2 * itemsOnSale.length));
  const items = new Set(Array.from({ length: random.pick([1, 1, 2, 2, 2, 3, 4]) }, pickItem));

  const lines = [...items].map((item) => {
    const options = item.optionGroups.flatMap((group) => chooseOptions(group, random));
    const { unitPriceMinor } = priceItem(item, options)!;
    return { menuItemId: item.id, qty: random.pick([1, 1, 1, 2, 2, 3]), unitPriceMinor, options };
  });
  return {
    tableCode: tableQrText(random.pick(tableCodes)),
    lines,
    note: random.chance(0.25) ? random.pick(NOTES) : null,
    tipMinor: Math.round((subtotalOf(lines) * random.pick([0, 0, 0, 5, 10, 10, 15])) / 100),
  };
}
