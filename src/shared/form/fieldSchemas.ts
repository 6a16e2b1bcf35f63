import { z } from 'zod';
import { getYear, type CalendarDate } from '@/domain/calendarDate';
import { MAX_AMOUNT, MAX_WEEKLY_HOURS, MIN_WEEKLY_HOURS } from '@/domain/limits';
import { formatKoreanWon } from '../format/numberFormat';
import { parseAmountText, type AmountTextError } from './amountText';
import { parseDateText } from './dateText';
import { parseQuantityText } from './quantityText';

/** Turns a field's text into its value. An empty optional field gives undefined. */
export type FieldSchema<Value> = z.ZodType<Value | undefined, z.ZodTypeDef, string>;

/** The rules of a stepper field. `multipleOf` is the finest value allowed, `step` one button press. */
export type QuantityRange = Readonly<{
  min: number;
  max: number;
  unit: string;
  step: number;
  multipleOf?: number;
}>;

export const MIN_DATE: CalendarDate = '1960-01-01';
export const MAX_DATE: CalendarDate = '2099-12-31';
export const WEEKLY_HOURS_RANGE: QuantityRange = {
  min: MIN_WEEKLY_HOURS,
  max: MAX_WEEKLY_HOURS,
  unit: '시간',
  step: 1,
};

const AMOUNT_ERROR_MESSAGES: Readonly<Record<AmountTextError, string>> = {
  negative: '빼기(−) 없이 숫자만 넣어 주세요',
  fraction: '소수점 없이 원 단위 숫자로 넣어 주세요',
  syntax: '3000000처럼 숫자로 넣어 주세요',
};

/** `isIncomplete` marks text that further typing can still make valid. */
function rejectText(context: z.RefinementCtx, message: string, isIncomplete = false): never {
  context.addIssue({ code: 'custom', message, params: { isIncomplete } });
  return z.NEVER;
}

export function createAmountFieldSchema(min: number, max = MAX_AMOUNT): FieldSchema<number> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return undefined;
    const amount = parseAmountText(text);
    if (typeof amount === 'string') return rejectText(context, AMOUNT_ERROR_MESSAGES[amount]);
    // Several zeros remain while the user replaces an amount's first digit.
    if (amount < min)
      return rejectText(context, `${formatKoreanWon(min)} 이상 넣어 주세요`, text.length > 1);
    if (amount > max) return rejectText(context, `${formatKoreanWon(max)}까지 넣을 수 있어요`);
    return amount;
  });
}

export const optionalAmountFieldSchema = createAmountFieldSchema(0);
export const positiveAmountFieldSchema = createAmountFieldSchema(1);

export function createQuantityFieldSchema({
  min,
  max,
  unit,
  multipleOf,
}: QuantityRange): FieldSchema<number> {
  const rangeMessage = `${min}${unit}부터 ${max}${unit}까지 숫자로 넣어 주세요`;
  return z.string().transform((text, context) => {
    const isEmpty = text.trim() === '';
    const quantity = isEmpty ? 0 : parseQuantityText(text);
    if (quantity === null) return rejectText(context, rangeMessage, /^[.,]$/.test(text));
    const typedUnit = /[가-힣]+/.exec(text)?.[0] ?? unit;
    if (typedUnit !== unit) return rejectText(context, rangeMessage);
    if (quantity < min) return rejectText(context, rangeMessage, isEmpty || min < 1);
    if (quantity > max) return rejectText(context, rangeMessage);
    if (multipleOf && quantity % multipleOf !== 0)
      return rejectText(context, `${multipleOf}${unit} 단위로 넣어 주세요`);
    return quantity;
  });
}

export const weeklyHoursFieldSchema = createQuantityFieldSchema(WEEKLY_HOURS_RANGE);

export const dateFieldSchema: FieldSchema<CalendarDate> = z.string().transform((text, context) => {
  if (text.trim() === '') return undefined;
  const { date, error } = parseDateText(text);
  if (error === 'incomplete')
    return rejectText(context, '날짜를 20210302처럼 8자리로 넣어 주세요', true);
  if (date === undefined)
    return rejectText(context, '달력에 없는 날짜예요. 월과 일을 확인해 주세요');
  if (date < MIN_DATE || date > MAX_DATE) {
    return rejectText(
      context,
      `${getYear(MIN_DATE)}년부터 ${getYear(MAX_DATE)}년까지 넣을 수 있어요`,
    );
  }
  return date;
});
