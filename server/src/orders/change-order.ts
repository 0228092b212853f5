import type { Order } from '@bluehour/core/api/orders';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { type Executor, inTransaction } from '../db/database';
import { type Placeholders, prepared } from '../db/prepared';
import { orders } from '../db/schema';
import { found } from '../refusal';
import { lockWallet } from '../wallet/wallets';
import { readVenueOrder } from './read-orders';

export type OrderRow = typeof orders.$inferSelect;

/** A guest reaches their own orders; staff reach their venue's. */
export type Actor =
  { role: 'guest'; id: string } | { role: 'staff'; id: string; staffVenueId: string };

interface Reach {
  orderId: string;
  /** The guest's profile, or the staff's venue. */
  ownerId: string;
  asStaff?: true;
}

function selectInReach(db: Executor, { orderId, ownerId, asStaff }: Placeholders<Reach>) {
  const owner = asStaff ? orders.venueId : orders.profileId;
  return db
    .select()
    .from(orders)
    .where(and(eq(orders.id, orderId), eq(owner, ownerId)));
}

const findInReach = prepared('order-in-reach', selectInReach);
const lockInReach = prepared('lock-order', (db, reach: Placeholders<Reach>) =>
  selectInReach(db, reach).for('no key update'),
);

/** The frame of every change to an order: check the right to it, lock, change, tell both sides. */
export async function changeOrder(
  { db, announce }: Context,
  actor: Actor,
  orderId: string,
  change: (tx: Executor, order: OrderRow) => Promise<void>,
): Promise<Order> {
  const reach: Reach =
    actor.role === 'guest'
      ? { orderId, ownerId: actor.id }
      : { orderId, ownerId: actor.staffVenueId, asStaff: true };

  const { before, after } = await inTransaction(db, async (tx) => {
    const [payer] = await findInReach(tx, reach);
    if (payer?.profileId) await lockWallet(tx, payer.profileId);
    const [locked] = await lockInReach(tx, reach);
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
