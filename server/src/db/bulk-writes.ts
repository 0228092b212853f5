import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Executor } from './database';

// PostgreSQL takes at most 65,535 values in one statement.
const BATCH_ROWS = 1_000;

/** Makes two edits of one subject wait for each other, without holding up a guest. */
export async function takeTurnsOn(tx: Executor, subject: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${subject}, 0))`);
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
