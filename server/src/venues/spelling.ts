import { and, desc, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { type Placeholders, prepared } from '../db/prepared';
import { venues, venueWords } from '../db/schema';

/** Each further word can cost the search another try. */
export const MAX_RESPELT_WORDS = 4;

const selectClosestWords = prepared(
  'closest-words',
  (db, { search }: Placeholders<{ search: string }>) => {
    const { word, uses } = venueWords;
    const closest = db
      .select({ word, uses })
      .from(venueWords)
      .where(
        and(
          sql`typed.spelling <% ${word} and ${uses} > 0`,
          // Two or three first letters in common do not make a much longer word a likely one.
          sql`(length(${word}) <= length(typed.spelling) + 2 or similarity(typed.spelling, ${word}) > 0.31)`,
        ),
      )
      .orderBy(sql`typed.spelling <<-> ${word}`, sql`typed.spelling <-> ${word}`, desc(uses), word)
      .limit(1)
      .as('closest');
    return db
      .select({ word: closest.word })
      .from(
        sql`public.words_of(public.search_text(${search})) with ordinality typed (spelling, place)`,
      )
      .crossJoinLateral(closest)
      .orderBy(closest.uses, sql`typed.place`)
      .limit(MAX_RESPELT_WORDS);
  },
);

/** For each word of a search, the closest one in any listed venue's name. The rarest comes first. */
export async function respell(db: Executor, search: string): Promise<string[]> {
  return (await selectClosestWords(db, { search })).map(({ word }) => word);
}

/** For words from `respell`, which hold no punctuation and so nothing that a pattern would act on. */
export function hasWholeWords(words: string[]): SQL | undefined {
  return and(
    ...words.map(
      (word) =>
        sql`${venues.searchName} ~ ${`(^|[[:space:][:punct:]])${word}($|[[:space:][:punct:]])`}`,
    ),
  );
}
