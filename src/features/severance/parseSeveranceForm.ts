import type { Employment } from '@/domain/employment';
import { assessEligibility, type Eligibility } from '@/domain/severance/assessEligibility';
import { getWageWindow, type WageWindow } from '@/domain/severance/getWageWindow';
import type { SeveranceWages } from '@/domain/severance/severanceInput';
import { createFormReader, type FormErrors, type FormReader } from '@/shared/form/createFormReader';
import {
  createQuantityFieldSchema,
  dateFieldSchema,
  optionalAmountFieldSchema,
  positiveAmountFieldSchema,
  weeklyHoursFieldSchema,
  type QuantityRange,
} from '@/shared/form/fieldSchemas';
import { formatDays } from '@/shared/format/numberFormat';
import type { SeveranceLeaveInput } from '@/shared/snapshot/calculationSnapshot';
import type { SeveranceFormValues } from './severanceForm';

export const EXCLUDED_DAYS_RANGE: QuantityRange = {
  min: 0,
  max: 999,
  unit: '일',
  step: 1,
  multipleOf: 1,
};
export const USED_LEAVE_RANGE: QuantityRange = {
  min: 0,
  max: 99,
  unit: '일',
  step: 0.5,
  multipleOf: 0.5,
};

const excludedDaysSchema = createQuantityFieldSchema(EXCLUDED_DAYS_RANGE);
const usedLeaveSchema = createQuantityFieldSchema(USED_LEAVE_RANGE);

type Reader = FormReader<SeveranceFormValues>;

export type ParsedSeveranceForm = Readonly<{
  /** Null until the visible section can be calculated. The other one never blocks it. */
  input: SeveranceLeaveInput | null;
  /** Both need only the dates and weekly hours. */
  employment: Employment | null;
  eligibility: Eligibility | null;
  wageWindow: WageWindow | null;
  /** The errors of the fields that are on screen. */
  errors: FormErrors<SeveranceFormValues>;
}>;

export function parseSeveranceForm(values: SeveranceFormValues): ParsedSeveranceForm {
  const reader = createFormReader(values);
  const { employment, wageWindow } = readEmployment(reader);
  const eligibility = employment && assessEligibility(employment);

  // A hidden field gets its own reader, so that its error neither shows nor blocks the result.
  const getReader = (isVisible: boolean): Reader => (isVisible ? reader : createFormReader(values));
  const showsWages = values.section === 'severance' && eligibility?.isEligible !== false;
  const showsLeave = values.section === 'leave' && eligibility?.hasQualifyingHours === true;

  const ordinaryWageReader = getReader(showsWages || showsLeave);
  const monthlyOrdinaryWage = ordinaryWageReader.readField(
    'monthlyOrdinaryWage',
    optionalAmountFieldSchema,
  );
  const wages = readWages(getReader(showsWages), wageWindow);
  const usedLeaveDays = getReader(showsLeave).readField('usedLeaveDays', usedLeaveSchema);
  const leaveOptions =
    usedLeaveDays === undefined ? null : { leaveBasis: values.leaveBasis, usedLeaveDays };

  const isComplete = employment !== null && !reader.hasErrors() && (wages !== null || !showsWages);
  const input = isComplete
    ? {
        primarySection: values.section,
        employment: { ...employment, monthlyOrdinaryWage },
        wages,
        leaveOptions,
      }
    : null;
  return { input, employment, eligibility, wageWindow, errors: reader.errors };
}

function readEmployment(reader: Reader): Pick<ParsedSeveranceForm, 'employment' | 'wageWindow'> {
  const start = reader.readField('start', dateFieldSchema);
  const end = reader.readField('end', dateFieldSchema);
  const weeklyHours = reader.readField('weeklyHours', weeklyHoursFieldSchema);
  if (start && end && end <= start) reader.addError('end', '입사일보다 뒤의 날짜를 넣어 주세요');
  return {
    employment: start && end && !reader.hasErrors() ? { start, end, weeklyHours } : null,
    wageWindow: end ? getWageWindow(end) : null,
  };
}

function readWages(reader: Reader, wageWindow: WageWindow | null): SeveranceWages | null {
  const last3MonthsWages = reader.readField('last3MonthsWages', positiveAmountFieldSchema);
  const annualBonus = reader.readField('annualBonus', optionalAmountFieldSchema) ?? 0;
  const leavePay = reader.readField('leavePay', optionalAmountFieldSchema) ?? 0;
  const departureInsurancePayout = reader.readField(
    'departureInsurancePayout',
    optionalAmountFieldSchema,
  );
  const excludedDays = reader.readField('excludedDays', excludedDaysSchema) ?? 0;
  if (wageWindow && excludedDays >= wageWindow.dayCount) {
    reader.addError(
      'excludedDays',
      `${formatDays(wageWindow.dayCount)}보다 적게 넣어 주세요. 3개월을 모두 쉬었다면 쉬기 전 3개월이 기준인데, 이 경우는 앱에서 계산하지 못해요`,
    );
  }
  if (last3MonthsWages === undefined || reader.hasErrors()) return null;
  return { last3MonthsWages, annualBonus, leavePay, excludedDays, departureInsurancePayout };
}
