import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import type { Browser, Locator, Page } from '@playwright/test';
import express from 'express';
import { chooseAddresses, PORTS } from './addresses';
import { drawStrip, SCREEN } from './artwork/strip';
import { assertCanListen } from './check-ports';
import { launchChromium } from './chromium';
import { exportApp } from './export-app';
import { createThrowawayDatabase } from './postgres';
import { DEMO_TABLE, EVENING_VENUE } from './seed/content/venues';
import { testLogin } from './seed/people';
import { seedRush } from './seed/rush';
import { seedDatabase } from './seed/seed-database';
import { startBackend } from './start-backend';

const TARGET = 'docs/images/tour.png';
const APP_FOLDER = resolve('dev/phone/.expo/tour');
const IN_TOWN = { latitude: 48.2082, longitude: 16.3738 };
const EVENING_HOUR = 21;
const PICTURES_LOAD_MS = 1_500;
const addresses = chooseAddresses([]);

const button = (page: Page | Locator, name: string): Locator =>
  page.getByRole('button', { name }).first();

/** The seed opens its venues in this process's zone, and they look best in the evening. */
function zoneAtEvening(): string {
  const hoursBehindUtc = ((new Date().getUTCHours() - EVENING_HOUR + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

async function signIn(browser: Browser, mailbox: 'guest30' | 'staff'): Promise<Page> {
  const page = await browser.newPage({
    viewport: SCREEN,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    geolocation: IN_TOWN,
    permissions: ['geolocation'],
  });
  await page.goto(addresses.guestApp);
  const issuer = page.waitForEvent('popup');
  await button(page, 'Continue with Google').click();
  await button(await issuer, testLogin(mailbox).name).click({ noWaitAfter: true });
  return page;
}

async function photographAt(sign: Locator): Promise<Buffer> {
  await sign.waitFor();
  await sign.page().waitForTimeout(PICTURES_LOAD_MS);
  return sign.page().screenshot();
}

async function takeTour(browser: Browser): Promise<Buffer[]> {
  const guest = await signIn(browser, 'guest30');
  const discover = await photographAt(guest.getByText('Near you'));

  await guest.getByRole('searchbox').fill(EVENING_VENUE.name);
  await button(guest, EVENING_VENUE.addressText).click();
  const venue = await photographAt(button(guest, 'Reserve'));

  await button(guest, 'Back').click();
  await guest.getByRole('tab', { name: 'Scan' }).click();
  await guest.getByLabel('Table code').fill(DEMO_TABLE.qrCode);
  for (const name of ['Continue', 'Add Negroni', 'Add Blue Hour'])
    await button(guest, name).click();
  const menu = await photographAt(button(guest, 'View cart'));

  const staff = await signIn(browser, 'staff');
  const queue = await photographAt(button(staff, 'Accept'));

  for (const name of ['View cart', 'Pay']) await button(guest, name).click();
  const order = staff.getByRole('group').filter({ hasText: testLogin('guest30').name });
  for (const name of ['Accept', 'Start preparing']) await button(order, name).click();
  await guest.emulateMedia({ colorScheme: 'dark' });
  const tracking = await photographAt(guest.getByRole('heading', { name: 'Preparing' }));

  return [discover, venue, menu, tracking, queue];
}

process.env.TZ = zoneAtEvening();
await assertCanListen(addresses.listenOn);
await exportApp({
  project: 'dev/phone',
  platforms: ['web'],
  folder: APP_FOLDER,
  settings: { API_URL: addresses.api, DEV_SERVICES_URL: addresses.devServices },
});

const database = await createThrowawayDatabase('screenshots');
const cleanUps: (() => unknown)[] = [database.drop];
try {
  const backend = await startBackend(addresses, database.url);
  const site = express().use(express.static(APP_FOLDER)).listen(PORTS.app, addresses.listenOn);
  cleanUps.push(backend.stop, () => site.close());
  await seedDatabase(backend.context);
  await seedRush(backend.context);

  const browser = await launchChromium();
  cleanUps.push(() => browser.close());
  const strip = await drawStrip(await takeTour(browser));
  await mkdir(dirname(TARGET), { recursive: true });
  await writeFile(TARGET, strip);
  console.log(`Drew ${TARGET} (${Math.round(strip.length / 1000)} kB).`);
} finally {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
}
