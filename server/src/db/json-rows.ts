import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** A subquery that yields child rows as one JSON array, which saves a round trip per parent. */
export function jsonRows<Row>(
  fields: Record<keyof Row & string, SQLWrapper>,
  source: SQL,
  orderBy?: SQLWrapper,
): SQL<Row[]> {
  const pairs = Object.entries<SQLWrapper>(fields).map(
    ([name, value]) => sql`${sql.raw(`'${name}'`)}, ${value}`,
  );
  const order = sql` order by ${orderBy}`.if(orderBy);
  return sql`(select coalesce(json_agg(json_build_object(${sql.join(pairs, sql`, `)})${order}), '[]') from ${source})`;
}
