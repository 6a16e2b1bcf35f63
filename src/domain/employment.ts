import Big from 'big.js';
import { z } from 'zod';
import { amountSchema, weeklyHoursSchema } from './limits';
import { applyRounding, roundUpToHundredth, type RoundedAmount } from './rounding';
import {
  FULL_TIME_WEEKLY_HOURS,
  getPaidDailyHours,
  getPaidMonthlyHours,
  QUALIFYING_WEEKLY_HOURS,
} from './workingHours';

/** The input that severance and annual leave share. `end` is the last day of employment. */
export const employmentSchema = z.object({
  start: z.string().date(),
  end: z.string().date(),
  weeklyHours: weeklyHoursSchema.optional(),
  monthlyOrdinaryWage: amountSchema.optional(),
});

export type Employment = Readonly<z.infer<typeof employmentSchema>>;

export type OrdinaryDailyWage = RoundedAmount &
  Readonly<{ monthlyWage: number; dailyHours: number; monthlyHours: number }>;

export function getWeeklyHours(employment: Employment): number {
  return employment.weeklyHours ?? FULL_TIME_WEEKLY_HOURS;
}

export function hasQualifyingHours(employment: Employment): boolean {
  return getWeeklyHours(employment) >= QUALIFYING_WEEKLY_HOURS;
}

/** Returns null when `monthlyOrdinaryWage` is absent or 0. */
export function calculateOrdinaryDailyWage(employment: Employment): OrdinaryDailyWage | null {
  const monthlyWage = employment.monthlyOrdinaryWage;
  if (!monthlyWage) return null;
  const dailyHours = getPaidDailyHours(getWeeklyHours(employment));
  const monthlyHours = getPaidMonthlyHours(getWeeklyHours(employment));
  const dailyWage = Big(monthlyWage).times(dailyHours).div(monthlyHours);
  return { monthlyWage, dailyHours, monthlyHours, ...applyRounding(dailyWage, roundUpToHundredth) };
}
