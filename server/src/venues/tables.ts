import { eq, inArray, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import { takeTurnsOn } from '../db/bulk-writes';
import { type Executor, inTransaction } from '../db/database';
import { tables } from '../db/schema';
import { Refusal } from '../refusal';
import { inNaturalOrder, nameKey } from './typed-text';

export type TableRow = typeof tables.$inferSelect;

const byLabel = (a: TableRow, b: TableRow): number => inNaturalOrder(a.label, b.label);

function missingFrom(rows: TableRow[], labels: string[]): string[] {
  const missing = new Map(labels.map((label) => [nameKey(label), label]));
  for (const { label } of rows) missing.delete(nameKey(label));
  return [...missing.values()];
}

export async function listTables(db: Executor, venueId: string): Promise<TableRow[]> {
  return (await db.select().from(tables).where(eq(tables.venueId, venueId))).sort(byLabel);
}

/** Refuses unless the venue has every one of the labels. */
export async function findTablesByLabel(
  db: Executor,
  venueId: string,
  labels: string[],
): Promise<TableRow[]> {
  const rows = await listTables(db, venueId);
  const unknown = missingFrom(rows, labels);
  if (unknown.length > 0)
    throw new Refusal('not_found', `This venue has no table called ${unknown.join(', ')}`);
  const wanted = new Set(labels.map((label) => nameKey(label)));
  return rows.filter(({ label }) => wanted.has(nameKey(label)));
}

/** Returns the new tables. One that exists keeps its code, so its printed card stays good. */
export function addTables({ db }: Context, venueId: string, labels: string[]): Promise<TableRow[]> {
  return inTransaction(db, async (tx) => {
    await takeTurnsOn(tx, `tables ${venueId}`);
    const newLabels = missingFrom(await listTables(tx, venueId), labels);
    if (newLabels.length === 0) return [];
    return tx
      .insert(tables)
      .values(newLabels.map((label) => ({ venueId, label })))
      .returning();
  });
}

async function updateTables(
  db: Executor,
  venueId: string,
  labels: string[],
  values: PgUpdateSetSource<typeof tables>,
): Promise<TableRow[]> {
  const ids = (await findTablesByLabel(db, venueId, labels)).map(({ id }) => id);
  const rows = await db.update(tables).set(values).where(inArray(tables.id, ids)).returning();
  return rows.sort(byLabel);
}

export function setTablesActive(
  { db }: Context,
  venueId: string,
  labels: string[],
  active: boolean,
): Promise<TableRow[]> {
  return updateTables(db, venueId, labels, { active });
}

/** Every order carries its table's code, so the old one stops at once. */
export function replaceTableCode(
  { db }: Context,
  venueId: string,
  label: string,
): Promise<TableRow[]> {
  return updateTables(db, venueId, [label], { qrCode: sql`default` });
}
