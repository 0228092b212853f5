import { createHmac, hash, randomBytes } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For random tokens, and for PKCE's S256. Guessable values need `keyedHash`. */
export function tokenHashOf(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function keyedHash(secretKey: string, ...parts: string[]): string {
  return createHmac('sha256', secretKey).update(JSON.stringify(parts)).digest('base64url');
}

/** Each purpose has its own key, so one kind of sealed value cannot pass for another. */
type SealPurpose = 'identity' | 'link' | 'refresh-token';

const sealKey = (secretKey: string, purpose: SealPurpose): Buffer =>
  Buffer.from(keyedHash(secretKey, 'seal', purpose), 'base64url');

export function seal(secretKey: string, purpose: SealPurpose, value: unknown): Promise<string> {
  return new CompactEncrypt(Buffer.from(JSON.stringify(value)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(sealKey(secretKey, purpose));
}

/** Null for anything that was not sealed with this key, as after the key has been changed. */
export function unseal<Value>(
  secretKey: string,
  purpose: SealPurpose,
  sealed: string,
): Promise<Value | null> {
  return compactDecrypt(sealed, sealKey(secretKey, purpose), {
    keyManagementAlgorithms: ['dir'],
  }).then(
    ({ plaintext }) => JSON.parse(Buffer.from(plaintext).toString()) as Value,
    () => null,
  );
}
