import type { LineRefund, Order } from '@bluehour/core/api/orders';
import { formatMoney } from '@bluehour/core/money';
import { isRefundable, REFUND_HOURS_AFTER_SERVING } from '@bluehour/core/order-status';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Executor } from '../db/database';
import { assertSameRequest, type RequestStamp, takeTurnsByKey } from '../db/idempotency';
import { lineRefunds, orderLines, orders } from '../db/schema';
import { notifyGuest } from '../notices/write-notices';
import { found, Refusal } from '../refusal';
import { postToLedger } from '../wallet/ledger';
import { type Actor, changeOrder, type OrderRow } from './change-order';

/** The order's own check keeps its refunds within what was paid. */
export async function refundToWallet(
  tx: Executor,
  order: OrderRow,
  { amountMinor, reason, at }: { amountMinor: number; reason: string | null; at: Date },
): Promise<void> {
  if (amountMinor === 0) return;
  if (!order.profileId)
    throw new Refusal(
      'refund_refused',
      'The guest has deleted their account, so there is no wallet to refund',
    );
  await tx
    .update(orders)
    .set({ refundedMinor: order.refundedMinor + amountMinor })
    .where(eq(orders.id, order.id));
  await postToLedger(tx, {
    type: 'refund',
    profileId: order.profileId,
    orderId: order.id,
    amountMinor,
    reason,
    createdAt: at,
  });
}

export function refundLine(
  context: Context,
  staff: Actor,
  orderId: string,
  refund: LineRefund,
  stamp: RequestStamp,
): Promise<Order> {
  return changeOrder(context, staff, orderId, async (tx, order) => {
    await takeTurnsByKey(tx, staff.id, stamp);
    const [earlier] = await tx
      .select()
      .from(lineRefunds)
      .where(
        and(
          eq(lineRefunds.staffId, staff.id),
          eq(lineRefunds.idempotencyKey, stamp.idempotencyKey),
        ),
      );
    if (earlier) return assertSameRequest(earlier, stamp, { orderId: earlier.orderId });

    const at = context.now();
    const line = await findRefundableLine(tx, order, refund, at);
    const amountMinor = line.unitPriceMinor * refund.qty;
    await refundToWallet(tx, order, { amountMinor, reason: refund.reason, at });
    await tx
      .update(orderLines)
      .set({ refundedQty: line.refundedQty + refund.qty })
      .where(eq(orderLines.id, line.id));
    await tx
      .insert(lineRefunds)
      .values({ ...refund, ...stamp, orderId, staffId: staff.id, createdAt: at });
    await notifyGuest(tx, order.profileId, {
      kind: 'order',
      subjectId: orderId,
      title: `Order ${order.reference}: refund`,
      body: `${formatMoney(amountMinor, context.currency)} for ${refund.qty} × ${line.nameSnapshot} is back in your wallet. Reason: ${refund.reason}`,
      createdAt: at,
    });
  });
}

async function findRefundableLine(
  tx: Executor,
  order: OrderRow,
  refund: LineRefund,
  now: Date,
): Promise<typeof orderLines.$inferSelect> {
  const [row] = await tx
    .select()
    .from(orderLines)
    .where(and(eq(orderLines.id, refund.orderLineId), eq(orderLines.orderId, order.id)));
  const line = found(row, 'Order line');
  const refuse = (message: string): Refusal => new Refusal('refund_refused', message);

  if (order.status === 'cancelled')
    throw refuse('This order was cancelled and is already refunded in full');
  if (!isRefundable(order, now.getTime()))
    throw refuse(`Refunds close ${REFUND_HOURS_AFTER_SERVING} hours after serving`);
  if (line.unitPriceMinor === 0)
    throw refuse(`${line.nameSnapshot} was free, so there is nothing to refund`);
  const left = line.qty - line.refundedQty;
  if (refund.qty > left) {
    throw refuse(
      left > 0
        ? `Only ${left} × ${line.nameSnapshot} left to refund`
        : `${line.nameSnapshot} is already refunded`,
    );
  }
  return line;
}
