import { isDeepStrictEqual } from 'node:util';
import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Executor } from '../db/database';
import { tidyLine, tidyText } from './typed-text';

// PostgreSQL takes at most 65,535 values in one statement.
const BATCH_ROWS = 1_000;

export type FieldChange<Row> = {
  [Field in keyof Row]-?: { field: Field; from: Row[Field]; to: Row[Field] };
}[keyof Row];

/** Makes two edits of one subject wait for each other, without holding up a guest. */
export async function takeTurnsOn(tx: Executor, subject: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${subject}, 0))`);
}

function isSame(stored: unknown, wanted: unknown): boolean {
  if (isDeepStrictEqual(stored, wanted)) return true;
  // Plain SQL may have stored untidy text, which comes back tidied from an export.
  return typeof stored === 'string' && (tidyText(stored) === wanted || tidyLine(stored) === wanted);
}

/** The row with the wanted values, and how it differs. An undefined value keeps what is stored. */
export function applyEdit<Row extends object>(
  stored: Row,
  wanted: Partial<Row>,
): { row: Row; changes: FieldChange<Row>[] } {
  const row = { ...stored };
  const changes: FieldChange<Row>[] = [];
  for (const field of Object.keys(wanted) as (keyof Row)[]) {
    const [from, to] = [stored[field], wanted[field]];
    if (to === undefined || isSame(from, to)) continue;
    row[field] = to as Row[keyof Row];
    changes.push({ field, from, to } as FieldChange<Row>);
  }
  return { row, changes };
}

/** Inserts the rows. Where one's id exists, it overwrites just the fields that the rows name. */
export async function saveInBatches<Table extends PgTable & { id: AnyPgColumn }>(
  tx: Executor,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const set = Object.fromEntries(
    Object.keys(rows[0] ?? {})
      .filter((field) => field !== 'id')
      .map((field) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]),
  );
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    await tx
      .insert<PgTable>(table)
      .values(rows.slice(start, start + BATCH_ROWS))
      .onConflictDoUpdate({ target: table.id, set });
  }
}
