import { beforeEach, expect, test } from 'vitest';
import { openDoor } from '../support/door';
import { atOnce } from '../support/races';
import { friday } from '../support/times';
import { stackForFile } from '../support/stack-for-file';

const stack = stackForFile();
let door;

beforeEach(async () => void (door = await openDoor(stack)));

async function remindersBy(clock) {
  stack.clock.set(friday(clock));
  await atOnce(3, () => stack.runTask('send-reminders'));
  const notices = await door.guest.list('/notices');
  return notices.filter(({ title }) => title === 'Your table is coming up').length;
}

test('one reminder comes two hours before, however many servers run the job', async () => {
  await door.confirmed(friday('20:00'));
  expect(await remindersBy('17:58')).toBe(0);
  expect(await remindersBy('18:00')).toBe(1);
  expect(await remindersBy('19:00')).toBe(1);
});

test('a booking that moves later is reminded of its new time', async () => {
  const booking = await door.confirmed(friday('20:00'));
  await remindersBy('18:00');
  await door.change(booking, { startsAt: friday('23:00') });
  await door.answer(booking, 'confirmed');

  expect(await remindersBy('20:58')).toBe(1);
  expect(await remindersBy('21:00')).toBe(2);
});

test('none comes for a booking that is cancelled, pending, or only just confirmed', async () => {
  await door.cancel(await door.confirmed());
  expect(await remindersBy('18:10')).toBe(0);
  const booking = await door.request();
  expect(await remindersBy('18:20')).toBe(0);
  await door.answer(booking, 'confirmed');
  expect(await remindersBy('18:30')).toBe(0);
});
