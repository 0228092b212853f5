import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  type HoursPair,
  type OpeningHours,
  pairsOf,
  type Weekday,
  WEEKDAYS,
} from '@bluehour/core/opening-hours';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { saveInBatches, takeTurnsOn } from '../db/bulk-writes';
import { inTransaction } from '../db/database';
import { venues } from '../db/schema';
import { applyEdit, type FieldChange } from './bulk-edits';
import { nameKey } from './typed-text';
import { isKnownZone } from './zone-time';

const { id, name, addressText, lat, lng, timeZone, description, rating, openingHours } = venues;
const importedColumns = {
  ...{ id, name, addressText, lat, lng },
  ...{ timeZone, description, rating, openingHours },
};
export type ImportedVenue = Pick<typeof venues.$inferSelect, keyof typeof importedColumns>;

/** An empty list is a closed day, and null a day left blank. */
export type DraftWeek = Partial<Record<Weekday, HoursPair[] | null>>;

/** Whatever a draft leaves out stays as it is stored. */
export interface VenueDraft
  extends
    Pick<ImportedVenue, 'name' | 'addressText' | 'lat' | 'lng' | 'timeZone'>,
    Partial<Pick<ImportedVenue, 'description' | 'rating'>> {
  week: DraftWeek;
}

export interface VenueImport {
  added: ImportedVenue[];
  changed: { row: ImportedVenue; changes: FieldChange<ImportedVenue>[] }[];
  unchanged: number;
}

/** Those of the names that both the database and this Node know. */
export async function usableTimeZones({ db }: Context, names: string[]): Promise<Set<string>> {
  const { rows } = await db.execute<{ zone: string }>(
    sql`select zone from unnest(${sql.param(names)}::text[]) as zone where public.is_time_zone(zone)`,
  );
  return new Set(rows.map(({ zone }) => zone).filter(isKnownZone));
}

function mergeHours(stored: OpeningHours, week: DraftWeek): OpeningHours {
  const drafted = WEEKDAYS.filter((day) => week[day] !== undefined);
  const hours = { ...stored };
  for (const day of drafted) {
    const pairs = week[day];
    if (isDeepStrictEqual(pairs, pairsOf(stored[day]))) continue;
    if (pairs?.length) hours[day] = pairs.length === 1 ? pairs[0] : pairs;
    else delete hours[day];
  }
  // With no days at all, a venue that is closed all week would read as unlisted and take orders.
  const closedAllWeek = Object.keys(hours).length === 0 && drafted.some((day) => week[day]);
  return closedAllWeek ? Object.fromEntries(drafted.map((day) => [day, []])) : hours;
}

/** Adds and updates, all or nothing. Venues that are not among the drafts are left alone. */
export function importVenues(
  { db }: Context,
  drafts: VenueDraft[],
  { dryRun }: { dryRun: boolean },
): Promise<VenueImport> {
  return inTransaction(db, async (tx) => {
    await takeTurnsOn(tx, 'venues');
    const rows = await tx.select(importedColumns).from(venues).orderBy(venues.active, id);
    const storedByKey = new Map(rows.map((row) => [nameKey(row.name, row.addressText), row]));

    const result: VenueImport = { added: [], changed: [], unchanged: 0 };
    for (const { week, ...draft } of drafts) {
      const stored = storedByKey.get(nameKey(draft.name, draft.addressText));
      const edit = applyEdit<ImportedVenue>(
        stored ?? { ...draft, id: randomUUID(), description: '', rating: null, openingHours: {} },
        { ...draft, openingHours: mergeHours(stored?.openingHours ?? {}, week) },
      );
      if (!stored) result.added.push(edit.row);
      else if (edit.changes.length > 0) result.changed.push(edit);
      else result.unchanged++;
    }
    if (!dryRun)
      await saveInBatches(tx, venues, [...result.added, ...result.changed.map(({ row }) => row)]);
    return result;
  });
}
