import { isDeepStrictEqual } from 'node:util';
import { countOf } from '@bluehour/core/count-of';
import { refuse } from '../explain-failure';
import { quoted } from '../wording';
import { type CsvRow, readCsv } from './csv';
import { findHeader, type Header, lineAt, typedHeader } from './find-header';
import { type Columns, matchColumns, readRenames } from './match-columns';
import { type Problem, refuseIfProblems, type Sheet, type SheetRow } from './sheet';
import { readSheetText } from './sheet-text';

export const MAX_SHEET_ROWS = 20_000;

export interface SheetOptions {
  encoding: string;
  column?: string[];
  header?: string;
}

function headerProblems({ line, headings, places, problems }: Header<string>): Problem[] {
  if (problems.length === 0) return [];
  const seen = headings.filter(Boolean).slice(0, 20).map(quoted).join(', ');
  const hint = places.size === 0 ? '. If the sheet has none, list its columns with --header.' : '';
  return problems.map((cause, index) => ({
    line,
    cause: index === problems.length - 1 ? `${cause}. The headings read ${seen}${hint}` : cause,
  }));
}

/** Whether an unquoted 3,80 may have become the two cells 3 and 80. */
function maySplitNumber(cells: string[]): boolean {
  return cells.some((cell, at) => /^\D*\d+$/.test(cell) && /^\d+\D*$/.test(cells[at + 1] ?? ''));
}

/** Why a row's cells cannot be matched to the headings, if they cannot. */
function shapeProblem(row: CsvRow, { headings, separator }: Header<string>): string | null {
  const { cells, hasStrayQuote } = row;
  if (hasStrayQuote) return 'a cell starts with a quotation mark but does not end with one';
  const headed = headings.findLastIndex(Boolean) + 1;
  const fillsPast = (width: number): boolean => cells.slice(width).some(Boolean);
  // Extra cells that are blank, or under blank headings, are harmless unless they were pushed there.
  const overflows =
    separator === ',' && maySplitNumber(cells)
      ? cells.length > headings.length || fillsPast(headed)
      : fillsPast(headings.length);
  if (!overflows) return null;
  const mark = separator === '\t' ? 'a tab' : `"${separator}"`;
  return `it has ${cells.length} cells for ${headed} headings. Put quotes around a cell that holds ${mark}.`;
}

function notesOn(header: Header<string>, body: CsvRow[]): string[] {
  const used = new Set(header.places.values());
  const ignored = header.headings.flatMap((heading, place) => {
    if (used.has(place) || !body.some(({ cells }) => cells[place])) return [];
    return heading ? quoted(heading) : `column ${place + 1}`;
  });
  const notes: string[] = [];
  if (header.hasTitleAbove)
    notes.push(`Skipped what is above the headings on line ${header.line}.`);
  if (ignored.length > 0) notes.push(`Not used: ${ignored.join(', ')}. See --column in --help.`);
  return notes;
}

/** Reads a CSV file as people save it, down to the text of each cell. */
export async function openSheet<Field extends string>(
  path: string,
  columns: Columns<Field>,
  options: SheetOptions,
): Promise<Sheet<Field>> {
  const renames = readRenames(columns, options.column ?? []);
  const text = await readSheetText(path, options.encoding);
  const match = (headings: string[]) => matchColumns(columns, renames, headings);
  const header = options.header
    ? typedHeader(text, match, options.header)
    : findHeader(text, match);
  if (!header) refuse(`${path} is empty. Nothing was imported.`);
  refuseIfProblems({ path, problems: headerProblems(header) });

  const { bodyOffset, separator, headings, places } = header;
  // A sheet laid out for printing repeats its headings on each page.
  const body = readCsv(text.slice(bodyOffset), separator, lineAt(text, bodyOffset)).filter(
    ({ cells }) => !isDeepStrictEqual(cells, headings),
  );
  if (body.length === 0) refuse(`${path} has no rows below its headings. Nothing was imported.`);
  if (body.length > MAX_SHEET_ROWS)
    refuse(`${path} has more than the limit of ${countOf(MAX_SHEET_ROWS, 'row')}.`);

  const byField = (line: number, cells: string[]): SheetRow<Field> => {
    const row: SheetRow<Field> = { line, cells: {}, afterComma: {} };
    for (const [field, place] of places) {
      row.cells[field] = cells[place] ?? '';
      if (separator === ',') row.afterComma[field] = cells[place + 1];
    }
    return row;
  };
  const rows: SheetRow<Field>[] = [];
  const problems: Problem[] = [];
  for (const row of body) {
    const cause = shapeProblem(row, header);
    if (cause) problems.push({ line: row.line, cause });
    else rows.push(byField(row.line, row.cells));
  }
  return {
    path,
    header: byField(header.line, headings),
    rows,
    problems,
    notes: notesOn(header, body),
  };
}
