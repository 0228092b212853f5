import type { Weekday } from '@bluehour/core/opening-hours';
import type { Caller, Context, ServerContext } from '@bluehour/server/context';
import { openStateOf } from '@bluehour/server/venues/schedule';
import { cycle, type Random, seededRandom } from '../artwork/drawing';
import { minutesAgo } from './clock';
import { DEMO_VENUE, VENUES } from './content/venues';
import { nightIn } from './nights';
import { fundAndPlayOrders, type OrderScript } from './play-orders';
import { type Bar, readBar } from './read-bar';
import { inventRound } from './rounds';

const ORDERS_A_NIGHT: Record<Weekday, number> = {
  mon: 8,
  tue: 10,
  wed: 12,
  thu: 15,
  fri: 22,
  sat: 25,
  sun: 11,
};
const ORDERS_SO_FAR_TODAY = 14;

/** Six evenings and today so far, for the takings chart. */
function momentsOfWeek(context: Context, bar: Bar, random: Random): number[] {
  const evenings = [-6, -5, -4, -3, -2, -1].flatMap((days) => {
    const { weekday, atHour } = nightIn(context, bar, days);
    return Array.from({ length: ORDERS_A_NIGHT[weekday] }, () => atHour(random.between(17, 23.5)));
  });
  const since = Math.max(nightIn(context, bar, 0).atHour(0), minutesAgo(context, 5 * 60));
  const today = Array.from({ length: ORDERS_SO_FAR_TODAY }, () =>
    Math.floor(random.between(since, context.now().getTime())),
  );
  return [...evenings, ...today];
}

/** Within opening hours and the day that Trending counts. None if the venue had its day off. */
function momentsOfLastDay(context: Context, bar: Bar, random: Random, count: number): number[] {
  const whileOpen = Array.from({ length: 120 }, (_, step) =>
    minutesAgo(context, 15 + step * 11),
  ).filter((moment) => openStateOf(bar, new Date(moment)).openNow);
  return whileOpen.length > 0 ? Array.from({ length: count }, () => random.pick(whileOpen)) : [];
}

/** Finished orders from the crowd, all over town. */
export async function seedPastTrade(context: ServerContext, crowd: Caller[]): Promise<void> {
  const random = seededRandom('past trade');
  const scripts: OrderScript[] = [];
  for (const [rank, venue] of VENUES.entries()) {
    const bar = await readBar(context.db, venue);
    const moments =
      venue === DEMO_VENUE
        ? momentsOfWeek(context, bar, random)
        : momentsOfLastDay(context, bar, random, VENUES.length - rank);
    for (const placedAt of moments) {
      scripts.push({
        bar,
        placedAt,
        guest: cycle(crowd, scripts.length),
        round: inventRound(bar, random),
        status: random.chance(0.04) ? 'cancelled' : 'served',
      });
    }
  }
  await fundAndPlayOrders(context, scripts);
}
