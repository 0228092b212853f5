import { randomUUID } from 'node:crypto';
import { runAudit } from '@bluehour/server/audit/run-audit';
import { recordSupportEntry } from '@bluehour/server/wallet/support-entries';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMoneyModel } from '../support/money-model';
import { atOnce, outcomeOf } from '../support/races';
import { cancelAsStaff, markOrder, refundLine } from '../support/service';
import { cardEvent, postEvent } from '../support/top-ups';
import { stackForFile } from '../support/stack-for-file';
import { lineOf } from '../support/venues';

const stack = stackForFile({ REQUESTS_PER_MINUTE: '100000' });

const WEIGHTS = {
  startTopUp: 3,
  webhook: 6,
  pay: 5,
  advance: 3,
  cancel: 2,
  refund: 3,
  withdraw: 1,
  deleteAccount: 1,
  leave: 1,
};
const steps = fc.array(
  fc.record({
    name: fc.constantFrom(
      ...Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name)),
    ),
    which: fc.nat(99),
    amount: fc.integer({ min: 500, max: 9000 }),
    count: fc.integer({ min: 1, max: 3 }),
    copies: fc.integer({ min: 1, max: 2 }),
  }),
  { minLength: 20, maxLength: 40 },
);

/** Takes each step on the real server and in the model, and compares the outcomes. */
function createSteps({ bar, guest, staff }, model, outcomesSeen) {
  const pick = (records, { which }) => records[which % records.length];

  /** Sends simultaneous copies of one request, as a client that retries may. */
  async function check({ name, copies }, due, send) {
    const key = randomUUID();
    const replies = await atOnce(copies, () => send({ key }));
    expect(replies.map(outcomeOf)).toEqual(Array(copies).fill(due));
    outcomesSeen.add(`${name} ${due}`);
    return due === 201 && replies[0].body;
  }

  const announce = (step, topUp, status) =>
    check(step, model.hear(topUp, status), () =>
      postEvent(stack, cardEvent(topUp.reference, status, topUp.amount)),
    );

  async function advance(step, order, count) {
    for (const status of ['accepted', 'preparing', 'served'].slice(0, count))
      await check(step, model.mark(order, status), () => markOrder(staff, order.real, status));
  }

  async function withdraw({ amount }) {
    const entry = {
      profileId: guest.id,
      type: 'withdrawal',
      amountMinor: -amount,
      providerRef: randomUUID(),
    };
    const outcome = await recordSupportEntry(stack.context, entry).then(
      () => 'recorded',
      ({ code }) => code,
    );
    expect(outcome).toBe(model.withdraw(amount));
  }

  const deleteAccount = ({ name }) =>
    check({ name, copies: 1 }, model.deleteAccount(), () => guest.delete('/me'));
  const onOneOf = (records, act) => (step) => records.length > 0 && act(step, pick(records, step));

  return {
    withdraw,
    deleteAccount,
    async startTopUp(step) {
      const started = await check(step, model.startTopUp(step.amount), (options) =>
        guest.post('/wallet/topups', { amountMinor: step.amount }, options),
      );
      if (started) model.topUps.at(-1).reference = started.transaction.providerRef;
    },
    async pay(step) {
      const [qty, tip] = [step.count, step.which];
      const request = bar.order([lineOf(bar.items.negroni, qty)], { tipMinor: tip });
      const real = await check(step, model.pay({ price: 1200, qty, tip }), (options) =>
        guest.post('/orders', request, options),
      );
      if (real) model.orders.at(-1).real = real;
    },
    webhook: onOneOf(model.topUps, (step, topUp) =>
      announce(step, topUp, step.count > 1 ? 'succeeded' : 'failed'),
    ),
    advance: onOneOf(model.orders, (step, order) => advance(step, order, step.count)),
    cancel: onOneOf(model.orders, (step, order) =>
      step.count > 1
        ? check(step, model.cancel(order, true), () =>
            guest.post(`/orders/${order.real.id}/cancel`),
          )
        : check(step, model.cancel(order, false), () => cancelAsStaff(staff, order.real)),
    ),
    refund: onOneOf(model.orders, (step, order) =>
      check(step, model.refundLine(order, step.count), (options) =>
        refundLine(staff, order.real, step.count, options),
      ),
    ),
    /** Clears every block and deletes the account, which chance alone would rarely manage. */
    async leave(step) {
      for (const topUp of model.topUps) await announce(step, topUp, 'failed');
      for (const order of model.orders) await advance(step, order, 3);
      if (model.balance > 0) await withdraw({ amount: model.balance });
      await deleteAccount(step);
    },
  };
}

async function expectBooksToMatch(model, bar) {
  const references = model.topUps.map(({ reference }) => reference);
  const topUps = await stack.sql(
    `select amount_minor as amount, status from wallet_transactions
     where provider_ref = any($1) order by array_position($1, provider_ref)`,
    [references],
  );
  const orders = await stack.sql(
    `select total_minor as total, refunded_minor as refunded, status from orders
     where venue_id = $1 order by created_at`,
    [bar.id],
  );
  expect(model).toMatchObject({ topUps, orders });

  const owed = model.topUps.filter(({ owedToCard }) => owedToCard);
  expect(await runAudit(stack.context)).toMatchObject(
    owed.map(({ reference }) => ({ message: expect.stringContaining(reference) })),
  );
  await stack.sql('update wallet_transactions set alert = null');
}

test('any mix of top-ups, webhooks, payments, refunds, withdrawals and deletions matches the model', async () => {
  const outcomesSeen = new Set();

  const matchesModel = fc.asyncProperty(fc.noBias(steps), async (story) => {
    const bar = await stack.venue();
    const [guest, staff] = await Promise.all([stack.guest(), stack.staff(bar)]);
    const model = createMoneyModel();
    const take = createSteps({ bar, guest, staff }, model, outcomesSeen);

    for (const step of story) {
      await take[step.name](step);
      if (!model.deleted) expect(await guest.balance()).toBe(model.balance);
    }
    await expectBooksToMatch(model, bar);
    if (model.topUps.some(({ owedToCard }) => owedToCard)) outcomesSeen.add('paid after deletion');
  });
  await fc.assert(matchesModel, { seed: 1, numRuns: 20, endOnFailure: true });

  // A change of seed or weights must not quietly stop reaching the hard cases.
  expect([...outcomesSeen]).toEqual(
    expect.arrayContaining([
      'pay 201',
      'pay low_balance',
      'cancel 200',
      'cancel status_conflict',
      'refund 201',
      'refund refund_refused',
      'deleteAccount deletion_blocked',
      'leave 204',
      'paid after deletion',
    ]),
  );
});
