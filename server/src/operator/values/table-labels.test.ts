import { expect, test } from 'vitest';
import { readTableLabels } from './table-labels';

test.each([
  ['T9..T11', ['T9', 'T10', 'T11']],
  ['Bar 09..10, Snug', ['Bar 09', 'Bar 10', 'Snug']],
  ['2F-1..2F-2', ['2F-1', '2F-2']],
  ['10..12', ['10', '11', '12']],
])('%s', (typed, labels) => expect(readTableLabels([typed])).toEqual(labels));

test.each([
  ['T5..T1', 'not a range'],
  ['A1..B4', 'not a range'],
  ['T1..T99999999999', 'at most 500'],
  ['x'.repeat(41), 'longer than 40'],
])('%s is refused', (typed, cause) => expect(() => readTableLabels([typed])).toThrow(cause));
