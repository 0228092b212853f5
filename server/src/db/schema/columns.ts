import { type SQL, sql } from 'drizzle-orm';
import { type AnyPgColumn, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Milliseconds, as in JavaScript, so that a page cursor names its row exactly. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const instantNow = () => instant().notNull().defaultNow();

/** Stored in the row that the request created, so that key and effect commit together. */
export const idempotencyColumns = () => ({ idempotencyKey: text(), requestHash: text() });

/** Written as literals, because PostgreSQL cannot match a partial index against parameters. */
export function isOneOf(column: AnyPgColumn, values: readonly string[]): SQL {
  return sql`${column} in ${values}`.inlineParams();
}

export function isBetween(value: AnyPgColumn | SQL, min: number, max: number): SQL {
  return sql`${value} between ${min} and ${max}`.inlineParams();
}

export function hasLength(column: AnyPgColumn, min: number, max: number): SQL {
  return isBetween(sql`char_length(${column})`, min, max);
}
