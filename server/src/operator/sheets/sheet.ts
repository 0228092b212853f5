import { countOf } from '@bluehour/core/count-of';
import { Refusal } from '../../refusal';
import { refuse } from '../explain-failure';

export interface SheetRow<Field extends string> {
  line: number;
  /** A column that the sheet lacks is undefined; a blank cell is ''. */
  cells: Partial<Record<Field, string>>;
  /** In a comma file, the cell that follows each. */
  afterComma: Partial<Record<Field, string>>;
}

export interface Problem {
  line: number;
  heading?: string;
  cause: string;
}

export interface Sheet<Field extends string> {
  path: string;
  header: SheetRow<Field>;
  rows: SheetRow<Field>[];
  /** Gathered rather than thrown, so that one run reports them all. */
  problems: Problem[];
  /** What was passed over, which the operator should know. */
  notes: string[];
}

/** Undefined when the sheet lacks the column, or when `read` refuses, which is noted as a problem. */
export type CellReader<Field extends string> = <Value>(
  field: Field,
  read: (text: string) => Value,
) => Value | undefined;

export function cellsOf<Field extends string>(
  sheet: Sheet<Field>,
  { line, cells }: SheetRow<Field>,
): CellReader<Field> {
  return (field, read) => {
    const text = cells[field];
    try {
      return text === undefined ? undefined : read(text);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      sheet.problems.push({ line, heading: sheet.header.cells[field], cause: error.message });
      return undefined;
    }
  };
}

export function filled<Value>(read: (text: string) => Value): (text: string) => Value {
  return (text) => (text ? read(text) : refuse('this cell is empty'));
}

export function distinctCells<Field extends string>(sheet: Sheet<Field>, field: Field): string[] {
  return [...new Set(sheet.rows.map(({ cells }) => cells[field] ?? ''))].filter(Boolean);
}

/** Returns a check that notes a problem on each row whose key an earlier row had. */
export function watchForRepeats(
  { problems }: Pick<Sheet<string>, 'problems'>,
  advice: string,
): (line: number, key: string, what: string) => void {
  const firstLines = new Map<string, number>();
  return (line, key, what) => {
    const first = firstLines.get(key);
    if (first) problems.push({ line, cause: `${what} is already on line ${first}. ${advice}` });
    else firstLines.set(key, line);
  };
}

export function refuseIfProblems({
  path,
  problems,
}: Pick<Sheet<string>, 'path' | 'problems'>): void {
  if (problems.length === 0) return;
  refuse(
    `${path} has ${countOf(problems.length, 'problem')}. Nothing was imported.`,
    problems
      .toSorted((a, b) => a.line - b.line)
      .map(({ line, heading, cause }) => `Line ${line}${heading ? `, ${heading}` : ''}: ${cause}`),
  );
}
