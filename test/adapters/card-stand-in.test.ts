import { describe, expect, test } from 'vitest';
import { TEST_CARDS } from '../../dev/stand-ins/start-stand-ins';
import { startScriptedServer } from './scripted-server';
import { openedCheckout } from './stand-ins';

describe('the checkout page', () => {
  const view = async ({ checkoutUrl }) => (await fetch(checkoutUrl)).text();
  const submit = ({ checkoutUrl }, form) =>
    fetch(checkoutUrl, { method: 'POST', body: new URLSearchParams(form), redirect: 'manual' });
  const queryOf = (response) =>
    Object.fromEntries(new URL(response.headers.get('location')).searchParams);

  test('returns after a decline, and takes no second card', async () => {
    const { opened, reference, state } = await openedCheckout();
    expect(await view(opened)).toContain('Pay €20.00');

    const declined = await submit(opened, { number: '4000 0000 0000 0002' });
    expect(queryOf(declined)).toEqual({ payment_id: reference, status: 'failed' });

    expect(await view(opened)).not.toContain('<form');
    await submit(opened, { number: TEST_CARDS.succeeds.number });
    expect(await state()).toBe('failed');
  });

  test.each([
    ['approve', 'succeeded'],
    ['refuse', 'failed'],
  ])('%s at 3-D Secure returns with a signed "%s"', async (challenge, status) => {
    const { opened, state } = await openedCheckout();
    await submit(opened, { number: TEST_CARDS.threeDSecure.number });
    expect(await state()).toBe('in_progress');
    expect(queryOf(await submit(opened, { challenge }))).toMatchObject({
      status,
      amount: '2000',
      signature: expect.stringMatching(/^[0-9a-f]{128}$/),
    });
  });

  test('gives a mistyped number back, escaped, and stays open', async () => {
    const { opened, state } = await openedCheckout();
    const text = await (await submit(opened, { number: '"><b>42' })).text();
    expect(text).toContain('value="&#34;&#62;&#60;b&#62;42"');
    expect(await state()).toBe('unpaid');
  });
});

describe('webhooks', () => {
  test('are retried and repeated byte for byte, over the targets in turn', async () => {
    const { cards, api, reference } = await openedCheckout();
    const failing = await startScriptedServer([503], [200]);
    cards.webhooks.targets.unshift(failing.url);

    expect(await cards.pay(reference)).toBe(503);
    await expect.poll(() => api.requests, { timeout: 4_000 }).toHaveLength(1);
    expect(await cards.webhooks.repeat(reference)).toBe(200);

    const [{ url, body }] = api.requests;
    expect(url).toBe('/webhooks/card');
    expect(failing.requests.map((request) => request.body)).toEqual([body, body]);
  });

  test('can be held and released out of order', async () => {
    const { cards, reference, events } = await openedCheckout();
    cards.webhooks.hold();
    await cards.setStatus(reference, 'failed');
    await cards.setStatus(reference, 'succeeded');
    expect(events()).toEqual([]);

    await cards.webhooks.release('newest-first');
    expect(events().map(({ payment }) => payment.state)).toEqual(['paid', 'failed']);
  });

  test('can be dropped, and resent by the operator', async () => {
    const { cards, reference, events, state } = await openedCheckout();
    cards.webhooks.hold();
    await cards.pay(reference);
    cards.webhooks.drop();
    expect(await cards.webhooks.release()).toEqual([]);
    expect(await state()).toBe('paid');

    await cards.webhooks.repeat(reference);
    expect(events()).toHaveLength(1);
  });
});

test.each([
  [{ surprise: 1 }, 400, 'IR_06'],
  [{ payment_id: 'has spaces' }, 400, 'IR_06'],
  [{ currency: 'eur' }, 400, 'IR_06'],
  [{ amount: undefined }, 400, 'IR_04'],
  [{ confirm: true }, 422, 'IR_06'],
  [{ return_url: undefined }, 422, 'IR_06'],
  [{ session_expiry: 59 }, 422, 'IR_06'],
  [{ profile_id: 'pro_other' }, 404, 'HE_02'],
])('creating a payment with %o gives %i %s', async (change, status, code) => {
  const { settings, api } = await openedCheckout();
  const valid = { amount: 500, currency: 'EUR', payment_link: true, return_url: api.url };
  const response = await fetch(`${settings.CARD_API_URL}/payments`, {
    method: 'POST',
    headers: { 'api-key': settings.CARD_API_KEY, 'content-type': 'application/json' },
    body: JSON.stringify({ ...valid, ...change }),
  });
  expect([response.status, (await response.json()).error.code]).toEqual([status, code]);
});
