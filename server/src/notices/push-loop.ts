import { setTimeout as sleep } from 'node:timers/promises';
import type { PushSender } from '../adapters/push/push-sender';
import type { Context } from '../context';
import { pushDueNotices } from './push-notices';

const IDLE_MS = 2_000;

export interface PushLoop {
  wake(): void;
  stop(): Promise<void>;
}

/** Empties the outbox whenever something changes, and every so often for the retries. */
export function startPushLoop(context: Context, sender: PushSender): PushLoop {
  let stopped = false;
  let rest = new AbortController();

  async function run(): Promise<void> {
    while (!stopped) {
      rest = new AbortController();
      const more = await pushDueNotices(context, sender).catch((err: unknown) => {
        context.log.warn({ err }, 'Could not work through the push outbox');
      });
      if (!more) await sleep(IDLE_MS, undefined, { signal: rest.signal }).catch(() => {});
    }
  }

  const running = run();
  return {
    wake: () => rest.abort(),
    stop() {
      stopped = true;
      rest.abort();
      return running;
    },
  };
}
