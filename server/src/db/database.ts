import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { Refusal } from '../refusal';
import { brokeAConstraint } from './failures';

/** Something that runs statements: the pool, or one connection, perhaps inside a transaction. */
export type Executor = NodePgDatabase;
export type Database = Executor & { $client: pg.Pool };

export const CONNECT_TIMEOUT_MS = 5_000;
export const STATEMENT_TIMEOUT_MS = 10_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
// Closing the connection rolls back too, so a silent database is not waited for a second time.
const ROLLBACK = { text: 'rollback', query_timeout: 1_000 };

export function connectionTo(url: string): pg.ClientConfig {
  return {
    connectionString: url,
    application_name: 'bluehour',
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    // The system's own default is two hours.
    keepAliveInitialDelayMillis: 10_000,
  };
}

export function openPool(config: pg.PoolConfig, onLost: (error: Error) => void): pg.Pool {
  // Without both listeners, a dropped connection would end the process.
  return new pg.Pool(config)
    .on('error', () => {})
    .on('connect', (client) => client.on('error', onLost));
}

/** A borrower whose query timed out may hand the dead connection back, as the job queue does. */
function closeWhenHeldLong(pool: pg.Pool, limitMs: number): void {
  const takenAt = new WeakMap<pg.PoolClient, number>();
  pool.on('acquire', (client) => takenAt.set(client, performance.now()));
  pool.on('release', (_error, client) => {
    if (performance.now() - takenAt.get(client)! > limitMs) void client.end();
  });
}

interface DatabaseOptions {
  url: string;
  poolSize: number;
  statementTimeoutMs: number;
  log: Logger;
}

export function openDatabase({
  url,
  poolSize,
  statementTimeoutMs,
  log,
}: DatabaseOptions): Database {
  const pool = openPool(
    {
      ...connectionTo(url),
      max: poolSize,
      idleTimeoutMillis: 300_000,
      statement_timeout: statementTimeoutMs,
      // For a database that has gone silent and so cannot enforce its own timeout.
      query_timeout: statementTimeoutMs + 2_000,
      idle_in_transaction_session_timeout: statementTimeoutMs * 2,
      // The default page cost is a spinning disk's, and prefers scanning a table to ten look-ups.
      options: '-c jit=off -c random_page_cost=1.1 -c pg_trgm.word_similarity_threshold=0.4',
    },
    (err) => log.warn({ err }, 'Lost a database connection'),
  );
  closeWhenHeldLong(pool, statementTimeoutMs);
  return drizzle(pool, DRIZZLE_OPTIONS);
}

// One executor per connection, so that prepared statements are built once and stay on it.
const executors = new WeakMap<pg.PoolClient, Executor>();

async function borrowConnection(db: Database): Promise<[pg.PoolClient, Executor]> {
  const client = await db.$client.connect().catch(refuseAsUnavailable);
  if (!executors.has(client)) executors.set(client, drizzle(client, DRIZZLE_OPTIONS));
  return [client, executors.get(client)!];
}

/** For a statement that a constraint may well refuse. The pool would close its connection for that. */
export async function attemptWrite<Result>(
  db: Database,
  write: (connection: Executor) => Promise<Result>,
): Promise<Result> {
  const [client, connection] = await borrowConnection(db);
  let broken = false;
  try {
    return await write(connection);
  } catch (error) {
    broken = !brokeAConstraint(error);
    throw error;
  } finally {
    client.release(broken);
  }
}

/** Runs `work` in one transaction. It must use only the executor that it is given. */
export async function inTransaction<Result>(
  db: Database,
  work: (tx: Executor) => Promise<Result>,
): Promise<Result> {
  const [client, tx] = await borrowConnection(db);
  let broken = false;
  try {
    await client.query('begin').catch(refuseAsUnavailable);
    const result = await work(tx);
    await client.query('commit').catch(refuseAsUnavailable);
    return result;
  } catch (error) {
    await client.query({ ...ROLLBACK }).catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

export function databaseUnavailable(cause: unknown): Refusal {
  return new Refusal('unavailable', 'Bluehour is briefly unavailable. Try again.', { cause });
}

function refuseAsUnavailable(cause: unknown): never {
  throw databaseUnavailable(cause);
}
