import { createEvent } from 'ics';
import type { ServerContext } from '../context';
import type { QueuedJobs } from '../db/job-queue';
import { describeWish, MAILED_NEWS, reasonFor } from './booking-news';
import { type Booking, selectBookings, withId } from './read-reservations';

function calendarFileOf(booking: Booking, now: Date): string {
  const { error, value } = createEvent({
    // The same id with a later sequence moves the entry that an earlier mail made.
    uid: `${booking.id}@bluehour`,
    sequence: Math.max(0, Math.floor((now.getTime() - booking.createdAt.getTime()) / 1000)),
    productId: '-//Bluehour//Bookings//EN',
    title: `Table for ${booking.partySize} at ${booking.venueName}`,
    location: booking.venueAddress,
    description: booking.note?.replace(/\r\n?/g, '\n'),
    start: booking.startsAt.getTime(),
    startInputType: 'utc',
    duration: { minutes: booking.stayMinutes },
    status: 'CONFIRMED',
  });
  if (!value) throw error;
  return value;
}

/** Plain text only, so that nothing a guest or venue typed can become markup. */
export async function sendBookingMail(
  { db, mailer, now }: ServerContext,
  { reservationId, news }: QueuedJobs['send-booking-mail'],
): Promise<void> {
  const [booking] = await selectBookings(db).where(withId(reservationId));
  const promisesTable = news !== 'declined' && news !== 'cancelled';
  // A mail that was held up must not promise a table that has gone since.
  if (!booking?.guestEmail || (promisesTable && booking.status !== 'confirmed')) return;

  const reason = reasonFor(booking, news);
  const paragraphs = [
    `${MAILED_NEWS[news]}.`,
    [booking.venueName, booking.venueAddress, describeWish(booking, booking.timeZone)]
      .filter(Boolean)
      .join('\n'),
    booking.note && `Your note: ${booking.note}`,
    reason && `Reason: ${reason}`,
    promisesTable
      ? 'Your check-in code is under Bookings in the Bluehour app, where you can also change or cancel.'
      : 'You can look for another time or place in the Bluehour app.',
  ];
  await mailer.send({
    to: booking.guestEmail,
    subject: `${MAILED_NEWS[news]}: ${booking.venueName}`,
    text: paragraphs.filter(Boolean).join('\n\n'),
    calendar: promisesTable
      ? { filename: 'booking.ics', content: calendarFileOf(booking, now()) }
      : undefined,
  });
}
