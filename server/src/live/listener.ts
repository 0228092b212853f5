import pg from 'pg';
import type { Logger } from 'pino';
import type { Announcement } from '../context';
import { CONNECT_TIMEOUT_MS, connectionTo } from '../db/database';
import { ANNOUNCEMENT_CHANNEL } from './announcer';

const RECONNECT_MS = 1_000;
const HEARTBEAT_MS = 5_000;

/** Hears every process's announcements on a connection of its own, which it reopens when lost. */
export async function listenForAnnouncements(
  connectionString: string,
  log: Logger,
  onAnnouncements: (announcements: Announcement[]) => void,
): Promise<{ stop(): Promise<void> }> {
  let client: pg.Client;
  let stopped = false;

  async function connect(): Promise<void> {
    if (stopped) return;
    const attempt = new pg.Client({
      ...connectionTo(connectionString),
      query_timeout: CONNECT_TIMEOUT_MS,
    });
    client = attempt;
    const giveUp = (err: unknown): void => {
      log.warn({ err }, 'Lost the connection for live changes');
      void attempt.end();
    };
    attempt.on('error', giveUp);
    // A connection that only listens cannot tell a quiet night from a database that has vanished.
    const heartbeat = setInterval(() => attempt.query('select').catch(giveUp), HEARTBEAT_MS);
    attempt.once('end', () => {
      clearInterval(heartbeat);
      setTimeout(connect, RECONNECT_MS).unref();
    });
    attempt.on('notification', ({ payload }) => {
      try {
        onAnnouncements(JSON.parse(payload ?? '') as Announcement[]);
      } catch (err) {
        log.warn({ err }, 'Ignored an unreadable announcement');
      }
    });
    await attempt
      .connect()
      .then(() => attempt.query(`listen ${ANNOUNCEMENT_CHANNEL}`))
      .catch(giveUp);
  }

  await connect();
  return {
    async stop() {
      stopped = true;
      await client.end();
    },
  };
}
