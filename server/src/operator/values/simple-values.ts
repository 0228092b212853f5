import { emailAddress } from '@bluehour/core/api/accounts';
import { nameKey, tidyLine } from '../../venues/typed-text';
import { refuse } from '../explain-failure';
import { quoted } from '../wording';

/** What the database allows for the name of a venue, category, item or option. */
export const NAME_LENGTH = 200;

const YES = ['yes', 'y', 'true', '1', 'ja', 'wahr', '✓', '✔'];
const NO = ['no', 'n', 'false', '0', 'nein', 'falsch'];

export function readName(text: string, maxLength = NAME_LENGTH): string {
  const name = tidyLine(text);
  if ([...name].length > maxLength)
    refuse(`${quoted(name)} is longer than ${maxLength} characters`);
  return name;
}

/** `also` holds the words that only this column has for yes and no. */
export function readYesNo(text: string, also: { yes: string[]; no: string[] }): boolean {
  const word = nameKey(text).replace(/\.$/, '');
  if ([...YES, ...also.yes].includes(word)) return true;
  if ([...NO, ...also.no].includes(word)) return false;
  refuse(`${quoted(text)} is neither yes nor no`);
}

/** For numbers below a thousand, where a comma can only be the decimal mark. */
export function readDecimal(text: string, min: number, max: number): number {
  const figures = text.normalize('NFKC').replace(',', '.').replace('−', '-').replace(/ ?°$/, '');
  const value = /^[+-]?\d*\.?\d+(e[+-]?\d+)?$/i.test(figures) ? Number(figures) : NaN;
  if (!(value >= min && value <= max))
    refuse(`${quoted(text)} is not a number from ${min} to ${max}`);
  // Adding zero turns -0, which the database would not give back, into 0.
  return value + 0;
}

export function readWholeNumber(text: string, min: number, max: number): number {
  if (!/^\d+$/.test(text) || Number(text) < min || Number(text) > max)
    refuse(`${quoted(text)} is not a whole number from ${min} to ${max}`);
  return Number(text);
}

export function readEmail(text: string): string {
  return emailAddress.safeParse(text).data ?? refuse(`${quoted(text)} is not an email address`);
}
