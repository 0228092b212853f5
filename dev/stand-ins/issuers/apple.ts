import type { OidcOptions } from '@bluehour/server/adapters/identity/oidc-provider';
import express, { Router, type RequestHandler } from 'express';
import { pushBounded } from '../bounded';
import { html } from '../html';
import { hangUpWhileDown } from '../outage';
import { page } from '../page';
import { registerAppleClient } from './apple-client';
import { createGrants } from './apple-grants';
import { createIdTokens, type TokenFault } from './apple-id-tokens';
import type { Issuer } from './issuer';
import { readSignInForm, refusalPage, signInPage } from './sign-in-page';

export interface AppleIssuer extends Issuer {
  /** Spoils every ID token until it is set back to null. */
  fault: TokenFault | null;
  /** The subjects whose refresh tokens were revoked, oldest first. */
  revoked: string[];
}

export function createAppleIssuer(url: string, redirectUri: string) {
  const client = registerAppleClient(url, redirectUri);
  const grants = createGrants(client);
  const idTokens = createIdTokens(url, client.id);

  const issuer: AppleIssuer = {
    url,
    down: false,
    fault: null,
    revoked: [],
    async approve(authorizationUrl, choice) {
      const query = new URL(authorizationUrl).searchParams;
      const flaw = grants.flawIn(query);
      if (flaw) throw new Error(flaw);
      return { method: 'POST', url: redirectUri, form: grants.authorize(query, choice) };
    },
  };

  const requireClient: RequestHandler = async (request, response, next) => {
    if (await client.isSenderOf(request.body)) next();
    else response.status(400).json({ error: 'invalid_client' });
  };

  const router = Router().use(hangUpWhileDown(issuer), express.urlencoded());

  router.get('/.well-known/openid-configuration', (_request, response) => {
    response.json(discoveryDocument(url));
  });

  router.get('/auth/keys', async (_request, response) => {
    response.json(await idTokens.jwks());
  });

  router.all('/auth/authorize', (request, response) => {
    const query = new URL(request.url, url).searchParams;
    const flaw = grants.flawIn(query);
    if (flaw) return response.status(400).send(refusalPage(flaw));
    if (request.method !== 'POST') return response.send(signInPage('Apple'));
    response.send(formPostPage(redirectUri, grants.authorize(query, readSignInForm(request.body))));
  });

  router.post('/auth/token', requireClient, async (request, response) => {
    const redeemed = grants.redeem(request.body);
    if (!redeemed) return response.status(400).json({ error: 'invalid_grant' });
    response.json({
      access_token: crypto.randomUUID(),
      token_type: 'Bearer',
      expires_in: 3600,
      refresh_token: redeemed.refreshToken,
      id_token: await idTokens.issue(redeemed.grant, issuer.fault),
    });
  });

  router.post('/auth/revoke', requireClient, (request, response) => {
    const subject = grants.revoke(request.body.token);
    if (subject) pushBounded(issuer.revoked, subject, 2_000);
    response.end();
  });

  const options: OidcOptions = {
    id: 'apple',
    name: 'Apple',
    issuer: url,
    clientId: client.id,
    apple: client.key,
    pkce: false,
  };
  return { issuer, router, options };
}

function discoveryDocument(url: string): object {
  return {
    issuer: url,
    authorization_endpoint: `${url}/auth/authorize`,
    token_endpoint: `${url}/auth/token`,
    revocation_endpoint: `${url}/auth/revoke`,
    jwks_uri: `${url}/auth/keys`,
    response_types_supported: ['code'],
    response_modes_supported: ['form_post'],
    subject_types_supported: ['pairwise'],
    scopes_supported: ['openid', 'email', 'name'],
    id_token_signing_alg_values_supported: ['RS256'],
    token_endpoint_auth_methods_supported: ['client_secret_post'],
  };
}

function formPostPage(action: string, form: Record<string, string>): string {
  const fields = Object.entries(form).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return page(
    'Returning to the app',
    html`
      <form method="post" action="${action}">
        ${fields}<noscript><button class="primary">Return to the app</button></noscript>
      </form>
      <script>
        document.forms[0].submit();
      </script>
    `,
  );
}
