import type { Reply } from '@bluehour/core/api/routes';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { SLOW_POLL_MS } from '@/constants/timings';
import { useSession } from '@/contexts/session';
import { type PagedQuery, usePagedQuery, useRefresh } from './queries';

/** The first page alone, polled for the bell and the banners. */
export function useLatestNotices(): UseQueryResult<Reply<'GET /notices'>> {
  const { call } = useSession();
  return useQuery({
    queryKey: ['notices', 'latest'],
    queryFn: () => call('GET /notices'),
    refetchInterval: SLOW_POLL_MS,
  });
}

export function useNoticeHistory(): PagedQuery<Reply<'GET /notices'>> {
  const { call } = useSession();
  return usePagedQuery({
    queryKey: ['notices', 'history'],
    fetchPage: (cursor) => call('GET /notices', { query: { cursor } }),
    keptOffline: true,
    pollMs: SLOW_POLL_MS,
  });
}

export function useMarkNoticesRead(): UseMutationResult<void, Error, { id?: string }> {
  const { call } = useSession();
  return useMutation({
    mutationFn: (body) => call('POST /notices/read', { body }),
    onSettled: useRefresh('notices'),
  });
}
