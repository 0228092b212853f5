import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../context';
import { takeTurnsOn } from '../db/bulk-writes';
import { inTransaction } from '../db/database';
import { venuePhotos, venues } from '../db/schema';

/**
 * Puts stored pictures at the end of the gallery, or in its place, and says how many went in.
 * The first becomes the cover of a venue that has none, or whose gallery is replaced.
 */
export function addVenuePhotos(
  { db }: Context,
  venueId: string,
  imageKeys: string[],
  { replace }: { replace: boolean },
): Promise<number> {
  return inTransaction(db, async (tx) => {
    await takeTurnsOn(tx, `photos ${venueId}`);
    const inGallery = eq(venuePhotos.venueId, venueId);
    if (replace) await tx.delete(venuePhotos).where(inGallery);

    const gallery = await tx.select().from(venuePhotos).where(inGallery);
    const nextPlace = Math.max(-1, ...gallery.map(({ sortOrder }) => sortOrder)) + 1;
    const photos = [...new Set(imageKeys)]
      .filter((key) => !gallery.some(({ imageKey }) => imageKey === key))
      .map((imageKey, index) => ({ venueId, imageKey, sortOrder: nextPlace + index }));
    if (photos.length > 0) await tx.insert(venuePhotos).values(photos);
    await tx
      .update(venues)
      .set({ coverKey: imageKeys[0] ?? null })
      .where(and(eq(venues.id, venueId), replace ? undefined : isNull(venues.coverKey)));
    return photos.length;
  });
}
