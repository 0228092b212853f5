import { RETRY_PAUSE_MS } from '@/constants/timings';
import { failedWith, leavesOutcomeUnknown } from './api';

const GRACE_MS = 3_000;

/** Tries again after a failure that leaves the outcome unknown. `timeoutMs` is the longest that a try takes. */
export async function retryOnce<Result>(
  send: () => Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  const deadline = Date.now() + timeoutMs + GRACE_MS;
  try {
    return await send();
  } catch (firstFailure) {
    if (!leavesOutcomeUnknown(firstFailure)) throw firstFailure;
    await new Promise((resolve) => setTimeout(resolve, RETRY_PAUSE_MS));
    // A pocketed phone freezes timers, and a payment must not go out when it wakes hours later.
    if (Date.now() > deadline) throw firstFailure;
    return send().catch((failure: unknown) => {
      // Being turned away at the door says nothing of what became of the first try.
      throw failedWith(failure, 'too_often') ? firstFailure : failure;
    });
  }
}
