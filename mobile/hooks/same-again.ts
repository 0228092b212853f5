import type { Order } from '@bluehour/core/api/orders';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useSession } from '@/contexts/session';
import { useToast } from '@/contexts/toasts';
import { lineKeyOf, repeatRound } from '@/utils/cart-lines';
import { useAppNavigation } from './navigation';

/** Puts an earlier round back in the cart at today's prices, and opens the cart. */
export function useSameAgain(): UseMutationResult<unknown, Error, Order> {
  const { call, visits } = useSession();
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const showToast = useToast();

  return useMutation({
    mutationFn: ({ venueId }: Order) => call('GET /menu/:venueId', { params: { venueId } }),
    onError: (error) =>
      showToast({ tone: 'red', title: 'The round was not added', body: error.message }),
    onSuccess(menu, { venueId, lines: round }) {
      queryClient.setQueryData(['menu', venueId], menu);
      const { lines, gone } = repeatRound(round, menu);
      // The round replaces its own lines, so that tapping twice does not double it.
      const others = visits
        .read()
        [venueId]?.lines.filter(
          (kept) => !lines.some((line) => lineKeyOf(line) === lineKeyOf(kept)),
        );
      visits.update(venueId, { lines: [...(others ?? []), ...lines] });
      navigation.navigate('Checkout', { venueId, leftOut: gone });
    },
  });
}
