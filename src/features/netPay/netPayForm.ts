import {
  DEFAULT_WITHHOLDING_PERCENT,
  type Insurance,
  type NetPayInput,
  type WithholdingPercent,
} from '@/domain/netPay/netPayInput';
import { toAmountText } from '@/shared/form/amountText';
import type { FormState } from '@/shared/form/createFormStore';
import { createStoreContext } from '@/shared/state/createStoreContext';

export type NetPayFormValues = Readonly<{
  mode: NetPayInput['mode'];
  period: NetPayInput['period'];
  gross: string;
  nonTaxable: string;
  dependents: string;
  children: string;
  /** Null follows the active rate year and its default month. */
  payYearMonth: Readonly<{ year: number; month: number }> | null;
  exemptInsurances: readonly Insurance[];
  pensionBase: string;
  healthBase: string;
  withholdingPercent: WithholdingPercent;
  isFlatTax: boolean;
  includesSeverance: boolean;
  isExceptedOccupation: boolean;
  /** The hourly calculator switched pension and health off because of short hours. */
  isShortHoursExemption: boolean;
}>;

export const DEFAULT_NET_PAY_VALUES: NetPayFormValues = {
  mode: 'employee',
  period: 'monthly',
  gross: '',
  nonTaxable: '',
  dependents: '1',
  children: '0',
  payYearMonth: null,
  exemptInsurances: [],
  pensionBase: '',
  healthBase: '',
  withholdingPercent: DEFAULT_WITHHOLDING_PERCENT,
  isFlatTax: false,
  includesSeverance: false,
  isExceptedOccupation: false,
  isShortHoursExemption: false,
};

export const [NetPayFormContext, useNetPayForm] =
  createStoreContext<FormState<NetPayFormValues>>('NetPayFormContext');

export function toNetPayFormValues(input: NetPayInput, rateYear: number): NetPayFormValues {
  return {
    mode: input.mode,
    period: input.period,
    gross: toAmountText(input.gross),
    nonTaxable: toAmountText(input.nonTaxable),
    dependents: String(input.dependents),
    children: String(input.children),
    payYearMonth: { year: rateYear, month: input.payMonth },
    exemptInsurances: input.exemptInsurances ?? [],
    pensionBase: toAmountText(input.pensionBase),
    healthBase: toAmountText(input.healthBase),
    withholdingPercent: input.withholdingPercent ?? DEFAULT_WITHHOLDING_PERCENT,
    isFlatTax: input.taxMethod === 'flat',
    includesSeverance: input.includesSeverance ?? false,
    isExceptedOccupation: input.isExceptedOccupation ?? false,
    isShortHoursExemption: false,
  };
}
