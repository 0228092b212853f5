import { DAY_MS, HOUR_MS, MINUTE_MS } from '@bluehour/core/wall-time';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import {
  describeAge,
  describeBooking,
  describeDistance,
  describeDuration,
  describeOptions,
  describeOwnTime,
  describeRound,
  foldForSearch,
} from './wording';

test.each([
  [-MINUTE_MS, '0 min'],
  [HOUR_MS - 1, '59 min'],
  [HOUR_MS, '1 h'],
  [80 * MINUTE_MS, '1 h 20 min'],
  [DAY_MS - 1, '23 h 59 min'],
  [DAY_MS, '1 day'],
  [3.9 * DAY_MS, '3 days'],
])('%i ms lasts "%s"', (ms, text) => {
  expect(describeDuration(ms)).toBe(text);
});

test.each([
  [-5_000, 'a moment ago'],
  [MINUTE_MS - 1, 'a moment ago'],
  [MINUTE_MS, '1 min ago'],
])('%i ms old is "%s"', (ms, text) => {
  expect(describeAge(ms)).toBe(text);
});

test.each([
  [246, '250 m'],
  [994, '990 m'],
  [995, '1.0 km'],
  [9_940, '9.9 km'],
  [12_600, '13 km'],
])('%i metres reads "%s"', (metres, text) => {
  expect(describeDistance(metres)).toBe(text);
});

describe('on a phone in New York', () => {
  beforeEach(() => {
    vi.stubEnv('TZ', 'America/New_York');
    vi.setSystemTime('2027-06-01T12:00:00Z');
  });
  afterEach(() => {
    vi.unstubAllEnvs();
    vi.useRealTimers();
  });

  test("a time of its own is in the phone's zone", () => {
    expect(describeOwnTime('2027-01-16T01:00:00Z')).toBe('Fri 15 Jan, 20:00');
  });

  test('a time in another year there names the year', () => {
    expect(describeOwnTime('2027-01-01T03:00:00Z')).toBe('Thu 31 Dec 2026, 22:00');
  });

  test("a booking keeps the venue's wall time", () => {
    const startsAt = '2027-01-16T00:30:00+01:00';
    expect(describeBooking({ startsAt, partySize: 1 })).toBe('Sat 16 Jan, 00:30 · 1 guest');
    expect(describeBooking({ startsAt, partySize: 4 })).toBe('Sat 16 Jan, 00:30 · 4 guests');
  });
});

test('a round never breaks a line between a count and its drink', () => {
  const lines = [
    { qty: 2, nameSnapshot: 'Negroni' },
    { qty: 1, nameSnapshot: 'Olives' },
  ];
  expect(describeRound(lines)).toBe('2\u00a0×\u00a0Negroni, 1\u00a0×\u00a0Olives');
});

test('options are listed without their groups', () => {
  const options = [
    { group: 'Size', name: 'Large' },
    { group: 'Extras', name: 'Lime' },
  ];
  expect(describeOptions(options)).toBe('Large, Lime');
});

test('a search sees neither case nor accents, however they were typed', () => {
  expect(foldForSearch('PIÑA Ros\u00e9 Rose\u0301')).toBe('pina rose rose');
});
