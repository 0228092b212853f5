import { MINUTE_MS } from '@bluehour/core/wall-time';
import { and, eq, isNotNull, isNull, lt } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { walletTransactions } from '../db/schema';
import { failTopUp } from './settle-top-up';
import { NEEDS_REVIEW, raiseAlert, TAKEN_BACK } from './top-up-alerts';

// The life of a checkout page.
const SWEEP_AFTER_MS = 15 * MINUTE_MS;
const NEVER_CREDITED = 'Paid at the processor, but no event credited it: resend the event';

/** An abandoned checkout sends no event, so old pending top-ups are looked up. This never credits. */
export async function sweepTopUps(context: ServerContext): Promise<void> {
  const { db, log, now } = context;
  const stale = await db
    .select({ reference: walletTransactions.providerRef })
    .from(walletTransactions)
    .where(
      and(
        eq(walletTransactions.status, 'pending'),
        isNotNull(walletTransactions.providerRef),
        lt(walletTransactions.createdAt, new Date(now().getTime() - SWEEP_AFTER_MS)),
      ),
    );

  for (const { reference } of stale) {
    await sweepOne(context, reference!).catch((err: unknown) =>
      log.warn({ err, reference }, 'Could not check a pending top-up'),
    );
  }
}

async function sweepOne(context: ServerContext, reference: string): Promise<void> {
  const payment = await context.cards.findPayment(reference);
  // An event may have credited it meanwhile, or have raised an alert that says more.
  const stillUnexplained = and(
    eq(walletTransactions.status, 'pending'),
    isNull(walletTransactions.alert),
  );
  if (payment?.state === 'paid') {
    await raiseAlert(context, reference, NEVER_CREDITED, stillUnexplained);
  } else if (payment?.state === 'needs_review') {
    await raiseAlert(context, reference, NEEDS_REVIEW, stillUnexplained);
  } else if (!payment || ['failed', 'reversed', 'abandoned'].includes(payment.state)) {
    if (payment?.state === 'abandoned') await context.cards.cancelPayment(reference);
    if (payment?.state === 'reversed') await raiseAlert(context, reference, TAKEN_BACK.reversed);
    await failTopUp(context, reference, 'The card payment was not completed');
  }
}
