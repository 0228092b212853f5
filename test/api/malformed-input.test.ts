import { writeCursor } from '@bluehour/server/db/paging';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { byName, ROUTES } from '../support/contract';
import { sendCall } from '../support/sample-calls';
import { prepareGoodCalls } from '../support/scenes';
import { stackForFile } from '../support/stack-for-file';

const stack = stackForFile({ REQUESTS_PER_MINUTE: '100000' });
const goodCallFor = prepareGoodCalls(stack);
const SOME_ID = '00000000-0000-0000-0000-000000000000';

const BAD_TEXT = [
  ...[
    '',
    ' ',
    '\0',
    'tbl:\0',
    'bkg:\0',
    '\ud800',
    '%',
    '\\',
    "'",
    '{"',
    '🍸'.repeat(60),
    'x'.repeat(3000),
  ],
  ...['-1', '1e309', '1e-320', 'NaN', '9'.repeat(30), '__proto__', SOME_ID],
  ...[
    '0000-01-01',
    '2027-02-30',
    '2999-12-31',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
  ],
];
const BAD_IDS = ['%', '\0', '-1', SOME_ID];
const BAD_CURSORS = [
  [-1, SOME_ID],
  [8.64e15, SOME_ID],
  [0, '\0'],
  ['exact', 1e308, SOME_ID],
  ['similar', 5e-324, SOME_ID],
  [[]],
].map(writeCursor);
// As JSON text, since JSON.stringify could write neither the huge numbers nor the deep nesting.
const BAD_JSON = [
  ...BAD_TEXT.map((text) => JSON.stringify(text)),
  ...[
    'null',
    'true',
    '-1',
    '0',
    '0.5',
    '1000000000',
    '2147483648',
    '1e30',
    '1e999',
    '[]',
    '[null]',
    '{}',
  ],
  '{"__proto__":{"role":"staff"},"toString":1,"length":1e9}',
  '['.repeat(20_000) + ']'.repeat(20_000),
  `${'{"a":'.repeat(9000)}1${'}'.repeat(9000)}`,
];
const BAD_HEADERS = [
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/json; charset=nonsense' },
  { 'Content-Type': 'multipart/form-data' },
  { 'Content-Type': 'multipart/form-data; boundary=other' },
  { 'Content-Type': ';;' },
  { 'Content-Encoding': 'gzip' },
  { 'Idempotency-Key': 'k'.repeat(5000) },
  { 'Idempotency-Key': 'ÿ"\\' },
  { Authorization: 'Bearer ÿ' },
];

/** The path of every field that a schema declares, such as ['lines', 0, 'qty']. */
function fieldsOf(schema) {
  const { shape, element, innerType } = schema?.def ?? {};
  if (innerType) return fieldsOf(innerType);
  const children = element ? [[0, element]] : Object.entries(shape ?? {});
  return children.flatMap(([name, child]) => [
    [name],
    ...fieldsOf(child).map((path) => [name, ...path]),
  ]);
}

function withValueAt(whole, [name, ...rest], value) {
  if (name === undefined) return value;
  const part = withValueAt(whole?.[name], rest, value);
  return name === 0 ? [part] : { ...whole, [name]: part };
}

/** Each place where a good request can be spoilt: the values that are known to hurt, and random ones. */
function weakSpotsOf(declared, good) {
  const asJson = (text) => ({
    ...good,
    body: Buffer.from(text),
    headers: { 'Content-Type': 'application/json' },
  });
  const textIn = (part) =>
    fieldsOf(declared[part]).map((path) => ({
      known: { cursor: BAD_CURSORS, id: BAD_IDS, venueId: BAD_IDS }[path[0]] ?? BAD_TEXT,
      random: fc.string({ unit: 'binary' }),
      spoil: (text) =>
        withValueAt(good, [part, ...path], part === 'params' ? asPathSegment(text) : text),
    }));
  const jsonFields = () =>
    [[], ...fieldsOf(declared.body)].map((path) => ({
      known: BAD_JSON,
      random: fc.json({ stringUnit: 'binary', maxDepth: 2 }),
      spoil: (json) =>
        asJson(JSON.stringify(withValueAt(good.body, path, 'HERE')).replace('"HERE"', () => json)),
    }));

  const spots = [
    ...textIn('params'),
    ...textIn('query'),
    {
      known: BAD_HEADERS,
      random: fc.constantFrom(...BAD_HEADERS),
      spoil: (headers) => ({ ...good, headers }),
    },
  ];
  if (good.body) spots.push({ known: ['', '{', '\0'], random: fc.uint8Array(), spoil: asJson });
  if (declared.body) spots.push(...(declared.encoding === 'form' ? textIn('body') : jsonFields()));
  return spots;
}

// A bare "%" goes as it is, which no decoder can read.
const asPathSegment = (text) => (text === '%' ? text : encodeURIComponent(text.toWellFormed()));

test.each(byName(ROUTES))('malformed input never gets a 500: %s', async (_, declared) => {
  const { caller, good } = await goodCallFor(declared);

  await Promise.all(
    weakSpotsOf(declared, good).map(({ known, random, spoil }, seed) =>
      fc.assert(
        fc.asyncProperty(random, async (value) => {
          expect((await sendCall(caller, declared, spoil(value))).status).toBeLessThan(500);
        }),
        {
          seed,
          examples: known.map((value) => [value]),
          numRuns: known.length + 3,
          endOnFailure: true,
        },
      ),
    ),
  );
});
