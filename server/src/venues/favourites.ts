import type { Venue } from '@bluehour/core/api/venues';
import { LIMITS } from '@bluehour/core/limits';
import { and, desc, eq, ne, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { favourites, venues } from '../db/schema';
import { found, Refusal } from '../refusal';
import { toVenueCard, venueCardColumns } from './venue-cards';

const listedFor = (profileId: string): SQL | undefined =>
  and(eq(favourites.profileId, profileId), eq(venues.active, true));

export async function listFavourites({ db, now }: Context, profileId: string): Promise<Venue[]> {
  const rows = await db
    .select(venueCardColumns())
    .from(favourites)
    .innerJoin(venues, eq(venues.id, favourites.venueId))
    .where(listedFor(profileId))
    .orderBy(desc(favourites.createdAt));
  return rows.map((row) => toVenueCard(row, now()));
}

export async function addFavourite(
  { db }: Context,
  profileId: string,
  venueId: string,
): Promise<void> {
  found(await db.$count(venues, and(eq(venues.id, venueId), eq(venues.active, true))), 'Venue');
  // One that is no longer listed cannot be removed, so it must not take up a place.
  const others = await db
    .select({ id: venues.id })
    .from(favourites)
    .innerJoin(venues, eq(venues.id, favourites.venueId))
    .where(and(listedFor(profileId), ne(venues.id, venueId)));
  if (others.length >= LIMITS.favourites) {
    throw new Refusal(
      'favourites_full',
      `You have ${LIMITS.favourites} favourites. Remove one to add another.`,
    );
  }
  await db.insert(favourites).values({ profileId, venueId }).onConflictDoNothing();
}

export async function removeFavourite(
  { db }: Context,
  profileId: string,
  venueId: string,
): Promise<void> {
  await db
    .delete(favourites)
    .where(and(eq(favourites.profileId, profileId), eq(favourites.venueId, venueId)));
}
