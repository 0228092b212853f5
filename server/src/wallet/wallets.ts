import type { Wallet } from '@bluehour/core/api/wallet';
import { eq } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { type Placeholders, prepared } from '../db/prepared';
import { wallets } from '../db/schema';
import { found } from '../refusal';

type Owner = Placeholders<{ profileId: string }>;

function selectWallet(db: Executor, { profileId }: Owner) {
  return db
    .select({ balanceMinor: wallets.balanceMinor, currency: wallets.currency })
    .from(wallets)
    .where(eq(wallets.profileId, profileId));
}

const findWallet = prepared('wallet', selectWallet);
const findAndLockWallet = prepared('lock-wallet', (db, owner: Owner) =>
  selectWallet(db, owner).for('no key update'),
);

export async function openWallet(tx: Executor, profileId: string, currency: string): Promise<void> {
  await tx.insert(wallets).values({ profileId, currency }).onConflictDoNothing();
}

export async function readWallet(db: Executor, profileId: string): Promise<Wallet> {
  const [wallet] = await findWallet(db, { profileId });
  return found(wallet, 'Wallet');
}

/**
 * Whatever moves a guest's money takes this lock before any other, which rules out deadlocks.
 * Undefined means that the account has been deleted.
 */
export async function lockWallet(tx: Executor, profileId: string): Promise<Wallet | undefined> {
  const [wallet] = await findAndLockWallet(tx, { profileId });
  return wallet;
}
