import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { Refusal } from '../refusal';
import type { Executor } from './database';

/** Stored with a request's effect, so that a repeat finds the first result. */
export interface RequestStamp {
  idempotencyKey: string;
  requestHash: string;
}

export function stampRequest(idempotencyKey: string, request: unknown): RequestStamp {
  return { idempotencyKey, requestHash: hash('sha256', JSON.stringify(request), 'base64url') };
}

/** Refuses a key that comes back with another request. `details` names the record that holds it. */
export function assertSameRequest(
  earlier: { requestHash: string | null },
  stamp: RequestStamp,
  details: Record<string, string>,
): void {
  if (earlier.requestHash !== stamp.requestHash) {
    throw new Refusal('key_reused', 'An earlier request with this key has already gone through', {
      details,
    });
  }
}

/** Makes simultaneous uses of one key wait for each other, where no row lock already does. */
export async function takeTurnsByKey(
  tx: Executor,
  profileId: string,
  stamp: RequestStamp,
): Promise<void> {
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtext(${profileId}), hashtext(${stamp.idempotencyKey}))`,
  );
}
