import type { MenuCategory, MenuItem } from '@bluehour/core/api/menus';
import { foldForSearch } from './wording';

export type MenuRow = { key: string; categoryId: string } & (
  | { kind: 'heading'; name: string }
  | { kind: 'cards'; items: MenuItem[] }
  | { kind: 'compact'; item: MenuItem }
);

export function searchMenu(categories: MenuCategory[], search: string): MenuCategory[] {
  const words = foldForSearch(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return categories;
  return categories
    .map((category) => ({
      ...category,
      items: category.items.filter((item) => {
        const text = foldForSearch(
          [category.name, item.name, item.description, ...item.dietLabels].join(' '),
        );
        return words.every((word) => text.includes(word));
      }),
    }))
    .filter(({ items }) => items.length > 0);
}

/** Flattens a menu for one recycled list: two cards a row, or compact rows where `asCards` says no. */
export function toMenuRows(
  categories: MenuCategory[],
  asCards: (category: MenuCategory) => boolean,
): MenuRow[] {
  return categories.flatMap((category) => {
    const { id: categoryId, name, items } = category;
    const paired = asCards(category);
    const rows = items.flatMap((item, index): MenuRow[] => {
      if (!paired) return [{ kind: 'compact', key: item.id, categoryId, item }];
      return index % 2 === 0
        ? [{ kind: 'cards', key: item.id, categoryId, items: items.slice(index, index + 2) }]
        : [];
    });
    return [{ kind: 'heading' as const, key: categoryId, categoryId, name }, ...rows];
  });
}
