import type { SignedIn, SocialOutcome } from '@bluehour/core/api/accounts';
import type { Sent } from '@bluehour/core/api/routes';

export interface SignInService {
  requestCode(email: string): Promise<{ challengeId: string }>;
  verifyCode(answer: Sent<'POST /auth/email/verify', 'body'>): Promise<SignedIn>;
  /** Null when the person backs out. */
  continueWith(providerId: string): Promise<SocialOutcome | null>;
}
