import { expect } from 'vitest';

export const atOnce = (count, start) =>
  Promise.all(Array.from({ length: count }, (_, index) => start(index)));

/** An error's code, or the status of a success. */
export const outcomeOf = ({ status, body }) => (status >= 400 ? body.code : status);

/** How often each outcome came, such as `{ 201: 2, low_balance: 48 }`. */
export function tally(replies) {
  const counts = {};
  for (const outcome of replies.map(outcomeOf)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

/**
 * Forces one order on a race. It holds the lock that `lockSql` takes, starts each call once the one
 * before is waiting in the database, then lets them all go.
 */
export async function queueBehindLock(stack, [lockSql, ...values], calls) {
  const holder = await stack.context.db.$client.connect();
  const waiting = () =>
    stack.sql(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
  const started = [];
  try {
    await holder.query('begin');
    await holder.query(lockSql, values);
    for (const call of calls) {
      started.push(call());
      await expect
        .poll(async () => (await waiting()).length, { interval: 10 })
        .toBeGreaterThanOrEqual(started.length);
    }
  } finally {
    await holder.query('rollback');
    holder.release();
  }
  return Promise.all(started);
}

export const walletLock = (person) => [
  'select from wallets where profile_id = $1 for no key update',
  person.id,
];
