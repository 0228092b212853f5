import { countOf } from '@bluehour/core/count-of';
import type { Command } from 'commander';
import { importMenu } from '../../menus/import-menu';
import { listCurrentItems, selectStoredItems } from '../../menus/stored-menu';
import { defineCommand, defineVenueCommand } from '../define-command';
import type { Desk } from '../desk';
import { storePictures } from '../pictures';
import { MENU_COLUMNS, toMenuRows } from '../sheets/menu-columns';
import { checkMenuImages } from '../sheets/menu-images';
import { readItemDrafts } from '../sheets/menu-sheet';
import { openSheet } from '../sheets/open-sheet';
import { type SaveOptions, saveSheet } from '../sheets/save-sheet';
import { OPTIONS_EXAMPLE } from '../values/option-groups';
import { describeMenuImport } from './import-reports';
import { importingSheet, type ImportOptions, savingSheet } from './sheet-options';

function addImport(menu: Command, desk: Desk): void {
  const summary = "Make a sheet the venue's whole menu. Items that are not in it are retired";
  const command = defineVenueCommand(menu, 'import', summary, 'menu.csv --dry-run');
  importingSheet(command, desk, MENU_COLUMNS)
    .addHelpText('after', `\nAn options cell:\n  ${OPTIONS_EXAMPLE}`)
    .action(async (typedVenue: string, path: string, options: ImportOptions) => {
      const sheet = await openSheet(path, MENU_COLUMNS, options);
      desk.warn(sheet.notes);
      const { context, venue } = await desk.openVenue(typedVenue);
      const { db, currency } = context;
      const storedItems = await selectStoredItems(db, venue.id);
      const images = await checkMenuImages(desk, sheet, storedItems);
      const drafts = readItemDrafts(sheet, { currency, storedItems, images });

      // Pictures go first, so that no guest is sent a key with nothing behind it.
      if (!options.dryRun) await storePictures(desk, images.paths);
      desk.say(describeMenuImport(await importMenu(context, venue.id, drafts, options), currency));
    });
}

function addExport(menu: Command, desk: Desk): void {
  const summary = 'Write the menu as a sheet that can be edited and imported again';
  savingSheet(defineVenueCommand(menu, 'export', summary, 'current-menu.csv'), desk).action(
    async (typedVenue: string, path: string, options: SaveOptions) => {
      const { context, venue } = await desk.openVenue(typedVenue);
      const items = await listCurrentItems(context.db, venue.id);
      await saveSheet(path, toMenuRows(items, context.currency), context.currency, options);
      desk.say(`${countOf(items.length, 'item')} written to ${path}`);
    },
  );
}

export function addMenuCommands(program: Command, desk: Desk): void {
  const menu = defineCommand(
    program,
    'menu',
    'Menus, to and from a spreadsheet',
    'import "Café Lumière" menu.csv',
  );
  addImport(menu, desk);
  addExport(menu, desk);
}
