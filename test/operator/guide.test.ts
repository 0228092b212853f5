import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { lineOf } from '../support/venues';
import { photo, startBackOffice } from './back-office';
import { scanFirstCard } from './scan-cards';

const guide = readFileSync('docs/operator.md', 'utf8');

const commandsIn = (text) =>
  [...text.matchAll(/^ *npm run operator -- (.*)/gm)].map(([, line]) =>
    line.match(/"[^"]*"|\S+/g).map((word) => word.replaceAll('"', '')),
  );

let office;
beforeAll(async () => (office = await startBackOffice()));
afterAll(() => office.stop());

test('the guide leads to an order from a printed card, and all its commands work', async () => {
  const [opening, reference] = guide.split('\n## Sheets');
  office.clock.set('2027-01-15T21:00:00+01:00');
  for (const [, name, csv] of opening.matchAll(/Save this as `(.+)`:\n\n```csv\n([^`]+)/g))
    await office.save(name, csv);
  await office.save('photos/room.jpg', await photo('navy'));
  for (const words of commandsIn(opening)) await office.run(...words);

  const guest = await office.guest({ email: 'guest@example.com', balance: 5000 });
  const tableCode = await scanFirstCard(await office.read('cards.pdf'));
  const { table, venue } = await bodyOf(guest.post('/tables/resolve', { code: tableCode }));
  expect([venue.name, table.label]).toEqual(['Café Lumière', 'T1']);
  expect((await guest.get(`/media/${venue.coverKey}`)).status).toBe(200);
  const { categories } = await bodyOf(guest.get(`/menu/${venue.id}`));
  const lines = [lineOf(categories[0].items[0])];
  const order = await bodyOf(guest.post('/orders', { tableCode, lines }));
  const staff = await office.signIn('bar@example.com');
  expect((await bodyOf(staff.get('/staff/orders'))).items).toMatchObject([{ id: order.id }]);

  const { transaction } = await bodyOf(guest.post('/wallet/topups', { amountMinor: 1000 }));
  for (const words of commandsIn(reference.replace(/top_\w+/g, transaction.providerRef)))
    await office.run(...words);
  expect(await guest.balance()).toBe(5000 - 1200 + 500 - 2000 - 1800);
});

test('every command has help with an example, and needs no settings for it', async () => {
  const paths = [[]];
  for (const path of paths) {
    const { code, output } = await office.attempt([...path, '--help'], { DATABASE_URL: '' });
    expect([code, commandsIn(output)[0].slice(0, path.length)]).toEqual([0, path]);
    const listed = /Commands:\n(.*?)\n\n/s.exec(output)?.[1].match(/(?<=^ {2})[a-z-]+/gm) ?? [];
    paths.push(...listed.filter((name) => name !== 'help').map((name) => [...path, name]));
  }
  expect(paths).toContainEqual(['tables', 'print']);
});

test('bad settings are explained without a stack trace', async () => {
  const { DATABASE_URL } = office.environment;
  expect(await office.attempt(['audit'], { DATABASE_URL: `${DATABASE_URL}_gone` })).toEqual({
    code: 1,
    output: expect.stringMatching(/^The database could not be opened.*\n.*does not exist\n$/),
  });
  expect((await office.attempt(['audit'], { CURRENCY: '' })).output).toContain(
    'CURRENCY is required',
  );
});

test('through npm, paths start where the command is typed, and a refusal exits with 1', async () => {
  const words = ['--prefix', process.cwd(), 'run', 'operator', '--', 'venues', 'import', 'no.csv'];
  const options = { cwd: office.folder, env: { ...process.env, ...office.environment } };
  await expect(promisify(execFile)('npm', words, options)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`${office.folder}/no.csv: there is no such file`),
  });
});
