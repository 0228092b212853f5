import type { StaffReservation } from '@bluehour/core/api/reservations';
import { readCheckInQr } from '@bluehour/core/check-in-code';
import { HOUR_MS } from '@bluehour/core/wall-time';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { reservations } from '../db/schema';
import { Refusal } from '../refusal';
import { nightOf } from '../venues/schedule';
import { describeWish } from './booking-news';
import { atVenue, presentToStaff, withId } from './read-reservations';
import { updateBooking } from './update-booking';

// Where nights turn at midnight, a party may be early or late across that line.
const NEAR_START_MS = 3 * HOUR_MS;

export async function recordArrival(
  context: Context,
  venueId: string,
  id: string,
): Promise<StaffReservation> {
  const arrived = await updateBooking(
    context,
    withId(id, atVenue(venueId)),
    ({ booking, venue, now }) => {
      if (booking.status !== 'confirmed') {
        throw new Refusal(
          'status_conflict',
          `This booking is not confirmed: it is marked ${booking.status.replace('_', '-')}`,
        );
      }
      const nearStart = Math.abs(now.getTime() - booking.startsAt.getTime()) <= NEAR_START_MS;
      if (!nearStart && booking.night !== nightOf(venue, now.getTime())) {
        throw new Refusal(
          'status_conflict',
          `This booking is for another night: ${describeWish(booking, venue.timeZone)}`,
        );
      }
      return booking.arrivedAt
        ? null
        : { set: { arrivedAt: now, remindedAt: booking.remindedAt ?? now }, news: 'arrived' };
    },
  );
  return presentToStaff(arrived);
}

export async function checkInByCode(
  context: Context,
  venueId: string,
  qrText: string,
): Promise<StaffReservation> {
  const [booking] = await context.db
    .select({ id: reservations.id })
    .from(reservations)
    .where(and(atVenue(venueId), eq(reservations.checkInCode, readCheckInQr(qrText) ?? '')));
  if (!booking)
    throw new Refusal('not_found', 'Code not recognised. It is not a booking at this venue.');
  return recordArrival(context, venueId, booking.id);
}
