import { randomBytes } from 'node:crypto';
import { LIMITS } from '@bluehour/core/limits';
import type { MediaStore } from '../adapters/media/media-store';
import { isAvatarKey, isMediaKey, objectNameOf } from './object-names';
import { openImage, refuseDamagedImage } from './open-image';

// Anyone with an account can upload, and a small file can unpack to hundreds of megabytes.
const MAX_MEGAPIXELS = 25;

/** Encoding afresh drops the metadata, which may say where the photo was taken. */
export async function storeAvatar(media: MediaStore, bytes: Buffer): Promise<string> {
  const image = await openImage(bytes, ['JPEG', 'PNG'], MAX_MEGAPIXELS);
  const encoded = await image
    .resize(LIMITS.avatarPixels, LIMITS.avatarPixels, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(refuseDamagedImage);
  const key = `${randomBytes(16).toString('hex')}.jpg`;
  await media.write(objectNameOf(key), encoded, 'image/jpeg');
  return key;
}

export async function discardAvatar(media: MediaStore, key: string): Promise<void> {
  if (isMediaKey(key) && isAvatarKey(key)) await media.remove(objectNameOf(key));
}
