import { LIMITS } from '@bluehour/core/limits';
import * as oidc from 'openid-client';
import { z } from 'zod';
import { appleClientAuth, nameFromAppleCallback, type AppleKey } from './apple';
import type { IdentityProvider, SignInSecrets, SocialIdentity } from './identity-provider';

export interface OidcOptions {
  id: string;
  name: string;
  issuer: string;
  clientId: string;
  clientSecret?: string;
  apple?: AppleKey;
  pkce: boolean;
}

const TIMEOUT_SECONDS = 5;
const CANCELLATIONS = ['access_denied', 'user_cancelled_authorize'];

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: z.email().nullable().catch(null),
  // Apple may send the strings "true" and "false", and both are truthy.
  email_verified: z.union([z.boolean(), z.stringbool({ truthy: ['true'] })]).catch(false),
  name: z.string().nullable().catch(null),
});

export function createOidcProvider(options: OidcOptions, redirectUri: string): IdentityProvider {
  const { id, name, issuer, apple, pkce } = options;
  let discovery: Promise<oidc.Configuration> | undefined;

  // Lazy, so that an issuer's outage neither stops the server starting nor outlasts itself.
  function configuration(): Promise<oidc.Configuration> {
    discovery ??= discover(options).catch((error: unknown) => {
      discovery = undefined;
      throw error;
    });
    return discovery;
  }

  async function authorizationUrl({ state, nonce, codeVerifier }: SignInSecrets): Promise<string> {
    return oidc.buildAuthorizationUrl(await configuration(), {
      redirect_uri: redirectUri,
      scope: apple ? 'openid email name' : 'openid email profile',
      state,
      nonce,
      ...(apple && { response_mode: 'form_post' }),
      ...(pkce && {
        code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      }),
    }).href;
  }

  async function identify(
    callback: URLSearchParams,
    { state, nonce, codeVerifier }: SignInSecrets,
  ): Promise<SocialIdentity | null> {
    const cancelled = CANCELLATIONS.includes(callback.get('error') ?? '');
    if (cancelled && callback.get('state') === state) return null;

    const tokens = await oidc.authorizationCodeGrant(
      await configuration(),
      new URL(`?${callback}`, redirectUri),
      {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: pkce ? codeVerifier : undefined,
      },
    );
    const claims = claimsSchema.parse(tokens.claims());
    return {
      issuer,
      subject: claims.sub,
      email: claims.email,
      emailVerified: claims.email !== null && claims.email_verified,
      name: tidyName(apple ? nameFromAppleCallback(callback) : claims.name),
      refreshToken: apple ? (tokens.refresh_token ?? null) : null,
    };
  }

  async function revoke(token: string): Promise<void> {
    await oidc.tokenRevocation(await configuration(), token, { token_type_hint: 'refresh_token' });
  }

  // The library's errors carry the whole reply, tokens and claims too, as their cause.
  function rethrowReasonOnly(error: unknown): never {
    throw new Error(`Sign-in provider "${id}": ${reasonOf(error)}`);
  }

  return {
    id,
    name,
    issuer,
    authorizationUrl: (secrets) => authorizationUrl(secrets).catch(rethrowReasonOnly),
    identify: (callback, secrets) => identify(callback, secrets).catch(rethrowReasonOnly),
    revoke: (refreshToken) => revoke(refreshToken).catch(rethrowReasonOnly),
  };
}

function discover(options: OidcOptions): Promise<oidc.Configuration> {
  const issuer = new URL(options.issuer);
  // Left to its default, the library trusts TLS and never checks the ID token's signature.
  const execute = [oidc.enableNonRepudiationChecks];
  if (issuer.protocol === 'http:') execute.push(oidc.allowInsecureRequests);
  const clientAuth = options.apple && appleClientAuth(options.apple);
  return oidc.discovery(issuer, options.clientId, options.clientSecret, clientAuth, {
    execute,
    timeout: TIMEOUT_SECONDS,
  });
}

function tidyName(name: string | null): string | null {
  const oneLine = (name ?? '').replace(/[\p{Cc}\s]+/gu, ' ').trim();
  // The cut can leave half of a surrogate pair behind.
  const cut = oneLine.slice(0, LIMITS.displayNameLength).replace(/\p{Cs}/gu, '');
  return cut.trim() || null;
}

const oauthErrorSchema = z.object({ error: z.string().regex(/^[a-z_]{1,40}$/) });

/** The library's messages are fixed text, and the innermost one is the most exact. */
function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return 'unknown error';
  const oauthError = oauthErrorSchema.safeParse(error).data?.error;
  if (oauthError) return oauthError;
  // A JSON parser's message quotes its input.
  const hasSafeCause = error.cause instanceof Error && !(error.cause instanceof SyntaxError);
  return hasSafeCause ? reasonOf(error.cause) : error.message;
}
