import Big from 'big.js';

export const WEEKS_PER_MONTH = 4.345;
export const FULL_TIME_DAILY_HOURS = 8;
export const FULL_TIME_WEEKLY_HOURS = 40;
/** The holiday allowance, severance and annual leave all require this many hours a week. */
export const QUALIFYING_WEEKLY_HOURS = 15;

/** Returns the hours of one paid day off: 8 at full time, and pro rata below it. */
export function getPaidDailyHours(weeklyHours: number): number {
  return Big(Math.min(weeklyHours, FULL_TIME_WEEKLY_HOURS))
    .times(FULL_TIME_DAILY_HOURS)
    .div(FULL_TIME_WEEKLY_HOURS)
    .toNumber();
}

/** Returns a month's paid hours, weekly holidays included: 209 at full time. */
export function getPaidMonthlyHours(weeklyHours: number): number {
  return Big(Math.min(weeklyHours, FULL_TIME_WEEKLY_HOURS))
    .plus(getPaidDailyHours(weeklyHours))
    .times(WEEKS_PER_MONTH)
    .round(0, Big.roundHalfUp)
    .toNumber();
}
