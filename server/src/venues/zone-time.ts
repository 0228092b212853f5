import { DAY_MS, MINUTE_MS } from '@bluehour/core/wall-time';
import { tzOffset } from '@date-fns/tz';
import { LRUCache } from 'lru-cache';

// Clocks change only on the quarter hour, and asking Intl is slow, so offsets are kept by quarter.
const QUARTER_MS = 15 * MINUTE_MS;
const offsetsByZone = new LRUCache<string, LRUCache<number, number>>({
  max: 500,
  memoMethod: (timeZone) =>
    new LRUCache({
      max: 2_000,
      memoMethod: (quarter) => Math.round(tzOffset(timeZone, new Date(quarter * QUARTER_MS))),
    }),
});

/** NaN for a zone that is not known. */
function offsetMinutesAt(timeZone: string, instantMs: number): number {
  return offsetsByZone.memo(timeZone).memo(Math.floor(instantMs / QUARTER_MS));
}

/** An unknown zone counts as UTC, so that one bad venue cannot break a list that it is in. */
function offsetMsAt(timeZone: string, instantMs: number): number {
  return (offsetMinutesAt(timeZone, instantMs) || 0) * MINUTE_MS;
}

/** PostgreSQL checks the name, but may know a zone that this Node does not. */
export function isKnownZone(timeZone: string): boolean {
  return !Number.isNaN(offsetMinutesAt(timeZone, 0));
}

/** RFC 3339 with the venue's own offset, such as 2027-01-15T20:00:00+01:00. */
export function inVenueTime(instant: Date | number | string, timeZone: string): string {
  const instantMs = new Date(instant).getTime();
  const offsetMs = offsetMsAt(timeZone, instantMs);
  const wall = new Date(instantMs + offsetMs).toISOString().slice(0, 19);
  const offset = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `${wall}${offsetMs < 0 ? '-' : '+'}${offset}`;
}

export function localDateOf(instantMs: number, timeZone: string): string {
  return new Date(instantMs + offsetMsAt(timeZone, instantMs)).toISOString().slice(0, 10);
}

/**
 * When the venue's clocks show so many minutes past the midnight that starts `date`. A time that
 * happens twice is the first; one that is skipped moves forward with the clocks.
 */
export function instantOfWallTime(date: string, minutes: number, timeZone: string): number {
  const wallMs = Date.parse(date) + minutes * MINUTE_MS;
  const byOldOffset = wallMs - offsetMsAt(timeZone, wallMs - DAY_MS);
  const byNewOffset = wallMs - offsetMsAt(timeZone, wallMs + DAY_MS);
  if (byOldOffset === byNewOffset) return byOldOffset;
  const showsWallTime = (instantMs: number): boolean =>
    instantMs + offsetMsAt(timeZone, instantMs) === wallMs;
  return [byOldOffset, byNewOffset].find(showsWallTime) ?? byOldOffset;
}
