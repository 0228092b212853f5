import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Executor } from '../db/database';
import { walletTransactions } from '../db/schema';

export const NEEDS_REVIEW = 'The processor reports a state that needs a look';

export const TAKEN_BACK = {
  disputed: 'The cardholder has disputed it',
  reversed: 'Charged, but since reversed at the processor',
};

/** An alert about money taken back, which outlasts a credit and any later alert. Otherwise null. */
export const lastingAlert = sql`case when ${inArray(walletTransactions.alert, Object.values(TAKEN_BACK))}
  then ${walletTransactions.alert} end`;

export function topUpWith(reference: string): SQL | undefined {
  return and(eq(walletTransactions.providerRef, reference), eq(walletTransactions.type, 'topup'));
}

/** Leaves the top-up for the operator's audit to list. */
export async function raiseAlert(
  { db, log }: { db: Executor; log: Context['log'] },
  reference: string,
  alert: string,
  onlyIf?: SQL,
): Promise<void> {
  const { rowCount } = await db
    .update(walletTransactions)
    .set({ alert: sql`coalesce(${lastingAlert}, ${alert})` })
    .where(and(topUpWith(reference), onlyIf));
  if (rowCount) log.error({ reference, alert }, 'A top-up needs an operator');
}
