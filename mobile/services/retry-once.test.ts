import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ApiFailure } from './api';
import { retryOnce } from './retry-once';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function run(failures, { asleepMs = 0 } = {}) {
  const send = vi.fn(async () => 'done');
  for (const code of failures) send.mockRejectedValueOnce(new ApiFailure(code, code));
  const outcome = retryOnce(send, 12_000).catch((failure) => failure.code);
  vi.setSystemTime(Date.now() + asleepMs);
  await vi.runAllTimersAsync();
  return [await outcome, send.mock.calls.length];
}

test.each([
  [['unreachable'], 'done', 2],
  [['unavailable', 'unreachable'], 'unreachable', 2],
  [['low_balance'], 'low_balance', 1],
  [['unreachable', 'too_often'], 'unreachable', 2],
])('%j ends as %s after %i tries', async (failures, outcome, tries) => {
  expect(await run(failures)).toEqual([outcome, tries]);
});

test('nothing is sent again by a phone that wakes up much later', async () => {
  expect(await run(['unreachable'], { asleepMs: 7_200_000 })).toEqual(['unreachable', 1]);
});
