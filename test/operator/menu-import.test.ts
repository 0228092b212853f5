import Papa from 'papaparse';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { photo, problemsIn, startBackOffice } from './back-office';

let office, guest, venue;
beforeAll(async () => {
  office = await startBackOffice();
  guest = await office.guest({ balance: 5000 });
});
beforeEach(async () => (venue = await office.venue()));
afterAll(() => office.stop());

const wordsFor = async (lines) => [
  'menu',
  'import',
  venue.id,
  await office.save('bar/menu.csv', lines),
];
const importMenu = async (lines, ...options) => office.run(...(await wordsFor(lines)), ...options);
const categories = async () => (await bodyOf(guest.get(`/menu/${venue.id}`))).categories;
const items = async () => (await categories()).flatMap((category) => category.items);
// A trigger replaces it on any write to the menu.
const version = () => office.sql('select version from menu_states where venue_id = $1', [venue.id]);

test('shows what it adds, changes and retires; a dry run and a repeat write nothing', async () => {
  const sheet = ['category,name,price', 'Snacks,Olives,5', 'Drinks,Gin,8', 'Drinks,Cola,4.50'];
  const report = [
    'Add     Snacks / Olives, €5.00',
    'Change  Drinks / Cola: price €4.00 → €4.50',
    'Retire  Drinks / Negroni',
    'Retire  Drinks / Stout',
    "Reorder the menu to follow the sheet's order",
    '1 added, 1 changed, 2 retired, 1 unchanged.\n',
  ].join('\n');

  const before = await version();
  expect(await importMenu(sheet, '--dry-run')).toBe(
    `${report}This was a dry run: nothing was saved.\n`,
  );
  await office.attempt(await wordsFor(sheet), { npm_config_dry_run: 'true' });
  expect(await version()).toEqual(before);

  expect(await importMenu(sheet)).toBe(report);
  expect((await items()).map(({ name }) => name)).toEqual(['Olives', 'Gin', 'Cola']);
  const after = await version();
  expect(await importMenu(sheet)).toBe('0 added, 0 changed, 0 retired, 3 unchanged.\n');
  expect(await version()).toEqual(after);
});

test('a retired item stays on its orders, cannot be bought, and can come back', async () => {
  const order = await bodyOf(guest.post('/orders', venue.order()));
  await importMenu(['category,name,price', 'Drinks,Cola,4']);
  expect((await bodyOf(guest.get(`/orders/${order.id}`))).lines).toEqual(order.lines);
  expect((await guest.post('/orders', venue.order())).body.code).toBe('menu_changed');
  await importMenu(['category,name,price', 'Drinks,Negroni,12']);
  expect((await guest.post('/orders', venue.order())).status).toBe(201);
});

test('a sold-out mark stays unless the sheet says otherwise', async () => {
  for (const [sheet, available] of [
    [['name,price', 'Stout,7'], false],
    [['name,price,available', 'Stout,8,'], false],
    [['name,price,available', 'Stout,8,Yes'], true],
    [['name,price,sold out', 'Stout,8,x'], false],
  ]) {
    await importMenu(sheet);
    expect(await items()).toMatchObject([{ id: venue.items.stout.id, available }]);
  }
});

test('a missing column keeps what is stored, and a blank cell clears it', async () => {
  await office.save('bar/pictures/sour.jpg', await photo('gold'));
  const headings = 'category,name,price,description,18+,allergens,diet,options,image';
  await importMenu([
    headings,
    'Sours,Sour,9,Sharp,x,"egg, sulphites",vegetarian,"Size: Single, Double +3,50",pictures\\sour.jpg',
  ]);
  const [full] = await items();
  expect(full).toMatchObject({
    description: 'Sharp',
    ageRestricted: true,
    allergens: ['egg', 'sulphites'],
    dietLabels: ['vegetarian'],
    optionGroups: [{ name: 'Size', options: [{ priceMinor: 0 }, { priceMinor: 350 }] }],
  });
  expect((await guest.get(`/media/${full.imageKey}`)).status).toBe(200);

  await importMenu(['name,price', 'Sour,10']);
  expect(await items()).toEqual([{ ...full, priceMinor: 1000 }]);

  await importMenu([headings, 'Sours,Sour,9,,,,,,']);
  const emptyLists = { allergens: [], dietLabels: [], optionGroups: [] };
  expect(await items()).toEqual([
    { ...full, ...emptyLists, description: '', ageRestricted: false, imageKey: null },
  ]);
});

