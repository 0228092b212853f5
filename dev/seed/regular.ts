import type { Order } from '@bluehour/core/api/orders';
import type { OrderStatus } from '@bluehour/core/order-status';
import { editProfile } from '@bluehour/server/accounts/profiles';
import type { Caller, ServerContext } from '@bluehour/server/context';
import { stampRequest } from '@bluehour/server/db/idempotency';
import { refundLine } from '@bluehour/server/orders/refunds';
import { addFavourite } from '@bluehour/server/venues/favourites';
import { seededRandom } from '../artwork/drawing';
import { playBooking } from './bookings';
import { at } from './clock';
import { DEMO_VENUE, EVENING_VENUE, TINY_VENUE } from './content/venues';
import { nightIn } from './nights';
import { enrol, testLogin } from './people';
import { playOrder } from './play-orders';
import { type Bar, readBar } from './read-bar';
import { inventRound } from './rounds';
import { topUp } from './top-ups';

interface Habits {
  guest: Caller;
  lounge: Bar;
  pianoBar: Bar;
  when(days: number, hour: number): number;
}

/** Three weeks of nights out, so that every list in the app has something to show. */
export async function seedRegular(context: ServerContext): Promise<void> {
  const guest = await enrol(context, testLogin('regular'));
  const lounge = await readBar(context.db, DEMO_VENUE);
  const pianoBar = await readBar(context.db, EVENING_VENUE);
  const habits: Habits = {
    guest,
    lounge,
    pianoBar,
    when: (days, hour) => nightIn(context, lounge, days).atHour(hour),
  };

  await editProfile(context, guest.id, { phone: '+44 7700 900123' });
  for (const { id } of [await readBar(context.db, TINY_VENUE), pianoBar, lounge])
    await addFavourite(context, guest.id, id);
  await spendMoney(context, habits);
  await bookTables(context, habits);
}

async function spendMoney(
  context: ServerContext,
  { guest, lounge, pianoBar, when }: Habits,
): Promise<void> {
  const random = seededRandom('the regular');
  const order = (bar: Bar, placedAt: number, status: OrderStatus = 'served'): Promise<Order> =>
    playOrder(context, { guest, bar, placedAt, status, round: inventRound(bar, random) });

  await topUp(at(context, when(-20, 19)), guest, 15_000);
  await order(lounge, when(-20, 19.2));
  await order(lounge, when(-20, 20.4));

  await topUp(at(context, when(-9, 20.1)), guest, 10_000, 'failed');
  await topUp(at(context, when(-9, 20.15)), guest, 10_000);
  await order(pianoBar, when(-9, 20.3), 'cancelled');
  await order(pianoBar, when(-9, 20.45));

  await topUp(at(context, when(-2, 21)), guest, 5_000);
  const { id, lines } = await order(lounge, when(-2, 21.1));
  const refund = { orderLineId: lines[0]!.id, qty: 1, reason: 'Spilled on the way to the table' };
  await refundLine(
    at(context, when(-2, 21.4)),
    lounge.bartender,
    id,
    refund,
    stampRequest(crypto.randomUUID(), refund),
  );
  await order(lounge, when(-2, 22.3));
}

async function bookTables(
  context: ServerContext,
  { guest, lounge, pianoBar, when }: Habits,
): Promise<void> {
  const bookings = [
    {
      bar: pianoBar,
      askedAt: when(-12, 13),
      startsAt: when(-9, 20),
      partySize: 2,
      status: 'completed',
    },
    {
      bar: lounge,
      askedAt: when(-7, 18),
      startsAt: when(-5, 21),
      partySize: 6,
      status: 'cancelled',
    },
    {
      bar: pianoBar,
      askedAt: when(-1, 18),
      startsAt: when(2, 20.5),
      partySize: 4,
      status: 'confirmed',
      note: 'Near the piano, please.',
    },
  ] as const;
  for (const booking of bookings) await playBooking(context, { ...booking, guest });
}
