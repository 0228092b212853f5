import { revokeSocialToken } from '../accounts/identities';
import { pruneCodes } from '../accounts/prune-codes';
import { pruneSessions } from '../accounts/sessions';
import type { ServerContext } from '../context';
import type { QueuedJobs } from '../db/job-queue';
import { discardAvatar } from '../media/avatars';
import { pruneTableCodeMisses } from '../menus/table-code-misses';
import { pruneNotices } from '../notices/inbox';
import { sendBookingMail } from '../reservations/booking-mail';
import { declineUnanswered } from '../reservations/decline-unanswered';
import { sendReminders } from '../reservations/reminders';
import { refreshTrending } from '../venues/trending';
import { sweepTopUps } from '../wallet/sweep-top-ups';
import { pruneFailedJobs } from './upkeep';

interface ScheduledTask {
  cron: string;
  run(context: ServerContext): Promise<void>;
}

const PRUNERS = [pruneCodes, pruneSessions, pruneTableCodeMisses, pruneNotices, pruneFailedJobs];

export const SCHEDULED_TASKS = {
  'decline-unanswered': { cron: '* * * * *', run: declineUnanswered },
  'send-reminders': { cron: '* * * * *', run: sendReminders },
  'sweep-top-ups': { cron: '*/5 * * * *', run: sweepTopUps },
  'refresh-trending': { cron: '*/15 * * * *', run: refreshTrending },
  prune: {
    cron: '7 * * * *',
    async run(context) {
      for (const prune of PRUNERS) await prune(context);
    },
  },
} satisfies Record<string, ScheduledTask>;

export const QUEUED_TASKS: {
  [Name in keyof QueuedJobs]: (context: ServerContext, payload: QueuedJobs[Name]) => Promise<void>;
} = {
  'send-booking-mail': sendBookingMail,
  'discard-avatar': ({ media }, { key }) => discardAvatar(media, key),
  'revoke-social-token': revokeSocialToken,
};
