import Constants from 'expo-constants';
import type { BluehourApi } from './api';
import { reportingReachability } from './connectivity';
import { createHostedSignIn } from './hosted-sign-in';
import { createHttpApi } from './http-api';
import type { SignInService } from './sign-in';

/** The services that talk to the server whose address the app was built with. */
export function connectToServer(): { api: BluehourApi; signIn: SignInService } {
  const apiUrl: string = Constants.expoConfig?.extra?.apiUrl;
  const api = reportingReachability(createHttpApi(apiUrl));
  return { api, signIn: createHostedSignIn(api, apiUrl) };
}
