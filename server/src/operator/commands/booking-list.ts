import { countOf } from '@bluehour/core/count-of';
import { wallDayAndClock } from '@bluehour/core/wall-time';
import type { Booking } from '../../reservations/read-reservations';
import { changeOf, type Wish } from '../../reservations/seats';
import { inVenueTime } from '../../venues/zone-time';
import { inColumns } from '../wording';

function toRow(booking: Booking): string[] {
  const describe = ({ startsAt, partySize }: Wish): string =>
    `${wallDayAndClock(inVenueTime(startsAt, booking.timeZone))} for ${partySize}`;
  const change = changeOf(booking);
  return [
    `  ${describe(booking)}`,
    change ? `${booking.status}, asks for ${describe(change)}` : booking.status,
    ...[booking.guestName, booking.guestEmail, booking.guestPhone].map((detail) => detail ?? ''),
  ];
}

/** `how` finishes "3 live bookings …". */
export function describeAffectedBookings(bookings: Booking[], how: string): string[] {
  if (bookings.length === 0) return [`No live bookings ${how}.`];
  return [
    `${countOf(bookings.length, 'live booking')} ${how}:`,
    ...inColumns(bookings.map(toRow)),
    "None was cancelled. The venue's staff can decline or cancel them in the app, which tells the guest.",
  ];
}
