import Big from 'big.js';

const MINUS_SIGN = '−';

export const KOREAN_UNIT_VALUES = { 억: 100_000_000, 만: 10_000 } as const;

export function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Groups digits the Korean way on every device locale, and by default keeps every decimal. */
export function formatNumber(value: number | Big, decimalCount?: number): string {
  const decimal = Big(value);
  const text = decimal.abs().toFixed(decimalCount).replace(/^\d+/, groupDigits);
  return decimal.lt(0) ? `${MINUS_SIGN}${text}` : text;
}

export function formatSignedNumber(value: number): string {
  return value > 0 ? `+${formatNumber(value)}` : formatNumber(value);
}

/** Cuts after two decimals and marks the cut, since rounding 29,999.997 up would hide a truncation. */
export function formatWon(amount: number): string {
  const truncated = Big(amount).round(2, Big.roundDown);
  return truncated.eq(amount) ? `${formatNumber(truncated)}원` : `${formatNumber(truncated, 2)}…원`;
}

export function formatSignedWon(amount: number): string {
  return `${formatSignedNumber(amount)}원`;
}

/** Formats a non-negative integer in Korean units: 142,000,000 is "1억 4,200만". */
export function formatKoreanNumber(value: number): string {
  const parts: string[] = [];
  let remainder = value;
  for (const [unit, unitValue] of Object.entries(KOREAN_UNIT_VALUES)) {
    if (remainder >= unitValue)
      parts.push(`${formatNumber(Math.floor(remainder / unitValue))}${unit}`);
    remainder %= unitValue;
  }
  if (remainder > 0 || value === 0) parts.push(formatNumber(remainder));
  return parts.join(' ');
}

export function formatKoreanWon(amount: number): string {
  const text = formatKoreanNumber(amount);
  return /\d$/.test(text) ? `${text}원` : `${text} 원`;
}

export function formatPercent(ratio: number, maxDecimals = 10): string {
  return `${formatNumber(Big(ratio).times(100).round(maxDecimals))}%`;
}

export function formatDays(dayCount: number): string {
  return `${formatNumber(dayCount)}일`;
}

export function formatHours(hourCount: number): string {
  return `${formatNumber(hourCount)}시간`;
}
