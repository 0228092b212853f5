import type { NoticeKind } from '@bluehour/core/api/notices';
import { and, eq, inArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { notices, profiles } from '../db/schema';

// A notice is written in the transaction that makes its change, and pushed after the commit.
// Those for staff never name the guest, so that deleting an account leaves nothing in them.

export interface NewNotice {
  kind: NoticeKind;
  subjectId: string | SQLWrapper;
  title: string | SQLWrapper;
  body: string | SQLWrapper;
  createdAt: Date | SQLWrapper;
}

function worksAt(venueId: string | SQLWrapper): SQL {
  return sql`${profiles.role} = 'staff' and ${profiles.staffVenueId} = ${venueId}`;
}

function insertFor(tx: Executor, readers: SQL, notice: NewNotice) {
  const createdAt = sql`${notice.createdAt}::timestamptz`;
  return tx.insert(notices).select(
    tx
      .select({
        id: sql`gen_random_uuid()`.as('id'),
        profileId: profiles.id,
        kind: sql`${notice.kind}::notice_kind`.as('kind'),
        subjectId: sql`${notice.subjectId}::uuid`.as('subject_id'),
        title: sql`${notice.title}::text`.as('title'),
        body: sql`${notice.body}::text`.as('body'),
        read: sql`false`.as('read'),
        pushDueAt: sql`case when ${profiles.pushToken} is not null then ${createdAt} end`.as(
          'push_due_at',
        ),
        pushAttempts: sql`0`.as('push_attempts'),
        createdAt: createdAt.as('created_at'),
      })
      .from(profiles)
      .where(readers)
      // Skips a reader whose account is being deleted, rather than failing the change.
      .for('key share'),
  );
}

export async function notifyGuest(
  tx: Executor,
  profileId: string | null,
  notice: NewNotice,
): Promise<void> {
  if (profileId) await insertFor(tx, eq(profiles.id, profileId), notice);
}

/** Await it, or make it part of a larger statement. */
export function notifyStaff(tx: Executor, venueId: string | SQLWrapper, notice: NewNotice) {
  return insertFor(tx, worksAt(venueId), notice);
}

/** Once someone has dealt with it, a notice stops counting on every colleague's bell. */
export async function markHandledByStaff(
  tx: Executor,
  venueId: string,
  { subjectId, createdAt }: { subjectId: string; createdAt: Date },
): Promise<void> {
  const staff = tx.select({ id: profiles.id }).from(profiles).where(worksAt(venueId));
  await tx
    .update(notices)
    .set({ read: true })
    .where(
      and(
        inArray(notices.profileId, staff),
        eq(notices.createdAt, createdAt),
        eq(notices.subjectId, subjectId),
      ),
    );
}
