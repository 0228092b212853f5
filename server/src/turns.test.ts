import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createTurns } from './turns';

test('work waits for its own key alone, and goes ahead after a failure', async () => {
  const inTurn = createTurns();
  const done = [];

  const outcomes = await Promise.allSettled([
    inTurn('a', async () => {
      await setImmediate();
      done.push('slow');
      throw new Error('It failed');
    }),
    inTurn('a', async () => done.push('same key')),
    inTurn('b', async () => done.push('other key')),
  ]);

  expect(done).toEqual(['other key', 'slow', 'same key']);
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled', 'fulfilled']);
});
