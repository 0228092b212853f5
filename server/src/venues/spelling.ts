import { desc, sql } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { type Placeholders, prepared } from '../db/prepared';
import { venueWords } from '../db/schema';

/** Each further word can cost the search another try. */
export const MAX_RESPELT_WORDS = 4;

const selectClosestWords = prepared(
  'closest-words',
  (db, { search }: Placeholders<{ search: string }>) => {
    const { word, uses } = venueWords;
    const closest = db
      .select({ word, uses })
      .from(venueWords)
      .where(sql`typed.spelling <% ${word} and ${uses} > 0`)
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
