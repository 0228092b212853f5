import DataLoader from 'dataloader';
import { type Column, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Executor } from './database';
import { arrayOf, type Placeholders, type Preparable, prepared } from './prepared';

/**
 * A look-up by key, where those that arrive in one turn of the event loop share one statement.
 * Nothing is remembered: every caller gets a row that was read after it asked.
 */
export function gathered<Row>(
  name: string,
  build: (db: Executor, isAskedFor: (key: Column) => SQL, keys: Placeholder) => Preparable<Row[]>,
  keyOf: (row: Row) => string,
): (db: Executor, key: string) => Promise<Row | undefined> {
  const selectRows = prepared(name, (db, { keys }: Placeholders<{ keys: readonly string[] }>) =>
    build(db, (key) => sql`${key} = any(${arrayOf(key.getSQLType(), keys)})`, keys),
  );

  function createLoader(db: Executor): DataLoader<string, Row | undefined> {
    return new DataLoader(
      async (keys) => {
        const rows = new Map((await selectRows(db, { keys })).map((row) => [keyOf(row), row]));
        return keys.map((key) => rows.get(key));
      },
      { cache: false, batchScheduleFn: setImmediate },
    );
  }

  const loaders = new WeakMap<Executor, DataLoader<string, Row | undefined>>();
  return (db, key) => {
    if (!loaders.has(db)) loaders.set(db, createLoader(db));
    return loaders.get(db)!.load(key);
  };
}
