import type { Reservation, StaffReservation } from '@bluehour/core/api/reservations';
import type { Received } from '@bluehour/core/api/routes';
import {
  canMoveReservation,
  findReservationMove,
  type ReservationStatus,
} from '@bluehour/core/reservation-status';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { nightOf } from '../venues/schedule';
import {
  atVenue,
  type Booking,
  ofGuest,
  presentToGuest,
  presentToStaff,
  withId,
} from './read-reservations';
import { reminderStateFor } from './reminders';
import { changeOf, isSameWish } from './seats';
import { type BookingUpdate, NO_CHANGE_ASKED, updateBooking } from './update-booking';

type Answer = Received<'POST /staff/reservations/:id/status', 'body'>;

export const GUEST_CANCELLATION: BookingUpdate = {
  set: { ...NO_CHANGE_ASKED, status: 'cancelled' },
  news: 'withdrawn',
};

const conflict = (message: string): Refusal => new Refusal('status_conflict', message);
const inWords = (status: ReservationStatus): string => status.replace('no_show', 'a no-show');

function assertMove(
  by: 'guest' | 'staff',
  booking: Booking,
  to: ReservationStatus,
  now: Date,
): asserts to is Exclude<ReservationStatus, 'pending'> {
  if (canMoveReservation(by, booking, to, now.getTime())) return;
  const move = findReservationMove(by, booking.status, to);
  throw conflict(
    move
      ? `A booking can be ${inWords(to)} only ${move.only} its start`
      : `This booking is ${inWords(booking.status)}, so it cannot be ${inWords(to)}`,
  );
}

export async function cancelOwnReservation(
  context: Context,
  profileId: string,
  id: string,
): Promise<Reservation> {
  const cancelled = await updateBooking(
    context,
    withId(id, ofGuest(profileId)),
    ({ booking, now }) => {
      if (booking.status === 'cancelled') return null;
      assertMove('guest', booking, 'cancelled', now);
      return GUEST_CANCELLATION;
    },
  );
  return presentToGuest(cancelled);
}

function assertStillAsked(booking: Booking, { seen }: Answer, now: Date): void {
  if (booking.answerBy && booking.answerBy <= now)
    throw conflict('This request was not answered in time');
  if (
    seen &&
    !isSameWish({ ...seen, startsAt: new Date(seen.startsAt) }, changeOf(booking) ?? booking)
  ) {
    throw conflict('This request has just changed. Check it again.');
  }
}

export async function setReservationStatus(
  context: Context,
  venueId: string,
  id: string,
  answer: Answer,
): Promise<StaffReservation> {
  const { status } = answer;
  const reason = answer.reason || null;

  const updated = await updateBooking(
    context,
    withId(id, atVenue(venueId)),
    ({ booking, venue, now }) => {
      const change = changeOf(booking);
      if (status === 'confirmed' || status === 'declined') assertStillAsked(booking, answer, now);
      if (change && status === 'confirmed') {
        const night = nightOf(venue, change.startsAt.getTime());
        const arrivedAt = night === booking.night ? booking.arrivedAt : null;
        return {
          set: {
            ...NO_CHANGE_ASKED,
            ...change,
            ...reminderStateFor(change, now),
            night,
            arrivedAt,
          },
          news: 'change_confirmed',
        };
      }
      if (change && status === 'declined') {
        return {
          set: { ...NO_CHANGE_ASKED, changeRefusal: reason ?? 'The venue could not fit it in' },
          news: 'change_declined',
        };
      }

      if (status === booking.status) return null;
      assertMove('staff', booking, status, now);
      if (status === 'confirmed')
        return { set: { status, ...reminderStateFor(booking, now) }, news: status };
      if (status === 'cancelled' && !reason)
        throw new Refusal('invalid_input', 'Give the guest a reason for cancelling');
      if (status === 'no_show' && booking.arrivedAt)
        throw conflict('This party has checked in, so it is not a no-show');
      return { set: { ...NO_CHANGE_ASKED, status, statusReason: reason }, news: status };
    },
  );
  return presentToStaff(updated);
}
