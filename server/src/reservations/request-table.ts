import type { Reservation } from '@bluehour/core/api/reservations';
import type { Received } from '@bluehour/core/api/routes';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { inTransaction } from '../db/database';
import { assertSameRequest, type RequestStamp, takeTurnsByKey } from '../db/idempotency';
import { reservations } from '../db/schema';
import { nightOf } from '../venues/schedule';
import { assertRoomFor, assertSlotOffered } from './availability';
import { lockVenue } from './booked-venue';
import { spreadNews } from './booking-news';
import { ofGuest, presentToGuest, readBooking, selectBookings, withId } from './read-reservations';
import { announceBooking } from './update-booking';

export async function requestTable(
  context: Context,
  profileId: string,
  request: Received<'POST /reservations', 'body'>,
  stamp: RequestStamp,
): Promise<Reservation> {
  const booking = await inTransaction(context.db, async (tx) => {
    await takeTurnsByKey(tx, profileId, stamp);
    const [earlier] = await selectBookings(tx).where(
      and(ofGuest(profileId), eq(reservations.idempotencyKey, stamp.idempotencyKey)),
    );
    if (earlier) {
      assertSameRequest(earlier, stamp, { reservationId: earlier.id });
      return earlier;
    }

    const venue = await lockVenue(tx, request.venueId);
    const now = context.now();
    const wish = { startsAt: new Date(request.startsAt), partySize: request.partySize };
    assertSlotOffered(venue, wish.startsAt, now);
    await assertRoomFor(tx, venue, { profileId }, wish, now);

    const [row] = await tx
      .insert(reservations)
      .values({
        ...wish,
        ...stamp,
        profileId,
        venueId: venue.id,
        night: nightOf(venue, wish.startsAt.getTime()),
        note: request.note || null,
        createdAt: now,
      })
      .returning({ id: reservations.id });
    const requested = await readBooking(tx, withId(row!.id));
    await spreadNews(tx, requested, 'requested', now);
    return requested;
  });
  announceBooking(context, booking);
  return presentToGuest(booking);
}
