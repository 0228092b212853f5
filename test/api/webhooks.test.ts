import { createHmac } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { sign } from '../../dev/stand-ins/cards/merchant';
import { bodyOf } from '../support/client';
import { atOnce, outcomeOf, queueBehindLock, walletLock } from '../support/races';
import { cardEvent, leaveTopUpPending, postEvent, topUpState } from '../support/top-ups';
import { stackForFile } from '../support/stack-for-file';

const stack = stackForFile();
let guest, cards, reference;

beforeEach(async () => void ({ guest, cards, reference } = await leaveTopUpPending(stack)));

const successEvent = (paid = reference) => cardEvent(paid, 'succeeded', 2000);
const post = (event, signature?) => postEvent(stack, event, signature);

async function expectTopUp(status, alert = null) {
  expect(await topUpState(stack, reference)).toEqual({
    status,
    alert: alert && expect.stringMatching(alert),
  });
  expect(await guest.balance()).toBe(status === 'succeeded' ? 2000 : 0);
}

test('a forged webhook credits nothing, though the same event does once it is signed', async () => {
  const event = successEvent();
  const forgeries = [
    '',
    'not hex',
    sign(event).slice(2),
    sign(`${event} `),
    createHmac('sha512', 'another key').update(event).digest('hex'),
  ];
  for (const signature of forgeries)
    expect(outcomeOf(await post(event, signature))).toBe('bad_signature');
  await expectTopUp('pending');

  await post(event);
  await expectTopUp('succeeded');
});

describe('a repeated webhook', () => {
  test('the same success twice at once gives one credit', async () => {
    const send = () => post(successEvent());
    const replies = await queueBehindLock(stack, walletLock(guest), [send, send]);

    expect(replies.map(outcomeOf)).toEqual([200, 200]);
    await expectTopUp('succeeded');
  });

  test('twenty late repeats are acknowledged and change nothing', async () => {
    await cards.pay(reference);
    expect(await atOnce(20, () => cards.webhooks.repeat(reference))).toEqual(Array(20).fill(200));
    await expectTopUp('succeeded');
  });
});

test('a top-up that failed and then succeeded is credited', async () => {
  await cards.setStatus(reference, 'failed');
  await expectTopUp('failed');

  await cards.setStatus(reference, 'succeeded');
  await expectTopUp('succeeded');
  expect(await guest.list('/wallet/transactions')).toMatchObject([{ reason: null }]);
});

describe('reordered webhooks', () => {
  test('an earlier failure that arrives after the success changes nothing', async () => {
    cards.webhooks.hold();
    for (const status of ['processing', 'failed', 'succeeded'])
      await cards.setStatus(reference, status);

    expect(await cards.webhooks.release('newest-first')).toEqual([200, 200, 200]);
    await expectTopUp('succeeded');
  });

  test.each([
    ['a dispute', () => cards.dispute(reference), /disputed/],
    ['a reversal', () => cards.setStatus(reference, 'cancelled_post_capture'), /reversed/],
  ])('%s that overtakes the success still reaches the operator', async (_, takeBack, alert) => {
    cards.webhooks.hold();
    await cards.pay(reference);
    await takeBack();
    await cards.webhooks.release('newest-first');
    await expectTopUp('succeeded', alert);
  });
});

test.each([
  ['amount', { amount: 200_000, amount_received: 2000 }],
  ['amount received', { amount_received: 1999 }],
  ['currency', { currency: 'HUF' }],
  ['connector, one that moves no money,', { connector: 'fauxpay' }],
])('a mismatched %s credits nothing and alerts the operator', async (_, reported) => {
  expect(await cards.setStatus(reference, 'succeeded', reported)).toBe(200);
  await expectTopUp('pending', /The processor reports/);
});

describe('money that is taken back after the credit', () => {
  beforeEach(() => cards.pay(reference));

  test('by a dispute alerts the operator', async () => {
    await cards.dispute(reference);
    await expectTopUp('succeeded', /disputed/);
  });

  test('by a reversal at the processor alerts the operator', async () => {
    await cards.setStatus(reference, 'cancelled_post_capture');
    await expectTopUp('succeeded', /reversed/);
  });
});

test('a success after deletion is recorded for a refund to the card', async () => {
  await cards.setStatus(reference, 'failed');
  await bodyOf(guest.delete('/me'));
  const sameAddress = await stack.signIn(guest.email);

  expect(await cards.setStatus(reference, 'succeeded')).toBe(200);
  expect(await topUpState(stack, reference)).toEqual({
    status: 'succeeded',
    alert: expect.stringContaining('refund it to the card'),
  });
  expect(await sameAddress.balance()).toBe(0);
});

test('signed events that mean nothing to us are acknowledged', async () => {
  for (const event of [successEvent('top_unknown'), '{"content":7}', '{'])
    expect(outcomeOf(await post(event))).toBe(200);
  await expectTopUp('pending');
});
