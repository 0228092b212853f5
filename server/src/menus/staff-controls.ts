import type { MenuItem, Ordering } from '@bluehour/core/api/menus';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../context';
import { menuCategories, menuItems, menuStates } from '../db/schema';
import { found } from '../refusal';
import { menuItemColumns } from './item-columns';

// Neither announces its change: the database does, as it must for an operator's plain SQL.

export async function setItemAvailability(
  { db }: Context,
  venueId: string,
  itemId: string,
  available: boolean,
): Promise<MenuItem> {
  const ownCategories = db
    .select({ id: menuCategories.id })
    .from(menuCategories)
    .where(eq(menuCategories.venueId, venueId));
  const [item] = await db
    .update(menuItems)
    .set({ available })
    .where(
      and(
        eq(menuItems.id, itemId),
        eq(menuItems.retired, false),
        inArray(menuItems.categoryId, ownCategories),
      ),
    )
    .returning(menuItemColumns);
  return found(item, 'Item');
}

export async function setOrdering(
  { db }: Context,
  venueId: string,
  { paused, message }: { paused: boolean; message?: string | null },
): Promise<Ordering> {
  const state = { paused, pauseMessage: (paused && message) || null };
  await db
    .insert(menuStates)
    .values({ venueId, ...state })
    .onConflictDoUpdate({ target: menuStates.venueId, set: state });
  return { paused, message: state.pauseMessage };
}
