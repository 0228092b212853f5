import { randomUUID } from 'node:crypto';
import { BoundedMap } from '../bounded';
import { MERCHANT, sign } from './merchant';

/** The HTTP status that a first attempt got. Null when it got none, or nothing was sent. */
export type WebhookAnswer = number | null;

export interface WebhookControls {
  /** Whole URLs. Attempts take them in turn, as a load balancer would. */
  targets: string[];
  /** Keeps new events back until `release` or `drop`. */
  hold(): void;
  /** Ends the hold and sends what was kept back, one after another. */
  release(order?: 'oldest-first' | 'newest-first'): Promise<WebhookAnswer[]>;
  /** Ends the hold and loses what was kept back. `repeat` can still resend it. */
  drop(): void;
  /** Sends a payment's latest event again, byte for byte. */
  repeat(reference: string): Promise<WebhookAnswer>;
}

export type Announce = (reference: string, type: string, content: object) => Promise<WebhookAnswer>;

const TIMEOUT_MS = 10_000;
// Sixteen retries, as Hyperswitch makes, but over a minute rather than a day.
const RETRY_GAPS_MS = [
  100,
  200,
  400,
  ...Array(5).fill(1_000),
  ...Array(5).fill(3_000),
  ...Array(3).fill(15_000),
];

export function createWebhooks(target: string, now: () => Date) {
  const eventsByPayment = new BoundedMap<{ type: string; body: string }[]>(50_000);
  const stopping = new AbortController();
  let held: string[] | null = null;
  let attempts = 0;

  async function post(body: string): Promise<number> {
    const response = await fetch(controls.targets[attempts++ % controls.targets.length] ?? '', {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'user-agent': 'Hyperswitch-Backend-Server',
        'x-webhook-signature-512': sign(body),
      },
      body,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.arrayBuffer();
    return response.status;
  }

  async function deliver(body: string, retries = 0): Promise<WebhookAnswer> {
    if (stopping.signal.aborted) return null;
    const status = await post(body).catch(() => null);
    const delivered = status !== null && status >= 200 && status < 300;
    if (!delivered && retries < RETRY_GAPS_MS.length) {
      setTimeout(() => void deliver(body, retries + 1), RETRY_GAPS_MS[retries]).unref();
    }
    return status;
  }

  const announce: Announce = async (reference, type, content) => {
    const events = eventsByPayment.get(reference) ?? [];
    // Hyperswitch makes one event per payment and type.
    if (events.some((event) => event.type === type)) return null;
    const body = JSON.stringify({
      merchant_id: MERCHANT.id,
      event_id: `evt_${randomUUID()}`,
      event_type: type,
      content,
      timestamp: now(),
      processor_merchant_id: null,
    });
    eventsByPayment.set(reference, [...events, { type, body }]);
    if (!held) return deliver(body);
    held.push(body);
    return null;
  };

  const controls: WebhookControls = {
    targets: [target],
    hold() {
      held ??= [];
    },
    async release(order = 'oldest-first') {
      const bodies = held ?? [];
      held = null;
      if (order === 'newest-first') bodies.reverse();
      const answers = [];
      for (const body of bodies) answers.push(await deliver(body));
      return answers;
    },
    drop() {
      held = null;
    },
    async repeat(reference) {
      const latest = eventsByPayment.get(reference)?.at(-1);
      if (!latest) throw new Error(`Payment ${reference} has no event to repeat`);
      return deliver(latest.body);
    },
  };

  return { controls, announce, stop: () => stopping.abort() };
}
