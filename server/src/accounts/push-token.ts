import type { Received } from '@bluehour/core/api/routes';
import { eq, sql } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import { type Executor, inTransaction } from '../db/database';
import { profiles, sessions } from '../db/schema';

export async function forgetPushToken(db: Executor, token: string): Promise<void> {
  await db
    .update(profiles)
    .set({ pushToken: null, pushPlatform: null })
    .where(eq(profiles.pushToken, token));
}

/** A phone belongs to whoever signed in on it last. */
export function storePushToken(
  { db }: Context,
  caller: Caller,
  { token, platform }: Received<'PUT /me/push-token', 'body'>,
): Promise<void> {
  return inTransaction(db, async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('push token'), hashtext(${token}))`);
    await forgetPushToken(tx, token);
    await tx
      .update(profiles)
      .set({ pushToken: token, pushPlatform: platform })
      .where(eq(profiles.id, caller.id));
    // An earlier session on the same phone must not keep the token alive after this one signs out.
    await tx.update(sessions).set({ pushToken: null }).where(eq(sessions.profileId, caller.id));
    await tx
      .update(sessions)
      .set({ pushToken: token })
      .where(eq(sessions.tokenHash, caller.tokenHash));
  });
}
