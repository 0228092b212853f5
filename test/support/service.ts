import { bodyOf } from './client';

// What staff do to an order.

export const markOrder = (staff, { id }, status) =>
  staff.post(`/staff/orders/${id}/status`, { status });

export async function serve(staff, order) {
  for (const status of ['accepted', 'preparing', 'served'])
    await bodyOf(markOrder(staff, order, status));
}

export const cancelAsStaff = (staff, { id }, reason = 'Out of gin') =>
  staff.post(`/staff/orders/${id}/cancel`, { reason });

/** Refunds some of the order's first line. */
export const refundLine = (staff, { id, lines }, qty = 1, { reason = 'Spilt', ...options } = {}) =>
  staff.post(`/staff/orders/${id}/refunds`, { orderLineId: lines[0].id, qty, reason }, options);
