import type { Profile } from '@bluehour/core/api/accounts';
import type { Sent } from '@bluehour/core/api/routes';
import { MINUTE_MS } from '@bluehour/core/wall-time';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useServices } from '@/contexts/services';
import { PROFILE_KEY, useSession } from '@/contexts/session';
import { KEPT_OFFLINE } from '@/services/account-cache';
import { type PhotoSource, pickAvatar } from '@/services/avatar-photo';
import { signOutOnServer } from '@/services/pending-sign-out';
import type { EmailCodeCalls } from './sign-in';

export function useOwnProfile(): Profile {
  const { call, profileAtSignIn } = useSession();
  const { data } = useQuery({
    queryKey: PROFILE_KEY,
    queryFn: () => call('GET /me'),
    staleTime: MINUTE_MS,
    refetchOnReconnect: 'always',
    meta: KEPT_OFFLINE,
  });
  return data ?? profileAtSignIn;
}

export function useEditDetails(): UseMutationResult<Profile, Error, Sent<'PATCH /me', 'body'>> {
  const { call } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => call('PATCH /me', { body }),
    onSuccess: (profile) => queryClient.setQueryData(PROFILE_KEY, profile),
  });
}

/** Picks, resizes and uploads. The old avatar stays unless all three succeed. */
export function useChangeAvatar(): UseMutationResult<void, Error, PhotoSource> {
  const { call } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(source) {
      const body = await pickAvatar(source);
      if (body) queryClient.setQueryData(PROFILE_KEY, await call('POST /me/avatar', { body }));
    },
  });
}

export function useEmailChange(onChanged: () => void): EmailCodeCalls {
  const { call } = useSession();
  const queryClient = useQueryClient();
  return {
    request: (email) => call('POST /me/email/start', { body: { email } }),
    async verify(body) {
      queryClient.setQueryData(PROFILE_KEY, await call('POST /me/email/verify', { body }));
      onChanged();
    },
  };
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { api } = useServices();
  const { token, end } = useSession();
  return useMutation({
    mutationFn: () => signOutOnServer(api, token),
    onSuccess: () => end('signed_out'),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { call, end } = useSession();
  return useMutation({ mutationFn: () => call('DELETE /me'), onSuccess: () => end('deleted') });
}
