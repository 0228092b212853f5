import type { Executor } from '@bluehour/server/db/database';
import {
  menuCategories,
  menuItems,
  profiles,
  tables,
  venues,
} from '@bluehour/server/db/schema/index';
import type { Actor } from '@bluehour/server/orders/change-order';
import { found } from '@bluehour/server/refusal';
import { type Schedule, scheduleColumns } from '@bluehour/server/venues/schedule';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { VenueContent } from './content/venues';

/** A seeded venue as it stands now, with all that it takes to order and serve there. */
export interface Bar extends Schedule {
  id: string;
  bartender: Actor;
  tableCodes: string[];
  itemsOnSale: (typeof menuItems.$inferSelect)[];
}

export async function readBar(db: Executor, { name }: VenueContent): Promise<Bar> {
  const [row] = await db
    .select({ id: venues.id, ...scheduleColumns })
    .from(venues)
    .where(eq(venues.name, name));
  const venue = found(row, name);
  const [staff] = await db
    .select({ id: profiles.id })
    .from(profiles)
    .where(and(eq(profiles.staffVenueId, venue.id), eq(profiles.role, 'staff')));
  const activeTables = await db
    .select()
    .from(tables)
    .where(and(eq(tables.venueId, venue.id), eq(tables.active, true)))
    .orderBy(tables.label);
  const itemsOnSale = await db
    .select(getTableColumns(menuItems))
    .from(menuItems)
    .innerJoin(menuCategories, eq(menuCategories.id, menuItems.categoryId))
    .where(
      and(
        eq(menuCategories.venueId, venue.id),
        eq(menuItems.available, true),
        eq(menuItems.retired, false),
      ),
    )
    .orderBy(menuCategories.sortOrder, menuItems.sortOrder);
  return {
    ...venue,
    bartender: { role: 'staff', id: found(staff, `Staff of ${name}`).id, staffVenueId: venue.id },
    tableCodes: activeTables.map(({ qrCode }) => qrCode),
    itemsOnSale,
  };
}
