import { expect, test } from './support/fixtures';
import { atTheBar } from './support/scenes';
import { button, orderStatus } from './support/steps';

/** Runs in the page. Counts the frames in which something already on screen is moved or faded. */
function countAnimatedFrames() {
  const poseOf = (style) => String(style?.match(/(transform|opacity):[^;]+/g));
  window.animatedFrames = 0;
  new MutationObserver((changes) => {
    const moved = ({ target, oldValue }) =>
      poseOf(target.getAttribute('style')) !== poseOf(oldValue);
    if (changes.some(moved)) window.animatedFrames++;
  }).observe(document.body, { subtree: true, attributeFilter: ['style'], attributeOldValue: true });
}

test('a served order is cheered, unless motion is reduced', async ({ stack, openApp }) => {
  const { guest, staff, order } = await atTheBar(stack);
  const { id } = await order();
  const lively = await openApp(guest);
  const still = await openApp(guest, { reducedMotion: 'reduce' });
  for (const page of [lively, still]) {
    await button(page, /Track$/).click();
    await expect(orderStatus(page)).toHaveText('Placed');
    await page.evaluate(countAnimatedFrames);
  }

  for (const status of ['accepted', 'preparing', 'served'])
    await staff.post(`/staff/orders/${id}/status`, { status });
  for (const page of [lively, still]) await expect(orderStatus(page)).toHaveText('Served');

  const framesOf = (page) => page.evaluate(() => window.animatedFrames);
  await expect.poll(() => framesOf(lively)).toBeGreaterThan(2);
  expect(await framesOf(still)).toBe(0);
});
