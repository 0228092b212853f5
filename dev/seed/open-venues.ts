import type { Context } from '@bluehour/server/context';
import type { Executor } from '@bluehour/server/db/database';
import {
  menuCategories,
  menuItems,
  profiles,
  tables,
  venuePhotos,
  venues,
} from '@bluehour/server/db/schema/index';
import { eq, sql } from 'drizzle-orm';
import { seededRandom } from '../artwork/drawing';
import type { MenuContent } from './content/menus';
import { DEMO_TABLE, DEMO_VENUE, type VenueContent, VENUES } from './content/venues';
import { enrol, testLogin } from './people';
import { commissionPicture } from './pictures';

const TOWN_CENTRE = { lat: 48.2082, lng: 16.3738 };
const TOWN_RADIUS_DEGREES = 0.02;
const GALLERY_VARIANTS = [0, 1, 2];

/** What an operator would set up: venues, galleries, menus, tables and staff. */
export async function openVenues(context: Context): Promise<void> {
  for (const venue of VENUES) {
    const venueId = await insertVenue(context.db, venue);
    await insertMenu(context.db, venueId, venue.menu);
    await context.db.insert(tables).values(tablesOf(venue).map((table) => ({ ...table, venueId })));
    const staff = await enrol(context, staffLoginOf(venue));
    await context.db
      .update(profiles)
      .set({ role: 'staff', staffVenueId: venueId })
      .where(eq(profiles.id, staff.id));
  }
}

/** Node may use an old name, such as Asia/Calcutta, that PostgreSQL lacks. Then one with the same time serves. */
async function ownTimeZone(db: Executor): Promise<string> {
  const own = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const { rows } = await db.execute<{ name: string }>(sql`
    select name from pg_timezone_names
    where utc_offset = make_interval(mins => ${-new Date().getTimezoneOffset() || 0}) and public.is_time_zone(name)
    order by name = ${own} desc, name limit 1`);
  return rows[0]?.name ?? 'UTC';
}

async function insertVenue(
  db: Executor,
  { scene, menu, ...columns }: VenueContent,
): Promise<string> {
  const venueId = crypto.randomUUID();
  const random = seededRandom(columns.name);
  const near = (degrees: number): number => degrees + random.between(-1, 1) * TOWN_RADIUS_DEGREES;
  await db.insert(venues).values({
    ...columns,
    id: venueId,
    lat: near(TOWN_CENTRE.lat),
    lng: near(TOWN_CENTRE.lng),
    timeZone: await ownTimeZone(db),
    coverKey: await commissionPicture(db, `${scene}.0`),
  });
  for (const variant of GALLERY_VARIANTS) {
    const imageKey = await commissionPicture(db, `${scene}.${variant}`);
    await db.insert(venuePhotos).values({ venueId, imageKey, sortOrder: variant });
  }
  return venueId;
}

async function insertMenu(db: Executor, venueId: string, menu: MenuContent): Promise<void> {
  for (const [sortOrder, [name, items]] of Object.entries(menu).entries()) {
    const categoryId = crypto.randomUUID();
    await db.insert(menuCategories).values({ id: categoryId, venueId, name, sortOrder });
    const rows: (typeof menuItems.$inferInsert)[] = [];
    for (const { picture, ...item } of items) {
      const imageKey = picture && (await commissionPicture(db, picture));
      rows.push({ ...item, categoryId, imageKey, sortOrder: rows.length });
    }
    await db.insert(menuItems).values(rows);
  }
}

function tablesOf(venue: VenueContent): { label: string; qrCode?: string }[] {
  const numbered = Array.from({ length: 12 }, (_, index) => ({ label: `T${index + 1}` }));
  return venue === DEMO_VENUE ? [DEMO_TABLE, ...numbered.slice(1)] : numbered.slice(0, 4);
}

function staffLoginOf(venue: VenueContent): { email: string; name: string } {
  return venue === DEMO_VENUE
    ? testLogin('staff')
    : { email: `staff.${venue.scene}@bluehour.test`, name: `${venue.name} Staff` };
}
