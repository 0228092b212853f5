import type { Profile } from '@bluehour/core/api/accounts';
import type { Reply, Route } from '@bluehour/core/api/routes';
import type { LiveTopic } from '@bluehour/core/live-change';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { type ApiRequest, type BluehourApi, failedWith } from '@/services/api';
import { type DeviceAccount, forgetAccount } from '@/services/device-account';
import { createTopicRefresher } from '@/services/refresh-topics';
import type { VisitStore } from '@/services/visit-store';
import { createRequiredContext } from './required-context';
import { useServices } from './services';

export const PROFILE_KEY = ['profile'];

export interface Session {
  /** As it was at sign-in. Only the id is sure to be current. */
  profileAtSignIn: Profile;
  token: string;
  visits: VisitStore;
  call<R extends Route>(route: R, request?: ApiRequest<R>): Promise<Reply<R>>;
  refresh(topics: LiveTopic[]): void;
  end(why: 'signed_out' | 'deleted'): Promise<void>;
}

const [SessionContext, useSession] = createRequiredContext<Session>('session');
export { useSession };

function createSession(api: BluehourApi, account: DeviceAccount, onEnded: () => void): Session {
  let ended = false;

  async function end(why: 'signed_out' | 'deleted'): Promise<void> {
    // A late 401 for this session must not sign out whoever has signed in since.
    if (ended && why === 'signed_out') return;
    ended = true;
    await forgetAccount(account, why).finally(onEnded);
  }

  return {
    profileAtSignIn: account.profile,
    token: account.token,
    visits: account.visits,
    end,
    refresh: createTopicRefresher(account.cache.queryClient),
    call: (route, request) =>
      api.call(route, request, account.token).catch((error: unknown) => {
        // A deletion whose reply was lost finds its session gone when it is retried.
        if (failedWith(error, 'not_signed_in'))
          void end(route === 'DELETE /me' ? 'deleted' : 'signed_out');
        if (failedWith(error, 'not_staff'))
          void account.cache.queryClient.invalidateQueries({ queryKey: PROFILE_KEY });
        throw error;
      }),
  };
}

interface SessionProviderProps {
  account: DeviceAccount;
  onEnded(): void;
  children: ReactNode;
}

export function SessionProvider({ account, onEnded, children }: SessionProviderProps): ReactNode {
  const { api } = useServices();
  const [session] = useState(() => createSession(api, account, onEnded));
  const { queryClient } = account.cache;
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
