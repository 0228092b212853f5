import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';

const MAX_SECRET_SECONDS = 15_777_000;

export type AppleClient = ReturnType<typeof registerAppleClient>;

/** What a team gets from Apple's developer portal: a Services ID and a signing key. */
export function registerAppleClient(issuerUrl: string, redirectUri: string) {
  const id = 'test.bluehour.sign-in';
  const pair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const key = {
    teamId: 'DEVTEAM001',
    keyId: 'DEVKEY0001',
    privateKey: pair.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };

  async function isSenderOf(form: Record<string, string> = {}): Promise<boolean> {
    const secret = await jwtVerify(form.client_secret ?? '', pair.publicKey, {
      algorithms: ['ES256'],
      issuer: key.teamId,
      subject: id,
      audience: issuerUrl,
      requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    return (
      form.client_id === id &&
      secret?.protectedHeader.kid === key.keyId &&
      Number(secret.payload.exp) <= Date.now() / 1000 + MAX_SECRET_SECONDS
    );
  }

  return { id, redirectUri, key, isSenderOf };
}
