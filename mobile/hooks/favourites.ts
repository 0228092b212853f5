import type { Venue } from '@bluehour/core/api/venues';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '@/contexts/session';
import { useToast } from '@/contexts/toasts';
import { KEPT_OFFLINE } from '@/services/account-cache';

const queryKey = ['favourites'];

export function useFavourites(): UseQueryResult<Venue[]> {
  const { call } = useSession();
  return useQuery({
    queryKey,
    queryFn: async () => (await call('GET /favourites')).items,
    meta: KEPT_OFFLINE,
  });
}

interface Heart {
  venue: Venue;
  liked: boolean;
}

/** The heart changes at once, and changes back if the server does not follow. */
export function useSetFavourite(): (heart: Heart) => void {
  const { call } = useSession();
  const queryClient = useQueryClient();
  const showToast = useToast();

  function show({ venue, liked }: Heart): void {
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<Venue[]>(queryKey, (venues) => {
      const others = venues?.filter(({ id }) => id !== venue.id);
      return others && liked ? [venue, ...others] : others;
    });
  }

  return useMutation({
    mutationKey: queryKey,
    mutationFn: ({ venue, liked }: Heart) =>
      call(liked ? 'PUT /favourites/:venueId' : 'DELETE /favourites/:venueId', {
        params: { venueId: venue.id },
      }),
    // Quick taps reach the server in the order that they were made.
    scope: { id: 'favourites' },
    onMutate: show,
    onError(error, heart) {
      show({ ...heart, liked: !heart.liked });
      showToast({ tone: 'red', title: 'Favourite not saved', body: error.message });
    },
    onSettled() {
      if (queryClient.isMutating({ mutationKey: queryKey }) === 1)
        void queryClient.invalidateQueries({ queryKey });
    },
  }).mutate;
}
