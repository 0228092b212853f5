import { PHONE, SMALL_PHONE, TABLET, test } from './support/fixtures';
import { inspectAt } from './support/inspect';
import { button, closeSheet, dialog, field, heading, radio, tab, text } from './support/steps';
import { STILL, wordyNight } from './support/wordy-night';

const AND_WIDE = [TABLET, SMALL_PHONE, PHONE];

test('signing in', async ({ openApp }) => {
  const page = await openApp(undefined, STILL);
  await inspectAt(button(page, 'Continue with Google'), 'sign in', AND_WIDE);
  await field(page, 'Email').fill('a.guest.with.a.very.long.address@mail.bluehour.test');
  await button(page, 'Email me a code').click();
  await field(page, 'Six-digit code').fill('12345');
  await inspectAt(field(page, 'Six-digit code'), 'sign in, code');
});

test('finding a venue', async ({ stack, openApp }) => {
  const { guest, order } = await wordyNight(stack);
  await order('accepted');
  await stack.runTask('refresh-trending');
  const page = await openApp(guest, STILL);
  await inspectAt(button(page, /^Trending number 1/), 'discover', AND_WIDE);

  await button(page, /^Notices/).click();
  await inspectAt(button(page, 'Mark all read'), 'notices');
  await button(page, 'Back').click();

  await button(page, /^Trending number 1/).click();
  await inspectAt(button(page, 'Reserve'), 'venue', AND_WIDE);
  await button(page, /^Open photo 1/).click();
  await inspectAt(dialog(page, 'Photos'), 'venue, photos');
  await closeSheet(page);
  await button(page, 'See the menu').click();
  await inspectAt(button(page, /^Passion fruit/), 'venue, menu');
});

test('booking a table', async ({ stack, openApp }) => {
  const { guest, asStaff } = await wordyNight(stack);
  const page = await openApp(guest, STILL);
  await button(page, /The Grand/).click();
  await button(page, 'Reserve').click();
  await radio(page, /^00:30/).click();
  await field(page, 'Note (optional)').fill('By the window');
  await inspectAt(button(page, 'Confirm'), 'reserve');
  await button(page, 'Calendar').click();
  await inspectAt(dialog(page), 'reserve, calendar');
  await closeSheet(page);
  await button(page, 'Back').click();
  await inspectAt(dialog(page), 'reserve, discard');
  await button(page, 'Keep editing').click();

  await button(page, 'Confirm').click();
  await inspectAt(button(page, /Pending/), 'bookings');
  const [{ id }] = await stack.sql('select id from reservations');
  await asStaff(`reservations/${id}/status`, { status: 'confirmed' });
  await button(page, /Check-in code/).click();
  await inspectAt(dialog(page), 'bookings, sheet', AND_WIDE);
  await button(page, 'Cancel booking').click();
  await inspectAt(button(page, 'Yes, cancel'), 'bookings, cancel');
});

test('the wallet', async ({ stack, openApp }) => {
  const { guest, order } = await wordyNight(stack);
  await order();
  await guest.startTopUp(50_000);
  const page = await openApp(guest, STILL);
  await tab(page, 'Wallet').click();
  await inspectAt(button(page, /Pending/), 'wallet');
  for (const [opener, name] of [
    ['Top up', 'top up'],
    [/Pending/, 'pending top-up'],
    [/^Payment/, 'payment'],
  ]) {
    await button(page, opener).click();
    await inspectAt(dialog(page), `wallet, ${name}`);
    await closeSheet(page);
  }
});

test('the profile', async ({ stack, openApp }) => {
  const { guest, venue, order } = await wordyNight(stack);
  await order();
  await guest.put(`/favourites/${venue.id}`);
  const page = await openApp(guest, STILL);
  await tab(page, 'Profile').click();
  await inspectAt(button(page, /from favourites$/), 'profile');
  for (const [opener, name] of [
    ['Change your photo', 'photo'],
    [/^Name/, 'details'],
    [/^Email/, 'email'],
  ]) {
    await button(page, opener).click();
    await inspectAt(dialog(page), `profile, ${name}`);
    await closeSheet(page);
  }
  await button(page, 'Sign out').click();
  await inspectAt(dialog(page), 'profile, sign out');
  await button(page, 'Stay').click();
  await button(page, 'Delete account').click();
  await inspectAt(dialog(page), 'profile, delete');
  await button(page, 'Yes, delete').click();
  await inspectAt(text(page, 'Withdraw your balance'), 'profile, deletion blocked');
  await closeSheet(page);
  await button(page, /My orders/).click();
  await inspectAt(heading(page, 'My orders'), 'profile, orders');
});
