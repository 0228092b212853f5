import { hash } from 'node:crypto';
import { IMAGE_WIDTHS } from '@bluehour/core/image-widths';
import type { WebpOptions } from 'sharp';
import type { MediaStore } from '../adapters/media/media-store';
import { objectNameOf } from './object-names';
import { openImage, refuseDamagedImage } from './open-image';

export const PICTURE_FORMATS = ['JPEG', 'PNG', 'WebP'];

/** Lists load a dozen of these widths at once, onto screens too dense to show the difference. */
function encodingFor(width: number): WebpOptions {
  return width === 600 || width === 800 ? { quality: 55, effort: 6 } : { quality: 70 };
}

/** The key follows from the content, so that storing a picture again changes nothing. */
export function pictureKeyOf(bytes: Buffer): string {
  return `${hash('sha256', bytes).slice(0, 32)}.webp`;
}

/** Stores a venue or menu picture at every width, and returns its key. */
export async function storePicture(media: MediaStore, bytes: Buffer): Promise<string> {
  const key = pictureKeyOf(bytes);
  if (await media.has(objectNameOf(key))) return key;

  const image = await openImage(bytes, PICTURE_FORMATS);
  const sizes = await Promise.all(
    IMAGE_WIDTHS.map(async (width) => {
      const resized = image
        .clone()
        .resize(width, width * 2, { fit: 'inside', withoutEnlargement: true });
      return { width, encoded: await resized.webp(encodingFor(width)).toBuffer() };
    }),
  ).catch(refuseDamagedImage);
  // The largest goes last: once it is there, all are.
  for (const { width, encoded } of sizes)
    await media.write(objectNameOf(key, width), encoded, 'image/webp');
  return key;
}
