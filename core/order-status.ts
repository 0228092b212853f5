import { HOUR_MS } from './wall-time';

export const ORDER_STATUSES = ['placed', 'accepted', 'preparing', 'served', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const OPEN_ORDER_STATUSES = ['placed', 'accepted', 'preparing'] as const;
export const REFUND_HOURS_AFTER_SERVING = 24;

interface OrderStep {
  next: OrderStatus | null;
  cancellableBy: readonly ('guest' | 'staff')[];
}

/** The server's checks and the app's buttons both derive from this table. */
export const ORDER_FLOW: Record<OrderStatus, OrderStep> = {
  placed: { next: 'accepted', cancellableBy: ['guest', 'staff'] },
  accepted: { next: 'preparing', cancellableBy: ['staff'] },
  preparing: { next: 'served', cancellableBy: ['staff'] },
  served: { next: null, cancellableBy: [] },
  cancelled: { next: null, cancellableBy: [] },
};

export function isOrderOpen(status: OrderStatus): boolean {
  return ORDER_FLOW[status].next !== null;
}

/** `updatedAt` is the time of the last status change, which for a served order is its serving. */
export function isRefundable(
  order: { status: OrderStatus; updatedAt: Date | string },
  nowMs: number,
): boolean {
  if (order.status !== 'served') return isOrderOpen(order.status);
  return nowMs - new Date(order.updatedAt).getTime() <= REFUND_HOURS_AFTER_SERVING * HOUR_MS;
}
