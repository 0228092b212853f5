import type { Order } from '@bluehour/core/api/orders';
import { isOrderOpen, type OrderStatus } from '@bluehour/core/order-status';
import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

const HOLD_MS = 2_500;
const SETTLE_MS = 450;

export interface QueueRow {
  order: Order;
  /** The status that it is filed under, which lags behind its own while the queue is held. */
  lane: OrderStatus;
  /** Finished, and shown only to keep its place. */
  gone: boolean;
}

function toRow(order: Order): QueueRow {
  return { order, lane: order.status, gone: !isOrderOpen(order.status) };
}

/** Held rows keep their place and lane, with fresh content. New orders join the end. */
function refreshHeld(held: QueueRow[], orders: Order[]): QueueRow[] {
  const kept = held.map((row) => {
    const order = orders.find(({ id }) => id === row.order.id);
    return order ? { ...toRow(order), lane: row.lane } : { ...row, gone: true };
  });
  return [
    ...kept,
    ...orders.filter(({ id }) => !held.some((row) => row.order.id === id)).map(toRow),
  ];
}

/** While a hand is at work on the queue, no row moves. Call `hold` on every touch. */
export function useSteadyQueue(orders: Order[]): { rows: QueueRow[]; hold(): void } {
  const [held, setHeld] = useState<{ rows: QueueRow[]; orders: Order[] } | null>(null);
  const release = useDebouncedCallback(() => setHeld(null), HOLD_MS);
  if (held && held.orders !== orders) setHeld({ rows: refreshHeld(held.rows, orders), orders });

  const rows = held?.rows ?? orders.map(toRow).filter(({ gone }) => !gone);
  return {
    rows,
    hold() {
      setHeld({ rows, orders });
      release();
    },
  };
}

/** False for a moment after `place` changes: a tap that lands then was aimed at something else. */
export function useHasSettled(place: string): boolean {
  const [settledAt, setSettledAt] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledAt(place), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [place]);
  return settledAt === place;
}
