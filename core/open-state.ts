import type { OpenState } from './api/venues';
import { DAY_MS, HOUR_MS, wallClock, wallDateOf, wallDay } from './wall-time';

function describeMoment(time: string, nowMs: number): string {
  const aheadMs = Date.parse(time) - nowMs;
  if (aheadMs < 12 * HOUR_MS) return wallClock(time);
  return `${aheadMs < 6 * DAY_MS ? wallDateOf(time).weekday : wallDay(time)} ${wallClock(time)}`;
}

/** "Open until 02:00", "Opens Friday 18:00" */
export function describeOpenState(state: OpenState, nowMs: number): string {
  if (!state.hoursListed) return 'Hours not listed';
  if (state.closesAt) return `Open until ${describeMoment(state.closesAt, nowMs)}`;
  if (state.opensAt) return `Opens ${describeMoment(state.opensAt, nowMs)}`;
  return state.openNow ? 'Open 24 hours' : 'Closed for now';
}

/** A venue that lists no hours is given the benefit of the doubt. */
export function takesOrders(state: OpenState): boolean {
  return state.openNow || !state.hoursListed;
}
