import { createEmployeeInput } from '../../../../test/inputs';
import { rateSet2026, rateSet2027 } from '../../../../test/rateSets';
import { findPayslipCauses } from '../findPayslipCauses';

/**
 * Without `overrides`, the calculated deductions are pension 142,500, health 107,850, long-term
 * care 14,170, employment 27,000, income tax 74,350 and local income tax 7,430.
 */
export function findCauses(typed, overrides = {}, rateSet = rateSet2026) {
  const scenario = { input: createEmployeeInput(overrides), rateSet };
  return findPayslipCauses(typed, scenario, [rateSet2026, rateSet2027]);
}
