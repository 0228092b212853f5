import type { Order } from '@bluehour/core/api/orders';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { type Executor, inTransaction } from '../db/database';
import { orders } from '../db/schema';
import { found } from '../refusal';
import { lockWallet } from '../wallet/wallets';
import { readVenueOrder } from './read-orders';

export type OrderRow = typeof orders.$inferSelect;

/** A guest reaches their own orders; staff reach their venue's. */
export type Actor =
  { role: 'guest'; id: string } | { role: 'staff'; id: string; staffVenueId: string };

/** The frame of every change to an order: check the right to it, lock, change, tell both sides. */
export async function changeOrder(
  { db, announce }: Context,
  actor: Actor,
  orderId: string,
  change: (tx: Executor, order: OrderRow) => Promise<void>,
): Promise<Order> {
  const inReach = and(
    eq(orders.id, orderId),
    actor.role === 'guest'
      ? eq(orders.profileId, actor.id)
      : eq(orders.venueId, actor.staffVenueId),
  );

  const { before, after } = await inTransaction(db, async (tx) => {
    const [payer] = await tx.select({ profileId: orders.profileId }).from(orders).where(inReach);
    if (payer?.profileId) await lockWallet(tx, payer.profileId);
    const [locked] = await tx.select().from(orders).where(inReach).for('no key update');
    const order = found(locked, 'Order');
    await change(tx, order);
    return { before: order, after: await readVenueOrder(tx, order.venueId, orderId) };
  });

  const refunded = after.refundedMinor !== before.refundedMinor;
  announce({
    topics: refunded ? ['orders', 'notices', 'wallet'] : ['orders', 'notices'],
    profileId: before.profileId,
  });
  announce({
    topics: actor.role === 'guest' ? ['orders', 'notices'] : ['orders'],
    staffVenueId: before.venueId,
  });
  return after;
}
