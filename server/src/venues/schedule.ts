import type { OpenState } from '@bluehour/core/api/venues';
import { takesOrders } from '@bluehour/core/open-state';
import {
  type OpeningHours,
  pairsOf,
  type SpecialHours,
  WEEKDAYS,
} from '@bluehour/core/opening-hours';
import { HOUR_MS, shiftDate, wallDateOf } from '@bluehour/core/wall-time';
import { venues } from '../db/schema';
import { instantOfWallTime, inVenueTime, isKnownZone, localDateOf } from './zone-time';

export interface Schedule {
  timeZone: string;
  openingHours: OpeningHours;
  specialHours: SpecialHours;
}

export const scheduleColumns = {
  timeZone: venues.timeZone,
  openingHours: venues.openingHours,
  specialHours: venues.specialHours,
};

/** Real instants, in milliseconds. It includes the open and excludes the close. */
export interface OpenRange {
  opensAt: number;
  closesAt: number;
}

const MINUTES_A_DAY = 24 * 60;
const LOOK_AHEAD_NIGHTS = 14;
const CLOSING_UP_MS = 4 * HOUR_MS;

const minutesOf = (clock: string): number =>
  Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));

export function rangesOfNight(
  { timeZone, openingHours, specialHours }: Schedule,
  night: string,
): OpenRange[] {
  if (!isKnownZone(timeZone)) return [];
  const hours = specialHours[night] ?? openingHours[WEEKDAYS[wallDateOf(night).weekdayIndex]!];
  return pairsOf(hours)
    .map(([open, close]) => {
      const [from, to] = [minutesOf(open), minutesOf(close)];
      return {
        opensAt: instantOfWallTime(night, from, timeZone),
        closesAt: instantOfWallTime(night, to > from ? to : to + MINUTES_A_DAY, timeZone),
      };
    })
    .filter(({ opensAt, closesAt }) => opensAt < closesAt)
    .sort((a, b) => a.opensAt - b.opensAt);
}

/** 00:30 belongs to the day whose opening it follows. */
export function nightOf(schedule: Schedule, instantMs: number): string {
  const today = localDateOf(instantMs, schedule.timeZone);
  const yesterday = shiftDate(today, -1);
  return rangesOfNight(schedule, yesterday).some(({ closesAt }) => instantMs < closesAt)
    ? yesterday
    : today;
}

/** "Tonight" for staff, who are still counting up for a while after the close. */
export function workingNightOf(schedule: Schedule, now: Date): string {
  const serving = takesOrders(openStateOf(schedule, now));
  return nightOf(schedule, now.getTime() - (serving ? 0 : CLOSING_UP_MS));
}

export function openStateOf(schedule: Schedule, now: Date): OpenState {
  const { timeZone, openingHours, specialHours } = schedule;
  const closed = { openNow: false, hoursListed: true, closesAt: null, opensAt: null };
  const nowMs = now.getTime();
  if (
    !isKnownZone(timeZone) ||
    (Object.keys(openingHours).length === 0 && !specialHours[nightOf(schedule, nowMs)])
  ) {
    return { ...closed, hoursListed: false };
  }

  // Ranges that touch are one stretch: 18:00-24:00 and the next day's 00:00-02:00 close at 02:00.
  let openUntil = nowMs;
  const today = localDateOf(nowMs, timeZone);
  for (let ahead = -1; ahead <= LOOK_AHEAD_NIGHTS; ahead++) {
    const night = shiftDate(today, ahead);
    for (const { opensAt, closesAt } of rangesOfNight(schedule, night)) {
      if (opensAt <= openUntil) openUntil = Math.max(openUntil, closesAt);
      else if (openUntil === nowMs) return { ...closed, opensAt: inVenueTime(opensAt, timeZone) };
    }
    if (openUntil > nowMs && openUntil < instantOfWallTime(night, MINUTES_A_DAY, timeZone)) {
      return { ...closed, openNow: true, closesAt: inVenueTime(openUntil, timeZone) };
    }
  }
  return { ...closed, openNow: openUntil > nowMs };
}
