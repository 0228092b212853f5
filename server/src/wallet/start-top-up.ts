import type { StartedTopUp } from '@bluehour/core/api/wallet';
import { topUpProblem } from '@bluehour/core/top-up';
import { and, eq, isNull } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { inTransaction } from '../db/database';
import { assertSameRequest, type RequestStamp } from '../db/idempotency';
import { walletTransactions } from '../db/schema';
import { found, Refusal } from '../refusal';
import { readTransaction } from './history';
import { lockWallet } from './wallets';

type TopUpRow = typeof walletTransactions.$inferSelect;

export async function startTopUp(
  context: ServerContext,
  profileId: string,
  amountMinor: number,
  stamp: RequestStamp,
): Promise<StartedTopUp> {
  const problem = topUpProblem(amountMinor, context.currency);
  if (problem) throw new Refusal('invalid_input', problem);

  // Our row is committed first, so the processor never holds a payment that we do not know of.
  const topUp = await recordPendingTopUp(context, profileId, amountMinor, stamp);
  const checkoutUrl = topUp.checkoutUrl ?? (await openCheckout(context, topUp));
  context.announce({ topics: ['wallet'], profileId });
  return {
    transaction: await readTransaction(context.db, profileId, topUp.id),
    checkoutUrl,
  };
}

function recordPendingTopUp(
  { db, cards, now }: ServerContext,
  profileId: string,
  amountMinor: number,
  stamp: RequestStamp,
): Promise<TopUpRow> {
  return inTransaction(db, async (tx) => {
    found(await lockWallet(tx, profileId), 'Wallet');
    const [earlier] = await tx
      .select()
      .from(walletTransactions)
      .where(
        and(
          eq(walletTransactions.profileId, profileId),
          eq(walletTransactions.idempotencyKey, stamp.idempotencyKey),
        ),
      );
    if (earlier) {
      assertSameRequest(earlier, stamp, { transactionId: earlier.id });
      return earlier;
    }
    const [topUp] = await tx
      .insert(walletTransactions)
      .values({
        profileId,
        type: 'topup',
        status: 'pending',
        amountMinor,
        providerRef: cards.newReference(),
        createdAt: now(),
        ...stamp,
      })
      .returning();
    return topUp!;
  });
}

async function openCheckout(
  { db, cards, currency, settings }: ServerContext,
  topUp: TopUpRow,
): Promise<string> {
  const thisTopUp = eq(walletTransactions.id, topUp.id);
  try {
    const { checkoutUrl } = await cards.openCheckout({
      reference: topUp.providerRef!,
      amountMinor: topUp.amountMinor,
      currency: currency.code,
      returnUrl: `${settings.PUBLIC_URL}/wallet/topups/return`,
    });
    if (!checkoutUrl) throw new Error('The processor gave no checkout address');
    const { rowCount } = await db.update(walletTransactions).set({ checkoutUrl }).where(thisTopUp);
    if (!rowCount) throw new Error('A simultaneous attempt failed and withdrew the top-up');
    return checkoutUrl;
  } catch (cause) {
    // A link is handed out only once it is stored, so a row without one can never be paid.
    await db
      .delete(walletTransactions)
      .where(
        and(
          thisTopUp,
          eq(walletTransactions.status, 'pending'),
          isNull(walletTransactions.checkoutUrl),
        ),
      );
    throw new Refusal(
      'unavailable',
      'Card payments are unavailable right now. You have not been charged.',
      { cause },
    );
  }
}
