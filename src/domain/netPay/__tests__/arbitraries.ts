import * as fc from 'fast-check';
import { createEmployeeInput } from '../../../../test/inputs';
import { rateSet2026, rateSet2027 } from '../../../../test/rateSets';
import { MAX_AMOUNT } from '../../limits';
import { calculateMonthlyGross } from '../calculateMonthlyGross';
import { INSURANCES, MAX_DEPENDENTS, WITHHOLDING_PERCENTS } from '../netPayInput';

export const rateSetArbitrary = fc.constantFrom(rateSet2026, rateSet2027);

/** A uniform draw up to MAX_AMOUNT would almost never fall inside the withholding table. */
const amountArbitrary = fc.oneof(
  ...[500_000, 12_000_000, 150_000_000, MAX_AMOUNT].map((max) => fc.integer({ min: 1, max })),
);
const optionalAmountArbitrary = fc.oneof(fc.constant(undefined), amountArbitrary);

/** Generates valid inputs. `overrides` replaces the arbitraries of single fields. */
export function createInputArbitrary(overrides = {}) {
  return fc
    .record({
      mode: fc.constantFrom('employee', 'employee', 'employee', 'freelance'),
      period: fc.constantFrom('monthly', 'annual'),
      gross: amountArbitrary,
      nonTaxable: fc.oneof(fc.constantFrom(0, 200_000), amountArbitrary),
      dependents: fc.integer({ min: 1, max: MAX_DEPENDENTS }),
      children: fc.nat(MAX_DEPENDENTS - 1),
      payMonth: fc.integer({ min: 1, max: 12 }),
      includesSeverance: fc.boolean(),
      exemptInsurances: fc.subarray([...INSURANCES]),
      pensionBase: optionalAmountArbitrary,
      healthBase: optionalAmountArbitrary,
      withholdingPercent: fc.constantFrom(...WITHHOLDING_PERCENTS),
      taxMethod: fc.constantFrom(undefined, 'table', 'flat'),
      isExceptedOccupation: fc.boolean(),
      ...overrides,
    })
    .map((fields) =>
      createEmployeeInput({ ...fields, children: fields.children % fields.dependents }),
    )
    .filter((input) => input.nonTaxable < calculateMonthlyGross(input).amount);
}
