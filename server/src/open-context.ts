import { describeCurrency } from '@bluehour/core/money';
import type { Logger } from 'pino';
import type { Context } from './context';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { wallets } from './db/schema';
import { createAnnouncer } from './live/announcer';
import { SettingsError } from './settings';

interface ContextOptions {
  log: Logger;
  now?: () => Date;
  poolSize: number;
  statementTimeoutMs: number;
}

export interface OpenContext extends Context {
  close(): Promise<void>;
}

/** Migrates the database and connects to it. */
export async function openContext(
  settings: { DATABASE_URL: string; CURRENCY: string },
  { log, now = () => new Date(), ...pool }: ContextOptions,
): Promise<OpenContext> {
  await migrateDatabase(settings.DATABASE_URL);
  const db = openDatabase({ url: settings.DATABASE_URL, log, ...pool });
  const { announce, flush } = createAnnouncer(db, log);
  const close = async (): Promise<void> => {
    await flush();
    await db.$client.end();
  };

  // Another currency would silently change the worth of every balance and price.
  const [wallet] = await db.select({ currency: wallets.currency }).from(wallets).limit(1);
  if (wallet && wallet.currency !== settings.CURRENCY) {
    await close();
    throw new SettingsError(
      `CURRENCY is ${settings.CURRENCY}, but this database holds ${wallet.currency}`,
    );
  }
  return { db, log, now, announce, close, currency: describeCurrency(settings.CURRENCY) };
}
