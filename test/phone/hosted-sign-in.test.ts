import { createHash } from 'node:crypto';
import { expect, jest, test } from '@jest/globals';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHostedSignIn } from '@/services/hosted-sign-in';

jest.mock('expo-constants', () => ({ expoConfig: { scheme: 'app.bluehour' } }));

const call = jest.fn(async () => ({ status: 'signed_in' }));
const signIn = () => createHostedSignIn({ call }, 'https://api.example.com').continueWith('apple');
const sent = (name: string) =>
  new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams.get(name);

function comeBackWith(query: () => string) {
  openAuthSessionAsync.mockImplementation(async (_, redirect) => ({
    type: 'success',
    url: `${redirect}?${query()}`,
  }));
}

test("the browser returns by the app's own scheme, and the code goes up with its verifier", async () => {
  comeBackWith(() => `code=one-time&state=${sent('state')}#`);
  expect(await signIn()).toEqual({ status: 'signed_in' });

  const [, { body }] = call.mock.lastCall;
  expect(sent('redirect_uri')).toBe('app.bluehour://signed-in');
  expect(body.code).toBe('one-time');
  expect(sent('code_challenge')).toBe(
    createHash('sha256').update(body.codeVerifier).digest('base64url'),
  );
});

test('a link with another state signs nobody in', async () => {
  comeBackWith(() => 'code=one-time&state=other');
  await expect(signIn()).rejects.toThrow('That sign-in did not work');
  expect(call).not.toHaveBeenCalled();
});

test.each(['cancel', 'dismiss'])('closing the browser (%s) is no error', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });
  expect(await signIn()).toBeNull();
});
