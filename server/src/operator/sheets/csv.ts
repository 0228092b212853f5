import Papa from 'papaparse';
import { tidyText } from '../../venues/typed-text';

export interface CsvRow {
  /** Where the row starts in the file, from 1. */
  line: number;
  cells: string[];
  hasStrayQuote: boolean;
}

// On a tie the first wins, and a comma is the likeliest to be part of a cell.
const SEPARATORS = ['\t', ';', ','];
const BYTE_ORDER_MARK = '\ufeff';

// An apostrophe in front keeps a spreadsheet from running a cell. Text that already has one there
// gets another, so that reading can always take one off.
const FORMULA = /^'*[=+\-@＝＋－＠]/;

function readCellText(raw: string): string {
  const text = tidyText(raw);
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}

export function separatorOf(text: string): string {
  return Papa.parse(text, { delimitersToGuess: SEPARATORS, skipEmptyLines: 'greedy', preview: 1 })
    .meta.delimiter;
}

/** The text of each row, before the separator is known. A quoted cell may hold line breaks. */
export function* rowTextsOf(text: string): Generator<{ text: string; offset: number }> {
  for (const row of text.matchAll(/(?:(?<=^|[,;\t])"[^"]*"|[^\n"]+|")+/gm))
    if (/[^\s,;"]/.test(row[0])) yield { text: row[0], offset: row.index };
}

/** The rows that hold anything. Lines must end in \n. */
export function readCsv(text: string, separator: string, firstLine = 1): CsvRow[] {
  // Papa Parse sees a quote only right beside the separator, but people type a space there.
  const paddedCell = new RegExp(`(?<=^|${separator}) *("[^"]*(?:""[^"]*)*") *`, 'gm');
  const { data, errors } = Papa.parse<string[]>(text.replace(paddedCell, '$1'), {
    delimiter: separator,
    newline: '\n',
  });
  const misquoted = new Set(errors.map(({ row }) => row));

  let nextLine = firstLine;
  return data.flatMap((raw, index) => {
    const row = {
      line: nextLine,
      cells: raw.map(readCellText),
      hasStrayQuote: misquoted.has(index),
    };
    nextLine += raw.join().split('\n').length;
    return row.cells.some(Boolean) ? row : [];
  });
}

/** With a byte-order mark, without which Excel garbles accents. */
export function writeCsv(rows: string[][], separator: string): string {
  const csv = Papa.unparse(
    rows.map((row) => row.map(tidyText)),
    {
      delimiter: separator,
      escapeFormulae: FORMULA,
      // Some spreadsheets split at both, which would start a new cell in the middle of a text.
      quotes: (cell: string) => /[,;]/.test(cell),
    },
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
