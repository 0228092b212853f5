import { LIMITS } from '@bluehour/core/limits';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { hasLength, instant, instantNow, primaryId } from './columns';
import { venueId, venues } from './venues';

export const profileRole = pgEnum('profile_role', ['guest', 'staff']);
export const pushPlatform = pgEnum('push_platform', ['ios', 'android']);

export const profiles = pgTable(
  'profiles',
  {
    id: primaryId(),
    authSubject: text()
      .notNull()
      .default(sql`gen_random_uuid()::text`),
    displayName: text().notNull(),
    phone: text(),
    email: text().notNull(),
    avatarKey: text(),
    role: profileRole().notNull().default('guest'),
    staffVenueId: uuid().references(() => venues.id),
    pushToken: text(),
    pushPlatform: pushPlatform(),
    createdAt: instantNow(),
  },
  (t) => [
    check('profiles_display_name_length', hasLength(t.displayName, 1, LIMITS.displayNameLength)),
    check('profiles_staff_have_a_venue', sql`${t.role} = 'guest' or ${t.staffVenueId} is not null`),
    uniqueIndex('profiles_one_per_auth_subject').on(t.authSubject),
    uniqueIndex('profiles_one_per_email').on(sql`lower(${t.email})`),
    uniqueIndex('profiles_one_per_push_token')
      .on(t.pushToken)
      .where(sql`${t.pushToken} is not null`),
    index('profiles_staff_by_venue')
      .on(t.staffVenueId)
      .where(sql`${t.role} = 'staff'`),
  ],
);

/** For rows that go when their profile goes. */
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' });

/** For rows that outlive their profile, with no person attached. */
export const personId = () => uuid().references(() => profiles.id, { onDelete: 'set null' });

export const favourites = pgTable(
  'favourites',
  { profileId: ownerId(), venueId: venueId(), createdAt: instantNow() },
  (t) => [primaryKey({ columns: [t.profileId, t.venueId] })],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    profileId: ownerId(),
    /** The push token that this device registered. */
    pushToken: text(),
    lastUsedAt: instantNow(),
  },
  (t) => [index('sessions_by_profile').on(t.profileId)],
);

export const identities = pgTable(
  'identities',
  {
    issuer: text().notNull(),
    subject: text().notNull(),
    profileId: ownerId(),
    sealedRefreshToken: text(),
  },
  (t) => [
    primaryKey({ columns: [t.issuer, t.subject] }),
    index('identities_by_profile').on(t.profileId),
  ],
);

export const emailChallenges = pgTable('email_challenges', {
  id: primaryId(),
  email: text().notNull(),
  codeHmac: text().notNull(),
  tries: integer().notNull().default(0),
  /** Set when the code confirms this profile's new address; null when it signs someone in. */
  profileId: uuid().references(() => profiles.id, { onDelete: 'cascade' }),
  expiresAt: instant().notNull(),
});

/** A person who has been sent to an identity provider and has not come back yet. */
export const socialAttempts = pgTable('social_attempts', {
  state: text().primaryKey(),
  providerId: text().notNull(),
  nonce: text().notNull(),
  codeVerifier: text().notNull(),
  appState: text().notNull(),
  appChallenge: text().notNull(),
  appRedirect: text().notNull(),
  expiresAt: instant().notNull(),
});

/** A proven identity, waiting for the app to collect it with a one-time code. */
export const socialGrants = pgTable('social_grants', {
  codeHash: text().primaryKey(),
  appChallenge: text().notNull(),
  /** Null once collected. */
  sealedIdentity: text(),
  sessionTokenHash: text(),
  expiresAt: instant().notNull(),
});

/** In the layout that rate-limiter-flexible expects. Keys are HMACs, never addresses. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
