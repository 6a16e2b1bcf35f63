import type { HourlyInput } from '@/domain/hourly/hourlyInput';
import { toAmountText } from '@/shared/form/amountText';
import type { FormState } from '@/shared/form/createFormStore';
import { createStoreContext } from '@/shared/state/createStoreContext';

export type HourlyFormValues = Readonly<{
  rate: string;
  weeklyHours: string;
  daysPerWeek: string;
  nightHours: string;
  probation: boolean;
  hasFiveOrMoreEmployees: boolean;
  /** Null follows the active rate year. */
  rateYear: number | null;
}>;

export const DEFAULT_HOURLY_VALUES: HourlyFormValues = {
  rate: '',
  weeklyHours: '40',
  daysPerWeek: '5',
  nightHours: '0',
  probation: false,
  hasFiveOrMoreEmployees: false,
  rateYear: null,
};

export const [HourlyFormContext, useHourlyForm] =
  createStoreContext<FormState<HourlyFormValues>>('HourlyFormContext');

export function toHourlyFormValues(input: HourlyInput, rateYear: number): HourlyFormValues {
  return {
    rate: toAmountText(input.rate),
    weeklyHours: String(input.weeklyHours),
    daysPerWeek: String(input.daysPerWeek),
    nightHours: String(input.nightHours ?? 0),
    probation: input.probation,
    hasFiveOrMoreEmployees: input.hasFiveOrMoreEmployees ?? false,
    rateYear,
  };
}
