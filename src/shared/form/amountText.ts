import Big from 'big.js';
import { formatNumber, groupDigits, KOREAN_UNIT_VALUES } from '../format/numberFormat';

export type AmountTextError = 'negative' | 'fraction' | 'syntax';

/** An optional 억 part, an optional 만 part, and won only after 만, since "1억 2000" is ambiguous. */
const KOREAN_UNITS_PATTERN = /^(?:(\d+(?:\.\d{1,2})?)억)?(?:(\d+(?:\.\d{1,2})?)만(\d{1,4})?)?$/;
/** A comma that cannot be a group separator, even after one edit: "3000000,5" or "1,5억". */
const DECIMAL_COMMA_PATTERN = /^\d{4,},\d{1,2}$|,\d{1,2}[억만]/;

function removeCurrencyMarks(text: string): string {
  // Korean Windows types the won sign as a backslash.
  return text
    .normalize('NFKC')
    .replace(/[\s\u200B-\u200F]/g, '')
    .replace(/^(₩|\\|KRW)|(원|KRW)$/gi, '');
}

/** Detects pasted cells such as "74,350 7,430". A space may only stand in for every group comma. */
function hasSeveralNumbers(text: string): boolean {
  return /\d\s+\d/.test(text) && /[,\t\n]|\d\s+(?!\d{3}\b)\d/.test(text.trim());
}

function normalizeAmountText(text: string): string {
  if (hasSeveralNumbers(text)) return text;
  const bareText = removeCurrencyMarks(text);
  return bareText.replaceAll(',', DECIMAL_COMMA_PATTERN.test(bareText) ? '.' : '');
}

/** Reads a whole, non-negative amount of won as people type or paste it. */
export function parseAmountText(text: string): number | AmountTextError {
  const normalizedText = normalizeAmountText(text);
  if (/^\d+$/.test(normalizedText)) return Number(normalizedText);
  if (/^[-−–]/.test(normalizedText)) return 'negative';
  if (/^[\d.]+$/.test(normalizedText)) return 'fraction';

  const match = KOREAN_UNITS_PATTERN.exec(normalizedText);
  if (!match || normalizedText === '') return 'syntax';
  const [, hundredMillions = 0, tenThousands = 0, ones = 0] = match;
  return Big(hundredMillions)
    .times(KOREAN_UNIT_VALUES.억)
    .plus(Big(tenThousands).times(KOREAN_UNIT_VALUES.만))
    .plus(ones)
    .toNumber();
}

/**
 * Groups the digits of a field that is being edited, and leaves any other text as typed. An edit
 * inside grouped digits also stays as typed, since moving the commas would misplace the caret.
 */
export function groupAmountText(text: string, previousText: string): string {
  const isEditAtEnd = text.startsWith(previousText) || previousText.startsWith(text);
  if (!isEditAtEnd && /^\d*,[\d,]*$/.test(text)) return text;
  const normalizedText = normalizeAmountText(text);
  return /^\d+$/.test(normalizedText) ? groupDigits(normalizedText) : text;
}

/** Rewrites a readable amount as grouped digits, for a field that has lost focus. */
export function canonicalizeAmountText(text: string): string {
  const amount = parseAmountText(text);
  return typeof amount === 'number' && Number.isSafeInteger(amount) ? formatNumber(amount) : text;
}

/** Converts an optional amount to field text. An absent or zero amount is an empty field. */
export function toAmountText(amount: number | undefined): string {
  return amount ? formatNumber(amount) : '';
}

/** Describes an optional amount field as "label 1,000원". Returns null unless it is positive. */
export function describeAmountText(label: string, text: string): string | null {
  const amount = parseAmountText(text);
  return typeof amount === 'number' && Number.isSafeInteger(amount) && amount > 0
    ? `${label} ${formatNumber(amount)}원`
    : null;
}
