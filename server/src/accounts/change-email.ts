import type { Profile } from '@bluehour/core/api/accounts';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { violates } from '../db/failures';
import { profiles } from '../db/schema';
import { Refusal } from '../refusal';
import { type CodeAnswer, redeemEmailCode } from './email-codes';
import { readProfile } from './profiles';

/** Only someone who has read the code learns that the address is taken. */
export function changeEmail(
  context: ServerContext,
  profileId: string,
  answer: CodeAnswer,
): Promise<Profile> {
  return redeemEmailCode(context, answer, profileId, async (tx, email) => {
    await tx
      .update(profiles)
      .set({ email })
      .where(eq(profiles.id, profileId))
      .catch((error: unknown) => {
        throw violates(error, 'profiles_one_per_email')
          ? new Refusal('email_taken', 'Another account already uses that email address')
          : error;
      });
    return readProfile(tx, profileId);
  });
}
