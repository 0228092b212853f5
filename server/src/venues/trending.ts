import type { Venue } from '@bluehour/core/api/venues';
import { DAY_MS, shiftDate } from '@bluehour/core/wall-time';
import { and, count, desc, eq, gt, gte, ne, notInArray, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import { inTransaction } from '../db/database';
import { orders, reservations, trendingScores, venues } from '../db/schema';
import { type Position, toVenueCard, venueCardColumns } from './venue-cards';

const TRENDING_COUNT = 10;

export async function listTrending({ db, now }: Context, position: Position): Promise<Venue[]> {
  const rows = await db
    .select(venueCardColumns(position))
    .from(trendingScores)
    .innerJoin(venues, eq(venues.id, trendingScores.venueId))
    .where(and(eq(venues.active, true), gt(trendingScores.score, 0)))
    .orderBy(desc(trendingScores.score), trendingScores.venueId)
    .limit(TRENDING_COUNT);
  return rows.map((row) => toVenueCard(row, now()));
}

/** A venue's score is its orders and bookings of the last 24 hours, less those that fell through. */
export async function refreshTrending(context: Context): Promise<void> {
  const now = context.now();
  const since = new Date(now.getTime() - DAY_MS);
  // In no zone does an order's night start more than two dates earlier. This lets the index help.
  const earliestNight = shiftDate(since.toISOString().slice(0, 10), -2);

  await inTransaction(context.db, async (tx) => {
    const activity = unionAll(
      tx
        .select({ venueId: orders.venueId })
        .from(orders)
        .where(
          and(
            gte(orders.night, earliestNight),
            gt(orders.createdAt, since),
            ne(orders.status, 'cancelled'),
          ),
        ),
      tx
        .select({ venueId: reservations.venueId })
        .from(reservations)
        .where(
          and(
            gt(reservations.createdAt, since),
            notInArray(reservations.status, ['declined', 'cancelled']),
          ),
        ),
    ).as('activity');

    // Readers go on seeing the old scores; a second refresh waits.
    await tx.execute(sql`lock table ${trendingScores} in exclusive mode`);
    await tx.delete(trendingScores);
    await tx.insert(trendingScores).select(
      tx
        .select({
          venueId: activity.venueId,
          score: count().as('score'),
          updatedAt: sql`${now}::timestamptz`.as('updated_at'),
        })
        .from(activity)
        .groupBy(activity.venueId),
    );
  });
}
