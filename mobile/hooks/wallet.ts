import type { Page } from '@bluehour/core/api/fields';
import type { Wallet, WalletTransaction } from '@bluehour/core/api/wallet';
import { useIsFocused } from '@react-navigation/native';
import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { LIVE_POLL_MS } from '@/constants/timings';
import { useSession } from '@/contexts/session';
import { KEPT_OFFLINE } from '@/services/account-cache';
import { sendOnce } from '@/services/send-once';
import { type PagedQuery, usePagedQuery, useRefresh } from './queries';

export function useBalance(pollMs?: number): UseQueryResult<Wallet> {
  const { call } = useSession();
  return useQuery({
    queryKey: ['wallet', 'balance'],
    queryFn: () => call('GET /wallet'),
    refetchInterval: pollMs,
    subscribed: useIsFocused(),
    meta: KEPT_OFFLINE,
  });
}

export function useTransactions(pollMs?: number): PagedQuery<Page<WalletTransaction>> {
  const { call } = useSession();
  return usePagedQuery({
    queryKey: ['wallet', 'history'],
    fetchPage: (cursor) => call('GET /wallet/transactions', { query: { cursor } }),
    keptOffline: true,
    pollMs,
  });
}

/** Follows one top-up for as long as it is pending. */
export function useTopUpProgress(id: string | undefined): WalletTransaction | undefined {
  const { call } = useSession();
  return useQuery({
    queryKey: ['wallet', 'top-up', id],
    queryFn: id ? () => call('GET /wallet/transactions/:id', { params: { id } }) : skipToken,
    refetchInterval: ({ state }) =>
      (state.data?.status ?? 'pending') === 'pending' ? LIVE_POLL_MS : false,
  }).data;
}

export function useStartTopUp(): UseMutationResult<WalletTransaction, Error, number> {
  const { call, profileAtSignIn } = useSession();
  return useMutation({
    mutationFn: (amountMinor: number) =>
      sendOnce<WalletTransaction>(profileAtSignIn.id, 'top-up', {
        intent: amountMinor,
        send: async (idempotencyKey) =>
          (await call('POST /wallet/topups', { body: { amountMinor }, idempotencyKey }))
            .transaction,
        isOver: ({ status }) => status !== 'pending',
      }),
    onSettled: useRefresh('wallet'),
  });
}
