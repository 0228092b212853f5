import { describeCurrency } from '@bluehour/core/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCsv, writeCsv } from '../sheets/csv';
import { readLabels, writeLabels } from './label-lists';
import { readOptionGroups, writeOptionGroups } from './option-groups';

const EUR = describeCurrency('EUR');

test('reads options as a manager types them', () => {
  const cell = 'Size:0,3 l, 0,5 l +1,20 | 12" jug (+€9), Gin + tonic, “Salt, smoked” + 1';
  expect(readOptionGroups(cell, EUR)[0].options).toEqual([
    { name: '0,3 l', priceMinor: 0 },
    { name: '0,5 l', priceMinor: 120 },
    { name: '12" jug', priceMinor: 900 },
    { name: 'Gin + tonic', priceMinor: 0 },
    { name: 'Salt, smoked', priceMinor: 100 },
  ]);
});

test.each([
  ['', 1, 1],
  ['(optional)', 0, 1],
  ['(Any)', 0, 3],
  ['(choose 2)', 2, 2],
  ['(up to 2)', 0, 2],
  ['(1–3)', 1, 3],
])('"Dips %s" takes %i to %i', (count, min, max) => {
  expect(readOptionGroups(`Ice: Yes, No\nDips ${count}: A, B, C;`, EUR)).toMatchObject([
    { name: 'Ice' },
    { name: 'Dips', min, max },
  ]);
});

test.each([
  ['Single, Double', 'not a group'],
  ['Size: Single, Double, Mixer: Soda', 'not a group'],
  ['Size: Single, Double 3.00', 'Put + before'],
  ['Size: Single -1, Double', 'Put + before'],
  ['Size: Double +$3', 'is in $'],
  ['Size: Single, Single +1', 'twice'],
  ['Size: +1', 'needs a name'],
  ['Size: "Single, Double', 'Quotes go around'],
  ['Size (cl): 2, 4', 'how many to choose'],
  ['Dips (3): A, B', 'nobody can choose'],
])('%s is refused', (cell, cause) => expect(() => readOptionGroups(cell, EUR)).toThrow(cause));

test('any stored name survives being saved in a sheet and read back', () => {
  const awkward = fc.constantFrom(...'ae10 ,.;:|+-=()"“”\'\\€\n\t\u00a0\u0301', 'none', 'EUR');
  const name = fc
    .oneof(...[awkward, 'binary'].map((unit) => fc.string({ unit, minLength: 1 })))
    .filter((text) => !text.includes('\0'));
  const namedList = (fields) =>
    fc.uniqueArray(fc.record({ name, ...fields }), {
      selector: (each) => each.name,
      minLength: 1,
      maxLength: 4,
    });
  const anyGroups = namedList({
    min: fc.nat(1),
    max: fc.integer({ min: 1, max: 999 }),
    options: namedList({ priceMinor: fc.oneof(fc.constant(0), fc.nat(999_999_999)) }),
  });

  fc.assert(
    fc.property(anyGroups, fc.array(name), (groups, labels) => {
      const csv = writeCsv([[writeOptionGroups(groups, EUR), writeLabels(labels)]], ',');
      const [{ cells }] = readCsv(csv.trim(), ',');
      expect([readOptionGroups(cells[0], EUR), readLabels(cells[1])]).toEqual([groups, labels]);
    }),
    { numRuns: 1_000 },
  );
});
