import type { Page } from '@bluehour/core/api/fields';
import type { Order } from '@bluehour/core/api/orders';
import type { Received } from '@bluehour/core/api/routes';
import { LIMITS } from '@bluehour/core/limits';
import { REFUND_HOURS_AFTER_SERVING } from '@bluehour/core/order-status';
import { HOUR_MS } from '@bluehour/core/wall-time';
import { and, eq, gt, not, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Executor } from '../db/database';
import { pageByTime, type PageStart, pageStartOf, type TimePaging } from '../db/paging';
import { type Placeholders, prepared } from '../db/prepared';
import { orderIsOpen, orders } from '../db/schema';
import { presentOrder } from './present-order';
import { selectOrders } from './read-orders';

function defineOrderList<Filters extends object>(
  name: string,
  paging: TimePaging<'createdAt' | 'updatedAt'>,
  which: (filters: Placeholders<Filters>) => SQL | undefined,
): (db: Executor, filters: Filters, cursor: string | undefined) => Promise<Page<Order>> {
  const selectPage = prepared(name, (db, values: Placeholders<Filters & PageStart>) =>
    selectOrders(db)
      .where(and(which(values), paging.where(values)))
      .orderBy(...paging.orderBy)
      .limit(paging.limit),
  );
  return async (db, filters, cursor) =>
    paging.toPage(await selectPage(db, { ...filters, ...pageStartOf(cursor) }), presentOrder);
}

interface OwnFilters {
  profileId: string;
  idempotencyKey?: string;
  venueId?: string;
  onlyOpen?: true;
}

const readOwnPage = defineOrderList(
  'own-orders',
  pageByTime(orders, { by: 'createdAt', first: 'newest' }),
  ({ profileId, idempotencyKey, venueId, onlyOpen }: Placeholders<OwnFilters>) =>
    and(
      eq(orders.profileId, profileId),
      idempotencyKey && eq(orders.idempotencyKey, idempotencyKey),
      venueId && eq(orders.venueId, venueId),
      onlyOpen && orderIsOpen,
    ),
);

const readQueuePage = defineOrderList(
  'open-orders',
  pageByTime(orders, { by: 'createdAt', first: 'oldest', size: LIMITS.staffPageSize }),
  ({ venueId }: Placeholders<{ venueId: string }>) => and(eq(orders.venueId, venueId), orderIsOpen),
);

const readFinishedPage = defineOrderList(
  'finished-orders',
  pageByTime(orders, { by: 'updatedAt', first: 'newest' }),
  ({ venueId, since }: Placeholders<{ venueId: string; since: Date }>) =>
    and(eq(orders.venueId, venueId), not(orderIsOpen), gt(orders.updatedAt, since)),
);

export function listOwnOrders(
  db: Executor,
  profileId: string,
  { cursor, idempotencyKey, venueId, show }: Received<'GET /orders', 'query'>,
): Promise<Page<Order>> {
  const onlyOpen = show === 'open' || undefined;
  return readOwnPage(db, { profileId, idempotencyKey, venueId, onlyOpen }, cursor);
}

export function listVenueOrders(
  { db, now }: Context,
  venueId: string,
  { cursor, show }: Received<'GET /staff/orders', 'query'>,
): Promise<Page<Order>> {
  if (show === 'open') return readQueuePage(db, { venueId }, cursor);
  const since = new Date(now().getTime() - REFUND_HOURS_AFTER_SERVING * HOUR_MS);
  return readFinishedPage(db, { venueId, since }, cursor);
}
