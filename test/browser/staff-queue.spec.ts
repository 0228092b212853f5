import { lineOf } from '../support/venues';
import { expect, TABLET, test } from './support/fixtures';
import { atTheBar } from './support/scenes';
import { button, closeSheet, dialog, group, heading, radio, tab, text } from './support/steps';

const cards = (scope) => group(scope, /^Order [A-Z]\d{3}$/);

/** Records the device features that the page reaches for, which a headless browser cannot show. */
function recordDeviceUse() {
  window.used = [];
  for (const [owner, name] of [
    [HTMLMediaElement.prototype, 'play'],
    [Navigator.prototype, 'vibrate'],
    [WakeLock.prototype, 'request'],
  ]) {
    const original = owner[name];
    owner[name] = function (...args) {
      window.used.push(name);
      return original.apply(this, args);
    };
  }
}

test('a new order rings and vibrates, on a screen that is kept awake', async ({
  stack,
  openApp,
}) => {
  const { staff, order } = await atTheBar(stack);
  const page = await openApp(staff, {
    beforeLoad: (loading) => loading.addInitScript(recordDeviceUse),
  });
  await expect(text(page, 'No open orders')).toBeVisible();
  await tab(page, 'Takings').click();

  await order();
  await expect(tab(page, 'Orders, 1 waiting')).toBeVisible();
  await expect.poll(() => page.evaluate(() => window.used)).toEqual(['request', 'vibrate', 'play']);
  await button(page, 'New order 1 item for T4').click();
  await expect(dialog(page, /^Order /)).toContainText('1 × Negroni');
});

test('rows stay put under a thumb, and a double tap takes one step', async ({ stack, openApp }) => {
  const { staff, order } = await atTheBar(stack);
  const [first, second] = [await order(), await order()];
  const page = await openApp(staff, { beforeLoad: (loading) => loading.clock.install() });
  await radio(page, '2 Placed').click();
  const accept = button(group(page, `Order ${first.reference}`), 'Accept');
  await expect(accept).toBeEnabled();
  const { x, y } = await accept.boundingBox();
  const placeOfSecond = await group(page, `Order ${second.reference}`).boundingBox();

  // The page's timers stand still, so that a slow machine cannot outlast the hold.
  await page.clock.pauseAt(Date.now() + 2_000);
  await page.mouse.click(x + 20, y + 20);
  await expect(async () => {
    await page.clock.runFor(5);
    await expect(button(page, 'Start preparing')).toBeVisible({ timeout: 200 });
  }).toPass();
  await page.mouse.click(x + 20, y + 20);
  expect(await group(page, `Order ${second.reference}`).boundingBox()).toEqual(placeOfSecond);

  await page.clock.resume();
  await expect(cards(page)).toHaveCount(1);
  await expect(radio(page, '1 Accepted')).toBeVisible();
});

test('a tablet shows a column for each status, oldest first', async ({ stack, openApp }) => {
  const { staff, order } = await atTheBar(stack);
  const [first, second] = [await order(), await order()];
  stack.clock.advanceMinutes(12.5);
  const page = await openApp(staff, { viewport: TABLET });
  const column = (name) => cards(page.getByRole('region', { name }));
  await expect(column('Placed')).toContainText([first.reference, second.reference]);
  await expect(cards(page).first()).toContainText(/1[23] min/);

  await button(page, 'Accept').first().click();
  await expect(column('Accepted')).toContainText([first.reference]);
  await expect(column('Placed')).toHaveCount(1);
});

test('a queue that has lost the server says so, and catches up', async ({ stack, openApp }) => {
  const { staff, order } = await atTheBar(stack);
  const page = await openApp(staff);
  await expect(text(page, 'No open orders')).toBeVisible();
  await page.route('http://api.localhost/**', (route) => route.abort());
  await expect(page.getByRole('alert')).toContainText('new orders are not arriving');

  await order();
  await page.unrouteAll();
  await expect(cards(page)).toHaveCount(1);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('part of a served line is refunded, and the takings follow', async ({ stack, openApp }) => {
  const { venue, guest, staff, order } = await atTheBar(stack);
  const { id } = await order([lineOf(venue.items.cola, 3)], { tipMinor: 100 });
  for (const status of ['accepted', 'preparing', 'served'])
    await staff.post(`/staff/orders/${id}/status`, { status });

  const page = await openApp(staff);
  await tab(page, 'Finished').click();
  await button(page, /Table Guest Served/).click();
  await button(page, 'Refund Cola').click();
  await button(page, 'Add one Cola').click();
  await radio(page, 'Spilled').click();
  await button(page, 'Refund €8.00').click();
  await expect(dialog(page, /^Order /)).toContainText('2 refunded: Spilled');
  expect(await guest.balance()).toBe(2500);

  await closeSheet(page);
  await tab(page, 'Takings').click();
  await tab(page, 'Past week').click();
  await expect(group(page, 'Totals')).toContainText('€5.001 order€12.00Sales€1.00Tips€8.00Refunds');
  await expect(group(page, 'Best sellers')).toContainText('Cola€4.001 sold');
});

test('a refund whose reply is lost is not made twice under another reason', async ({
  stack,
  openApp,
}) => {
  const { venue, guest, staff, order } = await atTheBar(stack);
  const { id } = await order([lineOf(venue.items.cola, 3)]);
  const page = await openApp(staff);
  await page.route('**/refunds', async (route, request) => {
    await staff.post(`/staff/orders/${id}/refunds`, request.postDataJSON(), {
      key: request.headers()['idempotency-key'],
    });
    await route.abort();
  });
  await button(page, 'Receipt and refunds').click();
  await button(page, 'Refund Cola').click();
  await radio(page, 'Spilled').click();
  await button(page, 'Refund €4.00').click();
  await expect(dialog(page, 'Refund Cola')).toContainText('cannot be reached');

  await page.unrouteAll();
  await radio(page, 'Sold out').click();
  await button(page, 'Refund €4.00').click();
  await expect(dialog(page, /^Order /)).toContainText('1 refunded: Spilled');
  expect(await guest.balance()).toBe(2200);
});

test('staff switch to the guest tabs and back, until their flag is revoked', async ({
  stack,
  openApp,
}) => {
  const { staff } = await atTheBar(stack);
  const page = await openApp(staff);
  await tab(page, 'Profile').click();
  await button(page, 'Switch to guest mode').click();
  await expect(heading(page, 'Discover')).toBeVisible();
  await tab(page, 'Profile').click();
  await button(page, 'Switch to staff mode').click();
  await expect(heading(page, 'Order queue')).toBeVisible();

  await stack.sql(`update profiles set role = 'guest'`);
  await expect(heading(page, 'Discover')).toBeVisible();
});
