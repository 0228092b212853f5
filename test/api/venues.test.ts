import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { outcomeOf } from '../support/races';
import { friday, saturday } from '../support/times';
import { stackForFile } from '../support/stack-for-file';
import { EVENINGS } from '../support/venues';

const stack = stackForFile();
const HERE = 'lat=48.2&lng=16.37';
let guest;

beforeAll(async () => void (guest = await stack.guest({ balance: 3000 })));
beforeEach(async () => void (await stack.sql('update venues set active = false where active')));

const namesAt = async (path) => (await guest.list(path)).map(({ name }) => name);

/** Venues that tie on name, rating and position. */
const addTwins = (count, hours = {}) =>
  stack.sql(
    `insert into venues (name, lat, lng, rating, time_zone, opening_hours)
     select 'Twin Lounge', 48.2 + n % 2 / 100.0, 16.37, 4.9, 'Europe/Vienna', $2 from generate_series(1, $1::int) n`,
    [count, hours],
  );

describe('order', () => {
  beforeEach(async () => {
    await stack.venue({ name: 'Near', lat: 48.21, rating: 3 });
    await stack.venue({ name: 'Far', lat: 49.2, rating: 5 });
    await stack.venue({ name: 'Unrated', rating: null });
  });

  test('is by distance from a position', async () => {
    expect(await guest.list(`/venues?${HERE}`)).toMatchObject([
      { name: 'Unrated', distanceMetres: 0 },
      { name: 'Near', distanceMetres: 1112 },
      { name: 'Far', distanceMetres: 111_195 },
    ]);
  });

  test.each(['/venues', '/venues?q=&lat=&lng='])('is by rating without one: %s', async (path) => {
    expect(await guest.list(path)).toMatchObject(
      ['Far', 'Near', 'Unrated'].map((name) => ({ name, distanceMetres: null })),
    );
  });

  test('reaches across the date line', async () => {
    await stack.venue({ name: 'Across', lat: 0, lng: -179.99 });
    expect((await guest.list('/venues?lat=0&lng=179.99'))[0].distanceMetres).toBe(2224);
  });

  test('takes any position on the globe, but not half of one', async () => {
    expect(await guest.list('/venues?lat=89.9999&lng=1e-320')).toHaveLength(3);
    expect(outcomeOf(await guest.get('/venues?lat=48'))).toBe('invalid_input');
  });
});

test('search ignores case and accents, matches first letters, and forgives a typo', async () => {
  for (const name of ['Café Zürich', "O'Malley’s Tap", 'Sky-Bar 100%', 'Große Freiheit'])
    await stack.venue({ name });
  const searches = {
    'Café Zürich': ['CAFE', 'z', 'zür', 'zurich cafe', 'zurch', 'Cafe\u0301'],
    "O'Malley’s Tap": ['omalleys', "malley's"],
    'Sky-Bar 100%': ['sky bar', '00%'],
    'Große Freiheit': ['grosse', 'freihiet'],
  };

  for (const [name, typed] of Object.entries(searches))
    for (const q of typed)
      expect(await namesAt(`/venues?q=${encodeURIComponent(q)}`), q).toEqual([name]);
  for (const q of ['xylophone', '%', '___', '\\'])
    expect(await namesAt(`/venues?q=${encodeURIComponent(q)}`), q).toEqual([]);
});

describe('a search that finds nothing', () => {
  test('is respelt, and keeps the order of the list', async () => {
    await stack.venue({ name: 'Far Lounge', lat: 49, rating: 5 });
    await stack.venue({ name: 'Near Lounge', lat: 48.21, rating: 3 });
    expect(await namesAt(`/venues?q=lounje&${HERE}`)).toEqual(['Near Lounge', 'Far Lounge']);
    expect(await namesAt('/venues?q=lounje')).toEqual(['Far Lounge', 'Near Lounge']);
  });

  test('loses its unknown words, and then its commonest', async () => {
    for (const name of ['Heron Tavern', 'Fox Lounge', 'Owl Lounge']) await stack.venue({ name });
    expect(await namesAt('/venues?q=lounge+herron+xyzzy')).toEqual(['Heron Tavern']);
  });

  test('is not respelt into the middle of a word, or to a much longer one', async () => {
    for (const name of ['Feierabend', 'Ben', 'Underdog', 'Bier & Bierli', 'P.11'])
      await stack.venue({ name });
    expect(await namesAt('/venues?q=benn')).toEqual(['Ben']);
    expect(await namesAt('/venues?q=Bier+und+Bierli')).toEqual(['Bier & Bierli']);
    expect(await namesAt('/venues?q=P11')).toEqual(['P.11']);
  });

  test('only because its venue is closed is left as typed', async () => {
    await stack.venue({ name: 'Badger Cellar', opening_hours: { mon: ['18:00', '22:00'] } });
    await stack.venue({ name: 'Badger Attic' });
    await stack.venue({ name: 'Mole Cellar' });
    expect(await namesAt('/venues?q=badger+cellar&openNow=true')).toEqual([]);
  });

  test('is never respelt to a name that has gone', async () => {
    await stack.venue({ name: 'Marigolds' });
    await stack.sql(
      `insert into venues (name, lat, lng, time_zone) select 'Marigold ' || n, 0, 0, 'UTC' from generate_series(1, 3) n;
       update venues set name = 'Primrose' where name = 'Marigold 1';
       update venues set active = false where name = 'Marigold 2';
       delete from venues where name = 'Marigold 3'`,
    );
    expect(await stack.sql('select word from venue_words where uses > 0 order by 1')).toEqual([
      { word: 'marigolds' },
      { word: 'primrose' },
    ]);
    expect(await namesAt('/venues?q=primroze')).toEqual(['Primrose']);
  });
});

