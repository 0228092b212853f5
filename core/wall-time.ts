// The API writes a venue's times with the venue's offset. These read the wall time straight from
// that text, so neither the phone's zone nor its zone data can shift it.

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface WallDate {
  weekday: string;
  /** 0 for Monday. */
  weekdayIndex: number;
  day: number;
  month: string;
  year: number;
}

/** Takes a date ("2027-01-15") or a whole time. */
export function wallDateOf(text: string): WallDate {
  const date = new Date(text.slice(0, 10));
  return {
    weekday: WEEKDAY_NAMES[date.getUTCDay()]!,
    weekdayIndex: (date.getUTCDay() + 6) % 7,
    day: date.getUTCDate(),
    month: MONTH_NAMES[date.getUTCMonth()]!,
    year: date.getUTCFullYear(),
  };
}

/** "20:00" */
export function wallClock(time: string): string {
  return time.slice(11, 16);
}

/** "Fri 15 Jan" */
export function wallDay(text: string): string {
  const { weekday, day, month } = wallDateOf(text);
  return `${weekday.slice(0, 3)} ${day} ${month.slice(0, 3)}`;
}

/** "Fri 15 Jan, 20:00" */
export function wallDayAndClock(time: string): string {
  return `${wallDay(time)}, ${wallClock(time)}`;
}

export function shiftDate(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}
