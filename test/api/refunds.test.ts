import { runAudit } from '@bluehour/server/audit/run-audit';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { atOnce, outcomeOf, queueBehindLock, tally, walletLock } from '../support/races';
import { stackForFile } from '../support/stack-for-file';
import { lineOf } from '../support/venues';
import { cancelAsStaff, refundLine, serve } from '../support/service';

const stack = stackForFile();
let bar, guest, staff, order;

// Three Negronis, a Cola and a tip: 42.00 of the guest's 50.00.
beforeEach(async () => {
  bar = await stack.venue();
  [guest, staff] = await Promise.all([stack.guest({ balance: 5000 }), stack.staff(bar)]);
  const lines = [lineOf(bar.items.negroni, 3), lineOf(bar.items.cola)];
  order = await bodyOf(guest.post('/orders', bar.order(lines, { tipMinor: 200 })));
});

afterEach(async () => expect(await runAudit(stack.context)).toEqual([]));

const refundNegronis = (qty = 1) => refundLine(staff, order, qty);
const cancel = () => cancelAsStaff(staff, order);

test('part of a line is refunded, and no more than is left of it', async () => {
  expect(await bodyOf(refundNegronis(2))).toMatchObject({
    status: 'placed',
    totalMinor: 4200,
    refundedMinor: 2400,
    lines: [{ refundedQty: 2 }, { refundedQty: 0 }],
    refunds: [{ qty: 2, reason: 'Spilt' }],
  });
  expect((await refundNegronis(2)).body.message).toBe('Only 1 × Negroni left to refund');
  expect(await guest.balance()).toBe(3200);
});

test('a later cancellation refunds the rest, and its notice names that amount', async () => {
  await refundNegronis();
  await cancel();

  expect(await guest.balance()).toBe(5000);
  expect((await guest.list('/notices'))[0].body).toMatch(/^€30.00 is back in your wallet/);
});

describe('line refunds raced', () => {
  test('against each other never pass the quantity', async () => {
    expect(tally(await atOnce(20, () => refundNegronis()))).toEqual({ 201: 3, refund_refused: 17 });
    expect(await guest.balance()).toBe(4400);
  });

  test('against cancellation give back exactly what was paid', async () => {
    const guestCancel = () => guest.post(`/orders/${order.id}/cancel`);
    const replies = await queueBehindLock(stack, walletLock(guest), [
      refundNegronis,
      cancel,
      refundNegronis,
      guestCancel,
      refundNegronis,
    ]);
    expect(tally(replies)).toMatchObject({ 200: 2, 201: expect.any(Number) });
    expect(await guest.balance()).toBe(5000);
  });

  test('behind a cancellation are refused', async () => {
    const replies = await queueBehindLock(stack, walletLock(guest), [cancel, refundNegronis]);
    expect(replies.map(outcomeOf)).toEqual([200, 'refund_refused']);
    expect(await guest.balance()).toBe(5000);
  });
});

test('refunds close 24 hours after serving, and one refund does not extend that', async () => {
  stack.clock.advanceMinutes(120);
  await serve(staff, order);
  stack.clock.advanceMinutes(23 * 60);
  expect(outcomeOf(await refundNegronis())).toBe(201);
  stack.clock.advanceMinutes(61);
  expect(outcomeOf(await refundNegronis())).toBe('refund_refused');
});

test('a line cannot be refunded through another order', async () => {
  const { id } = await bodyOf(guest.post('/orders', bar.order([lineOf(bar.items.cola)])));
  expect(outcomeOf(await refundLine(staff, { ...order, id }))).toBe('not_found');
});

test("a deleted guest's lines cannot be refunded", async () => {
  const lastRound = await bodyOf(guest.post('/orders', bar.order([lineOf(bar.items.cola, 2)])));
  await Promise.all([serve(staff, order), serve(staff, lastRound)]);
  await bodyOf(guest.delete('/me'));
  expect(outcomeOf(await refundNegronis())).toBe('refund_refused');
});
