import type { ErrorCode } from '@bluehour/core/api/errors';

interface RefusalOptions extends ErrorOptions {
  details?: Record<string, unknown>;
}

/** An expected "no", with a message fit to show to whoever asked. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly details: Record<string, unknown> | undefined;

  constructor(code: ErrorCode, message: string, options?: RefusalOptions) {
    super(message, options);
    this.code = code;
    this.details = options?.details;
  }
}

/** Someone else's record gets the same answer as one that does not exist. */
export function found<Row>(row: Row | null | undefined, what: string): Row {
  if (!row) throw new Refusal('not_found', `${what} not found`);
  return row;
}

export function tooOften(what: string, waitMs: number): Refusal {
  const minutes = Math.ceil(waitMs / 60_000);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  return new Refusal('too_often', `Too many ${what}. Try again in ${wait}.`, {
    details: { retryAfterSeconds: Math.max(1, Math.ceil(waitMs / 1000)) },
  });
}
