import { MINUTE_MS } from '@bluehour/core/wall-time';
import type { Context } from '@bluehour/server/context';

/** The context as it would have been at another time. */
export function at<Kind extends Context>(context: Kind, instantMs: number): Kind {
  return { ...context, now: () => new Date(instantMs) };
}

export function minutesAgo({ now }: Context, minutes: number): number {
  return now().getTime() - Math.round(minutes * MINUTE_MS);
}

export function daysAgo(context: Context, days: number): number {
  return minutesAgo(context, days * 24 * 60);
}
