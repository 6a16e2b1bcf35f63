import Big from 'big.js';
import type { ExcessRule, RateSet } from '../rates/rateSet';
import { findStep } from '../schedule';

const LARGE_FAMILY_DEPENDENTS = 3;

type ExcessTerm = Readonly<{ excess: number; rate: number }>;

/** `amount` = `baseAmount` + annual pay × `rate` − `reduction` + `addition`. */
export type SpecialDeduction = Readonly<{
  baseAmount: number;
  rate: number;
  reduction: ExcessTerm | null;
  addition: ExcessTerm | null;
  amount: number;
}>;

/** Calculates the standard amount that the withholding table assumes for itemized deductions. */
export function calculateSpecialDeduction(
  annualPay: number,
  dependents: number,
  rates: RateSet,
): SpecialDeduction {
  const { baseAmounts, steps, largeFamilyAddition } = rates.withholdingTable.specialDeduction;
  const { step } = findStep(steps, annualPay);
  const columnIndex = getColumnIndex(dependents);
  const baseAmount = baseAmounts[columnIndex];
  const rate = step.rates[columnIndex];
  const reduction = step.reduction ? getExcessTerm(annualPay, step.reduction) : null;
  const addition =
    dependents >= LARGE_FAMILY_DEPENDENTS ? getExcessTerm(annualPay, largeFamilyAddition) : null;

  let amount = Big(annualPay).times(rate).plus(baseAmount);
  if (reduction) amount = amount.minus(Big(reduction.excess).times(reduction.rate));
  if (addition) amount = amount.plus(Big(addition.excess).times(addition.rate));
  return { baseAmount, rate, reduction, addition, amount: amount.toNumber() };
}

function getColumnIndex(dependents: number): 0 | 1 | 2 {
  if (dependents >= LARGE_FAMILY_DEPENDENTS) return 2;
  return dependents === 2 ? 1 : 0;
}

function getExcessTerm(annualPay: number, { above, rate }: ExcessRule): ExcessTerm | null {
  return annualPay > above ? { excess: annualPay - above, rate } : null;
}
