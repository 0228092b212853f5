import type { Venue } from '@bluehour/core/api/venues';
import { type SQL, sql } from 'drizzle-orm';
import { venues } from '../db/schema';
import { Refusal } from '../refusal';
import { openStateOf, type Schedule, scheduleColumns } from './schedule';

const EARTH_RADIUS_METRES = 6_371_000;

export interface Position {
  lat?: number;
  lng?: number;
}

/** The straight line to a venue through a unit sphere, which the index can sort by. */
export function chordFrom({ lat, lng }: Position): SQL<number> | undefined {
  if (lat === undefined && lng === undefined) return undefined;
  if (lat === undefined || lng === undefined)
    throw new Refusal('invalid_input', 'Send both lat and lng, or neither');
  // Rounded to about a centimetre: PostgreSQL refuses arithmetic on numbers very near zero.
  return sql`(${venues.position} <-> public.sphere_point(${lat.toFixed(7)}, ${lng.toFixed(7)}))`;
}

export function venueCardColumns(position: Position = {}) {
  const { id, name, addressText, lat, lng, rating, coverKey } = venues;
  const chord: SQL<number | null> = chordFrom(position) ?? sql`null`;
  return { id, name, addressText, lat, lng, rating, coverKey, chord, ...scheduleColumns };
}

type VenueCardRow = Schedule &
  Pick<Venue, 'id' | 'name' | 'addressText' | 'lat' | 'lng' | 'rating' | 'coverKey'> & {
    chord: number | null;
  };

export function toVenueCard(row: VenueCardRow, now: Date): Venue {
  const { id, name, addressText, lat, lng, rating, coverKey, chord } = row;
  const distanceMetres =
    chord === null ? null : Math.round(2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, chord / 2)));
  return {
    id,
    name,
    addressText,
    lat,
    lng,
    rating,
    coverKey,
    distanceMetres,
    ...openStateOf(row, now),
  };
}
