import Big from 'big.js';
import { countDaysUntil, getYear, type CalendarDate } from '../calendarDate';
import {
  calculateOrdinaryDailyWage,
  getWeeklyHours,
  hasQualifyingHours,
  type OrdinaryDailyWage,
} from '../employment';
import {
  applyRounding,
  roundHalfUpToWon,
  roundUpToMultiple,
  type RoundedAmount,
} from '../rounding';
import { FULL_TIME_WEEKLY_HOURS, getPaidDailyHours } from '../workingHours';
import { buildGrantSchedule, type LeaveGrant } from './buildGrantSchedule';
import type { LeaveInput } from './leaveInput';

/** What staying employed until `date` adds to the total owed on leaving. */
export type LeaveIncrease = Readonly<{
  date: CalendarDate;
  daysAfterEnd: number;
  addedDays: number;
}>;

export type LeaveResult = Readonly<{
  isEligible: boolean;
  /** Grants dated on or before `end`, in date order. */
  grants: readonly LeaveGrant[];
  unexpiredGrants: readonly LeaveGrant[];
  nextGrant: LeaveGrant | null;
  nextIncrease: LeaveIncrease | null;
  totalGrantedDays: number;
  hireDateTotalDays: number;
  unexpiredDays: number;
  adjustmentDays: number;
  /** `unexpiredDays` + `adjustmentDays`. */
  availableDays: number;
  usedDays: number;
  remainingDays: number;
  overusedDays: number;
  unusedLeavePay: number | null;
  /** The hours in one day of leave. Null at full time. */
  partTimeDailyHours: number | null;
  details: Readonly<{
    ordinaryWage: OrdinaryDailyWage | null;
    unusedLeavePay: RoundedAmount | null;
  }>;
}>;

type Schedules = Readonly<{ selected: readonly LeaveGrant[]; hireDate: readonly LeaveGrant[] }>;

export function calculateAnnualLeave(input: LeaveInput): LeaveResult {
  const { end, usedLeaveDays = 0 } = input;
  const schedules = buildSchedules(input);
  const grants = schedules.selected.filter(({ date }) => date <= end);
  const unexpiredGrants = grants.filter(({ expiryDate }) => expiryDate > end);

  const totalGrantedDays = sumDaysUntil(grants, end);
  const hireDateTotalDays = sumDaysUntil(schedules.hireDate, end);
  const unexpiredDays = sumDaysUntil(unexpiredGrants, end);
  const adjustmentDays = getExcessDays(hireDateTotalDays, totalGrantedDays);
  const availableDays = Big(unexpiredDays).plus(adjustmentDays).toNumber();
  const remainingDays = getExcessDays(availableDays, usedLeaveDays);

  const ordinaryWage = calculateOrdinaryDailyWage(input);
  const unusedLeavePay = ordinaryWage && calculateLeavePay(ordinaryWage, remainingDays);
  const weeklyHours = getWeeklyHours(input);

  return {
    isEligible: hasQualifyingHours(input),
    grants,
    unexpiredGrants,
    nextGrant: schedules.selected.find(({ date }) => date > end) ?? null,
    nextIncrease: findNextIncrease(schedules, end, Math.max(totalGrantedDays, hireDateTotalDays)),
    totalGrantedDays,
    hireDateTotalDays,
    unexpiredDays,
    adjustmentDays,
    availableDays,
    usedDays: usedLeaveDays,
    remainingDays,
    overusedDays: getExcessDays(usedLeaveDays, availableDays),
    unusedLeavePay: unusedLeavePay?.amount ?? null,
    partTimeDailyHours:
      weeklyHours < FULL_TIME_WEEKLY_HOURS ? getPaidDailyHours(weeklyHours) : null,
    details: { ordinaryWage, unusedLeavePay },
  };
}

function calculateLeavePay(dailyWage: OrdinaryDailyWage, days: number): RoundedAmount {
  return applyRounding(Big(dailyWage.amount).times(days), roundHalfUpToWon);
}

export function convertLeaveToHours(days: number, dailyHours: number): number {
  return roundUpToMultiple(Big(days).times(dailyHours), 1);
}

function buildSchedules(input: LeaveInput): Schedules {
  if (!hasQualifyingHours(input)) return { selected: [], hireDate: [] };
  // One year past `end` always contains the next grant.
  const lastYear = getYear(input.end) + 1;
  const hireDate = buildGrantSchedule(input.start, lastYear, 'hireDate');
  const isFiscalYear = input.leaveBasis === 'fiscalYear';
  return {
    hireDate,
    selected: isFiscalYear ? buildGrantSchedule(input.start, lastYear, 'fiscalYear') : hireDate,
  };
}

/** A leaver is owed the larger of the two totals, so a grant on either schedule can raise it. */
function findNextIncrease(
  { selected, hireDate }: Schedules,
  end: CalendarDate,
  owedDays: number,
): LeaveIncrease | null {
  const futureDates = [...selected, ...hireDate]
    .map(({ date }) => date)
    .filter((date) => date > end);
  for (const date of futureDates.sort()) {
    const futureOwedDays = Math.max(sumDaysUntil(selected, date), sumDaysUntil(hireDate, date));
    const addedDays = getExcessDays(futureOwedDays, owedDays);
    if (addedDays > 0) return { date, daysAfterEnd: countDaysUntil(end, date), addedDays };
  }
  return null;
}

function sumDaysUntil(grants: readonly LeaveGrant[], lastDate: CalendarDate): number {
  // Days have at most two decimals, so their sum in hundredths is an exact integer.
  const hundredths = grants
    .filter(({ date }) => date <= lastDate)
    .reduce((total, { days }) => total + Math.round(days * 100), 0);
  return hundredths / 100;
}

/** Returns max(0, `days` − `thresholdDays`). */
function getExcessDays(days: number, thresholdDays: number): number {
  return Math.max(0, Big(days).minus(thresholdDays).toNumber());
}
