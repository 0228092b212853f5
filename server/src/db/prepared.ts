import { type Placeholder, sql } from 'drizzle-orm';
import type { Executor } from './database';

export type Placeholders<Values> = { [Name in keyof Values]: Placeholder<string, Values[Name]> };

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

const placeholders = new Proxy({}, { get: (_, name: string) => sql.placeholder(name) });

/**
 * A statement that is built and planned once. It is kept per executor, because one prepared on the
 * pool would run outside the caller's transaction.
 */
export function prepared<Values extends object, Result>(
  name: string,
  build: (
    db: Executor,
    values: Placeholders<Values>,
  ) => { prepare(name: string): Statement<Result> },
): (db: Executor, values: Values) => Promise<Result> {
  const statements = new WeakMap<Executor, Statement<Result>>();
  return (db, values) => {
    let statement = statements.get(db);
    if (!statement) {
      statement = build(db, placeholders as Placeholders<Values>).prepare(name);
      statements.set(db, statement);
    }
    return statement.execute(values as Record<string, unknown>);
  };
}
