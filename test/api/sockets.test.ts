import { once } from 'node:events';
import { LIVE_CHANGE_EVENT, WATCH_MENU_EVENT } from '@bluehour/core/live-change';
import { io } from 'socket.io-client';
import { beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { bodyOf } from '../support/client';
import { startServerProcess } from '../support/second-server';
import { cancelAsStaff } from '../support/service';
import { friday } from '../support/times';
import { stackForFile } from '../support/stack-for-file';

// Every change is made through the stack's own server, and every socket is on another process.
const stack = stackForFile();
let other, bar, guest, staff;

beforeAll(async () => {
  other = await startServerProcess(stack);
  return other.stop;
});

beforeEach(async () => {
  bar = await stack.venue();
  [guest, staff] = await Promise.all([stack.guest({ balance: 3000 }), stack.staff(bar)]);
});

function open(token) {
  const socket = io(other.url, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  return socket;
}

async function listen(person) {
  const socket = open(person.token);
  const topics = new Set();
  socket.on(LIVE_CHANGE_EVENT, (change) => change.topics.forEach((topic) => topics.add(topic)));
  await once(socket, 'connect');

  /** Sends markers down the same path, so that silence is known without waiting for it. */
  async function heard() {
    for (const marker of ['first marker', 'second marker']) {
      stack.context.announce({ topics: [marker], profileId: person.id });
      await expect.poll(() => topics.delete(marker), { interval: 10 }).toBe(true);
    }
    const sinceLastAsked = [...topics].sort();
    topics.clear();
    return sinceLastAsked;
  }
  return { socket, topics, heard };
}

const placeOrder = () => bodyOf(guest.post('/orders', bar.order()));

test('guest and staff hear of orders, money and bookings across two server processes', async () => {
  const [atTable, atBar] = await Promise.all([listen(guest), listen(staff)]);
  const bothHeard = () => Promise.all([atTable.heard(), atBar.heard()]);

  const order = await placeOrder();
  expect(await bothHeard()).toEqual([
    ['orders', 'wallet'],
    ['notices', 'orders'],
  ]);
  await cancelAsStaff(staff, order);
  expect(await bothHeard()).toEqual([['notices', 'orders', 'wallet'], ['orders']]);
  await guest.topUp(500);
  expect(await bothHeard()).toEqual([['wallet'], []]);
  await guest.reserve(bar, friday('20:00'));
  expect(await bothHeard()).toEqual(Array(2).fill(['notices', 'reservations']));
});

test("no socket hears of another guest's or venue's records", async () => {
  const outsiders = await Promise.all([stack.guest(), stack.staff(await stack.venue())]);
  const ears = await Promise.all(outsiders.map(listen));
  for (const { socket } of ears) socket.emit(WATCH_MENU_EVENT, `staff:${bar.id}`);

  await cancelAsStaff(staff, await placeOrder());
  await guest.reserve(bar, friday('20:00'));
  await bar.addItem('Cider', 500);
  for (const { heard } of ears) expect(await heard()).toEqual([]);
});

test('a watched menu announces plain SQL', async () => {
  const { socket, heard } = await listen(guest);
  socket.emit(WATCH_MENU_EVENT, bar.id);
  await expect.poll(() => bar.addItem('Cider', 500).then(heard)).toEqual(['menu']);
});

test('a socket hears nothing after sign-out, and is closed', async () => {
  const { socket, topics, heard } = await listen(guest);
  const order = await placeOrder();
  await heard();

  await guest.post('/auth/sign-out');
  await cancelAsStaff(staff, order);
  await expect.poll(() => socket.connected).toBe(false);
  expect([...topics]).toEqual([]);
});

test('a socket hears nothing of the venue after its staff flag is revoked', async () => {
  const { heard } = await listen(staff);
  await stack.sql(`update profiles set role = 'guest' where id = $1`, [staff.id]);
  await placeOrder();
  expect(await heard()).toEqual([]);
});

test('a socket without a valid token is refused', async () => {
  for (const token of [undefined, 'made-up', { not: 'text' }]) {
    const [error] = await once(open(token), 'connect_error');
    expect(error.message).toBe('not_signed_in');
  }
});
