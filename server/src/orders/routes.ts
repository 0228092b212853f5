import type { orderEndpoints } from '@bluehour/core/api/orders';
import type { Context, StaffCaller } from '../context';
import type { Handlers } from '../http/handlers';
import type { Actor } from './change-order';
import { listOwnOrders, listVenueOrders } from './list-orders';
import { advanceOrder, cancelOrder } from './order-status';
import { placeOrder } from './place-order';
import { readOwnOrder, readVenueOrder } from './read-orders';
import { refundLine } from './refunds';
import { readTakings } from './takings';

const asStaff = ({ id, staffVenueId }: StaffCaller): Actor => ({ role: 'staff', id, staffVenueId });

export function orderRoutes(context: Context): Handlers<typeof orderEndpoints> {
  return {
    'POST /orders': ({ caller, body, stamp }) => placeOrder(context, caller, body, stamp),
    'GET /orders': ({ caller, query }) => listOwnOrders(context.db, caller.id, query),
    'GET /orders/:id': ({ caller, params }) => readOwnOrder(context.db, caller.id, params.id),
    'POST /orders/:id/cancel': ({ caller, params }) =>
      cancelOrder(context, { role: 'guest', id: caller.id }, params.id, null),

    'GET /staff/orders': ({ caller, query }) =>
      listVenueOrders(context, caller.staffVenueId, query),
    'GET /staff/orders/:id': ({ caller, params }) =>
      readVenueOrder(context.db, caller.staffVenueId, params.id),
    'POST /staff/orders/:id/status': ({ caller, params, body }) =>
      advanceOrder(context, asStaff(caller), params.id, body.status),
    'POST /staff/orders/:id/cancel': ({ caller, params, body }) =>
      cancelOrder(context, asStaff(caller), params.id, body.reason),
    'POST /staff/orders/:id/refunds': ({ caller, params, body, stamp }) =>
      refundLine(context, asStaff(caller), params.id, body, stamp),
    'GET /staff/takings': ({ caller }) => readTakings(context, caller.staffVenueId),
  };
}
