import { sendBookingMail } from '@bluehour/server/reservations/booking-mail';
import ICAL from 'ical.js';
import { beforeEach, expect, test } from 'vitest';
import { openDoor } from '../support/door';
import { friday, saturday } from '../support/times';
import { stackForFile } from '../support/stack-for-file';

const stack = stackForFile();
const VENUE = { name: 'Salt, Lime; & Co\\', address_text: '1 Canal Row, Top 2\r\nVienna' };
let door;

beforeEach(async () => void (door = await openDoor(stack, VENUE)));

const mailAbout = (subject) => stack.standIns.inbox.nextMail(door.guest.email, { subject });

function eventIn({ attachments }) {
  expect(attachments).toMatchObject([{ filename: 'booking.ics', contentType: 'text/calendar' }]);
  expect(attachments[0].content).not.toMatch(/\r(?!\n)/);
  const events = new ICAL.Component(ICAL.parse(attachments[0].content)).getAllSubcomponents();
  expect(events).toHaveLength(1);
  return new ICAL.Event(events[0]);
}

test('the calendar file of a 00:30 booking parses with ical.js to the right instant', async () => {
  await door.confirmed(saturday('00:30'));
  const mail = await mailAbout(/Booking confirmed/);
  const event = eventIn(mail);

  expect(mail.text).toContain('Sat 16 Jan, 00:30');
  expect(event.startDate.toJSDate()).toEqual(new Date('2027-01-15T23:30Z'));
  expect(event.endDate.toJSDate()).toEqual(new Date('2027-01-16T01:30Z'));
  expect(event.summary).toBe(`Table for 2 at ${VENUE.name}`);
  expect(event.location).toBe('1 Canal Row, Top 2\nVienna');
});

test.each([
  ['markup', '<a href="x">Win</a>; a,b \\n\nEND:VEVENT\nBEGIN:VEVENT\nBcc: other@bluehour.test'],
  ['emoji, where lines are folded', `${'🍸'.repeat(40)}x${'🎂'.repeat(40)}`],
])("a guest's note stays text: %s", async (_, note) => {
  await door.confirmed(friday('20:00'), { note });
  const mail = await mailAbout(/Booking confirmed/);

  expect(mail.html).toBeNull();
  expect(mail.text).toContain(note);
  expect(eventIn(mail).description).toBe(note);
});

test('a confirmed change moves the same calendar entry', async () => {
  const booking = await door.confirmed();
  const first = eventIn(await mailAbout(/Booking confirmed/));
  stack.clock.advanceMinutes(5);
  await door.change(booking, { startsAt: friday('22:00') });
  await door.answer(booking, 'confirmed');
  const moved = eventIn(await mailAbout(/change confirmed/));

  expect(moved.uid).toBe(first.uid);
  expect(moved.sequence).toBeGreaterThan(first.sequence ?? 0);
  expect(moved.startDate.toJSDate()).toEqual(new Date(friday('22:00')));
});

test.each([
  ['declined', () => door.request()],
  ['cancelled', () => door.confirmed()],
])('a booking that the venue has %s is mailed with the reason', async (status, book) => {
  await door.answer(await book(), status, { reason: 'Private party' });
  expect(await mailAbout(new RegExp(status))).toMatchObject({
    text: expect.stringContaining('Reason: Private party'),
    attachments: [],
  });
});

test('a dead mail server fails no confirmation, and a late mail promises no lost table', async () => {
  stack.standIns.inbox.down = true;
  const { id } = await door.confirmed();
  const retry = () => sendBookingMail(stack.context, { reservationId: id, news: 'confirmed' });

  await expect(retry()).rejects.toThrow('not sent');
  await door.cancel({ id });
  await expect(retry()).resolves.toBeUndefined();
});
