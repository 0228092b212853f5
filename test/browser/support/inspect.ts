import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, PHONE, SMALL_PHONE } from './fixtures';

const PAGE_COLOURS = { dark: 'rgb(9, 9, 11)', light: 'rgb(248, 250, 252)' };

/** Runs in the page. Resolves once nothing but a spinner has moved for a few frames. */
async function comeToRest() {
  const layout = () =>
    [...document.querySelectorAll(':is(div, img):not([role=progressbar] *)')]
      .map((each) => JSON.stringify([each.getBoundingClientRect(), each.complete]))
      .join();
  for (let still = 0, before = ''; still < 4;) {
    await new Promise(requestAnimationFrame);
    const now = layout();
    still = now === before ? still + 1 : 0;
    before = now;
  }
}

/** Runs in the page. Lists controls too small for a thumb, and whatever is cut off. */
function findLayoutFaults() {
  const CONTROLS = 'button, a, input, textarea, [role=radio], [role=checkbox], [role=tab]';
  const faults = [];

  function isCutOff(element, { left, right }) {
    for (let frame = element.parentElement; frame; frame = frame.parentElement) {
      const { overflowX, borderRightWidth } = getComputedStyle(frame);
      if (overflowX === 'auto') return false;
      const edges = frame.getBoundingClientRect();
      const confines = overflowX === 'hidden' || borderRightWidth !== '0px';
      if (confines && (left < edges.left - 1 || right > edges.right + 1)) return true;
    }
    return false;
  }

  for (const element of document.querySelectorAll('body *')) {
    const isControl = element.matches(CONTROLS);
    const isText = [...element.childNodes].some(({ nodeType }) => nodeType === Node.TEXT_NODE);
    if (!isControl && !isText) continue;
    if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) continue;
    const box = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent;
    if (isControl && Math.round(Math.min(box.width, box.height)) < 44)
      faults.push(`Too small (${box.width} x ${box.height}): ${name}`);
    if (isCutOff(element, box)) faults.push(`Cut off: ${name}`);
  }
  for (const part of document.querySelectorAll('[role=dialog] div')) {
    const scrolls = getComputedStyle(part).overflowY === 'auto';
    if (scrolls && part.getBoundingClientRect().bottom > innerHeight + 1)
      faults.push('A sheet ends below the screen');
  }
  return faults;
}

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // Spares axe a second page, which it needs only for frames.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

/**
 * Holds what is on screen to axe in both themes, and to the layout checks at each size.
 * With PHOTO_DIR set, it also saves a picture of each theme at each size.
 */
async function inspect(page, name, sizes = [SMALL_PHONE, PHONE]) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('#root > div').first()).toHaveCSS(
      'background-color',
      PAGE_COLOURS[colorScheme],
    );
    for (const size of sizes) {
      await page.setViewportSize(size);
      await page.evaluate(comeToRest);
      const view = `${name}, ${colorScheme}, ${size.width}`;
      await expect.poll(() => page.evaluate(findLayoutFaults), { message: view }).toEqual([]);
      if (process.env.PHOTO_DIR)
        await page.screenshot({ path: join(process.env.PHOTO_DIR, `${view}.png`) });
    }
    expect.soft(await findAxeViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
}

/** Inspects the screen once `sign` shows that it has arrived. */
export async function inspectAt(sign, name, sizes?) {
  await sign.first().waitFor();
  await inspect(sign.page(), name, sizes);
}
