import type { TextInputProps } from 'react-native';
import { canonicalizeAmountText, groupAmountText, parseAmountText } from '../../form/amountText';
import type { TextFieldBinding } from '../../form/bindForm';
import { formatKoreanWon, KOREAN_UNIT_VALUES } from '../../format/numberFormat';

/** Returns the keypad and digit-grouping behavior that every amount field shares. */
export function getAmountInputProps({
  value,
  onChange,
  onFocus,
  onBlur,
}: TextFieldBinding): TextInputProps {
  return {
    value,
    placeholder: '0',
    keyboardType: 'number-pad',
    onChangeText: (text) => onChange(groupAmountText(text, value)),
    onFocus,
    onBlur: () => {
      const canonicalText = canonicalizeAmountText(value);
      if (canonicalText !== value) onChange(canonicalText);
      onBlur();
    },
  };
}

/** Restates a valid amount in Korean units. Returns undefined when that would add nothing. */
export function getAmountReadback({ value, error }: TextFieldBinding): string | undefined {
  const amount = parseAmountText(value);
  const hasKoreanUnit = typeof amount === 'number' && amount >= KOREAN_UNIT_VALUES.만;
  return hasKoreanUnit && error === undefined ? formatKoreanWon(amount) : undefined;
}
