import { eq, getTableColumns } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { menuCategories, menuItems } from '../db/schema';

export type CategoryRow = typeof menuCategories.$inferSelect;
export type ItemRow = typeof menuItems.$inferSelect;

export interface StoredItem extends ItemRow {
  category: string;
}

const categoryOrder = [menuCategories.sortOrder, menuCategories.name, menuCategories.id];

export function selectCategories(db: Executor, venueId: string): Promise<CategoryRow[]> {
  return db
    .select()
    .from(menuCategories)
    .where(eq(menuCategories.venueId, venueId))
    .orderBy(...categoryOrder);
}

/** Every item of a venue, retired ones too, in the order that guests see. */
export function selectStoredItems(db: Executor, venueId: string) {
  return db
    .select({ ...getTableColumns(menuItems), category: menuCategories.name })
    .from(menuItems)
    .innerJoin(menuCategories, eq(menuCategories.id, menuItems.categoryId))
    .where(eq(menuCategories.venueId, venueId))
    .orderBy(...categoryOrder, menuItems.sortOrder, menuItems.name);
}

export async function listCurrentItems(db: Executor, venueId: string): Promise<StoredItem[]> {
  return (await selectStoredItems(db, venueId)).filter(({ retired }) => !retired);
}
