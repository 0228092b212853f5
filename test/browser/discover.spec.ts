import { storePicture } from '@bluehour/server/media/store-picture';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { atTheBar } from './support/scenes';
import { button, checkbox, dialog, heading, text } from './support/steps';

async function openTown(stack) {
  await stack.venue({ name: 'Café Zürich', rating: 3.5, lat: 48.201 });
  await stack.venue({ name: 'Far Star', rating: 4.9, lat: 48.3 });
  await stack.venue({ name: 'No Hours', rating: null, lat: 48.25, opening_hours: {} });
  return stack.guest();
}

/** From top to bottom. A recycling list keeps its rows in the page in any order. */
function listedNames(page) {
  return button(page, /Canal Row/).evaluateAll((cards) =>
    cards
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((card) => /Café Zürich|Far Star|No Hours/.exec(card.textContent)[0]),
  );
}

async function swipeLeft(page, target) {
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + height / 2, { steps: 20 });
  await page.mouse.up();
}

test('venues are by rating until location is allowed, and then by distance', async ({
  stack,
  openApp,
}) => {
  const page = await openApp(await openTown(stack), {
    geolocation: { latitude: 48.2, longitude: 16.37 },
  });
  await expect.poll(() => listedNames(page)).toEqual(['Far Star', 'Café Zürich', 'No Hours']);
  await button(page, 'Enable location').waitFor();

  await page.context().grantPermissions(['geolocation']);
  await button(page, 'Enable location').click();
  await expect(heading(page, 'Near you')).toBeVisible();
  await expect.poll(() => listedNames(page)).toEqual(['Café Zürich', 'No Hours', 'Far Star']);
  await expect(button(page, /Café Zürich/)).toContainText('110 m');
});

test('search forgives accents and typos, and "Open now" filters', async ({ stack, openApp }) => {
  const page = await openApp(await openTown(stack));
  await page.getByRole('searchbox').fill('zurch');
  await expect.poll(() => listedNames(page)).toEqual(['Café Zürich']);
  await page.getByRole('searchbox').fill('xylophone');
  await expect(text(page, 'No venues found')).toBeVisible();

  await button(page, 'Show all venues').click();
  await checkbox(page, 'Open now').click();
  await expect.poll(() => listedNames(page)).toEqual(['Far Star', 'Café Zürich']);
});

test('a long list loads further pages as it is scrolled', async ({ stack, openApp }) => {
  await stack.sql(
    `insert into venues (name, lat, lng, time_zone, rating) select 'Bar ' || n, 48, 16, 'UTC', n / 10.0 from generate_series(1, 45) n`,
  );
  const page = await openApp(await stack.guest());
  await button(page, /^Bar 45 /).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(page, /^Bar 1 /)).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('Trending and the gallery swipe, and a venue shows its facts and menu', async ({
  stack,
  openApp,
}) => {
  const [busy, quiet] = [await atTheBar(stack, { name: 'Busy' }), await atTheBar(stack)];
  for (const scene of [busy, busy, quiet]) await scene.order();
  await stack.runTask('refresh-trending');
  for (const background of ['navy', 'teal', 'plum']) {
    const photo = await sharp({ create: { width: 900, height: 600, channels: 3, background } })
      .png()
      .toBuffer();
    await stack.sql('insert into venue_photos (venue_id, image_key) values ($1, $2)', [
      quiet.venue.id,
      await storePicture(stack.context.media, photo),
    ]);
  }

  const page = await openApp(await stack.guest(), {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await swipeLeft(page, button(page, 'Trending number 1: Busy'));
  await expect(button(page, 'Trending number 2: The Lantern')).toBeInViewport({ ratio: 0.9 });
  await button(page, 'Trending number 2: The Lantern').click();

  await swipeLeft(page, button(page, 'Open photo 1 of 3'));
  await expect(text(page, '2 / 3')).toBeVisible();
  await button(page, 'Open photo 2 of 3').click();
  await button(page, 'Next photo').click();
  await expect(dialog(page, 'Photos')).toContainText('3 / 3');
  await button(page, 'Close').click();

  await expect(text(page, 'Open 24 hours')).toBeVisible();
  await button(page, 'Copy address').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('1 Canal Row');
  await button(page, 'See the menu').click();
  await expect(button(page, 'Negroni €12.00')).toBeVisible();
  await expect(button(page, /^Add /)).toHaveCount(0);
});
