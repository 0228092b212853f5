import type { Page } from '@bluehour/core/api/fields';
import type { LineRefund, Order, OrderLine, Takings } from '@bluehour/core/api/orders';
import type { OrderStatus } from '@bluehour/core/order-status';
import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { LIVE_POLL_MS, SLOW_POLL_MS } from '@/constants/timings';
import { type Session, useSession } from '@/contexts/session';
import { useToast } from '@/contexts/toasts';
import { failedWith } from '@/services/api';
import { sendOnce } from '@/services/send-once';
import { type PagedQuery, usePagedQuery, useRefresh } from './queries';

const QUEUE_KEY = ['orders', 'queue'];

async function fetchWholeQueue(call: Session['call'], cursor?: string): Promise<Order[]> {
  const { items, nextCursor } = await call('GET /staff/orders', { query: { cursor } });
  return nextCursor ? [...items, ...(await fetchWholeQueue(call, nextCursor))] : items;
}

/** Every open order, oldest first. It is polled behind other tabs too, so that the bell still rings. */
export function useOrderQueue(): UseQueryResult<Order[]> {
  const { call } = useSession();
  return useQuery({
    queryKey: QUEUE_KEY,
    queryFn: () => fetchWholeQueue(call),
    refetchInterval: LIVE_POLL_MS,
    refetchIntervalInBackground: true,
    gcTime: 0,
  });
}

export function useVenueOrder(id: string): UseQueryResult<Order> {
  const { call } = useSession();
  return useQuery({
    queryKey: ['orders', 'venue', id],
    queryFn: () => call('GET /staff/orders/:id', { params: { id } }),
    refetchInterval: LIVE_POLL_MS,
    gcTime: 0,
  });
}

export function useFinishedOrders(): PagedQuery<Page<Order>> {
  const { call } = useSession();
  return usePagedQuery({
    queryKey: ['orders', 'finished'],
    fetchPage: (cursor) => call('GET /staff/orders', { query: { show: 'finished', cursor } }),
    pollMs: SLOW_POLL_MS,
  });
}

export function useTakings(): UseQueryResult<Takings> {
  const { call } = useSession();
  return useQuery({
    queryKey: ['takings'],
    queryFn: () => call('GET /staff/takings'),
    refetchInterval: SLOW_POLL_MS,
    staleTime: 0,
    subscribed: useIsFocused(),
  });
}

type QueueMutation<Input> = UseMutationResult<Order, Error, Input>;

function useQueueMutation<Input>(
  mutationFn: (input: Input) => Promise<Order>,
): QueueMutation<Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(changed) {
      // A poll that left before the change would put the old status back.
      void queryClient.cancelQueries({ queryKey: QUEUE_KEY });
      queryClient.setQueryData<Order[]>(QUEUE_KEY, (queue) =>
        queue?.map((order) => (order.id === changed.id ? changed : order)),
      );
    },
    onSettled: useRefresh('orders'),
  });
}

export function useAdvanceOrder(id: string): QueueMutation<OrderStatus> {
  const { call } = useSession();
  return useQueueMutation((status) =>
    call('POST /staff/orders/:id/status', { params: { id }, body: { status } }),
  );
}

export function useCancelOrder(id: string): QueueMutation<string> {
  const { call } = useSession();
  return useQueueMutation((reason) =>
    call('POST /staff/orders/:id/cancel', { params: { id }, body: { reason } }),
  );
}

/** `line` is as staff saw it on asking: once they have seen a refund land, the same again is a second one. */
export function useRefundLine(
  id: string,
  line: OrderLine,
): QueueMutation<Omit<LineRefund, 'orderLineId'>> {
  const { call, profileAtSignIn } = useSession();
  const showToast = useToast();
  return useQueueMutation((refund) => {
    const body = { ...refund, orderLineId: line.id };
    return sendOnce(profileAtSignIn.id, 'refund', {
      intent: [line.id, line.refundedQty],
      send: (idempotencyKey) =>
        call('POST /staff/orders/:id/refunds', { params: { id }, body, idempotencyKey }).catch(
          (error: unknown) => {
            // An earlier try, with another reason or quantity, went through after all.
            if (!failedWith(error, 'key_reused')) throw error;
            showToast({
              tone: 'amber',
              title: 'Your earlier refund went through',
              body: 'Nothing more was refunded. Check the receipt.',
            });
            return call('GET /staff/orders/:id', { params: { id } });
          },
        ),
    });
  });
}
