import { z } from 'zod';
import { LIMITS } from '../limits';

// Any UUID shape, since operators write their own ids.
export const id = z.guid().toLowerCase();

export const instant = z.iso.datetime({ offset: true });

/** A venue's night, named by the date on which it opens. */
export const night = z.iso.date().regex(/^2/, 'Use a date in this millennium');

export const amountMinor = z.int().min(0).max(LIMITS.amountMinor);

/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((value) => !/[\0\p{Cs}]/u.test(value), 'Contains a character that cannot be stored');
}

export const reason = text(LIMITS.reasonLength).min(1, 'Give a reason');
export const note = text(LIMITS.noteLength).nullish();

export const idempotencyKey = text(200).min(1, 'Send a key that is new for each tap');

export const byId = z.object({ id });
export const byVenueId = z.object({ venueId: id });

export const pageQuery = z.object({ cursor: text(500).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
