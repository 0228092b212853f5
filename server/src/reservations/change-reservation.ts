import type { Reservation } from '@bluehour/core/api/reservations';
import type { Received } from '@bluehour/core/api/routes';
import { canMoveReservation } from '@bluehour/core/reservation-status';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { nightOf } from '../venues/schedule';
import { assertRoomFor, assertSlotOffered } from './availability';
import { ofGuest, presentToGuest, withId } from './read-reservations';
import { changeOf, isSameWish } from './seats';
import { NO_CHANGE_ASKED, updateBooking } from './update-booking';

/** Asking never loses the table: a confirmed booking stands until staff accept its change. */
export async function changeReservation(
  context: Context,
  profileId: string,
  id: string,
  edit: Received<'PATCH /reservations/:id', 'body'>,
): Promise<Reservation> {
  const changed = await updateBooking(
    context,
    withId(id, ofGuest(profileId)),
    async ({ tx, booking, venue, now }) => {
      // A booking can be changed for as long as it can be cancelled.
      if (!canMoveReservation('guest', booking, 'cancelled', now.getTime())) {
        throw new Refusal('status_conflict', 'This booking can no longer be changed');
      }
      const asked = changeOf(booking) ?? booking;
      const wish = {
        startsAt: edit.startsAt ? new Date(edit.startsAt) : asked.startsAt,
        partySize: edit.partySize ?? asked.partySize,
      };
      const note = edit.note === undefined ? booking.note : edit.note || null;
      if (isSameWish(wish, asked))
        return note === booking.note ? null : { set: { note }, news: 'edited' };

      const sameTime = wish.startsAt.getTime() === booking.startsAt.getTime();
      if (sameTime && wish.partySize <= booking.partySize) {
        return { set: { ...NO_CHANGE_ASKED, partySize: wish.partySize, note }, news: 'edited' };
      }

      if (!sameTime) assertSlotOffered(venue, wish.startsAt, now);
      await assertRoomFor(tx, venue, { id, profileId }, wish, now);
      if (booking.status === 'pending') {
        return {
          set: { ...wish, night: nightOf(venue, wish.startsAt.getTime()), note },
          news: 'edited',
        };
      }
      return {
        set: {
          changeStartsAt: wish.startsAt,
          changePartySize: wish.partySize,
          changeAskedAt: now,
          changeRefusal: null,
          note,
        },
        news: 'change_requested',
      };
    },
  );
  return presentToGuest(changed);
}
