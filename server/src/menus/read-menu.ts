import type { Menu, MenuCategory, MenuItem } from '@bluehour/core/api/menus';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { gathered } from '../db/gathered';
import { jsonRows } from '../db/json-rows';
import { menuCategories, menuItems, menuStates, venues } from '../db/schema';
import { found } from '../refusal';
import { openStateOf, scheduleColumns } from '../venues/schedule';
import { menuItemColumns } from './item-columns';

/** All of a menu but its items, whose `version` the database replaces whenever they change. */
export interface MenuHeading extends Omit<Menu, 'categories'> {
  version: string | null;
}

const selectHeading = gathered(
  'menu-heading',
  (db, isAskedFor) =>
    db
      .select({
        id: venues.id,
        name: venues.name,
        ...scheduleColumns,
        version: menuStates.version,
        paused: menuStates.paused,
        message: menuStates.pauseMessage,
      })
      .from(venues)
      .leftJoin(menuStates, eq(menuStates.venueId, venues.id))
      .where(and(isAskedFor(venues.id), sql`${venues.active}`)),
  (venue) => venue.id,
);

export async function readMenuHeading({ db, now }: Context, venueId: string): Promise<MenuHeading> {
  const venue = found(await selectHeading(db, venueId), 'Venue');
  return {
    version: venue.version,
    venue: { id: venueId, name: venue.name, ...openStateOf(venue, now()) },
    ordering: { paused: venue.paused ?? false, message: venue.message },
  };
}

export async function readMenuCategories(
  { db }: Context,
  venueId: string,
): Promise<MenuCategory[]> {
  const categories = await db
    .select({
      id: menuCategories.id,
      name: menuCategories.name,
      items: jsonRows<MenuItem>(
        menuItemColumns,
        sql`${menuItems} where ${menuItems.categoryId} = ${menuCategories.id} and not ${menuItems.retired}`,
        sql`${menuItems.sortOrder}, ${menuItems.name}`,
      ),
    })
    .from(menuCategories)
    .where(eq(menuCategories.venueId, venueId))
    .orderBy(menuCategories.sortOrder, menuCategories.name);
  return categories.filter(({ items }) => items.length > 0);
}
