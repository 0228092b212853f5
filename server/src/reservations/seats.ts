import { MINUTE_MS, shiftDate } from '@bluehour/core/wall-time';
import { and, between, eq, or } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { reservationAwaitsAnswer, reservationIsLive, reservations } from '../db/schema';
import { answerBy } from './answer-deadline';
import type { BookedVenue } from './booked-venue';

export interface Wish {
  startsAt: Date;
  partySize: number;
}

export interface SeatHolder {
  id: string;
  profileId: string | null;
  night: string;
  /** The booking, and the change that it asks for: either may turn out to be the one that comes. */
  wishes: Wish[];
}

export function changeOf(booking: {
  changeStartsAt: Date | null;
  changePartySize: number | null;
}): Wish | null {
  const { changeStartsAt: startsAt, changePartySize: partySize } = booking;
  return startsAt && partySize ? { startsAt, partySize } : null;
}

export function isSameWish(a: Wish, b: Wish): boolean {
  return a.startsAt.getTime() === b.startsAt.getTime() && a.partySize === b.partySize;
}

/** Everyone who holds seats at some time on these nights. */
export async function readSeatHolders(
  db: Executor,
  venue: BookedVenue,
  nights: string[],
  now: Date,
): Promise<SeatHolder[]> {
  if (venue.seats === null || nights.length === 0) return [];
  // A night's hours and a stay can each last a day, so a stay reaches at most two nights on.
  const nearby = [...new Set(nights)].map((night) =>
    between(reservations.night, shiftDate(night, -2), shiftDate(night, 2)),
  );
  const { id, profileId, night, status, startsAt, partySize, changeStartsAt, changePartySize } =
    reservations;
  const rows = await db
    .select({
      id,
      profileId,
      night,
      status,
      startsAt,
      partySize,
      changeStartsAt,
      changePartySize,
      answerBy,
    })
    .from(reservations)
    .where(
      and(
        eq(reservations.venueId, venue.id),
        reservationIsLive,
        or(...nearby, reservationAwaitsAnswer),
      ),
    );

  return rows.flatMap((row) => {
    const lapsed = row.answerBy !== null && row.answerBy <= now;
    if (lapsed && row.status === 'pending') return [];
    const change = lapsed ? null : changeOf(row);
    return {
      id: row.id,
      profileId: row.profileId,
      night: row.night,
      wishes: change ? [row, change] : [row],
    };
  });
}

/** The most seats that are held at any one moment of a stay from `startMs`. */
export function peakSeatsHeld(holders: SeatHolder[], startMs: number, stayMinutes: number): number {
  const stayMs = stayMinutes * MINUTE_MS;
  const seatsAt = (moment: number, { startsAt, partySize }: Wish): number =>
    startsAt.getTime() <= moment && moment < startsAt.getTime() + stayMs ? partySize : 0;
  const overlapping = holders.filter(({ wishes }) =>
    wishes.some(({ startsAt }) => Math.abs(startsAt.getTime() - startMs) < stayMs),
  );
  const heldAt = (moment: number): number =>
    overlapping.reduce(
      (held, { wishes }) =>
        held + wishes.reduce((most, wish) => Math.max(most, seatsAt(moment, wish)), 0),
      0,
    );

  // The room gets fuller only when a party comes, and parties come only at the few slots of a stay.
  const moments = new Set([startMs]);
  for (const { wishes } of overlapping)
    for (const { startsAt } of wishes) moments.add(startsAt.getTime());
  return Math.max(
    ...[...moments].filter((moment) => moment >= startMs && moment < startMs + stayMs).map(heldAt),
  );
}

export function fits(
  venue: BookedVenue,
  holders: SeatHolder[],
  startMs: number,
  partySize: number,
): boolean {
  return (
    venue.seats === null ||
    peakSeatsHeld(holders, startMs, venue.stayMinutes) + partySize <= venue.seats
  );
}
