import type { Page } from '@bluehour/core/api/fields';
import type { Order } from '@bluehour/core/api/orders';
import { isOrderOpen } from '@bluehour/core/order-status';
import { useIsFocused } from '@react-navigation/native';
import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { LIVE_POLL_MS, SLOW_POLL_MS } from '@/constants/timings';
import { useSession } from '@/contexts/session';
import { KEPT_OFFLINE, KEPT_WHILE_RECENT } from '@/services/account-cache';
import { type PagedQuery, usePagedQuery, useRefresh } from './queries';

export const orderKey = (id: string): string[] => ['orders', 'one', id];
const OPEN_KEY = ['orders', 'open'];
const HISTORY_KEY = ['orders', 'history'];

/** An order that a list has already brought opens at once, and offline too. */
function findListed(
  queryClient: QueryClient,
  id: string,
): { order: Order; at: number } | undefined {
  const open = queryClient.getQueryState<Page<Order>>(OPEN_KEY);
  const history = queryClient.getQueryState<{ pages: Page<Order>[] }>(HISTORY_KEY);
  return [
    ...(open?.data?.items ?? []).map((order) => ({ order, at: open!.dataUpdatedAt })),
    ...(history?.data?.pages ?? []).flatMap(({ items }) =>
      items.map((order) => ({ order, at: history!.dataUpdatedAt })),
    ),
  ].find(({ order }) => order.id === id);
}

export function useOrder(id: string): UseQueryResult<Order> {
  const { call } = useSession();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: orderKey(id),
    queryFn: () => call('GET /orders/:id', { params: { id } }),
    initialData: () => findListed(queryClient, id)?.order,
    initialDataUpdatedAt: () => findListed(queryClient, id)?.at,
    refetchInterval: ({ state }) =>
      !state.data || isOrderOpen(state.data.status) ? LIVE_POLL_MS : SLOW_POLL_MS,
    subscribed: useIsFocused(),
    meta: KEPT_WHILE_RECENT,
  });
}

export function useOpenOrders(): Order[] | undefined {
  const { call } = useSession();
  return useQuery({
    queryKey: OPEN_KEY,
    queryFn: () => call('GET /orders', { query: { show: 'open' } }),
    refetchInterval: ({ state }) => (state.data?.items.length ? LIVE_POLL_MS : false),
    subscribed: useIsFocused(),
    meta: KEPT_OFFLINE,
  }).data?.items;
}

export function useOrderHistory(): PagedQuery<Page<Order>> {
  const { call } = useSession();
  return usePagedQuery({
    queryKey: HISTORY_KEY,
    fetchPage: (cursor) => call('GET /orders', { query: { cursor } }),
    keptOffline: true,
  });
}

export function useLastRound(venueId: string): Order | undefined {
  const { call } = useSession();
  const { data } = useQuery({
    queryKey: ['orders', 'at', venueId],
    queryFn: () => call('GET /orders', { query: { venueId } }),
    subscribed: useIsFocused(),
  });
  return data?.items.find(({ status }) => status !== 'cancelled');
}

export function useCancelOwnOrder(id: string): UseMutationResult<Order, Error, void> {
  const { call } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => call('POST /orders/:id/cancel', { params: { id } }),
    onSuccess: (order) => queryClient.setQueryData(orderKey(id), order),
    onSettled: useRefresh('orders', 'wallet'),
  });
}
