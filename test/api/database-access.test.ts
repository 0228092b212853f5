import { randomUUID } from 'node:crypto';
import { gathered } from '@bluehour/server/db/gathered';
import { prepared } from '@bluehour/server/db/prepared';
import { venues } from '@bluehour/server/db/schema/index';
import { findTable } from '@bluehour/server/menus/find-table';
import { and, eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { bodyOf } from '../support/client';
import { atOnce, outcomeOf } from '../support/races';
import { stackForFile } from '../support/stack-for-file';

const stack = stackForFile();

const findVenue = gathered(
  'test-venue',
  (db, isAskedFor) => db.select().from(venues).where(isAskedFor(venues.id)),
  ({ id }) => id,
);

test('simultaneous look-ups share a statement, and each gets its own row', async () => {
  const { db } = stack.context;
  const [first, second] = [await stack.venue({ name: 'A' }), await stack.venue({ name: 'B' })];
  const query = vi.spyOn(db.$client, 'query');
  const ids = [second.id, randomUUID(), first.id, second.id];
  const rows = await Promise.all(ids.map((id) => findVenue(db, id)));
  const statements = query.mock.calls.filter(([{ name }]) => name?.startsWith('test-venue'));
  query.mockRestore();

  expect(rows.map((row) => row?.name)).toEqual(['B', undefined, 'A', 'B']);
  expect(statements).toHaveLength(1);
});

test('a look-up remembers nothing', async () => {
  const { id } = await stack.venue({ name: 'Before' });
  await findVenue(stack.context.db, id);
  await stack.sql(`update venues set name = 'After' where id = $1`, [id]);
  expect(await findVenue(stack.context.db, id)).toMatchObject({ name: 'After' });
});

test('of those who ask for an order at the same moment, only its owner gets it', async () => {
  const people = [await stack.guest({ balance: 3000 }), await stack.guest()];
  const { id } = await bodyOf(people[0].post('/orders', (await stack.venue()).order()));
  const replies = await atOnce(20, (turn) => people[turn % 2].get(`/orders/${id.toUpperCase()}`));
  expect(replies.map(outcomeOf)).toEqual(Array(10).fill([200, 'not_found']).flat());
});

test('a prepared statement has a variant for each set of given values', async () => {
  const { id } = await stack.venue({ name: 'Named' });
  const select = prepared('test-variants', (db, { id, name }) =>
    db
      .select()
      .from(venues)
      .where(and(eq(venues.id, id), name && eq(venues.name, name))),
  );
  const counts = [];
  for (const name of [undefined, 'Other', 'Named', null, undefined])
    counts.push((await select(stack.context.db, { id, name })).length);
  expect(counts).toEqual([1, 0, 1, 0, 1]);
});

test('a payment that the database refuses does not cost a connection', async () => {
  const [guest, bar] = [await stack.guest(), await stack.venue()];
  const onRelease = vi.fn();
  stack.context.db.$client.on('release', onRelease);
  expect(outcomeOf(await guest.post('/orders', bar.order()))).toBe('low_balance');
  stack.context.db.$client.off('release', onRelease);
  expect(onRelease.mock.calls.filter(([broken]) => broken)).toHaveLength(0);
});

test("simultaneous scans each find their own table, whatever another guest's code holds", async () => {
  const bars = [await stack.venue(), await stack.venue()];
  const codes = [...bars.map((bar) => bar.tables.t4.code), 'tbl:\ud800', 'tbl:"},\\u0000'];
  const guests = await atOnce(codes.length, () => stack.guest());
  const outcomes = await atOnce(codes.length, (turn) =>
    findTable(stack.context, guests[turn].id, codes[turn]).then(
      ({ venue }) => venue.id,
      ({ code }) => code,
    ),
  );
  expect(outcomes).toEqual([bars[0].id, bars[1].id, 'not_found', 'not_found']);
});
