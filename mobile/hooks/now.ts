import { useSyncExternalStore } from 'react';
import { serverNow } from '@/services/server-clock';

const STEP_MS = 10_000;

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, 2_000);
  return () => clearInterval(timer);
}

/** The time in steps, by the server's clock unless another is given, for whatever counts minutes. */
export function useNow(clock: () => number = serverNow): number {
  return useSyncExternalStore(subscribe, () => Math.floor(clock() / STEP_MS) * STEP_MS);
}
