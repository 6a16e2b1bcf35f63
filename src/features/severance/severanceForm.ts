import { getWeeklyHours } from '@/domain/employment';
import { DEFAULT_LEAVE_BASIS, type LeaveBasis } from '@/domain/leave/leaveInput';
import { FULL_TIME_WEEKLY_HOURS } from '@/domain/workingHours';
import { toAmountText } from '@/shared/form/amountText';
import type { FormState, FormStore } from '@/shared/form/createFormStore';
import { formatDate } from '@/shared/format/dateFormat';
import type { SeveranceLeaveInput } from '@/shared/snapshot/calculationSnapshot';
import { createStoreContext } from '@/shared/state/createStoreContext';
import { getToday, subscribeToForeground } from '@/shared/state/useToday';

export type SeveranceFormValues = Readonly<{
  section: SeveranceLeaveInput['primarySection'];
  start: string;
  end: string;
  weeklyHours: string;
  monthlyOrdinaryWage: string;
  last3MonthsWages: string;
  annualBonus: string;
  leavePay: string;
  excludedDays: string;
  departureInsurancePayout: string;
  leaveBasis: LeaveBasis;
  usedLeaveDays: string;
}>;

export function createDefaultSeveranceValues(): SeveranceFormValues {
  return {
    section: 'severance',
    start: '',
    end: formatDate(getToday()),
    weeklyHours: String(FULL_TIME_WEEKLY_HOURS),
    monthlyOrdinaryWage: '',
    last3MonthsWages: '',
    annualBonus: '',
    leavePay: '',
    excludedDays: '0',
    departureInsurancePayout: '',
    leaveBasis: DEFAULT_LEAVE_BASIS,
    usedLeaveDays: '0',
  };
}

export const [SeveranceFormContext, useSeveranceForm] =
  createStoreContext<FormState<SeveranceFormValues>>('SeveranceFormContext');

export function toSeveranceFormValues({
  primarySection,
  employment,
  wages,
  leaveOptions,
}: SeveranceLeaveInput): SeveranceFormValues {
  return {
    section: primarySection,
    start: formatDate(employment.start),
    end: formatDate(employment.end),
    weeklyHours: String(getWeeklyHours(employment)),
    monthlyOrdinaryWage: toAmountText(employment.monthlyOrdinaryWage),
    last3MonthsWages: toAmountText(wages?.last3MonthsWages),
    annualBonus: toAmountText(wages?.annualBonus),
    leavePay: toAmountText(wages?.leavePay),
    excludedDays: String(wages?.excludedDays ?? 0),
    departureInsurancePayout: toAmountText(wages?.departureInsurancePayout),
    leaveBasis: leaveOptions?.leaveBasis ?? DEFAULT_LEAVE_BASIS,
    usedLeaveDays: String(leaveOptions?.usedLeaveDays ?? 0),
  };
}

/** Keeps an unedited end date at today when the app resumes. Returns the unsubscriber. */
export function syncEndDateWithToday(formStore: FormStore<SeveranceFormValues>): () => void {
  let defaultText = formStore.getInitialState().values.end;
  return subscribeToForeground(() => {
    const { values, setValues } = formStore.getState();
    if (values.end !== defaultText) return;
    defaultText = formatDate(getToday());
    setValues({ end: defaultText });
  });
}
