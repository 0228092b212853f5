export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** Wall times such as ["18:00", "02:00"]. A close at or before the open is on the next day. */
export type HoursPair = [open: string, close: string];
export type DayHours = HoursPair | HoursPair[];

/** A missing day is closed. No days at all means that the hours are not listed. */
export type OpeningHours = Partial<Record<Weekday, DayHours>>;

/** Hours that replace the weekly ones on single nights, by date. An empty list is a closed date. */
export type SpecialHours = Record<string, DayHours>;

export function pairsOf(hours: DayHours | undefined): HoursPair[] {
  return typeof hours?.[0] === 'string' ? [hours as HoursPair] : ((hours ?? []) as HoursPair[]);
}
