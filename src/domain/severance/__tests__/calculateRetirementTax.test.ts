import { rateSet2026 } from '../../../../test/rateSets';
import { calculateRetirementTax } from '../calculateRetirementTax';

const calculateTax = (severancePay, start, end = '2026-12-31') =>
  calculateRetirementTax(severancePay, { start, end }, rateSet2026);

test("matches the National Tax Service's example of 100,000,000 after 20 years", () => {
  expect(calculateTax(100_000_000, '2007-01-01')).toMatchObject({
    serviceYears: 20,
    serviceDeduction: { amount: 40_000_000 },
    convertedPay: 36_000_000,
    convertedPayDeduction: { amount: 24_800_000 },
    taxBase: 11_200_000,
    bracketTax: { amount: 672_000 },
    incomeTax: { amount: 1_120_000 },
    localIncomeTax: { amount: 112_000 },
    afterTaxPay: 98_768_000,
  });
});

test.each([
  [900_000, '2026-01-01', 0],
  [1_710_000, '2026-01-01', 1_040],
  [12_345_678, '2024-01-01', 176_290],
  [30_000_000, '2022-01-01', 775_000],
  [50_000_000, '2020-01-01', 1_446_240],
  [300_000_000, '2002-01-01', 12_368_750],
  [1_000_000_000, '1997-01-01', 135_495_000],
])('taxes %i for service from %s at %i', (severancePay, start, expected) => {
  expect(calculateTax(severancePay, start).incomeTax.amount).toBe(expected);
});

test('waives a tax under 1,000 won', () => {
  expect(calculateTax(1_700_000, '2026-01-01').incomeTax).toEqual({
    unrounded: 800,
    amount: 0,
    isWaived: true,
  });
});

test.each([
  ['2021-03-02', '2026-03-01', 5],
  ['2021-03-02', '2026-03-02', 6],
  ['2020-02-29', '2025-02-28', 5],
  ['2020-02-29', '2025-03-01', 6],
])('counts %s to %s as %i service years', (start, end, expected) => {
  expect(calculateTax(10_000_000, start, end).serviceYears).toBe(expected);
});
