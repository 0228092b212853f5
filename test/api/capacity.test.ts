import { wallClock } from '@bluehour/core/wall-time';
import { beforeEach, expect, test } from 'vitest';
import { openDoor } from '../support/door';
import { atOnce, outcomeOf, tally } from '../support/races';
import { friday, saturday } from '../support/times';
import { stackForFile } from '../support/stack-for-file';

const stack = stackForFile();
let door, rival, sixteen;

// Twenty seats, of which sixteen are held from 20:00 to 22:00.
beforeEach(async () => {
  [door, rival] = await Promise.all([openDoor(stack, { seats: 20 }), stack.guest()]);
  sixteen = await door.request(friday('20:00'), { partySize: 16 });
});

const rivalAsks = async (time, partySize, bar = door.bar) =>
  outcomeOf(await rival.reserve(bar, time, { partySize }));

async function fullSlots(partySize, person = rival) {
  const slots = await person.list(
    `/venues/${door.bar.id}/slots?date=2027-01-15&partySize=${partySize}`,
  );
  return slots.flatMap(({ startsAt, full }) => (full ? wallClock(startsAt) : [])).join(' ');
}

test('capacity 20 with 16 held: a party of 6 is refused, one of 4 accepted', async () => {
  expect(await rivalAsks(friday('20:00'), 6)).toBe('slot_full');
  expect(await rivalAsks(friday('20:00'), 4)).toBe(201);
});

test('twenty guests racing for the last four seats across overlapping slots never overfill', async () => {
  const racers = await atOnce(20, () => stack.guest());
  const times = ['19:30', '20:00', '20:30', '21:00'].map(friday);
  const replies = await atOnce(20, (index) => racers[index].reserve(door.bar, times[index % 4]));
  expect(tally(replies)).toEqual({ 201: 2, slot_full: 18 });
});

test('slots whose stay would overlap show as full, except to the holder', async () => {
  expect(await fullSlots(5)).toBe('18:30 19:00 19:30 20:00 20:30 21:00 21:30');
  expect(await fullSlots(4)).toBe('');
  expect(await fullSlots(20, door.guest)).toBe('');
});

test('parties that follow one another are not added up', async () => {
  await (await stack.guest()).reserve(door.bar, friday('22:00'), { partySize: 16 });
  expect(await rivalAsks(friday('21:00'), 4)).toBe(201);
});

test('staff see the load beside a request', async () => {
  await rivalAsks(friday('21:00'), 3);
  expect(await door.staff.list('/staff/reservations?show=requests')).toMatchObject([
    { load: { held: 3, seats: 20 } },
    { load: { held: 16, seats: 20 } },
  ]);
});

test.each([
  ['cancelled', () => door.cancel(sixteen)],
  ['declined', () => door.answer(sixteen, 'declined')],
  ['lapsed', () => stack.clock.advanceMinutes(121)],
])('a %s request frees its seats', async (_, end) => {
  await end();
  expect(await rivalAsks(friday('20:00'), 20)).toBe(201);
});

test('a change holds both its times until it is answered, and must itself fit', async () => {
  await door.answer(sixteen, 'confirmed');
  await door.change(sixteen, { startsAt: friday('23:00') });
  expect(await rivalAsks(friday('20:00'), 5)).toBe('slot_full');
  expect(await rivalAsks(friday('23:00'), 5)).toBe('slot_full');

  await door.answer(sixteen, 'confirmed');
  expect(await rivalAsks(friday('20:00'), 5)).toBe(201);
  expect(outcomeOf(await door.change(sixteen, { startsAt: friday('21:00') }))).toBe('slot_full');
  expect(outcomeOf(await door.change(sixteen, { partySize: 20 }))).toBe(200);
});

test('a stay holds its seats into the next night', async () => {
  const allHours = await stack.venue({ seats: 20 });
  await door.guest.reserve(allHours, friday('23:30'), { partySize: 16 });
  expect(await rivalAsks(saturday('00:30'), 5, allHours)).toBe('slot_full');
});

test('a venue with no seats set takes any number', async () => {
  await stack.sql('update venues set seats = null');
  expect(await rivalAsks(friday('20:00'), 20)).toBe(201);
});
