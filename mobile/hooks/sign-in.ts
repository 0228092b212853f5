import type { SignedIn, SocialOutcome } from '@bluehour/core/api/accounts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/services';

/** The two calls behind any emailed code, for signing in and for changing one's address. */
export interface EmailCodeCalls {
  request(email: string): Promise<{ challengeId: string }>;
  verify(answer: { challengeId: string; code: string }): Promise<unknown>;
}

interface SignInFlow {
  email: EmailCodeCalls;
  social: UseMutationResult<SocialOutcome | null, Error, string>;
}

export function useSignInFlow(onSignedIn: (session: SignedIn) => Promise<void>): SignInFlow {
  const { signIn } = useServices();
  const social = useMutation({
    mutationFn: (providerId: string) => signIn.continueWith(providerId),
    onSuccess: (outcome) => outcome?.status === 'signed_in' && onSignedIn(outcome),
  });
  const linkToken = social.data?.status === 'email_needed' ? social.data.linkToken : undefined;
  return {
    social,
    email: {
      request: (address) => signIn.requestCode(address),
      verify: (answer) => signIn.verifyCode({ ...answer, linkToken }).then(onSignedIn),
    },
  };
}
