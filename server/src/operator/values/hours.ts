import { type DayHours, type HoursPair, pairsOf } from '@bluehour/core/opening-hours';
import { refuse } from '../explain-failure';
import { quoted } from '../wording';

const CLOSED = /^(closed|off|geschlossen|ruhetag|\p{Pd})$/u;
const ALL_DAY = /^(open )?(24 ?(h|hrs|hours)|24\/7|all day)$/;
const BETWEEN_RANGES = /[,;/&\n]|\band\b/;
const BETWEEN_TIMES = /[\p{Pd}−~]|\b(?:to|until|till|bis)\b/u;
const CLOCK = /^(\d{1,2})(?:[:.h]?([0-5]\d)(?::00)?)? ?(?:([ap])\.?(?:m\.?)?|h|uhr)?$/;
const NAMED_TIMES = new Map([
  ['noon', '12:00'],
  ['midnight', '00:00'],
]);

interface TypedTime {
  time: string;
  /** The clock that it must be on. Null when it could be on either, like "6". */
  clock: 12 | 24 | null;
  /** Written out in full, like "11:00". */
  isFull: boolean;
  hasMinutes?: boolean;
}

function readTime(text: string): TypedTime | null {
  const named = NAMED_TIMES.get(text);
  if (named) return { time: named, clock: 12, isFull: true };
  const [, figures, minutes, half] = CLOCK.exec(text) ?? [];
  if (!figures) return null;

  const hour = Number(figures);
  const at = (hours: number): string => `${String(hours).padStart(2, '0')}:${minutes ?? '00'}`;
  if (half) {
    if (hour < 1 || hour > 12) return null;
    return { time: at((hour % 12) + (half === 'p' ? 12 : 0)), clock: 12, isFull: false };
  }
  if (at(hour) > '24:00') return null;
  return {
    time: at(hour),
    clock: hour > 12 || figures.startsWith('0') ? 24 : null,
    hasMinutes: minutes !== undefined,
    isFull: figures.length === 2 && minutes !== undefined,
  };
}

function readRange(text: string): HoursPair {
  const [open, close, ...more] = text.split(BETWEEN_TIMES).map((time) => readTime(time.trim()));
  if (!open || !close || more.length > 0)
    refuse(`${quoted(text)} is not opening hours such as 18:00-02:00, 6pm-2am or closed`);
  const isClear =
    (open.clock && close.clock) ||
    [open.clock, close.clock].includes(24) ||
    (open.isFull && close.isFull);
  // "6-02:00" would be twenty hours, where a bar most likely means eight.
  const hasBareHour = [open, close].some(({ clock, hasMinutes }) => !clock && !hasMinutes);
  const [from, to] = [parseInt(open.time, 10), parseInt(close.time, 10)];
  if (!isClear || (hasBareHour && to < from && to + 24 - from > 12)) {
    refuse(
      `${quoted(text)} is ambiguous: morning or evening? Write both times as in 18:00-02:00 or 6pm-2am.`,
    );
  }
  return [open.time, close.time];
}

/** "17:00-24:00, 00:00-01:00" is one night, 17:00-01:00. */
function joinAtMidnight(pairs: HoursPair[]): HoursPair[] {
  const joined: HoursPair[] = [];
  for (const [open, close] of pairs) {
    const last = joined.at(-1);
    if (last && open === '00:00' && /^(00|24):00$/.test(last[1])) last[1] = close;
    else joined.push([open, close]);
  }
  return joined;
}

/** "18:00 – 2:00", "6pm-2am" or "12:00-15:00, 18:00-02:00". "closed" is an empty list. */
export function readHours(typed: string): HoursPair[] {
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .trim()
    .replace(/[.,;]$/, '');
  if (CLOSED.test(text)) return [];
  if (ALL_DAY.test(text)) return [['00:00', '00:00']];
  const ranges = text.split(BETWEEN_RANGES).filter((range) => range.trim());
  const pairs = joinAtMidnight(
    (ranges.length > 0 ? ranges : [typed]).map((range) => readRange(range.trim())),
  );
  const [smallHour] =
    pairs.find(([open], at) => open < '06:00' && at > 0 && open < pairs[at - 1]![0]) ?? [];
  if (smallHour)
    refuse(
      `${quoted(typed)} is ambiguous: is ${smallHour} on this day or the next? Write it first, under the day on which it starts.`,
    );
  return pairs;
}

export function writeHours(hours: DayHours | undefined): string {
  const ranges = pairsOf(hours).map((pair) => pair.join('-'));
  return ranges.join(', ') || 'closed';
}
