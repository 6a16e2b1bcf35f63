import type { Insurance } from './netPayInput';

export const DEDUCTION_IDS = [
  'pensionPremium',
  'healthPremium',
  'longTermCarePremium',
  'employmentPremium',
  'incomeTax',
  'localIncomeTax',
] as const;

export type DeductionId = (typeof DEDUCTION_IDS)[number];
export type Deductions = Readonly<Record<DeductionId, number>>;

export function getPremiumId(insurance: Insurance): DeductionId {
  return `${insurance}Premium`;
}

export function sumDeductions(deductions: Deductions): number {
  return DEDUCTION_IDS.reduce((total, id) => total + deductions[id], 0);
}
