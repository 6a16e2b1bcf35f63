import Big from 'big.js';
import { addCalendarDays, DAYS_PER_YEAR, type CalendarDate } from '../calendarDate';
import { calculateOrdinaryDailyWage, type OrdinaryDailyWage } from '../employment';
import type { RateSet } from '../rates/rateSet';
import { applyRounding, roundHalfUpToWon, type RoundedAmount } from '../rounding';
import { assessEligibility, type Eligibility } from './assessEligibility';
import { calculateAverageWage, type AverageDailyWage } from './calculateAverageWage';
import { calculateRetirementTax, type RetirementTax } from './calculateRetirementTax';
import type { SeveranceInput } from './severanceInput';

export const SEVERANCE_DAYS_PER_YEAR = 30;
export const PAYMENT_DEADLINE_DAYS = 14;

export type EligibleSeverance = Eligibility &
  Readonly<{
    isEligible: true;
    windowDays: number;
    averageDailyWage: number;
    appliedDailyWage: number;
    isOrdinaryWageApplied: boolean;
    severancePay: number;
    /** Both taxes are null when `details.tax` is. */
    incomeTax: number | null;
    localIncomeTax: number | null;
    /** What `departureInsurancePayout` leaves short of `severancePay`. Null without a payout. */
    employerBalance: number | null;
    paymentDeadline: CalendarDate;
    details: Readonly<{
      averageWage: AverageDailyWage;
      ordinaryWage: OrdinaryDailyWage | null;
      severancePay: RoundedAmount;
      tax: RetirementTax | null;
    }>;
  }>;

export type SeveranceResult = EligibleSeverance | (Eligibility & Readonly<{ isEligible: false }>);

export function calculateSeverance(input: SeveranceInput, rateSet: RateSet): SeveranceResult {
  const eligibility = assessEligibility(input);
  if (!eligibility.isEligible) return { ...eligibility, isEligible: false };

  const averageWage = calculateAverageWage(input);
  const ordinaryWage = calculateOrdinaryDailyWage(input);
  const appliedDailyWage = Math.max(averageWage.amount, ordinaryWage?.amount ?? 0);
  const severancePay = applyRounding(
    Big(appliedDailyWage)
      .times(SEVERANCE_DAYS_PER_YEAR)
      .times(eligibility.serviceDays)
      .div(DAYS_PER_YEAR),
    roundHalfUpToWon,
  );
  const tax = calculateRetirementTax(severancePay.amount, input, rateSet);
  const payout = input.departureInsurancePayout;

  return {
    ...eligibility,
    isEligible: true,
    windowDays: averageWage.window.dayCount,
    averageDailyWage: averageWage.amount,
    appliedDailyWage,
    isOrdinaryWageApplied: appliedDailyWage > averageWage.amount,
    severancePay: severancePay.amount,
    incomeTax: tax?.incomeTax.amount ?? null,
    localIncomeTax: tax?.localIncomeTax.amount ?? null,
    employerBalance: payout ? Math.max(0, severancePay.amount - payout) : null,
    paymentDeadline: addCalendarDays(input.end, PAYMENT_DEADLINE_DAYS),
    details: { averageWage, ordinaryWage, severancePay, tax },
  };
}
