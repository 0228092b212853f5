import { beforeEach, describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { openDoor } from '../support/door';
import { outcomeOf } from '../support/races';
import { friday, saturday } from '../support/times';
import { stackForFile } from '../support/stack-for-file';

const stack = stackForFile();
const ORIGINAL = { status: 'confirmed', startsAt: friday('20:00'), partySize: 6 };
const WISH = { startsAt: saturday('21:00'), partySize: 7 };
let door, booking;

beforeEach(async () => {
  door = await openDoor(stack);
  booking = await door.request(ORIGINAL.startsAt, { partySize: 6, note: 'Window' });
});

const change = (edit) => door.change(booking, edit);
const expectBooking = async (fields) => expect(await door.reread(booking)).toMatchObject(fields);

describe('a pending booking', () => {
  test('changes at once, and keeps its two-hour clock', async () => {
    stack.clock.advanceMinutes(60);
    await change(WISH);
    await expectBooking({
      ...WISH,
      night: '2027-01-16',
      note: 'Window',
      answerBy: booking.answerBy,
    });
  });

  test('is not confirmed by staff who saw it before its change', async () => {
    await change(WISH);
    expect(outcomeOf(await door.answer(booking, 'confirmed', { seen: ORIGINAL }))).toBe(
      'status_conflict',
    );
    expect(outcomeOf(await door.answer(booking, 'confirmed', { seen: WISH }))).toBe(200);
  });
});

describe('a confirmed booking', () => {
  beforeEach(async () => void (await bodyOf(door.answer(booking, 'confirmed'))));

  test('takes a smaller party or another note at once', async () => {
    await change({ partySize: 4, note: null });
    await expectBooking({ ...ORIGINAL, partySize: 4, note: null, change: null });
  });

  test.each([{ partySize: 7 }, { startsAt: WISH.startsAt }])(
    'stands while %j is a request, and changes when staff confirm',
    async (edit) => {
      await change(edit);
      await expectBooking({ ...ORIGINAL, change: edit });
      expect(await door.staff.list('/staff/reservations?show=requests')).toHaveLength(1);

      await door.answer(booking, 'confirmed');
      await expectBooking({ ...ORIGINAL, ...edit, change: null, answerBy: null });
    },
  );

  test('stands when its change is declined, however often staff tap', async () => {
    await change(WISH);
    await Promise.all([1, 2].map(() => door.answer(booking, 'declined', { reason: 'Full' })));
    await expectBooking({ ...ORIGINAL, change: null, changeRefusal: 'Full' });
  });

  test('stands when its change lapses, on a two-hour clock of its own', async () => {
    stack.clock.set(friday('15:00'));
    await change(WISH);
    stack.clock.set(friday('16:58'));
    await expectBooking({ change: WISH });

    stack.clock.set(friday('17:02'));
    expect(outcomeOf(await door.answer(booking, 'confirmed', { seen: WISH }))).toBe(
      'status_conflict',
    );
    await expectBooking({ ...ORIGINAL, change: null, changeRefusal: 'Not answered in time' });
  });

  test('drops its change when the guest asks for the original again', async () => {
    await change(WISH);
    await change({ startsAt: ORIGINAL.startsAt, partySize: 6 });
    await expectBooking({ ...ORIGINAL, change: null });
  });

  test('cannot move outside the hours, onto a booked night, or after its start', async () => {
    await door.request(saturday('19:00'));
    expect(outcomeOf(await change({ startsAt: friday('17:00') }))).toBe('slot_unavailable');
    expect(outcomeOf(await change(WISH))).toBe('already_booked');
    stack.clock.set(friday('20:01'));
    expect(outcomeOf(await change({ partySize: 2 }))).toBe('status_conflict');
    await expectBooking({ ...ORIGINAL, change: null });
  });

  test('that asks for another night counts as the booking for that night too', async () => {
    const other = await door.confirmed('2027-01-17T20:00:00+01:00');
    await change(WISH);
    const taken = { code: 'already_booked', details: { reservationId: booking.id } };

    expect((await door.guest.reserve(door.bar, saturday('19:00'))).body).toMatchObject(taken);
    expect((await door.change(other, WISH)).body).toMatchObject(taken);
    expect(outcomeOf(await door.answer(booking, 'confirmed'))).toBe(200);
  });

  test('that moves after its party has checked in expects them afresh', async () => {
    stack.clock.set(friday('19:30'));
    await change(WISH);
    await bodyOf(door.staff.post(`/staff/reservations/${booking.id}/arrival`));
    await door.answer(booking, 'confirmed');
    await expectBooking({ ...WISH, arrivedAt: null });
  });
});
