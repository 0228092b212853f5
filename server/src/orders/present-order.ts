import type { Order } from '@bluehour/core/api/orders';
import { inVenueTime } from '../venues/zone-time';

export interface OrderRecord extends Omit<Order, 'createdAt' | 'updatedAt'> {
  createdAt: Date;
  updatedAt: Date;
  timeZone: string;
  profileId?: string | null;
  requestHash?: string | null;
}

export function presentOrder(record: OrderRecord): Order {
  const { timeZone, profileId: _owner, requestHash: _hash, ...order } = record;
  const createdAt = inVenueTime(order.createdAt, timeZone);
  return {
    ...order,
    createdAt,
    updatedAt: inVenueTime(order.updatedAt, timeZone),
    events: [
      { status: 'placed', at: createdAt, by: 'guest', byName: null },
      ...order.events.map((event) => ({ ...event, at: inVenueTime(event.at, timeZone) })),
    ],
  };
}
