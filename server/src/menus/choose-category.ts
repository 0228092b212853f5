import { Refusal } from '../refusal';
import { nameKey } from '../venues/typed-text';
import type { StoredItem } from './stored-menu';

const DEFAULT_CATEGORY = 'Menu';

/** For a sheet without categories: an item that is on the menu stays where it is, and a retired one returns there. */
export function categoryChooser(storedItems: StoredItem[]): (itemName: string) => string {
  const categoriesByName = new Map<string, Set<string>>();
  const current = new Set(
    storedItems.filter(({ retired }) => !retired).map(({ name }) => nameKey(name)),
  );
  for (const { name, category, retired } of storedItems) {
    const key = nameKey(name);
    if (retired && current.has(key)) continue;
    categoriesByName.set(key, (categoriesByName.get(key) ?? new Set<string>()).add(category));
  }
  return (itemName) => {
    const categories = [...(categoriesByName.get(nameKey(itemName)) ?? [])];
    if (categories.length <= 1) return categories[0] ?? DEFAULT_CATEGORY;
    throw new Refusal(
      'invalid_input',
      `"${itemName}" is known under ${categories.join(' and ')}. Add a category column to say which.`,
    );
  };
}
