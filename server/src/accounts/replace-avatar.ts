import type { Profile } from '@bluehour/core/api/accounts';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { inTransaction } from '../db/database';
import { enqueueJob } from '../db/job-queue';
import { profiles } from '../db/schema';
import { discardAvatar, storeAvatar } from '../media/avatars';
import { found } from '../refusal';
import { readProfile } from './profiles';

/** The old avatar goes only after the new one is stored and in use. */
export async function replaceAvatar(
  context: ServerContext,
  profileId: string,
  photo: Buffer,
): Promise<Profile> {
  const avatarKey = await storeAvatar(context.media, photo);
  try {
    return await inTransaction(context.db, async (tx) => {
      const [profile] = await tx
        .select({ key: profiles.avatarKey })
        .from(profiles)
        .where(eq(profiles.id, profileId))
        .for('no key update');
      const { key } = found(profile, 'Profile');
      await tx.update(profiles).set({ avatarKey }).where(eq(profiles.id, profileId));
      if (key) await enqueueJob(tx, 'discard-avatar', { key });
      return readProfile(tx, profileId);
    });
  } catch (error) {
    // The commit may have gone through although its answer was lost.
    const inUse = await context.db.$count(
      profiles,
      and(eq(profiles.id, profileId), eq(profiles.avatarKey, avatarKey)),
    );
    if (!inUse) await discardAvatar(context.media, avatarKey);
    throw error;
  }
}
