import type { LineRefund, Order, OrderEvent, OrderLine } from '@bluehour/core/api/orders';
import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { gathered } from '../db/gathered';
import { jsonRows } from '../db/json-rows';
import { type Placeholders, prepared } from '../db/prepared';
import {
  lineRefunds,
  orderEvents,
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

export function selectOrders(db: Executor) {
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
      profileId: orders.profileId,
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

const selectOrder = gathered(
  'order',
  (db, isAskedFor) => selectOrders(db).where(isAskedFor(orders.id)),
  (order) => order.id,
);

export async function readOwnOrder(db: Executor, profileId: string, id: string): Promise<Order> {
  const order = await selectOrder(db, id);
  return presentOrder(found(order?.profileId === profileId ? order : null, 'Order'));
}

export async function readVenueOrder(db: Executor, venueId: string, id: string): Promise<Order> {
  const order = await selectOrder(db, id);
  return presentOrder(found(order?.venueId === venueId ? order : null, 'Order'));
}

const selectOrderByKey = prepared(
  'order-by-key',
  (db, { profileId, key }: Placeholders<{ profileId: string; key: string }>) =>
    selectOrders(db).where(and(eq(orders.profileId, profileId), eq(orders.idempotencyKey, key))),
);

export async function findOrderByKey(
  db: Executor,
  profileId: string,
  key: string,
): Promise<Required<OrderRecord> | undefined> {
  const [order] = await selectOrderByKey(db, { profileId, key });
  return order;
}
