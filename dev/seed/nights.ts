import { type Weekday, WEEKDAYS } from '@bluehour/core/opening-hours';
import { shiftDate, wallDateOf } from '@bluehour/core/wall-time';
import type { Context } from '@bluehour/server/context';
import { instantOfWallTime, localDateOf } from '@bluehour/server/venues/zone-time';
import type { Bar } from './read-bar';

export interface Night {
  weekday: Weekday;
  /** The instant at which the venue's clocks show this hour: 20.5 is half past eight. */
  atHour(hour: number): number;
}

/** So many days from today at the venue. Negative is the past. */
export function nightIn({ now }: Context, { timeZone }: Bar, days: number): Night {
  const date = shiftDate(localDateOf(now().getTime(), timeZone), days);
  return {
    weekday: WEEKDAYS[wallDateOf(date).weekdayIndex]!,
    atHour: (hour) => instantOfWallTime(date, Math.floor(hour * 60), timeZone),
  };
}
