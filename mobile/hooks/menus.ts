import type { Menu, MenuItem, Ordering, Seat } from '@bluehour/core/api/menus';
import type { Sent } from '@bluehour/core/api/routes';
import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { SLOW_POLL_MS } from '@/constants/timings';
import { useWatchMenu } from '@/contexts/live';
import { useSession } from '@/contexts/session';
import { KEPT_OFFLINE } from '@/services/account-cache';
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
    meta: KEPT_OFFLINE,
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

/** It stays pending until the menu shows the change, so that a switch never flicks back. */
function useMenuMutation<Result, Input>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['menu'] }),
  });
}

export function useSetAvailability(): UseMutationResult<
  MenuItem,
  Error,
  { id: string; available: boolean }
> {
  const { call } = useSession();
  return useMenuMutation(({ id, available }) =>
    call('PUT /staff/menu-items/:id/availability', { params: { id }, body: { available } }),
  );
}

export function useSetOrdering(): UseMutationResult<
  Ordering,
  Error,
  Sent<'PUT /staff/ordering', 'body'>
> {
  const { call } = useSession();
  return useMenuMutation((body) => call('PUT /staff/ordering', { body }));
}
