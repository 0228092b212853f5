import { and, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

// Shorter fragments are inside too many names to mean anything.
const SHORTEST_INNER_MATCH = 3;

/** Whether folded text (see `search_text` in the migrations) holds every word of the search. */
export function holdsEveryWord(foldedText: SQLWrapper, search: string): SQL | undefined {
  return and(
    ...search.split(/\s+/).map((word) => {
      // Escaped after folding, which can itself produce a wildcard.
      const literal = sql`regexp_replace(public.search_text(${word}), '([%_\\\\])', '\\\\\\1', 'g')`;
      return word.length < SHORTEST_INNER_MATCH
        ? sql`(${foldedText} like ${literal} || '%' or ${foldedText} like '% ' || ${literal} || '%')`
        : sql`${foldedText} like '%' || ${literal} || '%'`;
    }),
  );
}
