import { countOf } from '@bluehour/core/count-of';
import { getTableColumns, sql } from 'drizzle-orm';
import { attemptWrite, type Database } from '../db/database';
import type { RequestStamp } from '../db/idempotency';
import { type Placeholders, prepared } from '../db/prepared';
import { orderLines, orders } from '../db/schema';
import { notifyStaff } from '../notices/write-notices';
import { explainOverdraft, ledgerSteps } from '../wallet/ledger';
import type { PricedOrder } from './price-order';

interface PaidOrder extends PricedOrder, RequestStamp {
  id: string;
  profileId: string;
  venueId: string;
  tableId: string;
  tableLabel: string;
  note: string | null;
  night: string;
  createdAt: Date;
}

type Values = PaidOrder & { debitMinor: number; linesJson: string; staffNotice: string };

// The lines travel as one JSON value, so that one statement serves any number of them.
const lineRecord = sql.raw(
  Object.entries(getTableColumns(orderLines))
    .map(([field, column]) => `"${field}" ${column.getSQLType()}`)
    .join(', '),
);

const insertPaidOrder = prepared('store-paid-order', (db, order: Placeholders<Values>) => {
  const { id, profileId, venueId, tableId, totalMinor, tipMinor, note, night, createdAt } = order;

  const { movedWallet, ledgerRow } = ledgerSteps(db, {
    type: 'payment',
    profileId,
    amountMinor: order.debitMinor,
    orderId: id,
    createdAt,
  });
  const placed = db.$with('placed').as(
    db
      .insert(orders)
      .values({
        id,
        venueId,
        tableId,
        totalMinor,
        tipMinor,
        note,
        night,
        createdAt,
        updatedAt: createdAt,
        // Read from the debit, so that the wallet is locked before anything is written.
        profileId: sql`(select ${movedWallet.profileId} from ${movedWallet})`,
        idempotencyKey: order.idempotencyKey,
        requestHash: order.requestHash,
      })
      .returning({ reference: orders.reference }),
  );
  const lines = db
    .$with('lines')
    .as(
      db
        .insert(orderLines)
        .select(sql`select * from json_to_recordset(${order.linesJson}) as line(${lineRecord})`),
    );
  const staffNotices = db.$with('staff_notices').as(
    notifyStaff(db, venueId, {
      kind: 'staff_order',
      subjectId: id,
      title: 'New order',
      body: order.staffNotice,
      createdAt,
    }),
  );
  return db.with(movedWallet, ledgerRow, placed, lines, staffNotices).select().from(placed);
});

/**
 * One statement, and so one transaction: it locks the wallet, debits it unless that would overdraw
 * it, and writes the payment, the order, its lines and the staff's notices. Returns the reference.
 */
export async function storePaidOrder(db: Database, order: PaidOrder): Promise<string> {
  const itemCount = order.lines.reduce((sum, line) => sum + line.qty, 0);
  const values = {
    debitMinor: -order.totalMinor,
    linesJson: JSON.stringify(
      order.lines.map((line, sortOrder) => ({ orderId: order.id, sortOrder, ...line })),
    ),
    staffNotice: `${countOf(itemCount, 'item')} for ${order.tableLabel}`,
    ...order,
  };
  const [placed] = await attemptWrite(db, (on) => insertPaidOrder(on, values)).catch(
    explainOverdraft,
  );
  return placed!.reference;
}
