import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { uniqueEmail } from '../support/people';
import { outcomeOf } from '../support/races';
import { APP_ADDRESS, startQuery, visitProvider } from '../support/social';
import { stackForFile } from '../support/stack-for-file';

const stack = stackForFile({ CORS_ORIGINS: 'http://app.bluehour.test' });
const newPerson = () => ({ subject: randomUUID(), email: uniqueEmail(), name: 'Night Owl' });

describe.each(['google', 'apple'])('signing in with %s', (provider) => {
  const visit = (person = newPerson()) => visitProvider(stack, provider, person);
  const signIn = async (person) => bodyOf((await visit(person)).exchange());

  async function proveAddress(email, linkToken) {
    const { challengeId } = await bodyOf(stack.nobody.post('/auth/email/start', { email }));
    const code = await stack.codeSentTo(email);
    return stack.nobody.post('/auth/email/verify', { challengeId, code, linkToken });
  }

  test('opens an account with a wallet, which its subject finds again under another address', async () => {
    const person = newPerson();
    const { token, profile } = await signIn(person);

    expect(profile).toMatchObject({ email: person.email, displayName: 'Night Owl' });
    expect((await stack.clientFor(token).get('/wallet')).body.balanceMinor).toBe(0);
    expect((await signIn({ ...person, email: uniqueEmail() })).profile).toEqual(profile);
  });

  test.each([
    ['an unverified', false],
    ['a verified', true],
  ])('%s matching email lets nobody in before our own code', async (_, emailVerified) => {
    const owner = await stack.guest();
    const person = { ...newPerson(), email: owner.email.toUpperCase(), emailVerified };
    await signIn(person);
    const outcome = await signIn(person);
    expect(outcome).toEqual({
      status: 'email_needed',
      email: owner.email,
      linkToken: expect.any(String),
    });

    await bodyOf(proveAddress(owner.email, outcome.linkToken));
    expect((await signIn(person)).profile.id).toBe(owner.id);
  });

  test('an identity joins the address that was proven, not the one that it claimed', async () => {
    const [owner, claimant] = await Promise.all([stack.guest(), stack.guest()]);
    const person = { ...newPerson(), email: owner.email, emailVerified: false };
    await bodyOf(proveAddress(claimant.email, (await signIn(person)).linkToken));
    expect((await signIn(person)).profile.id).toBe(claimant.id);
  });

  test('a missing or unverified address opens no account', async () => {
    for (const claims of [{ email: null }, { emailVerified: false }])
      expect((await signIn({ ...newPerson(), ...claims })).status).toBe('email_needed');
  });

  test('an altered or old link token is refused', async () => {
    const { linkToken } = await signIn({ subject: randomUUID() });
    expect(outcomeOf(await proveAddress(uniqueEmail(), linkToken.slice(0, -4)))).toBe(
      'invalid_input',
    );
    stack.clock.advanceMinutes(21);
    expect(outcomeOf(await proveAddress(uniqueEmail(), linkToken))).toBe('invalid_input');
  });

  test('a replayed code lets nobody in, and signs its first user out', async () => {
    const { exchange, callBack } = await visit();
    const { token } = await bodyOf(exchange());

    expect(outcomeOf(await callBack())).toBe('invalid_input');
    expect(outcomeOf(await exchange())).toBe('wrong_code');
    expect((await stack.clientFor(token).get('/me')).status).toBe(401);
  });

  test("the one-time code needs the app's own verifier, and lasts a minute", async () => {
    const { exchange } = await visit();
    expect(outcomeOf(await exchange({ codeVerifier: 'x'.repeat(43) }))).toBe('wrong_code');
    stack.clock.advanceMinutes(1);
    expect(outcomeOf(await exchange())).toBe('wrong_code');
  });

  test('cancelling goes back to the app', async () => {
    expect((await visit('cancel')).address).toBe(`${APP_ADDRESS}?error=cancelled&state=app-state`);
  });
});

test.each([
  ['a wrongly signed ID token', 'wrong_key'],
  ["another sign-in's ID token", 'wrong_nonce'],
  ["another app's ID token", 'wrong_audience'],
  ['an expired ID token', 'expired'],
])('%s lets nobody into a linked account', async (_, fault) => {
  const person = newPerson();
  await bodyOf((await visitProvider(stack, 'apple', person)).exchange());

  stack.standIns.issuers.apple.fault = fault;
  const { address } = await visitProvider(stack, 'apple', person);
  expect(address).toBe(`${APP_ADDRESS}?error=failed&state=app-state`);
});

test.each([
  [{ redirect_uri: 'http://app.bluehour.test/' }, 303],
  [{ redirect_uri: 'http://app.bluehour.test.elsewhere.test/' }, 400],
  [{ redirect_uri: `${APP_ADDRESS}/more` }, 400],
  [{ code_challenge_method: 'plain' }, 400],
])('a start with %j gets %i', async (change, status) => {
  const query = new URLSearchParams({ ...startQuery('verifier'), ...change });
  expect((await stack.nobody.get(`/auth/oidc/apple/start?${query}`)).status).toBe(status);
});
