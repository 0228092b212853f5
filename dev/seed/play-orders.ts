import type { Order, OrderRequest } from '@bluehour/core/api/orders';
import { ORDER_FLOW, type OrderStatus } from '@bluehour/core/order-status';
import { subtotalOf } from '@bluehour/core/pricing';
import { MINUTE_MS } from '@bluehour/core/wall-time';
import type { Caller, Context, ServerContext } from '@bluehour/server/context';
import { stampRequest } from '@bluehour/server/db/idempotency';
import { advanceOrder, cancelOrder } from '@bluehour/server/orders/order-status';
import { placeOrder } from '@bluehour/server/orders/place-order';
import { at } from './clock';
import type { Bar } from './read-bar';
import { sideBySide } from './side-by-side';
import { topUp } from './top-ups';

export interface OrderScript {
  guest: Caller;
  bar: Bar;
  round: OrderRequest;
  placedAt: number;
  /** Where the order has got to by now. */
  status: OrderStatus;
}

const STEP_MS = 3 * MINUTE_MS;
const TOP_UP_MINOR = 20_000;

export async function playOrder(
  context: Context,
  { guest, bar, round, placedAt, status }: OrderScript,
): Promise<Order> {
  // A young order's steps are closer together, so that none lies in the future.
  const stepMs = Math.min(STEP_MS, (context.now().getTime() - placedAt) / 4);
  const atStep = (step: number): Context => at(context, placedAt + step * stepMs);

  let order = await placeOrder(atStep(0), guest, round, stampRequest(crypto.randomUUID(), round));
  if (status === 'cancelled')
    return cancelOrder(atStep(1), bar.bartender, order.id, 'We have just run out, sorry');
  for (let step = 1; order.status !== status; step++)
    order = await advanceOrder(
      atStep(step),
      bar.bartender,
      order.id,
      ORDER_FLOW[order.status].next!,
    );
  return order;
}

/** Each guest tops up enough just before their first order. */
export async function fundAndPlayOrders(
  context: ServerContext,
  scripts: OrderScript[],
): Promise<void> {
  const inOrder = scripts.toSorted((a, b) => a.placedAt - b.placedAt);
  await sideBySide(new Set(inOrder.map(({ guest }) => guest)), async (guest) => {
    const own = inOrder.filter((script) => script.guest === guest);
    const onArrival = at(context, own[0]!.placedAt - STEP_MS);
    const bill = own.reduce((sum, { round }) => sum + subtotalOf(round.lines) + round.tipMinor, 0);
    for (let paid = 0; paid < bill; paid += TOP_UP_MINOR)
      await topUp(onArrival, guest, TOP_UP_MINOR);
  });
  await sideBySide(inOrder, (script) => playOrder(context, script));
}
