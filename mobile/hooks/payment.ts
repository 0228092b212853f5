import { StackActions } from '@react-navigation/native';
import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { LIVE_POLL_MS } from '@/constants/timings';
import { useSession } from '@/contexts/session';
import { useToast } from '@/contexts/toasts';
import { failedWith } from '@/services/api';
import { buzzForSuccess } from '@/services/haptics';
import { lookUpPayment, type Paid, payForCart } from '@/services/pay-for-cart';
import type { RootStackParams } from '@/types/navigation';
import type { Visit } from '@/types/visit';
import { useFromVisits } from './cart';
import { useAppNavigation } from './navigation';
import { orderKey } from './orders';
import { useRefresh } from './queries';

const mutationKey = ['pay'];
const NOT_FOUND =
  'We found no order for that payment. Your cart is as you left it, and paying again cannot charge you twice.';

export interface Payment {
  stage: 'ready' | 'paying' | 'checking';
  /** Why the last tap made no order. */
  problem: string | undefined;
  menuChanged: boolean;
  pay(): void;
}

/** Opens tracking for a guest who is waiting at the cart, and tells one who has moved on. */
function useShowPaid(): (paid: Paid) => void {
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const refresh = useRefresh('orders', 'wallet');

  return ({ order, earlier }) => {
    queryClient.setQueryData(orderKey(order.id), order);
    refresh();
    buzzForSuccess();
    const tracking = { orderId: order.id };
    const top = navigation.getState()?.routes.at(-1);
    const atCart =
      top?.name === 'Checkout' &&
      (top.params as RootStackParams['Checkout']).venueId === order.venueId;
    // Back to an earlier round's tracking if there is one, so that rounds do not pile up.
    if (atCart) navigation.dispatch(StackActions.popTo('Order', tracking));
    if (atCart && !earlier) return;
    showToast({
      tone: 'blue',
      title: 'Your earlier order went through',
      body: 'You were charged once. Anything that you added since is still in your cart.',
      onPress: () => navigation.navigate('Order', tracking),
    });
  };
}

export function usePayment(visit: Visit): Payment {
  const session = useSession();
  const queryClient = useQueryClient();
  const { mutate, isPending, variables, error } = useMutation({
    mutationKey,
    mutationFn: (sent: Visit) => payForCart(session, sent),
    onSuccess: useShowPaid(),
    onError: useRefresh('wallet', 'menu'),
  });
  // Counted across screens, since the guest may leave the cart and come back while it is paying.
  const paying = useIsMutating({ mutationKey }) > 0 || isPending;
  const outcome = visit.payment?.outcome;
  // A refusal was about the cart as it was sent, so an edit puts it to rest.
  const refusal = outcome === 'refused' && variables?.lines === visit.lines ? error : null;

  return {
    stage: paying ? 'paying' : outcome === 'unknown' ? 'checking' : 'ready',
    problem: outcome === 'not_found' ? NOT_FOUND : refusal?.message,
    menuChanged: failedWith(refusal, 'menu_changed'),
    pay: () => void (queryClient.isMutating({ mutationKey }) || mutate(visit)),
  };
}

/**
 * Looks for the order behind each key that a cart still holds: at the start, on coming back online
 * and whenever orders change. A key left lying would take the next round for a repeat.
 */
export function useUnsettledPayments(): void {
  const session = useSession();
  const queryClient = useQueryClient();
  const showPaid = useShowPaid();
  const paying = useIsMutating({ mutationKey }) > 0;
  const inDoubt = useFromVisits((visits) =>
    Object.values(visits).some(({ payment }) => payment?.outcome === 'unknown'),
  );

  useQuery({
    queryKey: ['orders', 'unsettled'],
    async queryFn() {
      for (const venueId of Object.keys(session.visits.read())) {
        const paid =
          !queryClient.isMutating({ mutationKey }) && (await lookUpPayment(session, venueId));
        if (paid) showPaid(paid);
      }
      return null;
    },
    enabled: !paying,
    staleTime: 0,
    refetchInterval: inDoubt && LIVE_POLL_MS,
  });
}
