import { friday } from '../support/times';
import { uniqueEmail } from '../support/people';
import { expect, test } from './support/fixtures';
import { atTheBar, beforeTheEvening } from './support/scenes';
import {
  button,
  fillCart,
  group,
  orderStatus,
  signInByEmail,
  signOut,
  storedOnDevice,
  tab,
  text,
  waitUntilCached,
} from './support/steps';

const API = 'http://api.localhost/**';

test('with the server gone, a restarted app shows its cache, and recovers by itself', async ({
  stack,
  openApp,
}) => {
  const { venue, guest, order, confirmed } = await beforeTheEvening(stack);
  await confirmed();
  await guest.put(`/favourites/${venue.id}`);
  stack.clock.set(friday('19:00'));
  await order();
  const page = await openApp(guest);
  await button(page, /Canal Row/).click();
  await button(page, 'Reserve').waitFor();
  await button(page, 'Back').click();
  await fillCart(page, venue.tables.t4, ['Cola']);
  await waitUntilCached(
    page,
    'balanceMinor',
    'checkInCode',
    'categories',
    'openingHours',
    'favourites',
  );

  await page.route(API, (route) => route.abort());
  // Twice, since the first offline start must not wear the cache away.
  for (let start = 0; start < 2; start++) {
    await page.reload();
    await expect(text(page, /^Last updated .* ago$/)).toBeVisible();
  }
  await button(page, /Canal Row/).click();
  await expect(button(page, /^Reserve Offline/)).toBeDisabled();
  await button(page, 'Back').click();
  await tab(page, 'Bookings').click();
  await expect(button(page, /Confirmed/)).toBeVisible();
  await tab(page, 'Wallet').click();
  await expect(button(page, /^Payment The Lantern/)).toBeVisible();
  await tab(page, 'Profile').click();
  await expect(group(page, 'Favourites')).toContainText('The Lantern');
  await button(page, /Track$/).click();
  await expect(orderStatus(page)).toHaveText('Placed');
  await button(page, 'Back').click();

  await tab(page, 'Scan').click();
  await expect(text(page, 'Scanning needs a connection')).toBeVisible();
  await button(page, /^Back to the menu at T4/).click();
  await button(page, /^View cart/).click();
  await expect(button(page, 'Pay €4.00')).toBeDisabled();

  await page.unroute(API);
  await expect(button(page, 'Pay €4.00')).toBeEnabled();
  await expect(text(page, 'Offline')).toHaveCount(0);
});

test('a cart held offline is not sent on coming back online', async ({ stack, openApp }) => {
  const { venue, guest } = await atTheBar(stack);
  const page = await openApp(guest);
  await fillCart(page, venue.tables.t4);
  await page.context().setOffline(true);
  await expect(text(page, 'Paying needs a connection. Your cart is kept.')).toBeVisible();
  await button(page, 'Pay €12.00').click({ force: true });

  await page.context().setOffline(false);
  await expect(button(page, 'Pay €12.00')).toBeEnabled();
  await page.waitForResponse('**/wallet');
  expect(stack.logLines.map(({ route }) => route)).not.toContain('POST /orders');
});

test('nothing of one account shows to the next, even offline', async ({ stack, openApp }) => {
  const { venue, guest } = await atTheBar(stack);
  await guest.put(`/favourites/${venue.id}`);
  const page = await openApp(guest);
  await fillCart(page, venue.tables.t4);
  await waitUntilCached(page, 'balanceMinor');
  await page.reload();
  await signOut(page);
  expect(await storedOnDevice(page)).not.toMatch(/balanceMinor|Table Guest|token/);
  expect((await guest.get('/me')).status).toBe(401);

  // The next account's own data never arrives, so anything shown would be the first one's.
  await page.route(/\/(wallet|favourites)/, () => {});
  await signInByEmail(page, stack, uniqueEmail());
  await tab(page, 'Wallet').click();
  await page.context().setOffline(true);
  await expect(text(page, 'Not saved on this device')).toBeVisible();
  await expect(group(page, 'Balance')).not.toContainText('€');
  await tab(page, 'Profile').click();
  await expect(group(page, 'Favourites')).not.toContainText('The Lantern');
  await tab(page, 'Scan').click();
  await expect(text(page, 'Scanning needs a connection')).toBeVisible();
  await expect(button(page, /^Back to the menu/)).toHaveCount(0);
});

test('signing out offline ends the session once the server is back', async ({ stack, openApp }) => {
  const guest = await stack.guest();
  const page = await openApp(guest);
  await waitUntilCached(page, 'balanceMinor');
  await page.context().setOffline(true);
  await signOut(page);
  expect((await guest.get('/me')).status).toBe(200);

  await page.context().setOffline(false);
  await expect.poll(() => storedOnDevice(page)).toBe('{}');
  expect((await guest.get('/me')).status).toBe(401);
});

test('a failed load is never shown as an empty list', async ({ stack, openApp }) => {
  const { guest } = await atTheBar(stack);
  const failure = {
    status: 500,
    json: { code: 'internal', message: 'Something went wrong on our side.' },
  };
  const page = await openApp(guest, {
    beforeLoad: (loading) => loading.route('**/venues?*', (route) => route.fulfill(failure)),
  });
  await expect(text(page, 'That did not load')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(button(page, /The Lantern/)).toBeVisible();
});
