import sharp from 'sharp';
import { uniqueEmail } from '../support/people';
import { expect, test } from './support/fixtures';
import { atTheBar, withoutSockets } from './support/scenes';
import {
  button,
  closeSheet,
  dialog,
  field,
  group,
  heading,
  orderStatus,
  storedOnDevice,
  tab,
  text,
} from './support/steps';

async function continueWith(page, provider, email) {
  const [issuer] = await Promise.all([
    page.waitForEvent('popup'),
    button(page, `Continue with ${provider}`).click(),
  ]);
  await issuer.getByRole('button', { name: email }).click({ noWaitAfter: true });
}

async function pickPhoto(page, buffer) {
  await button(page, 'Change your photo').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose from gallery').click(),
  ]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

for (const provider of ['Google', 'Apple']) {
  test(`a first sign-in with ${provider} goes straight to Discover`, async ({ openApp }) => {
    const page = await openApp();
    await continueWith(page, provider, 'guest30@bluehour.test');
    await expect(heading(page, 'Discover')).toBeVisible();
    await tab(page, 'Profile').click();
    await expect(button(page, 'Name Guest Thirty')).toBeVisible();
  });
}

test('a social sign-in joins an existing account only after our own code', async ({
  stack,
  openApp,
}) => {
  const { email } = await stack.guest({ email: 'guest10@bluehour.test', balance: 1000 });
  const page = await openApp();
  await continueWith(page, 'Google', email);
  await expect(text(page, 'Confirm your email first')).toBeVisible();
  await button(page, 'Email me a code').click();

  const code = await stack.codeSentTo(email);
  await field(page, 'Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is not right');
  await field(page, 'Six-digit code').fill(code);
  await tab(page, 'Wallet').click();
  await expect(group(page, 'Balance')).toContainText('€10.00');
});

test('name, phone and email can be changed', async ({ stack, openApp }) => {
  const guest = await stack.guest();
  const page = await openApp(guest);
  await tab(page, 'Profile').click();
  await button(page, /^Name /).click();
  await field(page, 'Name').fill('Night Owl');
  await field(page, 'Phone (optional)').fill('call me');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a valid phone number');
  await field(page, 'Phone (optional)').fill('+43 660 1234567');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();

  const email = uniqueEmail();
  await button(page, /^Email /).click();
  await field(page, 'New email').fill(email);
  await button(page, 'Email me a code').click();
  await field(page, 'Six-digit code').fill(await stack.codeSentTo(email));
  await expect(button(page, `Email ${email}`)).toBeVisible();
  expect((await guest.get('/me')).body).toMatchObject({
    displayName: 'Night Owl',
    phone: '+43 660 1234567',
    email,
  });
});

test('a 12-megapixel photo becomes an upright avatar, which a failed upload keeps', async ({
  stack,
  openApp,
}) => {
  // Stored on its side, as phones do: the white half is at the top once it is turned upright.
  const photo = await sharp({
    create: { width: 2000, height: 3000, channels: 3, background: 'white' },
  })
    .extend({ right: 2000, background: 'black' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const guest = await stack.guest();
  const avatarKey = async () => (await guest.get('/me')).body.avatarKey;
  const page = await openApp(guest);
  await tab(page, 'Profile').click();
  await pickPhoto(page, photo);
  await expect.poll(avatarKey).not.toBeNull();

  const key = await avatarKey();
  const { data, info } = await sharp((await guest.get(`/media/${key}`)).body)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(info).toMatchObject({ width: 512, height: 512 });
  expect(
    [data.at(0), data.at(511), data.at(-512), data.at(-1)].map((shade) => shade > 128),
  ).toEqual([true, true, false, false]);

  await pickPhoto(page, Buffer.from('not a photo'));
  await expect(page.getByRole('alert')).toContainText('not a photo that we can read');
  await page.route('**/me/avatar', (route) => route.abort());
  await pickPhoto(page, photo);
  await expect(page.getByRole('alert')).toContainText('Bluehour cannot be reached');
  await expect(button(page, 'Change your photo').locator('img')).toHaveAttribute(
    'src',
    new RegExp(key),
  );
});

test('deleting an account explains each thing that blocks it', async ({ stack, openApp }) => {
  const { guest, order } = await atTheBar(stack);
  await order();
  await guest.startTopUp(500);
  const page = await openApp(guest);
  await tab(page, 'Profile').click();
  await button(page, 'Delete account').click();
  await button(page, 'Yes, delete').click();
  await expect(dialog(page, 'Before you can delete')).toContainText(
    /€18\.00.*support@bluehour\.test.*is still open.*top-up is still pending/,
  );
  await closeSheet(page);
});

test('a deleted account leaves nothing on the device', async ({ stack, openApp }) => {
  const guest = await stack.guest();
  const page = await openApp(guest);
  await tab(page, 'Profile').click();
  await button(page, 'Delete account').click();
  await button(page, 'Yes, delete').click();
  await expect(field(page, 'Email')).toBeVisible();
  expect(await storedOnDevice(page)).toBe('{}');
  expect((await guest.get('/me')).status).toBe(401);
});

test('a session that has ended returns to Sign in, with the cache erased', async ({
  stack,
  openApp,
}) => {
  const page = await openApp(await stack.guest({ balance: 3000 }));
  await tab(page, 'Bookings').click();
  await stack.sql('delete from sessions');
  await expect(field(page, 'Email')).toBeVisible();
  expect(await storedOnDevice(page)).toBe('{}');
});

test('without push, polling still brings a banner, and the bell lists it', async ({
  stack,
  openApp,
}) => {
  const { guest, staff, order } = await atTheBar(stack);
  const { id, reference } = await order();
  const page = await openApp(guest, withoutSockets);
  await button(page, /Track$/).waitFor();
  await expect.poll(() => stack.logLines.map(({ route }) => route)).toContain('GET /notices');
  for (const status of ['accepted', 'preparing'])
    await staff.post(`/staff/orders/${id}/status`, { status });
  await expect(text(page, `Order ${reference}: preparing`)).toBeVisible();
  await button(page, 'Dismiss').click();

  await button(page, 'Notices, 2 unread').click();
  await button(page, /: accepted/).click();
  await expect(orderStatus(page)).toHaveText('Preparing');
  await button(page, 'Back').click();
  await button(page, 'Mark all read').click();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
});
