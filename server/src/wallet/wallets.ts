import type { Wallet } from '@bluehour/core/api/wallet';
import { eq } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { wallets } from '../db/schema';
import { found } from '../refusal';

function selectWallet(db: Executor, profileId: string) {
  return db
    .select({ balanceMinor: wallets.balanceMinor, currency: wallets.currency })
    .from(wallets)
    .where(eq(wallets.profileId, profileId));
}

export async function openWallet(tx: Executor, profileId: string, currency: string): Promise<void> {
  await tx.insert(wallets).values({ profileId, currency }).onConflictDoNothing();
}

export async function readWallet(db: Executor, profileId: string): Promise<Wallet> {
  const [wallet] = await selectWallet(db, profileId);
  return found(wallet, 'Wallet');
}

/**
 * Whatever moves a guest's money takes this lock before any other, which rules out deadlocks.
 * Undefined means that the account has been deleted.
 */
export async function lockWallet(tx: Executor, profileId: string): Promise<Wallet | undefined> {
  const [wallet] = await selectWallet(tx, profileId).for('no key update');
  return wallet;
}
