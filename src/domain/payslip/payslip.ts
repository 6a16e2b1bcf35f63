import type { Deductions } from '../netPay/deductions';
import type { NetPayInput } from '../netPay/netPayInput';
import type { RateSet } from '../rates/rateSet';

/** The deductions typed from a payslip. A line that was left empty is absent. */
export type PayslipDeductions = Partial<Deductions>;

/** The arguments of one `calculateNetPay` call. */
export type Scenario = Readonly<{ input: NetPayInput; rateSet: RateSet }>;

/** A cause that is an input of the calculator: `scenario` reproduces the typed amount. */
export type InputCause = Readonly<{
  kind:
    | 'notEnrolled'
    | 'otherRates'
    | 'nonTaxable'
    | 'withholdingPercent'
    | 'familySize'
    | 'flatTax'
    | 'tableTax'
    | 'freelance'
    | 'assessedBase';
  scenario: Scenario;
}>;

/** A cause that lies in the payslip's own arithmetic, so no input reproduces it. */
export type ArithmeticCause = Readonly<{
  kind:
    | 'employerShare'
    | 'combinedHealthLine'
    | 'duplicateLongTermCare'
    | 'followsHealthPremium'
    | 'followsIncomeTax';
  scenario?: undefined;
}>;

export type PayslipCause = InputCause | ArithmeticCause;

/** Tells whether the typed health premium equals health and long-term care together. */
export function hasCombinedHealthLine(typed: PayslipDeductions, calculated: Deductions): boolean {
  const { healthPremium, longTermCarePremium } = calculated;
  return longTermCarePremium > 0 && typed.healthPremium === healthPremium + longTermCarePremium;
}
