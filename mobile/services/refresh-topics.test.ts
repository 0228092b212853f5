import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { createTopicRefresher } from './refresh-topics';

test('changes that outpace the server still let each reply land, and none is missed', async () => {
  const queryClient = new QueryClient();
  const replies = [];
  const queryFn = () => new Promise((reply) => replies.push(reply));
  const queue = new QueryObserver(queryClient, {
    queryKey: ['orders', 'queue'],
    queryFn,
    initialData: 'old',
    staleTime: Infinity,
  });
  queue.subscribe(() => {});

  const refresh = createTopicRefresher(queryClient);
  for (let change = 0; change < 20; change++) refresh(['orders']);
  expect(replies).toHaveLength(1);

  replies[0]('newer');
  await expect.poll(() => replies).toHaveLength(2);
  expect(queue.getCurrentResult().data).toBe('newer');
  replies[1]('newest');
  await expect.poll(() => queue.getCurrentResult().data).toBe('newest');
  expect(replies).toHaveLength(2);
});
