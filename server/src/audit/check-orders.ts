import { and, eq, inArray, isNull, ne, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { orderLines, orders, venues, walletTransactions } from '../db/schema';
import type { AuditFinding, Books } from './finding';

const orZero = (sum: SQLWrapper): SQL<number> => sql`coalesce(${sum}, 0)`.mapWith(Number);

function selectUnevenOrders(db: Books['db']) {
  const { type, amountMinor } = walletTransactions;
  const ledger = db
    .select({
      orderId: walletTransactions.orderId,
      paid: sql`-sum(${amountMinor}) filter (where ${type} = 'payment')`.as('paid'),
      paidBack: sql`sum(${amountMinor}) filter (where ${type} = 'refund')`.as('paid_back'),
    })
    .from(walletTransactions)
    .groupBy(walletTransactions.orderId)
    .as('ledger');
  const lines = db
    .select({
      orderId: orderLines.orderId,
      sold: sql`sum(${orderLines.unitPriceMinor}::bigint * ${orderLines.qty})`.as('sold'),
      returned: sql`sum(${orderLines.unitPriceMinor}::bigint * ${orderLines.refundedQty})`.as(
        'returned',
      ),
    })
    .from(orderLines)
    .groupBy(orderLines.orderId)
    .as('lines');

  const { id, reference, totalMinor: total, refundedMinor: refunded } = orders;
  const paid = orZero(ledger.paid);
  const paidBack = orZero(ledger.paidBack);
  const worth = sql`(${orZero(lines.sold)} + ${orders.tipMinor})`.mapWith(Number);
  const owedBack = orZero(
    sql`case when ${orders.status} = 'cancelled' then ${total} else ${lines.returned} end`,
  );
  return db
    .select({ id, reference, venue: venues.name, total, refunded, paid, paidBack, worth, owedBack })
    .from(orders)
    .innerJoin(venues, eq(venues.id, orders.venueId))
    .leftJoin(ledger, eq(ledger.orderId, id))
    .leftJoin(lines, eq(lines.orderId, id))
    .where(or(ne(total, paid), ne(total, worth), ne(refunded, paidBack), ne(refunded, owedBack)))
    .orderBy(orders.createdAt);
}

/** An order's total is what its lines and tip come to and what was paid, and its refunds arrived. */
export async function checkOrders({ db, money }: Books): Promise<AuditFinding[]> {
  const findings: AuditFinding[] = [];
  for (const order of await selectUnevenOrders(db)) {
    const { total, refunded, paid, paidBack, worth, owedBack } = order;
    const report = (check: string, fault: string): number =>
      findings.push({
        check,
        message: `Order ${order.reference} at ${order.venue} (${order.id}) ${fault}`,
      });
    if (total !== paid)
      report('order-payment', `totals ${money(total)}, but ${money(paid)} was paid`);
    if (total !== worth)
      report('order-total', `totals ${money(total)}, but its lines and tip make ${money(worth)}`);
    if (refunded !== paidBack || refunded !== owedBack) {
      report(
        'order-refund',
        `is due ${money(owedBack)} in refunds; it records ${money(refunded)}, and the wallet received ${money(paidBack)}`,
      );
    }
  }
  return findings;
}

export async function checkEntriesHaveOrders({ db, money }: Books): Promise<AuditFinding[]> {
  const { id, type, amountMinor, orderId, createdAt } = walletTransactions;
  const rows = await db
    .select({ id, type, amountMinor })
    .from(walletTransactions)
    .where(and(inArray(type, ['payment', 'refund']), isNull(orderId)))
    .orderBy(createdAt);
  return rows.map((row) => ({
    check: `order-${row.type}`,
    message: `A ${row.type} of ${money(Math.abs(row.amountMinor))} (${row.id}) belongs to no order`,
  }));
}
