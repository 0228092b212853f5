import { writeFile } from 'node:fs/promises';
import { countOf } from '@bluehour/core/count-of';
import type { Command } from 'commander';
import {
  addTables,
  findTablesByLabel,
  listTables,
  replaceTableCode,
  setTablesActive,
  type TableRow,
} from '../../venues/tables';
import { defineCommand, defineVenueCommand } from '../define-command';
import type { Desk } from '../desk';
import { refuse } from '../explain-failure';
import { readTableLabels } from '../values/table-labels';
import { inColumns, quoted } from '../wording';

const LABELS_HELP = 'labels, or ranges such as T1..T24';
const BEYOND_THE_CARD_FONT =
  /[^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]|\p{Emoji_Presentation}/u;

function describeTables(tables: TableRow[]): string[] {
  return inColumns(
    tables.map(({ label, qrCode, active }) => [label, qrCode, active ? 'active' : 'inactive']),
  );
}

function addEditing(tables: Command, desk: Desk): void {
  defineVenueCommand(tables, 'add', 'Add tables, each with a new code', 'T1..T24 "Window seat"')
    .argument('<labels...>', LABELS_HELP)
    .action(async (typedVenue: string, words: string[]) => {
      const labels = readTableLabels(words);
      const { context, venue } = await desk.openVenue(typedVenue);
      const added = await addTables(context, venue.id, labels);
      const repeats = labels.length - added.length;
      desk.say([
        ...describeTables(added),
        `${countOf(added.length, 'table')} added to ${venue.name}.`,
      ]);
      if (repeats > 0) desk.say(`${countOf(repeats, 'table')} already there, and left unchanged.`);
    });

  for (const [name, summary, active] of [
    ['activate', 'Let tables take orders again, with the codes that they had', true],
    ['deactivate', 'Stop tables from taking orders', false],
  ] as const) {
    defineVenueCommand(tables, name, summary, 'T20..T24')
      .argument('<labels...>', LABELS_HELP)
      .action(async (typedVenue: string, words: string[]) => {
        const { context, venue } = await desk.openVenue(typedVenue);
        const changed = await setTablesActive(context, venue.id, readTableLabels(words), active);
        desk.say(describeTables(changed));
      });
  }

  defineVenueCommand(tables, 'replace-code', "Replace one table's code, when it has leaked", 'T4')
    .argument('<label>', "the table's label")
    .action(async (typedVenue: string, label: string) => {
      const { context, venue } = await desk.openVenue(typedVenue);
      desk.say(describeTables(await replaceTableCode(context, venue.id, label)));
      desk.say('The old code has stopped working. Print a new card with "tables print".');
    });
}

function addList(tables: Command, desk: Desk): void {
  defineVenueCommand(tables, 'list', 'List the tables and their codes').action(
    async (typedVenue: string) => {
      const { context, venue } = await desk.openVenue(typedVenue);
      const rows = await listTables(context.db, venue.id);
      desk.say(rows.length > 0 ? describeTables(rows) : `${venue.name} has no tables yet.`);
    },
  );
}

function addPrint(tables: Command, desk: Desk): void {
  defineVenueCommand(tables, 'print', 'Write a PDF of table cards, four to an A4 page', 'cards.pdf')
    .argument('<file>', 'the PDF file to write', desk.pathTo)
    .argument('[labels...]', `${LABELS_HELP}; without any, every active table`)
    .option('--font <file>', 'a TTF or OTF font for names in other scripts', desk.pathTo)
    .action(
      async (typedVenue: string, path: string, words: string[], { font }: { font?: string }) => {
        if (!/\.pdf$/i.test(path)) refuse('After the venue, name a file that ends in .pdf.');
        const { context, venue } = await desk.openVenue(typedVenue);
        const cards =
          words.length > 0
            ? await findTablesByLabel(context.db, venue.id, readTableLabels(words))
            : (await listTables(context.db, venue.id)).filter(({ active }) => active);
        if (cards.length === 0)
          refuse(`${venue.name} has no active tables. Use "tables add" first.`);

        const names = [venue.name, ...cards.map(({ label }) => label)];
        const unprintable = names.find((name) => BEYOND_THE_CARD_FONT.test(name));
        if (unprintable && !font)
          desk.warn(
            `Part of ${quoted(unprintable)} will print as boxes. Give a font for it with --font.`,
          );
        if (!venue.active || cards.some(({ active }) => !active))
          desk.warn('A card works only while both its table and its venue are active.');

        // Loaded on demand, because pdfkit is slow to start.
        const { drawTableCards } = await import('../table-cards');
        await writeFile(path, await drawTableCards(venue.name, cards, font));
        desk.say(`${countOf(cards.length, 'card')} written to ${path}`);
      },
    );
}

export function addTableCommands(program: Command, desk: Desk): void {
  const tables = defineCommand(
    program,
    'tables',
    'Tables, their codes and their printed cards',
    'add "Café Lumière" T1..T24',
  );
  for (const add of [addEditing, addList, addPrint]) add(tables, desk);
}
