import type { SignedIn } from '@bluehour/core/api/accounts';
import type { ServerContext } from '../context';
import { type CodeAnswer, redeemEmailCode } from './email-codes';
import { linkIdentity, readLinkToken } from './identities';
import { findOrCreateProfile } from './profiles';
import { startSession } from './sessions';

/** With a `linkToken`, the social identity that was waiting for this proof joins the account. */
export async function signInByEmail(
  context: ServerContext,
  answer: CodeAnswer,
  linkToken?: string,
): Promise<SignedIn> {
  const identity = linkToken ? await readLinkToken(context, linkToken) : undefined;
  return redeemEmailCode(context, answer, null, async (tx, email) => {
    const profileId = await findOrCreateProfile(context, tx, { email, name: identity?.name });
    if (identity) await linkIdentity(context, tx, profileId, identity);
    return startSession(tx, profileId, context.now());
  });
}
