import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { type Executor, inTransaction } from '../db/database';
import { walletTransactions } from '../db/schema';
import { Refusal } from '../refusal';
import { failTopUp } from './settle-top-up';
import { topUpWith } from './top-up-alerts';

type TopUpRow = typeof walletTransactions.$inferSelect;

async function lockTopUp(db: Executor, reference: string): Promise<TopUpRow> {
  const [topUp] = await db
    .select()
    .from(walletTransactions)
    .where(topUpWith(reference))
    .for('update');
  if (!topUp) throw new Refusal('not_found', `No top-up has the reference ${reference}`);
  return topUp;
}

/** False when it had failed already. */
export async function failStuckTopUp(context: Context, reference: string): Promise<boolean> {
  if (await failTopUp(context, reference, 'Support closed this unfinished payment')) return true;
  const { status } = await lockTopUp(context.db, reference);
  if (status === 'failed') return false;
  throw new Refusal(
    'status_conflict',
    `Top-up ${reference} has been credited, so it cannot fail. Record an adjustment instead.`,
  );
}

/** Returns the top-up as it was, with the alert that is now gone. */
export function clearTopUpAlert({ db }: Context, reference: string): Promise<TopUpRow> {
  return inTransaction(db, async (tx) => {
    const topUp = await lockTopUp(tx, reference);
    await tx
      .update(walletTransactions)
      .set({ alert: null })
      .where(eq(walletTransactions.id, topUp.id));
    return topUp;
  });
}
