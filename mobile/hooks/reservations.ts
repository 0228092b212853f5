import type { Page } from '@bluehour/core/api/fields';
import type { BookableNight, Reservation, Slot } from '@bluehour/core/api/reservations';
import type { Sent } from '@bluehour/core/api/routes';
import { LIVE_RESERVATION_STATUSES } from '@bluehour/core/reservation-status';
import { MINUTE_MS } from '@bluehour/core/wall-time';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { LIVE_POLL_MS } from '@/constants/timings';
import { useSession } from '@/contexts/session';
import { sendOnce } from '@/services/send-once';
import { type PagedQuery, usePagedQuery, useRefresh } from './queries';

export function useOwnReservations(
  show: 'upcoming' | 'past',
  pollMs?: number,
): PagedQuery<Page<Reservation>> {
  const { call } = useSession();
  return usePagedQuery({
    queryKey: ['reservations', 'own', show],
    fetchPage: (cursor) => call('GET /reservations', { query: { show, cursor } }),
    keptOffline: true,
    pollMs,
  });
}

/** `listed` is the copy from a list, if there is one, which is what shows offline. */
export function useReservation(
  id: string,
  listed: Reservation | undefined,
): UseQueryResult<Reservation> {
  const { call } = useSession();
  return useQuery({
    queryKey: ['reservations', 'one', id],
    queryFn: () => call('GET /reservations/:id', { params: { id } }),
    initialData: listed,
    refetchInterval: LIVE_POLL_MS,
    staleTime: 0,
    gcTime: 0,
  });
}

export function useNights(id: string): UseQueryResult<BookableNight[]> {
  const { call } = useSession();
  return useQuery({
    queryKey: ['nights', id],
    queryFn: async () => (await call('GET /venues/:id/nights', { params: { id } })).items,
    gcTime: 0,
  });
}

export function useSlots(id: string, date: string, partySize: number): UseQueryResult<Slot[]> {
  const { call } = useSession();
  return useQuery({
    queryKey: ['reservations', 'slots', id, date, partySize],
    queryFn: async () =>
      (await call('GET /venues/:id/slots', { params: { id }, query: { date, partySize } })).items,
    // Another party size keeps the grid in place; another night must not show this one's times.
    placeholderData: (slots, query) => (query?.queryKey.includes(date) ? slots : undefined),
    refetchInterval: MINUTE_MS,
    gcTime: MINUTE_MS,
  });
}

/** Makes a booking, or changes the one with `changingId`. */
export function useSaveReservation(
  changingId: string | undefined,
): UseMutationResult<Reservation, Error, Sent<'POST /reservations', 'body'>> {
  const { call, profileAtSignIn } = useSession();
  return useMutation({
    mutationFn: (body: Sent<'POST /reservations', 'body'>) =>
      changingId
        ? call('PATCH /reservations/:id', { params: { id: changingId }, body })
        : sendOnce<Reservation>(profileAtSignIn.id, 'reserve', {
            intent: body,
            send: (idempotencyKey) => call('POST /reservations', { body, idempotencyKey }),
            isOver: ({ status }) => !LIVE_RESERVATION_STATUSES.includes(status),
          }),
    onSettled: useRefresh('reservations'),
  });
}

export function useCancelReservation(id: string): UseMutationResult<Reservation, Error, void> {
  const { call } = useSession();
  return useMutation({
    mutationFn: () => call('POST /reservations/:id/cancel', { params: { id } }),
    onSettled: useRefresh('reservations'),
  });
}
