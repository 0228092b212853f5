import { realpath } from 'node:fs/promises';
import { dirname, isAbsolute, relative, resolve, sep } from 'node:path';
import { isAvatarKey, isMediaKey, objectNameOf } from '../../media/object-names';
import type { StoredItem } from '../../menus/stored-menu';
import type { Desk } from '../desk';
import { causeOf, refuse } from '../explain-failure';
import { checkPicture } from '../pictures';
import { quoted } from '../wording';
import type { MenuField } from './menu-columns';
import { distinctCells, type Sheet } from './sheet';

export interface MenuImages {
  /** The key that an image cell stands for. It refuses a cell whose picture cannot be used. */
  keyOf(cell: string): string | null;
  /** The files to store before the menu names their keys. */
  paths: string[];
}

/** A sheet comes from someone else, so it may not publish a picture from elsewhere on this computer. */
async function findBeside(sheetPath: string, cell: string): Promise<string> {
  if (/^[a-z]+:\/\//i.test(cell))
    refuse('web addresses are not fetched. Save the picture beside the sheet and give its name.');
  const folder = await realpath(dirname(sheetPath));
  const path = await realpath(resolve(folder, cell.replaceAll('\\', '/')));
  const route = relative(folder, path);
  if (route.split(sep)[0] === '..' || isAbsolute(route))
    refuse("it is outside the sheet's folder. Put it beside the sheet, or in a folder there.");
  return path;
}

/** Checks each picture that the sheet names, and stores none. */
export async function checkMenuImages(
  desk: Desk,
  sheet: Sheet<MenuField>,
  currentItems: StoredItem[],
): Promise<MenuImages> {
  const keysInUse = new Set(currentItems.map(({ imageKey }) => imageKey));
  const keys = new Map<string, string>();
  const causes = new Map<string, string>();
  const paths: string[] = [];

  for (const cell of distinctCells(sheet, 'imageKey')) {
    const isPictureKey = isMediaKey(cell) && !isAvatarKey(cell);
    if (
      keysInUse.has(cell) ||
      (isPictureKey && (await (await desk.openMedia()).has(objectNameOf(cell))))
    ) {
      keys.set(cell, cell);
      continue;
    }
    try {
      const path = await findBeside(sheet.path, cell);
      keys.set(cell, await checkPicture(path));
      paths.push(path);
    } catch (error) {
      causes.set(cell, isPictureKey ? 'no stored picture has this key' : causeOf(error));
    }
  }
  return {
    paths,
    keyOf: (cell) =>
      cell ? (keys.get(cell) ?? refuse(`${quoted(cell)}: ${causes.get(cell)}`)) : null,
  };
}
