import { MONTHS_PER_YEAR } from '@/domain/calendarDate';
import { calculateNetPay } from '@/domain/netPay/calculateNetPay';
import type { RateSet } from '@/domain/rates/rateSet';
import type { TableRow } from './parseWithholdingTable';

/** The table holds the tax before the child credit. December has every revision applied. */
const TABLE_CONDITIONS = {
  mode: 'employee',
  period: 'monthly',
  nonTaxable: 0,
  children: 0,
  payMonth: MONTHS_PER_YEAR,
} as const;

export type TableMismatch = Readonly<{
  lineNumber: number;
  dependents: number;
  gross: number;
  expected: number;
  actual: number;
}>;

/** Compares each cell at both ends of its band, and returns at most one mismatch per cell. */
export function findTableMismatches(rows: readonly TableRow[], rateSet: RateSet): TableMismatch[] {
  return rows.flatMap(({ lineNumber, minPay, maxPay, taxes }) =>
    taxes.flatMap((expected, columnIndex) => {
      const dependents = columnIndex + 1;
      for (const gross of [minPay, maxPay - 1]) {
        const input = { ...TABLE_CONDITIONS, gross, dependents };
        const actual = calculateNetPay(input, rateSet).incomeTax;
        if (actual !== expected) return [{ lineNumber, dependents, gross, expected, actual }];
      }
      return [];
    }),
  );
}
