import { WEEKDAYS } from '@bluehour/core/opening-hours';
import { expect, test } from 'vitest';
import { nightOf, openStateOf, workingNightOf } from './schedule';

const inVienna = (openingHours) => ({ timeZone: 'Europe/Vienna', openingHours, specialHours: {} });
const january = (dayAndClock) => `2027-01-${dayAndClock}:00+01:00`;
const FRIDAYS = { fri: ['18:00', '02:00'] };
const ALWAYS = Object.fromEntries(WEEKDAYS.map((day) => [day, ['00:00', '24:00']]));

test.each([
  [
    'a range includes its open',
    FRIDAYS,
    '15T18:00',
    { openNow: true, closesAt: january('16T02:00') },
  ],
  [
    'a range excludes its close',
    FRIDAYS,
    '16T02:00',
    { openNow: false, opensAt: january('22T18:00') },
  ],
  [
    'ranges that touch are one',
    { fri: ['18:00', '24:00'], sat: ['00:00', '03:00'] },
    '15T20:00',
    { closesAt: january('16T03:00') },
  ],
  [
    '00:00-00:00 is all day',
    { fri: ['00:00', '00:00'] },
    '15T00:00',
    { closesAt: january('16T00:00') },
  ],
  ['a venue may never close', ALWAYS, '15T20:00', { openNow: true, closesAt: null }],
  ['no days means not listed', {}, '15T20:00', { openNow: false, hoursListed: false }],
])('%s', (_, hours, time, state) => {
  expect(openStateOf(inVienna(hours), new Date(january(time)))).toMatchObject(state);
});

test.each([
  ['16T01:59', '2027-01-15', '2027-01-15'],
  ['16T02:00', '2027-01-16', '2027-01-15'],
  ['16T06:00', '2027-01-16', '2027-01-16'],
])('at %s the night is %s, and for staff %s', (time, night, workingNight) => {
  const now = new Date(january(time));
  expect(nightOf(inVienna(FRIDAYS), now.getTime())).toBe(night);
  expect(workingNightOf(inVienna(FRIDAYS), now)).toBe(workingNight);
});
