import type { DeletionBlock } from '@bluehour/core/api/accounts';
import { formatMoney } from '@bluehour/core/money';
import { and, eq } from 'drizzle-orm';
import { eraseProfile, lockProfile } from '../accounts/erase-profile';
import type { ServerContext } from '../context';
import { type Executor, inTransaction } from '../db/database';
import { orderIsOpen, orders, walletTransactions } from '../db/schema';
import { forgetGuestOrders } from '../orders/forget-guest';
import { found, Refusal } from '../refusal';
import { forgetGuestBookings } from '../reservations/forget-guest';
import { ofGuest } from '../reservations/read-reservations';
import { announceBooking, lockBookings } from '../reservations/update-booking';
import { forgetGuestLedger } from '../wallet/forget-guest';
import { lockWallet } from '../wallet/wallets';

/** Takes the wallet's lock first, so that it cannot race a payment, a refund or a top-up. */
export async function deleteAccount(context: ServerContext, profileId: string): Promise<void> {
  const cancelledBookings = await inTransaction(context.db, async (tx) => {
    const { balanceMinor } = found(await lockWallet(tx, profileId), 'Account');
    const blocks = await findBlocks(context, tx, profileId, balanceMinor);
    if (blocks.length > 0) {
      throw new Refusal('deletion_blocked', blocks.map(({ message }) => message).join(' '), {
        details: { blocks },
      });
    }

    // Whoever changes a booking locks it before its guest's profile. The other order would deadlock.
    await lockBookings(tx, ofGuest(profileId));
    await lockProfile(tx, profileId);
    const bookings = await forgetGuestBookings(tx, profileId, context.now());
    await forgetGuestOrders(tx, profileId);
    await forgetGuestLedger(tx, profileId);
    await eraseProfile(tx, context.media, profileId);
    return bookings;
  });
  for (const booking of cancelledBookings) announceBooking(context, booking);
}

async function findBlocks(
  { currency, settings }: ServerContext,
  tx: Executor,
  profileId: string,
  balanceMinor: number,
): Promise<DeletionBlock[]> {
  const blocks: DeletionBlock[] = [];
  if (balanceMinor > 0) {
    blocks.push({
      kind: 'balance',
      message: `Your wallet holds ${formatMoney(balanceMinor, currency)}. To withdraw it, email support at ${settings.SUPPORT_EMAIL} from the address that you sign in with.`,
    });
  }
  const [openOrder] = await tx
    .select({ reference: orders.reference })
    .from(orders)
    .where(and(eq(orders.profileId, profileId), orderIsOpen))
    .limit(1);
  if (openOrder) {
    blocks.push({
      kind: 'open_order',
      message: `Order ${openOrder.reference} is still open. Wait until it is served or cancelled.`,
    });
  }
  if (
    await tx.$count(
      walletTransactions,
      and(eq(walletTransactions.profileId, profileId), eq(walletTransactions.status, 'pending')),
    )
  ) {
    blocks.push({
      kind: 'pending_top_up',
      message: `A top-up is still pending. One that you did not pay lapses in about 20 minutes. If it stays, email ${settings.SUPPORT_EMAIL}.`,
    });
  }
  return blocks;
}
