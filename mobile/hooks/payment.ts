import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { LIVE_POLL_MS } from '@/constants/timings';
import { useSession } from '@/contexts/session';
import { failedWith, leavesOutcomeUnknown } from '@/services/api';
import { buzzForSuccess } from '@/services/haptics';
import { lookUpPayment, type Paid, payForCart } from '@/services/pay-for-cart';
import type { Visit } from '@/types/visit';
import { useOnline } from './online';
import { orderKey } from './orders';
import { useRefresh } from './queries';

export interface Payment {
  stage: 'ready' | 'paying' | 'checking';
  /** Why the last tap made no order. */
  problem: string | undefined;
  menuChanged: boolean;
  pay(): void;
}

export function usePayment(visit: Visit, onPaid: (paid: Paid) => void): Payment {
  const session = useSession();
  const queryClient = useQueryClient();
  const online = useOnline();
  const onSettled = useRefresh('orders', 'wallet', 'menu');
  const venueId = visit.venue.id;
  const mutationKey = ['pay', venueId];

  function finish(paid: Paid): void {
    queryClient.setQueryData(orderKey(paid.order.id), paid.order);
    buzzForSuccess();
    onPaid(paid);
  }

  const payment = useMutation({
    mutationKey,
    mutationFn: (sent: Visit) => payForCart(session, sent),
    onSuccess: finish,
    onSettled,
  });
  const lookUp = useMutation({
    mutationFn: (key: string) => lookUpPayment(session, venueId, key),
    onSuccess: (order) => order && finish({ order, earlier: false }),
    onSettled,
  });

  // Counted across screens, since the guest may leave the cart and come back while it is paying.
  const paying = useIsMutating({ mutationKey }) > 0 || payment.isPending;
  const keyInDoubt = visit.paymentInDoubt && !paying ? visit.paymentKey : null;
  const { mutate: startLookUp, status: lookUpStatus } = lookUp;
  useEffect(() => {
    if (!keyInDoubt || !online || lookUpStatus === 'pending') return;
    const timer = setTimeout(
      () => startLookUp(keyInDoubt),
      lookUpStatus === 'error' ? LIVE_POLL_MS : 500,
    );
    return () => clearTimeout(timer);
  }, [keyInDoubt, online, lookUpStatus, startLookUp]);

  // A refusal was about the cart as it was sent, so an edit puts it to rest.
  const refusal =
    payment.variables?.lines === visit.lines && !leavesOutcomeUnknown(payment.error)
      ? payment.error
      : null;
  const notFound =
    lookUp.data === null
      ? 'We found no order for that payment. Your cart is as you left it, and paying again cannot charge you twice.'
      : undefined;

  return {
    stage: paying ? 'paying' : keyInDoubt ? 'checking' : 'ready',
    problem: refusal?.message ?? notFound,
    menuChanged: failedWith(refusal, 'menu_changed'),
    pay() {
      if (queryClient.isMutating({ mutationKey })) return;
      lookUp.reset();
      payment.mutate(visit);
    },
  };
}
