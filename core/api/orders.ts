import { z } from 'zod';
import { LIMITS } from '../limits';
import { ORDER_STATUSES } from '../order-status';
import type { LineChange } from '../pricing';
import type { EndpointTable } from './endpoint';
import {
  amountMinor,
  byId,
  id,
  idempotencyKey,
  instant,
  night,
  note,
  pageOf,
  pageQuery,
  reason,
} from './fields';
import { optionChoice, pricedOption } from './menus';

const status = z.enum(ORDER_STATUSES);
const qty = z.int().min(1).max(LIMITS.lineQuantity);

const orderLine = z.object({
  id,
  menuItemId: id,
  nameSnapshot: z.string(),
  /** Includes the options' prices. */
  unitPriceMinor: amountMinor,
  qty,
  options: z.array(pricedOption),
  ageRestricted: z.boolean(),
  refundedQty: z.int(),
});
export type OrderLine = z.infer<typeof orderLine>;

const orderEvent = z.object({
  status,
  at: instant,
  by: z.enum(['guest', 'staff']),
  /** Which staff member made the change. */
  byName: z.string().nullable(),
});
export type OrderEvent = z.infer<typeof orderEvent>;

const lineRefund = z.object({ orderLineId: id, qty, reason });
export type LineRefund = z.infer<typeof lineRefund>;

/** Its times carry the venue's offset. */
const order = z.object({
  id,
  reference: z.string(),
  venueId: id,
  venueName: z.string(),
  tableId: id,
  tableLabel: z.string(),
  /** Null once the guest has deleted their account. */
  guestName: z.string().nullable(),
  status,
  /** Lines plus tip. Refunds never change it. */
  totalMinor: amountMinor,
  tipMinor: amountMinor,
  refundedMinor: amountMinor,
  note: z.string().nullable(),
  cancelReason: z.string().nullable(),
  createdAt: instant,
  updatedAt: instant,
  lines: z.array(orderLine),
  events: z.array(orderEvent),
  /** A reason is empty once the guest has deleted their account. */
  refunds: z.array(lineRefund.extend({ reason: z.string() })),
});
export type Order = z.infer<typeof order>;

const orderRequest = z.object({
  tableCode: z.string(),
  lines: z
    .array(
      z.object({
        menuItemId: id,
        qty,
        /** The price that the guest saw, with its options. */
        unitPriceMinor: amountMinor,
        options: z.array(optionChoice).max(LIMITS.optionsPerLine).default([]),
      }),
    )
    .min(1, 'The cart is empty')
    .max(LIMITS.cartLines, `An order holds at most ${LIMITS.cartLines} lines`),
  note,
  tipMinor: amountMinor.default(0),
});
export type OrderRequest = z.infer<typeof orderRequest>;

/** One entry of `details.lines` in a `menu_changed` error. `index` is its place in the request. */
export type ChangedLine = LineChange & { index: number; menuItemId: string };

/** Net is sales plus tips, less refunds. A cancelled order's tip counts in none of them. */
const nightTakings = z.object({
  night,
  orders: z.int(),
  salesMinor: z.int(),
  tipsMinor: z.int(),
  refundsMinor: z.int(),
  netMinor: z.int(),
});
export type NightTakings = z.infer<typeof nightTakings>;

const bestSeller = z.object({ name: z.string(), qty: z.int(), salesMinor: z.int() });
export type BestSeller = z.infer<typeof bestSeller>;

const takings = z.object({
  /** Seven nights, ending with tonight. */
  nights: z.array(nightTakings),
  bestSellers: z.object({ tonight: z.array(bestSeller), week: z.array(bestSeller) }),
});
export type Takings = z.infer<typeof takings>;

export const orderEndpoints = {
  'GET /orders/:id': { summary: 'One order', access: 'account', params: byId, reply: order },
  'POST /orders': {
    summary: 'Pay from the wallet and place an order',
    access: 'account',
    idempotent: true,
    body: orderRequest,
    reply: order,
    status: 201,
  },
  'GET /orders': {
    summary: "The caller's orders, newest first",
    access: 'account',
    query: pageQuery.extend({
      idempotencyKey: idempotencyKey.optional(),
      venueId: id.optional(),
      show: z.enum(['all', 'open']).default('all'),
    }),
    reply: pageOf(order),
  },
  'POST /orders/:id/cancel': {
    summary: 'Cancel an order that is still placed, for a full refund',
    access: 'account',
    params: byId,
    reply: order,
  },
  'GET /staff/orders': {
    summary: 'Open orders, oldest first, or those finished in the last 24 hours, latest first',
    access: 'staff',
    query: pageQuery.extend({ show: z.enum(['open', 'finished']).default('open') }),
    reply: pageOf(order),
  },
  'GET /staff/orders/:id': {
    summary: "One of the venue's orders",
    access: 'staff',
    params: byId,
    reply: order,
  },
  'POST /staff/orders/:id/status': {
    summary: 'Move an order one step forward',
    access: 'staff',
    params: byId,
    body: z.object({ status }),
    reply: order,
  },
  'POST /staff/orders/:id/cancel': {
    summary: 'Cancel an order and refund what is left of it',
    access: 'staff',
    params: byId,
    body: z.object({ reason }),
    reply: order,
  },
  'POST /staff/orders/:id/refunds': {
    summary: 'Refund a line, or part of its quantity',
    access: 'staff',
    idempotent: true,
    params: byId,
    body: lineRefund,
    reply: order,
    status: 201,
  },
  'GET /staff/takings': {
    summary: 'Takings for tonight and the past week',
    access: 'staff',
    reply: takings,
  },
} as const satisfies EndpointTable;
