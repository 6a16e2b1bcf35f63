import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { countDaysInclusive, toCalendarDate, type CalendarDate } from '../calendarDate';

export const WINDOW_MONTHS = 3;
const FEBRUARY_INDEX = 1;

export type WageWindow = Readonly<{ start: CalendarDate; end: CalendarDate; dayCount: number }>;

/** Returns the three months of the average wage, for `end` as the last day of employment. */
export function getWageWindow(end: CalendarDate): WageWindow {
  const retirementDate = addDays(parseISO(end), 1);
  const clampedDate = addMonths(retirementDate, -WINDOW_MONTHS);
  // The labor ministry's calculator clamps a missing day to the month's last, except in February.
  const startsOnMarchFirst =
    clampedDate.getMonth() === FEBRUARY_INDEX && clampedDate.getDate() !== retirementDate.getDate();
  const start = toCalendarDate(startsOnMarchFirst ? addDays(clampedDate, 1) : clampedDate);
  return { start, end, dayCount: countDaysInclusive(start, end) };
}
