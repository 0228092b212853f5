/** Made anew for each sign-in, and kept until the provider calls back. */
export interface SignInSecrets {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface SocialIdentity {
  issuer: string;
  subject: string;
  email: string | null;
  emailVerified: boolean;
  name: string | null;
  /** Only where the provider wants it revoked when the account is deleted (Apple). */
  refreshToken: string | null;
}

export interface IdentityProvider {
  id: string;
  name: string;
  issuer: string;
  authorizationUrl(secrets: SignInSecrets): Promise<string>;
  /**
   * `callback` holds the GET query or the POSTed form. Resolves to null when the person
   * cancelled, and rejects on anything invalid.
   */
  identify(callback: URLSearchParams, secrets: SignInSecrets): Promise<SocialIdentity | null>;
  revoke(refreshToken: string): Promise<void>;
}
