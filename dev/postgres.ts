import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import pg from 'pg';
import { SetupError } from './setup-error';

const DEFAULT_URL = 'postgres://postgres:postgres@localhost:5432/bluehour_dev';

/** From the environment or `.env`. Tests and benchmarks use its server, but databases of their own. */
function devDatabaseUrl(): string {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env.DATABASE_URL || DEFAULT_URL;
}

function urlOf(database: string): string {
  const url = new URL(devDatabaseUrl());
  url.pathname = `/${database}`;
  return url.href;
}

function explain(error: unknown): never {
  const { host, username } = new URL(devDatabaseUrl());
  const orSet = 'or set DATABASE_URL (see the README).';
  if (!(error instanceof pg.DatabaseError)) {
    const hint = /password/i.test(String(error))
      ? 'wants a password. Put it in DATABASE_URL.'
      : `does not answer. Start it, ${orSet}`;
    throw new SetupError(`PostgreSQL at ${host} ${hint}`);
  }
  if (error.code?.startsWith('28'))
    throw new SetupError(
      `PostgreSQL refused the login "${username}". Create it with that password, ${orSet}`,
    );
  if (error.code === '42501')
    throw new SetupError(
      `"${username}" may not create databases. Run ALTER ROLE "${username}" CREATEDB, ${orSet}`,
    );
  throw error;
}

async function administer(statement: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: urlOf('postgres'),
    connectionTimeoutMillis: 5_000,
  });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    return explain(error);
  } finally {
    await client.end();
  }
}

async function createDatabase(name: string): Promise<void> {
  // A cluster's default encoding may be SQL_ASCII.
  await administer(
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  );
}

export async function ensureDevDatabase(): Promise<string> {
  const name = decodeURIComponent(new URL(devDatabaseUrl()).pathname.slice(1));
  const { rowCount } = await administer('select from pg_database where datname = $1', [name]);
  if (!rowCount) await createDatabase(name);
  return devDatabaseUrl();
}

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createThrowawayDatabase(purpose: string): Promise<ThrowawayDatabase> {
  const name = `bluehour_${purpose}_${randomBytes(5).toString('hex')}`;
  await createDatabase(name);
  return {
    url: urlOf(name),
    async drop() {
      await administer(`drop database if exists ${name} with (force)`);
    },
  };
}
