import type { LiveTopic } from '@bluehour/core/live-change';
import type { QueryClient } from '@tanstack/react-query';

/**
 * Refetches the queries whose keys start with these topics. Changes that come during a refetch share
 * one more after it: restarting for each would never let a reply land in a rush.
 */
export function createTopicRefresher(queryClient: QueryClient): (topics: LiveTopic[]) => void {
  const running = new Set<LiveTopic>();
  const changed = new Set<LiveTopic>();

  async function refresh(topic: LiveTopic): Promise<void> {
    changed.add(topic);
    if (running.has(topic)) return;
    running.add(topic);
    while (changed.delete(topic)) await queryClient.invalidateQueries({ queryKey: [topic] });
    running.delete(topic);
  }

  return (topics) => topics.forEach(refresh);
}
