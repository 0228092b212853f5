import { z } from 'zod';
import { LIMITS } from '../limits';
import { WEEKDAYS } from '../opening-hours';
import type { EndpointTable } from './endpoint';
import { byId, byVenueId, id, instant, pageOf, pageQuery, text } from './fields';

/** Both times carry the venue's offset. */
export const openState = z.object({
  openNow: z.boolean(),
  hoursListed: z.boolean(),
  /** Null while closed, and for a venue that never closes. */
  closesAt: instant.nullable(),
  /** Null while open, and when no opening is in sight. */
  opensAt: instant.nullable(),
});
export type OpenState = z.infer<typeof openState>;

const venue = openState.extend({
  id,
  name: z.string(),
  addressText: z.string(),
  lat: z.number(),
  lng: z.number(),
  rating: z.number().nullable(),
  coverKey: z.string().nullable(),
  distanceMetres: z.int().nullable(),
});
export type Venue = z.infer<typeof venue>;

const hoursPair = z.tuple([z.string(), z.string()]);
const dayHours = z.union([hoursPair, z.array(hoursPair)]);
const openingHours = z.partialRecord(z.enum(WEEKDAYS), dayHours);

const venueDetail = venue.extend({
  description: z.string(),
  timeZone: z.string(),
  openingHours,
  photos: z.array(z.object({ id, imageKey: z.string() })),
});
export type VenueDetail = z.infer<typeof venueDetail>;

/** An empty `lat=` is no position, though it would coerce to 0. */
const degrees = (limit: number) =>
  z
    .preprocess(
      (sent: number | undefined) => (String(sent).trim() === '' ? undefined : sent),
      z.coerce.number<number>().min(-limit).max(limit).optional(),
    )
    .optional();
const position = z.object({ lat: degrees(90), lng: degrees(180) });

export const venueEndpoints = {
  'GET /venues': {
    summary: 'Venues by distance from a position, or by rating without one',
    access: 'account',
    query: pageQuery.extend({
      ...position.shape,
      q: text(LIMITS.searchLength).optional(),
      openNow: z.stringbool().default(false),
    }),
    reply: pageOf(venue),
  },
  'GET /venues/trending': {
    summary: 'The ten busiest venues of the last 24 hours',
    access: 'account',
    query: position,
    reply: pageOf(venue),
  },
  'GET /venues/:id': {
    summary: 'One venue, with its hours and gallery',
    access: 'account',
    params: byId,
    query: position,
    reply: venueDetail,
  },
  'GET /favourites': {
    summary: "All of the caller's favourite venues, latest first",
    access: 'account',
    reply: pageOf(venue),
  },
  'PUT /favourites/:venueId': { summary: 'Add a favourite', access: 'account', params: byVenueId },
  'DELETE /favourites/:venueId': {
    summary: 'Remove a favourite',
    access: 'account',
    params: byVenueId,
  },
} as const satisfies EndpointTable;
