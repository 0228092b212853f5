import { HOUR_MS } from '@bluehour/core/wall-time';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { forgetPushToken } from '../accounts/push-token';
import type { PushSender } from '../adapters/push/push-sender';
import type { Context } from '../context';
import { type Placeholders, prepared } from '../db/prepared';
import { notices, profiles } from '../db/schema';
import { createTurns } from '../turns';

const BATCH = 50;
const FIRST_RETRY_SECONDS = 10;
// By then the drink has been drunk. The notice is still behind the bell.
const GIVE_UP_MS = HOUR_MS;

/** Claiming sets the next try, so a process that dies mid-send loses nothing. */
const claimDueNotices = prepared('claim-notices', (db, { now }: Placeholders<{ now: Date }>) => {
  const due = db
    .select({ id: notices.id })
    .from(notices)
    .where(lte(notices.pushDueAt, now))
    .orderBy(notices.pushDueAt)
    .limit(BATCH)
    .for('update', { skipLocked: true });
  return db
    .update(notices)
    .set({
      pushAttempts: sql`${notices.pushAttempts} + 1`,
      pushDueAt: sql`${now}::timestamptz + make_interval(secs => ${FIRST_RETRY_SECONDS} * 2 ^ ${notices.pushAttempts})`,
    })
    .from(profiles)
    .where(and(sql`${notices.id} = any(array(${due}))`, eq(profiles.id, notices.profileId)))
    .returning({
      id: notices.id,
      kind: notices.kind,
      subjectId: notices.subjectId,
      title: notices.title,
      body: notices.body,
      createdAt: notices.createdAt,
      token: profiles.pushToken,
      platform: profiles.pushPlatform,
      // A retry must not put "accepted" on the phone after "served".
      outdated: sql<boolean>`${notices.pushAttempts} > 1 and exists (select from ${notices} later
        where later.profile_id = ${profiles}.id and later.subject_id = ${notices}.subject_id and later.created_at > ${notices}.created_at)`,
    });
});

type ClaimedNotice = Awaited<ReturnType<typeof claimDueNotices>>[number];

/** True when there is nothing more to do for this notice. */
async function push(context: Context, sender: PushSender, notice: ClaimedNotice): Promise<boolean> {
  const { id, token, platform, title, body } = notice;
  const tooOld = context.now().getTime() - notice.createdAt.getTime() > GIVE_UP_MS;
  if (!token || !platform || tooOld || notice.outdated) return true;

  const outcome = await sender.send({
    id,
    token,
    platform,
    title,
    body,
    subject: { kind: notice.kind, id: notice.subjectId },
  });
  if (outcome === 'token_gone') await forgetPushToken(context.db, token);
  else if (outcome !== 'sent')
    context.log.warn({ noticeId: id, outcome }, 'A push was not delivered');
  return outcome !== 'retry';
}

/** Sends one batch from the outbox. True when more may be waiting. */
export async function pushDueNotices(context: Context, sender: PushSender): Promise<boolean> {
  const claimed = await claimDueNotices(context.db, { now: context.now() });
  claimed.sort((a, b) => a.createdAt.getTime() - b.createdAt.getTime());

  // One subject's notices reach a phone in order; all others go side by side.
  const finished: string[] = [];
  const inTurn = createTurns();
  await Promise.all(
    claimed.map((notice) =>
      inTurn(`${notice.token} ${notice.subjectId}`, async () => {
        if (await push(context, sender, notice)) finished.push(notice.id);
      }),
    ),
  );

  if (finished.length > 0)
    await context.db.update(notices).set({ pushDueAt: null }).where(inArray(notices.id, finished));
  return claimed.length === BATCH;
}
