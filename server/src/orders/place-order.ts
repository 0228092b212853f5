import { randomUUID } from 'node:crypto';
import type { Order, OrderRequest } from '@bluehour/core/api/orders';
import { describeOpenState, takesOrders } from '@bluehour/core/open-state';
import type { Caller, Context } from '../context';
import { violates } from '../db/failures';
import { assertSameRequest, type RequestStamp } from '../db/idempotency';
import { findTable, type FoundTable } from '../menus/find-table';
import { Refusal } from '../refusal';
import { nightOf, openStateOf } from '../venues/schedule';
import { presentOrder } from './present-order';
import { priceOrder } from './price-order';
import { findOrderByKey } from './read-orders';
import { storePaidOrder } from './store-paid-order';

/** One tap, one charge: a key that already holds an order gets that order, whatever has changed since. */
export async function placeOrder(
  context: Context,
  guest: Caller,
  request: OrderRequest,
  stamp: RequestStamp,
): Promise<Order> {
  try {
    return await payForOrder(context, guest, request, stamp);
  } catch (error) {
    const mayBeRepeat = error instanceof Refusal || violates(error, 'orders_one_per_key');
    const earlier =
      mayBeRepeat && (await findOrderByKey(context.db, guest.id, stamp.idempotencyKey));
    if (!earlier) throw error;
    assertSameRequest(earlier, stamp, { orderId: earlier.id });
    return presentOrder(earlier);
  }
}

async function payForOrder(
  context: Context,
  guest: Caller,
  request: OrderRequest,
  stamp: RequestStamp,
): Promise<Order> {
  const now = context.now();
  const itemIds = request.lines.map((line) => line.menuItemId);
  const place = await findTable(context, guest.id, request.tableCode, itemIds);
  assertTakingOrders(place, now);

  const order = {
    id: randomUUID(),
    venueId: place.venue.id,
    tableId: place.table.id,
    tableLabel: place.table.label,
    note: request.note || null,
    createdAt: now,
    ...priceOrder(request, place.itemsOnSale),
  };
  const night = nightOf(place.schedule, now.getTime());
  const reference = await storePaidOrder(context.db, {
    profileId: guest.id,
    night,
    ...order,
    ...stamp,
  });

  context.announce({ topics: ['orders', 'wallet'], profileId: guest.id });
  context.announce({ topics: ['orders', 'notices'], staffVenueId: order.venueId });
  return presentOrder({
    reference,
    venueName: place.venue.name,
    timeZone: place.schedule.timeZone,
    guestName: guest.displayName,
    status: 'placed',
    refundedMinor: 0,
    cancelReason: null,
    updatedAt: now,
    events: [],
    refunds: [],
    ...order,
  });
}

function assertTakingOrders({ venue, schedule, ordering }: FoundTable, now: Date): void {
  const state = openStateOf(schedule, now);
  if (!takesOrders(state)) {
    const opening = state.opensAt ? ` ${describeOpenState(state, now.getTime())}.` : '';
    throw new Refusal('venue_closed', `${venue.name} is closed.${opening}`, {
      details: { opensAt: state.opensAt },
    });
  }
  if (ordering?.paused) {
    throw new Refusal(
      'ordering_paused',
      `Ordering is paused. ${ordering.message ?? 'Try again soon.'}`,
    );
  }
}
