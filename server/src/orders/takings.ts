import type { BestSeller, NightTakings, Takings } from '@bluehour/core/api/orders';
import { shiftDate } from '@bluehour/core/wall-time';
import { and, desc, eq, gt, ne, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Executor } from '../db/database';
import { orderLines, orders, venues } from '../db/schema';
import { found } from '../refusal';
import { scheduleColumns, workingNightOf } from '../venues/schedule';

const BEST_SELLER_COUNT = 5;

const sumOf = (amount: SQL): SQL<number> => sql`sum(${amount})`.mapWith(Number);

/** The nights from `from` to `to`, both included. */
export function nightsBetween(from: string, to: string): string[] {
  const nights: string[] = [];
  for (let night = from; night <= to; night = shiftDate(night, 1)) nights.push(night);
  return nights;
}

// A list rather than a range, so that the index finds each night of this one venue directly.
function placedOn(venueId: string, nights: string[]): SQL | undefined {
  return and(sql`${orders.night} = any(${sql.param(nights)})`, eq(orders.venueId, venueId));
}

/** Staff's takings and the operator's statement are both this. A refund counts on its order's night. */
export async function takingsByNight(
  db: Executor,
  venueId: string,
  nights: string[],
): Promise<NightTakings[]> {
  const rows = await db
    .select({
      night: orders.night,
      orders: sql`count(*) filter (where ${orders.status} <> 'cancelled')`.mapWith(Number),
      salesMinor: sumOf(sql`${orders.totalMinor} - ${orders.tipMinor}`),
      tipsMinor: sumOf(
        sql`case when ${orders.status} = 'cancelled' then 0 else ${orders.tipMinor} end`,
      ),
      netMinor: sumOf(sql`${orders.totalMinor} - ${orders.refundedMinor}`),
    })
    .from(orders)
    .where(placedOn(venueId, nights))
    .groupBy(orders.night);

  const byNight = new Map(rows.map((row) => [row.night, row]));
  return nights.map((night) => {
    const row = byNight.get(night) ?? {
      night,
      orders: 0,
      salesMinor: 0,
      tipsMinor: 0,
      netMinor: 0,
    };
    return { ...row, refundsMinor: row.salesMinor + row.tipsMinor - row.netMinor };
  });
}

function bestSellers(db: Executor, venueId: string, nights: string[]): Promise<BestSeller[]> {
  const kept = sql`(${orderLines.qty} - ${orderLines.refundedQty})`;
  return db
    .select({
      name: orderLines.nameSnapshot,
      qty: sumOf(kept),
      salesMinor: sumOf(sql`${kept} * ${orderLines.unitPriceMinor}`),
    })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .where(and(placedOn(venueId, nights), ne(orders.status, 'cancelled'), gt(kept, 0)))
    .groupBy(orderLines.nameSnapshot)
    .orderBy(desc(sumOf(kept)), orderLines.nameSnapshot)
    .limit(BEST_SELLER_COUNT);
}

export async function readTakings({ db, now }: Context, venueId: string): Promise<Takings> {
  const [schedule] = await db.select(scheduleColumns).from(venues).where(eq(venues.id, venueId));
  const lastNight = workingNightOf(found(schedule, 'Venue'), now());
  const pastWeek = nightsBetween(shiftDate(lastNight, -6), lastNight);
  const [nights, tonight, week] = await Promise.all([
    takingsByNight(db, venueId, pastWeek),
    bestSellers(db, venueId, [lastNight]),
    bestSellers(db, venueId, pastWeek),
  ]);
  return { nights, bestSellers: { tonight, week } };
}
