import { checkInQrText } from '@bluehour/core/check-in-code';
import { beforeEach, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { openDoor } from '../support/door';
import { outcomeOf } from '../support/races';
import { friday, saturday } from '../support/times';
import { stackForFile } from '../support/stack-for-file';

const stack = stackForFile();
let door, booking;

beforeEach(async () => {
  door = await openDoor(stack);
  booking = await door.confirmed();
  stack.clock.set(friday('19:50'));
});

const scan = (staff, { checkInCode } = booking) =>
  staff.post('/staff/check-ins', { code: checkInQrText(checkInCode) });

test('a scan records an arrival time, not a status, and a later tap keeps it', async () => {
  const arrived = await bodyOf(scan(door.staff));
  expect(arrived).toMatchObject({
    status: 'confirmed',
    arrivedAt: expect.stringContaining('T19:5'),
    checkInCode: null,
  });

  stack.clock.advanceMinutes(30);
  expect(await bodyOf(door.staff.post(`/staff/reservations/${booking.id}/arrival`))).toEqual(
    arrived,
  );
  expect(outcomeOf(await door.answer(booking, 'no_show'))).toBe('status_conflict');
});

test("another venue's code is refused", async () => {
  expect(outcomeOf(await scan(await stack.staff(await stack.venue())))).toBe('not_found');
  expect((await door.reread(booking)).arrivedAt).toBeNull();
});

test("a cancelled booking's code, and one for another night, say what is wrong", async () => {
  const tomorrow = await door.confirmed(saturday('20:00'));
  await door.cancel(booking);
  expect((await scan(door.staff)).body.message).toContain('cancelled');
  expect((await scan(door.staff, tomorrow)).body.message).toContain('Sat 16 Jan, 20:00');
});

test('check-in codes and table codes do not pass for each other', async () => {
  const atTable = await door.guest.post('/tables/resolve', {
    code: checkInQrText(booking.checkInCode),
  });
  const atDoor = await door.staff.post('/staff/check-ins', { code: door.bar.tables.t4.code });
  expect([atTable.status, atDoor.status]).toEqual([404, 404]);
});
