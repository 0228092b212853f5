/** A test login fits this shape. */
export interface Person {
  /** The email address, unless given. */
  subject?: string;
  email?: string | null;
  name?: string | null;
  /** True, unless given. */
  emailVerified?: boolean;
}

export type Choice = Person | 'cancel';

export interface CallbackRequest {
  method: 'GET' | 'POST';
  url: string;
  form?: Record<string, string>;
}

export interface Issuer {
  /** Exactly the `iss` of its tokens. */
  url: string;
  down: boolean;
  /** Plays the person at the sign-in page, and returns the request their browser would make. */
  approve(authorizationUrl: string, person: Choice): Promise<CallbackRequest>;
}

export interface Account {
  sub: string;
  email?: string;
  email_verified?: boolean;
  name?: string;
}

export function accountOf({ subject, email, name, emailVerified = true }: Person): Account {
  return {
    sub: subject || email || crypto.randomUUID(),
    ...(email && { email, email_verified: emailVerified }),
    ...(name && { name }),
  };
}
