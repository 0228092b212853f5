import { isDeepStrictEqual } from 'node:util';
import { tidyLine, tidyText } from './typed-text';

export type FieldChange<Row> = {
  [Field in keyof Row]-?: { field: Field; from: Row[Field]; to: Row[Field] };
}[keyof Row];

function isSame(field: PropertyKey, stored: unknown, wanted: unknown): boolean {
  if (isDeepStrictEqual(stored, wanted)) return true;
  // Plain SQL may have stored untidy text, which comes back tidied from an export.
  const tidy = field === 'description' ? tidyText : tidyLine;
  return typeof stored === 'string' && tidy(stored) === wanted;
}

/** The row with the wanted values, and how it differs. An undefined value keeps what is stored. */
export function applyEdit<Row extends object>(
  stored: Row,
  wanted: Partial<Row>,
): { row: Row; changes: FieldChange<Row>[] } {
  const row = { ...stored };
  const changes: FieldChange<Row>[] = [];
  for (const field of Object.keys(wanted) as (keyof Row)[]) {
    const [from, to] = [stored[field], wanted[field]];
    if (to === undefined || isSame(field, from, to)) continue;
    row[field] = to as Row[keyof Row];
    changes.push({ field, from, to } as FieldChange<Row>);
  }
  return { row, changes };
}
