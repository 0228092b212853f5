import { DAY_MS, MINUTE_MS } from '@bluehour/core/wall-time';
import { expect, test } from 'vitest';
import { slotProblem } from './slots';

const SCHEDULE = { timeZone: 'UTC', openingHours: { fri: ['18:00', '02:00'] }, specialHours: {} };
const START = Date.parse('2027-01-15T20:00Z');

test.each([
  ['30 minutes', 30 * MINUTE_MS, -1],
  ['60 days', 60 * DAY_MS, 1],
])('exactly %s ahead is allowed, and not a millisecond past that limit', (_, aheadMs, past) => {
  expect(slotProblem(SCHEDULE, START, new Date(START - aheadMs))).toBeNull();
  expect(slotProblem(SCHEDULE, START, new Date(START - aheadMs - past))).toMatch(/ahead/);
});
