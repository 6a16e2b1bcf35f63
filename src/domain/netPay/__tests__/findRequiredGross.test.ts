import * as fc from 'fast-check';
import { createEmployeeInput } from '../../../../test/inputs';
import { rateSet2026 } from '../../../../test/rateSets';
import { calculateNetPay } from '../calculateNetPay';
import { findRequiredGross } from '../findRequiredGross';
import { createInputArbitrary, rateSetArbitrary } from './arbitraries';

function findGross(targetNetPay, overrides = {}, rateSet = rateSet2026) {
  const { gross, period, ...conditions } = createEmployeeInput(overrides);
  return findRequiredGross({ ...conditions, targetNetPay }, rateSet);
}

const getNetPay = (input, gross, rateSet) =>
  calculateNetPay({ ...input, period: 'monthly', gross }, rateSet).netPay;

test('returns the monthly gross, the annual gross and the resulting net pay', () => {
  expect(findGross(3_000_000)).toEqual({
    monthlyGross: 3_472_000,
    annualGross: 41_664_000,
    netPay: 3_000_070,
  });
});

test('applies non-taxable pay, dependents and children', () => {
  const overrides = { nonTaxable: 200_000, dependents: 3, children: 1 };

  expect(findGross(3_000_000, overrides).monthlyGross).toBe(3_319_000);
});

test('counts 13 months in an annual gross that includes severance', () => {
  expect(findGross(3_000_000, { includesSeverance: true }).annualGross).toBe(45_136_000);
});

test('returns a gross above nonTaxable', () => {
  expect(findGross(1, { nonTaxable: 200_000 }).monthlyGross).toBe(201_000);
});

test('ignores nonTaxable in freelance mode', () => {
  expect(findGross(967_000, { mode: 'freelance', nonTaxable: 2_000_000 }).monthlyGross).toBe(
    1_000_000,
  );
});

test('returns null when the gross would exceed the input limit', () => {
  expect(findGross(5_000_000_000)).toBeNull();
});

test.each([
  [4_776_100, 5_839_000],
  [4_776_101, 5_870_000],
  [7_534_920, 9_999_000],
  [7_534_921, 10_053_000],
])('maps target %i to %i next to a drop in net pay', (targetNetPay, expected) => {
  expect(findGross(targetNetPay).monthlyGross).toBe(expected);
});

test.each([
  [1, 12_000_000],
  [5_800_000, 5_880_000],
  [9_940_000, 10_060_000],
])('reaches the target, and no smaller multiple of 1,000 does, for gross %i to %i', (min, max) => {
  const inputArbitrary = createInputArbitrary({
    gross: fc.integer({ min, max }),
    nonTaxable: fc.constant(0),
    taxMethod: fc.constant('table'),
  });
  const property = fc.property(inputArbitrary, rateSetArbitrary, (input, rateSet) => {
    const targetNetPay = Math.max(1, getNetPay(input, input.gross, rateSet));
    // Net pay never exceeds gross, so the linear search can start at the target.
    let smallestGross = Math.ceil(targetNetPay / 1_000) * 1_000;
    while (getNetPay(input, smallestGross, rateSet) < targetNetPay) smallestGross += 1_000;

    expect(findGross(targetNetPay, input, rateSet).monthlyGross).toBe(smallestGross);
  });

  fc.assert(property, { seed: 2026, numRuns: 12 });
});

test('reaches the target, and 1,000 less does not, over the whole input range', () => {
  const property = fc.property(createInputArbitrary(), rateSetArbitrary, (input, rateSet) => {
    const targetNetPay = getNetPay(input, Math.ceil(input.gross / 1_000) * 1_000, rateSet);
    fc.pre(targetNetPay > input.nonTaxable + 1_000);

    const { monthlyGross } = findGross(targetNetPay, input, rateSet);

    expect(getNetPay(input, monthlyGross, rateSet)).toBeGreaterThanOrEqual(targetNetPay);
    expect(getNetPay(input, monthlyGross - 1_000, rateSet)).toBeLessThan(targetNetPay);
  });

  fc.assert(property, { seed: 2026, numRuns: 300 });
});
