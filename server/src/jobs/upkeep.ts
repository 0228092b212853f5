import { sql } from 'drizzle-orm';
import type { Context } from '../context';

/**
 * The queue would leave a killed worker's job locked for four hours. Every call that a queued job
 * makes times out within seconds, so one held for a minute has been abandoned. A scheduled job may
 * run longer, but has no attempt left and is not waited for: its next turn replaces it.
 */
export async function releaseAbandonedJobs({ db, log }: Context): Promise<void> {
  const { rowCount } = await db.execute(sql`
    select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs
    where locked_at < now() - interval '1 minute' and attempts < max_attempts`);
  if (rowCount) log.warn({ jobs: rowCount }, 'Released abandoned jobs');
}

/** The queue keeps a job that has used up its attempts for ever. A week is enough to look into it. */
export async function pruneFailedJobs({ db }: Context): Promise<void> {
  await db.execute(sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where attempts >= max_attempts and run_at < now() - interval '7 days'))`);
}
