import { sql } from 'drizzle-orm';
import type { Executor } from './database';

/** Payloads hold ids, never personal data, since a job may outlive the account. */
export interface QueuedJobs {
  'send-booking-mail': { reservationId: string; news: MailedNews };
  'discard-avatar': { key: string };
  'revoke-social-token': { issuer: string; sealedRefreshToken: string };
}

export type MailedNews =
  'confirmed' | 'declined' | 'cancelled' | 'change_confirmed' | 'change_declined';

/** Queues work that runs, with retries, only if the caller's transaction commits. */
export async function enqueueJob<Name extends keyof QueuedJobs>(
  tx: Executor,
  name: Name,
  payload: QueuedJobs[Name],
): Promise<void> {
  await tx.execute(sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json)`);
}
