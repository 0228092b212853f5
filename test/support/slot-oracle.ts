import { quartersAround } from './schedules';

const DAY_MS = 86_400_000;
const HALF_HOUR_MS = 1_800_000;

/** The nights that the oracle can speak for, in days after its own. */
export const NEARBY_NIGHTS = [-2, -1, 0, 1, 2];

const msOf = (clock) => clock.split(':').reduce((hours, minutes) => hours * 60 + +minutes) * 60_000;

/**
 * A second opinion on the hours around one night, sharing no code with the server. It does no zone
 * arithmetic: it watches the clock on the wall, a quarter of an hour at a time.
 */
export function watchTheClock({ night, timeZone, openingHours, specialHours }) {
  const clock = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const ticks = quartersAround(night, -4, 6).map((at) => ({
    at,
    shows: Date.parse(`${clock.format(at).replace(' ', 'T')}Z`),
  }));

  // The first time that the clock shows it. If it jumps past, when it would have shown it.
  function whenItShows(wall) {
    const before = ticks[ticks.findIndex(({ shows }) => shows >= wall) - 1];
    const exact = ticks.find(({ shows }) => shows === wall);
    return exact ? exact.at : before.at + wall - before.shows;
  }

  function openings(daysAfter) {
    const midnight = new Date(Date.parse(night) + daysAfter * DAY_MS);
    const weekday = midnight.toUTCString().slice(0, 3).toLowerCase();
    const hours = specialHours[midnight.toISOString().slice(0, 10)] ?? openingHours[weekday] ?? [];
    return (typeof hours[0] === 'string' ? [hours] : hours).map(([open, close]) => [
      whenItShows(+midnight + msOf(open)),
      whenItShows(+midnight + msOf(close) + (close <= open ? DAY_MS : 0)),
    ]);
  }

  const allOpenings = NEARBY_NIGHTS.flatMap(openings);
  return {
    isOpen: (at) => allOpenings.some(([from, to]) => from <= at && at < to),
    slots(daysAfter, now) {
      const lastNightEnds = Math.max(...openings(daysAfter - 1).map(([, to]) => to));
      const tonight = openings(daysAfter);
      return ticks
        .map(({ at }) => at)
        .filter((at) => at >= lastNightEnds && at >= now + HALF_HOUR_MS && at <= now + 60 * DAY_MS)
        .filter((at) =>
          tonight.some(([from, to]) => from <= at && at < to && (at - from) % HALF_HOUR_MS === 0),
        );
    },
  };
}
