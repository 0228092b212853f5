import { runAudit } from '@bluehour/server/audit/run-audit';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { bodyOf } from '../support/client';
import { startStack } from '../support/stack';
import { lineOf } from '../support/venues';

let stack, venue, guest;
beforeEach(async () => {
  stack = await startStack();
  venue = await stack.venue();
  guest = await stack.guest({ balance: 50_000 });
});
afterEach(() => stack.stop());

const order = (...body) => bodyOf(guest.post('/orders', venue.order(...body)));

test('finds nothing while orders are paid, refunded and cancelled', async () => {
  const staff = await stack.staff(venue);
  let busy = true;
  const traffic = Promise.all(
    Array.from({ length: 16 }, async (_, round) => {
      const { id, lines } = await order([lineOf(venue.items.cola, 3)], { tipMinor: 100 });
      const refund = { orderLineId: lines[0].id, qty: 1, reason: 'Spilled' };
      await bodyOf(staff.post(`/staff/orders/${id}/refunds`, refund));
      if (round % 2) await bodyOf(staff.post(`/staff/orders/${id}/cancel`, { reason: 'Closing' }));
    }),
  ).finally(() => (busy = false));

  while (busy) expect(await runAudit(stack.context)).toEqual([]);
  await traffic;
  expect(await runAudit(stack.context)).toEqual([]);
});

test('names each record that was changed by hand', async () => {
  const [repriced, cancelled, requantified] = [await order(), await order(), await order()];
  await stack.sql(`update wallets set balance_minor = balance_minor + 1`);
  await stack.sql(`update orders set total_minor = 900 where id = $1`, [repriced.id]);
  await stack.sql(`update orders set status = 'cancelled' where id = $1`, [cancelled.id]);
  await stack.sql(`update order_lines set qty = 2 where order_id = $1`, [requantified.id]);
  await stack.sql(
    `insert into wallet_transactions (type, amount_minor, status) values ('refund', 300, 'succeeded')`,
  );

  const finding = (check, pattern) => ({ check, message: expect.stringMatching(pattern) });
  expect(await runAudit(stack.context)).toEqual([
    finding('balance', `${guest.email} holds €464.01, .* €464.00`),
    finding('order-payment', `${repriced.id}.* totals €9.00, but €12.00 was paid`),
    finding('order-total', repriced.id),
    finding('order-refund', `${cancelled.id}.* is due €12.00 .* received €0.00`),
    finding('order-total', `${requantified.id}.* make €24.00`),
    finding('order-refund', 'refund of €3.00 .* belongs to no order'),
  ]);
});
