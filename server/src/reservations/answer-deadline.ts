import { BOOKING_RULES } from '@bluehour/core/limits';
import { type SQL, sql } from 'drizzle-orm';
import { reservations } from '../db/schema';

const answerTime = sql.raw(`interval '${BOOKING_RULES.answerMinutes} minutes'`);

/** When a request, or a change to a confirmed booking, lapses. Null when nothing awaits an answer. */
export const answerBy: SQL<Date | null> = sql`case
  when ${reservations.status} = 'pending' then least(${reservations.createdAt} + ${answerTime}, ${reservations.startsAt})
  when ${reservations.status} = 'confirmed' then least(${reservations.changeAskedAt} + ${answerTime}, ${reservations.changeStartsAt})
end`.mapWith(reservations.startsAt);
