import type { OptionGroup } from '@bluehour/core/api/menus';
import { LIMITS } from '@bluehour/core/limits';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from './accounts';
import { hasLength, instantNow, isBetween, primaryId } from './columns';
import { venueId } from './venues';

export const menuCategories = pgTable(
  'menu_categories',
  {
    id: primaryId(),
    venueId: venueId(),
    name: text().notNull(),
    sortOrder: integer().notNull().default(0),
  },
  (t) => [
    check('menu_categories_name_length', hasLength(t.name, 1, 200)),
    index('menu_categories_by_venue').on(t.venueId),
  ],
);

export const menuItems = pgTable(
  'menu_items',
  {
    id: primaryId(),
    categoryId: uuid()
      .notNull()
      .references(() => menuCategories.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    description: text().notNull().default(''),
    priceMinor: integer().notNull(),
    imageKey: text(),
    available: boolean().notNull().default(true),
    /** Off the menu, but kept for the orders that name it. */
    retired: boolean().notNull().default(false),
    sortOrder: integer().notNull().default(0),
    ageRestricted: boolean().notNull().default(false),
    allergens: text().array().notNull().default([]),
    dietLabels: text().array().notNull().default([]),
    optionGroups: jsonb().$type<OptionGroup[]>().notNull().default([]),
  },
  (t) => [
    check('menu_items_name_length', hasLength(t.name, 1, 200)),
    check('menu_items_price_range', isBetween(t.priceMinor, 0, LIMITS.amountMinor)),
    check('menu_items_option_groups_shape', sql`public.are_option_groups(${t.optionGroups})`),
    index('menu_items_by_category').on(t.categoryId),
  ],
);

export const menuStates = pgTable('menu_states', {
  venueId: venueId().primaryKey(),
  /** Replaced by a trigger on any change to the venue's menu, plain SQL included. */
  version: uuid().notNull().defaultRandom(),
  paused: boolean().notNull().default(false),
  pauseMessage: text(),
});

export const tableCodeMisses = pgTable(
  'table_code_misses',
  { profileId: ownerId(), createdAt: instantNow() },
  (t) => [index('table_code_misses_by_profile').on(t.profileId, t.createdAt)],
);
