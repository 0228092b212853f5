import { z } from 'zod';
import { LIMITS } from '../limits';
import type { EndpointTable } from './endpoint';
import { amountMinor, byId, byVenueId, id, text } from './fields';
import { openState } from './venues';

/** A guest picks between `min` and `max` of the options; each adds its price to the item's. */
const optionGroup = z.object({
  name: z.string(),
  min: z.int(),
  max: z.int(),
  options: z.array(z.object({ name: z.string(), priceMinor: amountMinor })),
});
export type OptionGroup = z.infer<typeof optionGroup>;

export const optionChoice = z.object({ group: z.string().max(200), name: z.string().max(200) });
export type OptionChoice = z.infer<typeof optionChoice>;

export const pricedOption = optionChoice.extend({ priceMinor: amountMinor });
export type PricedOption = z.infer<typeof pricedOption>;

const menuItem = z.object({
  id,
  categoryId: id,
  name: z.string(),
  description: z.string(),
  priceMinor: amountMinor,
  imageKey: z.string().nullable(),
  available: z.boolean(),
  ageRestricted: z.boolean(),
  allergens: z.array(z.string()),
  dietLabels: z.array(z.string()),
  optionGroups: z.array(optionGroup),
});
export type MenuItem = z.infer<typeof menuItem>;

const menuCategory = z.object({ id, name: z.string(), items: z.array(menuItem) });
export type MenuCategory = z.infer<typeof menuCategory>;

const ordering = z.object({ paused: z.boolean(), message: z.string().nullable() });
export type Ordering = z.infer<typeof ordering>;

const menu = z.object({
  venue: openState.extend({ id, name: z.string() }),
  ordering,
  categories: z.array(menuCategory),
});
export type Menu = z.infer<typeof menu>;

const seat = z.object({
  table: z.object({ id, venueId: id, label: z.string() }),
  venue: z.object({ id, name: z.string(), coverKey: z.string().nullable() }),
});
export type Seat = z.infer<typeof seat>;

export const menuEndpoints = {
  'GET /menu/:venueId': {
    summary: "A venue's menu, and whether it takes orders now",
    access: 'account',
    params: byVenueId,
    reply: menu,
  },
  'POST /tables/resolve': {
    summary: 'The table and venue behind a scanned `tbl:` code',
    access: 'account',
    body: z.object({ code: z.string() }),
    reply: seat,
  },
  'PUT /staff/menu-items/:id/availability': {
    summary: 'Mark an item sold out, or back on sale',
    access: 'staff',
    params: byId,
    body: z.object({ available: z.boolean() }),
    reply: menuItem,
  },
  'PUT /staff/ordering': {
    summary: 'Pause or resume ordering',
    access: 'staff',
    body: z.object({ paused: z.boolean(), message: text(LIMITS.reasonLength).nullish() }),
    reply: ordering,
  },
} as const satisfies EndpointTable;
