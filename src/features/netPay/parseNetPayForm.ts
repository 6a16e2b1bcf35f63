import { calculateMonthlyGross } from '@/domain/netPay/calculateMonthlyGross';
import {
  MAX_DEPENDENTS,
  type NetPayConditions,
  type NetPayInput,
} from '@/domain/netPay/netPayInput';
import { createFormReader, type FormErrors, type FormReader } from '@/shared/form/createFormReader';
import {
  createQuantityFieldSchema,
  optionalAmountFieldSchema,
  positiveAmountFieldSchema,
  type QuantityRange,
} from '@/shared/form/fieldSchemas';
import { formatWon } from '@/shared/format/numberFormat';
import type { NetPayFormValues } from './netPayForm';

export const DEPENDENTS_RANGE: QuantityRange = {
  min: 1,
  max: MAX_DEPENDENTS,
  unit: '명',
  step: 1,
  multipleOf: 1,
};
export const CHILDREN_RANGE: QuantityRange = {
  ...DEPENDENTS_RANGE,
  min: 0,
  max: MAX_DEPENDENTS - 1,
};

const dependentsSchema = createQuantityFieldSchema(DEPENDENTS_RANGE);
const childrenSchema = createQuantityFieldSchema(CHILDREN_RANGE);

export type ParsedNetPayForm = Readonly<{
  input: NetPayInput | null;
  /** Valid even while the gross is not, for finding the required gross. */
  conditions: NetPayConditions | null;
  gross: number | undefined;
  errors: FormErrors<NetPayFormValues>;
}>;

/** Validates the visible fields. Text in a hidden field is kept, but ignored. */
export function parseNetPayForm(values: NetPayFormValues, payMonth: number): ParsedNetPayForm {
  const reader = createFormReader(values);
  const { errors } = reader;
  const conditions = readConditions(values, reader, payMonth);
  const gross = reader.readField('gross', positiveAmountFieldSchema);
  if (!conditions || gross === undefined) return { input: null, conditions, gross, errors };

  const input: NetPayInput = { ...conditions, period: values.period, gross };
  const monthlyGross = calculateMonthlyGross(input);
  if (monthlyGross.amount < 1) {
    reader.addError(
      'gross',
      `1년 금액은 ${formatWon(monthlyGross.divisor)} 이상 넣어 주세요`,
      'gross',
    );
  } else if (input.nonTaxable >= monthlyGross.amount) {
    reader.addError('nonTaxable', '비과세액은 세전 월급보다 적어야 해요', 'gross');
  }
  return { input: reader.hasErrors() ? null : input, conditions, gross, errors };
}

function readConditions(
  values: NetPayFormValues,
  reader: FormReader<NetPayFormValues>,
  payMonth: number,
): NetPayConditions | null {
  const { mode, exemptInsurances, isExceptedOccupation } = values;
  if (mode === 'freelance') {
    return { mode, payMonth, nonTaxable: 0, dependents: 1, children: 0, isExceptedOccupation };
  }

  function readAssessedBase(insurance: 'pension' | 'health'): number | undefined {
    if (exemptInsurances.includes(insurance)) return undefined;
    return reader.readField(`${insurance}Base`, optionalAmountFieldSchema) || undefined;
  }

  const nonTaxable = reader.readField('nonTaxable', optionalAmountFieldSchema) ?? 0;
  const pensionBase = readAssessedBase('pension');
  const healthBase = readAssessedBase('health');
  const dependents = reader.readField('dependents', dependentsSchema);
  const children = reader.readField('children', childrenSchema);
  if (dependents === undefined || children === undefined) return null;
  if (children >= dependents) {
    reader.addError(
      'children',
      `자녀도 부양가족이에요. 부양가족을 ${children + 1}명 이상으로 늘려 주세요`,
    );
  }
  if (reader.hasErrors()) return null;

  return {
    mode,
    payMonth,
    nonTaxable,
    dependents,
    children,
    exemptInsurances: [...exemptInsurances],
    pensionBase,
    healthBase,
    withholdingPercent: values.withholdingPercent,
    taxMethod: values.isFlatTax ? 'flat' : 'table',
    includesSeverance: values.includesSeverance && values.period === 'annual',
  };
}
