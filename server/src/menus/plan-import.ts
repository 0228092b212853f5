import { randomUUID } from 'node:crypto';
import type { MenuItem } from '@bluehour/core/api/menus';
import { applyEdit, type FieldChange } from '../venues/bulk-edits';
import { nameKey } from '../venues/typed-text';
import type { CategoryRow, StoredItem } from './stored-menu';

/** Category and name identify the item. Whatever a draft leaves out stays as it is stored. */
export interface ItemDraft extends Partial<Omit<MenuItem, 'id' | 'categoryId'>> {
  category: string;
  name: string;
  priceMinor: number;
}

export interface MenuImport {
  /** New items, and retired ones that are back. */
  added: StoredItem[];
  changed: { row: StoredItem; changes: FieldChange<StoredItem>[] }[];
  retired: StoredItem[];
  unchanged: number;
  reordered: boolean;
}

interface MenuRows {
  categories: CategoryRow[];
  items: StoredItem[];
}

const NEW_ITEM = {
  description: '',
  imageKey: null,
  available: true,
  ageRestricted: false,
  allergens: [],
  dietLabels: [],
  optionGroups: [],
};

/** Categories come in the order in which the drafts first name them. */
function groupByCategory(
  venueId: string,
  stored: CategoryRow[],
  drafts: ItemDraft[],
): { category: CategoryRow; drafts: ItemDraft[] }[] {
  const storedByKey = new Map(stored.toReversed().map((row) => [nameKey(row.name), row]));
  const groups = new Map<string, { category: CategoryRow; drafts: ItemDraft[] }>();
  for (const draft of drafts) {
    const key = nameKey(draft.category);
    if (!groups.has(key)) {
      const wanted = { name: draft.category, sortOrder: groups.size };
      const before = storedByKey.get(key) ?? { ...wanted, id: randomUUID(), venueId };
      groups.set(key, { category: applyEdit(before, wanted).row, drafts: [] });
    }
    groups.get(key)!.drafts.push(draft);
  }
  return [...groups.values()];
}

/** The rows that make the stored menu into the drafted one, and what that changes for guests. */
export function planImport(
  venueId: string,
  stored: MenuRows,
  allDrafts: ItemDraft[],
): MenuRows & { result: MenuImport } {
  const current = stored.items.filter(({ retired }) => !retired);
  // Current items come last, so that one wins over a retired namesake.
  const storedByKey = new Map(
    [...stored.items.filter(({ retired }) => retired), ...current].map((item) => [
      nameKey(item.category, item.name),
      item,
    ]),
  );
  const groups = groupByCategory(venueId, stored.categories, allDrafts);
  const items: StoredItem[] = [];
  const added: MenuImport['added'] = [];
  const changed: MenuImport['changed'] = [];
  const keptIds = new Set<string>();

  for (const { category, drafts } of groups) {
    for (const [sortOrder, draft] of drafts.entries()) {
      const place = { categoryId: category.id, sortOrder, retired: false };
      const before = storedByKey.get(nameKey(draft.category, draft.name));
      const edit = applyEdit<StoredItem>(
        { ...(before ?? { ...draft, ...NEW_ITEM, id: randomUUID() }), ...place },
        { ...draft, category: category.name },
      );
      items.push(edit.row);
      if (!before || before.retired) {
        added.push(edit.row);
      } else {
        keptIds.add(before.id);
        if (edit.changes.length > 0) changed.push(edit);
      }
    }
  }

  const retired = current.filter(({ id }) => !keptIds.has(id));
  const keptBefore = current.filter(({ id }) => keptIds.has(id));
  const reordered = [...keptIds].some((id, index) => id !== keptBefore[index]!.id);
  return {
    categories: groups.map(({ category }) => category),
    items: [...items, ...retired.map((item) => ({ ...item, retired: true }))],
    result: { added, changed, retired, reordered, unchanged: keptIds.size - changed.length },
  };
}
