import Big from 'big.js';
import { getYear, getYearlyAnniversary, MONTHS_PER_YEAR } from '../calendarDate';
import type { Employment } from '../employment';
import type { RateSet } from '../rates/rateSet';
import { truncateToWon } from '../rounding';
import { applyMarginalRates, applyTaxBrackets, type MarginalAmount } from '../schedule';
import {
  calculateLocalIncomeTax,
  roundWithheldTax,
  type RatedAmount,
  type WithheldTax,
} from '../withholding';

export type RetirementTax = Readonly<{
  serviceYears: number;
  serviceDeduction: MarginalAmount;
  convertedPay: number;
  convertedPayDeduction: MarginalAmount;
  taxBase: number;
  bracketTax: MarginalAmount;
  incomeTax: WithheldTax;
  localIncomeTax: RatedAmount;
  afterTaxPay: number;
}>;

/** Returns null when `employment.end` precedes the rate set's retirement tax schedules. */
export function calculateRetirementTax(
  severancePay: number,
  employment: Employment,
  rateSet: RateSet,
): RetirementTax | null {
  const schedules = rateSet.retirementTax;
  if (employment.end < schedules.effectiveFrom) return null;

  const serviceYears = countServiceYears(employment);
  const serviceDeduction = applyMarginalRates(schedules.serviceDeduction, serviceYears);
  const payAfterDeduction = Math.max(0, severancePay - serviceDeduction.amount);
  const convertedPay = truncateToWon(
    Big(payAfterDeduction).times(MONTHS_PER_YEAR).div(serviceYears),
  );
  const convertedPayDeduction = truncateAmount(
    applyMarginalRates(schedules.convertedPayDeduction, convertedPay),
  );
  const taxBase = convertedPay - convertedPayDeduction.amount;
  const bracketTax = truncateAmount(applyTaxBrackets(rateSet.taxBrackets, taxBase));
  const incomeTax = roundWithheldTax(
    Big(bracketTax.amount).times(serviceYears).div(MONTHS_PER_YEAR),
    rateSet,
  );
  const localIncomeTax = calculateLocalIncomeTax(incomeTax.amount, rateSet);

  return {
    serviceYears,
    serviceDeduction,
    convertedPay,
    convertedPayDeduction,
    taxBase,
    bracketTax,
    incomeTax,
    localIncomeTax,
    afterTaxPay: severancePay - incomeTax.amount - localIncomeTax.amount,
  };
}

/** Counts a partial year as a whole one. */
function countServiceYears({ start, end }: Employment): number {
  const yearDifference = getYear(end) - getYear(start);
  return getYearlyAnniversary(start, yearDifference) > end ? yearDifference : yearDifference + 1;
}

function truncateAmount(marginalAmount: MarginalAmount): MarginalAmount {
  return { ...marginalAmount, amount: truncateToWon(marginalAmount.amount) };
}
