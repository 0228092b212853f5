import { parseMoney } from '@bluehour/core/money';
import { beforeEach, expect, test } from 'vitest';
import { TEST_CARDS } from '../../dev/stand-ins/start-stand-ins';
import { bodyOf } from '../support/client';
import { outcomeOf } from '../support/races';
import { stackForFile } from '../support/stack-for-file';

const stack = stackForFile();
let guest, cards;

beforeEach(async () => {
  guest = await stack.guest();
  cards = stack.standIns.cards;
});

const history = () => guest.list('/wallet/transactions');

test('a new account has 0.00 and no transactions', async () => {
  expect(await bodyOf(guest.get('/wallet'))).toEqual({ balanceMinor: 0, currency: 'EUR' });
  expect(await history()).toEqual([]);
});

test('a top-up is pending until the card is charged, and then credited', async () => {
  const reference = await guest.startTopUp(2000);
  expect(await guest.balance()).toBe(0);
  expect(await history()).toMatchObject([{ status: 'pending', checkoutUrl: expect.any(String) }]);

  await cards.pay(reference);
  const [entry] = await history();
  expect(await guest.balance()).toBe(2000);
  expect(entry).toMatchObject({ type: 'topup', status: 'succeeded', checkoutUrl: null });
  expect(await bodyOf(guest.get(`/wallet/transactions/${entry.id}`))).toEqual(entry);
});

test('a declined card leaves a failed entry and no credit', async () => {
  await cards.pay(await guest.startTopUp(2000), TEST_CARDS.declined.number);
  expect(await guest.balance()).toBe(0);
  expect(await history()).toMatchObject([{ status: 'failed', reason: expect.any(String) }]);
});

test('amounts are not rounded: 19.99 and 19,99 pass; 4.99, 500.01 and 5.005 do not', async () => {
  const typed = (text) => parseMoney(text, stack.context.currency);
  for (const text of ['19.99', '19,99', '5', '500']) await guest.topUp(typed(text));

  for (const text of ['4.99', '500.01']) {
    expect(await guest.post('/wallet/topups', { amountMinor: typed(text) })).toMatchObject({
      status: 400,
      body: { message: 'Top up between €5.00 and €500.00' },
    });
  }
  expect(typed('5.005')).toBeNull();
  expect((await guest.post('/wallet/topups', { amountMinor: 500.5 })).status).toBe(400);
  expect(await guest.balance()).toBe(1999 + 1999 + 500 + 50_000);
});

test("the checkout's return address credits nothing", async () => {
  const reference = await guest.startTopUp(2000);
  const page = await guest.get(`/wallet/topups/return?payment_id=${reference}&status=succeeded`);

  expect(String(page.body)).toContain('window.close()');
  expect(await history()).toMatchObject([{ status: 'pending' }]);
});

test('a processor that is down leaves nothing pending, and the same key works later', async () => {
  const start = () => guest.post('/wallet/topups', { amountMinor: 2000 }, { key: 'one-tap' });
  cards.down = true;
  expect(outcomeOf(await start())).toBe('unavailable');
  expect(await history()).toEqual([]);

  cards.down = false;
  expect(outcomeOf(await start())).toBe(201);
});

test('a checkout whose opening the processor never acknowledged is found again', async () => {
  cards.createRepliesToLose = 1;
  await guest.topUp(2000);
  expect(await history()).toMatchObject([{ status: 'succeeded' }]);
});

test('history pages through entries of the same millisecond without a gap or a repeat', async () => {
  await stack.sql(
    `insert into wallet_transactions (profile_id, type, status, amount_minor)
     select $1, 'topup', 'failed', 500 from generate_series(1, 45)`,
    [guest.id],
  );
  const ids = (await history()).map(({ id }) => id);

  expect((await guest.get('/wallet/transactions')).body.items).toHaveLength(20);
  expect([ids.length, new Set(ids).size]).toEqual([45, 45]);
});
