import { afterAll, beforeAll, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { photo, problemsIn, startBackOffice } from './back-office';

const REQUIRED = 'name;address;lat;lng;time zone';
const ALL = `${REQUIRED};rating;mon;tue;wed;thu;fri;sat;sun`;

let office, guest;
beforeAll(async () => {
  office = await startBackOffice();
  guest = await office.guest();
});
afterAll(() => office.stop());

const importVenues = async (lines, ...options) =>
  office.run('venues', 'import', await office.save('venues.csv', lines), ...options);
const scan = async (qrCode) =>
  (await guest.post('/tables/resolve', { code: `tbl:${qrCode}` })).status;

async function venueCalled(name) {
  const [row] = await office.sql('select id from venues where name = $1', [name]);
  return row && bodyOf(guest.get(`/venues/${row.id}`));
}

test('imports venues, and later changes only what a sheet holds', async () => {
  const sheet = [
    ALL,
    'Öl;1 Quay;48,2;16.37;europe/vienna;4,567;closed;;;;6pm-2am;12:00-15:00, 18:00 – 2:00;',
    'Unlisted;2 Quay;48.2;16.37;Europe/Vienna;;;;;;;;',
    `Shut;3 Quay;48.2;16.37;Europe/Vienna;${';closed'.repeat(7)}`,
  ];
  await importVenues(sheet, '--dry-run');
  expect(await importVenues(sheet)).toContain('3 added');
  expect(await importVenues(sheet)).toBe('0 added, 0 changed, 3 unchanged.\n');
  expect(await venueCalled('Unlisted')).toMatchObject({ rating: null, hoursListed: false });
  expect(await venueCalled('Shut')).toMatchObject({ hoursListed: true, openNow: false });

  expect(
    await importVenues([`${REQUIRED};Friday`, 'Öl;1 Quay;48.2;16.37;Europe/Vienna;19-03']),
  ).toBe('Change  Öl, 1 Quay: fri 18:00-02:00 → 19:00-03:00\n0 added, 1 changed, 0 unchanged.\n');
  const { rating, openingHours } = await venueCalled('Öl');
  expect(rating).toBe(4.57);
  expect(openingHours).toEqual({
    fri: ['19:00', '03:00'],
    sat: [
      ['12:00', '15:00'],
      ['18:00', '02:00'],
    ],
  });
});

test('one bad row stops them all, and every problem is named', async () => {
  await office.save('bad.csv', [
    ALL,
    'Fine;4 Quay;48.2;16.37;Europe/Vienna',
    'Wrong;5 Quay;98;east;CET;6;6-2',
    'FINE;4 quay;48.2;16.37;Europe/Vienna;;closed',
  ]);
  expect(problemsIn(await office.refused('venues', 'import', 'bad.csv'))).toEqual(
    [
      'Line 3, lat: "98"',
      'Line 3, lng: "east"',
      'Line 3, time zone: "CET"',
      'Line 3, rating: "6"',
      'Line 3, mon: "6-2" is ambiguous',
      'Line 4: "FINE" at this address is already on line 2',
      'Line 4: some days are closed and the rest are blank',
    ].map((start) => expect.stringContaining(start)),
  );
  expect(await venueCalled('Fine')).toBeUndefined();
});

test('a shared or partial name picks no venue, and lists the ids', async () => {
  const twins = [await office.venue({ name: 'Zwölf' }), await office.venue({ name: 'Zwölf' })];
  for (const typed of ['zwolf', 'Zwö']) {
    const output = await office.refused('venues', 'deactivate', typed);
    for (const { id } of twins) expect(output).toContain(id);
  }
});

test('the list counts what a venue has, and a name cannot steer the terminal', async () => {
  await office.venue({ name: 'Neon\u001b[2J\nBar' });
  const [, row] = (await office.run('venues', 'list', 'neon')).split('\n');
  expect(row).toMatch(/active +0 +4 +2 +- +Neon\ufffd\[2J Bar, 1 Canal Row$/);
});

test('photos go in by name, once each, and none goes in beside a bad one', async () => {
  const { id } = await office.venue({ name: 'Gallery' });
  await office.save('shots/10.jpg', await photo('red'));
  await office.save('shots/2.JPG', await photo('blue'));
  await office.save('shots/notes.txt', 'Taken in May');
  expect(await office.refused('venues', 'photos', id, 'shots', 'shots/notes.txt')).toContain(
    'notes.txt: That file is not a JPEG',
  );

  expect(await office.run('venues', 'photos', id, 'shots')).toMatch(
    /1 of 2: 2.JPG.*2 photos added/s,
  );
  await office.run('venues', 'photos', id, 'shots');
  const { photos, coverKey } = await venueCalled('Gallery');
  expect(photos).toMatchObject([{ imageKey: coverKey }, {}]);

  await office.run('venues', 'photos', id, 'shots/10.jpg', '--replace');
  const { imageKey } = photos[1];
  expect(await venueCalled('Gallery')).toMatchObject({
    coverKey: imageKey,
    photos: [{ imageKey }],
  });
});

test('a code works until it is replaced, and while its table and venue are active', async () => {
  const { id, tables } = await office.venue();
  const { qrCode } = tables.t4;
  expect(await office.run('tables', 'add', id, 't1..t10')).toContain('8 tables added');
  expect(await office.refused('tables', 'deactivate', id, 'T4', 'T40')).toContain('called T40');
  expect(await scan(qrCode)).toBe(200);

  for (const [group, ...labels] of [['tables', 'T3..T5'], ['venues']]) {
    await office.run(group, 'deactivate', id, ...labels);
    expect(await scan(qrCode)).toBe(404);
    await office.run(group, 'activate', id, ...labels);
    expect(await scan(qrCode)).toBe(200);
  }

  const [, newCode] = (await office.run('tables', 'replace-code', id, 'T4')).split(/ +/);
  expect(await Promise.all([qrCode, newCode, tables.t9.qrCode].map(scan))).toEqual([404, 200, 200]);
});

test('staff can be granted before signing in, moved and revoked', async () => {
  const [first, second] = [await office.venue({ name: 'First' }), await office.venue()];
  await office.run('staff', 'grant', first.id, ' New@Bluehour.test');
  const person = await office.signIn('new@bluehour.test');
  expect((await bodyOf(person.get('/me'))).staffVenueId).toBe(first.id);

  expect(await office.run('staff', 'grant', second.id, person.email)).toContain(
    'no longer at First',
  );
  expect(await office.run('staff', 'list', second.id)).toContain(person.email);
  await office.run('staff', 'revoke', person.email);
  expect((await person.get('/staff/orders')).status).toBe(403);
  expect(await office.refused('staff', 'revoke', 'nwe@bluehour.test')).toContain('No account');
});
