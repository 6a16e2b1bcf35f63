import type { NetPayResult } from '../netPay/calculateNetPay';
import { calculateLongTermCare } from '../netPay/calculatePremiums';
import { DEDUCTION_IDS, type Deductions } from '../netPay/deductions';
import { calculateLocalIncomeTax } from '../withholding';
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
  const calculated = deriveEmptyLines(deductions, result);
  const totalDeduction = DEDUCTION_IDS.reduce(
    (total, id) => total + (deductions[id] ?? calculated[id]),
    otherDeductions,
  );
  const expectedPaidAmount = result.monthlyGross - totalDeduction;
  return { totalDeduction, expectedPaidAmount, unexplainedAmount: expectedPaidAmount - paidAmount };
}

/** Returns `result`'s deductions, with long-term care and local tax following their typed source. */
function deriveEmptyLines(deductions: PayslipDeductions, result: NetPayResult): Deductions {
  const { rates } = result.details;
  const { healthPremium = result.healthPremium, incomeTax = result.incomeTax } = deductions;
  const hasLongTermCareLine =
    result.longTermCarePremium > 0 && !hasCombinedHealthLine(deductions, result);
  return {
    ...result,
    longTermCarePremium: hasLongTermCareLine
      ? calculateLongTermCare(healthPremium, rates).amount
      : 0,
    localIncomeTax: calculateLocalIncomeTax(incomeTax, rates).amount,
  };
}
