import Big from 'big.js';
import type { RateSet } from '../rates/rateSet';
import { applyRounding, truncateToWon, type RoundedAmount } from '../rounding';
import {
  FULL_TIME_DAILY_HOURS,
  FULL_TIME_WEEKLY_HOURS,
  getPaidDailyHours,
  getPaidMonthlyHours,
  QUALIFYING_WEEKLY_HOURS,
  WEEKS_PER_MONTH,
} from '../workingHours';
import type { HourlyInput } from './hourlyInput';

/** Under this many hours a month, a worker normally pays no pension or health premium. */
const INSURED_MONTHLY_HOURS = 60;

export type HourlyResult = Readonly<{
  effectiveHourlyRate: number;
  weeklyPay: number;
  holidayAllowance: number;
  overtimeNightPay: number;
  monthlyPay: number;
  isBelowMinimumWage: boolean;
  isBelowMinimumWageOnProbation: boolean;
  isUnderInsuredHours: boolean;
  contractualHours: number;
  /** 0 when the contractual hours do not qualify for the holiday allowance. */
  holidayHours: number;
  overtimeHours: number;
  nightHours: number;
  weeklyTotal: number;
  /** The 209-hour monthly figure that contracts use. Null below full time. */
  contractMonth: Readonly<{ hours: number; pay: number }> | null;
  details: Readonly<{
    hourlyRate: RoundedAmount;
    weeklyPay: RoundedAmount;
    holidayAllowance: RoundedAmount;
    /** The premium at five or more employees, whether or not the input says so. */
    overtimeNightPremium: RoundedAmount;
    monthlyPay: RoundedAmount;
  }>;
}>;

export function calculateHourlyPay(input: HourlyInput, rateSet: RateSet): HourlyResult {
  const { rate, weeklyHours, daysPerWeek, probation, nightHours = 0 } = input;
  const contractualHours = Math.min(
    weeklyHours,
    FULL_TIME_DAILY_HOURS * daysPerWeek,
    FULL_TIME_WEEKLY_HOURS,
  );
  const overtimeHours = Big(weeklyHours).minus(contractualHours);
  const premiumHours = overtimeHours.plus(nightHours).times(rateSet.overtimeNightPremiumRate);
  const holidayHours =
    contractualHours >= QUALIFYING_WEEKLY_HOURS ? getPaidDailyHours(contractualHours) : 0;

  const hourlyRate = multiplyToWon(rate, probation ? rateSet.probationFactor : 1);
  const weeklyPay = multiplyToWon(hourlyRate.amount, weeklyHours);
  const holidayAllowance = multiplyToWon(hourlyRate.amount, holidayHours);
  const overtimeNightPremium = multiplyToWon(hourlyRate.amount, premiumHours);
  const overtimeNightPay = input.hasFiveOrMoreEmployees ? overtimeNightPremium.amount : 0;
  const weeklyTotal = weeklyPay.amount + holidayAllowance.amount + overtimeNightPay;
  const monthlyPay = multiplyToWon(weeklyTotal, WEEKS_PER_MONTH);
  const isFullTime = contractualHours === FULL_TIME_WEEKLY_HOURS;

  return {
    effectiveHourlyRate: hourlyRate.amount,
    weeklyPay: weeklyPay.amount,
    holidayAllowance: holidayAllowance.amount,
    overtimeNightPay,
    monthlyPay: monthlyPay.amount,
    isBelowMinimumWage: getMinimumWageShortfall(rate, rateSet) > 0,
    isBelowMinimumWageOnProbation:
      probation && getMinimumWageShortfall(hourlyRate.amount, rateSet) > 0,
    isUnderInsuredHours: Big(weeklyHours).times(WEEKS_PER_MONTH).lt(INSURED_MONTHLY_HOURS),
    contractualHours,
    holidayHours,
    overtimeHours: overtimeHours.toNumber(),
    nightHours,
    weeklyTotal,
    contractMonth: isFullTime ? calculateContractMonth(hourlyRate.amount) : null,
    details: { hourlyRate, weeklyPay, holidayAllowance, overtimeNightPremium, monthlyPay },
  };
}

export function calculatePayAfterProbation(input: HourlyInput, rateSet: RateSet): number {
  return calculateHourlyPay({ ...input, probation: false }, rateSet).monthlyPay;
}

export function getMinimumWageShortfall(hourlyRate: number, rateSet: RateSet): number {
  return Math.max(0, rateSet.minWageHourly - hourlyRate);
}

export function calculateContractMonth(
  hourlyRate: number,
): Readonly<{ hours: number; pay: number }> {
  const hours = getPaidMonthlyHours(FULL_TIME_WEEKLY_HOURS);
  return { hours, pay: hourlyRate * hours };
}

function multiplyToWon(amount: number, multiplier: number | Big): RoundedAmount {
  return applyRounding(Big(amount).times(multiplier), truncateToWon);
}
