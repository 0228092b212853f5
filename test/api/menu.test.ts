import { typedCodeToQrText } from '@bluehour/core/table-code';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { stackForFile } from '../support/stack-for-file';

const stack = stackForFile();
let bar, guest;

beforeAll(async () => void (guest = await stack.guest()));
beforeEach(async () => void (bar = await stack.venue()));

describe('table codes', () => {
  const resolve = (code) => guest.post('/tables/resolve', { code });
  const notRecognised = { status: 404, body: { message: 'Code not recognised' } };

  test('a scanned code, or one typed in any case, names its table and venue', async () => {
    const { code, qrCode } = bar.tables.t4;
    expect(qrCode).toMatch(/^[^01258BILOSUVZ]{8}$/);
    for (const text of [code, typedCodeToQrText(` ${qrCode.toLowerCase()} `)])
      expect(await bodyOf(resolve(text))).toMatchObject({
        table: { label: 'T4' },
        venue: { id: bar.id },
      });
  });

  test('anything else is not recognised', async () => {
    const { code, qrCode } = bar.tables.t4;
    for (const text of ['tbl:NOPE', 'tbl:', 'tbl:%', '', qrCode, `bkg:${qrCode}`, `see ${code}`])
      expect(await resolve(text)).toMatchObject(notRecognised);
  });

  test.each(['tables', 'venues'])(
    'a code stops working when its row in %s is inactive',
    async (table) => {
      await stack.sql(`update ${table} set active = false`);
      expect(await resolve(bar.tables.t4.code)).toMatchObject(notRecognised);
    },
  );
});

describe('the menu', () => {
  const readMenu = () => bodyOf(guest.get(`/menu/${bar.id}`));
  const itemNamed = async (name) =>
    (await readMenu()).categories.flatMap(({ items }) => items).find((item) => item.name === name);

  test('shows sold-out items, but not retired ones', async () => {
    await bar.addItem('Mulled wine', 500, { retired: true });
    expect(await itemNamed('Stout')).toMatchObject({ available: false });
    expect(await itemNamed('Mulled wine')).toBeUndefined();
  });

  test('is not sent again while it is unchanged', async () => {
    const etag = (await guest.get(`/menu/${bar.id}`)).headers.get('etag');
    // Without a Cache-Control of ours, fetch adds one that forbids a 304.
    const headers = { 'If-None-Match': etag, 'Cache-Control': 'max-age=0' };
    const revalidate = async () => (await guest.get(`/menu/${bar.id}`, { headers })).status;

    expect(await revalidate()).toBe(304);
    await bar.addItem('Cider', 500);
    expect(await revalidate()).toBe(200);
  });

  test('follows every kind of plain SQL on the next request', async () => {
    await readMenu();
    await stack.sql('update menu_items set price_minor = 450 where id = $1', [bar.items.cola.id]);
    expect(await itemNamed('Cola')).toMatchObject({ priceMinor: 450 });

    await stack.sql('delete from menu_items where id = $1', [bar.items.cola.id]);
    expect(await itemNamed('Cola')).toBeUndefined();

    await stack.sql(`update menu_categories set name = 'Cocktails'`);
    expect((await readMenu()).categories).toMatchObject([{ name: 'Cocktails' }]);

    await stack.sql('delete from menu_categories');
    expect((await readMenu()).categories).toEqual([]);
  });

  test('shows what staff mark as sold out, and their pause', async () => {
    const staff = await stack.staff(bar);
    for (const available of [false, true]) {
      await staff.put(`/staff/menu-items/${bar.items.cola.id}/availability`, { available });
      expect(await itemNamed('Cola')).toMatchObject({ available });
    }

    await staff.put('/staff/ordering', { paused: true, message: 'Back soon' });
    expect((await readMenu()).ordering).toEqual({ paused: true, message: 'Back soon' });
    await staff.put('/staff/ordering', { paused: false });
    expect((await readMenu()).ordering).toEqual({ paused: false, message: null });
  });

  test('of an inactive venue is not found', async () => {
    await readMenu();
    await stack.sql('update venues set active = false');
    expect((await guest.get(`/menu/${bar.id}`)).status).toBe(404);
  });
});
