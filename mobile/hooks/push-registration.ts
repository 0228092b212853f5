import { MINUTE_MS } from '@bluehour/core/wall-time';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';

/** Asks once a start, and hands the token to the server as soon as it can be reached. */
export function usePushRegistration(): void {
  const { push } = useServices();
  const { call } = useSession();
  const [token, setToken] = useState<string | null>(null);
  useEffect(() => void push.register().then(setToken), [push]);

  useQuery({
    queryKey: ['push-token', token],
    queryFn: () =>
      call('PUT /me/push-token', {
        body: { token: token!, platform: Platform.OS === 'ios' ? 'ios' : 'android' },
      }).then(() => true),
    enabled: token !== null,
    // A profile has one token, so the device in use claims it back from any other.
    staleTime: 10 * MINUTE_MS,
  });
}
