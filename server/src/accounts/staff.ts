import { eq, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { type Executor, inTransaction } from '../db/database';
import { profiles, venues } from '../db/schema';
import { Refusal } from '../refusal';
import { findOrCreateProfile, hasEmail, staffVenueId } from './profiles';

export interface AccountRecord {
  id: string;
  email: string;
  displayName: string;
  staffAt: { id: string; name: string } | null;
}

function selectAccounts(db: Executor, which: SQL): Promise<AccountRecord[]> {
  const { id, email, displayName } = profiles;
  return db
    .select({ id, email, displayName, staffAt: { id: venues.id, name: venues.name } })
    .from(profiles)
    .leftJoin(venues, eq(venues.id, staffVenueId))
    .where(which)
    .orderBy(email);
}

export async function findAccount(db: Executor, email: string): Promise<AccountRecord> {
  const [account] = await selectAccounts(db, hasEmail(email));
  if (!account) throw new Refusal('not_found', `No account has the address ${email}`);
  return account;
}

export function listStaff({ db }: Context, venueId: string): Promise<AccountRecord[]> {
  return selectAccounts(db, eq(staffVenueId, venueId));
}

/** Works before the person's first sign-in too. Returns the account as it was before. */
export function grantStaff(
  context: Context,
  venueId: string,
  email: string,
): Promise<AccountRecord> {
  return inTransaction(context.db, async (tx) => {
    const id = await findOrCreateProfile(context, tx, { email });
    const before = await findAccount(tx, email);
    await tx
      .update(profiles)
      .set({ role: 'staff', staffVenueId: venueId })
      .where(eq(profiles.id, id));
    return before;
  });
}

/** The person stays a guest, with their wallet. Returns the account as it was before. */
export async function revokeStaff({ db }: Context, email: string): Promise<AccountRecord> {
  const before = await findAccount(db, email);
  await db
    .update(profiles)
    .set({ role: 'guest', staffVenueId: null })
    .where(eq(profiles.id, before.id));
  return before;
}
