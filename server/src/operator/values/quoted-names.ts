import { tidyLine } from '../../venues/typed-text';
import { refuse } from '../explain-failure';
import { quoted } from '../wording';

// In a cell that lists names, one that holds punctuation goes in double quotes, with JSON's escapes.

// A quote counts only at the start of a name, so that 12" pizza needs none.
const QUOTED_NAME = /(?<=(?:^|[:,;|\n]) ?)(?:"(?:[^"\\]|\\.)*"|[“„][^“”"]*[“”])/g;
const MASK = /\0([\da-f]+)\0/g;
const NEEDS_NO_QUOTES = /^[\p{L}\p{N}][\p{L}\p{M}\p{N} '’&%/.-]*$/u;

/** Hides what is in quotes, so that the cell can be split at its punctuation. No cell holds a NUL. */
export function maskQuotedNames(cell: string): string {
  return cell.replace(QUOTED_NAME, (name) => `\0${Buffer.from(name).toString('hex')}\0`);
}

export function unmask(text: string): string {
  return text.replace(MASK, (_, hex: string) => Buffer.from(hex, 'hex').toString());
}

export function splitAt(masked: string, separator: RegExp): string[] {
  return masked
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);
}

export function readMaskedName(masked: string): string {
  const text = unmask(masked).trim();
  if (!/^["“„]/.test(text)) return text;
  try {
    const name = JSON.parse(text.replace(/^[“„](.*)[“”]$/, '"$1"')) as string;
    if (!/[\0\p{Cs}]/u.test(name)) return name;
  } catch {
    // Reported below, as is a name that the database could not store.
  }
  refuse(`${quoted(text)} cannot be read. Quotes go around a whole name.`);
}

export function writeName(name: string, { alwaysQuote = false } = {}): string {
  const isTidy = tidyLine(name) === name;
  if (isTidy && !alwaysQuote && NEEDS_NO_QUOTES.test(name)) return name;
  // Escaped, because reading a cell tidies its spaces and accents.
  const escape = (unit: string): string => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return isTidy ? JSON.stringify(name) : JSON.stringify(name).replace(/[^!-~]/g, escape);
}
