import { API_URL } from './support/export-app';
import { test } from './support/fixtures';
import { inspectAt } from './support/inspect';
import { button, fillCart, tab, text } from './support/steps';
import { STILL, wordyNight } from './support/wordy-night';

const LISTS = new RegExp(`^${API_URL}/(venues|reservations|wallet)`);
const TABS_WITH_LISTS = ['Discover', 'Bookings', 'Wallet'];

const answering = (url, answer) => ({ ...STILL, beforeLoad: (page) => page.route(url, answer) });
const never = () => {};

test('with nothing to show', async ({ stack, openApp }) => {
  const page = await openApp(await stack.guest(), STILL);
  await inspectAt(text(page, 'No venues found'), 'empty, discover');
  await button(page, 'Notices').click();
  await inspectAt(text(page, 'No notices yet'), 'empty, notices');
  await button(page, 'Back').click();
  await tab(page, 'Bookings').click();
  await inspectAt(text(page, 'No upcoming bookings'), 'empty, bookings');
  await tab(page, 'Wallet').click();
  await inspectAt(text(page, 'No transactions yet'), 'empty, wallet');
  await tab(page, 'Profile').click();
  await button(page, /My orders/).click();
  await inspectAt(text(page, 'No orders yet'), 'empty, orders');
});

test('while loading', async ({ stack, openApp }) => {
  const { guest, venue } = await wordyNight(stack);
  const starting = await openApp(guest, answering(`${API_URL}/config`, never));
  await inspectAt(starting.getByRole('progressbar'), 'loading, start');

  const listing = await openApp(guest, answering(LISTS, never));
  await inspectAt(listing.getByRole('progressbar'), 'loading, discover');

  const opening = await openApp(guest, answering(`${API_URL}/venues/${venue.id}*`, never));
  await button(opening, /The Grand/).click();
  await inspectAt(opening.getByRole('progressbar'), 'loading, venue');
});

test('when the server fails', async ({ stack, openApp }) => {
  const json = { code: 'internal', message: 'Something went wrong on our side.' };
  const page = await openApp(
    await stack.guest(),
    answering(LISTS, (route) => route.fulfill({ status: 500, json })),
  );
  for (const name of TABS_WITH_LISTS) {
    await tab(page, name).click();
    await inspectAt(button(page, 'Try again'), `failed, ${name}`);
  }
});

test('offline', async ({ stack, openApp }) => {
  const { guest, venue, request } = await wordyNight(stack);
  await request();
  const page = await openApp(guest, STILL);
  await button(page, /The Grand/).click();
  await button(page, 'Reserve').waitFor();
  await button(page, 'Back').click();
  await fillCart(page, venue.tables.t4);

  await page.context().setOffline(true);
  await inspectAt(text(page, 'Offline'), 'offline, checkout');
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  for (const name of ['Scan', ...TABS_WITH_LISTS.toReversed()]) {
    await tab(page, name).click();
    await inspectAt(text(page, 'Offline'), `offline, ${name}`);
  }
  await button(page, /The Grand/).click();
  await inspectAt(text(page, 'Offline'), 'offline, venue');
  await button(page, 'Back').click();
  await button(page, /^Notices/).click();
  await inspectAt(text(page, 'Offline'), 'offline, never loaded');
});
