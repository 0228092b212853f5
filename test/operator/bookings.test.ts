import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { everyDay } from '../support/venues';
import { startBackOffice } from './back-office';

let office, venue;
beforeAll(async () => {
  office = await startBackOffice();
  office.clock.set('2027-01-12T12:00:00+01:00');
});
beforeEach(async () => (venue = await office.venue({ opening_hours: everyDay('18:00', '02:00') })));
afterAll(() => office.stop());

const january = (dayAndTime) => `2027-01-${dayAndTime}:00+01:00`;
const guestsIn = (output) => output.match(/\S+@bluehour\.test/g) ?? [];

async function book(dayAndTime, partySize = 2) {
  const guest = await office.guest();
  const wish = { venueId: venue.id, startsAt: january(dayAndTime), partySize };
  return { ...guest, bookingId: (await bodyOf(guest.post('/reservations', wish))).id };
}

const fridaySlots = async (guest) =>
  (await bodyOf(guest.get(`/venues/${venue.id}/slots?date=2027-01-15`))).items;

test('closed dates and special hours change the slots, and list the bookings left outside', async () => {
  const [early, late, gone] = [
    await book('15T18:30'),
    await book('16T00:30'),
    await book('15T19:00'),
  ];
  await book('16T18:30');
  await bodyOf(gone.post(`/reservations/${gone.bookingId}/cancel`));

  const closed = await office.run('hours', 'close', venue.id, '2027-01-14..2027-01-15');
  expect(guestsIn(closed)).toEqual([early.email, late.email]);
  expect(closed).toContain('Sat 16 Jan, 00:30 for 2');
  expect(await fridaySlots(early)).toEqual([]);

  const shortened = await office.run('hours', 'set', venue.id, '2027-01-15', '10pm-1am');
  expect(guestsIn(shortened)).toEqual([early.email]);
  expect(await fridaySlots(early)).toHaveLength(6);
  expect(await office.run('hours', 'list', venue.id)).toMatch(
    /2027-01-14 +Thursday +closed\n2027-01-15 +Friday +22:00-01:00\n1 live booking/,
  );

  expect(guestsIn(await office.run('hours', 'clear', venue.id, '2027-01-15'))).toEqual([]);
  expect(await fridaySlots(early)).toHaveLength(16);
});

test('a booking that asks to move to a closed night is listed too', async () => {
  const [guest, staff] = [await book('14T20:00'), await office.staff(venue)];
  await bodyOf(
    staff.post(`/staff/reservations/${guest.bookingId}/status`, { status: 'confirmed' }),
  );
  await bodyOf(guest.patch(`/reservations/${guest.bookingId}`, { startsAt: january('16T00:30') }));
  expect(await office.run('hours', 'close', venue.id, '2027-01-15')).toContain(
    'confirmed, asks for Sat 16 Jan, 00:30',
  );
});

test.each([
  ['2026-12-24', 'already over'],
  ['01/02/2027', 'year-month-day'],
  ['2027-02-30', 'is not a date'],
  ['2027-02-03..2027-02-01', 'is before the first'],
])('the date %s is refused', async (dates, cause) => {
  expect(await office.refused('hours', 'close', venue.id, dates)).toContain(cause);
});

test('seats and stay limit bookings, and list those that overfill the room', async () => {
  const [first, second] = [await book('15T18:00', 10), await book('15T19:30', 6)];
  await book('15T23:00', 10);

  const crowded = await office.run('venues', 'seats', venue.id, '10');
  expect(guestsIn(crowded)).toEqual([first.email, second.email]);
  expect(await office.run('venues', 'seats', venue.id, '--stay', '90')).toMatch(
    /10 seats, and a stay of 90 minutes.\nNo live bookings/,
  );
  expect((await fridaySlots(second))[0].full).toBe(true);
  await office.run('venues', 'seats', venue.id, 'none');
  expect((await fridaySlots(second))[0].full).toBe(false);
});

test('a sheet that shortens the hours lists the bookings left outside them', async () => {
  await office.sql(`update venues set name = 'Shorter Nights' where id = $1`, [venue.id]);
  const [early] = [await book('15T18:30'), await book('15T21:00')];
  const sheet = await office.save('venues.csv', [
    'name,address,lat,lng,time zone,fri',
    'Shorter Nights,1 Canal Row,48.2,16.37,Europe/Vienna,20:00-02:00',
  ]);
  expect(guestsIn(await office.run('venues', 'import', sheet))).toEqual([early.email]);
});
