import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { openDoor } from '../support/door';
import { markOrder, serve } from '../support/service';
import { friday } from '../support/times';
import { stackForFile } from '../support/stack-for-file';

const stack = stackForFile();
let door, guest, staff, phone;

async function registerPhone(person, platform = 'ios', token = randomUUID()) {
  await bodyOf(person.put('/me/push-token', { token, platform }));
  return token;
}

beforeEach(async () => {
  stack.clock.set(friday('18:00'));
  ({ guest, staff } = door = await openDoor(stack));
  await guest.topUp(3000);
  phone = await registerPhone(guest);
});

const placeOrder = () => bodyOf(guest.post('/orders', door.bar.order()));
const titlesOf = (notices) => notices.map(({ title }) => title.replace(/^Order \w+: /, ''));
const pushedTo = (token) =>
  titlesOf(stack.standIns.push.notices.filter((each) => each.token === token));
const tokenOf = async ({ id }) =>
  (await stack.sql('select push_token from profiles where id = $1', [id]))[0].push_token;

async function outboxEmptied() {
  const waiting = 'select from notices where profile_id = $1 and push_due_at is not null';
  await expect.poll(() => stack.sql(waiting, [guest.id])).toEqual([]);
}

test("each step of an order reaches the guest's phone and bell, in order", async () => {
  const order = await placeOrder();
  await serve(staff, order);
  await outboxEmptied();

  expect(pushedTo(phone)).toEqual(['accepted', 'preparing', 'served']);
  expect(await guest.list('/notices')).toMatchObject(
    Array(3).fill({ kind: 'order', subjectId: order.id }),
  );
});

test('staff hear of new orders and requests, and the guest of the answer', async () => {
  const staffPhone = await registerPhone(staff, 'android');
  await placeOrder();
  await door.confirmed();

  await expect
    .poll(() => pushedTo(staffPhone).sort())
    .toEqual(['New booking request', 'New order']);
  await expect.poll(() => pushedTo(phone)).toEqual(['Booking confirmed']);
});

test("an order that has been accepted stops counting on a colleague's bell", async () => {
  const colleague = await stack.staff(door.bar);
  const [accepted] = [await placeOrder(), await placeOrder()];
  await markOrder(staff, accepted, 'accepted');
  expect((await bodyOf(colleague.get('/notices'))).unread).toBe(1);
});

test('a refused payment tells staff nothing', async () => {
  await guest.post('/orders', door.bar.order(undefined, { tipMinor: 9000 }));
  expect(await staff.list('/notices')).toEqual([]);
});

test('notices are marked read one by one or all at once, by their reader alone', async () => {
  await serve(staff, await placeOrder());
  const [{ id }] = await guest.list('/notices');
  async function unreadAfter(person, body) {
    await bodyOf(person.post('/notices/read', body));
    return (await guest.get('/notices')).body.unread;
  }

  expect(await unreadAfter(staff, { id })).toBe(3);
  expect(await unreadAfter(guest, { id })).toBe(2);
  expect(await unreadAfter(guest, {})).toBe(0);
});

describe('with a dead gateway', () => {
  async function failToPush(change) {
    stack.standIns.push.down = true;
    await change(await placeOrder());
    for (const { id } of await guest.list('/notices'))
      await expect.poll(() => stack.logLines.some(({ noticeId }) => noticeId === id)).toBe(true);
  }

  async function recoverAfter(minutes) {
    stack.clock.advanceMinutes(minutes);
    stack.standIns.push.down = false;
    // Any announcement wakes the outbox, which saves waiting for its next turn.
    stack.context.announce({ topics: [] });
    await outboxEmptied();
  }

  test('the order goes on, and its notice is retried until it arrives once', async () => {
    await failToPush((order) => bodyOf(markOrder(staff, order, 'accepted')));
    await recoverAfter(5);
    expect(pushedTo(phone)).toEqual(['accepted']);
  });

  test('only the latest news of an order is retried', async () => {
    await failToPush((order) => serve(staff, order));
    await recoverAfter(5);
    expect(pushedTo(phone)).toEqual(['served']);
  });

  test('retries end after an hour, and the bell still has everything', async () => {
    await failToPush((order) => serve(staff, order));
    await recoverAfter(61);
    expect(pushedTo(phone)).toEqual([]);
    expect(await guest.list('/notices')).toHaveLength(3);
  });
});

describe('a push token', () => {
  test('goes when its session expires', async () => {
    await stack.sql(`update sessions set last_used_at = '2020-01-01' where profile_id = $1`, [
      guest.id,
    ]);
    await stack.runTask('prune');
    expect(await tokenOf(guest)).toBeNull();
  });

  test('goes at sign-out even if an earlier session on that phone was never ended', async () => {
    const reinstalled = await stack.signIn(guest.email);
    await registerPhone(reinstalled, 'ios', phone);
    await bodyOf(reinstalled.post('/auth/sign-out'));
    expect(await tokenOf(guest)).toBeNull();
  });

  test('outlives a sign-out on another device', async () => {
    const tablet = await stack.signIn(guest.email);
    await bodyOf(tablet.post('/auth/sign-out'));
    expect(await tokenOf(guest)).toBe(phone);
  });

  test('belongs to whoever registered it last', async () => {
    await registerPhone(staff, 'ios', phone);
    expect([await tokenOf(guest), await tokenOf(staff)]).toEqual([null, phone]);
  });

  test('is dropped at sign-out', async () => {
    await guest.post('/auth/sign-out');
    expect(await tokenOf(guest)).toBeNull();
  });

  test('is dropped when the device no longer has the app', async () => {
    stack.standIns.push.unregistered.add(phone);
    await door.confirmed();
    await expect.poll(() => tokenOf(guest)).toBeNull();
  });
});
