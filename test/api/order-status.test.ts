import { beforeEach, describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { atOnce, outcomeOf, queueBehindLock, tally, walletLock } from '../support/races';
import { cancelAsStaff, markOrder, serve } from '../support/service';
import { stackForFile } from '../support/stack-for-file';
import { lineOf } from '../support/venues';

const stack = stackForFile();
let bar, guest, staff, order;

beforeEach(async () => {
  bar = await stack.venue();
  [guest, staff] = await Promise.all([
    stack.guest({ balance: 3000, name: 'The Guest' }),
    stack.staff(bar, { name: 'The Bartender' }),
  ]);
  order = await bodyOf(guest.post('/orders', bar.order()));
});

const mark = (status) => markOrder(staff, order, status);
const staffCancel = (reason?) => cancelAsStaff(staff, order, reason);
const guestCancel = () => guest.post(`/orders/${order.id}/cancel`);
const tracking = () => bodyOf(guest.get(`/orders/${order.id}`));

test('the timeline shows each step, when it was taken and by whom', async () => {
  for (const status of ['accepted', 'preparing', 'served']) {
    stack.clock.advanceMinutes(60);
    await bodyOf(mark(status));
  }
  const { events } = await tracking();

  expect(events.map(({ status, at, byName }) => [status, at.slice(11, 13), byName])).toEqual([
    ['placed', '12', null],
    ['accepted', '13', 'The Bartender'],
    ['preparing', '14', 'The Bartender'],
    ['served', '15', 'The Bartender'],
  ]);
});

test('a status is never skipped or taken back', async () => {
  await mark('accepted');
  for (const status of ['placed', 'served', 'cancelled'])
    expect(outcomeOf(await mark(status))).toBe('status_conflict');
  expect((await tracking()).status).toBe('accepted');
});

test('ten simultaneous taps on Accept take one step', async () => {
  expect(tally(await atOnce(10, () => mark('accepted')))).toEqual({ 200: 10 });
  expect((await tracking()).events).toHaveLength(2);
  expect(await guest.list('/notices')).toHaveLength(1);
});

test('the queue holds open orders oldest first, and finished ones for a day', async () => {
  const cola = () => bodyOf(guest.post('/orders', bar.order([lineOf(bar.items.cola)])));
  const [second, third] = [await cola(), await cola()];
  expect(await staff.list('/staff/orders')).toEqual([order, second, third]);
  expect(order.guestName).toBe('The Guest');

  await staffCancel();
  expect(await staff.list('/staff/orders')).toEqual([second, third]);
  expect(await guest.list('/orders?show=open')).toEqual([third, second]);
  expect(await staff.list('/staff/orders?show=finished')).toMatchObject([{ id: order.id }]);

  stack.clock.advanceMinutes(25 * 60);
  expect(await staff.list('/staff/orders?show=finished')).toEqual([]);
  expect(await staff.list('/staff/orders')).toHaveLength(2);
});

describe('cancelling', () => {
  test('staff need a reason, and the guest gets the 12.00 back', async () => {
    await mark('accepted');
    expect(outcomeOf(await staffCancel('  '))).toBe('invalid_input');
    await bodyOf(staffCancel());

    expect(await tracking()).toMatchObject({ status: 'cancelled', cancelReason: 'Out of gin' });
    expect(await guest.balance()).toBe(3000);
    expect((await guest.list('/wallet/transactions'))[0]).toMatchObject({
      type: 'refund',
      amountMinor: 1200,
      orderId: order.id,
    });
  });

  test('guest and staff cancelling at once refund exactly once', async () => {
    const replies = await atOnce(20, (index) => (index % 2 ? guestCancel() : staffCancel()));
    expect(tally(replies)).toEqual({ 200: 20 });
    expect(await guest.balance()).toBe(3000);
  });

  test.each([
    ['Accept', [() => mark('accepted'), guestCancel], 1800],
    ['Cancel', [guestCancel, () => mark('accepted')], 3000],
  ])("when staff's Accept races the guest's Cancel and %s wins", async (_, calls, balance) => {
    const replies = await queueBehindLock(stack, walletLock(guest), calls);
    expect(replies.map(outcomeOf)).toEqual([200, 'status_conflict']);
    expect(await guest.balance()).toBe(balance);
  });

  test('nobody can cancel a served order', async () => {
    await serve(staff, order);
    expect(tally([await staffCancel(), await guestCancel()])).toEqual({ status_conflict: 2 });
    expect(await guest.balance()).toBe(1800);
  });
});
