import { beforeEach, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { atOnce } from '../support/races';
import { friday } from '../support/times';
import { stackForFile } from '../support/stack-for-file';
import { lineOf } from '../support/venues';

const stack = stackForFile();
let guest;

beforeEach(async () => {
  await stack.sql('update venues set active = false');
  guest = await stack.guest({ balance: 50_000 });
});

const orderAt = (bar) => bodyOf(guest.post('/orders', bar.order([lineOf(bar.items.cola)])));

async function trending() {
  await atOnce(2, () => stack.runTask('refresh-trending'));
  return (await guest.list('/venues/trending')).map(({ name }) => name);
}

test('trending is the ten busiest active venues, busiest first', async () => {
  for (let orders = 1; orders <= 12; orders++) {
    const bar = await stack.venue({ name: String(orders) });
    await atOnce(orders, () => orderAt(bar));
  }
  await stack.sql(`update venues set active = false where name = '12'`);
  expect((await trending()).join(' ')).toBe('11 10 9 8 7 6 5 4 3 2');
});

test('orders and bookings both count, for 24 hours', async () => {
  const [one, both] = [await stack.venue({ name: 'One' }), await stack.venue({ name: 'Both' })];
  await Promise.all([orderAt(one), orderAt(both), guest.reserve(both, friday('20:00'))]);
  await stack.sql(`update reservations set status = 'confirmed'`);

  stack.clock.advanceMinutes(23 * 60);
  expect(await trending()).toEqual(['Both', 'One']);
  expect(
    await stack.sql('select score from trending_scores where venue_id = $1', [both.id]),
  ).toEqual([{ score: 2 }]);
  stack.clock.advanceMinutes(61);
  expect(await trending()).toEqual([]);
});

test('cancelled orders, and declined or cancelled bookings, do not count', async () => {
  const bar = await stack.venue();
  const staff = await stack.staff(bar);
  const book = async () => (await bodyOf(guest.reserve(bar, friday('20:00')))).id;
  await guest.post(`/orders/${(await orderAt(bar)).id}/cancel`);
  await guest.post(`/reservations/${await book()}/cancel`);
  await staff.post(`/staff/reservations/${await book()}/status`, { status: 'declined' });

  expect(await trending()).toEqual([]);
});
