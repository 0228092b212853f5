import type { OrderStatus } from '@bluehour/core/order-status';
import type { ServerContext } from '@bluehour/server/context';
import { cycle, seededRandom } from '../artwork/drawing';
import { minutesAgo } from './clock';
import { DEMO_VENUE } from './content/venues';
import { gatherCrowd } from './people';
import { fundAndPlayOrders } from './play-orders';
import { readBar } from './read-bar';
import { inventRound } from './rounds';

export const RUSH_ORDERS = 40;
const LONGEST_WAIT_MINUTES = 25;

/** Older orders are mostly further along, but a busy bartender overlooks a few. */
function likelyStatuses(minutesWaiting: number): OrderStatus[] {
  if (minutesWaiting > 16) return ['preparing', 'preparing', 'accepted', 'preparing', 'placed'];
  if (minutesWaiting > 7) return ['accepted', 'preparing', 'accepted', 'placed'];
  return ['placed', 'placed', 'placed', 'accepted'];
}

/** Adds a Friday night's worth of open orders to the demo venue's queue. */
export async function seedRush(context: ServerContext): Promise<void> {
  const bar = await readBar(context.db, DEMO_VENUE);
  const crowd = await gatherCrowd(context);
  const random = seededRandom('rush');
  const scripts = Array.from({ length: RUSH_ORDERS }, (_, index) => {
    const minutesWaiting = LONGEST_WAIT_MINUTES * ((index + 1) / RUSH_ORDERS) ** 1.5;
    return {
      bar,
      guest: cycle(crowd, index),
      round: inventRound(bar, random),
      placedAt: minutesAgo(context, minutesWaiting),
      status: cycle(likelyStatuses(minutesWaiting), index),
    };
  });
  await fundAndPlayOrders(context, scripts);
}
