import { resolve } from 'node:path';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import type { DriverContract } from 'flydrive/types';
import { z } from 'zod';
import { Refusal } from '../../refusal';
import type { MediaSettings } from '../../settings';
import type { MediaStore } from './media-store';

async function openDriver(settings: MediaSettings): Promise<DriverContract> {
  if (!settings.MEDIA_BUCKET) {
    return new FSDriver({ location: resolve(settings.MEDIA_DIR ?? ''), visibility: 'private' });
  }
  // Loaded on demand: the S3 client is large, and a folder needs none of it.
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new S3Driver({
    bucket: settings.MEDIA_BUCKET,
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
    forcePathStyle: true,
    supportsACL: false,
    visibility: 'private',
    maxAttempts: 2,
    requestHandler: {
      connectionTimeout: 2_000,
      requestTimeout: 5_000,
      throwOnRequestTimeout: true,
      socketTimeout: 5_000,
    },
  });
}

// A bucket that does not exist is a 404 too, but is a fault to report rather than a missing photo.
const noSuchObject = z.object({
  cause: z.union([
    z.object({ code: z.literal('ENOENT') }),
    z.object({ name: z.literal('NoSuchKey') }),
  ]),
});

function refuse(cause: unknown): never {
  throw new Refusal('unavailable', 'Photos cannot be stored or read right now. Try again.', {
    cause,
  });
}

/** A folder, or any S3-compatible bucket. */
export async function openMediaStore(settings: MediaSettings): Promise<MediaStore> {
  const disk = new Disk(await openDriver(settings));
  return {
    has: (name) => disk.exists(name).catch(refuse),
    write: (name, bytes, contentType) => disk.put(name, bytes, { contentType }).catch(refuse),
    remove: (name) => disk.delete(name).catch(refuse),
    read: (name) =>
      disk.getBytes(name).then(
        (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength),
        (error: unknown) => (noSuchObject.safeParse(error).success ? null : refuse(error)),
      ),
  };
}
