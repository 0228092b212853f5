import { beforeEach, describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { atOnce, outcomeOf, tally } from '../support/races';
import { friday } from '../support/times';
import { stackForFile } from '../support/stack-for-file';
import { lineOf } from '../support/venues';

// The limits on sign-in codes are in sign-in.test.ts, and those on avatars in avatars.test.ts.
const stack = stackForFile({ REQUESTS_PER_MINUTE: '100' });
let bar, guest, water;

beforeEach(async () => {
  [bar, guest] = await Promise.all([stack.venue(), stack.guest()]);
  water = await bar.addItem('Tap water', 0);
});

const orderWater = (lines, more?) => guest.post('/orders', bar.order(lines, more));
const letters = (count) => 'x'.repeat(count);

test.each([
  ['cart lines', 50, (count) => orderWater(Array(count).fill(lineOf(water)))],
  ['the quantity of a line', 20, (qty) => orderWater([lineOf(water, qty)])],
  ["an order's note", 200, (count) => orderWater([lineOf(water)], { note: letters(count) })],
  ['a party', 20, (partySize) => guest.reserve(bar, friday('20:00'), { partySize })],
  [
    "a booking's note",
    200,
    (count) => guest.reserve(bar, friday('20:00'), { note: letters(count) }),
  ],
  ['a display name', 50, (count) => guest.patch('/me', { displayName: letters(count) })],
  ['a search', 100, (count) => guest.get(`/venues?q=${letters(count)}`)],
])('%s: at most %i', async (_, limit, send) => {
  expect(outcomeOf(await send(limit + 1))).toBe('invalid_input');
  await bodyOf(send(limit));
});

test('a body: at most 64 kB', async () => {
  const send = (bytes) => guest.patch('/me', { pad: letters(bytes - '{"pad":""}'.length) });
  expect(outcomeOf(await send(64 * 1024 + 1))).toBe('too_large');
  expect(outcomeOf(await send(64 * 1024))).toBe(200);
});

test('a total that would overflow its column is refused', async () => {
  const cellar = await bar.addItem('The whole cellar', 1_000_000_000);
  expect(outcomeOf(await orderWater([lineOf(cellar, 20)]))).toBe('invalid_input');
});

test('favourites: at most 200, not counting those that can no longer be seen', async () => {
  await stack.sql(
    `with added as (
       insert into venues (name, lat, lng, time_zone)
       select n, 0, 0, 'UTC' from generate_series(1, 200) n returning id
     ) insert into favourites (profile_id, venue_id) select $1, id from added`,
    [guest.id],
  );
  expect(outcomeOf(await guest.put(`/favourites/${bar.id}`))).toBe('favourites_full');
  await stack.sql(`update venues set active = false where name = '1'`);
  expect(outcomeOf(await guest.put(`/favourites/${bar.id}`))).toBe(204);
});

describe('table-code guesses: at most twenty in ten minutes', () => {
  const scan = (person, code) => person.post('/tables/resolve', { code });

  test('also when they come all at once, by scanning and by paying', async () => {
    const replies = await atOnce(60, (index) =>
      index % 2
        ? scan(guest, `tbl:${index}`)
        : orderWater([lineOf(water)], { tableCode: `tbl:${index}` }),
    );
    expect(tally(replies)).toEqual({ not_found: 20, too_often: 40 });
  });

  test('after which a right guess is refused too, for that account and that long', async () => {
    const { code } = bar.tables.t4;
    await atOnce(20, () => scan(guest, 'tbl:NOPE'));

    expect(outcomeOf(await scan(guest, code))).toBe('too_often');
    expect(outcomeOf(await scan(await stack.guest(), code))).toBe(200);
    stack.clock.advanceMinutes(11);
    expect(outcomeOf(await scan(guest, code))).toBe(200);
  });
});

test('requests per account are limited, without touching other accounts', async () => {
  const neighbour = await stack.guest();
  expect(tally(await atOnce(110, () => guest.get('/wallet')))).toEqual({ 200: 100, too_often: 10 });
  expect(outcomeOf(await neighbour.get('/wallet'))).toBe(200);
});

test('two hundred guests behind one IP address all sign in, top up, scan and pay', async () => {
  const [doors, guestsADoor] = [25, 8];
  await atOnce(doors, async () => {
    for (let turn = 0; turn < guestsADoor; turn++) {
      const person = await stack.guest({ balance: 1200 });
      await bodyOf(person.post('/tables/resolve', { code: bar.tables.t4.code }));
      await bodyOf(person.post('/orders', bar.order()));
    }
  });
  expect(await (await stack.staff(bar)).list('/staff/orders')).toHaveLength(200);
});
