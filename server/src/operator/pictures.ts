import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { countOf } from '@bluehour/core/count-of';
import { inNaturalOrder } from '../venues/typed-text';
import type { Desk } from './desk';
import { causeOf, refuse } from './explain-failure';
import { readFileUpTo } from './files';

export const MAX_PICTURE_MEGABYTES = 30;

// The media modules are loaded on demand, because sharp is slow to start.

/** Decodes the whole picture, so that a damaged one is found before anything is saved. Returns its key. */
export async function checkPicture(path: string): Promise<string> {
  const { openImage, refuseDamagedImage } = await import('../media/open-image');
  const { PICTURE_FORMATS, pictureKeyOf } = await import('../media/store-picture');
  const bytes = await readFileUpTo(path, MAX_PICTURE_MEGABYTES);
  const image = await openImage(bytes, PICTURE_FORMATS);
  await image.resize(16, 16, { fit: 'fill' }).raw().toBuffer().catch(refuseDamagedImage);
  return pictureKeyOf(bytes);
}

/** Returns their keys, in order. */
export async function storePictures(desk: Desk, paths: string[]): Promise<string[]> {
  if (paths.length === 0) return [];
  const media = await desk.openMedia();
  const { storePicture } = await import('../media/store-picture');
  const keys: string[] = [];
  for (const path of paths) {
    desk.say(`Photo ${keys.length + 1} of ${paths.length}: ${basename(path)}`);
    keys.push(await storePicture(media, await readFileUpTo(path, MAX_PICTURE_MEGABYTES)));
  }
  return keys;
}

async function picturesAt(desk: Desk, path: string): Promise<string[]> {
  const entry = await stat(path).catch(() => null);
  if (!entry?.isDirectory()) return [path];
  const names = (await readdir(path)).filter((name) => !name.startsWith('.')).sort(inNaturalOrder);
  const isPicture = (name: string): boolean => /\.(jpe?g|png|webp)$/i.test(name);
  const others = names.filter((name) => !isPicture(name));
  if (others.length > 0) desk.say(`Skipped, as not JPEG, PNG or WebP: ${others.join(', ')}`);
  return names.filter(isPicture).map((name) => join(path, name));
}

/** The pictures that these files and folders hold. Refuses, naming each, if any is unusable. */
export async function gatherPictures(desk: Desk, typedPaths: string[]): Promise<string[]> {
  const paths: string[] = [];
  for (const typed of typedPaths) paths.push(...(await picturesAt(desk, desk.pathTo(typed))));
  if (paths.length === 0) refuse('There is no JPEG, PNG or WebP file there.');

  const problems: string[] = [];
  for (const path of paths)
    await checkPicture(path).catch((error: unknown) => problems.push(`${path}: ${causeOf(error)}`));
  if (problems.length > 0)
    refuse(`${countOf(problems.length, 'photo')} cannot be used. None was added.`, problems);
  return paths;
}
