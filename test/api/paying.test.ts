import { beforeEach, describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { atOnce, outcomeOf, tally } from '../support/races';
import { saturday } from '../support/times';
import { stackForFile } from '../support/stack-for-file';
import { EVENINGS, lineOf } from '../support/venues';

const stack = stackForFile();
let bar, guest;

beforeEach(async () => {
  [bar, guest] = await Promise.all([stack.venue(), stack.guest({ balance: 3000 })]);
});

const ginLine = (unitPriceMinor, ...sizes) => ({
  ...lineOf(bar.items.gin),
  unitPriceMinor,
  options: sizes.map((name) => ({ group: 'Size', name })),
});

async function expectRefusal(request, error) {
  expect((await guest.post('/orders', request)).body).toMatchObject(error);
  expect(await guest.balance()).toBe(3000);
  expect(await guest.list('/orders')).toEqual([]);
}

const expectMenuChanged = (lines, changes) =>
  expectRefusal(bar.order(lines), {
    code: 'menu_changed',
    message: 'Menu changed, review cart',
    details: { lines: changes },
  });

test('paying 12.00 from 30.00 leaves 18.00, a placed order and a payment entry', async () => {
  const order = await bodyOf(guest.post('/orders', bar.order()));

  expect(order).toMatchObject({ status: 'placed', totalMinor: 1200, tableLabel: 'T4' });
  expect(order.reference).toMatch(/^[A-Z]\d{3}$/);
  expect(await bodyOf(guest.get(`/orders/${order.id}`))).toEqual(order);
  expect(await guest.balance()).toBe(1800);
  expect(await guest.list('/wallet/transactions')).toMatchObject([
    { type: 'payment', status: 'succeeded', amountMinor: -1200, orderId: order.id },
    { type: 'topup' },
  ]);
});

test('options and the tip are part of the total, and lines keep what was sold', async () => {
  const request = bar.order([ginLine(1100, 'Double'), lineOf(bar.items.cola, 2)], {
    tipMinor: 150,
    note: ' No ice ',
  });
  const { id } = await bodyOf(guest.post('/orders', request));
  await stack.sql(
    `update menu_items set name = 'Rum', price_minor = 1, option_groups = '[]' where id = $1`,
    [bar.items.gin.id],
  );

  expect(await bodyOf(guest.get(`/orders/${id}`))).toMatchObject({
    totalMinor: 2050,
    tipMinor: 150,
    note: 'No ice',
    lines: [
      { nameSnapshot: 'Gin', unitPriceMinor: 1100, options: [{ name: 'Double', priceMinor: 300 }] },
      { nameSnapshot: 'Cola', qty: 2 },
    ],
  });
  expect(await guest.balance()).toBe(950);
});

test('the last cent can be spent, and not one more', async () => {
  await expectRefusal(bar.order(undefined, { tipMinor: 1801 }), { code: 'low_balance' });
  await bodyOf(guest.post('/orders', bar.order(undefined, { tipMinor: 1800 })));
  expect(await guest.balance()).toBe(0);
});

test('a free order can be placed and cancelled', async () => {
  const water = await bar.addItem('Tap water', 0);
  const { id } = await bodyOf(guest.post('/orders', bar.order([lineOf(water)])));
  expect((await guest.post(`/orders/${id}/cancel`)).body.status).toBe('cancelled');
  expect(await guest.balance()).toBe(3000);
});

describe('no simultaneous debit is lost', () => {
  test.each([
    ['three', 3],
    ['fifty', 50],
  ])('%s simultaneous 12.00 orders against 30.00 leave two orders and 6.00', async (_, count) => {
    const replies = await atOnce(count, () => guest.post('/orders', bar.order()));

    expect(tally(replies)).toEqual({ 201: 2, low_balance: count - 2 });
    expect(await guest.balance()).toBe(600);
    expect(await guest.list('/orders')).toHaveLength(2);
    expect(await guest.list('/wallet/transactions')).toHaveLength(3);
  });
});

describe('a menu that has changed', () => {
  test('an item that sells out before Pay no longer sells', async () => {
    const { cola, negroni } = bar.items;
    await stack.sql('update menu_items set available = false where id = $1', [negroni.id]);
    await expectMenuChanged(
      [lineOf(cola), lineOf(negroni)],
      [{ index: 1, menuItemId: negroni.id, change: 'unavailable' }],
    );
  });

  test.each([1300, 1100])('a price changed by plain SQL to %i is refused', async (price) => {
    const { negroni } = bar.items;
    await stack.sql('update menu_items set price_minor = $2 where id = $1', [negroni.id, price]);
    await expectMenuChanged([lineOf(negroni)], [{ change: 'price', unitPriceMinor: price }]);
  });

  test('an option price changed by plain SQL is refused', async () => {
    await stack.sql(
      `update menu_items set option_groups = jsonb_set(option_groups, '{0,options,1,priceMinor}', '350') where id = $1`,
      [bar.items.gin.id],
    );
    await expectMenuChanged([ginLine(1100, 'Double')], [{ change: 'price', unitPriceMinor: 1150 }]);
  });

  test('options that are missing, unknown, doubled or too many are refused', async () => {
    const lines = [
      ginLine(800),
      ginLine(800, 'Triple'),
      ginLine(800, 'Single', 'Single'),
      ginLine(1100, 'Single', 'Double'),
    ];
    await expectMenuChanged(lines, Array(4).fill({ change: 'options' }));
  });

  test("a retired item, and another venue's, are not on sale", async () => {
    const other = await stack.venue();
    const retired = await bar.addItem('Mulled wine', 500, { retired: true });
    await expectMenuChanged(
      [lineOf(retired), lineOf(other.items.cola)],
      Array(2).fill({ change: 'unavailable' }),
    );
  });
});

describe('when a venue takes orders', () => {
  test('a cart filled at 01:58 is refused at 02:01, saying when the venue opens', async () => {
    const evenings = await stack.venue(EVENINGS);
    stack.clock.set(saturday('01:58'));
    expect((await guest.get(`/menu/${evenings.id}`)).body.venue.openNow).toBe(true);

    stack.clock.set(saturday('02:01'));
    await expectRefusal(evenings.order(), {
      code: 'venue_closed',
      message: 'The Lantern is closed. Opens Saturday 18:00.',
    });
    expect((await guest.get(`/menu/${evenings.id}`)).body.categories).toHaveLength(1);
  });

  test('a venue that lists no hours takes orders', async () => {
    const unlisted = await stack.venue({ opening_hours: {} });
    expect(outcomeOf(await guest.post('/orders', unlisted.order()))).toBe(201);
  });

  test("a pause refuses payment with the staff's message, until it ends", async () => {
    const staff = await stack.staff(bar);
    await staff.put('/staff/ordering', { paused: true, message: 'Back in ten minutes.' });
    await expectRefusal(bar.order(), {
      code: 'ordering_paused',
      message: 'Ordering is paused. Back in ten minutes.',
    });

    await staff.put('/staff/ordering', { paused: false });
    expect(outcomeOf(await guest.post('/orders', bar.order()))).toBe(201);
  });
});

describe('tables', () => {
  test('after scanning T9 the second order goes there, and the first stays at T4', async () => {
    await guest.post('/orders', bar.order());
    await guest.post('/orders', bar.order(undefined, { tableCode: bar.tables.t9.code }));
    expect(await guest.list('/orders')).toMatchObject([{ tableLabel: 'T9' }, { tableLabel: 'T4' }]);
  });

  test('six guests pay at T4: staff see six orders, and each guest one', async () => {
    const staff = await stack.staff(bar);
    const guests = await atOnce(6, () => stack.guest({ balance: 1200 }));
    const orders = await atOnce(6, (index) => bodyOf(guests[index].post('/orders', bar.order())));

    expect(await staff.list('/staff/orders')).toHaveLength(6);
    expect(new Set(orders.map(({ reference }) => reference)).size).toBe(6);
    for (const [index, each] of guests.entries())
      expect(await each.list('/orders')).toEqual([orders[index]]);
  });

  test('replacing a leaked code stops it at once', async () => {
    await stack.sql('update tables set qr_code = default where id = $1', [bar.tables.t4.id]);
    await expectRefusal(bar.order(), { code: 'not_found', message: 'Code not recognised' });
  });
});
