import { runAudit } from '@bluehour/server/audit/run-audit';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { openDoor } from '../support/door';
import { dumpTables, storedFiles } from '../support/dump';
import { avatarForm, plainImage } from '../support/images';
import { outcomeOf, queueBehindLock, walletLock } from '../support/races';
import { cancelAsStaff, refundLine, serve } from '../support/service';
import { visitProvider } from '../support/social';
import { friday, saturday } from '../support/times';
import { stackForFile } from '../support/stack-for-file';
import { lineOf } from '../support/venues';

const stack = stackForFile();
let door, bar, guest, staff;

beforeEach(async () => {
  stack.clock.set(friday('18:00'));
  ({ bar, guest, staff } = door = await openDoor(stack));
});

afterEach(async () => expect(await runAudit(stack.context)).toEqual([]));

const deleteAccount = () => guest.delete('/me');

async function spendEverything() {
  await guest.topUp(1200);
  return bodyOf(guest.post('/orders', bar.order()));
}

describe('deletion is blocked', () => {
  async function expectBlock(kind, text) {
    expect((await deleteAccount()).body).toMatchObject({
      code: 'deletion_blocked',
      details: { blocks: [{ kind, message: expect.stringContaining(text) }] },
    });
  }

  test('by a balance, saying how to withdraw it', async () => {
    await guest.topUp(500);
    await expectBlock('balance', 'support@bluehour.test');
  });

  test('by an open order, until it is served', async () => {
    const order = await spendEverything();
    await expectBlock('open_order', order.reference);
    await serve(staff, order);
    expect(outcomeOf(await deleteAccount())).toBe(204);
  });

  test('by a pending top-up, until it fails', async () => {
    const reference = await guest.startTopUp(500);
    await expectBlock('pending_top_up', 'pending');
    await stack.standIns.cards.setStatus(reference, 'failed');
    expect(outcomeOf(await deleteAccount())).toBe(204);
  });
});

describe('deletion raced against', () => {
  const race = async (...calls) =>
    (await queueBehindLock(stack, walletLock(guest), calls)).map(outcomeOf);

  describe.each([
    ['a top-up', 'not_found', () => () => guest.post('/wallet/topups', { amountMinor: 500 })],
    [
      'a payment',
      'not_found',
      async () => {
        const water = await bar.addItem('Tap water', 0);
        return () => guest.post('/orders', bar.order([lineOf(water)]));
      },
    ],
    [
      'a refund',
      'refund_refused',
      async () => {
        const order = await spendEverything();
        await serve(staff, order);
        return () => refundLine(staff, order);
      },
    ],
  ])('%s', (_, refusal, prepare) => {
    test('refuses it when the deletion is first', async () => {
      expect(await race(deleteAccount, await prepare())).toEqual([204, refusal]);
    });

    test('is blocked when it is second', async () => {
      expect(await race(await prepare(), deleteAccount)).toEqual([201, 'deletion_blocked']);
    });
  });

  test("staff's answer to a booking fails neither", async () => {
    const booking = await door.request();
    const replies = await queueBehindLock(
      stack,
      ['select from reservations where id = $1 for update', booking.id],
      [() => door.answer(booking, 'confirmed'), deleteAccount],
    );
    expect(replies.map(outcomeOf)).toEqual([200, 204]);
    expect(await staff.list('/staff/reservations')).toEqual([]);
  });

  test('a new booking leaves no table held for nobody', async () => {
    const replies = await queueBehindLock(
      stack,
      ['select from profiles where id = $1 for update', guest.id],
      [() => guest.reserve(bar, friday('20:00')), deleteAccount],
    );
    expect(replies.map(outcomeOf)).toEqual([201, 204]);
    expect(await staff.list('/staff/reservations')).toEqual([]);
  });
});

test("a staff member's deletion takes their name off the orders that they served", async () => {
  const order = await spendEverything();
  await serve(staff, order);
  await refundLine(staff, order);
  await bodyOf(staff.delete('/me'));

  const { events } = await bodyOf(guest.get(`/orders/${order.id}`));
  expect(events.at(-1)).toMatchObject({ status: 'served', by: 'staff', byName: null });
});

test("afterwards no table or stored file holds the guest's name, email, phone, notes or avatar", async () => {
  const mark = 'Telltale';
  const [email, phone] = [`${mark}@bluehour.test`, '+43 1 555 0199'];
  await bodyOf((await visitProvider(stack, 'apple', { email, name: mark })).exchange());
  guest = await stack.guest({ email, balance: 2400 });

  const photo = await plainImage(64, 64).jpeg().toBuffer();
  const pay = (qty) =>
    bodyOf(guest.post('/orders', bar.order([lineOf(bar.items.negroni, qty)], { note: mark })));
  await cancelAsStaff(staff, await pay(1), `${mark} left`);
  const round = await pay(2);
  await refundLine(staff, round, 1, { reason: `${mark} spilt it` });
  await Promise.all([serve(staff, round), serve(staff, await pay(1))]);
  const declined = await bodyOf(guest.reserve(bar, friday('20:00'), { note: mark }));
  await door.answer(declined, 'declined', { reason: `Sorry, ${mark}` });
  await Promise.all(
    [
      guest.reserve(bar, saturday('20:00'), { note: mark }, { key: mark }),
      guest.patch('/me', { phone }),
      guest.post('/me/avatar', avatarForm(photo)),
      guest.put('/me/push-token', { token: mark, platform: 'ios' }),
      guest.put(`/favourites/${bar.id}`),
      guest.post('/me/email/start', { email: `new.${email}` }),
      stack.nobody.post('/auth/email/start', { email }),
    ].map(bodyOf),
  );

  async function tablesWithTraces() {
    const traces = [mark.toLowerCase(), phone, guest.id];
    return Object.entries(await dumpTables(stack)).flatMap(([table, rows]) =>
      traces.some((trace) => rows.toLowerCase().includes(trace)) ? table : [],
    );
  }
  expect((await tablesWithTraces()).length).toBeGreaterThan(10);
  expect(await storedFiles(stack)).toHaveLength(1);

  await bodyOf(deleteAccount());

  expect(await tablesWithTraces()).toEqual([]);
  expect(await storedFiles(stack)).toEqual([]);
  expect(JSON.stringify(stack.logLines)).not.toMatch(/telltale/i);
  expect(await staff.list('/staff/orders?show=finished')).toMatchObject(
    Array(3).fill({ guestName: null }),
  );
  expect(await staff.list('/staff/reservations')).toEqual([]);
  await expect.poll(() => stack.standIns.issuers.apple.revoked).toEqual([email]);
});
