import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import { CACHE_LIFE_MS } from '@/constants/timings';

type SavedQuery = DehydratedState['queries'][number];

const PAGES_KEPT = 3;
const RECENT_KEPT = 5;

function withFirstPages(query: SavedQuery): SavedQuery {
  const { pages, pageParams } = query.state.data as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return query;
  const data = { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) };
  return { ...query, state: { ...query.state, data } };
}

/** Keeps the saved cache small. Android cannot read back a value of more than about 2 MB. */
export function trimForStorage(queries: SavedQuery[], now: number): SavedQuery[] {
  const keptByTopic = new Map<unknown, number>();
  return [...queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(({ queryKey: [topic], meta, state }) => {
      if (!meta?.onlyRecent) return true;
      const kept = keptByTopic.get(topic) ?? 0;
      keptByTopic.set(topic, kept + 1);
      return kept < RECENT_KEPT && now - state.dataUpdatedAt < CACHE_LIFE_MS;
    })
    .map(withFirstPages);
}
