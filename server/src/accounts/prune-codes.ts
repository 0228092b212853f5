import { lt } from 'drizzle-orm';
import type { Context } from '../context';
import { emailChallenges, rateLimits, socialAttempts, socialGrants } from '../db/schema';

export async function pruneCodes({ db, now }: Context): Promise<void> {
  for (const table of [emailChallenges, socialAttempts, socialGrants]) {
    await db.delete(table).where(lt(table.expiresAt, now()));
  }
  // The limiter writes these by the machine's clock.
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
