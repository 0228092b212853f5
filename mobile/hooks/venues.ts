import type { Page } from '@bluehour/core/api/fields';
import type { Venue, VenueDetail } from '@bluehour/core/api/venues';
import { MINUTE_MS } from '@bluehour/core/wall-time';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '@/contexts/session';
import { KEPT_OFFLINE, KEPT_WHILE_RECENT } from '@/services/account-cache';
import type { Position } from './position';
import { type PagedQuery, usePagedQuery } from './queries';

/** `from` is the position that the list is sorted by, if any. */
type VenuePage = Page<Venue> & { from?: Position };

/** The position is not in the key, so that the list is still there offline after the phone has moved. */
export function useVenueList(
  search: string,
  openNow: boolean,
  position: Position | undefined,
): PagedQuery<VenuePage> {
  const { call } = useSession();
  const list = usePagedQuery<VenuePage>({
    queryKey: ['venues', 'list', search, openNow],
    async fetchPage(cursor, previous) {
      const from = previous ? previous.from : position;
      return {
        from,
        ...(await call('GET /venues', {
          query: { ...from, cursor, q: search || undefined, openNow: String(openNow) },
        })),
      };
    },
    keptOffline: !search && !openNow,
    keepWhileLoading: true,
    pollMs: 5 * MINUTE_MS,
  });

  const { data, isSuccess, fetchStatus, refetch } = list;
  const moved =
    isSuccess &&
    fetchStatus === 'idle' &&
    (data.from?.lat !== position?.lat || data.from?.lng !== position?.lng);
  useEffect(() => {
    if (moved) void refetch();
  }, [moved, refetch]);
  return list;
}

export function useTrending(): UseQueryResult<Page<Venue>> {
  const { call } = useSession();
  return useQuery({
    queryKey: ['venues', 'trending'],
    queryFn: () => call('GET /venues/trending'),
    refetchInterval: 5 * MINUTE_MS,
    subscribed: useIsFocused(),
    meta: KEPT_OFFLINE,
  });
}

export function useVenue(id: string, position: Position | undefined): UseQueryResult<VenueDetail> {
  const { call } = useSession();
  return useQuery({
    queryKey: ['venues', 'one', id],
    queryFn: () => call('GET /venues/:id', { params: { id }, query: position }),
    meta: KEPT_WHILE_RECENT,
  });
}
