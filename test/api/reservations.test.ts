import { beforeEach, describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { outcomeOf, tally } from '../support/races';
import { friday, saturday } from '../support/times';
import { openDoor } from '../support/door';
import { stackForFile } from '../support/stack-for-file';

const stack = stackForFile();
const NOT_ANSWERED = { status: 'declined', statusReason: 'Not answered in time' };
let bar, guest, staff, door;

beforeEach(async () => void ({ bar, guest, staff } = door = await openDoor(stack)));

test('20:00 for four becomes a pending booking, which staff see with name and phone', async () => {
  await guest.patch('/me', { displayName: 'The Guest', phone: '+43 1 000000' });
  const booking = await door.request(friday('20:00'), { partySize: 4, note: 'Window' });

  expect(booking).toMatchObject({
    status: 'pending',
    partySize: 4,
    note: 'Window',
    checkInCode: null,
  });
  expect(await guest.list('/reservations?show=upcoming')).toEqual([booking]);
  expect(await staff.list('/staff/reservations?show=requests')).toEqual([
    { ...booking, guestName: 'The Guest', guestPhone: '+43 1 000000', load: null },
  ]);
});

describe('one live booking a night', () => {
  test("Friday 20:00 and that night's 00:30 sent at once: one pending, one refused", async () => {
    const replies = await Promise.all(
      [friday('20:00'), saturday('00:30')].map((time) => guest.reserve(bar, time)),
    );
    expect(tally(replies)).toEqual({ 201: 1, already_booked: 1 });
  });

  test('another night, another venue, or the same night after cancelling, is fine', async () => {
    const first = await door.request();
    await door.request(saturday('20:00'));
    await bodyOf(guest.reserve(await stack.venue(), friday('20:00')));
    await door.cancel(first);
    expect((await door.request()).status).toBe('pending');
  });
});

describe('a request that is not answered', () => {
  test('made at 19:25 for 20:00, cannot be confirmed at 20:01, and frees the night', async () => {
    stack.clock.set(friday('19:25'));
    const booking = await door.request();
    expect(booking.answerBy).toBe(friday('20:00'));

    stack.clock.set(friday('20:01'));
    expect(outcomeOf(await door.answer(booking, 'confirmed'))).toBe('status_conflict');
    expect(await door.reread(booking)).toMatchObject(NOT_ANSWERED);
    expect((await door.request(friday('21:00'))).status).toBe('pending');
  });

  test('is declined by the job after two hours, with one notice', async () => {
    const booking = await door.request();
    const noticesAfter = async (minutes) => {
      stack.clock.advanceMinutes(minutes);
      await Promise.all([stack.runTask('decline-unanswered'), stack.runTask('decline-unanswered')]);
      return guest.list('/notices');
    };

    expect(await noticesAfter(118)).toEqual([]);
    expect(await noticesAfter(3)).toMatchObject([{ title: 'Booking declined' }]);
    expect(await door.reread(booking)).toMatchObject(NOT_ANSWERED);
  });
});

test('a declined booking shows the reason, and stays declined', async () => {
  const booking = await door.request();
  await door.answer(booking, 'declined', { reason: 'Private party' });

  for (const status of ['confirmed', 'pending'])
    expect(outcomeOf(await door.answer(booking, status))).toBe('status_conflict');
  expect(await guest.list('/reservations?show=past')).toMatchObject([
    { status: 'declined', statusReason: 'Private party' },
  ]);
});

test('a guest can cancel up to the start', async () => {
  const [started, ahead] = [await door.confirmed(), await door.confirmed(saturday('20:00'))];
  stack.clock.set(friday('20:01'));
  expect(outcomeOf(await door.cancel(started))).toBe('status_conflict');
  stack.clock.set(saturday('19:58'));
  expect((await door.cancel(ahead)).body).toMatchObject({ status: 'cancelled', checkInCode: null });
});

test('staff need a reason to cancel a confirmed booking', async () => {
  const booking = await door.confirmed();
  expect(outcomeOf(await door.answer(booking, 'cancelled'))).toBe('invalid_input');
  await door.answer(booking, 'cancelled', { reason: 'Burst pipe' });
  expect(await door.reread(booking)).toMatchObject({
    status: 'cancelled',
    statusReason: 'Burst pipe',
  });
});

test.each(['completed', 'no_show'])('staff mark %s only after the start', async (status) => {
  const booking = await door.confirmed();
  expect(outcomeOf(await door.answer(booking, status))).toBe('status_conflict');
  stack.clock.set(friday('20:01'));
  expect((await door.answer(booking, status)).body.status).toBe(status);
});

test('a booking stays upcoming through its stay', async () => {
  await door.confirmed();
  stack.clock.set(friday('21:00'));
  expect(await guest.list('/reservations?show=past')).toEqual([]);
  stack.clock.set(friday('22:01'));
  expect(await guest.list('/reservations?show=upcoming')).toEqual([]);
  expect(await guest.list('/reservations?show=past')).toHaveLength(1);
});

test("the staff's book goes by night, also after closing, and is searched by name", async () => {
  await guest.patch('/me', { displayName: 'Café Regular' });
  const [lateFriday, onSaturday] = [
    await door.confirmed(saturday('00:30')),
    await door.confirmed(saturday('20:00')),
  ];
  const book = async (query) =>
    (await staff.list(`/staff/reservations?show=night&${query}`)).map(({ id }) => id);
  stack.clock.set(saturday('03:00'));

  expect(await book('')).toEqual([lateFriday.id]);
  expect(await book('date=2027-01-16')).toEqual([onSaturday.id]);
  expect(await book('q=cafe')).toEqual([lateFriday.id]);
  expect(await book('q=stranger')).toEqual([]);
});
