import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { paymentSchema, type HyperswitchPayment } from './hyperswitch-payment';

const ATTEMPT_TIMEOUT_MS = 4_000;
const RETRY_GAPS_MS = [150, 450];

const errorSchema = z.object({ error: z.object({ code: z.string().regex(/^[A-Z]+_\d+$/) }) });

/** Holds no text from the reply, since that can quote the request. */
class HyperswitchError extends Error {
  constructor(
    /** Null when no answer came. */
    readonly status: number | null,
    readonly code: string | null,
  ) {
    super(
      status === null
        ? 'The card processor did not answer'
        : `The card processor answered ${status} (${code ?? 'unreadable reply'})`,
    );
  }

  /** HE_00 also comes with 422, when another request has locked the payment. */
  get isTemporary(): boolean {
    const { status, code } = this;
    return status === null || status >= 500 || status === 429 || code === 'HE_00';
  }
}

export function hasCode(error: unknown, code: string): boolean {
  return error instanceof HyperswitchError && error.code === code;
}

interface Call {
  path: string;
  /** Makes the call a POST. */
  body?: object;
  /** When to give up, on the clock of `performance.now()`. */
  deadline: number;
}

/** Every call names its payment, so repeating one can never charge twice. */
export function createHyperswitchApi(options: { apiUrl: string; apiKey: string }) {
  const baseUrl = options.apiUrl.replace(/\/+$/, '');

  async function exchange({ path, body, deadline }: Call) {
    const response = await fetch(baseUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: { 'api-key': options.apiKey, 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
      // Following a redirect would hand the API key to another host.
      redirect: 'manual',
      signal: AbortSignal.timeout(Math.min(ATTEMPT_TIMEOUT_MS, timeLeft(deadline))),
    });
    return { status: response.status, json: parseJson(await response.text()) };
  }

  async function attempt(call: Call): Promise<HyperswitchPayment | HyperswitchError> {
    const reply = await exchange(call).catch(() => null);
    if (!reply) return new HyperswitchError(null, null);
    const payment = reply.status === 200 ? paymentSchema.safeParse(reply.json).data : undefined;
    const code = errorSchema.safeParse(reply.json).data?.error.code;
    return payment ?? new HyperswitchError(reply.status, code ?? null);
  }

  return async function send(call: Call): Promise<HyperswitchPayment> {
    for (let retries = 0; ; retries++) {
      const result = await attempt(call);
      if (!(result instanceof HyperswitchError)) return result;
      const gap = RETRY_GAPS_MS[retries];
      if (!result.isTemporary || gap === undefined || gap >= timeLeft(call.deadline)) throw result;
      await sleep(gap);
    }
  };
}

function timeLeft(deadline: number): number {
  return Math.max(0, Math.ceil(deadline - performance.now()));
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
