import { parseRecordName } from '../parseRecordName';

test('trims the name', () => {
  expect(parseRecordName('  지금 회사 ').name).toBe('지금 회사');
});

test('counts a multi-code-point emoji as one character', () => {
  expect(parseRecordName('가족 👨‍👩‍👧').characterCount).toBe(4);
});

test.each([
  ['   ', false],
  ['가'.repeat(40), true],
  ['가'.repeat(41), false],
])('"%s" has isValid %s', (text, expected) => {
  expect(parseRecordName(text).isValid).toBe(expected);
});
