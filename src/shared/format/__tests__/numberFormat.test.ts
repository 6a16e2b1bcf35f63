import { formatKoreanWon, formatPercent, formatWon } from '../numberFormat';

test.each([
  [1_234_567, '1,234,567원'],
  [-30_570, '−30,570원'],
  [-0, '0원'],
  [118_660.29, '118,660.29원'],
  [29_999.997, '29,999.99…원'],
])('formats %d as %s', (amount, expected) => {
  expect(formatWon(amount)).toBe(expected);
});

test.each([
  [0, '0원'],
  [42_000_000, '4,200만 원'],
  [100_000_001, '1억 1원'],
  [3_833_333, '383만 3,333원'],
  [10_000_000_000, '100억 원'],
])('reads %d back as %s', (amount, expected) => {
  expect(formatKoreanWon(amount)).toBe(expected);
});

test('formats a rate without floating-point noise', () => {
  expect(formatPercent(0.009)).toBe('0.9%');
});
