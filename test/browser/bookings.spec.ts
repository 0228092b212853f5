import { friday } from '../support/times';
import { expect, test } from './support/fixtures';
import { inspectAt } from './support/inspect';
import { beforeTheEvening, openReserveForm } from './support/scenes';
import { button, dialog, field, group, radio, tab, text } from './support/steps';

async function openBookings(openApp, person, options?) {
  const page = await openApp(person, options);
  await tab(page, 'Bookings').click();
  return page;
}

test('a slot that cannot fit the party shows as full, and staff see the load', async ({
  stack,
  openApp,
}) => {
  const { guest, staff, confirmed } = await beforeTheEvening(stack, { seats: 20 });
  await confirmed({ partySize: 16 }, await stack.guest());
  const page = await openApp(guest);
  await openReserveForm(page);

  await button(page, 'Add one guest').click({ clickCount: 3 });
  await expect(radio(page, '20:00 Full')).toBeDisabled();
  await expect(radio(page, '22:00')).toBeEnabled();
  await button(page, 'Remove one guest').click();
  await radio(page, '20:00').click();
  await button(page, 'Confirm').click();

  const request = group(await openBookings(openApp, staff), 'Booking for Table Guest');
  await expect(request).toContainText(/left to answer.*16 of 20 seats held/);
});

test('the calendar reaches 60 days, a refusal says why, and a note is not lost silently', async ({
  stack,
  openApp,
}) => {
  const { guest, request } = await beforeTheEvening(stack);
  await request({ startsAt: '2027-03-15T19:00:00+01:00' });
  const page = await openApp(guest);
  await openReserveForm(page);
  await field(page, 'Note (optional)').fill('A birthday');

  await button(page, 'Calendar').click();
  await radio(dialog(page, 'Choose a night'), 'Monday 15 March').click();
  await radio(page, '00:30 Tue 16 Mar').click();
  await button(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toContainText('You already have a booking here that night');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Note (optional)')).toHaveValue('A birthday');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Reserve')).toBeVisible();
});

test('a confirmed booking stands while its change waits for staff', async ({ stack, openApp }) => {
  const { guest, staff, confirmed } = await beforeTheEvening(stack);
  await confirmed();
  const page = await openBookings(openApp, guest);
  await button(page, /Confirmed/).click();
  await button(page, 'Change').click();
  await radio(page, '21:00').click();
  await button(page, 'Add one guest').click();
  await button(page, 'Save change').click();
  await expect(
    button(
      page,
      /Confirmed Fri 15 Jan 20:00 2 guests Change requested: Fri 15 Jan, 21:00 · 3 guests/,
    ),
  ).toBeVisible();

  // Adding a note must not withdraw the change that is waiting.
  await button(page, /Change requested/).click();
  await button(page, 'Change').click();
  await field(page, 'Note (optional)').fill('Running late');
  await button(page, 'Save change').click();
  await expect(button(page, /Running late/)).toBeVisible();

  const staffPage = await openBookings(openApp, staff);
  await expect(text(staffPage, 'Asks for Fri 15 Jan, 21:00 · 3 guests')).toBeVisible();
  await button(staffPage, 'Confirm').click();
  await expect(button(page, /Confirmed Fri 15 Jan 21:00 3 guests/)).toBeVisible();
});

test('declined, unanswered and cancelled bookings move to Past, with the reason', async ({
  stack,
  openApp,
}) => {
  const { guest, staff, request } = await beforeTheEvening(stack);
  const [page, staffPage] = await Promise.all([
    openBookings(openApp, guest),
    openBookings(openApp, staff),
  ]);

  await request({ partySize: 3 });
  await button(staffPage, 'Decline').click();
  await radio(staffPage, 'Private event').click();
  await button(staffPage, 'Decline this request').click();
  await expect(text(staffPage, 'No requests waiting')).toBeVisible();

  await request({ partySize: 4 });
  stack.clock.advanceMinutes(121);
  await request({ partySize: 5 });
  await button(page, /Pending .* 5 guests/).click();
  await button(page, 'Cancel booking').click();
  await button(page, 'Yes, cancel').click();
  await expect(text(page, 'No upcoming bookings')).toBeVisible();

  await tab(page, 'Past').click();
  await expect(button(page, /Declined .* 3 guests Private event/)).toBeVisible();
  await expect(button(page, /Declined .* 4 guests Not answered in time/)).toBeVisible();
  await expect(button(page, /Cancelled .* 5 guests/)).toBeVisible();
});

test("staff scan the check-in code off an offline guest's screen", async ({
  stack,
  openApp,
  showToCamera,
}) => {
  const { guest, staff, confirmed } = await beforeTheEvening(stack);
  await confirmed();
  stack.clock.set(friday('19:50'));
  const camera = { permissions: ['camera'] };
  const page = await openBookings(openApp, guest, camera);
  await button(page, /Confirmed/).waitFor();
  await page.context().setOffline(true);
  await button(page, /Confirmed/).click();
  await showToCamera(await page.getByRole('img', { name: 'Check-in QR code' }).screenshot());

  const elsewhere = await openBookings(
    openApp,
    await stack.staff(await stack.venue({ name: 'Elsewhere' })),
    camera,
  );
  await button(elsewhere, 'Check in').click();
  await expect(elsewhere.getByRole('alert')).toContainText('It is not a booking at this venue');
  await elsewhere.close();

  const door = await openBookings(openApp, staff, camera);
  await button(door, 'Check in').click();
  await expect(text(door, /^Table Guest checked in at 19:5\d$/)).toBeVisible();
  await door.close();

  await page.context().setOffline(false);
  await page.keyboard.press('Escape');
  await tab(page, 'Scan').click();
  await expect(page.getByRole('alert')).toContainText('Code not recognised');
});

test("staff work through the night's book", async ({ stack, openApp }) => {
  const { staff, confirmed } = await beforeTheEvening(stack);
  await confirmed();
  await confirmed({}, await stack.guest({ name: 'Absent Guest' }));
  await confirmed(
    { startsAt: '2027-01-16T20:00:00+01:00' },
    await stack.guest({ name: 'Saturday Guest' }),
  );
  stack.clock.set(friday('20:10'));
  const page = await openBookings(openApp, staff);
  await tab(page, 'By night').click();

  const present = group(page, 'Booking for Table Guest');
  await button(present, /^Table Guest/).click();
  await expect(present).toContainText('Arrived at 20:1');
  await button(present, 'Completed').click();
  await expect(button(present)).toHaveCount(0);

  await page.getByRole('searchbox').fill('absent');
  await expect(present).toHaveCount(0);
  await button(page, 'No-show').click();
  await inspectAt(dialog(page), 'staff door, no-show');
  await button(page, 'Yes, mark it').click();

  await button(page, 'Clear search').click();
  await button(page, 'Next night').click();
  await button(page, 'Cancel booking').click();
  await radio(page, 'Closed that night').click();
  await button(page, 'Cancel this booking').click();
  await expect(text(page, 'No bookings that night')).toBeVisible();
  const statuses = await stack.sql('select status from reservations order by created_at');
  expect(statuses.map(({ status }) => status)).toEqual(['completed', 'no_show', 'cancelled']);
});
