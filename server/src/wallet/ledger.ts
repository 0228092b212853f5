import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { violates } from '../db/failures';
import type { OrPlaceholders } from '../db/prepared';
import { wallets, walletTransactions } from '../db/schema';
import { Refusal } from '../refusal';
import { lastingAlert } from './top-up-alerts';

// Every change of a balance is in this file, and each goes with a succeeded ledger row.

interface LedgerEntry {
  profileId: string;
  type: 'payment' | 'refund' | 'withdrawal' | 'adjustment';
  /** Negative for money leaving the wallet. */
  amountMinor: number;
  createdAt: Date;
  orderId?: string;
  providerRef?: string;
  reason?: string | null;
}

/** Takes the wallet's row lock. The table's own check refuses an overdraft. */
function moveBalance(
  db: Executor,
  { profileId, amountMinor }: OrPlaceholders<Pick<LedgerEntry, 'profileId' | 'amountMinor'>>,
) {
  return db
    .update(wallets)
    .set({ balanceMinor: sql`${wallets.balanceMinor} + ${amountMinor}` })
    .where(eq(wallets.profileId, profileId))
    .returning({ profileId: wallets.profileId });
}

/** The two halves of an entry, as parts of one statement that may do more besides. */
export function ledgerSteps(db: Executor, entry: OrPlaceholders<LedgerEntry>) {
  return {
    movedWallet: db.$with('moved_wallet').as(moveBalance(db, entry)),
    ledgerRow: db
      .$with('ledger_row')
      .as(db.insert(walletTransactions).values({ ...entry, status: 'succeeded' })),
  };
}

export function explainOverdraft(error: unknown): never {
  if (!violates(error, 'wallets_never_negative')) throw error;
  throw new Refusal('low_balance', 'The wallet does not hold enough for this');
}

export async function postToLedger(tx: Executor, entry: LedgerEntry): Promise<void> {
  const { movedWallet, ledgerRow } = ledgerSteps(tx, entry);
  await tx.with(movedWallet, ledgerRow).select().from(movedWallet).catch(explainOverdraft);
}

/** For a locked top-up that has not succeeded yet. A deleted guest's is recorded, with no wallet to credit. */
export async function creditTopUp(
  tx: Executor,
  { id, profileId, amountMinor }: { id: string; profileId: string | null; amountMinor: number },
): Promise<void> {
  await tx
    .update(walletTransactions)
    .set({ status: 'succeeded', reason: null, alert: lastingAlert })
    .where(eq(walletTransactions.id, id));
  if (profileId) await moveBalance(tx, { profileId, amountMinor });
}
