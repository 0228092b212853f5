import { id, type Page } from '@bluehour/core/api/fields';
import type { Received } from '@bluehour/core/api/routes';
import type { Venue } from '@bluehour/core/api/venues';
import { LIMITS } from '@bluehour/core/limits';
import { and, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import type { Executor } from '../db/database';
import { onlyPage, readCursor, writeCursor } from '../db/paging';
import { venues } from '../db/schema';
import { holdsEveryWord } from '../db/text-search';
import { hasWholeWords, MAX_RESPELT_WORDS, respell } from './spelling';
import { chordFrom, toVenueCard, venueCardColumns } from './venue-cards';

type VenueQuery = Received<'GET /venues', 'query'>;
type Search = VenueQuery & { nameFilter: SQL | undefined };

const AS_TYPED = 0;

/** How many respelt words were searched for, then the rank and id of the last venue. */
const listPlace = z.tuple([z.int().min(AS_TYPED).max(MAX_RESPELT_WORDS), z.number(), id]);
type ListPlace = z.infer<typeof listPlace>;

// "Open now" is decided here, not in SQL, so a page reads at most this many candidates at each step.
const OPEN_NOW_BATCHES = [60, 300, 1000];

const RATING_RANK = sql<number>`(-coalesce(${venues.rating}, -1)::float8)`;

function readRanked(db: Executor, query: Search, after: ListPlace | undefined, count: number) {
  const rank = chordFrom(query) ?? RATING_RANK;
  const wanted = and(
    sql`${venues.active}`,
    query.nameFilter,
    after && sql`(${rank}, ${venues.id}) > (${after[1]}::float8, ${after[2]})`,
  );
  // The distance index cannot sort by id as well, so it hands over all ties and those are sorted.
  const byDistance = query.lat !== undefined;
  const nearest = sql`${venues.id} in (select id from ${venues} where ${wanted} order by ${rank} fetch first ${sql.raw(String(count))} rows with ties)`;
  return db
    .select({ ...venueCardColumns(query), rank })
    .from(venues)
    .where(byDistance ? nearest : wanted)
    .orderBy(rank, venues.id)
    .limit(count);
}

/** Null when no name matches at all, which is not the same as every match being closed. */
async function readPage(
  { db, now }: Context,
  query: Search,
  respeltWords: number,
  start?: ListPlace,
): Promise<Page<Venue> | null> {
  const items: Venue[] = [];
  let after = start;
  for (const count of query.openNow ? OPEN_NOW_BATCHES : [LIMITS.pageSize + 1]) {
    const rows = await readRanked(db, query, after, count);
    for (const row of rows) {
      if (after && items.length === LIMITS.pageSize)
        return { items, nextCursor: writeCursor(after) };
      const venue = toVenueCard(row, now());
      if (venue.openNow || !query.openNow) items.push(venue);
      after = [respeltWords, row.rank, row.id];
    }
    if (rows.length < count) return after ? { items, nextCursor: null } : null;
  }
  return { items, nextCursor: after ? writeCursor(after) : null };
}

/** A search that finds nothing is respelt, and then loses its commonest words until it does. */
export async function listVenues(context: Context, query: VenueQuery): Promise<Page<Venue>> {
  const { q = '', cursor } = query;
  let words: string[] | undefined;
  const respelt = async (): Promise<string[]> => (words ??= await respell(context.db, q));

  async function search(wordCount: number, after?: ListPlace): Promise<Page<Venue> | null> {
    const asTyped = q ? holdsEveryWord(venues.searchName, q) : undefined;
    const nameFilter =
      wordCount === AS_TYPED ? asTyped : hasWholeWords((await respelt()).slice(0, wordCount));
    return readPage(context, { ...query, nameFilter }, wordCount, after);
  }

  const after = cursor ? readCursor(cursor, listPlace) : undefined;
  let page = await search(after?.[0] ?? AS_TYPED, after);
  if (page) return page;
  for (let count = (await respelt()).length; count > 0 && !page; count--)
    page = await search(count);
  return page ?? onlyPage([]);
}
