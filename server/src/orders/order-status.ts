import type { Order } from '@bluehour/core/api/orders';
import { formatMoney } from '@bluehour/core/money';
import { ORDER_FLOW, type OrderStatus } from '@bluehour/core/order-status';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Executor } from '../db/database';
import { orderEvents, orders } from '../db/schema';
import { markHandledByStaff, notifyGuest, notifyStaff } from '../notices/write-notices';
import { Refusal } from '../refusal';
import { type Actor, changeOrder, type OrderRow } from './change-order';
import { refundToWallet } from './refunds';

const PROGRESS_NEWS: Partial<Record<OrderStatus, string>> = {
  accepted: 'The bar has accepted your order.',
  preparing: 'The bar is preparing your order.',
  served: 'Your order has been served. Enjoy!',
};

interface StatusChange {
  status: OrderStatus;
  cancelReason?: string | null;
  actor: Actor;
  at: Date;
  news: string;
}

async function recordStatus(
  tx: Executor,
  order: OrderRow,
  { status, cancelReason, actor, at, news }: StatusChange,
): Promise<void> {
  await tx
    .update(orders)
    .set({ status, cancelReason, updatedAt: at })
    .where(eq(orders.id, order.id));
  await tx
    .insert(orderEvents)
    .values({ orderId: order.id, status, actorRole: actor.role, actorId: actor.id, createdAt: at })
    .onConflictDoNothing();
  if (order.status === 'placed') {
    await markHandledByStaff(tx, order.venueId, {
      subjectId: order.id,
      createdAt: order.createdAt,
    });
  }
  await notifyGuest(tx, order.profileId, {
    kind: 'order',
    subjectId: order.id,
    title: `Order ${order.reference}: ${status}`,
    body: news,
    createdAt: at,
  });
}

/** Staff name the status that they want, so two of them tapping at once never skip a step. */
export function advanceOrder(
  context: Context,
  actor: Actor,
  orderId: string,
  status: OrderStatus,
): Promise<Order> {
  return changeOrder(context, actor, orderId, async (tx, order) => {
    if (status === order.status) return;
    const news = PROGRESS_NEWS[status];
    if (!news || status !== ORDER_FLOW[order.status].next) {
      throw new Refusal(
        'status_conflict',
        `Order ${order.reference} is ${order.status}, so it cannot be marked ${status}`,
      );
    }
    await recordStatus(tx, order, { status, actor, at: context.now(), news });
  });
}

/** Refunds whatever has not been refunded yet, exactly once. */
export function cancelOrder(
  context: Context,
  actor: Actor,
  orderId: string,
  cancelReason: string | null,
): Promise<Order> {
  return changeOrder(context, actor, orderId, async (tx, order) => {
    if (order.status === 'cancelled') return;
    if (!ORDER_FLOW[order.status].cancellableBy.includes(actor.role)) {
      throw new Refusal(
        'status_conflict',
        `Order ${order.reference} is already ${order.status} and can no longer be cancelled`,
      );
    }
    const at = context.now();
    const amountMinor = order.totalMinor - order.refundedMinor;
    await refundToWallet(tx, order, { amountMinor, reason: cancelReason, at });

    const refund =
      amountMinor > 0
        ? `${formatMoney(amountMinor, context.currency)} is back in your wallet.`
        : 'There was nothing left to refund.';
    await recordStatus(tx, order, {
      status: 'cancelled',
      cancelReason,
      actor,
      at,
      news: cancelReason ? `${refund} Reason: ${cancelReason}` : refund,
    });
    if (actor.role === 'guest') {
      await notifyStaff(tx, order.venueId, {
        kind: 'staff_order',
        subjectId: order.id,
        title: `Order ${order.reference}: cancelled`,
        body: 'The guest cancelled it before it was accepted.',
        createdAt: at,
      });
    }
  });
}
