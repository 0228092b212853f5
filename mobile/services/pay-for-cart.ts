import type { Order } from '@bluehour/core/api/orders';
import type { Visit } from '@/types/visit';
import { tipOf, withLineTaken } from '@/utils/cart-lines';
import { randomText } from '@/utils/random-text';
import { type BluehourApi, failedWith, leavesOutcomeUnknown } from './api';
import type { VisitStore } from './visit-store';

// One tap, one charge. The cart's key is saved before anything is sent, and is given up only when
// an order is known to hold it, since a look-up can miss a request that is still on its way.

interface Payer {
  call: BluehourApi['call'];
  visits: VisitStore;
}

export interface Paid {
  order: Order;
  /** The order is from an earlier tap, and may not be what the cart held just now. */
  earlier: boolean;
}

/** Takes what the order holds out of the cart. Anything added since stays. */
function settle({ visits }: Payer, order: Order, earlier: boolean): Paid {
  const visit = visits.read()[order.venueId];
  const lines = order.lines.reduce(withLineTaken, visit?.lines ?? []);
  visits.update(order.venueId, {
    lines,
    note: visit?.note.trim() === order.note ? '' : (visit?.note ?? ''),
    tipPercent: 0,
    payment: null,
    confirmedAt: Math.max(visit?.confirmedAt ?? 0, Date.parse(order.createdAt)),
  });
  return { order, earlier: earlier || lines.length > 0 };
}

export async function payForCart(payer: Payer, visit: Visit): Promise<Paid> {
  const { call, visits } = payer;
  const venueId = visit.venue.id;
  const key = visits.read()[venueId]?.payment?.key ?? randomText();
  const lines = visit.lines.map(({ name: _, ...line }) => line);
  const body = { tableCode: visit.tableCode, lines, note: visit.note, tipMinor: tipOf(visit) };

  try {
    visits.update(venueId, { payment: { key, outcome: 'unknown' } });
    await visits.saved();
    return settle(payer, await call('POST /orders', { body, idempotencyKey: key }), false);
  } catch (error) {
    if (failedWith(error, 'key_reused')) {
      const params = { id: String(error.details.orderId) };
      return settle(payer, await call('GET /orders/:id', { params }), true);
    }
    if (!leavesOutcomeUnknown(error))
      visits.update(venueId, { payment: { key, outcome: 'refused' } });
    throw error;
  }
}

/** Settles the cart if an order turns out to hold its key. It sends no order. */
export async function lookUpPayment(payer: Payer, venueId: string): Promise<Paid | null> {
  const { call, visits } = payer;
  const payment = visits.read()[venueId]?.payment;
  if (!payment) return null;

  const [order] = (await call('GET /orders', { query: { idempotencyKey: payment.key } })).items;
  // Another tap or look-up has taken over meanwhile.
  if (visits.read()[venueId]?.payment !== payment) return null;
  if (order) return settle(payer, order, payment.outcome !== 'unknown');
  if (payment.outcome === 'unknown')
    visits.update(venueId, { payment: { ...payment, outcome: 'not_found' } });
  return null;
}
