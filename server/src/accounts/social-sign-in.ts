import { emailAddress, type SocialOutcome } from '@bluehour/core/api/accounts';
import { and, eq } from 'drizzle-orm';
import type { SocialIdentity } from '../adapters/identity/identity-provider';
import type { ServerContext } from '../context';
import { type Executor, inTransaction } from '../db/database';
import { socialGrants } from '../db/schema';
import { Refusal } from '../refusal';
import { findLinkedProfile, linkIdentity, writeLinkToken } from './identities';
import { createProfile } from './profiles';
import { tokenHashOf, unseal } from './secrets';
import { endSession, startSession } from './sessions';

export async function exchangeSocialCode(
  context: ServerContext,
  { code, codeVerifier }: { code: string; codeVerifier: string },
): Promise<SocialOutcome> {
  const thisGrant = and(
    eq(socialGrants.codeHash, tokenHashOf(code)),
    eq(socialGrants.appChallenge, tokenHashOf(codeVerifier)),
  );

  const outcome = await inTransaction(context.db, async (tx) => {
    const [grant] = await tx.select().from(socialGrants).where(thisGrant).for('update');
    // A second use means that the code leaked, and nobody can say who used it first.
    if (grant?.sessionTokenHash) await endSession(tx, grant.sessionTokenHash);
    if (!grant?.sealedIdentity || grant.expiresAt <= context.now()) return null;

    const identity = await unseal<SocialIdentity>(
      context.settings.SECRET_KEY,
      'identity',
      grant.sealedIdentity,
    );
    if (!identity) return null;
    const admission = await admit(context, tx, identity);
    const sessionTokenHash = admission.status === 'signed_in' ? tokenHashOf(admission.token) : null;
    await tx.update(socialGrants).set({ sealedIdentity: null, sessionTokenHash }).where(thisGrant);
    return admission;
  });
  if (!outcome) throw new Refusal('wrong_code', 'That sign-in has expired. Start again.');
  return outcome;
}

/** A provider's word opens a new account, but never an existing one that it is not yet linked to. */
async function admit(
  context: ServerContext,
  tx: Executor,
  identity: SocialIdentity,
): Promise<SocialOutcome> {
  const email = emailAddress.safeParse(identity.email).data ?? null;
  const profileId =
    (await findLinkedProfile(tx, identity)) ??
    (email && identity.emailVerified
      ? await createProfile(context, tx, { email, name: identity.name })
      : undefined);
  if (!profileId)
    return { status: 'email_needed', email, linkToken: await writeLinkToken(context, identity) };

  await linkIdentity(context, tx, profileId, identity);
  return { status: 'signed_in', ...(await startSession(tx, profileId, context.now())) };
}
