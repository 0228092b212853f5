import { stripVTControlCharacters } from 'node:util';

// Control characters, zero-width spaces and direction overrides. Joiners stay, for emoji and Persian.
const INVISIBLE = /(?![\t-\r])[\p{Cc}\u200b\ufeff\u202a-\u202e\u2066-\u2069]/gu;

/** Text without the differences that nobody can see. Line breaks stay. */
export function tidyText(text: string): string {
  return stripVTControlCharacters(text)
    .replace(INVISIBLE, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .normalize()
    .trim();
}

export function tidyLine(text: string): string {
  return tidyText(text).replace(/\s+/g, ' ');
}

/** Equal for names that a person would call the same. */
export function nameKey(...names: string[]): string {
  return names.map((name) => tidyLine(name).normalize('NFKC').toLowerCase()).join('\n');
}

/** T2 before T10. */
export const inNaturalOrder = new Intl.Collator('en', { numeric: true }).compare;
