import type { Page } from '@bluehour/core/api/fields';
import type { LiveTopic } from '@bluehour/core/live-change';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useSession } from '@/contexts/session';
import { KEPT_OFFLINE } from '@/services/account-cache';

/** A list's pages joined into one, with whatever else its first page carries. */
export type PagedQuery<Reply> = UseInfiniteQueryResult<Reply>;

interface PagedOptions<Reply> {
  queryKey: QueryKey;
  /** Given the page before, or nothing for the first. */
  fetchPage(cursor: string | undefined, previous: NoInfer<Reply> | undefined): Promise<Reply>;
  keptOffline?: boolean;
  /** Show the old list until a new search has its answer. */
  keepWhileLoading?: boolean;
  pollMs?: number;
}

function joinPages<Reply extends Page<unknown>>({ pages }: { pages: Reply[] }): Reply {
  return { ...pages[0]!, items: pages.flatMap(({ items }) => items) };
}

/** It polls only while its screen is in front, and refreshes on coming back. */
export function usePagedQuery<Reply extends Page<unknown>>(
  options: PagedOptions<Reply>,
): PagedQuery<Reply> {
  const focused = useIsFocused();
  return useInfiniteQuery({
    queryKey: options.queryKey,
    initialPageParam: null as Reply | null,
    queryFn: ({ pageParam }) => {
      const previous = (pageParam as Reply | null) ?? undefined;
      return options.fetchPage(previous?.nextCursor ?? undefined, previous);
    },
    getNextPageParam: (page: Reply) => (page.nextCursor ? { ...page, items: [] } : null),
    select: joinPages<Reply>,
    meta: options.keptOffline ? KEPT_OFFLINE : undefined,
    placeholderData: options.keepWhileLoading ? keepPreviousData : undefined,
    refetchInterval: options.pollMs,
    subscribed: focused,
  });
}

/** Refetches these topics. A mutation calls it whatever its outcome, since a refusal is news too. */
export function useRefresh(...topics: LiveTopic[]): () => void {
  const { refresh } = useSession();
  return () => refresh(topics);
}
