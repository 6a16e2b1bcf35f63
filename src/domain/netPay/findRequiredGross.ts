import { MAX_AMOUNT } from '../limits';
import type { RateSet } from '../rates/rateSet';
import { roundUpToMultiple } from '../rounding';
import { getAnnualDivisor } from './calculateMonthlyGross';
import { calculateNetPay } from './calculateNetPay';
import type { NetPayConditions } from './netPayInput';

export const GROSS_INCREMENT = 1_000;

export type RequiredGrossInput = NetPayConditions & Readonly<{ targetNetPay: number }>;
export type RequiredGross = Readonly<{ monthlyGross: number; annualGross: number; netPay: number }>;

/**
 * Finds the smallest multiple of 1,000 won whose net pay reaches `targetNetPay`, or null when that
 * gross exceeds MAX_AMOUNT.
 *
 * Net pay drops at table band edges, so bisection can miss the smallest gross. Deductions never
 * fall as gross rises, so adding the shortfall cannot skip it.
 */
export function findRequiredGross(
  { targetNetPay, ...conditions }: RequiredGrossInput,
  rateSet: RateSet,
): RequiredGross | null {
  const nonTaxable = conditions.mode === 'employee' ? conditions.nonTaxable : 0;
  let gross = roundUpToMultiple(Math.max(nonTaxable + 1, targetNetPay), GROSS_INCREMENT);
  while (gross <= MAX_AMOUNT) {
    const { netPay } = calculateNetPay({ ...conditions, period: 'monthly', gross }, rateSet);
    if (netPay >= targetNetPay) {
      return { monthlyGross: gross, annualGross: gross * getAnnualDivisor(conditions), netPay };
    }
    gross += roundUpToMultiple(targetNetPay - netPay, GROSS_INCREMENT);
  }
  return null;
}
