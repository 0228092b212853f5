import { wallClock } from '@bluehour/core/wall-time';
import { beforeEach, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { friday, saturday } from '../support/times';
import { stackForFile } from '../support/stack-for-file';
import { EVENINGS, everyDay } from '../support/venues';

const stack = stackForFile();
let guest;

beforeEach(async () => void (guest = await stack.guest()));

const slotsOf = async (bar, date = '2027-01-15') =>
  (await guest.list(`/venues/${bar.id}/slots?date=${date}`)).map(({ startsAt }) =>
    wallClock(startsAt),
  );

async function isOpenAt(bar, time) {
  stack.clock.set(time);
  return (await bodyOf(guest.get(`/venues/${bar.id}`))).openNow;
}

test('overnight hours give slots: Friday 22:00-04:00 has twelve, 22:00 to 03:30', async () => {
  const slots = await slotsOf(await stack.venue({ opening_hours: { fri: ['22:00', '04:00'] } }));
  expect([slots.length, slots[0], slots.at(-1)]).toEqual([12, '22:00', '03:30']);
});

test('overnight hours do not leak to other days', async () => {
  const bar = await stack.venue({ opening_hours: { fri: ['18:00', '02:00'] } });
  expect(await slotsOf(bar, '2027-01-16')).toEqual([]);
  expect(await isOpenAt(bar, friday('01:00'))).toBe(false);
  expect(await isOpenAt(bar, saturday('01:00'))).toBe(true);
  expect(await isOpenAt(bar, saturday('20:00'))).toBe(false);
});

test('the notice period does not restart at midnight', async () => {
  stack.clock.set(friday('23:10'));
  expect(await slotsOf(await stack.venue(EVENINGS))).toEqual(['00:00', '00:30', '01:00', '01:30']);
});

test.each([
  ['2027-03-27', 14, '01:00 01:30 03:00 03:30'],
  ['2027-10-30', 18, '01:00 01:30 02:00 02:30 02:00 02:30 03:00 03:30'],
])('slots do not shift when clocks change: %s has %i', async (date, count, smallHours) => {
  stack.clock.set(date);
  guest = await stack.guest();
  const slots = await slotsOf(
    await stack.venue({ opening_hours: everyDay('20:00', '04:00') }),
    date,
  );
  expect([slots.length, slots[0], slots.slice(10).join(' ')]).toEqual([count, '20:00', smallHours]);
});

test("hours are the venue's: a phone in New York books 20:00, stored as 19:00Z", async () => {
  const bar = await stack.venue(EVENINGS);
  const booking = await bodyOf(guest.reserve(bar, '2027-01-15T14:00:00-05:00'));

  expect(booking.startsAt).toBe(friday('20:00'));
  expect(await stack.sql('select starts_at from reservations where id = $1', [booking.id])).toEqual(
    [{ starts_at: new Date('2027-01-15T19:00Z') }],
  );
});

test('a day may have two ranges: closed at 16:00, and no slot then', async () => {
  const bar = await stack.venue({
    opening_hours: everyDay(['12:00', '15:00'], ['18:00', '02:00']),
  });
  expect((await slotsOf(bar, '2027-01-16')).slice(4, 8)).toEqual([
    '14:00',
    '14:30',
    '18:00',
    '18:30',
  ]);
  expect(await isOpenAt(bar, friday('16:00'))).toBe(false);
});

test('at 00:30 the date strip still starts with tonight, and runs for 60 days', async () => {
  const bar = await stack.venue({ ...EVENINGS, special_hours: { '2027-01-16': [] } });
  stack.clock.set(saturday('00:30'));
  const nights = await guest.list(`/venues/${bar.id}/nights`);

  expect([nights[0], nights[1], nights.at(-1)]).toEqual([
    { date: '2027-01-15', hasSlots: true },
    { date: '2027-01-16', hasSlots: false },
    { date: '2027-03-16', hasSlots: true },
  ]);
});

test('special hours replace the weekly ones, and unlisted hours give no slots', async () => {
  const bar = await stack.venue({
    opening_hours: {},
    special_hours: { '2027-01-15': ['20:15', '21:15'] },
  });
  expect(await slotsOf(bar)).toEqual(['20:15', '20:45']);
  expect(await slotsOf(bar, '2027-01-16')).toEqual([]);
});

test('each refusal of a time says why', async () => {
  const bar = await stack.venue(EVENINGS);
  stack.clock.set(friday('19:45'));
  const refusals = {
    [saturday('17:00')]: "That time is outside the venue's opening hours",
    [saturday('02:00')]: "That time is outside the venue's opening hours",
    [friday('21:10')]: 'Bookings start every 30 minutes from opening time',
    [friday('20:00')]: 'Book at least 30 minutes ahead',
    '2027-03-16T20:00:00+01:00': 'Book at most 60 days ahead',
  };
  for (const [time, message] of Object.entries(refusals))
    expect((await guest.reserve(bar, time)).body).toEqual({ code: 'slot_unavailable', message });
});
