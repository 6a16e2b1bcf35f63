import { parse } from 'csv-parse/sync';
import { MAX_DEPENDENTS } from '@/domain/netPay/netPayInput';

export const TAX_COLUMNS = Array.from(
  { length: MAX_DEPENDENTS },
  (_, index) => `dependents_${index + 1}`,
);
const REQUIRED_COLUMNS = ['min_pay', 'max_pay', ...TAX_COLUMNS];
const AMOUNT_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)$/;

export type TableRow = Readonly<{
  lineNumber: number;
  minPay: number;
  /** Exclusive. */
  maxPay: number;
  /** Monthly income tax, in the order of TAX_COLUMNS. */
  taxes: readonly number[];
}>;

type CsvRecord = Record<string, string>;

/** Throws if `csv` has no data row, lacks a column, or holds a value that is not whole won. */
export function parseWithholdingTable(csv: Buffer | string): TableRow[] {
  const rows = parse<TableRow, CsvRecord>(csv, {
    bom: true,
    columns: parseHeader,
    delimiter: [',', ';', '\t'],
    on_record: (record, { lines }) => parseRow(record, lines),
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
  if (rows.length === 0) throw new Error('table has no data rows');
  return rows;
}

function parseHeader(header: readonly string[]): string[] {
  const columns = header.map((name) => name.toLowerCase());
  for (const column of REQUIRED_COLUMNS) {
    const columnCount = columns.filter((name) => name === column).length;
    if (columnCount !== 1) {
      throw new Error(
        `expected one ${column} column in the header row, ` +
          `found ${columnCount} in ${JSON.stringify(header.join(','))}`,
      );
    }
  }
  return columns;
}

function parseRow(record: CsvRecord, lineNumber: number): TableRow {
  function parseAmount(column: string): number {
    const value = record[column]?.trim() ?? '';
    // The official table and spreadsheets' accounting format both print 0 as a hyphen.
    if (value === '-') return 0;
    if (!AMOUNT_PATTERN.test(value)) {
      throw new Error(
        `line ${lineNumber}, column ${column}: expected whole won, found ${JSON.stringify(value)}`,
      );
    }
    return Number(value.replaceAll(',', ''));
  }

  const minPay = parseAmount('min_pay');
  const maxPay = parseAmount('max_pay');
  if (minPay >= maxPay) {
    throw new Error(`line ${lineNumber}: max_pay ${maxPay} must exceed min_pay ${minPay}`);
  }
  return { lineNumber, minPay, maxPay, taxes: TAX_COLUMNS.map(parseAmount) };
}
