import type { Reply } from '@bluehour/core/api/routes';
import { DAY_MS } from '@bluehour/core/wall-time';
import { and, eq, inArray, lt } from 'drizzle-orm';
import type { Context } from '../context';
import { pageByTime } from '../db/paging';
import { notices } from '../db/schema';

const KEEP_MS = 30 * DAY_MS;
const PRUNE_BATCH = 10_000;
// The bell shows "99+" beyond this.
const MAX_UNREAD_COUNTED = 100;

export async function listNotices(
  { db }: Context,
  profileId: string,
  cursor?: string,
): Promise<Reply<'GET /notices'>> {
  const { id, kind, subjectId, title, body, read, createdAt } = notices;
  const own = eq(notices.profileId, profileId);
  const paging = pageByTime(notices, { by: 'createdAt', first: 'newest', cursor });
  const [rows, unread] = await Promise.all([
    db
      .select({ id, kind, subjectId, title, body, read, createdAt })
      .from(notices)
      .where(and(own, paging.where))
      .orderBy(...paging.orderBy)
      .limit(paging.limit),
    db
      .select({ id })
      .from(notices)
      .where(and(own, eq(read, false)))
      .orderBy(...paging.orderBy)
      .limit(MAX_UNREAD_COUNTED),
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
