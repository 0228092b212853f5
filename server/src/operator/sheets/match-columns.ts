import { refuse } from '../explain-failure';
import { quoted } from '../wording';

export interface Column {
  /** The column's own heading, then the others that people give it. */
  headings: [own: string, ...synonyms: string[]];
  required?: boolean;
}

export type Columns<Field extends string> = Record<Field, Column>;

export interface ColumnMatch<Field extends string> {
  /** Where each field that the sheet has stands in a row. */
  places: Map<Field, number>;
  problems: string[];
}

function fold(heading: string): string {
  return heading
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\p{Sc}]/gu, '');
}

/** "Price (EUR)", "Price in €" and "Price EUR" are all "Price". */
function withoutUnit(heading: string): string {
  const bare = heading.replace(/[([][^()[\]]*[)\]]|(\bin )?\p{Sc}/gu, '');
  const [, name = bare, code = ''] = /^(.+?)[ _](?:in )?([a-z]{3})$/i.exec(bare) ?? [];
  return Intl.supportedValuesOf('currency').includes(code.toUpperCase()) ? name : bare;
}

function fieldsOf<Field extends string>(columns: Columns<Field>): Field[] {
  return Object.keys(columns) as Field[];
}

/** Reads each `--column price=Preis`. */
export function readRenames<Field extends string>(
  columns: Columns<Field>,
  typed: string[],
): Map<Field, string> {
  const fields = fieldsOf(columns);
  return new Map(
    typed.map((rename) => {
      const [, ours = '', theirs = ''] = /^([^=]+)=(.+)$/s.exec(rename) ?? [];
      const field = fields.find((each) => columns[each].headings.map(fold).includes(fold(ours)));
      if (field) return [field, theirs];
      const known = fields.map((each) => columns[each].headings[0]).join(', ');
      refuse(`--column ${quoted(rename)} must be COLUMN=HEADING, where COLUMN is one of: ${known}`);
    }),
  );
}

export function matchColumns<Field extends string>(
  columns: Columns<Field>,
  renames: Map<Field, string>,
  headings: string[],
): ColumnMatch<Field> {
  const exact = headings.map(fold);
  const loose = headings.map((heading) => fold(withoutUnit(heading)));
  const placesOf = (names: string[], among: string[]): number[] =>
    among.flatMap((key, place) => (key && names.map(fold).includes(key) ? place : []));
  const taken = placesOf([...renames.values()], exact);

  function candidatesFor(field: Field): number[] {
    const renamed = renames.get(field);
    if (renamed) return placesOf([renamed], exact);
    const names = columns[field].headings;
    const bestFirst = [placesOf([names[0]], exact), placesOf(names, exact), placesOf(names, loose)];
    const free = bestFirst.map((places) => places.filter((place) => !taken.includes(place)));
    return free.find((places) => places.length > 0) ?? [];
  }

  const match: ColumnMatch<Field> = { places: new Map(), problems: [] };
  for (const field of fieldsOf(columns)) {
    const [own] = columns[field].headings;
    const advice = `--column "${own}=HEADING"`;
    const candidates = candidatesFor(field);
    if (candidates[0] !== undefined) match.places.set(field, candidates[0]);
    else if (renames.has(field))
      match.problems.push(`no column is headed ${quoted(renames.get(field)!)}`);
    else if (columns[field].required)
      match.problems.push(`there is no "${own}" column. If it has another heading, add ${advice}`);
    if (candidates.length > 1) {
      const rivals = candidates.map((place) => quoted(headings[place]!)).join(' and ');
      match.problems.push(`${rivals} could each be the ${own}. Rename one, or add ${advice}`);
    }
  }
  return match;
}
