import type { Currency } from '@bluehour/core/money';
import type { StoredItem } from '../../menus/stored-menu';
import { writeLabels } from '../values/label-lists';
import { writeOptionGroups } from '../values/option-groups';
import type { Columns } from './match-columns';
import type { SavedCell } from './save-sheet';

export const MENU_COLUMNS = {
  category: { headings: ['category', 'category name', 'section', 'group', 'course', 'kategorie'] },
  name: {
    headings: [
      'name',
      ...['item', 'item name', 'menu item', 'title', 'product', 'product name', 'dish', 'drink'],
      'artikel',
    ],
    required: true,
  },
  priceMinor: {
    headings: [
      'price',
      'unit price',
      'item price',
      'sale price',
      'sales price',
      'selling price',
      'preis',
    ],
    required: true,
  },
  description: { headings: ['description', 'desc', 'details', 'ingredients', 'beschreibung'] },
  available: { headings: ['available', 'availability', 'in stock'] },
  ageRestricted: { headings: ['age restricted', 'age restriction', '18+', '21+', 'alcoholic'] },
  allergens: { headings: ['allergens', 'allergen', 'allergy', 'allergies', 'allergene'] },
  dietLabels: { headings: ['diet', 'diet labels', 'diets', 'dietary'] },
  optionGroups: { headings: ['options', 'option groups', 'modifiers', 'choices'] },
  imageKey: { headings: ['image', 'image file', 'image key', 'photo', 'picture', 'bild'] },
  size: { headings: ['size', 'serving', 'portion'] },
  soldOut: { headings: ['sold out', 'out of stock', 'unavailable'] },
  currency: { headings: ['currency'] },
} satisfies Columns<string>;

export type MenuField = keyof typeof MENU_COLUMNS;

const yesOrNo = (value: boolean): string => (value ? 'yes' : 'no');

/** A row of headings, then the items, in the form that an import reads back unchanged. */
export function toMenuRows(items: StoredItem[], currency: Currency): SavedCell[][] {
  const exported: [MenuField, (item: StoredItem) => SavedCell][] = [
    ['category', (item) => item.category],
    ['name', (item) => item.name],
    ['priceMinor', (item) => ({ amountMinor: item.priceMinor })],
    ['description', (item) => item.description],
    ['available', (item) => yesOrNo(item.available)],
    ['ageRestricted', (item) => yesOrNo(item.ageRestricted)],
    ['allergens', (item) => writeLabels(item.allergens)],
    ['dietLabels', (item) => writeLabels(item.dietLabels)],
    ['optionGroups', (item) => writeOptionGroups(item.optionGroups, currency)],
    ['imageKey', (item) => item.imageKey ?? ''],
  ];
  return [
    exported.map(([field]) => MENU_COLUMNS[field].headings[0]),
    ...items.map((item) => exported.map(([, write]) => write(item))),
  ];
}
