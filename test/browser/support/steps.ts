import { expect } from '@playwright/test';

// Hidden tabs stay in the page, so everything is found by role, or filtered to what is on show.

const byRole = (role) => (scope, name?) => scope.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const checkbox = byRole('checkbox');
export const dialog = byRole('dialog');
export const field = byRole('textbox');
export const group = byRole('group');
export const heading = byRole('heading');
export const radio = byRole('radio');
export const tab = (page, name) => page.getByRole('tab', { name: new RegExp(`^${name}`) });

export const text = (scope, content) =>
  scope
    .getByText(content, { exact: true })
    .filter({ visible: true })
    .locator('xpath=self::*[not(ancestor::*[@aria-hidden="true"])]');

export const orderStatus = (page) =>
  page.getByRole('status', { name: 'Order status' }).getByRole('heading');

export async function closeSheet(page) {
  await button(page, 'Close').click();
  await expect(dialog(page)).toHaveCount(0);
}

/** Without the camera's permission, the Scan tab opens on its field for typing. */
export async function typeTableCode(page, code) {
  await tab(page, 'Scan').click();
  await field(page, 'Table code').fill(code);
  await button(page, 'Continue').click();
}

export async function fillCart(page, table, itemNames = ['Negroni']) {
  await typeTableCode(page, table.qrCode);
  for (const name of itemNames) await button(page, `Add ${name}`).click();
  await button(page, /^View cart/).click();
}

/** From the open top-up sheet through the processor's page, which must close itself. */
export async function payByCard(page, cardButton) {
  const opening = page.waitForEvent('popup');
  await button(page, /^Top up .* by card$/).click();
  const checkout = await opening;
  const closing = checkout.waitForEvent('close');
  await checkout.getByRole('button', { name: cardButton }).click({ noWaitAfter: true });
  await closing;
}

export const storedOnDevice = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

export async function waitUntilCached(page, ...fragments) {
  for (const fragment of fragments)
    await expect.poll(() => storedOnDevice(page)).toContain(fragment);
}

export async function signInByEmail(page, stack, email) {
  await field(page, 'Email').fill(email);
  await button(page, 'Email me a code').click();
  await field(page, 'Six-digit code').fill(await stack.codeSentTo(email));
}

export async function signOut(page) {
  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await button(page, 'Yes, sign out').click();
  await field(page, 'Email').waitFor();
}
