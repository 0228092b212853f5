import type { HoursPair } from '@bluehour/core/opening-hours';
import { eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import { venues } from '../db/schema';
import { found, Refusal } from '../refusal';
import { nightOf } from './schedule';
import type { VenueRecord } from './venue-records';

// A booking holds the venue's row, so each one is either in before an edit or checked against it.
async function updateVenue(
  { db }: Context,
  venueId: string,
  values: PgUpdateSetSource<typeof venues>,
): Promise<VenueRecord> {
  const [venue] = await db.update(venues).set(values).where(eq(venues.id, venueId)).returning();
  return found(venue, 'Venue');
}

export function setVenueActive(
  context: Context,
  venueId: string,
  active: boolean,
): Promise<VenueRecord> {
  return updateVenue(context, venueId, { active });
}

/** Null seats lift the limit. */
export function setCapacity(
  context: Context,
  venueId: string,
  { seats, stayMinutes }: Partial<Pick<VenueRecord, 'seats' | 'stayMinutes'>>,
): Promise<VenueRecord> {
  return updateVenue(context, venueId, { seats, stayMinutes });
}

/** Replaces the weekly hours on these nights. With no hours, they are closed. */
export async function setSpecialHours(
  context: Context,
  venue: VenueRecord,
  nights: string[],
  hours: HoursPair[],
): Promise<VenueRecord> {
  const tonight = nightOf(venue, context.now().getTime());
  const past = nights.find((night) => night < tonight);
  if (past) throw new Refusal('invalid_input', `${past} is already over. Tonight is ${tonight}.`);

  const added = JSON.stringify(Object.fromEntries(nights.map((night) => [night, hours])));
  return updateVenue(context, venue.id, {
    specialHours: sql`${venues.specialHours} || ${added}::jsonb`,
  });
}

export function clearSpecialHours(
  context: Context,
  venueId: string,
  nights: string[],
): Promise<VenueRecord> {
  return updateVenue(context, venueId, {
    specialHours: sql`${venues.specialHours} - ${sql.param(nights)}::text[]`,
  });
}
