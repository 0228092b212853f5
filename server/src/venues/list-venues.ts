import { id, type Page } from '@bluehour/core/api/fields';
import type { Received } from '@bluehour/core/api/routes';
import type { Venue } from '@bluehour/core/api/venues';
import { LIMITS } from '@bluehour/core/limits';
import { and, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import type { Executor } from '../db/database';
import { readCursor, writeCursor } from '../db/paging';
import { venues } from '../db/schema';
import { holdsEveryWord } from '../db/text-search';
import { chordFrom, toVenueCard, venueCardColumns } from './venue-cards';

type VenueQuery = Received<'GET /venues', 'query'>;

const listPlace = z.tuple([z.enum(['exact', 'similar']), z.number(), id]);
type ListPlace = z.infer<typeof listPlace>;
type Matching = ListPlace[0];

// "Open now" is decided here, not in SQL, so a page reads at most this many candidates at each step.
const OPEN_NOW_BATCHES = [60, 300, 1000];

const RATING_RANK = sql<number>`(-coalesce(${venues.rating}, -1)::float8)`;

function criteriaFor(query: VenueQuery, matching: Matching): { filter?: SQL; rank: SQL<number> } {
  if (matching === 'similar') {
    const search = sql`public.search_text(${query.q ?? ''})`;
    return {
      filter: sql`${search} <% ${venues.searchName}`,
      rank: sql`(${search} <<-> ${venues.searchName})::float8`,
    };
  }
  return {
    filter: query.q ? holdsEveryWord(venues.searchName, query.q) : undefined,
    rank: chordFrom(query) ?? RATING_RANK,
  };
}

function readRanked(
  db: Executor,
  query: VenueQuery,
  matching: Matching,
  after: ListPlace | undefined,
  count: number,
) {
  const { filter, rank } = criteriaFor(query, matching);
  const wanted = and(
    sql`${venues.active}`,
    filter,
    after && sql`(${rank}, ${venues.id}) > (${after[1]}::float8, ${after[2]})`,
  );
  // The distance index cannot sort by id as well, so it hands over all ties and those are sorted.
  const byDistance = matching === 'exact' && query.lat !== undefined;
  const nearest = sql`${venues.id} in (select id from ${venues} where ${wanted} order by ${rank} fetch first ${sql.raw(String(count))} rows with ties)`;
  return db
    .select({ ...venueCardColumns(query), rank })
    .from(venues)
    .where(byDistance ? nearest : wanted)
    .orderBy(rank, venues.id)
    .limit(count);
}

async function readPage(
  { db, now }: Context,
  query: VenueQuery,
  matching: Matching,
  start?: ListPlace,
): Promise<Page<Venue>> {
  const items: Venue[] = [];
  let after = start;
  for (const count of query.openNow ? OPEN_NOW_BATCHES : [LIMITS.pageSize + 1]) {
    const rows = await readRanked(db, query, matching, after, count);
    for (const row of rows) {
      if (after && items.length === LIMITS.pageSize)
        return { items, nextCursor: writeCursor(after) };
      const venue = toVenueCard(row, now());
      if (venue.openNow || !query.openNow) items.push(venue);
      after = [matching, row.rank, row.id];
    }
    if (rows.length < count) return { items, nextCursor: null };
  }
  return { items, nextCursor: after ? writeCursor(after) : null };
}

/** Names that only resemble the search are offered when none holds it, closest spelling first. */
export async function listVenues(context: Context, query: VenueQuery): Promise<Page<Venue>> {
  if (query.cursor) {
    const after = readCursor(query.cursor, listPlace);
    return readPage(context, query, after[0], after);
  }
  const page = await readPage(context, query, 'exact');
  const nothingFound = page.items.length === 0 && !page.nextCursor;
  return query.q && nothingFound ? readPage(context, query, 'similar') : page;
}
