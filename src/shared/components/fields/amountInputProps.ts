import type { TextInputProps } from 'react-native';
import { canonicalizeAmountText, groupAmountText, parseAmountText } from '../../form/amountText';
import type { TextFieldBinding } from '../../form/bindForm';
import { formatKoreanWon } from '../../format/numberFormat';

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

/** Restates a valid, positive amount in Korean units. */
export function getAmountReadback({ value, error }: TextFieldBinding): string | undefined {
  const amount = parseAmountText(value);
  const isPositive = typeof amount === 'number' && amount > 0;
  return isPositive && error === undefined ? formatKoreanWon(amount) : undefined;
}
