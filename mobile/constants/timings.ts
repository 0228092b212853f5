import { DAY_MS, HOUR_MS, MINUTE_MS } from '@bluehour/core/wall-time';

export const READ_TIMEOUT_MS = 6_000;
export const WRITE_TIMEOUT_MS = 12_000;
export const RETRY_PAUSE_MS = 400;

/** For whatever someone is waiting on. The socket only makes it quicker. */
export const LIVE_POLL_MS = 3_000;
export const SLOW_POLL_MS = 15_000;
export const CACHE_LIFE_MS = 14 * DAY_MS;
export const SEARCH_PAUSE_MS = 300;

export const TABLE_REMEMBERED_MS = 6 * HOUR_MS;
export const TABLE_TRUSTED_MS = HOUR_MS;
export const SLOW_ORDER_MS = 10 * MINUTE_MS;
export const LATE_ORDER_MS = 20 * MINUTE_MS;
