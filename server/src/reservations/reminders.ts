import { BOOKING_RULES } from '@bluehour/core/limits';
import { MINUTE_MS } from '@bluehour/core/wall-time';
import { and, between, eq, isNull } from 'drizzle-orm';
import type { Context } from '../context';
import { reservations } from '../db/schema';
import { updateDueBookings } from './update-booking';

const reminderHorizon = (now: Date): Date =>
  new Date(now.getTime() + BOOKING_RULES.reminderMinutes * MINUTE_MS);

/** A confirmation that comes within the last two hours is its own reminder. */
export function reminderStateFor(
  { startsAt }: { startsAt: Date },
  now: Date,
): { remindedAt: Date | null } {
  return { remindedAt: startsAt <= reminderHorizon(now) ? now : null };
}

export function sendReminders(context: Context): Promise<void> {
  const now = context.now();
  const due = and(
    eq(reservations.status, 'confirmed'),
    isNull(reservations.remindedAt),
    between(reservations.startsAt, now, reminderHorizon(now)),
  );
  return updateDueBookings(context, due, () => ({ set: { remindedAt: now }, news: 'reminder' }));
}
