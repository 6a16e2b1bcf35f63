import {
  DAYS_PER_WEEK,
  HOURS_PER_DAY,
  MAX_HOURLY_RATE,
  NIGHT_HOURS_PER_DAY,
  type HourlyInput,
} from '@/domain/hourly/hourlyInput';
import { createFormReader, type FormErrors } from '@/shared/form/createFormReader';
import {
  createAmountFieldSchema,
  createQuantityFieldSchema,
  WEEKLY_HOURS_RANGE,
  weeklyHoursFieldSchema,
  type QuantityRange,
} from '@/shared/form/fieldSchemas';
import { formatHours } from '@/shared/format/numberFormat';
import type { HourlyFormValues } from './hourlyForm';

export const WORKDAYS_RANGE: QuantityRange = {
  min: 1,
  max: DAYS_PER_WEEK,
  unit: '일',
  step: 1,
  multipleOf: 1,
};
export const NIGHT_HOURS_RANGE: QuantityRange = { ...WEEKLY_HOURS_RANGE, min: 0 };

const rateSchema = createAmountFieldSchema(1, MAX_HOURLY_RATE);
const workdaysSchema = createQuantityFieldSchema(WORKDAYS_RANGE);
const nightHoursSchema = createQuantityFieldSchema(NIGHT_HOURS_RANGE);

export type ParsedHourlyForm = Readonly<{
  input: HourlyInput | null;
  /** The fields that are valid on their own, for captions that need no complete form. */
  fields: Partial<HourlyInput>;
  errors: FormErrors<HourlyFormValues>;
}>;

export function parseHourlyForm(values: HourlyFormValues): ParsedHourlyForm {
  const reader = createFormReader(values);
  const { errors } = reader;
  const rate = reader.readField('rate', rateSchema);
  const weeklyHours = reader.readField('weeklyHours', weeklyHoursFieldSchema);
  const daysPerWeek = reader.readField('daysPerWeek', workdaysSchema);
  const nightHours = reader.readField('nightHours', nightHoursSchema) ?? 0;
  const fields = { rate, weeklyHours, daysPerWeek, nightHours };
  if (weeklyHours === undefined || daysPerWeek === undefined)
    return { input: null, fields, errors };

  if (weeklyHours > HOURS_PER_DAY * daysPerWeek) {
    reader.addError(
      'weeklyHours',
      '하루 24시간을 넘어요. 근무시간을 줄이거나 근무일을 늘려 주세요',
    );
  }
  if (nightHours > NIGHT_HOURS_PER_DAY * daysPerWeek) {
    reader.addError(
      'nightHours',
      `야간은 하루 ${formatHours(NIGHT_HOURS_PER_DAY)}이라, 주 ${formatHours(NIGHT_HOURS_PER_DAY * daysPerWeek)}까지 넣을 수 있어요`,
    );
  } else if (nightHours > weeklyHours) {
    reader.addError('nightHours', '야간 근무는 주 근무시간보다 많을 수 없어요', 'weeklyHours');
  }
  if (rate === undefined || reader.hasErrors()) return { input: null, fields, errors };

  const { probation, hasFiveOrMoreEmployees } = values;
  return {
    input: { rate, weeklyHours, daysPerWeek, nightHours, probation, hasFiveOrMoreEmployees },
    fields,
    errors,
  };
}
