import { expect, test } from 'vitest';
import { instantOfWallTime, inVenueTime } from './zone-time';

test.each([
  ['a skipped time moves forward', 'Europe/Vienna', '2027-03-28', '03:30:00+02:00'],
  ['a repeated time is the first', 'Europe/Vienna', '2027-10-31', '02:30:00+02:00'],
  ['an offset may be negative and uneven', 'America/St_Johns', '2027-01-15', '02:30:00-03:30'],
  ['UTC is written as an offset too', 'UTC', '2027-01-15', '02:30:00+00:00'],
])('at 02:30, %s', (_, zone, date, shown) => {
  expect(inVenueTime(instantOfWallTime(date, 150, zone), zone)).toBe(`${date}T${shown}`);
});
