import * as fc from 'fast-check';
import { calculateNetPay } from '../calculateNetPay';
import { DEDUCTION_IDS } from '../deductions';
import { createInputArbitrary, rateSetArbitrary } from './arbitraries';

const RUN_OPTIONS = { seed: 2026, numRuns: 2_000 };

test('net pay is the monthly gross less the six deductions', () => {
  const property = fc.property(createInputArbitrary(), rateSetArbitrary, (input, rateSet) => {
    const result = calculateNetPay(input, rateSet);

    expect(result.netPay).toBe(
      result.monthlyGross -
        result.pensionPremium -
        result.healthPremium -
        result.longTermCarePremium -
        result.employmentPremium -
        result.incomeTax -
        result.localIncomeTax,
    );
  });

  fc.assert(property, RUN_OPTIONS);
});

test('every deduction is a non-negative multiple of 10', () => {
  const property = fc.property(createInputArbitrary(), rateSetArbitrary, (input, rateSet) => {
    const result = calculateNetPay(input, rateSet);

    return DEDUCTION_IDS.every((id) => result[id] >= 0 && result[id] % 10 === 0);
  });

  fc.assert(property, RUN_OPTIONS);
});

test('no deduction falls as gross rises', () => {
  const property = fc.property(
    createInputArbitrary(),
    rateSetArbitrary,
    fc.integer({ min: 1, max: 50_000 }),
    (input, rateSet, increase) => {
      const lowerResult = calculateNetPay(input, rateSet);
      const higherResult = calculateNetPay({ ...input, gross: input.gross + increase }, rateSet);

      return DEDUCTION_IDS.every((id) => higherResult[id] >= lowerResult[id]);
    },
  );

  fc.assert(property, RUN_OPTIONS);
});
