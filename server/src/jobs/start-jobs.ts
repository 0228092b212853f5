import { setTimeout as sleep } from 'node:timers/promises';
import type { Pool } from 'pg';
import type { ServerContext } from '../context';
import { openDatabase, STATEMENT_TIMEOUT_MS } from '../db/database';
import { runJobs } from './run-jobs';
import { releaseAbandonedJobs } from './upkeep';

const RESTART_MS = 2_000;
const RELEASE_EVERY_MS = 10_000;
// Enough for a job under way. After an outage the runner itself may be asleep for minutes.
const STOP_LIMIT_MS = 15_000;

/** Ending a pool drops the statements in its queue, and the last job's outcome may be among them. */
async function endAfterQueue(pool: Pool): Promise<void> {
  await pool.query('select').catch(() => {});
  await pool.end();
}

/** Every process runs this. The queue is in PostgreSQL, which hands each job to one of them. */
export function startJobs(context: ServerContext): { stop(): Promise<void> } {
  const { log, settings } = context;
  // The queue keeps one connection to listen on, which must not come out of the requests' pool.
  const { $client: pool } = openDatabase({
    url: settings.DATABASE_URL,
    poolSize: 2,
    statementTimeoutMs: STATEMENT_TIMEOUT_MS,
    log,
  });
  const stopping = new AbortController();
  const { signal } = stopping;

  async function repeat(work: () => Promise<void>, pauseMs: number): Promise<void> {
    while (!signal.aborted) {
      await work().catch((err: unknown) => log.warn({ err }, 'Could not reach the job queue'));
      await sleep(pauseMs, undefined, { signal }).catch(() => {});
    }
  }

  const finished = Promise.all([
    repeat(() => runJobs(context, pool, signal), RESTART_MS),
    repeat(() => releaseAbandonedJobs(context), RELEASE_EVERY_MS),
  ]).then(() => endAfterQueue(pool));

  return {
    async stop() {
      stopping.abort();
      await Promise.race([finished, sleep(STOP_LIMIT_MS, undefined, { ref: false })]);
    },
  };
}
