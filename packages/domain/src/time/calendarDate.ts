import {DAY_MS} from './durations';

// These functions compute in UTC. Those of date-fns use the phone's timezone.

/** A date without a time or a timezone, as `YYYY-MM-DD`. */
export type CalendarDate = string;

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Adds `monthCount` months, clamping the day to the end of a shorter month. */
export function addMonths(
  date: CalendarDate,
  monthCount: number,
): CalendarDate {
  const [year, month, day] = date.split('-').map(Number);
  const sameDayMs = Date.UTC(year, month - 1 + monthCount, day);
  const lastDayMs = Date.UTC(year, month + monthCount, 0);
  return new Date(Math.min(sameDayMs, lastDayMs)).toISOString().slice(0, 10);
}

/** Returns the days from `from` to `to`, negative if `to` is earlier. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Returns every date from `from` to `to`, inclusive. */
export function listDates(
  from: CalendarDate,
  to: CalendarDate,
): CalendarDate[] {
  return Array.from({length: countDaysBetween(from, to) + 1}, (_, index) =>
    addDays(from, index),
  );
}

/** Returns the week that contains `date`. `firstWeekday` is 0 for Sunday. */
export function listWeekDates(
  date: CalendarDate,
  firstWeekday: number,
): CalendarDate[] {
  const dayIndex = (new Date(date).getUTCDay() - firstWeekday + 7) % 7;
  return listDates(addDays(date, -dayIndex), addDays(date, 6 - dayIndex));
}
