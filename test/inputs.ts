import type { HourlyInput } from '@/domain/hourly/hourlyInput';
import type { NetPayInput } from '@/domain/netPay/netPayInput';
import type { SeveranceInput } from '@/domain/severance/severanceInput';

export function createEmployeeInput(overrides: Partial<NetPayInput> = {}): NetPayInput {
  return {
    mode: 'employee',
    period: 'monthly',
    gross: 3_000_000,
    nonTaxable: 0,
    dependents: 1,
    children: 0,
    payMonth: 12,
    ...overrides,
  };
}

export function createFreelanceInput(overrides: Partial<NetPayInput> = {}): NetPayInput {
  return createEmployeeInput({ mode: 'freelance', gross: 1_000_000, ...overrides });
}

/** Defaults to full time at the 2026 minimum wage. */
export function createHourlyInput(overrides: Partial<HourlyInput> = {}): HourlyInput {
  return { rate: 10_320, weeklyHours: 40, daysPerWeek: 5, probation: false, ...overrides };
}

/** Defaults to 730 service days at an average daily wage of 100,000 over a 92-day window. */
export function createSeveranceInput(overrides: Partial<SeveranceInput> = {}): SeveranceInput {
  return {
    start: '2025-01-01',
    end: '2026-12-31',
    last3MonthsWages: 9_200_000,
    annualBonus: 0,
    leavePay: 0,
    ...overrides,
  };
}
