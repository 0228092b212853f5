import type { Page } from '@bluehour/core/api/fields';
import type { WalletTransaction } from '@bluehour/core/api/wallet';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { pageByTime, type PageStart, pageStartOf } from '../db/paging';
import { type Placeholders, prepared } from '../db/prepared';
import { orders, venues, walletTransactions } from '../db/schema';
import { found } from '../refusal';

function selectTransactions(db: Executor) {
  const { id, type, status, amountMinor, orderId, providerRef, reason, checkoutUrl, createdAt } =
    walletTransactions;
  return db
    .select({
      id,
      type,
      status,
      amountMinor,
      orderId,
      orderReference: orders.reference,
      venueName: venues.name,
      providerRef,
      reason,
      checkoutUrl,
      createdAt,
    })
    .from(walletTransactions)
    .leftJoin(orders, eq(orders.id, walletTransactions.orderId))
    .leftJoin(venues, eq(venues.id, orders.venueId));
}

function present(
  row: Omit<WalletTransaction, 'createdAt'> & { createdAt: Date },
): WalletTransaction {
  return {
    ...row,
    checkoutUrl: row.status === 'pending' ? row.checkoutUrl : null,
    createdAt: row.createdAt.toISOString(),
  };
}

const paging = pageByTime(walletTransactions, { by: 'createdAt', first: 'newest' });

const selectPage = prepared(
  'transactions',
  (db, page: Placeholders<PageStart & { profileId: string }>) =>
    selectTransactions(db)
      .where(and(eq(walletTransactions.profileId, page.profileId), paging.where(page)))
      .orderBy(...paging.orderBy)
      .limit(paging.limit),
);

export async function listTransactions(
  db: Executor,
  profileId: string,
  cursor?: string,
): Promise<Page<WalletTransaction>> {
  const rows = await selectPage(db, { profileId, ...pageStartOf(cursor) });
  return paging.toPage(rows, present);
}

export async function readTransaction(
  db: Executor,
  profileId: string,
  id: string,
): Promise<WalletTransaction> {
  const [row] = await selectTransactions(db).where(
    and(eq(walletTransactions.id, id), eq(walletTransactions.profileId, profileId)),
  );
  return present(found(row, 'Transaction'));
}
