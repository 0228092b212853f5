import { getRandomValues } from 'expo-crypto';

/** 64 hex digits: fit for an idempotency key and for a PKCE verifier. */
export function randomText(): string {
  return Array.from(getRandomValues(new Uint8Array(32)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}
