import { runAudit } from '@bluehour/server/audit/run-audit';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { leaveTopUpPending, topUpState } from '../support/top-ups';
import { stackForFile } from '../support/stack-for-file';

const stack = stackForFile();
let guest, cards, reference;

beforeEach(async () => void ({ guest, cards, reference } = await leaveTopUpPending(stack)));

async function sweepAfter(minutes) {
  stack.clock.advanceMinutes(minutes);
  await stack.runTask('sweep-top-ups');
  return topUpState(stack, reference);
}

async function moveWithoutEvent(status) {
  cards.webhooks.hold();
  await cards.setStatus(reference, status);
  cards.webhooks.drop();
}

test('an open checkout is left alone; an abandoned one is cancelled and failed', async () => {
  expect(await sweepAfter(10)).toEqual({ status: 'pending', alert: null });
  expect(await sweepAfter(6)).toEqual({ status: 'failed', alert: null });
  expect(cards.payment(reference).status).toBe('cancelled');
});

test('a decline whose event was lost is failed', async () => {
  await moveWithoutEvent('failed');
  expect(await sweepAfter(16)).toEqual({ status: 'failed', alert: null });
});

test('a top-up that never reached the processor is failed', async () => {
  await stack.sql(
    `update wallet_transactions set provider_ref = 'top_lost' where provider_ref = $1`,
    [reference],
  );
  reference = 'top_lost';
  expect(await sweepAfter(16)).toEqual({ status: 'failed', alert: null });
});

test('the sweep never credits: it reports a paid top-up, and the resent event credits', async () => {
  await moveWithoutEvent('succeeded');

  expect(await sweepAfter(16)).toEqual({
    status: 'pending',
    alert: expect.stringMatching(/resend/),
  });
  expect(await guest.balance()).toBe(0);
  expect(stack.logLines).toContainEqual(expect.objectContaining({ level: 50, reference }));

  await cards.webhooks.repeat(reference);
  expect(await topUpState(stack, reference)).toEqual({ status: 'succeeded', alert: null });
  expect(await guest.balance()).toBe(2000);
});

test('an event that lands while the sweep is asking leaves no false alarm', async () => {
  await moveWithoutEvent('succeeded');
  const { findPayment } = stack.context.cards;
  const asking = vi.spyOn(stack.context.cards, 'findPayment').mockImplementation(async (asked) => {
    if (asked === reference) await cards.webhooks.repeat(reference);
    return findPayment(asked);
  });
  onTestFinished(() => asking.mockRestore());

  expect(await sweepAfter(16)).toEqual({ status: 'succeeded', alert: null });
});

test('a mismatched amount stays reported as one, since resending cannot help', async () => {
  await cards.setStatus(reference, 'succeeded', { amount_received: 1999 });
  expect((await sweepAfter(16)).alert).toContain('1999 of 2000');
});

test('a payment in progress is never failed by our clock, but the audit lists it', async () => {
  await cards.setStatus(reference, 'requires_customer_action');
  expect(await sweepAfter(24 * 60)).toEqual({ status: 'pending', alert: null });
  expect(JSON.stringify(await runAudit(stack.context))).toContain(reference);
});

test('a processor that is down fails nothing', async () => {
  cards.down = true;
  expect(await sweepAfter(16)).toEqual({ status: 'pending', alert: null });
});

test('a reversal whose event was lost raises an alert that later events leave standing', async () => {
  await moveWithoutEvent('cancelled_post_capture');
  await sweepAfter(16);
  for (const status of ['review', 'succeeded']) await cards.setStatus(reference, status);
  expect((await topUpState(stack, reference)).alert).toMatch(/reversed/);
});
