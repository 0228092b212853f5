import { eq, inArray } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { lineRefunds, orders } from '../db/schema';

/** Erases all free text that may be about the guest. The amounts stay, for the venue's books. */
export async function forgetGuestOrders(tx: Executor, profileId: string): Promise<void> {
  const own = eq(orders.profileId, profileId);
  await tx
    .update(lineRefunds)
    .set({ reason: '' })
    .where(inArray(lineRefunds.orderId, tx.select({ id: orders.id }).from(orders).where(own)));
  await tx
    .update(orders)
    .set({ note: null, cancelReason: null, idempotencyKey: null, requestHash: null })
    .where(own);
}
