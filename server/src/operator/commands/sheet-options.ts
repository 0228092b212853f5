import { countOf } from '@bluehour/core/count-of';
import type { Command } from 'commander';
import type { Desk } from '../desk';
import type { Columns } from '../sheets/match-columns';
import { MAX_SHEET_ROWS, type SheetOptions } from '../sheets/open-sheet';
import { MAX_SHEET_MEGABYTES } from '../sheets/sheet-text';

export interface ImportOptions extends SheetOptions {
  dryRun: boolean;
}

function describeSheet(columns: Columns<string>): string {
  const list = (required: boolean): string =>
    Object.values(columns)
      .filter((column) => Boolean(column.required) === required)
      .map(({ headings }) => headings[0])
      .join(', ');
  return `a CSV file of at most ${MAX_SHEET_MEGABYTES} MB and ${countOf(MAX_SHEET_ROWS, 'row')}. Its columns: ${list(true)}. Optional: ${list(false)}`;
}

export function importingSheet(command: Command, desk: Desk, columns: Columns<string>): Command {
  return command
    .argument('<file>', describeSheet(columns), desk.pathTo)
    .option('--dry-run', 'show what would change, and save nothing')
    .option(
      '--column <column=heading>',
      'use a column that has another heading, as in name=Bezeichnung; can be repeated',
      (rename, earlier: string[] = []) => [...earlier, rename],
    )
    .option('--header <columns>', 'for a sheet with no headings: its columns, with commas between')
    .option('--encoding <name>', 'how the text is encoded, such as windows-1252', 'utf-8')
    .hook('preAction', () => {
      // Typed without the "--" after "npm run operator", npm keeps the flag for itself.
      if (desk.environment.npm_config_dry_run === 'true') command.setOptionValue('dryRun', true);
    })
    .hook('postAction', () => {
      if (command.getOptionValue('dryRun')) desk.say('This was a dry run: nothing was saved.');
    });
}

export function savingSheet(command: Command, desk: Desk): Command {
  return command
    .argument('<file>', 'the CSV file to write', desk.pathTo)
    .option('--semicolons', 'write semicolons and decimal commas, for a European spreadsheet');
}
