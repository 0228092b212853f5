import { and, gt } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { reservationIsLive, reservations } from '../db/schema';
import { type Booking, ofGuest } from './read-reservations';
import { GUEST_CANCELLATION } from './reservation-status';
import { applyUpdate, lockBookings } from './update-booking';

/** Cancels the guest's future bookings, which it returns, and erases all free text that may be about them. */
export async function forgetGuestBookings(
  tx: Executor,
  profileId: string,
  now: Date,
): Promise<Booking[]> {
  const future = await lockBookings(
    tx,
    and(ofGuest(profileId), reservationIsLive, gt(reservations.startsAt, now)),
  );
  for (const booking of future) await applyUpdate(tx, booking.id, GUEST_CANCELLATION, now);
  await tx
    .update(reservations)
    .set({
      note: null,
      statusReason: null,
      changeRefusal: null,
      idempotencyKey: null,
      requestHash: null,
    })
    .where(ofGuest(profileId));
  return future;
}
