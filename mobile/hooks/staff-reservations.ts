import type { StaffReservation } from '@bluehour/core/api/reservations';
import type { Reply, Sent } from '@bluehour/core/api/routes';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { LIVE_POLL_MS } from '@/constants/timings';
import { useSession } from '@/contexts/session';
import { type PagedQuery, usePagedQuery, useRefresh } from './queries';

export type VenueBook = PagedQuery<Reply<'GET /staff/reservations'>>;

export function useVenueBook(query: Sent<'GET /staff/reservations', 'query'>): VenueBook {
  const { call } = useSession();
  return usePagedQuery({
    queryKey: ['reservations', 'venue', query],
    fetchPage: (cursor) => call('GET /staff/reservations', { query: { ...query, cursor } }),
    keepWhileLoading: true,
    pollMs: LIVE_POLL_MS,
  });
}

export function useVenueReservation(id: string): UseQueryResult<StaffReservation> {
  const { call } = useSession();
  return useQuery({
    queryKey: ['reservations', 'venue', id],
    queryFn: () => call('GET /staff/reservations/:id', { params: { id } }),
    refetchInterval: LIVE_POLL_MS,
    gcTime: 0,
  });
}

type DoorMutation<Input> = UseMutationResult<StaffReservation, Error, Input>;

function useDoorMutation<Input>(
  mutationFn: (input: Input) => Promise<StaffReservation>,
): DoorMutation<Input> {
  return useMutation({ mutationFn, onSettled: useRefresh('reservations') });
}

export function useAnswerReservation(
  booking: StaffReservation,
): DoorMutation<Omit<Sent<'POST /staff/reservations/:id/status', 'body'>, 'seen'>> {
  const { call } = useSession();
  const { startsAt, partySize } = booking.change ?? booking;
  return useDoorMutation((answer) =>
    call('POST /staff/reservations/:id/status', {
      params: { id: booking.id },
      body: { ...answer, seen: { startsAt, partySize } },
    }),
  );
}

export function useRecordArrival(): DoorMutation<string> {
  const { call } = useSession();
  return useDoorMutation((id) => call('POST /staff/reservations/:id/arrival', { params: { id } }));
}

export function useCheckIn(): DoorMutation<string> {
  const { call } = useSession();
  return useDoorMutation((code) => call('POST /staff/check-ins', { body: { code } }));
}
