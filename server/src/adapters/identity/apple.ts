import { importPKCS8, SignJWT } from 'jose';
import { ClientSecretPost, type ClientAuth } from 'openid-client';
import { z } from 'zod';

export interface AppleKey {
  teamId: string;
  keyId: string;
  /** The text of the .p8 file. */
  privateKey: string;
}

/** Apple has no fixed client secret: each request carries a short-lived token that we sign. */
export function appleClientAuth({ teamId, keyId, privateKey }: AppleKey): ClientAuth {
  return async (server, client, body, headers) => {
    const secret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(client.client_id)
      .setAudience(server.issuer)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(privateKey.trim(), 'ES256'));
    ClientSecretPost(secret)(server, client, body, headers);
  };
}

const userSchema = z.object({
  name: z.object({ firstName: z.string().nullish(), lastName: z.string().nullish() }),
});

/**
 * Apple sends `user` at the first consent only. It is unsigned, so nothing but the name is
 * taken from it.
 */
export function nameFromAppleCallback(callback: URLSearchParams): string | null {
  try {
    const { name } = userSchema.parse(JSON.parse(callback.get('user') ?? ''));
    return [name.firstName, name.lastName].filter(Boolean).join(' ');
  } catch {
    return null;
  }
}
