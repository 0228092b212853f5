import type { SignedIn } from '@bluehour/core/api/accounts';
import { DAY_MS, HOUR_MS } from '@bluehour/core/wall-time';
import { and, eq, exists, lt, not, notExists, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import type { Executor } from '../db/database';
import { gathered } from '../db/gathered';
import { profiles, sessions } from '../db/schema';
import { readProfile, staffVenueId } from './profiles';
import { randomToken, tokenHashOf } from './secrets';

const IDLE_LIMIT_MS = 30 * DAY_MS;
// Recording every use would turn each poll into a write.
const USE_RECORDED_EVERY_MS = HOUR_MS;

const selectSession = gathered(
  'session',
  (db, isAskedFor) =>
    db
      .select({
        id: profiles.id,
        displayName: profiles.displayName,
        staffVenueId,
        tokenHash: sessions.tokenHash,
        lastUsedAt: sessions.lastUsedAt,
      })
      .from(sessions)
      .innerJoin(profiles, eq(profiles.id, sessions.profileId))
      .where(isAskedFor(sessions.tokenHash)),
  (session) => session.tokenHash,
);

/** Read afresh for every request, so that a revoked right is gone on the next one. */
export async function findCaller({ db, now }: Context, token: string): Promise<Caller | undefined> {
  const tokenHash = tokenHashOf(token);
  const session = await selectSession(db, tokenHash);
  if (!session) return undefined;

  const idleMs = now().getTime() - session.lastUsedAt.getTime();
  if (idleMs > IDLE_LIMIT_MS) return undefined;
  if (idleMs > USE_RECORDED_EVERY_MS)
    await db.update(sessions).set({ lastUsedAt: now() }).where(eq(sessions.tokenHash, tokenHash));
  return {
    id: session.id,
    displayName: session.displayName,
    staffVenueId: session.staffVenueId,
    tokenHash,
  };
}

export async function startSession(tx: Executor, profileId: string, now: Date): Promise<SignedIn> {
  const token = randomToken();
  await tx.insert(sessions).values({ tokenHash: tokenHashOf(token), profileId, lastUsedAt: now });
  return { token, profile: await readProfile(tx, profileId) };
}

/** A device's push token goes with its session. Another device's stays. */
async function endSessions(db: Executor, which: SQL): Promise<void> {
  const sessionsWhere = (condition: SQL | undefined) =>
    db
      .select()
      .from(sessions)
      .where(and(eq(sessions.profileId, profiles.id), condition));
  const keptByAnother = sessionsWhere(and(eq(sessions.pushToken, profiles.pushToken), not(which)));
  await db
    .update(profiles)
    .set({ pushToken: null, pushPlatform: null })
    .where(and(exists(sessionsWhere(which)), notExists(keptByAnother)));
  await db.delete(sessions).where(which);
}

export function endSession(db: Executor, tokenHash: string): Promise<void> {
  return endSessions(db, eq(sessions.tokenHash, tokenHash));
}

export function pruneSessions({ db, now }: Context): Promise<void> {
  return endSessions(db, lt(sessions.lastUsedAt, new Date(now().getTime() - IDLE_LIMIT_MS)));
}
