import type { ServerContext } from '@bluehour/server/context';
import { type Executor, inTransaction } from '@bluehour/server/db/database';
import { menuItems, venuePhotos, venues } from '@bluehour/server/db/schema/index';
import { objectNameOf } from '@bluehour/server/media/object-names';
import { storePicture } from '@bluehour/server/media/store-picture';
import { eq } from 'drizzle-orm';
import {
  type ItemPictureName,
  renderItemPicture,
  renderScene,
  type SceneName,
} from '../artwork/pictures';
import { seedPictures } from './seed-record';
import { sideBySide } from './side-by-side';

type PictureName = ItemPictureName | `${SceneName}.${number}`;

function render(name: string): Promise<Buffer> {
  const [subject, variant] = name.split('.');
  return variant
    ? renderScene(subject as SceneName, Number(variant))
    : renderItemPicture(subject as ItemPictureName);
}

/** Returns a provisional key, so that rows need not wait for the painting. */
export async function commissionPicture(db: Executor, name: PictureName): Promise<string> {
  await db.insert(seedPictures).values({ name, key: name }).onConflictDoNothing();
  return name;
}

/** All of them after a seed, and again in a fresh clone: the database outlives the media folder. */
export async function paintMissingPictures({ db, media }: ServerContext): Promise<void> {
  await sideBySide(await db.select().from(seedPictures), async ({ name, key: oldKey }) => {
    if (await media.has(objectNameOf(oldKey))) return;
    const key = await storePicture(media, await render(name));
    if (key === oldKey) return;
    await inTransaction(db, async (tx) => {
      await tx.update(venues).set({ coverKey: key }).where(eq(venues.coverKey, oldKey));
      for (const table of [venuePhotos, menuItems])
        await tx.update(table).set({ imageKey: key }).where(eq(table.imageKey, oldKey));
      await tx.update(seedPictures).set({ key }).where(eq(seedPictures.name, name));
    });
  });
}
