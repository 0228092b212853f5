import type { OidcOptions } from '@bluehour/server/adapters/identity/oidc-provider';
import { Router } from 'express';
import { hangUpWhileDown } from '../outage';
import type { CallbackRequest, Choice, Issuer } from './issuer';
import { fillSignInForm } from './sign-in-page';

const CLIENT = { client_id: 'bluehour-dev', client_secret: 'dev_client_secret_for_test_logins' };

export function createGoogleIssuer(url: string, redirectUri: string) {
  const issuer: Issuer = { url, down: false, approve };

  // Loaded at the first request: most runs never sign in this way, and it is slow to start.
  let routes: Promise<Router> | undefined;
  const router = Router().use(hangUpWhileDown(issuer), async (request, response, next) => {
    routes ??= import('./google-provider').then(({ googleRoutes }) =>
      googleRoutes(url, { ...CLIENT, redirect_uris: [redirectUri] }),
    );
    (await routes)(request, response, next);
  });

  const options: OidcOptions = {
    id: 'google',
    name: 'Google',
    issuer: url,
    clientId: CLIENT.client_id,
    clientSecret: CLIENT.client_secret,
    pkce: true,
  };
  return { issuer, router, options };
}

async function approve(authorizationUrl: string, choice: Choice): Promise<CallbackRequest> {
  const cookies: string[] = [];

  async function redirectFrom(url: string, form?: URLSearchParams): Promise<string> {
    const response = await fetch(url, {
      method: form ? 'POST' : 'GET',
      headers: { cookie: cookies.join('; ') },
      body: form,
      redirect: 'manual',
    });
    const text = await response.text();
    const location = response.headers.get('location');
    if (!location) throw new Error(`The issuer answered ${response.status}: ${text}`);
    cookies.push(...response.headers.getSetCookie().map((cookie) => cookie.replace(/;.*/, '')));
    return new URL(location, url).href;
  }

  const signInUrl = await redirectFrom(authorizationUrl);
  // A faulty request is sent straight back, and the person sees no page.
  if (new URL(signInUrl).searchParams.has('error')) return { method: 'GET', url: signInUrl };
  const resumeUrl = await redirectFrom(signInUrl, new URLSearchParams(fillSignInForm(choice)));
  return { method: 'GET', url: await redirectFrom(resumeUrl) };
}
