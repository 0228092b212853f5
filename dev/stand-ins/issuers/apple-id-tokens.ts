import { exportJWK, generateKeyPair, SignJWT, type GenerateKeyPairResult } from 'jose';
import type { Grant } from './apple-grants';

export type TokenFault = 'wrong_key' | 'wrong_nonce' | 'wrong_audience' | 'expired';

export function createIdTokens(issuerUrl: string, clientId: string) {
  const header = { alg: 'RS256', kid: crypto.randomUUID() };
  // Made at first use, because an RSA key takes a while and most runs need none.
  let keys: Promise<GenerateKeyPairResult> | undefined;
  const publishedKeys = () => (keys ??= generateKeyPair(header.alg));

  async function jwks(): Promise<object> {
    const { publicKey } = await publishedKeys();
    return { keys: [{ ...(await exportJWK(publicKey)), ...header, use: 'sig' }] };
  }

  async function issue({ account, nonce }: Grant, fault: TokenFault | null): Promise<string> {
    const signer = await (fault === 'wrong_key' ? generateKeyPair(header.alg) : publishedKeys());
    const issuedAt = Math.floor(Date.now() / 1000) - (fault === 'expired' ? 3600 : 0);
    const { sub, email, email_verified } = account;
    return new SignJWT({
      iss: issuerUrl,
      aud: fault === 'wrong_audience' ? 'test.another.app' : clientId,
      sub,
      iat: issuedAt,
      exp: issuedAt + 600,
      nonce: fault === 'wrong_nonce' ? 'another-nonce' : nonce,
      ...(email && { email, email_verified: String(email_verified) }),
    })
      .setProtectedHeader(header)
      .sign(signer.privateKey);
  }

  return { jwks, issue };
}
