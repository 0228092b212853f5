import type { Profile } from '@bluehour/core/api/accounts';
import type { SignInService } from '@/services/sign-in';

export const FIXED_TOKEN = 'fixed-session-token';

/** Any address, code or provider signs this one user in. */
export function createFixedSignIn(profile: Profile): SignInService {
  const session = { token: FIXED_TOKEN, profile };
  return {
    requestCode: async () => ({ challengeId: profile.id }),
    verifyCode: async () => session,
    continueWith: async () => ({ status: 'signed_in', ...session }),
  };
}
