import { MINUTE_MS } from '@bluehour/core/wall-time';
import { and, eq, sql } from 'drizzle-orm';
import type { SocialIdentity } from '../adapters/identity/identity-provider';
import type { ServerContext } from '../context';
import type { Executor } from '../db/database';
import type { QueuedJobs } from '../db/job-queue';
import { identities } from '../db/schema';
import { Refusal } from '../refusal';
import { seal, unseal } from './secrets';

const LINK_VALID_MS = 20 * MINUTE_MS;

interface Link {
  identity: SocialIdentity;
  expiresAt: number;
}

export async function findLinkedProfile(
  tx: Executor,
  { issuer, subject }: SocialIdentity,
): Promise<string | undefined> {
  const [linked] = await tx
    .select({ profileId: identities.profileId })
    .from(identities)
    .where(and(eq(identities.issuer, issuer), eq(identities.subject, subject)));
  return linked?.profileId;
}

/** An identity that is already linked stays with its profile; only its refresh token is renewed. */
export async function linkIdentity(
  { settings }: ServerContext,
  tx: Executor,
  profileId: string,
  { issuer, subject, refreshToken }: Pick<SocialIdentity, 'issuer' | 'subject' | 'refreshToken'>,
): Promise<void> {
  const sealedRefreshToken =
    refreshToken && (await seal(settings.SECRET_KEY, 'refresh-token', refreshToken));
  await tx
    .insert(identities)
    .values({ issuer, subject, profileId, sealedRefreshToken })
    .onConflictDoUpdate({
      target: [identities.issuer, identities.subject],
      set: {
        sealedRefreshToken: sql`coalesce(${sealedRefreshToken}, ${identities.sealedRefreshToken})`,
      },
    });
}

/** The app carries a proven identity through the email code in this, unable to read or alter it. */
export function writeLinkToken(
  { settings, now }: ServerContext,
  identity: SocialIdentity,
): Promise<string> {
  return seal(settings.SECRET_KEY, 'link', {
    identity,
    expiresAt: now().getTime() + LINK_VALID_MS,
  } satisfies Link);
}

export async function readLinkToken(
  { settings, now }: ServerContext,
  linkToken: string,
): Promise<SocialIdentity> {
  const link = await unseal<Link>(settings.SECRET_KEY, 'link', linkToken);
  if (!link || link.expiresAt < now().getTime())
    throw new Refusal('invalid_input', 'That sign-in has expired. Start again.');
  return link.identity;
}

export async function revokeSocialToken(
  { settings, identityProviders }: ServerContext,
  { issuer, sealedRefreshToken }: QueuedJobs['revoke-social-token'],
): Promise<void> {
  const provider = identityProviders.find((candidate) => candidate.issuer === issuer);
  const token = await unseal<string>(settings.SECRET_KEY, 'refresh-token', sealedRefreshToken);
  if (token) await provider?.revoke(token);
}
