import { sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Announcement } from '../context';
import type { Database } from '../db/database';

/** The menu trigger in the migrations notifies on this channel too. */
export const ANNOUNCEMENT_CHANNEL = 'bluehour_announcements';

const GATHER_MS = 20;
// PostgreSQL takes at most 8,000 bytes in one notification.
const MAX_PER_NOTIFICATION = 40;

export interface Announcer {
  announce(announcement: Announcement): void;
  flush(): Promise<void>;
}

/** Tells every server process what changed. Batched, since NOTIFY serialises the commits that hold it. */
export function createAnnouncer(db: Database, log: Logger): Announcer {
  const waiting: Announcement[] = [];

  async function flush(): Promise<void> {
    while (waiting.length > 0) {
      const payload = JSON.stringify(waiting.splice(0, MAX_PER_NOTIFICATION));
      await db
        .execute(sql`select pg_notify(${ANNOUNCEMENT_CHANNEL}, ${payload})`)
        .catch((err: unknown) =>
          log.warn({ err }, 'Could not announce changes; polling will find them'),
        );
    }
  }

  return {
    flush,
    announce(announcement) {
      if (waiting.push(announcement) === 1) setTimeout(flush, GATHER_MS);
    },
  };
}
