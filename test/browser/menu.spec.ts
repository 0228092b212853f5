import { lineOf } from '../support/venues';
import { expect, test } from './support/fixtures';
import { atTheBar } from './support/scenes';
import {
  button,
  dialog,
  field,
  fillCart,
  group,
  heading,
  orderStatus,
  radio,
  tab,
  text,
  typeTableCode,
} from './support/steps';

test('options, a note and a tip reach the receipt and the bar', async ({ stack, openApp }) => {
  const { venue, guest, staff } = await atTheBar(stack);
  await stack.sql(
    `update menu_items set allergens = '{Nuts}', diet_labels = '{Vegan}', age_restricted = true where name = 'Gin'`,
  );
  const page = await openApp(guest);
  await typeTableCode(page, venue.tables.t4.qrCode);

  await button(page, 'Add Gin').click();
  await expect(dialog(page, 'Gin')).toContainText(/Vegan.*Allergens: Nuts/);
  await radio(page, 'Double +€3.00').click();
  await button(dialog(page, 'Gin'), 'Add one Gin').click();
  await button(page, 'Add for €22.00').click();
  await button(page, /^View cart/).click();

  await expect(text(page, /^ID may be checked/)).toBeVisible();
  await expect(radio(page, 'No tip')).toBeChecked();
  await radio(page, '10% €2.20').click();
  await field(page, 'Note for the bar (optional)').fill('<b>No ice</b>');
  await button(page, 'Pay €24.20').click();
  await expect(group(page, 'Receipt')).toContainText(/2 × Gin€22\.00Double.*Tip€2\.20Total€24\.20/);

  const card = group(await openApp(staff), /^Order [A-Z]\d{3}$/);
  await expect(card).toContainText(/T4.*0 min.*Table Guest.*2×GinDouble<b>No ice<\/b>/);
});

test('the menu can be searched, and its chips follow the scroll', async ({ stack, openApp }) => {
  const { venue, guest } = await atTheBar(stack);
  await stack.sql(
    `with category as (insert into menu_categories (venue_id, name, sort_order) values ($1, 'Rosé', 1), ($1, 'Rum', 2) returning id, name)
     insert into menu_items (category_id, name, price_minor) select id, name || ' no. ' || n, 900 from category, generate_series(10, 30) n`,
    [venue.id],
  );
  const page = await openApp(guest);
  await typeTableCode(page, venue.tables.t4.qrCode);
  await expect(group(page, 'Stout')).toContainText('Sold out');

  await group(page, 'Cola').hover();
  await page.mouse.wheel(0, 900);
  await expect(radio(page, 'Rosé')).toBeChecked();
  await radio(page, 'Rum').click();
  await expect(heading(page, 'Rum')).toBeInViewport();

  await page.getByRole('searchbox').fill('rose 17');
  await expect(button(page, /^Add /)).toHaveCount(1);
  await expect(button(page, 'Add Rosé no. 17')).toBeInViewport();
});

test('a second round is two taps', async ({ stack, openApp }) => {
  const { venue, guest } = await atTheBar(stack);
  const page = await openApp(guest);
  await fillCart(page, venue.tables.t4);
  await button(page, 'Pay €12.00').click();

  await button(page, 'Same again').click();
  await button(page, 'Pay €12.00').click();
  await expect(orderStatus(page)).toHaveText('Placed');
  expect(await guest.balance()).toBe(600);
});

test('"Same again" uses today\'s prices and names what is gone', async ({ stack, openApp }) => {
  const { venue, guest, order } = await atTheBar(stack, { balance: 6000 });
  const spritz = await venue.addItem('Spritz', 700);
  await order([venue.items.negroni, venue.items.cola, spritz].map((item) => lineOf(item)));
  await stack.sql(`update menu_items set available = false where name = 'Spritz'`);
  await stack.sql(`update menu_items set price_minor = 450 where name = 'Cola'`);

  const page = await openApp(guest);
  await typeTableCode(page, venue.tables.t4.qrCode);
  await button(page, 'Same again').click();
  await expect(text(page, 'Not available now: Spritz')).toBeVisible();
  await expect(button(page, 'Pay €16.50')).toBeEnabled();
});

test('guests see an item sold out and back, and ordering paused', async ({ stack, openApp }) => {
  const { venue, guest, staff } = await atTheBar(stack);
  const [guestPage, staffPage] = await Promise.all([openApp(guest), openApp(staff)]);
  await typeTableCode(guestPage, venue.tables.t4.qrCode);
  await tab(staffPage, 'Menu').click();

  await button(staffPage, 'Mark sold out: Cola').click();
  await expect(group(guestPage, 'Cola')).toContainText('Sold out');
  await button(staffPage, 'Back on sale: Cola').click();
  await button(guestPage, 'Add Cola').click();

  await button(staffPage, 'Pause').click();
  await radio(staffPage, 'Back in 10 minutes').click();
  await button(staffPage, 'Pause ordering').click();
  await expect(text(guestPage, 'Back in 10 minutes')).toBeVisible();
  await button(guestPage, /^View cart/).click();
  await expect(button(guestPage, 'Pay €4.00')).toBeDisabled();

  await button(staffPage, 'Resume').click();
  await expect(button(guestPage, 'Pay €4.00')).toBeEnabled();
});
