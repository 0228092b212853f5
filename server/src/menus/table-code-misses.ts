import { MINUTE_MS } from '@bluehour/core/wall-time';
import { and, eq, gt, lt, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Executor } from '../db/database';
import { tableCodeMisses } from '../db/schema';
import { tooOften } from '../refusal';

export const MAX_MISSES = 20;
const WINDOW_MS = 10 * MINUTE_MS;

export const missWindowStart = (now: Date): Date => new Date(now.getTime() - WINDOW_MS);

/** Await it, or make it part of a larger statement. */
export function countMisses(db: Executor, profileId: string | SQL, since: Date | SQL) {
  return db.$count(
    tableCodeMisses,
    and(eq(tableCodeMisses.profileId, profileId), gt(tableCodeMisses.createdAt, since)),
  );
}

/** Refuses a guest who has already missed too often. */
export async function recordMiss({ db, now }: Context, profileId: string): Promise<void> {
  if ((await countMisses(db, profileId, missWindowStart(now()))) >= MAX_MISSES) {
    throw tooOften('unknown table codes', WINDOW_MS);
  }
  await db.insert(tableCodeMisses).values({ profileId, createdAt: now() });
}

export async function pruneTableCodeMisses({ db, now }: Context): Promise<void> {
  await db.delete(tableCodeMisses).where(lt(tableCodeMisses.createdAt, missWindowStart(now())));
}
