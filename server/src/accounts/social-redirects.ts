import type { Received } from '@bluehour/core/api/routes';
import { MINUTE_MS } from '@bluehour/core/wall-time';
import { and, eq, gt } from 'drizzle-orm';
import type { IdentityProvider } from '../adapters/identity/identity-provider';
import type { ServerContext } from '../context';
import { socialAttempts, socialGrants } from '../db/schema';
import { found, Refusal } from '../refusal';
import { spendAllowance } from './code-limits';
import { randomToken, seal, tokenHashOf } from './secrets';

// The browser's part of a social sign-in: from the app to the provider, and back with a one-time
// code. Each function returns the address to send the browser to.

const ATTEMPT_VALID_MS = 10 * MINUTE_MS;
const GRANT_VALID_MS = MINUTE_MS;

function providerWith({ identityProviders }: ServerContext, providerId: string): IdentityProvider {
  return found(
    identityProviders.find(({ id }) => id === providerId),
    'Sign-in provider',
  );
}

function backToApp(
  { appRedirect, appState }: { appRedirect: string; appState: string },
  outcome: { code: string } | { error: 'cancelled' | 'failed' },
): string {
  return `${appRedirect}?${new URLSearchParams({ ...outcome, state: appState })}`;
}

export async function sendToProvider(
  context: ServerContext,
  providerId: string,
  query: Received<'GET /auth/oidc/:provider/start', 'query'> & { ip: string },
): Promise<string> {
  const { db, settings, log, now } = context;
  const provider = providerWith(context, providerId);
  const ourApps = [
    `${settings.APP_ID}://signed-in`,
    ...settings.CORS_ORIGINS.map((origin) => `${origin}/`),
  ];
  if (!ourApps.includes(query.redirect_uri))
    throw new Refusal('invalid_input', 'That redirect address is not one of our apps');

  await spendAllowance(context, 'social sign-ins', query);

  const app = {
    appState: query.state,
    appChallenge: query.code_challenge,
    appRedirect: query.redirect_uri,
  };
  const secrets = { state: randomToken(), nonce: randomToken(), codeVerifier: randomToken() };
  const address = await provider.authorizationUrl(secrets).catch((err: unknown) => {
    log.error({ err, providerId }, 'Could not reach a sign-in provider');
  });
  if (!address) return backToApp(app, { error: 'failed' });
  await db.insert(socialAttempts).values({
    ...app,
    ...secrets,
    providerId,
    expiresAt: new Date(now().getTime() + ATTEMPT_VALID_MS),
  });
  return address;
}

export async function returnFromProvider(
  context: ServerContext,
  providerId: string,
  callback: Record<string, string> & { state: string },
): Promise<string> {
  const { db, settings, log, now } = context;
  const provider = providerWith(context, providerId);
  const [attempt] = await db
    .delete(socialAttempts)
    .where(
      and(
        eq(socialAttempts.state, callback.state),
        eq(socialAttempts.providerId, providerId),
        gt(socialAttempts.expiresAt, now()),
      ),
    )
    .returning();
  if (!attempt)
    throw new Refusal(
      'invalid_input',
      'That sign-in has expired. Go back to Bluehour and start again.',
    );

  const identity = await provider
    .identify(new URLSearchParams(callback), attempt)
    .catch((err: unknown) => {
      log.warn({ err, providerId }, 'Refused a social sign-in');
      return 'failed' as const;
    });
  if (!identity || identity === 'failed')
    return backToApp(attempt, { error: identity ?? 'cancelled' });

  const code = randomToken();
  await db.insert(socialGrants).values({
    codeHash: tokenHashOf(code),
    appChallenge: attempt.appChallenge,
    sealedIdentity: await seal(settings.SECRET_KEY, 'identity', identity),
    expiresAt: new Date(now().getTime() + GRANT_VALID_MS),
  });
  return backToApp(attempt, { code });
}
