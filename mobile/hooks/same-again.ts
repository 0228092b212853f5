import type { Order } from '@bluehour/core/api/orders';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useSession } from '@/contexts/session';
import { useToast } from '@/contexts/toasts';
import { lookUpPayment } from '@/services/pay-for-cart';
import { lineKeyOf, repeatRound } from '@/utils/cart-lines';
import { useAppNavigation } from './navigation';

/** Puts an earlier round back in the cart at today's prices, and opens the cart. */
export function useSameAgain(): { isPending: boolean; mutate(round: Order): void } {
  const session = useSession();
  const { call, visits } = session;
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const showToast = useToast();

  return useMutation({
    async mutationFn({ venueId, lines: round }: Order) {
      // The earlier round's key must be settled first, or this one would pass for its repeat.
      await lookUpPayment(session, venueId);
      const menu = await call('GET /menu/:venueId', { params: { venueId } });
      queryClient.setQueryData(['menu', venueId], menu);

      const { lines, gone } = repeatRound(round, menu);
      // The round replaces its own lines, so that tapping twice does not double it.
      const inCart = visits.read()[venueId]?.lines ?? [];
      const others = inCart.filter(
        (kept) => !lines.some((line) => lineKeyOf(line) === lineKeyOf(kept)),
      );
      visits.update(venueId, { lines: [...others, ...lines] });
      return { venueId, leftOut: gone };
    },
    onSuccess: (cart) => navigation.isFocused() && navigation.navigate('Checkout', cart),
    onError: (error) =>
      showToast({ tone: 'red', title: 'The round was not added', body: error.message }),
  });
}
