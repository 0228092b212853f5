import type { PricedOption } from '@bluehour/core/api/menus';
import { LIMITS } from '@bluehour/core/limits';
import { OPEN_ORDER_STATUSES, ORDER_STATUSES } from '@bluehour/core/order-status';
import { not, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { personId, profileRole } from './accounts';
import { idempotencyColumns, instantNow, isBetween, isOneOf, primaryId } from './columns';
import { menuItems } from './menus';
import { tables, venues } from './venues';

export const orderStatus = pgEnum('order_status', ORDER_STATUSES);

export const orders = pgTable(
  'orders',
  {
    id: primaryId(),
    reference: text()
      .notNull()
      .default(sql`public.next_order_reference()`),
    profileId: personId(),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    tableId: uuid()
      .notNull()
      .references(() => tables.id),
    status: orderStatus().notNull().default('placed'),
    totalMinor: integer().notNull(),
    tipMinor: integer().notNull().default(0),
    refundedMinor: integer().notNull().default(0),
    note: text(),
    cancelReason: text(),
    /** A trigger fills this when plain SQL leaves it out. */
    night: date().notNull(),
    ...idempotencyColumns(),
    createdAt: instantNow(),
    updatedAt: instantNow(),
  },
  (t) => [
    check('orders_tip_within_total', sql`${t.tipMinor} between 0 and ${t.totalMinor}`),
    check('orders_refunds_within_total', sql`${t.refundedMinor} between 0 and ${t.totalMinor}`),
    uniqueIndex('orders_one_per_key').on(t.profileId, t.idempotencyKey),
    index('orders_by_guest').on(t.profileId, t.createdAt, t.id),
    index('orders_by_night').on(t.night, t.venueId),
    index('orders_open')
      .on(t.venueId, t.createdAt, t.id)
      .where(isOneOf(t.status, OPEN_ORDER_STATUSES)),
    index('orders_open_by_guest').on(t.profileId).where(isOneOf(t.status, OPEN_ORDER_STATUSES)),
    index('orders_finished')
      .on(t.venueId, t.updatedAt, t.id)
      .where(not(isOneOf(t.status, OPEN_ORDER_STATUSES))),
  ],
);

export const orderIsOpen = isOneOf(orders.status, OPEN_ORDER_STATUSES);

const orderId = () =>
  uuid()
    .notNull()
    .references(() => orders.id, { onDelete: 'cascade' });

export const orderLines = pgTable(
  'order_lines',
  {
    id: primaryId(),
    orderId: orderId(),
    menuItemId: uuid()
      .notNull()
      .references(() => menuItems.id),
    nameSnapshot: text().notNull(),
    unitPriceMinor: integer().notNull(),
    qty: integer().notNull(),
    options: jsonb().$type<PricedOption[]>().notNull().default([]),
    ageRestricted: boolean().notNull().default(false),
    refundedQty: integer().notNull().default(0),
    sortOrder: integer().notNull().default(0),
  },
  (t) => [
    check('order_lines_qty_range', isBetween(t.qty, 1, LIMITS.lineQuantity)),
    check('order_lines_price_not_negative', sql`${t.unitPriceMinor} >= 0`),
    check('order_lines_refunds_within_qty', sql`${t.refundedQty} between 0 and ${t.qty}`),
    index('order_lines_by_order').on(t.orderId),
  ],
);

/** Each status after `placed`, which the order's own row records. */
export const orderEvents = pgTable(
  'order_events',
  {
    orderId: orderId(),
    status: orderStatus().notNull(),
    actorRole: profileRole().notNull(),
    actorId: personId(),
    createdAt: instantNow(),
  },
  (t) => [
    primaryKey({ columns: [t.orderId, t.status] }),
    index('order_events_by_actor').on(t.actorId),
  ],
);

export const lineRefunds = pgTable(
  'line_refunds',
  {
    id: primaryId(),
    orderId: orderId(),
    orderLineId: uuid()
      .notNull()
      .references(() => orderLines.id, { onDelete: 'cascade' }),
    qty: integer().notNull(),
    reason: text().notNull(),
    staffId: personId(),
    ...idempotencyColumns(),
    createdAt: instantNow(),
  },
  (t) => [
    check('line_refunds_qty_positive', sql`${t.qty} > 0`),
    uniqueIndex('line_refunds_one_per_key').on(t.staffId, t.idempotencyKey),
    index('line_refunds_by_order').on(t.orderId),
  ],
);
