import type { Menu, Seat } from '@bluehour/core/api/menus';
import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { SLOW_POLL_MS } from '@/constants/timings';
import { useWatchMenu } from '@/contexts/live';
import { useSession } from '@/contexts/session';
import { KEPT_WHILE_RECENT } from '@/services/account-cache';
import { serverNow } from '@/services/server-clock';

export function useMenu(venueId: string): UseQueryResult<Menu> {
  const { call } = useSession();
  const watchMenu = useWatchMenu();
  useEffect(() => watchMenu(venueId), [watchMenu, venueId]);
  return useQuery({
    queryKey: ['menu', venueId],
    queryFn: () => call('GET /menu/:venueId', { params: { venueId } }),
    refetchInterval: SLOW_POLL_MS,
    subscribed: useIsFocused(),
    meta: KEPT_WHILE_RECENT,
  });
}

/** Checks a table's code with the server, and remembers the table. */
export function useTakeSeat(): UseMutationResult<Seat, Error, string> {
  const { call, visits } = useSession();
  return useMutation({
    mutationFn: (code) => call('POST /tables/resolve', { body: { code } }),
    onSuccess: (seat, code) => visits.sitAt(seat, code, serverNow()),
  });
}
