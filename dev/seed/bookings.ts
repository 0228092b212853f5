import { MINUTE_MS } from '@bluehour/core/wall-time';
import type { Caller, Context } from '@bluehour/server/context';
import { stampRequest } from '@bluehour/server/db/idempotency';
import { requestTable } from '@bluehour/server/reservations/request-table';
import {
  cancelOwnReservation,
  setReservationStatus,
} from '@bluehour/server/reservations/reservation-status';
import { cycle } from '../artwork/drawing';
import { at, daysAgo, minutesAgo } from './clock';
import { DEMO_VENUE, TINY_VENUE } from './content/venues';
import { nightIn } from './nights';
import { type Bar, readBar } from './read-bar';

interface BookingScript {
  guest: Caller;
  bar: Bar;
  askedAt: number;
  startsAt: number;
  partySize: number;
  note?: string;
  status: 'pending' | 'confirmed' | 'completed' | 'cancelled';
}

const ANSWER_MS = 12 * MINUTE_MS;
const STAY_MS = 120 * MINUTE_MS;
const FULL_FRIDAYS = 4;

const PARTIES_TONIGHT = [
  { hour: 19, partySize: 2, note: 'Our anniversary. Somewhere quiet, if you can.' },
  { hour: 20.5, partySize: 6 },
  { hour: 22, partySize: 4, note: 'One of us uses a wheelchair.' },
  { hour: 23.5, partySize: 3 },
];

export function playBooking(context: Context, script: BookingScript): Promise<void> {
  // The server's own job may decline a backdated request in the instant before its answer.
  return askAndAnswer(context, script).catch(() => askAndAnswer(context, script));
}

async function askAndAnswer(
  context: Context,
  { guest, bar, askedAt, startsAt, status, ...party }: BookingScript,
): Promise<void> {
  const request = { ...party, venueId: bar.id, startsAt: new Date(startsAt).toISOString() };
  const stamp = stampRequest(crypto.randomUUID(), request);
  const { id } = await requestTable(at(context, askedAt), guest.id, request, stamp);
  if (status === 'pending') return;

  const soonAfter = at(context, askedAt + ANSWER_MS);
  if (status === 'cancelled') await cancelOwnReservation(soonAfter, guest.id, id);
  else await setReservationStatus(soonAfter, bar.id, id, { status: 'confirmed' });
  if (status === 'completed')
    await setReservationStatus(at(context, startsAt + STAY_MS), bar.id, id, { status });
}

/** Tonight's confirmed parties at the demo venue, and one request for staff to answer. */
export async function seedDemoBookings(context: Context, crowd: Caller[]): Promise<void> {
  const bar = await readBar(context.db, DEMO_VENUE);
  const tonight = nightIn(context, bar, 0);
  for (const [index, { hour, ...party }] of PARTIES_TONIGHT.entries()) {
    await playBooking(context, {
      ...party,
      bar,
      guest: cycle(crowd, index),
      askedAt: daysAgo(context, index + 1),
      startsAt: tonight.atHour(hour),
      status: 'confirmed',
    });
  }
  await playBooking(context, {
    bar,
    guest: cycle(crowd, PARTIES_TONIGHT.length),
    askedAt: minutesAgo(context, 4),
    startsAt: nightIn(context, bar, 1).atHour(21),
    partySize: 5,
    note: 'A birthday. May we bring a cake?',
    status: 'pending',
  });
}

/** One party takes every seat of the tiny venue at 20:00 on the coming Fridays. */
export async function seedFullSlots(context: Context, guest: Caller): Promise<void> {
  const bar = await readBar(context.db, TINY_VENUE);
  for (let days = 0; days <= FULL_FRIDAYS * 7; days++) {
    const { weekday, atHour } = nightIn(context, bar, days);
    if (weekday !== 'fri') continue;
    await playBooking(context, {
      bar,
      guest,
      askedAt: daysAgo(context, 3),
      startsAt: atHour(20),
      partySize: TINY_VENUE.seats!,
      status: 'confirmed',
    });
  }
}
