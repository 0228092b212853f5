import type { Reply } from '@bluehour/core/api/routes';
import { DAY_MS } from '@bluehour/core/wall-time';
import { and, eq, inArray, lt, not } from 'drizzle-orm';
import type { Context } from '../context';
import { pageByTime, type PageStart, pageStartOf } from '../db/paging';
import { type Placeholders, prepared } from '../db/prepared';
import { notices } from '../db/schema';

const KEEP_MS = 30 * DAY_MS;
const PRUNE_BATCH = 10_000;
// The bell shows "99+" beyond this.
const MAX_UNREAD_COUNTED = 100;

const paging = pageByTime(notices, { by: 'createdAt', first: 'newest' });

const selectPage = prepared(
  'notices',
  (db, page: Placeholders<PageStart & { profileId: string }>) => {
    const { id, kind, subjectId, title, body, read, createdAt } = notices;
    return db
      .select({ id, kind, subjectId, title, body, read, createdAt })
      .from(notices)
      .where(and(eq(notices.profileId, page.profileId), paging.where(page)))
      .orderBy(...paging.orderBy)
      .limit(paging.limit);
  },
);

const selectUnread = prepared(
  'unread-notices',
  (db, { profileId }: Placeholders<{ profileId: string }>) =>
    db
      .select({ id: notices.id })
      .from(notices)
      .where(and(eq(notices.profileId, profileId), not(notices.read)))
      .orderBy(...paging.orderBy)
      .limit(MAX_UNREAD_COUNTED),
);

export async function listNotices(
  { db }: Context,
  profileId: string,
  cursor?: string,
): Promise<Reply<'GET /notices'>> {
  const [rows, unread] = await Promise.all([
    selectPage(db, { profileId, ...pageStartOf(cursor) }),
    selectUnread(db, { profileId }),
  ]);
  return {
    ...paging.toPage(rows, (row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    unread: unread.length,
  };
}

export async function markNoticesRead(
  { db }: Context,
  profileId: string,
  id?: string,
): Promise<void> {
  await db
    .update(notices)
    .set({ read: true })
    .where(
      and(
        eq(notices.profileId, profileId),
        eq(notices.read, false),
        id ? eq(notices.id, id) : undefined,
      ),
    );
}

export async function pruneNotices({ db, now }: Context): Promise<void> {
  const batch = db
    .select({ id: notices.id })
    .from(notices)
    .where(lt(notices.createdAt, new Date(now().getTime() - KEEP_MS)))
    .limit(PRUNE_BATCH);
  let deleted: number | null;
  do ({ rowCount: deleted } = await db.delete(notices).where(inArray(notices.id, batch)));
  while (deleted === PRUNE_BATCH);
}
