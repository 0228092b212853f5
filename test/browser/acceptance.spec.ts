import { uniqueEmail } from '../support/people';
import { expect, test } from './support/fixtures';
import { inspectAt } from './support/inspect';
import { atTheBar, beforeTheEvening, openReserveForm, withoutSockets } from './support/scenes';
import {
  button,
  field,
  fillCart,
  group,
  heading,
  orderStatus,
  payByCard,
  radio,
  signInByEmail,
  tab,
  text,
  waitUntilCached,
} from './support/steps';

test('check 1: a new account has an empty wallet', async ({ stack, openApp }) => {
  const page = await openApp();
  await signInByEmail(page, stack, uniqueEmail());
  await expect(heading(page, 'Discover')).toBeVisible();

  await tab(page, 'Wallet').click();
  await expect(group(page, 'Balance')).toContainText('€0.00');
  await expect(text(page, 'No transactions yet')).toBeVisible();
});

for (const { title, card, balance, entry } of [
  {
    title: 'check 2: a top-up by a good card is credited',
    card: 'Succeeds',
    balance: '€20.00',
    entry: 'Succeeded',
  },
  {
    title: 'check 3: a declined card credits nothing',
    card: 'Declined',
    balance: '€0.00',
    entry: 'Failed',
  },
]) {
  test(title, async ({ stack, openApp }) => {
    const page = await openApp(await stack.guest());
    const entries = button(page, /^Top-up /);
    await tab(page, 'Wallet').click();
    await button(page, 'Top up').click();
    await radio(page, '€20.00').click();

    stack.standIns.cards.webhooks.hold();
    await payByCard(page, card);
    await expect(entries).toContainText('Pending');
    await expect(group(page, 'Balance')).toContainText('€0.00');

    await stack.standIns.cards.webhooks.release('oldest-first');
    await expect(entries).toContainText(entry);
    await expect(entries).toHaveCount(1);
    await expect(group(page, 'Balance')).toContainText(balance);
  });
}

test('check 4: a favourite is in Profile, also after a restart', async ({ stack, openApp }) => {
  const { guest } = await atTheBar(stack);
  const page = await openApp(guest);
  await button(page, /The Lantern/).click();
  await button(page, 'Add The Lantern to favourites').click();
  await button(page, 'Back').click();
  await tab(page, 'Profile').click();
  await expect(group(page, 'Favourites')).toContainText('The Lantern');

  await page.reload();
  await tab(page, 'Profile').click();
  await expect(group(page, 'Favourites')).toContainText('The Lantern');
  expect((await guest.get('/favourites')).body.items).toHaveLength(1);
});

for (const timezoneId of ['Europe/Vienna', 'America/New_York']) {
  test(`check 5: only opening hours can be reserved, from ${timezoneId}`, async ({
    stack,
    openApp,
  }) => {
    const { guest } = await beforeTheEvening(stack);
    const page = await openApp(guest, { timezoneId });
    await openReserveForm(page);
    await expect(radio(page, '17:00')).toHaveCount(0);
    await expect(radio(page, '01:30 Sat 16 Jan')).toBeVisible();

    await radio(page, '20:00').click();
    await button(page, 'Add one guest').click({ clickCount: 2 });
    await field(page, 'Note (optional)').fill('By the window');
    await button(page, 'Confirm').click();

    await expect(heading(page, 'My bookings')).toBeVisible();
    await expect(button(page, /Pending Fri 15 Jan 20:00 4 guests “By the window”/)).toBeVisible();
    expect(await stack.sql('select starts_at from reservations')).toEqual([
      { starts_at: new Date('2027-01-15T19:00:00Z') },
    ]);
  });
}

test('check 6: staff confirm a booking, and the guest gets a push notice', async ({
  stack,
  openApp,
}) => {
  const { guest, staff, request } = await beforeTheEvening(stack);
  await request();
  // With the notice list out of reach, a banner can only have come by push.
  const guestPage = await openApp(guest, {
    beforeLoad: (page) =>
      page.route('**/notices', (route) =>
        route.fulfill({ json: { items: [], nextCursor: null, unread: 0 } }),
      ),
  });
  await tab(guestPage, 'Bookings').click();
  await expect(button(guestPage, /Pending/)).toBeVisible();
  await expect
    .poll(() =>
      stack.sql('select from profiles where id = $1 and push_token is not null', [guest.id]),
    )
    .toHaveLength(1);

  const staffPage = await openApp(staff);
  await tab(staffPage, 'Bookings').click();
  await button(staffPage, 'Confirm').click();

  await button(guestPage, /^Booking confirmed The Lantern, Fri 15 Jan, 20:00/).click();
  await expect(guestPage.getByRole('dialog', { name: 'Your booking' })).toContainText('Confirmed');
  expect(stack.standIns.push.notices.map(({ title }) => title)).toContain('Booking confirmed');
});

