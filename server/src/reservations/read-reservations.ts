import type { Page } from '@bluehour/core/api/fields';
import type { Reservation, StaffReservation } from '@bluehour/core/api/reservations';
import type { Received } from '@bluehour/core/api/routes';
import { and, eq, getTableColumns, not, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Executor } from '../db/database';
import { pageByTime, type PageStart, pageStartOf } from '../db/paging';
import { type Placeholders, prepared } from '../db/prepared';
import { profiles, reservationIsLive, reservations, venues } from '../db/schema';
import { found } from '../refusal';
import { nightOf, scheduleColumns } from '../venues/schedule';
import { inVenueTime } from '../venues/zone-time';
import { answerBy } from './answer-deadline';
import { changeOf } from './seats';

export const ofGuest = (profileId: string | Placeholder): SQL =>
  eq(reservations.profileId, profileId);
export const atVenue = (venueId: string | Placeholder): SQL => eq(reservations.venueId, venueId);
export const withId = (id: string, scope?: SQL): SQL => and(eq(reservations.id, id), scope)!;

export function selectBookings(db: Executor) {
  return db
    .select({
      ...getTableColumns(reservations),
      answerBy,
      venueName: venues.name,
      venueAddress: venues.addressText,
      venueCoverKey: venues.coverKey,
      ...scheduleColumns,
      stayMinutes: venues.stayMinutes,
      guestName: profiles.displayName,
      guestPhone: profiles.phone,
      guestEmail: profiles.email,
    })
    .from(reservations)
    .innerJoin(venues, eq(venues.id, reservations.venueId))
    .leftJoin(profiles, eq(profiles.id, reservations.profileId));
}

/** A reservation's row, with its venue and guest. */
export type Booking = Awaited<ReturnType<typeof selectBookings>>[number];

export async function readBooking(db: Executor, which: SQL): Promise<Booking> {
  const [booking] = await selectBookings(db).where(which);
  return found(booking, 'Booking');
}

export function presentToGuest(booking: Booking): Reservation {
  const {
    id,
    venueId,
    venueName,
    venueAddress,
    venueCoverKey,
    night,
    partySize,
    note,
    status,
    statusReason,
    changeRefusal,
  } = booking;
  const local = (instant: Date): string => inVenueTime(instant, booking.timeZone);
  const change = changeOf(booking);
  return {
    ...{ id, venueId, venueName, venueAddress, venueCoverKey },
    ...{ night, partySize, note, status, statusReason, changeRefusal },
    startsAt: local(booking.startsAt),
    change: change && {
      ...change,
      startsAt: local(change.startsAt),
      night: nightOf(booking, change.startsAt.getTime()),
    },
    answerBy: booking.answerBy && local(booking.answerBy),
    checkInCode: status === 'confirmed' ? booking.checkInCode : null,
    arrivedAt: booking.arrivedAt && local(booking.arrivedAt),
    createdAt: local(booking.createdAt),
  };
}

export function presentToStaff(
  booking: Booking,
  load: StaffReservation['load'] = null,
): StaffReservation {
  const { guestName, guestPhone } = booking;
  return { ...presentToGuest(booking), checkInCode: null, guestName, guestPhone, load };
}

// It stays upcoming through the stay, so that a late guest still has the check-in code at hand.
const isUpcoming = (moment: Placeholder): SQL =>
  sql`(${reservationIsLive} and ${reservations.startsAt} + make_interval(mins => ${venues.stayMinutes}) > ${moment})`;

const soonestFirst = pageByTime(reservations, { by: 'startsAt', first: 'oldest' });
const latestFirst = pageByTime(reservations, { by: 'startsAt', first: 'newest' });

const selectOwnPage = prepared(
  'own-bookings',
  (db, page: Placeholders<PageStart & { profileId: string; upcomingAt?: Date; pastAt?: Date }>) => {
    const { profileId, upcomingAt, pastAt } = page;
    const paging = upcomingAt ? soonestFirst : latestFirst;
    return selectBookings(db)
      .where(
        and(
          ofGuest(profileId),
          upcomingAt && isUpcoming(upcomingAt),
          pastAt && not(isUpcoming(pastAt)),
          paging.where(page),
        ),
      )
      .orderBy(...paging.orderBy)
      .limit(paging.limit);
  },
);

export async function listOwnReservations(
  { db, now }: Context,
  profileId: string,
  { show, cursor }: Received<'GET /reservations', 'query'>,
): Promise<Page<Reservation>> {
  const rows = await selectOwnPage(db, {
    profileId,
    ...{ all: {}, upcoming: { upcomingAt: now() }, past: { pastAt: now() } }[show],
    ...pageStartOf(cursor),
  });
  return (show === 'upcoming' ? soonestFirst : latestFirst).toPage(rows, presentToGuest);
}
