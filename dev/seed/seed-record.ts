import type { Executor } from '@bluehour/server/db/database';
import { profiles, venues } from '@bluehour/server/db/schema/index';
import { sql } from 'drizzle-orm';
import { boolean, pgSchema, text } from 'drizzle-orm/pg-core';

// The seed's notes about itself, in a schema that the server and its migrations know nothing of.
const notes = pgSchema('dev_seed');
const progress = notes.table('progress', { finished: boolean().notNull() });
export const seedPictures = notes.table('pictures', {
  name: text().primaryKey(),
  key: text().notNull(),
});

/**
 * Runs `fill` on an empty database only. Its use cases commit one by one, so what an interrupted
 * run left behind is cleared first. Data that the seed did not begin is left alone.
 */
export async function fillOnce(db: Executor, fill: () => Promise<void>): Promise<void> {
  await db.execute(sql`
    create schema if not exists ${notes};
    create table if not exists ${progress} (finished boolean not null);
    create table if not exists ${seedPictures} (name text primary key, key text not null)`);

  const [earlier] = await db.select().from(progress);
  if (earlier?.finished) return;
  if (earlier)
    await db.execute(sql`truncate ${venues}, ${profiles}, ${seedPictures}, ${progress} cascade`);
  if ((await db.$count(venues)) + (await db.$count(profiles)) > 0) return;

  await db.insert(progress).values({ finished: false });
  await fill();
  await db.update(progress).set({ finished: true });
}
