import { formatMoney } from '@bluehour/core/money';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { type Executor, inTransaction } from '../db/database';
import { violates } from '../db/failures';
import { walletTransactions } from '../db/schema';
import { found, Refusal } from '../refusal';
import { postToLedger } from './ledger';
import { lockWallet } from './wallets';

export interface SupportEntry {
  profileId: string;
  type: 'withdrawal' | 'adjustment';
  /** Negative for money leaving the wallet. */
  amountMinor: number;
  /** The operator's reference, such as that of a bank transfer. It makes a repeat harmless. */
  providerRef: string;
  reason?: string;
}

interface RecordedEntry {
  isRepeat: boolean;
  balanceMinor: number;
}

async function findEarlierAmount(tx: Executor, entry: SupportEntry): Promise<number | undefined> {
  const [earlier] = await tx
    .select({ amountMinor: walletTransactions.amountMinor })
    .from(walletTransactions)
    .where(
      and(
        eq(walletTransactions.profileId, entry.profileId),
        eq(walletTransactions.type, entry.type),
        sql`lower(${walletTransactions.providerRef}) = lower(${entry.providerRef})`,
      ),
    );
  return earlier?.amountMinor;
}

export async function recordSupportEntry(
  context: Context,
  entry: SupportEntry,
): Promise<RecordedEntry> {
  const money = (amountMinor: number): string => formatMoney(amountMinor, context.currency);
  const referenceTaken = (by: string): Refusal =>
    new Refusal(
      'key_reused',
      `The reference ${entry.providerRef} already belongs to ${by}. Nothing was recorded.`,
    );

  const recorded = await inTransaction(context.db, async (tx) => {
    const { balanceMinor } = found(await lockWallet(tx, entry.profileId), 'Wallet');
    const earlierMinor = await findEarlierAmount(tx, entry);
    if (earlierMinor === entry.amountMinor) return { isRepeat: true, balanceMinor };
    if (earlierMinor !== undefined)
      throw referenceTaken(`this guest's ${entry.type} of ${money(earlierMinor)}`);
    if (balanceMinor + entry.amountMinor < 0) {
      throw new Refusal(
        'low_balance',
        `The wallet holds only ${money(balanceMinor)}. Nothing was recorded.`,
      );
    }
    await postToLedger(tx, { ...entry, createdAt: context.now() }).catch((error: unknown) => {
      const taken = ['reference', 'support_reference'].some((index) =>
        violates(error, `wallet_transactions_one_per_${index}`),
      );
      if (!taken) throw error;
      throw referenceTaken(`another guest's ${entry.type}`);
    });
    return { isRepeat: false, balanceMinor: balanceMinor + entry.amountMinor };
  });
  if (!recorded.isRepeat) context.announce({ topics: ['wallet'], profileId: entry.profileId });
  return recorded;
}
