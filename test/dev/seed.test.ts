import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { tableQrText } from '@bluehour/core/table-code';
import { runAudit } from '@bluehour/server/audit/run-audit';
import { objectNameOf } from '@bluehour/server/media/object-names';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { DEMO_TABLE, DEMO_VENUE, EVENING_VENUE, TINY_VENUE } from '../../dev/seed/content/venues';
import { openVenues } from '../../dev/seed/open-venues';
import { testLogin } from '../../dev/seed/people';
import { seedRush } from '../../dev/seed/rush';
import { seedDatabase } from '../../dev/seed/seed-database';
import { fillOnce } from '../../dev/seed/seed-record';
import { bodyOf, createClient } from '../support/client';
import { visitProvider } from '../support/social';
import { startStack } from '../support/stack';

// The artwork takes most of the seed's time, and the media pipeline treats any picture alike.
vi.mock('../../dev/artwork/pictures', async () => {
  const { default: sharp } = await import('sharp');
  const swatch = (background) => () =>
    sharp({ create: { width: 8, height: 8, channels: 3, background } })
      .jpeg()
      .toBuffer();
  return { renderScene: swatch('navy'), renderItemPicture: swatch('orange') };
});

const NEXT_FRIDAY = '2027-01-15';
let stack;

async function signIn(mailbox, provider = 'google') {
  const { exchange } = await visitProvider(stack, provider, testLogin(mailbox));
  return createClient(stack.url, (await bodyOf(exchange())).token);
}

async function slotsAt({ name }) {
  const guest = await signIn('guest30');
  const { id } = (await guest.list('/venues')).find((venue) => venue.name === name);
  const slots = await guest.list(`/venues/${id}/slots?date=${NEXT_FRIDAY}`);
  return new Map(
    slots.map(({ startsAt, full }) => [startsAt.slice(11, 16), full ? 'full' : 'free']),
  );
}

beforeAll(async () => {
  stack = await startStack();
  // In this machine's zone, and just past midnight, when "today so far" is at its shortest.
  stack.clock.set('2027-01-12T00:01');

  // A first run is cut short, so every test also shows that the next one recovers.
  const interrupted = fillOnce(stack.context.db, async () => {
    await openVenues(stack.context);
    throw new Error('Interrupted');
  });
  await expect(interrupted).rejects.toThrow('Interrupted');
  await seedDatabase(stack.context);
});
afterAll(() => stack?.stop());

test.each(['google', 'apple'])(
  'the guests sign in with %s and hold 30.00 and 10.00',
  async (provider) => {
    const walletOf = async (mailbox) => bodyOf((await signIn(mailbox, provider)).get('/wallet'));
    expect(await walletOf('guest30')).toMatchObject({ balanceMinor: 3000 });
    expect(await walletOf('guest10')).toMatchObject({ balanceMinor: 1000 });
  },
);

test('the demo table opens a menu with a plain 12.00 Negroni and one sold-out item', async () => {
  const guest = await signIn('guest30');
  const { table, venue } = await bodyOf(
    guest.post('/tables/resolve', { code: tableQrText(DEMO_TABLE.qrCode) }),
  );
  const menu = await bodyOf(guest.get(`/menu/${venue.id}`));
  const items = menu.categories.flatMap((category) => category.items);

  expect(table.label).toBe('T1');
  expect(menu.venue).toMatchObject({ name: DEMO_VENUE.name, openNow: true, closesAt: null });
  expect(items[0]).toMatchObject({ name: 'Negroni', priceMinor: 1200, optionGroups: [] });
  expect(items.filter((item) => !item.available)).toHaveLength(1);
});

test('twelve venues, with the demo venue at the top of Trending', async () => {
  const guest = await signIn('guest30');
  expect(await guest.list('/venues')).toHaveLength(12);
  const trending = await guest.list('/venues/trending');
  expect(trending.length).toBeGreaterThan(5);
  expect(trending[0].name).toBe(DEMO_VENUE.name);
});

test('one venue opens at 18:00, and another is full on Friday at 20:00', async () => {
  const evening = [...(await slotsAt(EVENING_VENUE)).keys()];
  expect([evening[0], evening.at(-1)]).toEqual(['18:00', '01:30']);
  const tiny = await slotsAt(TINY_VENUE);
  expect([tiny.get('20:00'), tiny.get('22:00')]).toEqual(['full', 'free']);
});

test('the regular has a history', async () => {
  const regular = await signIn('regular');
  const entries = (await regular.list('/wallet/transactions')).map(
    ({ type, status }) => `${type} ${status}`,
  );
  expect(new Set(entries)).toEqual(
    new Set(['topup succeeded', 'topup failed', 'payment succeeded', 'refund succeeded']),
  );
  expect(await regular.list('/favourites')).toHaveLength(3);
});

test('staff find a week of takings and no open order, until a rush; the books balance', async () => {
  const staff = await signIn('staff');
  const { nights } = await bodyOf(staff.get('/staff/takings'));
  expect(nights.filter((night) => night.netMinor > 0)).toHaveLength(7);
  const bookings = await staff.list('/staff/reservations');
  expect(new Set(bookings.map(({ status }) => status))).toEqual(new Set(['confirmed', 'pending']));
  expect(await staff.list('/staff/orders')).toEqual([]);

  await seedRush(stack.context);
  const queue = await staff.list('/staff/orders');
  expect(queue).toHaveLength(40);
  expect(new Set(queue.map((order) => order.status)).size).toBe(3);
  expect(await runAudit(stack.context)).toEqual([]);
});

test('a later start restores a missing picture and adds nothing', async () => {
  const countOrders = () => stack.sql('select count(*) from orders');
  const before = await countOrders();
  const [{ cover_key: key }] = await stack.sql('select cover_key from venues limit 1');
  await rm(join(stack.environment.MEDIA_DIR, objectNameOf(key)));

  await seedDatabase(stack.context);
  expect((await stack.nobody.get(`/media/${key}`)).status).toBe(200);
  expect(await countOrders()).toEqual(before);
});
