import { randomBytes } from 'node:crypto';
import { inspect } from 'node:util';
import { createOidcProvider } from '@bluehour/server/adapters/identity/oidc-provider';
import { describe, expect, test } from 'vitest';
import { TEST_LOGINS } from '../../dev/logins';
import { standInsForTest } from './stand-ins';

const [guest] = TEST_LOGINS;
const random = () => randomBytes(32).toString('base64url');

async function setUp(id, change = (options) => options) {
  const { settings, issuers, api } = await standInsForTest();
  const options = JSON.parse(settings.OIDC_PROVIDERS).find((candidate) => candidate.id === id);
  const provider = createOidcProvider(change(options), `${api.url}/auth/oidc/${id}/callback`);
  const issuer = issuers[id];

  async function visit(person) {
    const secrets = { state: random(), nonce: random(), codeVerifier: random() };
    const { url, form } = await issuer.approve(await provider.authorizationUrl(secrets), person);
    return { secrets, callback: form ? new URLSearchParams(form) : new URL(url).searchParams };
  }

  async function signIn(person) {
    const { callback, secrets } = await visit(person);
    return provider.identify(callback, secrets);
  }

  return { provider, issuer, visit, signIn };
}

describe.each(['google', 'apple'])('%s', (id) => {
  test('identifies a test login', async () => {
    const { issuer, signIn } = await setUp(id);
    expect(await signIn(guest)).toEqual({
      issuer: issuer.url,
      subject: guest.email,
      email: guest.email,
      emailVerified: true,
      name: guest.name,
      refreshToken: id === 'apple' ? expect.any(String) : null,
    });
  });

  test('does not call an unverified or missing address verified', async () => {
    const { signIn } = await setUp(id);
    expect(await signIn({ ...guest, emailVerified: false })).toMatchObject({
      email: guest.email,
      emailVerified: false,
    });
    expect(await signIn({ subject: '001' })).toMatchObject({
      subject: '001',
      email: null,
      emailVerified: false,
      name: null,
    });
  });

  test('cuts a long name between characters', async () => {
    const { signIn } = await setUp(id);
    const { name } = await signIn({ subject: '001', name: `${'a'.repeat(49)}🍸🍸` });
    expect(name).toBe('a'.repeat(49));
  });

  test('gives null for a cancellation, but only of the same sign-in', async () => {
    const { provider, visit } = await setUp(id);
    const { callback, secrets } = await visit('cancel');
    expect(await provider.identify(callback, secrets)).toBeNull();
    await expect(provider.identify(callback, { ...secrets, state: random() })).rejects.toThrow(
      'state',
    );
  });

  test.each([
    ['state', 'state'],
    ['nonce', 'nonce'],
    ['codeVerifier', 'invalid_grant'],
  ])("refuses another sign-in's %s", async (secret, reason) => {
    const { provider, visit, signIn } = await setUp(id, (options) => ({ ...options, pkce: true }));
    expect(await signIn(guest)).not.toBeNull();
    const { callback, secrets } = await visit(guest);
    await expect(provider.identify(callback, { ...secrets, [secret]: random() })).rejects.toThrow(
      reason,
    );
  });

  test('refuses a callback that names another issuer', async () => {
    const { provider, issuer, visit } = await setUp(id);
    const { callback, secrets } = await visit(guest);
    callback.set('iss', `${issuer.url}-other`);
    await expect(provider.identify(callback, secrets)).rejects.toThrow('"iss"');
  });

  test('refuses a code that was used', async () => {
    const { provider, visit } = await setUp(id);
    const { callback, secrets } = await visit(guest);
    await provider.identify(callback, secrets);
    await expect(provider.identify(callback, secrets)).rejects.toThrow('invalid_grant');
  });

  test('is refused with the wrong credentials', async () => {
    const { signIn } = await setUp(id, ({ apple, ...options }) => ({
      ...options,
      clientSecret: 'wrong',
      apple: apple && { ...apple, teamId: 'OTHERTEAM1' },
    }));
    await expect(signIn(guest)).rejects.toThrow('invalid_client');
  });

  test('tries discovery again after an outage', async () => {
    const { issuer, signIn } = await setUp(id);
    issuer.down = true;
    await expect(signIn(guest)).rejects.toThrow(`Sign-in provider "${id}"`);
    issuer.down = false;
    expect(await signIn(guest)).toMatchObject({ subject: guest.email });
  });
});

describe('apple alone', () => {
  test.each([
    ['wrong_key', 'signature'],
    ['wrong_nonce', '"nonce"'],
    ['wrong_audience', '"aud"'],
    ['expired', '"exp"'],
  ])('refuses an ID token with the fault %s, and quotes none of it', async (fault, reason) => {
    const { issuer, signIn } = await setUp('apple');
    issuer.fault = fault;
    const error = await signIn(guest).catch((thrown) => thrown);
    expect(error.message).toContain(reason);
    expect(inspect(error, { depth: null })).not.toMatch(/guest30|eyJ/);
  });

  test('gives the name at the first consent, and again after a revocation', async () => {
    const { provider, issuer, signIn } = await setUp('apple');
    const { refreshToken } = await signIn(guest);
    expect((await signIn(guest)).name).toBeNull();

    await provider.revoke(refreshToken);
    expect(issuer.revoked).toEqual([guest.email]);
    expect((await signIn(guest)).name).toBe(guest.name);
  });

  test.each(['{"email":"staff@bluehour.test"}', '{broken'])(
    'takes no address from the unsigned user field %s',
    async (user) => {
      const { provider, visit } = await setUp('apple');
      const { callback, secrets } = await visit({ subject: '001' });
      callback.set('user', user);
      expect(await provider.identify(callback, secrets)).toMatchObject({ email: null, name: null });
    },
  );
});
