import { LIMITS } from '@bluehour/core/limits';
import { LIVE_RESERVATION_STATUSES, RESERVATION_STATUSES } from '@bluehour/core/reservation-status';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { personId } from './accounts';
import {
  hasLength,
  idempotencyColumns,
  instant,
  instantNow,
  isBetween,
  isOneOf,
  primaryId,
} from './columns';
import { venues } from './venues';

export const reservationStatus = pgEnum('reservation_status', RESERVATION_STATUSES);

export const reservations = pgTable(
  'reservations',
  {
    id: primaryId(),
    profileId: personId(),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    startsAt: instant().notNull(),
    /** A trigger fills this when plain SQL leaves it out. */
    night: date().notNull(),
    partySize: integer().notNull(),
    note: text(),
    status: reservationStatus().notNull().default('pending'),
    statusReason: text(),
    // A change that the guest has asked for. The confirmed booking stands until staff accept it.
    changeStartsAt: instant(),
    changePartySize: integer(),
    changeAskedAt: instant(),
    /** Why the latest change was not made. */
    changeRefusal: text(),
    checkInCode: text()
      .notNull()
      .default(sql`public.random_code(10)`),
    arrivedAt: instant(),
    remindedAt: instant(),
    ...idempotencyColumns(),
    createdAt: instantNow(),
  },
  (t) => [
    check('reservations_party_size_range', isBetween(t.partySize, 1, LIMITS.partySize)),
    check(
      'reservations_change_party_size_range',
      isBetween(t.changePartySize, 1, LIMITS.partySize),
    ),
    check('reservations_note_length', hasLength(t.note, 0, LIMITS.noteLength)),
    check(
      'reservations_change_is_whole',
      sql`num_nulls(${t.changeStartsAt}, ${t.changePartySize}, ${t.changeAskedAt}) in (0, 3)`,
    ),
    uniqueIndex('reservations_one_live_per_night')
      .on(t.profileId, t.venueId, t.night)
      .where(isOneOf(t.status, LIVE_RESERVATION_STATUSES)),
    uniqueIndex('reservations_one_per_key').on(t.profileId, t.idempotencyKey),
    uniqueIndex('reservations_one_per_check_in_code').on(t.venueId, t.checkInCode),
    index('reservations_by_guest').on(t.profileId, t.startsAt, t.id),
    index('reservations_by_night').on(t.venueId, t.night),
    index('reservations_by_age').on(t.createdAt),
    index('reservations_awaiting_answer')
      .on(t.venueId)
      .where(sql`${t.status} = 'pending' or ${t.changeAskedAt} is not null`),
    index('reservations_to_remind')
      .on(t.startsAt)
      .where(sql`${t.status} = 'confirmed' and ${t.remindedAt} is null`),
  ],
);

export type ReservationRow = typeof reservations.$inferSelect;

export const reservationIsLive = isOneOf(reservations.status, LIVE_RESERVATION_STATUSES);
export const reservationAwaitsAnswer = sql`(${reservations.status} = 'pending' or ${reservations.changeAskedAt} is not null)`;