test("a picture must be whole, and in the sheet's folder", async () => {
  await office.save('private.jpg', await photo('red'));
  await office.save('bar/cut.jpg', (await photo('red')).subarray(0, -200));
  const cells = ['../private.jpg', 'cut.jpg', 'menu.csv', `${'a'.repeat(32)}.webp`];
  const rows = cells.map((cell, index) => `Drink ${index},4,${cell}`);
  expect(
    problemsIn(await office.refused(...(await wordsFor(['name,price,image', ...rows])))),
  ).toEqual(
    [/outside the sheet's folder/, /damaged/, /not a JPEG/, /no stored picture/].map((cause) =>
      expect.stringMatching(cause),
    ),
  );
});

test.each([[[]], [['--semicolons']]])(
  'export %j then import changes nothing, and no cell is a formula',
  async (options) => {
    await venue.addItem('=SUM(A1)', 180_000, { description: '\t@home\r\n"quoted"; yes, ' });
    await venue.addItem("'+1", 0, {
      image_key: 'set-by-hand.png',
      allergens: '{"-nuts, all",none}',
    });
    await venue.addItem(' Cafe\u0301  noir', 250, {
      option_groups: [
        { name: '=Milk: (2)', min: 0, max: 3, options: [{ name: ' Oat; "a" +1', priceMinor: 50 }] },
      ],
    });
    const before = await version();

    await office.run('menu', 'export', venue.id, 'out.csv', ...options);
    const cells = Papa.parse((await office.read('out.csv')).toString().trim()).data.flat();
    expect(cells).toContain("'=SUM(A1)");
    expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    expect(
      await office.attempt(['menu', 'import', venue.id, 'out.csv'], { MEDIA_DIR: '' }),
    ).toEqual({
      code: 0,
      output: '0 added, 0 changed, 0 retired, 7 unchanged.\n',
    });
    expect(await version()).toEqual(before);
  },
);

test('imports at the same moment add each item once', async () => {
  const rows = Array.from({ length: 300 }, (_, index) => `Wine,Bin ${index},9`);
  const words = await wordsFor(['category,name,price', ...rows]);
  await Promise.all([1, 2, 3].map(() => office.run(...words)));
  expect(await categories()).toHaveLength(1);
  expect(await items()).toHaveLength(300);
});

test('a retired item returns whole through a sheet without categories', async () => {
  await importMenu(['name,price', 'Cola,4.00']);
  await importMenu(['name,price', 'Cola,4.00', 'Negroni,12.00']);
  expect(await items()).toContainEqual(
    expect.objectContaining({ id: venue.items.negroni.id, ageRestricted: true }),
  );
});

test.each([
  [['category,name,price,allergens', 'Beer,Pils,3,80'], /end of the price/],
  [['name,price,notes', 'Pils,3,80'], /end of the price/],
  [['name,size,price,description', 'Pils,0,5,4.20'], /cut off at a comma/],
  [['name;price;options', 'Pils;4;Size: 25cl,33cl +1.00,50cl +2.50'], /between options/],
  [['name;price;options', 'Sorbet;4;Scoops: 1,2,3'], /between options/],
])('commas that could be read two ways are refused: %j', async (lines, cause) => {
  expect(await office.refused(...(await wordsFor(lines)))).toMatch(cause);
});

test('a whole price may be followed by a column of numbers', async () => {
  await importMenu(['name,price,stock', 'Pils,4,80']);
  expect(await items()).toMatchObject([{ name: 'Pils', priceMinor: 400 }]);
});
