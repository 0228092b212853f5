import { expect, test } from 'vitest';
import { openDoor } from '../support/door';
import { uniqueEmail } from '../support/people';
import { atOnce, outcomeOf } from '../support/races';
import { visitProvider } from '../support/social';
import { stackForFile } from '../support/stack-for-file';

const stack = stackForFile();
const SHORT_LIVED = ['email_challenges', 'social_grants', 'table_code_misses'];
const KEPT_A_MONTH = ['sessions', 'notices'];

async function tablesWithRowsAfter(minutes) {
  stack.clock.advanceMinutes(minutes);
  await stack.runTask('prune');
  const filled = [];
  for (const table of [...SHORT_LIVED, ...KEPT_A_MONTH])
    if ((await stack.sql(`select from ${table}`)).length > 0) filled.push(table);
  return filled;
}

test('old codes, tokens and notices are pruned, each in its own time', async () => {
  const door = await openDoor(stack);
  await door.confirmed();
  await door.guest.post('/tables/resolve', { code: 'tbl:NOPE' });
  await stack.nobody.post('/auth/email/start', { email: uniqueEmail() });
  await visitProvider(stack, 'apple', { email: uniqueEmail() });

  expect(await tablesWithRowsAfter(0)).toEqual([...SHORT_LIVED, ...KEPT_A_MONTH]);
  expect(await tablesWithRowsAfter(60)).toEqual(KEPT_A_MONTH);
  expect(await tablesWithRowsAfter(30 * 24 * 60)).toEqual([]);
});

test('pruning lifts no sign-in limit that is still in force', async () => {
  const email = uniqueEmail();
  const start = () => stack.nobody.post('/auth/email/start', { email });
  await atOnce(5, start);

  // The limiter goes by the machine's clock, whatever the server's says.
  stack.clock.reset();
  await tablesWithRowsAfter(120);
  expect(outcomeOf(await start())).toBe('too_often');
});
