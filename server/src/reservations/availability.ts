import type { BookableNight, Slot } from '@bluehour/core/api/reservations';
import { shiftDate } from '@bluehour/core/wall-time';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../context';
import type { Executor } from '../db/database';
import { reservationIsLive, reservations } from '../db/schema';
import { found, Refusal } from '../refusal';
import { nightOf } from '../venues/schedule';
import { inVenueTime } from '../venues/zone-time';
import { type BookedVenue, readVenue } from './booked-venue';
import { fits, readSeatHolders, type Wish } from './seats';
import { horizonOf, slotProblem, slotsOfNight } from './slots';

export async function listNights(context: Context, venueId: string): Promise<BookableNight[]> {
  const now = context.now();
  const venue = await readVenue(context.db, venueId);
  found(venue.active, 'Venue');

  const nights: BookableNight[] = [];
  const last = nightOf(venue, horizonOf(now));
  for (let date = nightOf(venue, now.getTime()); date <= last; date = shiftDate(date, 1)) {
    nights.push({ date, hasSlots: slotsOfNight(venue, date, now).length > 0 });
  }
  return nights;
}

export async function listSlots(
  context: Context,
  profileId: string,
  venueId: string,
  { date, partySize }: { date: string; partySize: number },
): Promise<Slot[]> {
  const now = context.now();
  const venue = await readVenue(context.db, venueId);
  found(venue.active, 'Venue');

  // A guest has one booking a night, so any slot would replace their own rather than add to it.
  const holders = await readSeatHolders(context.db, venue, [date], now);
  const others = holders.filter(
    (holder) => holder.profileId !== profileId || holder.night !== date,
  );
  return slotsOfNight(venue, date, now).map((start) => ({
    startsAt: inVenueTime(start, venue.timeZone),
    full: !fits(venue, others, start, partySize),
  }));
}

export function assertSlotOffered(venue: BookedVenue, startsAt: Date, now: Date): void {
  found(venue.active, 'Venue');
  const problem = slotProblem(venue, startsAt.getTime(), now);
  if (problem) throw new Refusal('slot_unavailable', problem);
}

/** Call with the venue locked. `booking.id` is the booking that the wish would replace, if any. */
export async function assertRoomFor(
  tx: Executor,
  venue: BookedVenue,
  booking: { id?: string; profileId: string },
  wish: Wish,
  now: Date,
): Promise<void> {
  const night = nightOf(venue, wish.startsAt.getTime());
  const ownOthers = await tx
    .select({
      id: reservations.id,
      night: reservations.night,
      movingTo: reservations.changeStartsAt,
    })
    .from(reservations)
    .where(
      and(
        eq(reservations.profileId, booking.profileId),
        eq(reservations.venueId, venue.id),
        reservationIsLive,
        booking.id ? ne(reservations.id, booking.id) : undefined,
      ),
    );
  // A booking that asks to move holds seats on its new night too.
  const sameNight = ownOthers.find(
    (other) =>
      other.night === night ||
      (other.movingTo && nightOf(venue, other.movingTo.getTime()) === night),
  );
  if (sameNight) {
    throw new Refusal(
      'already_booked',
      'You already have a booking here that night. Change or cancel that one.',
      { details: { reservationId: sameNight.id } },
    );
  }

  const holders = await readSeatHolders(tx, venue, [night], now);
  if (
    !fits(
      venue,
      holders.filter(({ id }) => id !== booking.id),
      wish.startsAt.getTime(),
      wish.partySize,
    )
  ) {
    throw new Refusal(
      'slot_full',
      `That time is too full for a party of ${wish.partySize}. Try another.`,
    );
  }
}
