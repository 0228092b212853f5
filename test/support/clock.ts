/** The server's clock. It keeps ticking from wherever it is set, so rows keep their order. */
export function createClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set: (time) => void (offsetMs = new Date(time).getTime() - Date.now()),
    advanceMinutes: (minutes) => void (offsetMs += minutes * 60_000),
    reset: () => void (offsetMs = 0),
  };
}
