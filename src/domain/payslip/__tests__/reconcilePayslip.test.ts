import { createEmployeeInput } from '../../../../test/inputs';
import { rateSet2026 } from '../../../../test/rateSets';
import { calculateNetPay } from '../../netPay/calculateNetPay';
import { reconcilePayslip } from '../reconcilePayslip';

function reconcileTotals(overrides) {
  const totals = { deductions: {}, otherDeductions: 0, paidAmount: 2_626_700, ...overrides };
  return reconcilePayslip(totals, calculateNetPay(createEmployeeInput(), rateSet2026));
}

test('counts absent lines as calculated', () => {
  expect(reconcileTotals({ deductions: {} })).toEqual({
    totalDeduction: 373_300,
    expectedPaidAmount: 2_626_700,
    unexplainedAmount: 0,
  });
});

test('counts an undefined line as calculated', () => {
  expect(reconcileTotals({ deductions: { incomeTax: undefined } }).totalDeduction).toBe(373_300);
});

test.each([
  [150_000, 380_800],
  [0, 230_800],
])(
  'counts a typed pension premium of %i instead of the calculated one',
  (pensionPremium, expected) => {
    expect(reconcileTotals({ deductions: { pensionPremium } }).totalDeduction).toBe(expected);
  },
);

test('subtracts otherDeductions', () => {
  expect(reconcileTotals({ otherDeductions: 200_000 }).expectedPaidAmount).toBe(2_426_700);
});

test.each([
  [2_576_700, 50_000],
  [2_636_700, -10_000],
])('with paidAmount %i leaves %i unexplained', (paidAmount, expected) => {
  expect(reconcileTotals({ paidAmount }).unexplainedAmount).toBe(expected);
});

test('counts long-term care once when the health line includes it', () => {
  expect(reconcileTotals({ deductions: { healthPremium: 122_020 } }).totalDeduction).toBe(373_300);
});

test('counts long-term care twice when the payslip deducts it twice', () => {
  const deductions = { healthPremium: 122_020, longTermCarePremium: 14_170 };

  expect(reconcileTotals({ deductions }).totalDeduction).toBe(387_470);
});
