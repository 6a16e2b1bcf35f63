import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A `YYYY-MM-DD` date with no time zone. String order is chronological order. */
export type CalendarDate = string;

export const MONTHS_PER_YEAR = 12;
export const DAYS_PER_YEAR = 365;

export function toCalendarDate(localDate: Date): CalendarDate {
  return formatISO(localDate, { representation: 'date' });
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 1 for January. */
export function getMonth(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function countDaysUntil(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

export function countDaysInclusive(first: CalendarDate, last: CalendarDate): number {
  return countDaysUntil(first, last) + 1;
}

/** A day number that the target month lacks becomes the 1st of the next month (Civil Act 160). */
export function getMonthlyAnniversary(start: CalendarDate, monthCount: number): CalendarDate {
  const startDate = parseISO(start);
  const clampedDate = addMonths(startDate, monthCount);
  const hasSameDay = clampedDate.getDate() === startDate.getDate();
  return toCalendarDate(hasSameDay ? clampedDate : addDays(clampedDate, 1));
}

export function getYearlyAnniversary(start: CalendarDate, yearCount: number): CalendarDate {
  return getMonthlyAnniversary(start, yearCount * MONTHS_PER_YEAR);
}
