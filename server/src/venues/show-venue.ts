import type { VenueDetail } from '@bluehour/core/api/venues';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { jsonRows } from '../db/json-rows';
import { venuePhotos, venues } from '../db/schema';
import { found } from '../refusal';
import { type Position, toVenueCard, venueCardColumns } from './venue-cards';

export async function showVenue(
  { db, now }: Context,
  venueId: string,
  position: Position,
): Promise<VenueDetail> {
  const [row] = await db
    .select({
      ...venueCardColumns(position),
      description: venues.description,
      photos: jsonRows<VenueDetail['photos'][number]>(
        { id: venuePhotos.id, imageKey: venuePhotos.imageKey },
        sql`${venuePhotos} where ${venuePhotos.venueId} = ${venues.id}`,
        sql`${venuePhotos.sortOrder}, ${venuePhotos.id}`,
      ),
    })
    .from(venues)
    .where(and(eq(venues.id, venueId), eq(venues.active, true)));
  const venue = found(row, 'Venue');
  const { description, timeZone, openingHours, photos } = venue;
  return { ...toVenueCard(venue, now()), description, timeZone, openingHours, photos };
}
