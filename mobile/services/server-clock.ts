// The Date header has whole seconds and takes time to arrive, so a smaller gap means nothing.
const TOLERANCE_MS = 5_000;

let skewMs = 0;

export function noteServerTime(serverMs: number): void {
  const gapMs = serverMs - Date.now();
  if (!Number.isNaN(gapMs)) skewMs = Math.abs(gapMs) > TOLERANCE_MS ? gapMs : 0;
}

/** The server's clock decides, so waiting times stay right on a phone whose own is wrong. */
export function serverNow(): number {
  return Date.now() + skewMs;
}
