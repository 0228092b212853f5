import { expect, test } from 'vitest';
import { shiftDate, wallDayAndClock } from './wall-time';

test.each(['+14:00', '+01:00', '-11:00'])('a time at %s is shown as it is written', (offset) => {
  expect(wallDayAndClock(`2027-01-16T00:30:00${offset}`)).toBe('Sat 16 Jan, 00:30');
});

test.each([
  ['2027-01-01', -1, '2026-12-31'],
  ['2027-03-27', 2, '2027-03-29'],
  ['2028-02-28', 1, '2028-02-29'],
])('%s shifted by %i is %s', (date, days, shifted) => expect(shiftDate(date, days)).toBe(shifted));
