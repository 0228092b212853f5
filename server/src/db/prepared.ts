import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Executor } from './database';

export type Placeholders<Values> = { [Name in keyof Values]: Placeholder<string, Values[Name]> };

/** For a query that is run both as it is and prepared. */
export type OrPlaceholders<Values> = {
  [Name in keyof Values]: Values[Name] | Placeholders<Values>[Name];
};

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

export interface Preparable<Result> {
  prepare(name: string): Statement<Result>;
}

/** The subquery hides the length of the list, for which PostgreSQL would plan afresh every time. */
export function arrayOf(type: string, list: Placeholder): SQL {
  return sql`array(select unnest(${list}::${sql.raw(type)}[]))`;
}

/**
 * A statement that is built and planned once. It is kept per executor, because one prepared on the
 * pool would run outside the caller's transaction. A value that is undefined gets no placeholder,
 * so `build` can leave out an optional filter; each such variant is a statement of its own.
 */
export function prepared<Values extends object, Result>(
  name: string,
  build: (db: Executor, values: Placeholders<Values>) => Preparable<Result>,
): (db: Executor, values: Values) => Promise<Result> {
  const variants = new Map<string, { id: number; on: WeakMap<Executor, Statement<Result>> }>();

  return (db, typedValues) => {
    const values = typedValues as Record<string, unknown>;
    const given = Object.keys(values).filter((field) => values[field] !== undefined);
    let variant = variants.get(given.join());
    if (!variant) variants.set(given.join(), (variant = { id: variants.size, on: new WeakMap() }));

    let statement = variant.on.get(db);
    if (!statement) {
      const slots = Object.fromEntries(given.map((field) => [field, sql.placeholder(field)]));
      statement = build(db, slots as Placeholders<Values>).prepare(`${name}-${variant.id}`);
      variant.on.set(db, statement);
    }
    return statement.execute(values);
  };
}
