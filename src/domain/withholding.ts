import Big from 'big.js';
import type { RateSet } from './rates/rateSet';
import { applyRounding, truncateToTenWon, type RoundedAmount } from './rounding';

export type WithheldTax = RoundedAmount & Readonly<{ isWaived: boolean }>;

/** Truncates `tax` to 10 won, and waives a result under `minimumWithholding`. */
export function roundWithheldTax(tax: Big, rates: RateSet): WithheldTax {
  const { unrounded, amount } = applyRounding(tax, truncateToTenWon);
  const isWaived = unrounded > 0 && amount < rates.minimumWithholding;
  return { unrounded, amount: isWaived ? 0 : amount, isWaived };
}

export function calculateLocalIncomeTax(incomeTax: number, rates: RateSet): RatedAmount {
  return applyRate(incomeTax, rates.localIncomeTaxRate);
}

export type RatedAmount = RoundedAmount & Readonly<{ base: number; rate: number }>;

/** Multiplies `base` by `rate` and truncates to 10 won. */
export function applyRate(base: number, rate: number): RatedAmount {
  return { base, rate, ...applyRounding(Big(base).times(rate), truncateToTenWon) };
}
