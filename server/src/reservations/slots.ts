import { BOOKING_RULES } from '@bluehour/core/limits';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { nightOf, rangesOfNight, type Schedule } from '../venues/schedule';

const { slotMinutes, leadMinutes, horizonDays } = BOOKING_RULES;

function gridOfNight(schedule: Schedule, night: string): number[] {
  const starts = new Set<number>();
  for (const { opensAt, closesAt } of rangesOfNight(schedule, night)) {
    for (let start = opensAt; start < closesAt; start = addMinutes(start, slotMinutes).getTime())
      starts.add(start);
  }
  // Where one night's hours run into the next's, each time still belongs to a single night.
  return [...starts].filter((start) => nightOf(schedule, start) === night).sort((a, b) => a - b);
}

export function horizonOf(now: Date): number {
  // In hours, since adding days would follow this machine's clock changes.
  return addHours(now, horizonDays * 24).getTime();
}

function timingProblem(startMs: number, now: Date): string | null {
  if (startMs < addMinutes(now, leadMinutes).getTime())
    return `Book at least ${leadMinutes} minutes ahead`;
  if (startMs > horizonOf(now)) return `Book at most ${horizonDays} days ahead`;
  return null;
}

/** The start times on offer for one night, in milliseconds. */
export function slotsOfNight(schedule: Schedule, night: string, now: Date): number[] {
  return gridOfNight(schedule, night).filter((start) => timingProblem(start, now) === null);
}

/** Why this start is not among the slots on offer, or null when it is. */
export function slotProblem(schedule: Schedule, startMs: number, now: Date): string | null {
  const problem = timingProblem(startMs, now);
  if (problem) return problem;
  const night = nightOf(schedule, startMs);
  if (gridOfNight(schedule, night).includes(startMs)) return null;
  return rangesOfNight(schedule, night).some(
    ({ opensAt, closesAt }) => opensAt <= startMs && startMs < closesAt,
  )
    ? `Bookings start every ${slotMinutes} minutes from opening time`
    : "That time is outside the venue's opening hours";
}
