import { maskQuotedNames, readMaskedName, splitAt, writeName } from './quoted-names';

const NOTHING = /^(none|n\/a|\p{Pd})$/iu;

/** Allergens or diet labels: "gluten, milk". */
export function readLabels(cell: string): string[] {
  if (NOTHING.test(cell)) return [];
  return splitAt(maskQuotedNames(cell), /[,;|\n]/).map(readMaskedName);
}

export function writeLabels(labels: string[]): string {
  return labels.map((label) => writeName(label, { alwaysQuote: NOTHING.test(label) })).join(', ');
}