test.each(['', HERE, 'q=twin', `q=twin&${HERE}`, 'q=lounje'])(
  'paging with ties shows each venue once: ?%s',
  async (query) => {
    await addTwins(65);
    const ids = (await guest.list(`/venues?${query}`)).map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([65, 65]);
  },
);

describe('"Open now"', () => {
  test.each(['', HERE])('finds the open venue behind 1,500 closed ones: ?%s', async (query) => {
    await addTwins(1500, EVENINGS.opening_hours);
    await stack.venue({ name: 'All Hours', lat: 50, rating: 1 });
    await stack.venue({ name: 'Not Listed', opening_hours: {} });
    expect(await namesAt(`/venues?openNow=true&${query}`)).toEqual(['All Hours']);
  });

  test('pages through the open ones', async () => {
    await addTwins(45, EVENINGS.opening_hours);
    await addTwins(45, { mon: ['18:00', '20:00'] });
    stack.clock.set(saturday('01:00'));
    const ids = (await guest.list('/venues?openNow=true')).map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([45, 45]);
  });
});

test("a venue's detail has its gallery in order, its hours and its next opening", async () => {
  const { id } = await stack.venue(EVENINGS);
  await stack.sql(
    `insert into venue_photos (venue_id, image_key, sort_order) values ($1, 'b', 2), ($1, 'a', 1)`,
    [id],
  );
  expect(await bodyOf(guest.get(`/venues/${id}`))).toMatchObject({
    photos: [{ imageKey: 'a' }, { imageKey: 'b' }],
    openingHours: EVENINGS.opening_hours,
    rating: 4.5,
    opensAt: friday('18:00'),
  });
});

test('favourites can be set and removed twice over, and leave out inactive venues', async () => {
  const [kept, dropped, closed] = await Promise.all(
    ['Kept', 'Dropped', 'Closed'].map((name) => stack.venue({ name })),
  );
  for (const { id } of [kept, kept, dropped, closed]) await bodyOf(guest.put(`/favourites/${id}`));
  for (const { id } of [dropped, dropped]) await bodyOf(guest.delete(`/favourites/${id}`));
  await stack.sql('update venues set active = false where id = $1', [closed.id]);

  expect(await namesAt('/favourites')).toEqual(['Kept']);
  expect((await guest.get(`/venues/${closed.id}`)).status).toBe(404);
  expect((await guest.put(`/favourites/${closed.id}`)).status).toBe(404);
});

test('one bad venue never breaks the list, nor the bookings and orders of its guests', async () => {
  await stack.venue({ name: 'Good', rating: 5 });
  const bad = await stack.venue({ name: 'Bad' });
  await bodyOf(guest.reserve(bad, friday('20:00')));
  await bodyOf(guest.post('/orders', bad.order()));
  // As when PostgreSQL's zone data is newer than Node's.
  await stack.sql('alter table venues drop constraint venues_time_zone_is_iana');
  await stack.sql(`update venues set time_zone = 'Europe/Atlantis' where id = $1`, [bad.id]);

  expect(await guest.list('/venues')).toMatchObject([
    { name: 'Good', openNow: true },
    { name: 'Bad', openNow: false, hoursListed: false },
  ]);
  expect(await guest.list('/reservations')).toMatchObject([
    { startsAt: '2027-01-15T19:00:00+00:00' },
  ]);
  expect(await guest.list('/orders')).toHaveLength(1);
  expect(await guest.list(`/venues/${bad.id}/slots?date=2027-01-16`)).toEqual([]);
});
