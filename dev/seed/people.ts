import { linkIdentity } from '@bluehour/server/accounts/identities';
import { findOrCreateProfile, hasEmail } from '@bluehour/server/accounts/profiles';
import type { Caller, Context, ServerContext } from '@bluehour/server/context';
import { inTransaction } from '@bluehour/server/db/database';
import { profiles } from '@bluehour/server/db/schema/index';
import { TEST_LOGINS, type TestLogin } from '../logins';
import { at, daysAgo } from './clock';

const CROWD_DOMAIN = '@crowd.bluehour.test';
const CROWD_NAMES =
  `Mia Jonas Priya Theo Zoë Malik Ines Ollie Yuki Bea Sam Noor Luca Frankie Ada Kofi
  Elif Max Rosa Dev Hana Nico Tess Omar Lou Ivy Mateo Kit Sana Finn Cleo Ravi Jo Emil Wren Tomás Gigi
  Ben Amara Ziggy`.split(/\s+/);

export function testLogin(mailbox: 'guest30' | 'guest10' | 'regular' | 'staff'): TestLogin {
  const login = TEST_LOGINS.find(({ email }) => email.startsWith(`${mailbox}@`));
  if (!login) throw new Error(`There is no test login for ${mailbox}`);
  return login;
}

export async function enrol(
  context: Context,
  person: { email: string; name: string },
): Promise<Caller> {
  const longAgo = at(context, daysAgo(context, 60));
  const id = await inTransaction(context.db, (tx) => findOrCreateProfile(longAgo, tx, person));
  return { id, displayName: person.name, staffVenueId: null, tokenHash: '' };
}

/** The other guests in the room. Nobody signs in as them. */
export async function gatherCrowd(context: Context): Promise<Caller[]> {
  const crowd: Caller[] = [];
  for (const [index, name] of CROWD_NAMES.entries())
    crowd.push(await enrol(context, { name, email: `guest${index + 1}${CROWD_DOMAIN}` }));
  return crowd;
}

export function isCrowdAddress(email: string): boolean {
  return email.endsWith(CROWD_DOMAIN);
}

/** An issuer is known by its address, which changes with `--lan`, so every start does this. */
export async function linkTestLogins(context: ServerContext): Promise<void> {
  const { db, identityProviders } = context;
  for (const { email } of TEST_LOGINS) {
    const [profile] = await db.select({ id: profiles.id }).from(profiles).where(hasEmail(email));
    if (!profile) continue;
    for (const { issuer } of identityProviders)
      await linkIdentity(context, db, profile.id, { issuer, subject: email, refreshToken: null });
  }
}
