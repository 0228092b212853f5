import { hash, randomBytes } from 'node:crypto';

export const APP_ADDRESS = 'app.bluehour://signed-in';

export const startQuery = (codeVerifier) => ({
  code_challenge: hash('sha256', codeVerifier, 'base64url'),
  code_challenge_method: 'S256',
  state: 'app-state',
  redirect_uri: APP_ADDRESS,
});

/** Starts a sign-in, and returns the callback that the person's browser is about to make. */
export async function approveAtProvider({ nobody, standIns }, provider, person, codeVerifier) {
  const query = new URLSearchParams(startQuery(codeVerifier));
  const { headers } = await nobody.get(`/auth/oidc/${provider}/start?${query}`);
  return standIns.issuers[provider].approve(headers.get('location'), person);
}

/** Plays the app and its browser, up to the moment when the browser hands back to the app. */
export async function visitProvider(stack, provider, person) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const { method, url, form } = await approveAtProvider(stack, provider, person, codeVerifier);
  const callBack = () =>
    stack.nobody.send(method, url.slice(stack.url.length), form && new URLSearchParams(form));

  const address = (await callBack()).headers.get('location');
  const grant = { code: new URL(address).searchParams.get('code'), codeVerifier };
  const exchange = (more = {}) => stack.nobody.post('/auth/oidc/exchange', { ...grant, ...more });
  return { address, grant, callBack, exchange };
}
