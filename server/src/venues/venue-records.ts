import { id as idShape } from '@bluehour/core/api/fields';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { menuCategories, menuItems, tables, venuePhotos, venues } from '../db/schema';
import { holdsEveryWord } from '../db/text-search';
import { Refusal } from '../refusal';

const SUGGESTION_COUNT = 5;

/** A venue as the operator sees it, whether or not it is active. */
export type VenueRecord = typeof venues.$inferSelect;

export interface VenueOverview {
  venue: VenueRecord;
  photoCount: number;
  itemCount: number;
  tableCount: number;
}

export function listVenueRecords({ db }: Context, search?: string): Promise<VenueOverview[]> {
  const categoryIds = db
    .select({ id: menuCategories.id })
    .from(menuCategories)
    .where(eq(menuCategories.venueId, venues.id));
  return db
    .select({
      venue: venues,
      photoCount: db.$count(venuePhotos, eq(venuePhotos.venueId, venues.id)),
      itemCount: db.$count(
        menuItems,
        and(inArray(menuItems.categoryId, categoryIds), eq(menuItems.retired, false)),
      ),
      tableCount: db.$count(tables, and(eq(tables.venueId, venues.id), eq(tables.active, true))),
    })
    .from(venues)
    .where(search ? holdsEveryWord(venues.searchName, search) : undefined)
    .orderBy(venues.searchName, venues.addressText);
}

/** By id, or by a whole name that only one venue has. Case and accents do not count. */
export async function findVenueRecord({ db }: Context, idOrName: string): Promise<VenueRecord> {
  const select = (which: SQL | undefined) =>
    db.select().from(venues).where(which).orderBy(venues.searchName, venues.addressText);
  const refuse = (message: string, candidates: VenueRecord[]): Refusal =>
    new Refusal('not_found', message, {
      details: { lines: candidates.map((row) => `${row.id}  ${row.name}, ${row.addressText}`) },
    });

  const typed = idOrName.trim();
  const matches = await select(
    idShape.safeParse(typed).success
      ? eq(venues.id, typed)
      : eq(venues.searchName, sql`public.search_text(${typed})`),
  );
  if (matches.length > 1)
    throw refuse(`${matches.length} venues are called "${typed}". Use one of these ids:`, matches);
  if (matches[0]) return matches[0];

  const similar = await select(holdsEveryWord(venues.searchName, typed)).limit(SUGGESTION_COUNT);
  const advice =
    similar.length > 0 ? 'Did you mean one of these?' : '"venues list" shows them all.';
  throw refuse(`No venue has the name or id "${typed}". ${advice}`, similar);
}
