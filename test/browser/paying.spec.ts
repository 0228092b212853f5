import { expect, test } from './support/fixtures';
import { inspectAt } from './support/inspect';
import { atTheBar, beforeTheEvening, withoutSockets } from './support/scenes';
import {
  button,
  field,
  fillCart,
  group,
  orderStatus,
  tab,
  text,
  typeTableCode,
} from './support/steps';

/** Cuts every payment off before its reply. Returns the way to let the first one reach the server. */
async function cutPayments(page, guest, { afterArrival }) {
  const sent = [];
  const deliver = () =>
    guest.post('/orders', sent[0].postDataJSON(), { key: sent[0].headers()['idempotency-key'] });
  await page.route('**/orders', async (route, request) => {
    if (request.method() !== 'POST') return route.fallback();
    sent.push(request);
    if (afterArrival) await deliver();
    await route.abort();
  });
  return deliver;
}

test('a lost reply and a killed app still make one order', async ({ stack, openApp }) => {
  const { venue, guest } = await atTheBar(stack);
  const page = await openApp(guest);
  await fillCart(page, venue.tables.t4);
  await cutPayments(page, guest, { afterArrival: true });
  await page.route('**/health', (route) => route.abort());
  await button(page, 'Pay €12.00').click();
  await expect(text(page, 'Checking your payment')).toBeVisible();

  await page.reload();
  await expect(orderStatus(page)).toHaveText('Placed');
  expect(await guest.balance()).toBe(1800);
});

test('a payment that arrives late is shown, not doubled, even after a cart edit', async ({
  stack,
  openApp,
}) => {
  const { venue, guest } = await atTheBar(stack);
  const page = await openApp(guest, withoutSockets);
  await fillCart(page, venue.tables.t4, ['Cola']);
  const deliverLate = await cutPayments(page, guest, { afterArrival: false });
  await button(page, 'Pay €4.00').click();
  await expect(page.getByRole('alert')).toContainText('We found no order for that payment');
  expect(await guest.balance()).toBe(3000);

  await page.unroute('**/orders');
  await deliverLate();
  await button(page, 'Add one Cola').click();
  await button(page, 'Pay €8.00').click();
  await expect(text(page, 'Your earlier order went through')).toBeVisible();
  await expect(group(page, 'Receipt')).toContainText('1 × Cola');
  expect(await guest.balance()).toBe(2600);

  await button(page, 'Menu').click();
  await expect(button(page, 'View cart 1 item · €4.00')).toBeVisible();
});

test('a payment left in doubt is settled on any screen, so the next round is a new one', async ({
  stack,
  openApp,
}) => {
  const { venue, guest } = await atTheBar(stack);
  const page = await openApp(guest);
  await fillCart(page, venue.tables.t4);
  const deliverLate = await cutPayments(page, guest, { afterArrival: false });
  await button(page, 'Pay €12.00').click();
  await expect(page.getByRole('alert')).toContainText('We found no order for that payment');
  await button(page, 'Back').click();

  await page.unroute('**/orders');
  await deliverLate();
  await button(page, /^Your earlier order went through/).click();
  await button(page, 'Same again').click();
  await button(page, 'Pay €12.00').click();
  await expect.poll(guest.balance).toBe(600);
});

test('two tabs of one browser share a cart, so it is paid once', async ({
  stack,
  openApp,
  appUrl,
}) => {
  const { venue, guest } = await atTheBar(stack);
  const page = await openApp(guest);
  await fillCart(page, venue.tables.t4);
  const second = await page.context().newPage();
  await second.goto(appUrl);
  await fillCart(second, venue.tables.t4, []);

  await button(second, 'Pay €12.00').click();
  await expect(text(page, 'Your cart is empty')).toBeVisible();
  expect(await guest.balance()).toBe(1800);
});

test('the cart cannot be edited while its payment is on the way', async ({ stack, openApp }) => {
  const { venue, guest } = await atTheBar(stack);
  const page = await openApp(guest);
  await fillCart(page, venue.tables.t4);
  await page.route('**/orders', () => {});
  await button(page, 'Pay €12.00').click();
  await inspectAt(text(page, 'Sending your order'), 'checkout, sending');
  await expect(button(page, 'Remove one Negroni')).toHaveCount(0);
});

