import { randomUUID } from 'node:crypto';
import express, { Router, type ErrorRequestHandler } from 'express';
import { exportJWK, generateKeyPair } from 'jose';
import Provider, { errors, type ClientMetadata, type InteractionResults } from 'oidc-provider';
import { BoundedMap } from '../bounded';
import { accountOf, type Account, type Choice } from './issuer';
import { readSignInForm, refusalPage, signInPage } from './sign-in-page';

const TEN_MINUTES = 600;

const showRefusal: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof errors.SessionNotFound)) return next(error);
  response.status(400).send(refusalPage('This sign-in has ended.'));
};

/** Built on oidc-provider, so that the adapter meets an implementation that we did not write. */
export async function googleRoutes(url: string, client: ClientMetadata): Promise<Router> {
  const accounts = new BoundedMap<Account>(10_000);
  const { privateKey } = await generateKeyPair('RS256', { extractable: true });

  const provider = new Provider(url, {
    clients: [{ ...client, token_endpoint_auth_method: 'client_secret_post' }],
    jwks: { keys: [await exportJWK(privateKey)] },
    // Nothing is served at that path, so no browser sends the cookie back and nobody is remembered.
    cookies: { keys: [randomUUID()], long: { path: '/nowhere', sameSite: 'lax' } },
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    // Google puts the claims in the ID token itself.
    conformIdTokenClaims: false,
    pkce: { required: () => true },
    features: { devInteractions: { enabled: false } },
    interactions: { url: (_context, { uid }) => `${url}/sign-in/${uid}` },
    ttl: {
      AccessToken: TEN_MINUTES,
      Grant: TEN_MINUTES,
      IdToken: TEN_MINUTES,
      Interaction: TEN_MINUTES,
      Session: TEN_MINUTES,
    },
    findAccount: (_context, sub) => ({
      accountId: sub,
      claims: () => ({ ...accounts.get(sub), sub }),
    }),
    renderError(context, { error, error_description }) {
      context.type = 'html';
      context.body = refusalPage(error_description ?? error);
    },
  });

  async function resultOf(choice: Choice): Promise<InteractionResults> {
    if (choice === 'cancel') return { error: 'access_denied' };
    const account = accountOf(choice);
    accounts.set(account.sub, account);
    const grant = new provider.Grant({ accountId: account.sub, clientId: client.client_id });
    grant.addOIDCScope('openid email profile');
    return { login: { accountId: account.sub }, consent: { grantId: await grant.save() } };
  }

  return Router()
    .get('/sign-in/:uid', (_request, response) => response.send(signInPage('Google')))
    .post('/sign-in/:uid', express.urlencoded(), async (request, response) => {
      const result = await resultOf(readSignInForm(request.body));
      await provider.interactionFinished(request, response, result);
    })
    .use(provider.callback())
    .use(showRefusal);
}
