import { wallDayAndClock } from '@bluehour/core/wall-time';
import type { Executor } from '../db/database';
import { enqueueJob, type MailedNews } from '../db/job-queue';
import { notifyGuest, notifyStaff } from '../notices/write-notices';
import { inVenueTime } from '../venues/zone-time';
import type { Booking } from './read-reservations';
import { changeOf, type Wish } from './seats';

export const MAILED_NEWS: Record<MailedNews, string> = {
  confirmed: 'Booking confirmed',
  declined: 'Booking declined',
  cancelled: 'Booking cancelled by the venue',
  change_confirmed: 'Booking change confirmed',
  change_declined: 'Change declined, your booking stands',
};

const GUEST_NEWS = {
  ...MAILED_NEWS,
  completed: 'Thanks for coming',
  no_show: 'Booking marked as a no-show',
  reminder: 'Your table is coming up',
  arrived: 'You are checked in',
};

const STAFF_NEWS = {
  requested: 'New booking request',
  change_requested: 'Booking change requested',
  edited: 'Booking updated by the guest',
  withdrawn: 'Booking cancelled by the guest',
};

export type BookingNews = keyof typeof GUEST_NEWS | keyof typeof STAFF_NEWS;

const isIn = <Table extends object>(table: Table, news: PropertyKey): news is keyof Table =>
  news in table;

export function describeWish({ startsAt, partySize }: Wish, timeZone: string): string {
  return `${wallDayAndClock(inVenueTime(startsAt, timeZone))}, party of ${partySize}`;
}

/** Writes the notice, and queues the mail, for a booking as it stands after the change. */
export async function spreadNews(
  tx: Executor,
  booking: Booking,
  news: BookingNews,
  createdAt: Date,
): Promise<void> {
  const subjectId = booking.id;
  if (isIn(STAFF_NEWS, news)) {
    const body = describeWish(changeOf(booking) ?? booking, booking.timeZone);
    await notifyStaff(tx, booking.venueId, {
      kind: 'staff_reservation',
      subjectId,
      title: STAFF_NEWS[news],
      body,
      createdAt,
    });
    return;
  }
  const reason = reasonFor(booking, news);
  const body = `${booking.venueName}, ${describeWish(booking, booking.timeZone)}.${reason ? ` Reason: ${reason}` : ''}`;
  await notifyGuest(tx, booking.profileId, {
    kind: 'reservation',
    subjectId,
    title: GUEST_NEWS[news],
    body,
    createdAt,
  });
  if (isIn(MAILED_NEWS, news))
    await enqueueJob(tx, 'send-booking-mail', { reservationId: booking.id, news });
}

export function reasonFor(booking: Booking, news: BookingNews): string | null {
  return news === 'change_declined' ? booking.changeRefusal : booking.statusReason;
}
