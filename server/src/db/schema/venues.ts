import type { OpeningHours, SpecialHours } from '@bluehour/core/opening-hours';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { hasLength, instantNow, isBetween, primaryId } from './columns';

const cube = customType<{ data: string }>({ dataType: () => 'cube' });

// Otherwise new entries wait in a list that every search has to read, until the next vacuum.
const SEARCHED_OFTEN = { fastupdate: false };

export const venues = pgTable(
  'venues',
  {
    id: primaryId(),
    name: text().notNull(),
    description: text().notNull().default(''),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    addressText: text().notNull().default(''),
    rating: numeric({ precision: 3, scale: 2, mode: 'number' }),
    openingHours: jsonb().$type<OpeningHours>().notNull().default({}),
    specialHours: jsonb().$type<SpecialHours>().notNull().default({}),
    timeZone: text().notNull(),
    coverKey: text(),
    active: boolean().notNull().default(true),
    seats: integer(),
    stayMinutes: integer().notNull().default(120),
    /** A point on the unit sphere: straight-line order is great-circle order, and GiST can sort by it. */
    position: cube().generatedAlwaysAs(sql`public.sphere_point(lat, lng)`),
    searchName: text().generatedAlwaysAs(sql`public.search_text(name)`),
  },
  (t) => [
    check('venues_name_length', hasLength(t.name, 1, 200)),
    check('venues_lat_range', isBetween(t.lat, -90, 90)),
    check('venues_lng_range', isBetween(t.lng, -180, 180)),
    check('venues_rating_range', isBetween(t.rating, 0, 5)),
    check(
      'venues_opening_hours_shape',
      sql`public.are_hours(${t.openingHours}, '^(mon|tue|wed|thu|fri|sat|sun)$')`,
    ),
    check(
      'venues_special_hours_shape',
      sql`public.are_hours(${t.specialHours}, '^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])$')`,
    ),
    check('venues_time_zone_is_iana', sql`public.is_time_zone(${t.timeZone})`),
    check('venues_seats_positive', sql`${t.seats} > 0`),
    check('venues_stay_range', isBetween(t.stayMinutes, 30, 1440)),
    index('venues_by_distance')
      .using('gist', t.position)
      .where(sql`${t.active}`),
    index('venues_by_rating')
      .on(sql`(-coalesce(${t.rating}, -1)::float8)`, t.id)
      .where(sql`${t.active}`),
    index('venues_by_name').using('gin', t.searchName.op('gin_trgm_ops')).with(SEARCHED_OFTEN),
  ],
);

/** The words in the names of active venues, for correcting a search. A trigger keeps the counts. */
export const venueWords = pgTable(
  'venue_words',
  { word: text().primaryKey(), uses: integer().notNull() },
  (t) => [
    index('venue_words_by_spelling').using('gin', t.word.op('gin_trgm_ops')).with(SEARCHED_OFTEN),
  ],
);

export const venueId = () =>
  uuid()
    .notNull()
    .references(() => venues.id, { onDelete: 'cascade' });

export const venuePhotos = pgTable(
  'venue_photos',
  {
    id: primaryId(),
    venueId: venueId(),
    imageKey: text().notNull(),
    sortOrder: integer().notNull().default(0),
  },
  (t) => [index('venue_photos_by_venue').on(t.venueId, t.sortOrder)],
);

export const trendingScores = pgTable('trending_scores', {
  venueId: venueId().primaryKey(),
  score: integer().notNull(),
  updatedAt: instantNow(),
});

export const tables = pgTable(
  'tables',
  {
    id: primaryId(),
    venueId: venueId(),
    label: text().notNull(),
    qrCode: text()
      .notNull()
      .default(sql`public.random_code(8)`),
    active: boolean().notNull().default(true),
  },
  (t) => [
    check('tables_label_length', hasLength(t.label, 1, 40)),
    check('tables_qr_code_length', hasLength(t.qrCode, 1, 200)),
    check('tables_qr_code_has_no_outer_spaces', sql`${t.qrCode} = btrim(${t.qrCode})`),
    uniqueIndex('tables_one_per_code').on(sql`upper(${t.qrCode})`),
    index('tables_by_venue').on(t.venueId),
  ],
);
