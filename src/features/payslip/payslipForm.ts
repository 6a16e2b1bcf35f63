import { DEDUCTION_IDS, type DeductionId } from '@/domain/netPay/deductions';
import type { PayslipDeductions } from '@/domain/payslip/payslip';
import { createFormReader, type FormErrors } from '@/shared/form/createFormReader';
import type { FormState } from '@/shared/form/createFormStore';
import { optionalAmountFieldSchema } from '@/shared/form/fieldSchemas';
import { createStoreContext } from '@/shared/state/createStoreContext';

export type PayslipFormValues = Readonly<
  Record<DeductionId | 'otherDeductions' | 'paidAmount', string>
>;

export const EMPTY_PAYSLIP_VALUES: PayslipFormValues = {
  pensionPremium: '',
  healthPremium: '',
  longTermCarePremium: '',
  employmentPremium: '',
  incomeTax: '',
  localIncomeTax: '',
  otherDeductions: '',
  paidAmount: '',
};

/** The store outlives the screen, so going back to change the gross keeps the typed payslip. */
export const [PayslipFormContext, usePayslipForm] =
  createStoreContext<FormState<PayslipFormValues>>('PayslipFormContext');

export type ParsedPayslipForm = Readonly<{
  /** Holds the valid lines only. A typed 0 is a line, and an empty field is not. */
  deductions: PayslipDeductions;
  otherDeductions: number;
  /** Undefined while it is empty or any field is invalid. */
  paidAmount: number | undefined;
  errors: FormErrors<PayslipFormValues>;
}>;

export function parsePayslipForm(values: PayslipFormValues): ParsedPayslipForm {
  const reader = createFormReader(values);
  const deductions: Partial<Record<DeductionId, number>> = {};
  for (const id of DEDUCTION_IDS) {
    const amount = reader.readField(id, optionalAmountFieldSchema);
    if (amount !== undefined) deductions[id] = amount;
  }
  const otherDeductions = reader.readField('otherDeductions', optionalAmountFieldSchema) ?? 0;
  const paidAmount = reader.readField('paidAmount', optionalAmountFieldSchema);
  return {
    deductions,
    otherDeductions,
    paidAmount: reader.hasErrors() ? undefined : paidAmount,
    errors: reader.errors,
  };
}
