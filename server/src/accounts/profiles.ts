import type { Profile } from '@bluehour/core/api/accounts';
import type { Received } from '@bluehour/core/api/routes';
import { LIMITS } from '@bluehour/core/limits';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Executor } from '../db/database';
import { profiles, venues } from '../db/schema';
import { found } from '../refusal';
import { openWallet } from '../wallet/wallets';

/** An operator may revoke the flag and leave the venue set. */
export const staffVenueId = sql<
  string | null
>`case when ${profiles.role} = 'staff' then ${profiles.staffVenueId} end`;

export function hasEmail(email: string): SQL {
  return sql`lower(${profiles.email}) = lower(${email})`;
}

export async function readProfile(db: Executor, profileId: string): Promise<Profile> {
  const { id, displayName, phone, email, avatarKey, role, createdAt } = profiles;
  const [row] = await db
    .select({
      id,
      displayName,
      phone,
      email,
      avatarKey,
      role,
      createdAt,
      staffVenueId,
      staffVenueName: venues.name,
    })
    .from(profiles)
    .leftJoin(venues, eq(venues.id, staffVenueId))
    .where(eq(id, profileId));
  const profile = found(row, 'Profile');
  return { ...profile, createdAt: profile.createdAt.toISOString() };
}

/** "anna.berg+bar@…" becomes "Anna Berg". */
function firstDisplayName(email: string, givenName?: string | null): string {
  const fromAddress = email
    .replace(/[+@].*/, '')
    .replace(/[._-]+/g, ' ')
    .replace(/(^| )[a-z]/g, (initial) => initial.toUpperCase());
  const name = givenName?.replace(/[\p{Cc}\p{Cs}]/gu, '').trim() || fromAddress.trim() || 'Guest';
  return [...name].slice(0, LIMITS.displayNameLength).join('');
}

interface NewPerson {
  email: string;
  name?: string | null;
}

/** Creates the profile and its empty wallet. Undefined when the address already has an account. */
export async function createProfile(
  { currency, now }: Context,
  tx: Executor,
  { email, name }: NewPerson,
): Promise<string | undefined> {
  const [created] = await tx
    .insert(profiles)
    .values({ email, displayName: firstDisplayName(email, name), createdAt: now() })
    .onConflictDoNothing()
    .returning({ id: profiles.id });
  if (created) await openWallet(tx, created.id, currency.code);
  return created?.id;
}

/** For an address that is proven, or that an operator vouches for. Call it inside a transaction. */
export async function findOrCreateProfile(
  context: Context,
  tx: Executor,
  person: NewPerson,
): Promise<string> {
  const createdId = await createProfile(context, tx, person);
  if (createdId) return createdId;
  const [existing] = await tx
    .select({ id: profiles.id })
    .from(profiles)
    .where(hasEmail(person.email));
  const { id } = found(existing, 'Profile');
  // A profile that an operator inserted by hand has no wallet yet.
  await openWallet(tx, id, context.currency.code);
  return id;
}

export async function editProfile(
  { db }: Context,
  profileId: string,
  edit: Received<'PATCH /me', 'body'>,
): Promise<Profile> {
  if (Object.keys(edit).length > 0)
    await db.update(profiles).set(edit).where(eq(profiles.id, profileId));
  return readProfile(db, profileId);
}
