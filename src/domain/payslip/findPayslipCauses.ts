import { calculateNetPay, type NetPayResult } from '../netPay/calculateNetPay';
import { calculateLongTermCare } from '../netPay/calculatePremiums';
import { DEDUCTION_IDS, getPremiumId, type DeductionId } from '../netPay/deductions';
import { INSURANCES, type Insurance } from '../netPay/netPayInput';
import type { RateSet } from '../rates/rateSet';
import { calculateLocalIncomeTax } from '../withholding';
import {
  createNotEnrolledCause,
  listAssessedBaseCauses,
  listFreelanceCauses,
  listNonTaxableCauses,
  listOtherRatesCauses,
  listTaxOptionCauses,
} from './listInputCauses';
import {
  hasCombinedHealthLine,
  type ArithmeticCause,
  type PayslipCause,
  type PayslipDeductions,
  type Scenario,
} from './payslip';

export type PayslipCauses = Partial<Record<DeductionId, PayslipCause>>;

/** Maps a deduction that is a percentage of another deduction to that source. */
const SOURCE_DEDUCTION_IDS: Partial<Record<DeductionId, DeductionId>> = {
  longTermCarePremium: 'healthPremium',
  localIncomeTax: 'incomeTax',
};

/**
 * Finds, for each typed deduction that differs from `scenario`'s, the simplest cause that reproduces
 * it exactly. A deduction that matches, or that nothing reproduces, has no entry.
 */
export function findPayslipCauses(
  typed: PayslipDeductions,
  scenario: Scenario,
  rateSets: readonly RateSet[],
): PayslipCauses {
  const result = calculateNetPay(scenario.input, scenario.rateSet);
  const resultCache = new Map<Scenario, NetPayResult>();
  const causes: PayslipCauses = {};

  function reproducesAmount(cause: PayslipCause, id: DeductionId): boolean {
    if (!cause.scenario) return matchesArithmetic(cause, id, typed, result);
    const { input, rateSet } = cause.scenario;
    const causeResult = resultCache.get(cause.scenario) ?? calculateNetPay(input, rateSet);
    resultCache.set(cause.scenario, causeResult);
    if (causeResult[id] !== typed[id]) return false;
    if (changesMatchingLine(typed, result, causeResult)) return false;
    // An exemption gives 0 whatever the source deduction is.
    return cause.kind === 'notEnrolled' || matchesSourceDeduction(id, typed, causeResult);
  }

  function recordFirstMatch(id: DeductionId, candidates: readonly PayslipCause[]): void {
    if (typed[id] === undefined || typed[id] === result[id]) return;
    const cause = candidates.find((candidate) => reproducesAmount(candidate, id));
    if (cause) causes[id] = cause;
  }

  function listBaseCauses(insurance: Insurance): PayslipCause[] {
    if (insurance !== 'pension' && insurance !== 'health') return [];
    // A base would hide long-term care that an exempt employee is charged on the health line.
    if (insurance === 'health' && includesLongTermCare(typed, result)) return [];
    return listAssessedBaseCauses(scenario, result, insurance, typed[getPremiumId(insurance)] ?? 0);
  }

  // Both candidate lists run from the simplest cause to the least specific.
  const otherRatesCauses = listOtherRatesCauses(scenario, rateSets);
  const nonTaxableCauses = listNonTaxableCauses(scenario, result);
  for (const insurance of INSURANCES) {
    recordFirstMatch(getPremiumId(insurance), [
      // Precedes notEnrolled, which would misread the 0 on a combined payslip's long-term care line.
      { kind: 'combinedHealthLine' },
      createNotEnrolledCause(scenario, insurance),
      { kind: 'employerShare' },
      { kind: 'duplicateLongTermCare' },
      ...otherRatesCauses,
      { kind: 'followsHealthPremium' },
      ...nonTaxableCauses,
      ...listBaseCauses(insurance),
    ]);
  }
  const taxCandidates: PayslipCause[] = [
    ...otherRatesCauses,
    ...nonTaxableCauses,
    ...listTaxOptionCauses(scenario),
    { kind: 'followsIncomeTax' },
    ...listFreelanceCauses(scenario, result),
  ];
  recordFirstMatch('incomeTax', taxCandidates);
  recordFirstMatch('localIncomeTax', taxCandidates);
  return causes;
}

/** A typed line that matches `result` rules out any cause that would change it. */
function changesMatchingLine(
  typed: PayslipDeductions,
  result: NetPayResult,
  causeResult: NetPayResult,
): boolean {
  return DEDUCTION_IDS.some((id) => typed[id] === result[id] && causeResult[id] !== result[id]);
}

/** Returns false when the source deduction of `id` is typed and differs from `causeResult`'s. */
function matchesSourceDeduction(
  id: DeductionId,
  typed: PayslipDeductions,
  causeResult: NetPayResult,
): boolean {
  const sourceId = SOURCE_DEDUCTION_IDS[id];
  return !sourceId || typed[sourceId] === undefined || typed[sourceId] === causeResult[sourceId];
}

/** Like `hasCombinedHealthLine`, but ignores an exemption from long-term care. */
function includesLongTermCare(typed: PayslipDeductions, result: NetPayResult): boolean {
  const { amount } = calculateLongTermCare(result.healthPremium, result.details.rates);
  return hasCombinedHealthLine(typed, { ...result, longTermCarePremium: amount });
}

function matchesArithmetic(
  { kind }: ArithmeticCause,
  id: DeductionId,
  typed: PayslipDeductions,
  result: NetPayResult,
): boolean {
  const { rates } = result.details;
  switch (kind) {
    case 'employerShare':
      return typed[id] === result[id] * 2;
    case 'combinedHealthLine':
      return (
        (id === 'healthPremium' || id === 'longTermCarePremium') &&
        hasCombinedHealthLine(typed, result) &&
        !typed.longTermCarePremium
      );
    case 'duplicateLongTermCare':
      return id === 'healthPremium' && hasCombinedHealthLine(typed, result);
    case 'followsHealthPremium':
      return (
        id === 'longTermCarePremium' &&
        typed.healthPremium !== undefined &&
        typed.healthPremium !== result.healthPremium &&
        typed[id] === calculateLongTermCare(typed.healthPremium, rates).amount
      );
    case 'followsIncomeTax':
      return (
        id === 'localIncomeTax' &&
        typed.incomeTax !== undefined &&
        typed[id] === calculateLocalIncomeTax(typed.incomeTax, rates).amount
      );
  }
}
