import { afterAll, beforeAll, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { problemsIn, startBackOffice } from './back-office';

let office, guest;
beforeAll(async () => {
  office = await startBackOffice();
  guest = await office.guest();
});
afterAll(() => office.stop());

async function importInNewVenue(content, ...options) {
  const { id } = await office.venue();
  const file = await office.save('menu.csv', content);
  const { code, output } = await office.attempt(['menu', 'import', id, file, ...options]);
  const { categories } = await bodyOf(guest.get(`/menu/${id}`));
  const items = categories.flatMap((category) =>
    category.items.map((item) => `${category.name}|${item.name}|${item.priceMinor}`),
  );
  return { code, output, items };
}

const CLEAN = 'category,name,price\nBeer,Pils,3.80\nWine,"Grüner, dry",5.00\n';
const GERMAN = 'category;name;price\nBeer;Pils;3,80\nWine;Grüner, dry;5,00 €\n';

test.each([
  ['commas', CLEAN],
  ['semicolons and decimal commas', GERMAN],
  ['tabs', GERMAN.replaceAll(';', '\t')],
  ['a byte-order mark and Windows line ends', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
  ['mixed line ends', CLEAN.replace('\n', '\r')],
  ['accents as separate characters', CLEAN.normalize('NFD')],
  ['a title', `sep=;\nDrinks, food, and 12" pizzas\nName;The Lantern\n\n${GERMAN}`],
  ['empty rows', GERMAN.replaceAll('\n', '\n;;\n \n')],
  ['repeated headings', GERMAN.replace('Wine', 'category;name;price\nWine')],
  ['spaces', 'category , name, price\n Beer, Pils , € 3.80\nWine, "Grüner,\u00a0dry" , 5'],
  ['synonyms', 'PRICE (€);ABV;Item Name;Section\n3,8;5.2;Pils;Beer\n5,-;12;Grüner, dry;Wine'],
  ['other headings', CLEAN.replace('price', 'Betrag'), '--column', 'price=betrag'],
  ['no headings', GERMAN.replace(/.*\n/, ''), '--header', 'category,name,price'],
  ['UTF-16', Buffer.from(`\ufeff${GERMAN}`, 'utf16le'), '--encoding', 'utf-16le'],
  [
    'Windows-1252',
    Buffer.from(GERMAN.replace('€', '\x80'), 'latin1'),
    '--encoding',
    'windows-1252',
  ],
])('a menu saved with %s reads the same', async (_, content, ...options) => {
  const { items } = await importInNewVenue(content, ...options);
  expect(items).toEqual(['Beer|Pils|380', 'Wine|Grüner, dry|500']);
});

test.each([
  ['name;price\nChampagne;1,800', 'Line 2, price: "1,800" is ambiguous'],
  ['name,abv\nPils,5.2', 'Line 1: there is no "price" column'],
  ['name,Price (glass),Price (bottle)\nRosé,5,24', 'could each be the price'],
  ['name,Price (PLN)\nPils,14', 'is in PLN, but the currency here is EUR'],
  ['name,price,currency\nPils,14,PLN', 'Line 2, currency: "PLN" is not EUR'],
  ['name,Price (cents)\nPils,380', 'not in cents'],
  ['name,price,description\nPils,3,80,', 'Line 2: it has 4 cells for 3 headings'],
  ['name,price\nPils,3\n"Stout,4\nAle,5', 'Line 3: a cell starts with a quotation mark'],
  ['name,price,\nPils,3,80', 'Line 2: it has 3 cells for 2 headings'],
  ['name,price,description\nPils,3,80', '"80" may be the end of the price'],
  ['name,price\nPils,3\nTotal,3', 'Line 3, name: "Total" looks like a sum'],
  ['Beer,Pils,3.80', 'list its columns with --header'],
  ['name,price\n', 'has no rows below its headings'],
  ['', 'is empty'],
  [Buffer.from('price,name\n3,Café', 'latin1'), 'is not UTF-8 text'],
  [`name,price\n${'Pils,3\n'.repeat(20_001)}`, 'limit of 20,000 rows'],
  [Buffer.alloc(5 * 1024 * 1024 + 1, 'a'), 'limit of 5 MB'],
])('sheet %# is refused with its cause', async (content, cause) => {
  expect(await importInNewVenue(content)).toMatchObject({
    code: 1,
    output: expect.stringContaining(cause),
  });
});

test('one run reports every problem by its line in the file, and imports nothing', async () => {
  const { output, items } = await importInNewVenue([
    'Winter menu',
    'Category,Name,Price,Available,Description,Image',
    'Beer,Pils,3.80,,"Two',
    'lines"',
    'Beer,Bock,variable,perhaps',
    '',
    'beer,PILS,14 zł',
    ',Cider,4,,,cider.jpg',
  ]);
  expect(problemsIn(output)).toEqual([
    'Line 5, Price: "variable" is not an amount such as 3.80',
    'Line 5, Available: "perhaps" is neither yes nor no',
    expect.stringContaining('Line 7: "PILS" is already on line 3'),
    'Line 7, Price: "14 zł" is in zł, but the currency here is EUR',
    'Line 8, Category: this cell is empty',
    'Line 8, Image: "cider.jpg": there is no such file or folder',
  ]);
  expect(items.every((item) => item.startsWith('Drinks|'))).toBe(true);
  expect(items).toHaveLength(4);
});

test('a menu of several batches keeps its order', async () => {
  const rows = Array.from({ length: 2_100 }, (_, index) => `Wine,Bin ${index},9`);
  const { items } = await importInNewVenue(['category,name,price', ...rows]);
  expect(items).toEqual(rows.map((_, index) => `Wine|Bin ${index}|900`));
});
