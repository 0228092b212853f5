import type { CardPayment } from '@bluehour/server/adapters/card/card-processor';
import type { Caller, ServerContext } from '@bluehour/server/context';
import { stampRequest } from '@bluehour/server/db/idempotency';
import { applyCardEvent } from '@bluehour/server/wallet/settle-top-up';
import { startTopUp } from '@bluehour/server/wallet/start-top-up';

/** A top-up from start to webhook. The seed plays the processor, which cannot be sent back in time. */
export async function topUp(
  context: ServerContext,
  guest: Caller,
  amountMinor: number,
  state: 'paid' | 'failed' = 'paid',
): Promise<void> {
  const payment: CardPayment = {
    reference: context.cards.newReference(),
    state,
    amountMinor,
    receivedMinor: state === 'paid' ? amountMinor : null,
    currency: context.currency.code,
    checkoutUrl: context.settings.CARD_API_URL,
  };
  const cards = {
    ...context.cards,
    newReference: () => payment.reference,
    openCheckout: async () => payment,
  };
  await startTopUp(
    { ...context, cards },
    guest.id,
    amountMinor,
    stampRequest(crypto.randomUUID(), { amountMinor }),
  );
  await applyCardEvent(context, { kind: 'payment', payment });
}
