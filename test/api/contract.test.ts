import { successStatus } from '@bluehour/core/api/endpoint';
import { describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { byName, expectDeclaredReply, ROUTES } from '../support/contract';
import { sendCall } from '../support/sample-calls';
import { prepareGoodCalls } from '../support/scenes';
import { stackForFile } from '../support/stack-for-file';

const stack = stackForFile({ CORS_ORIGINS: 'http://app.bluehour.test' });

test('OpenAPI covers every route, with its token, key, body and reply', async () => {
  const { paths } = await bodyOf(stack.nobody.get('/openapi.json'));
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(ROUTES.length);

  for (const declared of ROUTES) {
    const operation =
      paths[declared.path.replace(/:(\w+)/g, '{$1}')][declared.method.toLowerCase()];
    const documented = {
      needsToken: operation.security.length > 0,
      parameters: (operation.parameters ?? []).map(({ name }) => name),
      takesBody: 'requestBody' in operation,
      replies: 'content' in operation.responses[successStatus(declared)],
    };
    expect(documented, declared.route).toEqual({
      needsToken: declared.access !== 'public',
      parameters: [
        ...Object.keys({ ...declared.params?.shape, ...declared.query?.shape }),
        ...(declared.idempotent ? ['Idempotency-Key'] : []),
      ],
      takesBody: Boolean(declared.body ?? declared.encoding),
      replies: Boolean(declared.reply),
    });
  }
});

describe('a real reply matches its declared schema, with no undeclared field', () => {
  const goodCallFor = prepareGoodCalls(stack);

  test.each(byName(ROUTES))('%s', async (_, declared) => {
    const { caller, good } = await goodCallFor(declared);
    expect((await sendCall(caller, declared, good)).status).toBe(successStatus(declared));
  });

  test('and the check that holds every reply to it does notice one', () => {
    const body = { balanceMinor: 0, currency: 'EUR', requestHash: 'leaked' };
    expect(() => expectDeclaredReply('GET', '/wallet', { status: 200, body })).toThrow();
  });
});

test('the config names the currency, the support address and the providers', async () => {
  expect(await bodyOf(stack.nobody.get('/config'))).toMatchObject({
    currency: 'EUR',
    supportEmail: 'support@bluehour.test',
    socialProviders: [{ id: 'google' }, { id: 'apple' }],
  });
});

test('only listed origins may read replies', async () => {
  const allowedFor = async (Origin) =>
    (await stack.nobody.get('/me', { headers: { Origin } })).headers.get(
      'access-control-allow-origin',
    );
  expect(await allowedFor('http://app.bluehour.test')).toBe('http://app.bluehour.test');
  expect(await allowedFor('http://elsewhere.test')).toBeNull();
});

test('an unknown route gets the one error shape, and a request id that is in the log', async () => {
  const { body, headers } = await stack.nobody.get('/nowhere');
  expect(body.code).toBe('not_found');
  await expect
    .poll(() => stack.logLines.map(({ requestId }) => requestId))
    .toContain(headers.get('x-request-id'));
});
