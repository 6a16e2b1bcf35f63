import Big from 'big.js';
import {
  countDaysUntil,
  DAYS_PER_YEAR,
  getMonthlyAnniversary,
  getYear,
  getYearlyAnniversary,
  type CalendarDate,
} from '../calendarDate';
import { roundUpToHundredth } from '../rounding';
import type { LeaveBasis } from './leaveInput';

export const MONTHLY_GRANT_COUNT = 11;
export const BASE_YEARLY_DAYS = 15;
export const MAX_YEARLY_DAYS = 25;
/** Earlier hires had their monthly days counted inside their first yearly grant. */
export const MONTHLY_GRANTS_HIRED_FROM: CalendarDate = '2017-05-30';

export type LeaveGrant = Readonly<
  {
    date: CalendarDate;
    /** The first day on which the grant can no longer be used. */
    expiryDate: CalendarDate;
    days: number;
  } & (
    | { kind: 'monthly'; monthCount: number }
    | { kind: 'prorated'; employedDays: number }
    | { kind: 'yearly'; yearCount: number; seniorityDays: number }
  )
>;

/** Lists grants in date order: all of the first year's, and yearly ones up to `lastYear`. */
export function buildGrantSchedule(
  start: CalendarDate,
  lastYear: number,
  leaveBasis: LeaveBasis,
): LeaveGrant[] {
  const monthlyGrants = buildMonthlyGrants(start);
  if (leaveBasis === 'hireDate' || start.endsWith('-01-01')) {
    return [...monthlyGrants, ...buildYearlyGrants(start, lastYear)];
  }
  const fiscalYearStart = `${getYear(start) + 1}-01-01`;
  return [
    ...monthlyGrants.filter(({ date }) => date <= fiscalYearStart),
    buildProratedGrant(start, fiscalYearStart),
    ...monthlyGrants.filter(({ date }) => date > fiscalYearStart),
    ...buildYearlyGrants(fiscalYearStart, lastYear),
  ];
}

function buildMonthlyGrants(start: CalendarDate): LeaveGrant[] {
  if (start < MONTHLY_GRANTS_HIRED_FROM) return [];
  const expiryDate = getYearlyAnniversary(start, 1);
  return Array.from({ length: MONTHLY_GRANT_COUNT }, (_, index) => {
    const monthCount = index + 1;
    const date = getMonthlyAnniversary(start, monthCount);
    return { kind: 'monthly', monthCount, date, expiryDate, days: 1 };
  });
}

function buildProratedGrant(start: CalendarDate, date: CalendarDate): LeaveGrant {
  const employedDays = countDaysUntil(start, date);
  const days = roundUpToHundredth(Big(BASE_YEARLY_DAYS).times(employedDays).div(DAYS_PER_YEAR));
  return { kind: 'prorated', employedDays, date, expiryDate: getYearlyAnniversary(date, 1), days };
}

function buildYearlyGrants(baseDate: CalendarDate, lastYear: number): LeaveGrant[] {
  return Array.from({ length: lastYear - getYear(baseDate) }, (_, index) => {
    const yearCount = index + 1;
    const seniorityDays = Math.floor((yearCount - 1) / 2);
    return {
      kind: 'yearly',
      yearCount,
      seniorityDays,
      date: getYearlyAnniversary(baseDate, yearCount),
      expiryDate: getYearlyAnniversary(baseDate, yearCount + 1),
      days: Math.min(MAX_YEARLY_DAYS, BASE_YEARLY_DAYS + seniorityDays),
    };
  });
}
