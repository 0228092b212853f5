import { eq, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { type Executor, inTransaction } from '../db/database';
import { violates } from '../db/failures';
import { type ReservationRow, reservations } from '../db/schema';
import { found, Refusal } from '../refusal';
import { type BookedVenue, lockVenue } from './booked-venue';
import { type BookingNews, spreadNews } from './booking-news';
import { type Booking, readBooking, selectBookings, withId } from './read-reservations';

export interface BookingUpdate {
  set: Partial<ReservationRow>;
  news: BookingNews;
}

export const NO_CHANGE_ASKED = {
  changeStartsAt: null,
  changePartySize: null,
  changeAskedAt: null,
  changeRefusal: null,
};

export function announceBooking({ announce }: Context, { profileId, venueId }: Booking): void {
  announce({ topics: ['reservations', 'notices'], profileId, staffVenueId: venueId });
}

export function lockBookings(tx: Executor, which: SQL | undefined) {
  return selectBookings(tx)
    .where(which)
    .orderBy(reservations.id)
    .for('update', { of: reservations });
}

export async function applyUpdate(
  tx: Executor,
  id: string,
  { set, news }: BookingUpdate,
  now: Date,
): Promise<Booking> {
  await tx.update(reservations).set(set).where(eq(reservations.id, id));
  const booking = await readBooking(tx, withId(id));
  await spreadNews(tx, booking, news, now);
  return booking;
}

interface Situation {
  tx: Executor;
  booking: Booking;
  venue: BookedVenue;
  now: Date;
}

/** The frame of a person's change to one booking. `decide` returns null when it is already as asked. */
export async function updateBooking(
  context: Context,
  which: SQL,
  decide: (situation: Situation) => BookingUpdate | null | Promise<BookingUpdate | null>,
): Promise<Booking> {
  const updated = await inTransaction(context.db, async (tx) => {
    const venue = await lockVenue(tx, (await readBooking(tx, which)).venueId);
    const booking = found((await lockBookings(tx, which))[0], 'Booking');
    const now = context.now();
    const update = await decide({ tx, booking, venue, now });
    return update ? applyUpdate(tx, booking.id, update, now) : booking;
  }).catch((error: unknown) => {
    if (!violates(error, 'reservations_one_live_per_night')) throw error;
    throw new Refusal('already_booked', 'The guest already has another booking here that night');
  });
  announceBooking(context, updated);
  return updated;
}

const BATCH = 100;

/** The frame of a change that time makes. The update must take a booking out of `which`. */
export async function updateDueBookings(
  context: Context,
  which: SQL | undefined,
  updateFor: (booking: Booking) => BookingUpdate,
): Promise<void> {
  // Usually nothing is due, and then no transaction is opened.
  while (await context.db.$count(reservations, which)) {
    const updated = await inTransaction(context.db, async (tx) => {
      const due = await lockBookings(tx, which).limit(BATCH);
      for (const booking of due)
        await applyUpdate(tx, booking.id, updateFor(booking), context.now());
      return due;
    });
    for (const booking of updated) announceBooking(context, booking);
  }
}
