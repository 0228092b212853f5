import { eq } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { walletTransactions } from '../db/schema';

/** Erases all free text that may be about the guest. The ledger rows stay. */
export async function forgetGuestLedger(tx: Executor, profileId: string): Promise<void> {
  await tx
    .update(walletTransactions)
    .set({ reason: null, checkoutUrl: null, idempotencyKey: null, requestHash: null })
    .where(eq(walletTransactions.profileId, profileId));
}
