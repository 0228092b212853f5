import type { ServerContext } from '@bluehour/server/context';
import { notices } from '@bluehour/server/db/schema/index';
import { refreshTrending } from '@bluehour/server/venues/trending';
import { eq, lt, or } from 'drizzle-orm';
import { seedDemoBookings, seedFullSlots } from './bookings';
import { at, daysAgo } from './clock';
import { openVenues } from './open-venues';
import { seedPastTrade } from './past-trade';
import { enrol, gatherCrowd, linkTestLogins, testLogin } from './people';
import { paintMissingPictures } from './pictures';
import { seedRegular } from './regular';
import { fillOnce } from './seed-record';
import { topUp } from './top-ups';

/** Safe on every start: it fills an empty database, and otherwise restores only what is missing. */
export async function seedDatabase(context: ServerContext): Promise<void> {
  await fillOnce(context.db, async () => {
    await openVenues(context);
    // The past is no news to an open app.
    await Promise.all([seedHistory({ ...context, announce() {} }), paintMissingPictures(context)]);
  });
  await paintMissingPictures(context);
  await linkTestLogins(context);
  await refreshTrending(context);
}

async function seedHistory(context: ServerContext): Promise<void> {
  const yesterday = at(context, daysAgo(context, 1));
  await topUp(yesterday, await enrol(context, testLogin('guest30')), 3_000);
  await topUp(yesterday, await enrol(context, testLogin('guest10')), 1_000);
  await seedRegular(context);

  const crowd = await gatherCrowd(context);
  await seedPastTrade(context, crowd);
  await seedDemoBookings(context, crowd);
  await seedFullSlots(context, crowd.at(-1)!);

  const dealtWith = or(
    eq(notices.kind, 'staff_order'),
    lt(notices.createdAt, new Date(daysAgo(context, 2))),
  );
  await context.db.update(notices).set({ read: true }).where(dealtWith);
}
