import { inspect } from 'node:util';
import { describe, expect, test } from 'vitest';
import { HANG, startScriptedServer } from './scripted-server';
import { hyperswitchAt } from './stand-ins';

const request = {
  reference: 'top_1',
  amountMinor: 500,
  currency: 'EUR',
  returnUrl: 'http://127.0.0.1/back',
};
const barePayment = {
  payment_id: 'top_1',
  status: 'requires_payment_method',
  amount: 500,
  currency: 'EUR',
};

describe('webhook signatures', () => {
  // HMAC-SHA512 under the key "test-hash-key", as OpenSSL computes it.
  const body = '{"event_id":"evt_1","event_type":"payment_succeeded"}';
  const signature =
    '7105d44b9a82ef4878e9476f5d073080bb2aebd020d39df339664730838548fb504c508be3a91d5fc7ec5a6276bd351d3f7fea00295281aeb1ada20dabb8fdc8';
  const read = (text, header) =>
    hyperswitchAt('').readEvent(Buffer.from(text), { 'x-webhook-signature-512': header });

  test('the test vector is accepted', () => {
    expect(read(body, signature)).toEqual({ kind: 'other' });
  });

  test.each([
    ['no signature', body, undefined],
    ['a changed body', `${body}\n`, signature],
    ['a changed signature', body, `0${signature.slice(1)}`],
    ['a short signature', body, signature.slice(0, 64)],
    ['a signature with a tail', body, `${signature}zz`],
  ])('%s is forged', (_name, text, header) => {
    expect(read(text, header)).toEqual({ kind: 'forged' });
  });
});

test('only four fields of a payment are needed, and odd values in others are ignored', async () => {
  const odd = {
    ...barePayment,
    expires_on: 'soon',
    payment_link: { link: 'javascript:1' },
    new: 1,
  };
  const { url } = await startScriptedServer([200, barePayment], [200, odd]);
  const expected = {
    reference: 'top_1',
    state: 'unpaid',
    amountMinor: 500,
    receivedMinor: null,
    currency: 'EUR',
    checkoutUrl: null,
  };
  expect(await hyperswitchAt(url).findPayment('top_1')).toEqual(expected);
  expect(await hyperswitchAt(url).findPayment('top_1')).toEqual(expected);
});

test.each([
  [502, '<h1>Bad gateway</h1>'],
  [429, ''],
  [422, { error: { code: 'HE_00' } }],
])('after %i the same request is sent again', async (status, reply) => {
  const { url, requests } = await startScriptedServer([status, reply], [200, barePayment]);
  await hyperswitchAt(`${url}/`, { profileId: 'pro_1' }).openCheckout(request);
  expect(requests.map((sent) => sent.url)).toEqual(['/payments', '/payments']);
  expect(requests[1].body).toEqual(requests[0].body);
  expect(JSON.parse(requests[0].body)).toMatchObject({
    profile_id: 'pro_1',
    authentication_type: 'three_ds',
  });
});

test('a refusal is not retried, and its text is not passed on', async () => {
  const { url, requests } = await startScriptedServer([
    401,
    { error: { code: 'IR_01', message: 'Bad key test-api-key' } },
  ]);
  const error = await hyperswitchAt(url)
    .openCheckout(request)
    .catch((reason) => reason);
  expect(error.message).toContain('401');
  expect(inspect(error)).not.toContain('test-api-key');
  expect(requests).toHaveLength(1);
});

test("a proxy's 404 does not mean that the payment is unknown", async () => {
  const { url } = await startScriptedServer([404, 'Not found']);
  await expect(hyperswitchAt(url).findPayment('top_1')).rejects.toThrow('404');
});

test('the API key does not follow a redirect', async () => {
  const elsewhere = await startScriptedServer([200, barePayment]);
  const { url } = await startScriptedServer([307, '', { location: elsewhere.url }]);
  await expect(hyperswitchAt(url).findPayment('top_1')).rejects.toThrow('307');
  expect(elsewhere.requests).toEqual([]);
});

test('a hanging processor uses up the time after two attempts', { timeout: 15_000 }, async () => {
  const { url, requests } = await startScriptedServer(HANG);
  await expect(hyperswitchAt(url).openCheckout(request)).rejects.toThrow('did not answer');
  expect(requests).toHaveLength(2);
});
