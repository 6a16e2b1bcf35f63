import type { NetPayResult } from '../netPay/calculateNetPay';
import { DEDUCTION_IDS } from '../netPay/deductions';
import { hasCombinedHealthLine, type PayslipDeductions } from './payslip';

export type PayslipTotals = Readonly<{
  deductions: PayslipDeductions;
  otherDeductions: number;
  paidAmount: number;
}>;

export type Reconciliation = Readonly<{
  totalDeduction: number;
  expectedPaidAmount: number;
  /** Positive when less was paid than the deductions account for. */
  unexplainedAmount: number;
}>;

/** Compares `paidAmount` with gross less all deductions. An empty line counts as calculated. */
export function reconcilePayslip(
  { deductions, otherDeductions, paidAmount }: PayslipTotals,
  result: NetPayResult,
): Reconciliation {
  const longTermCarePremium = hasCombinedHealthLine(deductions, result)
    ? 0
    : result.longTermCarePremium;
  const calculated = { ...result, longTermCarePremium };
  const totalDeduction = DEDUCTION_IDS.reduce(
    (total, id) => total + (deductions[id] ?? calculated[id]),
    otherDeductions,
  );
  const expectedPaidAmount = result.monthlyGross - totalDeduction;
  return { totalDeduction, expectedPaidAmount, unexplainedAmount: expectedPaidAmount - paidAmount };
}
