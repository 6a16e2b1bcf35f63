import rates2026 from '../../../../rates/2026.json';
import { parseRatesFile } from '../parseRatesFile';

const FILE_TEXT = JSON.stringify(rates2026);

test('accepts a file of exactly 256 KB', () => {
  expect(parseRatesFile(FILE_TEXT.padEnd(262_144)).year).toBe(2026);
});

test('rejects a file one byte over 256 KB', () => {
  expect(() => parseRatesFile(FILE_TEXT.padEnd(262_145))).toThrow(
    'file size is 262145 bytes, limit is 262144',
  );
});

test('measures the size in UTF-8 bytes, not characters', () => {
  const text = JSON.stringify({ ...rates2026, note: '가'.repeat(90_000) });

  expect(() => parseRatesFile(text)).toThrow('file size');
});

test('accepts a byte order mark', () => {
  expect(parseRatesFile(`\uFEFF${FILE_TEXT}`).year).toBe(2026);
});

test.each([
  ['empty text', ''],
  ['HTML', '<!doctype html>'],
  ['truncated JSON', FILE_TEXT.slice(0, 500)],
])('rejects %s', (_description, text) => {
  expect(() => parseRatesFile(text)).toThrow('JSON');
});

test('rejects JSON that is not a valid rate set', () => {
  expect(() => parseRatesFile(JSON.stringify({ ...rates2026, pensionRate: 4.75 }))).toThrow(
    'pensionRate',
  );
});
