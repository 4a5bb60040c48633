/**
 * A calendar date is a `YYYY-MM-DD` string, a time is `HH:mm`, and a timestamp is an ISO 8601
 * instant. Calendar dates compare correctly as strings.
 */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Returns the calendar date of `date` in the device's time zone. */
export function toCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function addCalendarMonths(date: string, monthCount: number): string {
  return toCalendarDate(addMonths(parseISO(date), monthCount));
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

/** Returns the last day of a period of `monthCount` months. */
export function getEndDate(startDate: string, monthCount: number): string {
  return addCalendarDays(addCalendarMonths(startDate, monthCount), -1);
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns the ISO weekday: Monday is 1 and Sunday is 7. */
export function getWeekday(date: string): number {
  return getISODay(parseISO(date));
}

/** Returns the calendar date and time of `timestamp` in the zone with `utcOffsetMinutes`. */
export function splitTimestamp(
  timestamp: string | number,
  utcOffsetMinutes: number,
): { date: string; time: string } {
  const shiftedTime = new Date(timestamp).getTime() + utcOffsetMinutes * MILLISECONDS_PER_MINUTE;
  const isoText = new Date(shiftedTime).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/** Returns the instant at which the zone with `utcOffsetMinutes` shows `date` and `time`. */
export function toTimestamp(date: string, time: string, utcOffsetMinutes: number): string {
  const utcTime = Date.parse(`${date}T${time}:00Z`) - utcOffsetMinutes * MILLISECONDS_PER_MINUTE;
  return new Date(utcTime).toISOString();
}

export function getToday(utcOffsetMinutes: number): string {
  return splitTimestamp(Date.now(), utcOffsetMinutes).date;
}
