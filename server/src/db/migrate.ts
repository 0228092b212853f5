import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';
import { MIGRATIONS_FOLDER } from '../paths';
import { connectionTo, openPool } from './database';

/** Brings the database up to date. Processes that start together take turns. */
export async function migrateDatabase(connectionString: string): Promise<void> {
  // No statement timeout, since a migration may rightly take long. The statement under way reports
  // a lost connection.
  const pgPool = openPool(connectionTo(connectionString), () => {});
  const client = await pgPool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('bluehour migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
    await runMigrations({ pgPool, logger: new WorkerLogger(() => () => {}) });
  } finally {
    client.release();
    await pgPool.end();
  }
}
