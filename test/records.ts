import { buildHourlySnapshot } from '@/features/hourly/buildHourlySnapshot';
import { buildNetPaySnapshot } from '@/features/netPay/netPaySnapshot';
import type { SavedCalc } from '@/features/saved/savedCalc';
import { buildSeveranceSnapshot } from '@/features/severance/buildSeveranceSnapshot';
import type { CalculationSnapshot } from '@/shared/snapshot/calculationSnapshot';
import { createEmployeeInput } from './inputs';
import { rateSet2026 } from './rateSets';

export function createNetPaySnapshot(overrides = {}, rateSet = rateSet2026) {
  return buildNetPaySnapshot(createEmployeeInput(overrides), rateSet);
}

export function createHourlySnapshot(overrides = {}) {
  return buildHourlySnapshot(
    { rate: 10_320, weeklyHours: 20, daysPerWeek: 4, probation: false, ...overrides },
    rateSet2026,
  );
}

export function createSeveranceSnapshot(employment = {}, wages = {}) {
  return buildSeveranceSnapshot(
    {
      primarySection: 'severance',
      employment: {
        start: '2021-03-02',
        end: '2026-12-31',
        monthlyOrdinaryWage: 3_100_000,
        ...employment,
      },
      wages: { last3MonthsWages: 10_500_000, annualBonus: 4_000_000, leavePay: 0, ...wages },
      leaveOptions: { leaveBasis: 'hireDate', usedLeaveDays: 9.5 },
    },
    rateSet2026,
  );
}

/** Creates one record per entry, each a day older than the one before it. */
export function createRecords(snapshotByName: Record<string, CalculationSnapshot>): SavedCalc[] {
  return Object.entries(snapshotByName).map(([name, snapshot], index) => {
    const createdAt = new Date(2026, 11, 30 - index, 12).toISOString();
    return {
      ...snapshot,
      schemaVersion: 1,
      id: `record-${index}`,
      name,
      createdAt,
      updatedAt: createdAt,
    };
  });
}

export function createNumberedRecords(recordCount: number) {
  const entries = Array.from({ length: recordCount }, (_, index) => [
    `계산 ${index + 1}`,
    createNetPaySnapshot({ gross: 2_000_000 + index * 10_000 }),
  ]);
  return createRecords(Object.fromEntries(entries));
}
