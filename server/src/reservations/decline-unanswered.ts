import { and, lte, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { reservationAwaitsAnswer } from '../db/schema';
import { answerBy } from './answer-deadline';
import { NO_CHANGE_ASKED, updateDueBookings } from './update-booking';

const REASON = 'Not answered in time';

export function declineUnanswered(context: Context, scope?: SQL): Promise<void> {
  return updateDueBookings(
    context,
    and(scope, reservationAwaitsAnswer, lte(answerBy, context.now())),
    ({ status }) =>
      status === 'pending'
        ? { set: { status: 'declined', statusReason: REASON }, news: 'declined' }
        : { set: { ...NO_CHANGE_ASKED, changeRefusal: REASON }, news: 'change_declined' },
  );
}
