import { applyMarginalRates, findStep } from '../schedule';
import { getRatesForMonth } from './getRatesForMonth';
import { rateSetSchema, type RateSet } from './rateSet';

/** Validates a decoded rates file. Throws if it is malformed, out of range or inconsistent. */
export function parseRateSet(json: unknown): RateSet {
  const rateSet = rateSetSchema.parse(json);
  rateSet.revisions.sort((first, second) => first.fromMonth - second.fromMonth);
  for (const month of [1, ...rateSet.revisions.map(({ fromMonth }) => fromMonth)]) {
    const rates = getRatesForMonth(rateSet, month);
    assertOrderedLimits(rates, month);
    assertCumulativeBaseTax(rates, month);
  }
  return rateSet;
}

function assertOrderedLimits(rates: RateSet, month: number): void {
  const { maxPay, highPayBrackets, taxCreditLimits } = rates.withholdingTable;
  const limits = [
    { name: 'pensionBase', min: rates.pensionBaseMin, max: rates.pensionBaseMax },
    { name: 'healthPremium', min: rates.healthPremiumMin, max: rates.healthPremiumMax },
    { name: 'highPayBrackets[0]', min: maxPay, max: highPayBrackets[0]?.upTo ?? Infinity },
    ...taxCreditLimits.map(({ min, max }, index) => ({
      name: `taxCreditLimits[${index}]`,
      min,
      max,
    })),
  ];
  for (const { name, min, max } of limits) {
    if (min > max)
      throw new RangeError(`${name} minimum ${min} exceeds maximum ${max} in month ${month}`);
  }
}

function assertCumulativeBaseTax({ taxBrackets }: RateSet, month: number): void {
  taxBrackets.forEach(({ upTo, baseTax }, index) => {
    const { lowerBound } = findStep(taxBrackets, upTo ?? Infinity);
    const expected = applyMarginalRates(taxBrackets, lowerBound).amount;
    if (baseTax !== expected) {
      throw new RangeError(
        `taxBrackets[${index}].baseTax is ${baseTax} in month ${month}, expected ${expected}`,
      );
    }
  });
}
