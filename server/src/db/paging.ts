import { id, type Page } from '@bluehour/core/api/fields';
import { LIMITS } from '@bluehour/core/limits';
import { asc, desc, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { Refusal } from '../refusal';
import type { OrPlaceholders } from './prepared';

export function onlyPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

export function writeCursor(position: unknown[]): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function readCursor<Position>(cursor: string, shape: z.ZodType<Position>): Position {
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid_input', 'That page cursor is not valid. Start from the first page.');
  }
}

const timePosition = z.tuple([z.int().min(0).max(Date.UTC(9999, 0)), id]);

interface TimePagingOptions<Field> {
  by: Field;
  first: 'oldest' | 'newest';
  size?: number;
}

/** The last row of the page before, if there is one. */
export interface PageStart {
  afterTime?: Date;
  afterId?: string;
}

export function pageStartOf(cursor: string | undefined): PageStart {
  if (!cursor) return {};
  const [afterMs, afterId] = readCursor(cursor, timePosition);
  return { afterTime: new Date(afterMs), afterId };
}

export interface TimePaging<Field extends string> {
  where(start: OrPlaceholders<PageStart>): SQL | undefined;
  orderBy: SQL[];
  limit: number;
  toPage<Row extends { id: string } & Record<Field, Date>, Item>(
    rows: Row[],
    present: (row: Row) => Item,
  ): Page<Item>;
}

/** Keyset paging on a time column, with the id to break ties. A late page costs what the first does. */
export function pageByTime<Field extends string>(
  table: Record<NoInfer<Field> | 'id', AnyPgColumn>,
  { by, first, size = LIMITS.pageSize }: TimePagingOptions<Field>,
): TimePaging<Field> {
  const [direction, beyond] = first === 'oldest' ? [asc, sql`>`] : [desc, sql`<`];
  return {
    where: ({ afterTime, afterId }) =>
      afterTime && sql`(${table[by]}, ${table.id}) ${beyond} (${afterTime}, ${afterId})`,
    orderBy: [direction(table[by]), direction(table.id)],
    // One row more than the page shows whether another page follows.
    limit: size + 1,
    toPage(rows, present) {
      const last = rows.length > size ? rows[size - 1] : undefined;
      return {
        items: rows.slice(0, size).map((row) => present(row)),
        nextCursor: last ? writeCursor([last[by].getTime(), last.id]) : null,
      };
    },
  };
}
