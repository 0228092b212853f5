import { uniqueEmail } from '../support/people';
import { expect, test } from './support/fixtures';
import { atTheBar } from './support/scenes';
import { button, checkbox, dialog, field, heading, orderStatus, radio, tab } from './support/steps';

const MOST_STOPS = 40;

const isFocused = (target) => target.evaluate((element) => element === document.activeElement);

/** Runs in the page. A control shows focus by its outline, a field by its own or its box's border. */
function describeEdges(element) {
  const [own, box] = [element, element.parentElement].map((each) => getComputedStyle(each));
  return [own.outlineStyle, own.outlineWidth, own.borderColor, box.borderColor].join();
}

/** Presses Tab until the target has the focus, which must show, and never stop on anything hidden. */
async function tabTo(target) {
  const page = target.page();
  await expect(target).toBeEnabled();
  const unfocusedEdges = await target.evaluate(describeEdges);
  for (let stops = 0; stops < MOST_STOPS && !(await isFocused(target)); stops++) {
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden=true] :focus').count()).toBe(0);
  }
  await expect(target).toBeFocused();
  await expect.poll(() => target.evaluate(describeEdges)).not.toBe(unfocusedEdges);
}

async function press(target, key = 'Enter') {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

async function typeAndSend(target, words) {
  await tabTo(target);
  await target.page().keyboard.type(`${words}\n`);
}

const announcement = (page, words) => page.locator('[aria-live=polite]', { hasText: words });

test('from sign-in to a served drink by keyboard alone, with each change announced', async ({
  stack,
  openApp,
}) => {
  const { venue, staff } = await atTheBar(stack);
  const email = uniqueEmail();
  const page = await openApp();
  await typeAndSend(field(page, 'Email'), email);
  await expect(field(page, 'Six-digit code')).toBeFocused();
  await page.keyboard.type(await stack.codeSentTo(email));

  await press(tab(page, 'Wallet'));
  await press(button(page, 'Top up'));
  await press(radio(page, '€50.00'), 'Space');
  const opening = page.waitForEvent('popup');
  await press(button(page, 'Top up €50.00 by card'));
  const checkout = await opening;
  await tabTo(button(checkout, /Succeeds/));
  // The window may close before the key is up again.
  await checkout.keyboard.down('Enter');
  await expect(announcement(page, '€50.00 added to your wallet')).toBeVisible();

  await press(tab(page, 'Scan'));
  await typeAndSend(field(page, 'Table code'), venue.tables.t4.qrCode);
  await press(button(page, 'Add Gin'));
  await press(radio(page, 'Double +€3.00'), 'Space');
  await press(button(page, 'Add for €11.00'), 'Space');
  await expect(dialog(page)).toHaveCount(0);
  await press(button(page, /^View cart/));
  await press(button(page, 'Pay €11.00'));
  await expect(orderStatus(page)).toHaveText('Placed');

  const staffPage = await openApp(staff);
  for (const [step, news] of [
    ['Accept', 'Accepted'],
    ['Start preparing', 'Preparing'],
    ['Mark served', 'Served'],
  ]) {
    await press(button(staffPage, step));
    await expect(announcement(page, news)).toBeVisible();
  }
});

test('Space toggles a checkbox, and the arrows move through Trending', async ({
  stack,
  openApp,
}) => {
  const [busy, quiet] = [await atTheBar(stack, { name: 'Busy' }), await atTheBar(stack)];
  for (const scene of [busy, busy, quiet]) await scene.order();
  await stack.runTask('refresh-trending');
  const page = await openApp(await stack.guest());

  await press(checkbox(page, 'Open now'), 'Space');
  await expect(checkbox(page, 'Open now')).toBeChecked();
  await page.keyboard.press('Space');
  await expect(checkbox(page, 'Open now')).not.toBeChecked();

  await press(button(page, 'Trending number 1: Busy'), 'ArrowRight');
  await expect(button(page, 'Trending number 2: The Lantern')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(heading(page, 'The Lantern')).toBeVisible();
});

test('a sheet keeps the focus, and Escape hands it back', async ({ stack, openApp }) => {
  const page = await openApp(await stack.guest());
  await press(tab(page, 'Wallet'));
  await press(button(page, 'Top up'));
  await tabTo(button(page, /by card$/));
  await page.keyboard.press('Tab');
  await expect(dialog(page).locator(':focus')).toHaveCount(1);

  await page.keyboard.press('Escape');
  await expect(button(page, 'Top up')).toBeFocused();
});
