import { night } from '@bluehour/core/api/fields';
import { shiftDate } from '@bluehour/core/wall-time';
import { nightsBetween } from '../../orders/takings';
import { refuse } from '../explain-failure';
import { quoted } from '../wording';

const MAX_NIGHTS = 731;

/** Year first only, since 01/02 is January to some and February to others. */
export function readNight(text: string): string {
  return (
    night.safeParse(text.trim()).data ??
    refuse(`${quoted(text)} is not a date. Write year-month-day, such as 2027-12-24.`)
  );
}

export function spanOfNights(first: string, last: string): string[] {
  if (last < first) refuse(`The last night, ${last}, is before the first, ${first}.`);
  if (last >= shiftDate(first, MAX_NIGHTS))
    refuse(`${first} to ${last} is more than two years. Take a shorter span.`);
  return nightsBetween(first, last);
}

/** "2027-12-24" or "2027-12-24..2027-12-26" */
export function readNights(text: string): string[] {
  const [, first = text, last = text] = /^(.+?)\.\.(.+)$/.exec(text) ?? [];
  return spanOfNights(readNight(first), readNight(last));
}
