import { WEEKDAYS } from '@bluehour/core/opening-hours';
import fc from 'fast-check';

const QUARTER_MS = 15 * 60_000;
const QUARTERS_A_DAY = 96;

// Each date is the eve of a clock change, where the zone has any.
const NIGHTS_BY_ZONE = {
  'Europe/Vienna': ['2027-03-27', '2027-10-30', '2027-01-15'],
  'America/New_York': ['2027-03-13', '2027-11-06'],
  'America/St_Johns': ['2027-03-13', '2027-11-06'],
  // These two change at midnight.
  'America/Santiago': ['2027-04-03', '2027-09-04'],
  'America/Havana': ['2027-03-13', '2027-11-06'],
  // By half an hour.
  'Australia/Lord_Howe': ['2027-04-03', '2027-10-02'],
  'Pacific/Chatham': ['2027-04-03', '2027-09-25'],
  'Asia/Kathmandu': ['2027-12-31'],
  'Pacific/Kiritimati': ['2028-02-28'],
};

const clockOf = (quarter) =>
  quarter === QUARTERS_A_DAY ? '24:00' : new Date(quarter * QUARTER_MS).toISOString().slice(11, 16);
const anyClock = fc.integer({ min: 0, max: QUARTERS_A_DAY }).map(clockOf);
const smallHours = fc.integer({ min: 0, max: 16 }).map(clockOf);
const midnight = fc.constantFrom('00:00', '24:00');
const pair = fc.tuple(
  fc.oneof(anyClock, anyClock, smallHours, midnight),
  fc.oneof(anyClock, smallHours, smallHours, midnight),
);
const dayHours = fc.oneof(pair, fc.array(pair, { maxLength: 2 }));

/** A venue's hours and zone, with a night on which they are likely to go wrong. */
export const awkwardNights = fc
  .record({
    place: fc.constantFrom(
      ...Object.entries(NIGHTS_BY_ZONE).flatMap(([zone, nights]) =>
        nights.map((night) => [zone, night]),
      ),
    ),
    week: fc.array(fc.option(dayHours), { minLength: 7, maxLength: 7 }),
    special: fc.oneof(fc.constant(null), fc.constant(null), dayHours),
  })
  .map(({ place: [timeZone, night], week, special }) => ({
    night,
    timeZone,
    openingHours: Object.fromEntries(
      WEEKDAYS.map((day, index) => [day, week[index]]).filter(([, hours]) => hours),
    ),
    specialHours: special ? { [night]: special } : {},
  }));

export const setSchedule = (stack, venue, { timeZone, openingHours, specialHours }) =>
  stack.sql(
    'update venues set time_zone = $2, opening_hours = $3, special_hours = $4 where id = $1',
    [venue.id, timeZone, openingHours, specialHours],
  );

/** Every quarter of an hour, in milliseconds, from `fromDay` to `toDay` days after a UTC date. */
export const quartersAround = (date, fromDay, toDay) =>
  Array.from(
    { length: (toDay - fromDay) * QUARTERS_A_DAY },
    (_, index) => Date.parse(date) + (fromDay * QUARTERS_A_DAY + index) * QUARTER_MS,
  );
