import { beforeEach, describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { atOnce, outcomeOf, tally } from '../support/races';
import { refundLine } from '../support/service';
import { friday } from '../support/times';
import { stackForFile } from '../support/stack-for-file';
import { lineOf } from '../support/venues';

const stack = stackForFile();
const sameKey = { key: 'one-tap' };
let bar, guest;

beforeEach(async () => {
  [bar, guest] = await Promise.all([stack.venue(), stack.guest({ balance: 3000 })]);
});

async function twentyTimesAtOnce(send) {
  const replies = await atOnce(20, send);
  expect(tally(replies)).toEqual({ 201: 20 });
  for (const { body } of replies) expect(body).toEqual(replies[0].body);
  return replies[0].body;
}

async function colasToRefund() {
  const staff = await stack.staff(bar);
  const order = await bodyOf(guest.post('/orders', bar.order([lineOf(bar.items.cola, 5)])));
  return (qty) => refundLine(staff, order, qty, sameKey);
}

describe('one key sent twenty times at once', () => {
  test.each([
    ['leaves one order', 0],
    ['leaves one order when that order empties the wallet', 1800],
  ])('%s', async (_, tipMinor) => {
    const order = await twentyTimesAtOnce(() =>
      guest.post('/orders', bar.order(undefined, { tipMinor }), sameKey),
    );
    expect(await guest.list('/orders')).toEqual([order]);
    expect(await guest.balance()).toBe(1800 - tipMinor);
  });

  test('leaves one top-up', async () => {
    await twentyTimesAtOnce(() => guest.post('/wallet/topups', { amountMinor: 2000 }, sameKey));
    expect(await guest.list('/wallet/transactions')).toMatchObject([
      { status: 'pending', amountMinor: 2000 },
      { status: 'succeeded', amountMinor: 3000 },
    ]);
  });

  test('leaves one reservation', async () => {
    const booking = await twentyTimesAtOnce(() => guest.reserve(bar, friday('20:00'), {}, sameKey));
    expect(await guest.list('/reservations')).toEqual([booking]);
  });

  test('leaves one refund', async () => {
    const refund = await colasToRefund();
    const order = await twentyTimesAtOnce(() => refund(1));
    expect(order.refunds).toHaveLength(1);
    expect(await guest.balance()).toBe(1400);
  });
});

describe('a payment whose reply was lost', () => {
  test('sent again, leaves one order and 18.00', async () => {
    const first = await bodyOf(guest.post('/orders', bar.order(), sameKey));
    expect(await bodyOf(guest.post('/orders', bar.order(), sameKey))).toEqual(first);
    expect(await guest.list('/orders')).toHaveLength(1);
    expect(await guest.balance()).toBe(1800);
  });

  test.each([
    ['the price has changed', 'update menu_items set price_minor = 1'],
    ['the venue has closed', `update venues set opening_hours = '{"mon": ["18:00", "19:00"]}'`],
    ['the table code was replaced', 'update tables set qr_code = default'],
  ])('still gets its order when %s since', async (_, change) => {
    const { id } = await bodyOf(guest.post('/orders', bar.order(), sameKey));
    await stack.sql(change);
    expect((await guest.post('/orders', bar.order(), sameKey)).body.id).toBe(id);
  });

  test('is found by its key, by its own guest alone', async () => {
    const stranger = await stack.guest();
    await guest.post('/orders', bar.order());
    const order = await bodyOf(guest.post('/orders', bar.order(), sameKey));

    expect(await guest.list('/orders?idempotencyKey=one-tap')).toEqual([order]);
    expect(await stranger.list('/orders?idempotencyKey=one-tap')).toEqual([]);
  });
});

describe('the same key with another body', () => {
  test('is refused for an order, naming the order that holds it', async () => {
    const { id } = await bodyOf(guest.post('/orders', bar.order(), sameKey));
    expect(await guest.post('/orders', bar.order([lineOf(bar.items.cola)]), sameKey)).toMatchObject(
      { status: 422, body: { details: { orderId: id } } },
    );
    expect(await guest.balance()).toBe(1800);
  });

  test('is refused for a top-up, a reservation and a refund', async () => {
    const senders = [
      (size) => guest.post('/wallet/topups', { amountMinor: size * 1000 }, sameKey),
      (partySize) => guest.reserve(bar, friday('20:00'), { partySize }, sameKey),
      await colasToRefund(),
    ];
    for (const send of senders)
      expect(tally(await Promise.all([send(1), send(2)]))).toEqual({ 201: 1, key_reused: 1 });
  });
});

test('a refusal stores nothing, so its key still works', async () => {
  const round = bar.order([lineOf(bar.items.negroni, 3)]);
  expect(outcomeOf(await guest.post('/orders', round, sameKey))).toBe('low_balance');
  await guest.topUp(600);
  expect(outcomeOf(await guest.post('/orders', round, sameKey))).toBe(201);
});

test('two guests may use the same key', async () => {
  const other = await stack.guest({ balance: 3000 });
  for (const each of [guest, other]) {
    await bodyOf(each.post('/orders', bar.order(), sameKey));
    expect(await each.balance()).toBe(1800);
  }
});

test('paying without a key is refused', async () => {
  expect(outcomeOf(await guest.post('/orders', bar.order(), { key: '' }))).toBe('invalid_input');
});
