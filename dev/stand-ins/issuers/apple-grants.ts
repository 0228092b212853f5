import { createHash, randomUUID } from 'node:crypto';
import { BoundedMap } from '../bounded';
import type { AppleClient } from './apple-client';
import { accountOf, type Account, type Choice } from './issuer';

export interface Grant {
  account: Account;
  nonce: string | undefined;
  challenge: string | null;
  expiresAt: number;
}

type Form = Record<string, string>;

const CODE_LIFETIME_MS = 5 * 60_000;
const MAX_RECORDS = 10_000;

/** Who has consented, and the codes and refresh tokens that stand for it. */
export function createGrants(client: AppleClient) {
  const grantByCode = new BoundedMap<Grant>(MAX_RECORDS);
  const subjectByRefreshToken = new BoundedMap<string>(MAX_RECORDS);
  const consented = new BoundedMap<true>(MAX_RECORDS);

  function flawIn(query: URLSearchParams): string | null {
    if (query.get('client_id') !== client.id) return 'Unknown client_id';
    if (query.get('redirect_uri') !== client.redirectUri) return 'Unregistered redirect_uri';
    if (query.get('response_type') !== 'code') return 'response_type must be code';
    if (query.get('response_mode') !== 'form_post') return 'response_mode must be form_post';
    if (!/^((openid|email|name) ?)*$/.test(query.get('scope') ?? '')) return 'Unknown scope';
    return null;
  }

  /** Returns the form that the browser posts to the client. */
  function authorize(query: URLSearchParams, choice: Choice): Form {
    const state = query.get('state') ?? '';
    if (choice === 'cancel') return { state, error: 'user_cancelled_authorize' };

    const account = accountOf(choice);
    const code = randomUUID();
    grantByCode.set(code, {
      account,
      nonce: query.get('nonce') ?? undefined,
      challenge: query.get('code_challenge'),
      expiresAt: Date.now() + CODE_LIFETIME_MS,
    });
    if (consented.has(account.sub)) return { state, code };
    consented.set(account.sub, true);
    return { state, code, user: userField(account) };
  }

  function redeem({ code = '', code_verifier, grant_type, redirect_uri }: Form) {
    const grant = grantByCode.get(code);
    grantByCode.delete(code);
    if (!grant || grant.expiresAt < Date.now()) return null;
    if (grant_type !== 'authorization_code' || redirect_uri !== client.redirectUri) return null;
    if (challengeOf(code_verifier) !== grant.challenge) return null;

    const refreshToken = randomUUID();
    subjectByRefreshToken.set(refreshToken, grant.account.sub);
    return { grant, refreshToken };
  }

  /** Returns whose consent ended. Their next sign-in is a first one again. */
  function revoke(refreshToken: string): string | undefined {
    const subject = subjectByRefreshToken.get(refreshToken);
    subjectByRefreshToken.delete(refreshToken);
    if (subject) consented.delete(subject);
    return subject;
  }

  return { flawIn, authorize, redeem, revoke };
}

function challengeOf(verifier: string | undefined): string | null {
  return verifier ? createHash('sha256').update(verifier).digest('base64url') : null;
}

function userField({ name, email }: Account): string {
  const [firstName, ...rest] = name?.split(' ') ?? [];
  return JSON.stringify({ name: name && { firstName, lastName: rest.join(' ') }, email });
}
