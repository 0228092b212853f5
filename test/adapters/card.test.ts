import { expect, test } from 'vitest';
import { TEST_CARDS } from '../../dev/stand-ins/start-stand-ins';
import { hyperswitchAt, openedCheckout } from './stand-ins';

test('a checkout is unpaid until a good card is used, and then a signed event says so', async () => {
  const { cards, reference, opened, events, state } = await openedCheckout();
  expect(reference).toMatch(/^top_\w{26}$/);
  expect(opened).toMatchObject({ reference, state: 'unpaid', receivedMinor: null });
  expect(cards.referenceOf(opened.checkoutUrl)).toBe(reference);

  expect(await cards.pay(reference)).toBe(200);

  const paid = {
    reference,
    state: 'paid',
    amountMinor: 2000,
    receivedMinor: 2000,
    currency: 'EUR',
  };
  expect(events()).toMatchObject([{ kind: 'payment', payment: paid }]);
  expect(await state()).toBe('paid');
});

test('a declined payment can still succeed later', async () => {
  const { cards, reference, events } = await openedCheckout();
  await cards.pay(reference, TEST_CARDS.declined.number);
  await cards.setStatus(reference, 'succeeded');
  expect(events().map(({ payment }) => payment.state)).toEqual(['failed', 'paid']);
});

test.each(
  Object.entries({
    unpaid: ['requires_payment_method', 'requires_confirmation'],
    in_progress: ['requires_customer_action', 'requires_merchant_action', 'processing'],
    failed: ['failed', 'cancelled', 'expired'],
    reversed: ['cancelled_post_capture'],
    needs_review: [
      'requires_capture',
      'partially_captured',
      'partially_captured_and_capturable',
      'partially_captured_and_processing',
      'partially_authorized_and_requires_capture',
      'conflicted',
      'review',
      'a_status_of_the_future',
    ],
  }),
)('the statuses that mean %s', async (expected, statuses) => {
  const { cards, reference, state } = await openedCheckout();
  for (const status of statuses) {
    await cards.setStatus(reference, status);
    expect(await state(), status).toBe(expected);
  }
});

test.each([
  ['phonypay', false, 'needs_review'],
  ['stripe_test', false, 'needs_review'],
  ['stripe_test', true, 'paid'],
  ['stripe', false, 'paid'],
])(
  'a success through %s (test connectors allowed: %s) is %s',
  async (connector, allowTestConnectors, expected) => {
    const { cards, reference, events } = await openedCheckout({ allowTestConnectors });
    await cards.setStatus(reference, 'succeeded', { connector });
    expect(events()[0].payment.state).toBe(expected);
  },
);

test('the amounts and currency of an event are the reported ones', async () => {
  const { cards, reference, events } = await openedCheckout();
  await cards.setStatus(reference, 'succeeded', { amount_received: 1, currency: 'USD' });
  expect(events()[0].payment).toMatchObject({
    amountMinor: 2000,
    receivedMinor: 1,
    currency: 'USD',
  });
});

test('a dispute names its payment', async () => {
  const { cards, reference, events } = await openedCheckout();
  await cards.dispute(reference);
  expect(events()).toEqual([{ kind: 'dispute', reference }]);
});

test('opening again gives the same checkout, but not for another amount', async () => {
  const { processor, request, opened } = await openedCheckout();
  expect(await processor.openCheckout(request)).toEqual(opened);
  await expect(processor.openCheckout({ ...request, amountMinor: 500 })).rejects.toThrow(
    'another amount',
  );
});

test('a lost reply is recovered', async () => {
  const { cards, processor, request } = await openedCheckout();
  const reference = processor.newReference();
  cards.createRepliesToLose = 1;
  const { checkoutUrl } = await processor.openCheckout({ ...request, reference });
  expect(checkoutUrl).toContain(reference);
  expect(cards.createRepliesToLose).toBe(0);
});

test('a checkout is abandoned after fifteen minutes, in silence', async () => {
  let now = new Date('2027-01-15T20:00:00Z');
  const { events, state } = await openedCheckout({ now: () => now });
  now = new Date('2027-01-15T20:14:59Z');
  expect(await state()).toBe('unpaid');
  now = new Date('2027-01-15T20:15:00Z');
  expect(await state()).toBe('abandoned');
  expect(events()).toEqual([]);
});

test('a payment in progress is never abandoned', async () => {
  const { cards, reference, state } = await openedCheckout();
  cards.holdProcessing = true;
  await cards.pay(reference);
  cards.expireSession(reference);
  expect(await state()).toBe('in_progress');
});

test('cancelling can be repeated', async () => {
  const { cards, processor, reference, state } = await openedCheckout();
  cards.expireSession(reference);
  expect(await state()).toBe('abandoned');
  await processor.cancelPayment(reference);
  await processor.cancelPayment(reference);
  expect(await state()).toBe('failed');
});

test('a payment that went ahead cannot be cancelled', async () => {
  const { cards, processor, reference } = await openedCheckout();
  await cards.pay(reference);
  await expect(processor.cancelPayment(reference)).rejects.toThrow('IR_16');
});

test('an unknown payment is null, but an outage or a wrong key is an error', async () => {
  const { settings, cards, processor, reference } = await openedCheckout();
  expect(await processor.findPayment(processor.newReference())).toBeNull();
  await expect(hyperswitchAt(settings.CARD_API_URL).findPayment(reference)).rejects.toThrow(
    'IR_01',
  );
  cards.down = true;
  await expect(processor.findPayment(reference)).rejects.toThrow('did not answer');
});
