import Big from 'big.js';
import type { RateSet } from '../rates/rateSet';
import { applyRounding, truncateToTenWon } from '../rounding';
import { roundWithheldTax, type RatedAmount, type WithheldTax } from '../withholding';
import { calculateTableTax, type TableTax } from './calculateTableTax';
import { DEFAULT_WITHHOLDING_PERCENT, type NetPayInput } from './netPayInput';

export type TableIncomeTax = WithheldTax &
  Readonly<{
    method: 'table';
    tableTax: TableTax;
    childCredit: number;
    taxAfterChildCredit: number;
    withholdingPercent: number;
  }>;

export type FlatIncomeTax = WithheldTax & RatedAmount & Readonly<{ method: 'flat' | 'freelance' }>;

export type IncomeTax = TableIncomeTax | FlatIncomeTax;

export function calculateIncomeTax(
  input: NetPayInput,
  monthlyGross: number,
  taxablePay: number,
  rates: RateSet,
): IncomeTax {
  if (input.mode === 'freelance') return calculateFreelanceTax(input, monthlyGross, rates);
  if (input.taxMethod === 'flat') return calculateForeignFlatTax(monthlyGross, rates);
  return calculateTableIncomeTax(input, taxablePay, rates);
}

function calculateTableIncomeTax(
  input: NetPayInput,
  taxablePay: number,
  rates: RateSet,
): TableIncomeTax {
  const withholdingPercent = input.withholdingPercent ?? DEFAULT_WITHHOLDING_PERCENT;
  const tableTax = calculateTableTax(taxablePay, input.dependents, rates);
  const childCredit = getChildCredit(input.children, rates);
  const taxAfterChildCredit = Math.max(0, tableTax.amount - childCredit);
  const tax = Big(taxAfterChildCredit).times(withholdingPercent).times('0.01');
  return {
    method: 'table',
    tableTax,
    childCredit,
    taxAfterChildCredit,
    withholdingPercent,
    ...roundWithheldTax(tax, rates),
  };
}

/** The foreign flat tax applies to the whole gross, non-taxable pay included. */
function calculateForeignFlatTax(monthlyGross: number, rates: RateSet): FlatIncomeTax {
  const rate = rates.foreignFlatTaxRate;
  const tax = Big(monthlyGross).times(rate);
  return { method: 'flat', base: monthlyGross, rate, ...roundWithheldTax(tax, rates) };
}

/** Returns the freelance rate with local tax included. */
export function getFreelanceRate(rates: RateSet, isExceptedOccupation = false): number {
  return isExceptedOccupation ? rates.freelanceExceptedRate : rates.freelanceRate;
}

/** The `minimumWithholding` waiver does not apply to freelance income. */
function calculateFreelanceTax(
  input: NetPayInput,
  monthlyGross: number,
  rates: RateSet,
): FlatIncomeTax {
  const combinedRate = Big(getFreelanceRate(rates, input.isExceptedOccupation));
  const localTaxDivisor = Big(rates.localIncomeTaxRate).plus(1);
  return {
    method: 'freelance',
    base: monthlyGross,
    rate: combinedRate.div(localTaxDivisor).toNumber(),
    isWaived: false,
    ...applyRounding(combinedRate.times(monthlyGross).div(localTaxDivisor), truncateToTenWon),
  };
}

function getChildCredit(childCount: number, rates: RateSet): number {
  const [oneChild, twoChildren, eachFurtherChild] = rates.childCredit;
  if (childCount === 0) return 0;
  if (childCount === 1) return oneChild;
  return twoChildren + (childCount - 2) * eachFurtherChild;
}
