import { expect, test } from 'vitest';
import { readHours, writeHours } from './hours';

test.each([
  ['18:00 – 2:00', '18:00-02:00'],
  ['6pm-2am', '18:00-02:00'],
  ['6:30 P.M. to 12 a.m.', '18:30-00:00'],
  ['12pm - midnight', '12:00-00:00'],
  ['18.00-24.00 Uhr', '18:00-24:00'],
  ['18h30-2h', '18:30-02:00'],
  ['10:00-12:00 & 1800-0200', '10:00-12:00, 18:00-02:00'],
  ['17:00-24:00,00:00-01:00', '17:00-01:00'],
  ['Open 24 hours', '00:00-00:00'],
  ['Closed.', 'closed'],
])('%s is %s', (typed, hours) => {
  expect(writeHours(readHours(typed))).toBe(hours);
});

test.each([
  '6-2',
  '6:00-2:00',
  '9-11pm',
  '6pm-11',
  '6-02:00',
  '18:00-11',
  '19:00-23:00, 00:30-05:00',
])('%s is ambiguous', (typed) => {
  expect(() => readHours(typed)).toThrow('ambiguous');
});

test.each(['18:00', '18:00-late', '18:00-24:30', '18:60-20:00', '13pm-2am', ','])(
  '%s is not hours',
  (typed) => expect(() => readHours(typed)).toThrow('not opening hours'),
);
