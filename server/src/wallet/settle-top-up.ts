import { and, eq } from 'drizzle-orm';
import type { CardEvent, CardPayment } from '../adapters/card/card-processor';
import type { Context } from '../context';
import { inTransaction } from '../db/database';
import { walletTransactions } from '../db/schema';
import { Refusal } from '../refusal';
import { creditTopUp } from './ledger';
import { NEEDS_REVIEW, raiseAlert, TAKEN_BACK, topUpWith } from './top-up-alerts';
import { lockWallet } from './wallets';

/** Events repeat and arrive in any order, so each step here is safe to take twice or late. */
export async function applyCardEvent(context: Context, event: CardEvent): Promise<void> {
  if (event.kind === 'forged') throw new Refusal('bad_signature', 'The signature does not match');
  if (event.kind === 'dispute') await raiseAlert(context, event.reference, TAKEN_BACK.disputed);
  if (event.kind !== 'payment') return;

  const { state, reference } = event.payment;
  if (state === 'paid') await confirmTopUp(context, event.payment);
  if (state === 'failed' || state === 'reversed') {
    await failTopUp(context, reference, 'The card payment did not go through');
  }
  if (state === 'reversed') await raiseAlert(context, reference, TAKEN_BACK.reversed);
  if (state === 'needs_review') await raiseAlert(context, reference, NEEDS_REVIEW);
}

async function confirmTopUp(context: Context, payment: CardPayment): Promise<void> {
  const profileId = await inTransaction(context.db, async (tx) => {
    const alert = (text: string): Promise<void> =>
      raiseAlert({ db: tx, log: context.log }, payment.reference, text);
    const selectTopUp = () =>
      tx.select().from(walletTransactions).where(topUpWith(payment.reference));

    const [unlocked] = await selectTopUp();
    if (unlocked?.profileId) await lockWallet(tx, unlocked.profileId);
    const [topUp] = await selectTopUp().for('update');
    if (!topUp || topUp.status === 'succeeded') return null;

    const { amountMinor, receivedMinor, currency } = payment;
    if (
      amountMinor !== topUp.amountMinor ||
      receivedMinor !== topUp.amountMinor ||
      currency !== context.currency.code
    ) {
      await alert(
        `The processor reports ${receivedMinor} of ${amountMinor} minor units in ${currency}`,
      );
      return null;
    }
    await creditTopUp(tx, topUp);
    if (!topUp.profileId) await alert('Paid after the account was deleted: refund it to the card');
    return topUp.profileId;
  });
  if (profileId) context.announce({ topics: ['wallet'], profileId });
}

/** False when no such top-up is pending. A signed success can still credit a failed one. */
export async function failTopUp(
  { db, announce }: Context,
  reference: string,
  reason: string,
): Promise<boolean> {
  const [failed] = await db
    .update(walletTransactions)
    .set({ status: 'failed', reason })
    .where(and(topUpWith(reference), eq(walletTransactions.status, 'pending')))
    .returning({ profileId: walletTransactions.profileId });
  if (failed) announce({ topics: ['wallet'], profileId: failed.profileId });
  return failed !== undefined;
}
