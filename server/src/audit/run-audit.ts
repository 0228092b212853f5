import { formatMoney } from '@bluehour/core/money';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { inTransaction } from '../db/database';
import { checkBalances } from './check-balances';
import { checkEntriesHaveOrders, checkOrders } from './check-orders';
import { checkTopUps } from './check-top-ups';
import type { AuditFinding, Books } from './finding';

const CHECKS = [checkBalances, checkOrders, checkEntriesHaveOrders, checkTopUps];

/** Everything about the money that does not add up. It locks nothing and changes nothing. */
export async function runAudit(
  context: Pick<Context, 'db' | 'now' | 'currency'>,
): Promise<AuditFinding[]> {
  return inTransaction(context.db, async (tx) => {
    // One snapshot, so that a payment made meanwhile is in every check or in none.
    await tx.execute(sql`set transaction isolation level repeatable read, read only`);
    const books: Books = {
      db: tx,
      at: context.now(),
      money: (amountMinor) => formatMoney(amountMinor, context.currency),
    };
    const findings: AuditFinding[][] = [];
    for (const check of CHECKS) findings.push(await check(books));
    return findings.flat();
  });
}
