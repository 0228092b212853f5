import { NOTICE_KINDS } from '@bluehour/core/api/notices';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from './accounts';
import { instant, instantNow, primaryId } from './columns';

export const noticeKind = pgEnum('notice_kind', NOTICE_KINDS);

/** Both the list behind the bell and the outbox for push. */
export const notices = pgTable(
  'notices',
  {
    id: primaryId(),
    profileId: ownerId(),
    kind: noticeKind().notNull(),
    subjectId: uuid().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    read: boolean().notNull().default(false),
    /** When to try the push next. Null once there is nothing left to send. */
    pushDueAt: instant(),
    pushAttempts: integer().notNull().default(0),
    createdAt: instantNow(),
  },
  (t) => [
    index('notices_by_profile').on(t.profileId, t.createdAt, t.id),
    index('notices_to_push')
      .on(t.pushDueAt)
      .where(sql`${t.pushDueAt} is not null`),
  ],
);
