import type { BluehourApi } from '@/services/api';
import type { PushService } from '@/services/push';
import type { SignInService } from '@/services/sign-in';
import { createRequiredContext } from './required-context';

/** Everything outside the app. An entry point builds these and hands them to the root. */
export interface AppServices {
  api: BluehourApi;
  signIn: SignInService;
  push: PushService;
}

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('services');
