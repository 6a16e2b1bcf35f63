import type { RateSet } from '../rates/rateSet';
import { truncateToThousandWon } from '../rounding';
import { applyRate, type RatedAmount } from '../withholding';
import type { Insurance, NetPayInput } from './netPayInput';

export type AppliedLimit = 'min' | 'max' | null;

export type Premium = Readonly<{
  /** Base × rate, before any premium limit or exemption. */
  product: RatedAmount;
  /** Pension limits apply to the base, and health limits to the premium. */
  appliedLimit: AppliedLimit;
  isExempt: boolean;
  amount: number;
}>;

export type Premiums = Readonly<Record<Insurance, Premium>>;

export function calculatePremiums(
  input: NetPayInput,
  taxablePay: number,
  rates: RateSet,
): Premiums {
  const exemptions = new Set(input.exemptInsurances);
  if (exemptions.has('health')) exemptions.add('longTermCare');

  function createPremium(
    insurance: Insurance,
    product: RatedAmount,
    appliedLimit: AppliedLimit = null,
    amount = product.amount,
  ): Premium {
    const isExempt = exemptions.has(insurance);
    return { product, appliedLimit, isExempt, amount: isExempt ? 0 : amount };
  }

  const pensionBase = applyLimits(
    truncateToThousandWon(input.pensionBase || taxablePay),
    rates.pensionBaseMin,
    rates.pensionBaseMax,
  );
  const pensionProduct = applyRate(pensionBase.amount, rates.pensionRate);
  const healthProduct = applyRate(input.healthBase || taxablePay, rates.healthRate);
  const health = applyLimits(healthProduct.amount, rates.healthPremiumMin, rates.healthPremiumMax);

  return {
    pension: createPremium('pension', pensionProduct, pensionBase.appliedLimit),
    health: createPremium('health', healthProduct, health.appliedLimit, health.amount),
    longTermCare: createPremium('longTermCare', calculateLongTermCare(health.amount, rates)),
    employment: createPremium('employment', applyRate(taxablePay, rates.employmentRate)),
  };
}

export function calculateLongTermCare(healthPremium: number, rates: RateSet): RatedAmount {
  return applyRate(healthPremium, rates.ltcRatioOfHealth);
}

function applyLimits(
  amount: number,
  min: number,
  max: number,
): Readonly<{ amount: number; appliedLimit: AppliedLimit }> {
  if (amount < min) return { amount: min, appliedLimit: 'min' };
  if (amount > max) return { amount: max, appliedLimit: 'max' };
  return { amount, appliedLimit: null };
}
