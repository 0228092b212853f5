import type { MenuItem, Ordering, Seat } from '@bluehour/core/api/menus';
import { readTableQr } from '@bluehour/core/table-code';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { gathered } from '../db/gathered';
import { jsonRows } from '../db/json-rows';
import { arrayOf } from '../db/prepared';
import { menuCategories, menuItems, menuStates, tables, venues } from '../db/schema';
import { Refusal } from '../refusal';
import { createTurns } from '../turns';
import { type Schedule, scheduleColumns } from '../venues/schedule';
import { countMisses, MAX_MISSES, missWindowStart, recordMiss } from './table-code-misses';

export type ItemOnSale = Pick<
  MenuItem,
  'id' | 'name' | 'priceMinor' | 'ageRestricted' | 'optionGroups'
>;

export interface FoundTable extends Seat {
  schedule: Schedule;
  ordering: Ordering | null;
  /** Those of the wanted items that this venue sells right now. */
  itemsOnSale: ItemOnSale[];
}

// A scan has several parts, so it is looked up by their JSON text.
const SCAN_RECORD = sql`scan (code text, "itemIds" uuid[], "profileId" uuid, since timestamptz)`;

const selectTable = gathered(
  'find-table',
  (db, _isAskedFor, scans) =>
    db
      .select({
        scanText: sql<string>`scan_text`,
        table: { id: tables.id, venueId: tables.venueId, label: tables.label },
        venue: { id: venues.id, name: venues.name, coverKey: venues.coverKey },
        schedule: scheduleColumns,
        ordering: { paused: menuStates.paused, message: menuStates.pauseMessage },
        itemsOnSale: jsonRows<ItemOnSale>(
          {
            id: menuItems.id,
            name: menuItems.name,
            priceMinor: menuItems.priceMinor,
            ageRestricted: menuItems.ageRestricted,
            optionGroups: menuItems.optionGroups,
          },
          sql`${menuItems} where ${menuItems.id} = any(scan."itemIds") and ${menuItems.available} and not ${menuItems.retired}
            and (select ${menuCategories.venueId} from ${menuCategories} where ${menuCategories.id} = ${menuItems.categoryId}) = ${venues.id}`,
        ),
      })
      .from(
        sql`unnest(${arrayOf('text', scans)}) scan_text cross join json_to_record(scan_text::json) ${SCAN_RECORD}`,
      )
      .innerJoin(tables, sql`upper(${tables.qrCode}) = upper(scan.code)`)
      .innerJoin(venues, eq(venues.id, tables.venueId))
      .leftJoin(menuStates, eq(menuStates.venueId, tables.venueId))
      .where(
        and(
          sql`${tables.active} and ${venues.active}`,
          lt(countMisses(db, sql`scan."profileId"`, sql`scan.since`), MAX_MISSES),
        ),
      ),
  (found) => found.scanText,
);

const inTurn = createTurns();

/** The one way from a code to a table, for scanning and paying alike, so that guesses count in both. */
export function findTable(
  context: Context,
  profileId: string,
  qrText: string,
  itemIds: string[] = [],
): Promise<FoundTable> {
  // Guesses sent all at once would otherwise be answered before any of them was counted.
  return inTurn(profileId, () => findOrCountMiss(context, profileId, qrText, itemIds));
}

async function findOrCountMiss(
  context: Context,
  profileId: string,
  qrText: string,
  itemIds: string[],
): Promise<FoundTable> {
  const code = readTableQr(qrText);
  if (code) {
    const since = missWindowStart(context.now());
    // Half of a surrogate pair is not JSON to PostgreSQL, and would fail other guests' scans too.
    const scan = { code: Buffer.from(code.trim()).toString(), itemIds, profileId, since };
    const table = await selectTable(context.db, JSON.stringify(scan));
    if (table) return table;
    await recordMiss(context, profileId);
  }
  throw new Refusal('not_found', 'Code not recognised');
}
