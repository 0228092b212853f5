import type { StaffReservation } from '@bluehour/core/api/reservations';
import type { Received, Reply } from '@bluehour/core/api/routes';
import { LIMITS } from '@bluehour/core/limits';
import { and, eq, gte, inArray, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Executor } from '../db/database';
import { pageByTime, type PageStart, pageStartOf } from '../db/paging';
import { type OrPlaceholders, type Placeholders, prepared } from '../db/prepared';
import { profiles, reservationAwaitsAnswer, reservationIsLive, reservations } from '../db/schema';
import { holdsEveryWord } from '../db/text-search';
import { nightOf, workingNightOf } from '../venues/schedule';
import { type BookedVenue, readVenue } from './booked-venue';
import {
  atVenue,
  type Booking,
  presentToStaff,
  readBooking,
  selectBookings,
  withId,
} from './read-reservations';
import { changeOf, peakSeatsHeld, readSeatHolders } from './seats';

const askedStartOf = (booking: Booking): number =>
  (changeOf(booking) ?? booking).startsAt.getTime();

interface BookPage extends PageStart {
  venueId: string;
  liveOn?: string;
  liveFrom?: string;
  awaitingAnswer?: true;
  confirmedOn?: string;
}

const paging = pageByTime(reservations, {
  by: 'startsAt',
  first: 'oldest',
  size: LIMITS.staffPageSize,
});
const wasConfirmed = inArray(reservations.status, ['confirmed', 'completed', 'no_show']);

function selectPage(db: Executor, page: OrPlaceholders<BookPage>, search?: string) {
  const { venueId, liveOn, liveFrom, awaitingAnswer, confirmedOn } = page;
  const { night } = reservations;
  return selectBookings(db)
    .where(
      and(
        atVenue(venueId),
        liveOn ? and(reservationIsLive, eq(night, liveOn)) : undefined,
        liveFrom ? and(reservationIsLive, gte(night, liveFrom)) : undefined,
        awaitingAnswer ? reservationAwaitsAnswer : undefined,
        confirmedOn ? and(wasConfirmed, eq(night, confirmedOn)) : undefined,
        search
          ? holdsEveryWord(sql`public.search_text(${profiles.displayName})`, search)
          : undefined,
        paging.where(page),
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
}

const selectWholePage = prepared('venue-bookings', (db, page: Placeholders<BookPage>) =>
  selectPage(db, page),
);

export async function listVenueReservations(
  context: Context,
  venueId: string,
  { show, date, q, cursor }: Received<'GET /staff/reservations', 'query'>,
): Promise<Reply<'GET /staff/reservations'>> {
  const { db, now } = context;
  const venue = await readVenue(db, venueId);
  const tonight = workingNightOf(venue, now());
  const shown = {
    live: date ? { liveOn: date } : { liveFrom: tonight },
    requests: { awaitingAnswer: true as const },
    night: { confirmedOn: date ?? tonight },
  }[show];
  const page = { venueId, ...shown, ...pageStartOf(cursor) };
  // A search has a condition for each word, so it cannot be prepared.
  const rows = await (q ? selectPage(db, page, q) : selectWholePage(db, page));

  return { ...paging.toPage(rows, await presenterWithLoad(context, venue, rows)), tonight };
}

export async function readVenueReservation(
  context: Context,
  venueId: string,
  id: string,
): Promise<StaffReservation> {
  const booking = await readBooking(context.db, withId(id, atVenue(venueId)));
  const present = await presenterWithLoad(context, await readVenue(context.db, venueId), [booking]);
  return present(booking);
}

/** Reads the seats held around these bookings once, to show beside each that awaits an answer. */
async function presenterWithLoad(
  { db, now }: Context,
  venue: BookedVenue,
  bookings: Booking[],
): Promise<(booking: Booking) => StaffReservation> {
  const askedNights = bookings
    .filter((booking) => booking.answerBy)
    .map((booking) => nightOf(venue, askedStartOf(booking)));
  const holders = await readSeatHolders(db, venue, askedNights, now());
  return (booking) => {
    if (!booking.answerBy || venue.seats === null) return presentToStaff(booking);
    const others = holders.filter(({ id }) => id !== booking.id);
    const held = peakSeatsHeld(others, askedStartOf(booking), venue.stayMinutes);
    return presentToStaff(booking, { held, seats: venue.seats });
  };
}
