import Big from 'big.js';
import { MONTHS_PER_YEAR } from '../calendarDate';
import { MAX_AMOUNT } from '../limits';
import type { NetPayResult } from '../netPay/calculateNetPay';
import {
  MAX_DEPENDENTS,
  WITHHOLDING_PERCENTS,
  type Insurance,
  type NetPayInput,
} from '../netPay/netPayInput';
import type { RateSet } from '../rates/rateSet';
import { roundUpToMultiple } from '../rounding';
import type { InputCause, Scenario } from './payslip';

/** Some base reproduces almost any premium, so one further than this from taxable pay is no cause. */
const MAX_BASE_DEVIATION = 0.3;
/** Many bases give the same truncated premium. The roundest one is reported. */
const BASE_ROUNDING_UNITS = [10_000, 1_000, 1];

function createCause(
  kind: InputCause['kind'],
  { input, rateSet }: Scenario,
  changes: Partial<NetPayInput>,
): InputCause {
  return { kind, scenario: { input: { ...input, ...changes }, rateSet } };
}

export function createNotEnrolledCause(scenario: Scenario, insurance: Insurance): InputCause {
  const exemptInsurances = [...(scenario.input.exemptInsurances ?? []), insurance];
  return createCause('notEnrolled', scenario, { exemptInsurances });
}

/** Lists one month of each period between revisions, nearest to the scenario's month first. */
export function listOtherRatesCauses(
  scenario: Scenario,
  rateSets: readonly RateSet[],
): InputCause[] {
  const currentIndex = getMonthIndex(scenario);
  const causes = rateSets.flatMap((rateSet) => {
    const firstMonths = [...new Set([1, ...rateSet.revisions.map(({ fromMonth }) => fromMonth)])];
    const relativeMonth = currentIndex - rateSet.year * MONTHS_PER_YEAR;
    return firstMonths.map((firstMonth, index) => {
      const lastMonth = (firstMonths[index + 1] ?? MONTHS_PER_YEAR + 1) - 1;
      const payMonth = Math.min(Math.max(relativeMonth, firstMonth), lastMonth);
      return createCause('otherRates', { input: scenario.input, rateSet }, { payMonth });
    });
  });
  return sortByDistance(causes, (candidate) => Math.abs(getMonthIndex(candidate) - currentIndex));
}

export function listNonTaxableCauses(scenario: Scenario, result: NetPayResult): InputCause[] {
  return [0, result.details.rates.mealAllowanceLimit]
    .filter((nonTaxable) => nonTaxable < result.monthlyGross)
    .map((nonTaxable) => createCause('nonTaxable', scenario, { nonTaxable }));
}

/** Lists other withholding percentages, then family sizes from the nearest, then the tax methods. */
export function listTaxOptionCauses(scenario: Scenario): InputCause[] {
  const familyCauses: InputCause[] = [];
  for (let dependents = 1; dependents <= MAX_DEPENDENTS; dependents += 1) {
    for (let children = 0; children < dependents; children += 1) {
      familyCauses.push(createCause('familySize', scenario, { dependents, children }));
    }
  }
  return [
    ...WITHHOLDING_PERCENTS.map((withholdingPercent) =>
      createCause('withholdingPercent', scenario, { withholdingPercent }),
    ),
    ...sortByDistance(
      familyCauses,
      ({ input }) =>
        Math.abs(input.dependents - scenario.input.dependents) +
        Math.abs(input.children - scenario.input.children),
    ),
    createCause('flatTax', scenario, { taxMethod: 'flat' }),
    createCause('tableTax', scenario, { taxMethod: 'table' }),
  ];
}

export function listFreelanceCauses(scenario: Scenario, result: NetPayResult): InputCause[] {
  // Freelance mode ignores includesSeverance, so the pay is restated as the same monthly gross.
  const pay = { mode: 'freelance', period: 'monthly', gross: result.monthlyGross } as const;
  return [false, true].map((isExceptedOccupation) =>
    createCause('freelance', scenario, { ...pay, isExceptedOccupation }),
  );
}

export function listAssessedBaseCauses(
  scenario: Scenario,
  { taxablePay, details }: NetPayResult,
  insurance: 'pension' | 'health',
  typedPremium: number,
): InputCause[] {
  const rate = details.rates[`${insurance}Rate`];
  if (rate === 0) return [];
  const maxDeviation = Big(taxablePay).times(MAX_BASE_DEVIATION);
  return BASE_ROUNDING_UNITS.map((unit) => roundUpToMultiple(Big(typedPremium).div(rate), unit))
    .filter((base) => base <= MAX_AMOUNT && maxDeviation.gte(Math.abs(base - taxablePay)))
    .map((base) => createCause('assessedBase', scenario, { [`${insurance}Base`]: base }));
}

function getMonthIndex({ input, rateSet }: Scenario): number {
  return rateSet.year * MONTHS_PER_YEAR + input.payMonth;
}

function sortByDistance(
  causes: readonly InputCause[],
  getDistance: (scenario: Scenario) => number,
): InputCause[] {
  return [...causes].sort(
    (first, second) => getDistance(first.scenario) - getDistance(second.scenario),
  );
}
