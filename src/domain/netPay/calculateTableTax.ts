import Big from 'big.js';
import memoizeOne from 'memoize-one';
import { MONTHS_PER_YEAR } from '../calendarDate';
import type { RateSet } from '../rates/rateSet';
import { truncateToTenWon, truncateToThousandWon } from '../rounding';
import { applyMarginalRates, applyTaxBrackets, findStep, type MarginalAmount } from '../schedule';
import { applyRate, roundWithheldTax, type RatedAmount, type WithheldTax } from '../withholding';
import { calculateSpecialDeduction, type SpecialDeduction } from './calculateSpecialDeduction';

/** A row of the table: pay from `min` up to, but excluding, `max`. The last row has `min` = `max`. */
type PayBand = Readonly<{ min: number; max: number; midpoint: number }>;

export type TableCell = Readonly<{
  band: PayBand;
  annualPay: number;
  earnedIncomeDeduction: MarginalAmount;
  dependentDeduction: number;
  assumedPension: RatedAmount;
  pensionDeduction: number;
  specialDeduction: SpecialDeduction;
  totalDeduction: number;
  taxBase: number;
  bracketTax: MarginalAmount;
  unlimitedTaxCredit: MarginalAmount;
  taxCredit: number;
  monthlyTax: WithheldTax;
}>;

/** The tax added above the table's last row: `baseTax` + `excess` × `factor` × `rate`. */
export type HighPayTax = Readonly<{
  baseTax: number;
  lowerBound: number;
  excess: number;
  factor: number;
  rate: number;
  amount: number;
}>;

export type TableTax = Readonly<{ cell: TableCell; highPayTax: HighPayTax | null; amount: number }>;

/** Reproduces the simplified withholding table (Income Tax Act Enforcement Decree, annex 2). */
export function calculateTableTax(
  taxablePay: number,
  dependents: number,
  rates: RateSet,
): TableTax {
  const cell = getTableCell(Math.min(taxablePay, rates.withholdingTable.maxPay), dependents, rates);
  const highPayTax = calculateHighPayTax(taxablePay, rates);
  return { cell, highPayTax, amount: cell.monthlyTax.amount + (highPayTax?.amount ?? 0) };
}

// The required gross search asks for the table's last row on each of its many high-pay iterations.
const getTableCell = memoizeOne(
  (taxablePay: number, dependents: number, rates: RateSet): TableCell =>
    calculateTableCell(findPayBand(taxablePay, rates), dependents, rates),
);

function findPayBand(taxablePay: number, rates: RateSet): PayBand {
  const { bands, maxPay } = rates.withholdingTable;
  if (taxablePay >= maxPay) return { min: maxPay, max: maxPay, midpoint: maxPay };
  const { width } = findStep(bands, taxablePay).step;
  const min = taxablePay - (taxablePay % width);
  return { min, max: min + width, midpoint: min + width / 2 };
}

function calculateTableCell(band: PayBand, dependents: number, rates: RateSet): TableCell {
  const table = rates.withholdingTable;
  const annualPay = band.midpoint * MONTHS_PER_YEAR;

  const earnedIncomeDeduction = applyMarginalRates(rates.earnedIncomeDeduction, annualPay);
  const dependentDeduction = rates.perDependentDeduction * dependents;
  // The table has its own frozen pension rate and cap, which differ from the current ones.
  const pensionBase = Math.min(truncateToThousandWon(band.midpoint), table.pensionBaseMax);
  const assumedPension = applyRate(pensionBase, table.pensionRate);
  const pensionDeduction = assumedPension.amount * MONTHS_PER_YEAR;
  const specialDeduction = calculateSpecialDeduction(annualPay, dependents, rates);
  const totalDeduction = Big(earnedIncomeDeduction.amount)
    .plus(dependentDeduction + pensionDeduction)
    .plus(specialDeduction.amount);

  const taxBase = Math.max(0, Big(annualPay).minus(totalDeduction).toNumber());
  const bracketTax = applyTaxBrackets(rates.taxBrackets, taxBase);
  const unlimitedTaxCredit = applyMarginalRates(table.taxCredit, bracketTax.amount);
  const taxCredit = Math.min(unlimitedTaxCredit.amount, getTaxCreditLimit(annualPay, rates));
  const annualTax = Big(bracketTax.amount).minus(taxCredit);

  return {
    band,
    annualPay,
    earnedIncomeDeduction,
    dependentDeduction,
    assumedPension,
    pensionDeduction,
    specialDeduction,
    totalDeduction: totalDeduction.toNumber(),
    taxBase,
    bracketTax,
    unlimitedTaxCredit,
    taxCredit,
    monthlyTax: roundWithheldTax(annualTax.div(MONTHS_PER_YEAR), rates),
  };
}

function getTaxCreditLimit(annualPay: number, rates: RateSet): number {
  const { step, lowerBound } = findStep(rates.withholdingTable.taxCreditLimits, annualPay);
  const reduction = Big(annualPay - lowerBound).times(step.reductionRate);
  return Math.max(step.min, Big(step.max).minus(reduction).toNumber());
}

function calculateHighPayTax(taxablePay: number, rates: RateSet): HighPayTax | null {
  const { highPayBrackets, maxPay } = rates.withholdingTable;
  if (taxablePay <= maxPay) return null;
  const { step, lowerBound } = findStep(highPayBrackets, taxablePay, maxPay);
  const { baseTax, factor, rate } = step;
  const excess = taxablePay - lowerBound;
  const amount = truncateToTenWon(Big(excess).times(factor).times(rate).plus(baseTax));
  return { baseTax, lowerBound, excess, factor, rate, amount };
}
