import type { Order } from '@bluehour/core/api/orders';
import type { Visit } from '@/types/visit';
import { tipOf, withLineTaken } from '@/utils/cart-lines';
import { randomText } from '@/utils/random-text';
import { type BluehourApi, failedWith, leavesOutcomeUnknown } from './api';
import { serverNow } from './server-clock';
import type { VisitStore } from './visit-store';

// One tap, one charge. The cart's key is saved before anything is sent, and is given up only when
// an order is known to hold it, since a look-up can miss a request that is still on its way.

interface Payer {
  call: BluehourApi['call'];
  visits: VisitStore;
}

export interface Paid {
  order: Order;
  /** The order is from an earlier tap, made before the cart was edited. */
  earlier: boolean;
}

/** Takes what the order holds out of the cart. Anything added since stays. */
function settle({ visits }: Payer, order: Order): Order {
  const lines = order.lines.reduce(withLineTaken, visits.read()[order.venueId]?.lines ?? []);
  visits.update(order.venueId, {
    lines,
    note: '',
    tipPercent: 0,
    paymentKey: null,
    paymentInDoubt: false,
    confirmedAt: serverNow(),
  });
  return order;
}

export async function payForCart(payer: Payer, visit: Visit): Promise<Paid> {
  const { call, visits } = payer;
  const idempotencyKey = visits.read()[visit.venue.id]?.paymentKey ?? randomText();
  const lines = visit.lines.map(({ name: _, ...line }) => line);
  const body = { tableCode: visit.tableCode, lines, note: visit.note, tipMinor: tipOf(visit) };

  try {
    visits.update(visit.venue.id, { paymentKey: idempotencyKey, paymentInDoubt: true });
    await visits.saved();
    return {
      order: settle(payer, await call('POST /orders', { body, idempotencyKey })),
      earlier: false,
    };
  } catch (error) {
    if (failedWith(error, 'key_reused')) {
      const order = await call('GET /orders/:id', {
        params: { id: String(error.details.orderId) },
      });
      return { order: settle(payer, order), earlier: true };
    }
    if (!leavesOutcomeUnknown(error)) visits.update(visit.venue.id, { paymentInDoubt: false });
    throw error;
  }
}

/** Finds out what became of a payment in doubt. It sends no order. */
export async function lookUpPayment(
  payer: Payer,
  venueId: string,
  idempotencyKey: string,
): Promise<Order | null> {
  const [order] = (await payer.call('GET /orders', { query: { idempotencyKey } })).items;
  // The payment's own reply may have come in meanwhile, and settled it.
  if (payer.visits.read()[venueId]?.paymentKey !== idempotencyKey) return order ?? null;
  if (order) return settle(payer, order);
  payer.visits.update(venueId, { paymentInDoubt: false });
  return null;
}