test('a changed menu marks its lines and keeps the rest', async ({ stack, openApp }) => {
  const { venue, guest } = await atTheBar(stack);
  const page = await openApp(guest, withoutSockets);
  await fillCart(page, venue.tables.t4, ['Negroni', 'Cola']);
  await page.route('**/orders', async (route, request) => {
    if (request.method() === 'POST') {
      await stack.sql(`update menu_items set price_minor = 1300 where name = 'Negroni'`);
      await stack.sql(`update menu_items set available = false where name = 'Cola'`);
    }
    await route.fallback();
  });
  await button(page, 'Pay €16.00').click();

  await expect(text(page, 'Menu changed, review cart')).toBeVisible();
  await expect(group(page, 'Negroni')).toContainText('Now €13.00 each, was €12.00');
  await expect(group(page, 'Cola')).toContainText('No longer available');
  await button(group(page, 'Negroni'), 'Keep it').click();
  await button(group(page, 'Cola'), 'Remove').click();
  await button(page, 'Pay €13.00').click();
  await expect(orderStatus(page)).toHaveText('Placed');
  expect(await guest.balance()).toBe(1700);
});

test('scanning another table moves the cart, and leaves the earlier order', async ({
  stack,
  openApp,
}) => {
  const { venue, guest, order } = await atTheBar(stack);
  await order();
  const page = await openApp(guest);
  await typeTableCode(page, ` ${venue.tables.t4.qrCode.toLowerCase()} `);
  await button(page, 'Add Cola').click();
  await page.goBack();

  await fillCart(page, venue.tables.t9, []);
  await button(page, 'Pay €4.00').click();
  await expect(orderStatus(page)).toHaveText('Placed');
  expect((await guest.get('/orders')).body.items.map(({ tableLabel }) => tableLabel)).toEqual([
    'T9',
    'T4',
  ]);
});

test('a table is questioned after an hour, and forgotten after six', async ({ stack, openApp }) => {
  const { venue, guest } = await atTheBar(stack);
  const page = await openApp(guest);
  await fillCart(page, venue.tables.t4);

  stack.clock.advanceMinutes(62);
  await expect(text(page, 'Still at T4?')).toBeVisible();
  await expect(button(page, 'Pay €12.00')).toBeDisabled();
  await button(page, 'Yes, still here').click();
  await expect(button(page, 'Pay €12.00')).toBeEnabled();

  stack.clock.advanceMinutes(5 * 60);
  await expect(text(page, 'Scan your table to order')).toBeVisible();
  await expect(button(page, 'Pay €12.00')).toBeDisabled();
});

test('a closed venue shows its menu, and says when it opens', async ({ stack, openApp }) => {
  const { venue, guest } = await beforeTheEvening(stack);
  const page = await openApp(guest);
  await fillCart(page, venue.tables.t4);
  await expect(text(page, 'Opens 18:00')).toBeVisible();
  await expect(button(page, 'Pay €12.00')).toBeDisabled();
});

test('after ten minutes tracking points out that the guest can cancel', async ({
  stack,
  openApp,
}) => {
  const { guest, order } = await atTheBar(stack);
  await order();
  const page = await openApp(guest);
  await tab(page, 'Profile').click();
  await button(page, /My orders/).click();
  await button(page, /The Lantern Placed/).click();

  stack.clock.advanceMinutes(11);
  await expect(text(page, 'The bar has not accepted this yet')).toBeVisible();
  await button(page, 'Cancel order').click();
  await button(page, 'Yes, cancel').click();
  await expect(orderStatus(page)).toHaveText('Cancelled');
  expect(await guest.balance()).toBe(3000);
});

test('top-up amounts are read as typed, and an abandoned checkout can be resumed', async ({
  stack,
  openApp,
}) => {
  const page = await openApp(await stack.guest());
  await tab(page, 'Wallet').click();
  await button(page, 'Top up').click();
  for (const [typed, refusal] of [
    ['4.99', 'Top up between €5.00 and €500.00'],
    ['5.005', 'Enter an amount such as 20.00'],
    ['500.01', 'Top up between €5.00 and €500.00'],
  ]) {
    await field(page, 'Amount in EUR').fill(typed);
    await button(page, /by card$/).click();
    await expect(page.getByRole('alert')).toHaveText(refusal);
  }

  await field(page, 'Amount in EUR').fill('19,99');
  const [abandoned] = await Promise.all([
    page.waitForEvent('popup'),
    button(page, /by card$/).click(),
  ]);
  await button(abandoned, 'Pay €19.99').waitFor();
  await abandoned.close();

  await button(page, /^Top-up .* Pending$/).click();
  const [resumed] = await Promise.all([
    page.waitForEvent('popup'),
    button(page, 'Continue paying').click(),
  ]);
  await button(resumed, /3-D Secure/).click();
  await Promise.all([
    resumed.waitForEvent('close'),
    button(resumed, 'Approve').click({ noWaitAfter: true }),
  ]);
  await expect(page.getByRole('dialog')).toContainText('+€19.99Succeeded');
});
