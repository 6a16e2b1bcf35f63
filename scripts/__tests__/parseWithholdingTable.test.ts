import { parseWithholdingTable } from '../parseWithholdingTable';
import { HEADER, ROW } from './tableFixture';

const CSV = `${HEADER}\n${ROW}\n`;
const EXPECTED_ROW = {
  lineNumber: 2,
  minPay: 3_000_000,
  maxPay: 3_020_000,
  taxes: [74_350, 56_850, 31_940, 26_690, 21_440, 17_100, 13_730, 10_350, 6_980, 3_600, 0],
};

const reverseColumns = (line) => line.split(',').reverse().join(',');

test.each([
  ['commas', CSV],
  ['semicolons', CSV.replaceAll(',', ';')],
  ['tabs', CSV.replaceAll(',', '\t')],
  ['padded values', CSV.replaceAll(',', ' , ')],
  ['an upper-case header', CSV.toUpperCase()],
  ['reordered columns', [HEADER, ROW].map(reverseColumns).join('\n')],
  ['an extra column', `note,${HEADER}\n비고,${ROW}`],
])('parses a table with %s', (_description, csv) => {
  expect(parseWithholdingTable(csv)).toEqual([EXPECTED_ROW]);
});

test('parses a spreadsheet export with a BOM, CRLF, blank rows and grouped digits', () => {
  const row =
    '"3,000,000","3,020,000","74,350","56,850","31,940","26,690","21,440","17,100","13,730",' +
    '"10,350"," 6,980 "," 3,600 ", - ';
  const csv = `\uFEFF${HEADER}\r\n\r\n${row}\r\n,,,,,,,,,,,,\r\n`;

  expect(parseWithholdingTable(csv)).toEqual([{ ...EXPECTED_ROW, lineNumber: 3 }]);
});

test.each([
  ['an empty file', ''],
  ['a header without rows', `${HEADER}\n\n`],
])('rejects %s', (_description, csv) => {
  expect(() => parseWithholdingTable(csv)).toThrow('table has no data rows');
});

test.each(['', 'n/a', '74.350', '7,4350', '-74350', '7.435E+04'])(
  'rejects the value %j',
  (value) => {
    expect(() => parseWithholdingTable(CSV.replace('74350', `"${value}"`))).toThrow(
      `line 2, column dependents_1: expected whole won, found "${value}"`,
    );
  },
);

test('rejects a missing column', () => {
  expect(() => parseWithholdingTable(CSV.replace(',dependents_11', ''))).toThrow(
    'expected one dependents_11 column in the header row, found 0',
  );
});

test('rejects a duplicate column', () => {
  expect(() => parseWithholdingTable(`${HEADER},dependents_1\n${ROW},0`)).toThrow(
    'expected one dependents_1 column in the header row, found 2',
  );
});

test('rejects grouped digits without quotes', () => {
  expect(() => parseWithholdingTable(CSV.replace('74350', '74,350'))).toThrow('got 14 on line 2');
});

test('rejects an empty band', () => {
  expect(() => parseWithholdingTable(CSV.replace('3020000', '3000000'))).toThrow(
    'line 2: max_pay 3000000 must exceed min_pay 3000000',
  );
});
