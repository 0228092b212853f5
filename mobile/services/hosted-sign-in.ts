import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { randomText } from '@/utils/random-text';
import type { BluehourApi } from './api';
import type { SignInService } from './sign-in';

async function pkceChallengeOf(verifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

/** Sign-in as our own server hosts it. The app never talks to a social provider itself. */
export function createHostedSignIn(api: BluehourApi, apiUrl: string): SignInService {
  // In a browser the sign-in window ends by loading the app, which hands the result to its opener.
  maybeCompleteAuthSession();

  return {
    requestCode: (email) => api.call('POST /auth/email/start', { body: { email } }),
    verifyCode: (body) => api.call('POST /auth/email/verify', { body }),

    async continueWith(providerId) {
      const [state, codeVerifier] = [randomText(), randomText()];
      const redirect =
        Platform.OS === 'web'
          ? `${location.origin}/`
          : `${Constants.expoConfig?.scheme}://signed-in`;
      const query = new URLSearchParams({
        state,
        redirect_uri: redirect,
        code_challenge: await pkceChallengeOf(codeVerifier),
        code_challenge_method: 'S256',
      });

      const result = await openAuthSessionAsync(
        `${apiUrl}/auth/oidc/${providerId}/start?${query}`,
        redirect,
      );
      if (result.type !== 'success') return null;
      const answer = new URL(result.url).searchParams;
      const code = answer.get('code');
      if (answer.get('error') === 'cancelled') return null;
      if (!code || answer.get('state') !== state)
        throw new Error('That sign-in did not work. Try again, or use your email.');
      return api.call('POST /auth/oidc/exchange', { body: { code, codeVerifier } });
    },
  };
}
