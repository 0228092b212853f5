import { tidyLine } from '../../venues/typed-text';
import { refuse } from '../explain-failure';
import { quoted } from '../wording';
import { readName } from './simple-values';

const LABEL_LENGTH = 40;
const MAX_TABLES = 500;
const RANGE = /^(.*?)(\d+) ?(?:\.{2,3}|…) ?(?:\1)?(\d+)$/i;

function refuseTooMany(count: number): void {
  if (count > MAX_TABLES) refuse(`Name at most ${MAX_TABLES} tables at a time.`);
}

function expand(text: string): string[] {
  if (!/\.\.|…/.test(text)) return [text];
  const [, prefix, first = '', last] = RANGE.exec(text) ?? [];
  const length = Number(last) - Number(first) + 1;
  if (!(length > 0)) refuse(`${quoted(text)} is not a range of tables such as T1..T24`);
  refuseTooMany(length);
  return Array.from(
    { length },
    (_, step) => prefix + String(Number(first) + step).padStart(first.length, '0'),
  );
}

/** Labels and ranges, as separate words or with commas between: "T1..T24", "Bar 01..08, Snug". */
export function readTableLabels(words: string[]): string[] {
  const parts = words.flatMap((word) => word.split(',')).map(tidyLine);
  const labels = parts.filter(Boolean).flatMap(expand);
  if (labels.length === 0) refuse('Name at least one table, such as T4 or T1..T24.');
  refuseTooMany(labels.length);
  return labels.map((label) => readName(label, LABEL_LENGTH));
}