test('check 7: a table code opens its menu, and a random one does not', async ({
  stack,
  openApp,
  showToCamera,
}) => {
  const { venue, guest } = await atTheBar(stack);
  const page = await openApp(guest, { permissions: ['camera'] });
  await showToCamera(venue.tables.t4.code);
  await tab(page, 'Scan').click();
  await expect(button(page, 'Add Negroni')).toBeVisible();
  await expect(text(page, 'T4')).toBeVisible();

  await showToCamera('tbl:RANDOM77');
  await button(page, 'Back').click();
  await expect(page.getByRole('alert')).toContainText('Code not recognised');
  expect(
    stack.logLines
      .filter(({ route }) => route === 'POST /tables/resolve')
      .map(({ status }) => status),
  ).toEqual([200, 404]);
});

test('check 8: a low balance disables Pay and offers Top up', async ({ stack, openApp }) => {
  const { venue, guest } = await atTheBar(stack, { balance: 1000 });
  const page = await openApp(guest);
  await fillCart(page, venue.tables.t4);
  await expect(text(page, '€2.00 short')).toBeVisible();
  await expect(button(page, 'Pay €12.00')).toBeDisabled();

  await button(page, 'Top up').click();
  await expect(field(page, 'Amount in EUR')).toHaveValue('5.00');
  stack.standIns.cards.webhooks.hold();
  await payByCard(page, 'Succeeds');
  await inspectAt(text(page, 'A top-up of €5.00 is pending'), 'checkout, top-up pending');
  await stack.standIns.cards.webhooks.release('oldest-first');
  await expect(button(page, 'Pay €12.00')).toBeEnabled();
});

test('check 9: Pay debits the wallet and places the order', async ({ stack, openApp }) => {
  const { venue, guest } = await atTheBar(stack);
  const page = await openApp(guest);
  await fillCart(page, venue.tables.t4);
  await button(page, 'Pay €12.00').click();
  await expect(orderStatus(page)).toHaveText('Placed');

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await tab(page, 'Wallet').click();
  await expect(group(page, 'Balance')).toContainText('€18.00');
});

for (const [how, options] of [
  ['by socket', {}],
  ['with the socket blocked', withoutSockets],
]) {
  test(`check 10: tracking follows the bar within 5 seconds, ${how}`, async ({
    stack,
    openApp,
  }) => {
    const { guest, staff, order } = await atTheBar(stack);
    await order();
    const [guestPage, staffPage] = await Promise.all([
      openApp(guest, options),
      openApp(staff, options),
    ]);
    await button(guestPage, /Track$/).click();
    await expect(orderStatus(guestPage)).toHaveText('Placed');

    await button(staffPage, 'Accept').click();
    await button(staffPage, 'Start preparing').click();
    await expect(orderStatus(guestPage)).toHaveText('Preparing', { timeout: 5_000 });

    await button(staffPage, 'Mark served').click();
    await expect(orderStatus(guestPage)).toHaveText('Served');
    await expect(guestPage.getByRole('listitem').last()).toContainText(/by Bar Staff\d\d:\d\d/);
  });
}

test('check 11: a staff cancellation refunds the guest', async ({ stack, openApp }) => {
  const { guest, staff, order } = await atTheBar(stack);
  await order();
  const [guestPage, staffPage] = await Promise.all([openApp(guest), openApp(staff)]);
  await tab(guestPage, 'Wallet').click();
  await expect(group(guestPage, 'Balance')).toContainText('€18.00');

  await button(staffPage, 'Accept').click();
  await button(staffPage, 'Start preparing').waitFor();
  await button(staffPage, 'Cancel').click();
  await button(staffPage, 'Cancel and refund').click();
  await expect(staffPage.getByRole('alert')).toHaveText('Pick or type a reason');
  await radio(staffPage, 'Sold out').click();
  await button(staffPage, 'Cancel and refund').click();

  await expect(group(guestPage, 'Balance')).toContainText('€30.00');
  await button(guestPage, /^Refund The Lantern .* \+€12\.00$/).click();
  await button(guestPage, /^View order/).click();
  await expect(text(guestPage, 'Reason: Sold out')).toBeVisible();
});

test('check 12: offline, the wallet shows its cached balance and cannot be topped up', async ({
  stack,
  openApp,
}) => {
  const page = await openApp(await stack.guest({ balance: 3000 }));
  await waitUntilCached(page, 'balanceMinor');
  await page.context().setOffline(true);

  await tab(page, 'Wallet').click();
  await expect(text(page, 'Offline')).toBeVisible();
  await expect(group(page, 'Balance')).toContainText('€30.00');
  await expect(button(page, 'Top up')).toBeDisabled();
});
