import { expect, SMALL_PHONE, test } from './support/fixtures';
import { inspectAt } from './support/inspect';
import {
  button,
  dialog,
  field,
  fillCart,
  heading,
  tab,
  text,
  typeTableCode,
} from './support/steps';
import { LONG_ITEM, STILL, wordyNight } from './support/wordy-night';

test('scanning', async ({ stack, openApp }) => {
  const { guest, venue } = await wordyNight(stack);
  const typing = await openApp(guest, STILL);
  await typeTableCode(typing, 'NOSUCH');
  await inspectAt(text(typing, 'Code not recognised'), 'scan, typed');
  await typeTableCode(typing, venue.tables.t4.qrCode);
  await button(typing, 'Back').click();
  await inspectAt(button(typing, /^Back to the menu/), 'scan, seated');

  const aiming = await openApp(guest, { ...STILL, permissions: ['camera'] });
  await tab(aiming, 'Scan').click();
  await inspectAt(aiming.locator('video'), 'scan, camera');
});

test('the menu and checkout', async ({ stack, openApp }) => {
  const { guest, staff, venue, order } = await wordyNight(stack);
  await order();
  const page = await openApp(guest, STILL);
  await typeTableCode(page, venue.tables.t4.qrCode);
  await button(page, `Add ${LONG_ITEM}`).click();
  await button(page, `Add one ${LONG_ITEM}`).click({ clickCount: 2 });
  await inspectAt(dialog(page), 'menu, item');
  await button(page, /^Add for/).click();
  await dialog(page).waitFor({ state: 'detached' });
  await inspectAt(button(page, /^View cart/), 'menu');

  await button(page, /^View cart/).click();
  await inspectAt(text(page, /left after paying/), 'checkout');
  await button(page, `Add one ${LONG_ITEM}`).click();
  await inspectAt(button(page, 'Top up'), 'checkout, short');
  await button(page, `Remove one ${LONG_ITEM}`).click();
  await staff.put('/staff/ordering', { paused: true, message: 'Back in 10 minutes' });
  await inspectAt(text(page, 'Ordering is paused'), 'checkout, paused');
  await stack.sql('update menu_items set price_minor = price_minor + 100');
  await staff.put('/staff/ordering', { paused: false });
  await inspectAt(button(page, 'Keep it'), 'checkout, menu changed');
});

test('a payment in doubt, and an empty cart', async ({ stack, openApp }) => {
  const { guest, venue } = await wordyNight(stack);
  const page = await openApp(guest, STILL);
  await fillCart(page, venue.tables.t4);
  await page.route('**/orders**', (route) => route.abort());
  await button(page, /^Pay /).click();
  await inspectAt(text(page, 'Checking your payment'), 'checkout, checking');
  await page.unrouteAll();
  await button(page, 'Remove one Negroni').click();
  await inspectAt(text(page, 'Your cart is empty'), 'checkout, empty');
});

test('tracking', async ({ stack, openApp }) => {
  const { guest, asStaff, order } = await wordyNight(stack);
  const first = await order();
  const page = await openApp(guest, STILL);
  await button(page, /Track$/).click();
  await inspectAt(heading(page, 'Placed'), 'tracking, placed');
  await button(page, 'Cancel order').click();
  await inspectAt(dialog(page), 'tracking, cancel');
  await asStaff(`orders/${first.id}/cancel`, { reason: 'The last apricot has just gone' });
  await inspectAt(heading(page, 'Cancelled'), 'tracking, cancelled');

  const second = await order('accepted', 'preparing');
  await button(page, 'Back').click();
  await button(page, /Preparing Track$/).click();
  await inspectAt(heading(page, 'Preparing'), 'tracking, preparing');
  await asStaff(`orders/${second.id}/status`, { status: 'served' });
  await inspectAt(heading(page, 'Served'), 'tracking, served');
});

test('on a small phone, neither Add nor the reason that Pay is off scrolls away', async ({
  stack,
  openApp,
}) => {
  const { guest, staff, venue } = await wordyNight(stack);
  await staff.put('/staff/ordering', { paused: true });
  const page = await openApp(guest, { ...STILL, viewport: SMALL_PHONE });
  await typeTableCode(page, venue.tables.t4.qrCode);
  await button(page, `Add ${LONG_ITEM}`).click();
  await expect(button(page, /^Add for/)).toBeInViewport({ ratio: 1 });
  await button(page, /^Add for/).click();

  await button(page, /^View cart/).click();
  await field(page, /^Note/).scrollIntoViewIfNeeded();
  await expect(text(page, 'Ordering is paused')).toBeInViewport();
});

test('a banner leaves Back within reach', async ({ stack, openApp }) => {
  const { guest, order } = await wordyNight(stack);
  const page = await openApp(guest, STILL);
  await button(page, 'Notices').click();
  await text(page, 'No notices yet').waitFor();
  await order('accepted');
  const banner = await button(page.getByRole('status'), /accepted/).boundingBox();
  const back = await button(page, 'Back').boundingBox();
  expect(banner.x).toBeGreaterThanOrEqual(back.x + back.width);
});
