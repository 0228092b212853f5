import type { Received, Reply } from '@bluehour/core/api/routes';
import { LIMITS } from '@bluehour/core/limits';
import { and, eq, gte, inArray, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { pageByTime } from '../db/paging';
import { profiles, reservationAwaitsAnswer, reservationIsLive, reservations } from '../db/schema';
import { holdsEveryWord } from '../db/text-search';
import { nightOf, workingNightOf } from '../venues/schedule';
import { readVenue } from './booked-venue';
import { atVenue, type Booking, presentToStaff, selectBookings } from './read-reservations';
import { changeOf, peakSeatsHeld, readSeatHolders } from './seats';

const askedStartOf = (booking: Booking): number =>
  (changeOf(booking) ?? booking).startsAt.getTime();

export async function listVenueReservations(
  { db, now }: Context,
  venueId: string,
  { show, date, q, cursor }: Received<'GET /staff/reservations', 'query'>,
): Promise<Reply<'GET /staff/reservations'>> {
  const venue = await readVenue(db, venueId);
  const tonight = workingNightOf(venue, now());
  const shown = {
    live: and(
      reservationIsLive,
      date ? eq(reservations.night, date) : gte(reservations.night, tonight),
    ),
    requests: reservationAwaitsAnswer,
    night: and(
      eq(reservations.night, date ?? tonight),
      inArray(reservations.status, ['confirmed', 'completed', 'no_show']),
    ),
  }[show];
  const named = q ? holdsEveryWord(sql`public.search_text(${profiles.displayName})`, q) : undefined;

  const paging = pageByTime(reservations, {
    by: 'startsAt',
    first: 'oldest',
    cursor,
    size: LIMITS.staffPageSize,
  });
  const rows = await selectBookings(db)
    .where(and(atVenue(venueId), shown, named, paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);

  const askedNights = rows
    .filter((booking) => booking.answerBy)
    .map((booking) => nightOf(venue, askedStartOf(booking)));
  const holders = await readSeatHolders(db, venue, askedNights, now());
  const page = paging.toPage(rows, (booking) => {
    if (!booking.answerBy || venue.seats === null) return presentToStaff(booking);
    const others = holders.filter(({ id }) => id !== booking.id);
    return presentToStaff(booking, {
      held: peakSeatsHeld(others, askedStartOf(booking), venue.stayMinutes),
      seats: venue.seats,
    });
  });
  return { ...page, tonight };
}
