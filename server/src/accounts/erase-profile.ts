import { eq } from 'drizzle-orm';
import type { MediaStore } from '../adapters/media/media-store';
import type { Executor } from '../db/database';
import { enqueueJob } from '../db/job-queue';
import { emailChallenges, identities, profiles } from '../db/schema';
import { discardAvatar } from '../media/avatars';
import { found } from '../refusal';

/** Holds back anything that would add a row for this profile, until the transaction ends. */
export async function lockProfile(tx: Executor, profileId: string): Promise<void> {
  await tx
    .select({ id: profiles.id })
    .from(profiles)
    .where(eq(profiles.id, profileId))
    .for('update');
}

/** Sessions, favourites, notices and the wallet go with the profile, through their foreign keys. */
export async function eraseProfile(
  tx: Executor,
  media: MediaStore,
  profileId: string,
): Promise<void> {
  const unlinked = await tx
    .delete(identities)
    .where(eq(identities.profileId, profileId))
    .returning();
  for (const { issuer, sealedRefreshToken } of unlinked) {
    if (sealedRefreshToken)
      await enqueueJob(tx, 'revoke-social-token', { issuer, sealedRefreshToken });
  }
  const [erased] = await tx.delete(profiles).where(eq(profiles.id, profileId)).returning();
  const { email, avatarKey } = found(erased, 'Profile');
  await tx.delete(emailChallenges).where(eq(emailChallenges.email, email.toLowerCase()));
  // Last and before the commit: if the photo cannot be removed, the guest is told, and nothing is.
  if (avatarKey) await discardAvatar(media, avatarKey);
}
