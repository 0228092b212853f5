import type { OptionChoice } from '@bluehour/core/api/menus';
import { countOf } from '@bluehour/core/count-of';
import { MINUTE_MS, wallDayAndClock } from '@bluehour/core/wall-time';
import { formatISO } from 'date-fns/formatISO';
import { isThisYear } from 'date-fns/isThisYear';

/** "45 min", "1 h 20 min", "3 days" */
export function describeDuration(ms: number): string {
  const minutes = Math.max(0, Math.floor(ms / MINUTE_MS));
  const hours = Math.floor(minutes / 60);
  if (hours >= 24) return countOf(Math.floor(hours / 24), 'day');
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

export function describeDistance(metres: number): string {
  if (metres < 995) return `${Math.round(metres / 10) * 10} m`;
  return `${(metres / 1000).toFixed(metres < 10_000 ? 1 : 0)} km`;
}

/** For a time that belongs to no venue, in the phone's own zone. */
export function describeOwnTime(time: string): string {
  const local = formatISO(time);
  return wallDayAndClock(local).replace(',', isThisYear(time) ? ',' : ` ${local.slice(0, 4)},`);
}

export function describeOptions(options: readonly OptionChoice[]): string {
  return options.map(({ name }) => name).join(', ');
}

/** Text as a search sees it: no case and no accents. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** "Fri 15 Jan, 20:00 · 4 guests" */
export function describeBooking({
  startsAt,
  partySize,
}: {
  startsAt: string;
  partySize: number;
}): string {
  return `${wallDayAndClock(startsAt)} · ${countOf(partySize, 'guest')}`;
}

/** "2 × Negroni, 1 × Olives" */
export function describeRound(lines: readonly { qty: number; nameSnapshot: string }[]): string {
  return lines.map(({ qty, nameSnapshot }) => `${qty}\u00a0×\u00a0${nameSnapshot}`).join(', ');
}

export function describeAge(ms: number): string {
  return `${ms < MINUTE_MS ? 'a moment' : describeDuration(ms)} ago`;
}
