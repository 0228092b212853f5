import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { byId, id, instant, pageOf, pageQuery } from './fields';

const wallet = z.object({ balanceMinor: z.int(), currency: z.string() });
export type Wallet = z.infer<typeof wallet>;

export const TRANSACTION_TYPES = [
  'topup',
  'payment',
  'refund',
  'withdrawal',
  'adjustment',
] as const;
export const TRANSACTION_STATUSES = ['pending', 'succeeded', 'failed'] as const;

const walletTransaction = z.object({
  id,
  type: z.enum(TRANSACTION_TYPES),
  status: z.enum(TRANSACTION_STATUSES),
  /** Negative for money leaving the wallet. */
  amountMinor: z.int(),
  orderId: id.nullable(),
  orderReference: z.string().nullable(),
  venueName: z.string().nullable(),
  providerRef: z.string().nullable(),
  /** Why support adjusted the balance, or why a top-up failed. */
  reason: z.string().nullable(),
  /** Set while a top-up is pending, so that its checkout can be reopened. */
  checkoutUrl: z.string().nullable(),
  createdAt: instant,
});
export type WalletTransaction = z.infer<typeof walletTransaction>;

const startedTopUp = z.object({
  transaction: walletTransaction,
  checkoutUrl: z.string(),
});
export type StartedTopUp = z.infer<typeof startedTopUp>;

export const walletEndpoints = {
  'GET /wallet': { summary: "The caller's balance", access: 'account', reply: wallet },
  'GET /wallet/transactions': {
    summary: "The caller's history, newest first",
    access: 'account',
    query: pageQuery,
    reply: pageOf(walletTransaction),
  },
  'GET /wallet/transactions/:id': {
    summary: 'One transaction',
    access: 'account',
    params: byId,
    reply: walletTransaction,
  },
  'POST /wallet/topups': {
    summary: 'Start a card top-up, which stays pending until the processor confirms it',
    access: 'account',
    idempotent: true,
    body: z.object({ amountMinor: z.int() }),
    reply: startedTopUp,
    status: 201,
  },
  'GET /wallet/topups/return': {
    summary: 'The page where a checkout ends. It closes itself and credits nothing',
    access: 'public',
    status: 200,
  },
  'POST /webhooks/card': {
    summary: "The card processor's signed event",
    access: 'public',
    encoding: 'signed-json',
    reply: z.object({ received: z.literal(true) }),
  },
} as const satisfies EndpointTable;
