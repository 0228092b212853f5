import { TRANSACTION_STATUSES, TRANSACTION_TYPES } from '@bluehour/core/api/wallet';
import { sql } from 'drizzle-orm';
import {
  char,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerId } from './accounts';
import { idempotencyColumns, instantNow, primaryId } from './columns';
import { orders } from './orders';

export const wallets = pgTable(
  'wallets',
  {
    profileId: ownerId().primaryKey(),
    balanceMinor: integer().notNull().default(0),
    currency: char({ length: 3 }).notNull(),
  },
  (t) => [check('wallets_never_negative', sql`${t.balanceMinor} >= 0`)],
);

export const transactionType = pgEnum('transaction_type', TRANSACTION_TYPES);
export const transactionStatus = pgEnum('transaction_status', TRANSACTION_STATUSES);

export const walletTransactions = pgTable(
  'wallet_transactions',
  {
    id: primaryId(),
    profileId: uuid().references(() => wallets.profileId, { onDelete: 'set null' }),
    type: transactionType().notNull(),
    amountMinor: integer().notNull(),
    orderId: uuid().references(() => orders.id),
    /** The card processor's id for a top-up; the operator's reference for a support entry. */
    providerRef: text(),
    status: transactionStatus().notNull(),
    reason: text(),
    checkoutUrl: text(),
    /** Why an operator must look at this top-up. The audit lists these. */
    alert: text(),
    ...idempotencyColumns(),
    createdAt: instantNow(),
  },
  (t) => [
    check(
      'wallet_transactions_sign_fits_type',
      sql`case ${t.type} when 'payment' then ${t.amountMinor} <= 0 when 'withdrawal' then ${t.amountMinor} < 0 when 'adjustment' then ${t.amountMinor} <> 0 else ${t.amountMinor} > 0 end`,
    ),
    check(
      'wallet_transactions_only_topups_wait',
      sql`${t.type} = 'topup' or ${t.status} = 'succeeded'`,
    ),
    uniqueIndex('wallet_transactions_one_payment_per_order')
      .on(t.orderId)
      .where(sql`${t.type} = 'payment'`),
    uniqueIndex('wallet_transactions_one_per_reference')
      .on(t.providerRef, t.type)
      .where(sql`${t.providerRef} is not null`),
    uniqueIndex('wallet_transactions_one_per_support_reference')
      .on(sql`lower(${t.providerRef})`, t.type)
      .where(sql`${t.type} in ('withdrawal', 'adjustment')`),
    uniqueIndex('wallet_transactions_one_per_key')
      .on(t.profileId, t.idempotencyKey)
      .where(sql`${t.idempotencyKey} is not null`),
    index('wallet_transactions_by_guest').on(t.profileId, t.createdAt, t.id),
    index('wallet_transactions_pending')
      .on(t.createdAt)
      .where(sql`${t.status} = 'pending'`),
  ],
);
