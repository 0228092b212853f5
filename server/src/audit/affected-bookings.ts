import { MINUTE_MS, shiftDate } from '@bluehour/core/wall-time';
import { and, gt } from 'drizzle-orm';
import type { Context } from '../context';
import { reservationIsLive, reservations } from '../db/schema';
import type { BookedVenue } from '../reservations/booked-venue';
import { atVenue, type Booking, selectBookings } from '../reservations/read-reservations';
import { changeOf, fits, readSeatHolders, type Wish } from '../reservations/seats';
import { nightOf, rangesOfNight } from '../venues/schedule';

// Changing a venue cancels nothing. These find the guests whom its staff may have to call.

/** Pending and confirmed bookings whose stay has not ended, soonest first. */
export function listLiveBookings({ db, now }: Context, venue: BookedVenue): Promise<Booking[]> {
  const earliestStart = new Date(now().getTime() - venue.stayMinutes * MINUTE_MS);
  return selectBookings(db)
    .where(and(atVenue(venue.id), reservationIsLive, gt(reservations.startsAt, earliestStart)))
    .orderBy(reservations.startsAt, reservations.createdAt);
}

function wishesOf(booking: Booking): Wish[] {
  return [booking, changeOf(booking)].filter((wish) => wish !== null);
}

/** Those that start, or ask to, while the venue is closed. With `nights`, only on those. */
export async function bookingsOutsideHours(
  context: Context,
  venue: BookedVenue,
  nights?: string[],
): Promise<Booking[]> {
  const isShutOut = ({ startsAt }: Wish, knownNight?: string): boolean => {
    const startMs = startsAt.getTime();
    const night = nightOf(venue, startMs);
    // A change stores no night, and the hours that put 00:30 on the night before may be gone.
    const possibleNights = knownNight ? [knownNight] : [night, shiftDate(night, -1)];
    return (
      possibleNights.some((each) => nights?.includes(each) ?? true) &&
      rangesOfNight(venue, night).every(
        ({ opensAt, closesAt }) => startMs < opensAt || closesAt <= startMs,
      )
    );
  };
  return (await listLiveBookings(context, venue)).filter((booking) =>
    wishesOf(booking).some((wish) => isShutOut(wish, wish === booking ? booking.night : undefined)),
  );
}

/** Those that are in the room at some moment when it holds more guests than seats. */
export async function bookingsOverCapacity(
  context: Context,
  venue: BookedVenue,
): Promise<Booking[]> {
  const bookings = await listLiveBookings(context, venue);
  const nights = bookings.map(({ night }) => night);
  const holders = await readSeatHolders(context.db, venue, nights, context.now());
  return bookings.filter((booking) => {
    const others = holders.filter(({ id }) => id !== booking.id);
    return wishesOf(booking).some(
      ({ startsAt, partySize }) => !fits(venue, others, startsAt.getTime(), partySize),
    );
  });
}
