import type { Page } from '@bluehour/core/api/fields';
import type { LineRefund, Order, OrderEvent, OrderLine } from '@bluehour/core/api/orders';
import type { Received } from '@bluehour/core/api/routes';
import { LIMITS } from '@bluehour/core/limits';
import { REFUND_HOURS_AFTER_SERVING } from '@bluehour/core/order-status';
import { HOUR_MS } from '@bluehour/core/wall-time';
import { and, eq, gt, not, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Executor } from '../db/database';
import { jsonRows } from '../db/json-rows';
import { pageByTime, type TimePaging } from '../db/paging';
import { type Placeholders, prepared } from '../db/prepared';
import {
  lineRefunds,
  orderEvents,
  orderIsOpen,
  orderLines,
  orders,
  profiles,
  tables,
  venues,
} from '../db/schema';
import { found } from '../refusal';
import { type OrderRecord, presentOrder } from './present-order';

const lines = jsonRows<OrderLine>(
  {
    id: orderLines.id,
    menuItemId: orderLines.menuItemId,
    nameSnapshot: orderLines.nameSnapshot,
    unitPriceMinor: orderLines.unitPriceMinor,
    qty: orderLines.qty,
    options: orderLines.options,
    ageRestricted: orderLines.ageRestricted,
    refundedQty: orderLines.refundedQty,
  },
  sql`${orderLines} where ${orderLines.orderId} = ${orders.id}`,
  orderLines.sortOrder,
);

const events = jsonRows<OrderEvent>(
  {
    status: orderEvents.status,
    at: orderEvents.createdAt,
    by: orderEvents.actorRole,
    byName: sql`(select display_name from ${profiles} actor where actor.id = ${orderEvents.actorId} and ${orderEvents.actorRole} = 'staff')`,
  },
  sql`${orderEvents} where ${orderEvents.orderId} = ${orders.id}`,
  orderEvents.status,
);

const refunds = jsonRows<LineRefund>(
  { orderLineId: lineRefunds.orderLineId, qty: lineRefunds.qty, reason: lineRefunds.reason },
  sql`${lineRefunds} where ${orders.refundedMinor} > 0 and ${lineRefunds.orderId} = ${orders.id}`,
  lineRefunds.createdAt,
);

function selectOrders(db: Executor) {
  const {
    id,
    reference,
    venueId,
    tableId,
    status,
    totalMinor,
    tipMinor,
    refundedMinor,
    note,
    cancelReason,
    requestHash,
    createdAt,
    updatedAt,
  } = orders;
  return db
    .select({
      ...{ id, reference, venueId, tableId, status, totalMinor, tipMinor, refundedMinor },
      ...{ note, cancelReason, requestHash, createdAt, updatedAt, lines, events, refunds },
      venueName: venues.name,
      timeZone: venues.timeZone,
      tableLabel: tables.label,
      guestName: profiles.displayName,
    })
    .from(orders)
    .innerJoin(venues, eq(venues.id, orders.venueId))
    .innerJoin(tables, eq(tables.id, orders.tableId))
    .leftJoin(profiles, eq(profiles.id, orders.profileId));
}

const selectOwnOrder = prepared(
  'own-order',
  (db, { id, profileId }: Placeholders<{ id: string; profileId: string }>) =>
    selectOrders(db).where(and(eq(orders.id, id), eq(orders.profileId, profileId))),
);

const selectVenueOrder = prepared(
  'venue-order',
  (db, { id, venueId }: Placeholders<{ id: string; venueId: string }>) =>
    selectOrders(db).where(and(eq(orders.id, id), eq(orders.venueId, venueId))),
);

export async function readOwnOrder(db: Executor, profileId: string, id: string): Promise<Order> {
  const [order] = await selectOwnOrder(db, { id, profileId });
  return presentOrder(found(order, 'Order'));
}

export async function readVenueOrder(db: Executor, venueId: string, id: string): Promise<Order> {
  const [order] = await selectVenueOrder(db, { id, venueId });
  return presentOrder(found(order, 'Order'));
}

export async function findOrderByKey(
  db: Executor,
  profileId: string,
  idempotencyKey: string,
): Promise<Required<OrderRecord> | undefined> {
  const [order] = await selectOrders(db).where(
    and(eq(orders.profileId, profileId), eq(orders.idempotencyKey, idempotencyKey)),
  );
  return order;
}

async function readPage<Field extends 'createdAt' | 'updatedAt'>(
  db: Executor,
  paging: TimePaging<Field>,
  ...filters: (SQL | undefined)[]
): Promise<Page<Order>> {
  const rows = await selectOrders(db)
    .where(and(...filters, paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.toPage(rows, presentOrder);
}

export function listOwnOrders(
  db: Executor,
  profileId: string,
  { cursor, idempotencyKey, venueId, show }: Received<'GET /orders', 'query'>,
): Promise<Page<Order>> {
  return readPage(
    db,
    pageByTime(orders, { by: 'createdAt', first: 'newest', cursor }),
    eq(orders.profileId, profileId),
    idempotencyKey ? eq(orders.idempotencyKey, idempotencyKey) : undefined,
    venueId ? eq(orders.venueId, venueId) : undefined,
    orderIsOpen.if(show === 'open'),
  );
}

export function listVenueOrders(
  { db, now }: Context,
  venueId: string,
  { cursor, show }: Received<'GET /staff/orders', 'query'>,
): Promise<Page<Order>> {
  const atVenue = eq(orders.venueId, venueId);
  if (show === 'open') {
    return readPage(
      db,
      pageByTime(orders, { by: 'createdAt', first: 'oldest', cursor, size: LIMITS.staffPageSize }),
      atVenue,
      orderIsOpen,
    );
  }
  const since = new Date(now().getTime() - REFUND_HOURS_AFTER_SERVING * HOUR_MS);
  return readPage(
    db,
    pageByTime(orders, { by: 'updatedAt', first: 'newest', cursor }),
    atVenue,
    not(orderIsOpen),
    gt(orders.updatedAt, since),
  );
}
