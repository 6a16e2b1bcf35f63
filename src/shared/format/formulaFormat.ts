import type { RateSet } from '@/domain/rates/rateSet';
import type { RoundedAmount } from '@/domain/rounding';
import type { MarginalAmount } from '@/domain/schedule';
import type { RatedAmount, WithheldTax } from '@/domain/withholding';
import { formatPercent, formatWon } from './numberFormat';

const ROUNDING_PHRASES = {
  truncateToTenWon: '10원 미만은 버려서',
  truncateToWon: '1원 미만은 버려서',
  roundHalfUpToWon: '1원 미만은 반올림해서',
  roundUpToHundredth: '소수 셋째 자리에서 올림해서',
} as const;

export function formatRateFormula({ base, rate, unrounded }: RatedAmount): string {
  return `${formatWon(base)} × ${formatPercent(rate)} = ${formatWon(unrounded)}`;
}

/** Writes `excess` as `amount` less its threshold. */
export function formatExcess(amount: number, excess: number): string {
  return `(${formatWon(amount)} − ${formatWon(amount - excess)})`;
}

export function formatMarginalFormula({
  baseAmount,
  lowerBound,
  excess,
  rate,
}: MarginalAmount): string {
  if (lowerBound === 0) return `${formatWon(excess)} × ${formatPercent(rate)}`;
  return `${formatWon(baseAmount)} + ${formatExcess(lowerBound + excess, excess)} × ${formatPercent(rate)}`;
}

/** Returns null when rounding changed nothing. */
export function describeRounding(
  { unrounded, amount }: RoundedAmount,
  rounding: keyof typeof ROUNDING_PHRASES,
): string | null {
  return unrounded === amount ? null : `${ROUNDING_PHRASES[rounding]} ${formatWon(amount)}이에요.`;
}

export function describeTaxRounding(tax: WithheldTax, rates: RateSet): string | null {
  return tax.isWaived
    ? `${formatWon(rates.minimumWithholding)}보다 적은 세금은 떼지 않아요.`
    : describeRounding(tax, 'truncateToTenWon');
}
