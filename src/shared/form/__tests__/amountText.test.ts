import { canonicalizeAmountText, groupAmountText, parseAmountText } from '../amountText';

test.each([
  '3000000',
  '3,000,000원',
  '₩3000000',
  '￦3,000,000',
  '\\3,000,000',
  ' 3 000 000 ',
  '３，０００，０００',
  '3,000,000 KRW',
  '300만',
  '300만 원',
])('reads "%s" as 3,000,000', (text) => {
  expect(parseAmountText(text)).toBe(3_000_000);
});

test.each([
  ['1억 2,000만', 120_000_000],
  ['1.1억', 110_000_000],
  ['1만 320원', 10_320],
])('reads the Korean units of "%s"', (text, expected) => {
  expect(parseAmountText(text)).toBe(expected);
});

test.each([
  ['-5', 'negative'],
  ['3000000.5', 'fraction'],
  ['3000000,5', 'fraction'],
  ['3.000.000', 'fraction'],
  ['1억 2000', 'syntax'],
  ['삼백만', 'syntax'],
  ['74,350 7,430', 'syntax'],
  ['74350\t743', 'syntax'],
  ['3e6', 'syntax'],
  ['원', 'syntax'],
])('rejects "%s" as %s', (text, expected) => {
  expect(parseAmountText(text)).toBe(expected);
});

test('groups a digit typed at the end', () => {
  expect(groupAmountText('300,0000', '300,000')).toBe('3,000,000');
});

test('regroups after a deletion at the end', () => {
  expect(groupAmountText('3,000,00', '3,000,000')).toBe('300,000');
});

test('leaves an edit inside the digits as typed', () => {
  expect(groupAmountText(',000,000', '3,000,000')).toBe(',000,000');
});

test('leaves invalid text as typed', () => {
  expect(groupAmountText('3000000.5', '')).toBe('3000000.5');
});

test('rewrites Korean units as digits', () => {
  expect(canonicalizeAmountText('300만')).toBe('3,000,000');
});
