import { readCsv, rowTextsOf, separatorOf } from './csv';
import type { ColumnMatch } from './match-columns';

const MAX_TITLE_ROWS = 30;

export interface Header<Field extends string> extends ColumnMatch<Field> {
  headings: string[];
  line: number;
  separator: string;
  hasTitleAbove: boolean;
  /** Where the rows below it start in the text. */
  bodyOffset: number;
}

type Matcher<Field extends string> = (headings: string[]) => ColumnMatch<Field>;

export function lineAt(text: string, offset: number): number {
  return text.slice(0, offset).split('\n').length;
}

/**
 * The first row that names the most columns. The separator is found from that row alone, since a
 * title above it or decimal commas below it would mislead. Undefined when there are no rows.
 */
export function findHeader<Field extends string>(
  text: string,
  match: Matcher<Field>,
): Header<Field> | undefined {
  let best: Header<Field> | undefined;
  let rowsAbove = 0;
  for (const row of rowTextsOf(text)) {
    const separator = separatorOf(row.text);
    const headings = readCsv(row.text, separator)[0]?.cells ?? [];
    const header = {
      ...match(headings),
      headings,
      separator,
      line: lineAt(text, row.offset),
      hasTitleAbove: rowsAbove > 0,
      bodyOffset: row.offset + row.text.length,
    };
    if (header.problems.length === 0) return header;
    if (!best || header.places.size > best.places.size) best = header;
    if (++rowsAbove > MAX_TITLE_ROWS) break;
  }
  return best;
}

/** For a sheet that has no row of headings, whose columns the operator has listed instead. */
export function typedHeader<Field extends string>(
  text: string,
  match: Matcher<Field>,
  typed: string,
): Header<Field> {
  const headings = typed.split(/[,;]/).map((heading) => heading.trim());
  const separator = separatorOf(text);
  return { ...match(headings), headings, separator, line: 1, hasTitleAbove: false, bodyOffset: 0 };
}
