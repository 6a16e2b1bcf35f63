import { DAYS_PER_YEAR } from '@/domain/calendarDate';
import type { Employment } from '@/domain/employment';
import type { RateSet } from '@/domain/rates/rateSet';
import type { Eligibility } from '@/domain/severance/assessEligibility';
import {
  SEVERANCE_DAYS_PER_YEAR,
  type EligibleSeverance,
} from '@/domain/severance/calculateSeverance';
import type { SeveranceInput } from '@/domain/severance/severanceInput';
import { compactList } from '@/shared/compactList';
import { formatDateRange, formatLongDate } from '@/shared/format/dateFormat';
import { describeRounding } from '@/shared/format/formulaFormat';
import { formatDays, formatWon } from '@/shared/format/numberFormat';
import { buildNoteLine, type LineDraft } from '@/shared/snapshot/lines';
import { buildOrdinaryWageLine } from './buildOrdinaryWageLine';
import { buildRetirementTaxLines } from './buildRetirementTaxLines';

export const APPLIED_BADGE = { label: '적용', tone: 'primary' } as const;

export const MISSING_ORDINARY_WAGE =
  '월 통상임금을 넣지 않아 평균임금으로만 계산했어요. 통상임금을 넣으면 퇴직금이 늘 수 있어요.';

export function buildSeveranceLines(
  input: SeveranceInput,
  result: EligibleSeverance,
  rateSet: RateSet,
): LineDraft[] {
  const ordinaryWageLine = buildOrdinaryWageLine(
    'ordinaryDailyWage',
    result.details.ordinaryWage,
    MISSING_ORDINARY_WAGE,
  );
  return compactList([
    buildServiceDaysLine(input, result),
    buildWageTotalLine(input, result),
    buildAverageWageLine(input, result),
    result.isOrdinaryWageApplied ? { ...ordinaryWageLine, badge: APPLIED_BADGE } : ordinaryWageLine,
    buildSeverancePayLine(result),
    ...buildRetirementTaxLines(result, rateSet),
    buildEmployerBalanceLine(input, result),
  ]);
}

export function buildIneligibleLines(
  employment: Employment,
  eligibility: Eligibility,
): LineDraft[] {
  const { hasQualifyingHours, qualifyingDate, daysUntilQualifying } = eligibility;
  return [
    buildServiceDaysLine(employment, eligibility),
    buildNoteLine({
      id: 'severanceIneligible',
      label: describeIneligibility(eligibility),
      formula: hasQualifyingHours
        ? `${formatLongDate(qualifyingDate)}까지 ${formatDays(daysUntilQualifying)} 남았어요`
        : '4주를 평균해 주 15시간이 안 돼요',
      explanations: ['주 15시간 이상, 1년 이상 일하면 퇴직금을 받아요.'],
      legalReference: '근로자퇴직급여 보장법 제4조',
    }),
  ];
}

export function describeIneligibility({ hasQualifyingHours }: Eligibility): string {
  return hasQualifyingHours ? '아직 퇴직금 대상이 아니에요' : '주 15시간 미만은 퇴직금이 없어요';
}

function buildServiceDaysLine({ start, end }: Employment, { serviceDays }: Eligibility): LineDraft {
  return {
    id: 'serviceDays',
    kind: 'base',
    label: '재직일수',
    amount: serviceDays,
    unit: 'days',
    formula: `${formatDateRange(start, end)} = ${formatDays(serviceDays)}`,
    explanations: ['입사일과 마지막 근무일도 포함해요. 퇴직일은 마지막 근무일의 다음 날이에요.'],
    legalReference: '근로자퇴직급여 보장법 제4조',
  };
}

function buildWageTotalLine(input: SeveranceInput, result: EligibleSeverance): LineDraft {
  const { window, bonusShare, leavePayShare, wageTotal } = result.details.averageWage;
  return {
    id: 'wageTotal',
    kind: 'base',
    label: '3개월 임금 총액',
    amount: wageTotal,
    steps: [
      {
        label: '3개월 임금',
        formula: formatDateRange(window.start, window.end),
        result: formatWon(input.last3MonthsWages),
      },
      {
        label: '상여금 몫',
        formula: `${formatWon(input.annualBonus)} × 3/12`,
        result: formatWon(bonusShare),
      },
      {
        label: '연차수당 몫',
        formula: `${formatWon(input.leavePay)} × 3/12`,
        result: formatWon(leavePayShare),
      },
    ],
    formula: `${[input.last3MonthsWages, bonusShare, leavePayShare].map(formatWon).join(' + ')} = ${formatWon(wageTotal)}`,
    explanations: ['1년 치 상여금과 연차수당은 3개월 몫만 더해요.'],
    legalReference: '근로기준법 제2조',
  };
}

function buildAverageWageLine(input: SeveranceInput, result: EligibleSeverance): LineDraft {
  const wage = result.details.averageWage;
  const { excludedDays = 0 } = input;
  const windowDays = formatDays(result.windowDays);
  const expression =
    excludedDays > 0
      ? `${formatWon(input.last3MonthsWages)} ÷ ${formatDays(wage.countedDays)} + ${formatWon(wage.bonusShare + wage.leavePayShare)} ÷ ${windowDays}`
      : `${formatWon(wage.wageTotal)} ÷ ${windowDays}`;
  return {
    id: 'averageDailyWage',
    kind: 'base',
    label: '1일 평균임금',
    badge: result.isOrdinaryWageApplied ? undefined : APPLIED_BADGE,
    amount: wage.amount,
    formula: `${expression} = ${formatWon(wage.unrounded)}`,
    explanations: [
      describeRounding(wage, 'roundUpToHundredth'),
      '마지막 3개월의 임금을 그 기간의 달력 날짜 수로 나눠요.',
      excludedDays > 0 &&
        `3개월 임금은 ${windowDays}에서 제외 기간 ${formatDays(excludedDays)}을 뺀 날짜 수로 나눠요.`,
    ],
    legalReference: '근로기준법 제2조',
  };
}

function buildSeverancePayLine({
  appliedDailyWage,
  serviceDays,
  details: { severancePay },
}: EligibleSeverance): LineDraft {
  return {
    id: 'severancePay',
    kind: 'result',
    label: '퇴직금',
    amount: severancePay.amount,
    formula: `${formatWon(appliedDailyWage)} × ${formatDays(SEVERANCE_DAYS_PER_YEAR)} × ${formatDays(serviceDays)} ÷ ${DAYS_PER_YEAR} = ${formatWon(severancePay.unrounded)}`,
    explanations: [
      describeRounding(severancePay, 'roundHalfUpToWon'),
      '1년마다 30일 치 임금을 받아요. 평균임금과 통상임금 중 큰 쪽으로 계산해요.',
    ],
    legalReference: '근로자퇴직급여 보장법 제8조',
  };
}

function buildEmployerBalanceLine(
  { departureInsurancePayout = 0 }: SeveranceInput,
  { employerBalance, severancePay }: EligibleSeverance,
): LineDraft | null {
  if (employerBalance === null) return null;
  const payout = `출국만기보험 ${formatWon(departureInsurancePayout)}`;
  return {
    id: 'employerBalance',
    kind: 'result',
    label: '회사가 더 줄 금액',
    badge: { label: '세전', tone: 'neutral' },
    amount: employerBalance,
    formula:
      employerBalance > 0
        ? `${formatWon(severancePay)} − ${payout} = ${formatWon(employerBalance)}`
        : `${payout}이 퇴직금 이상이라 0원이에요`,
    explanations: ['출국만기보험금이 퇴직금보다 적으면, 모자란 금액은 회사가 줘야 해요.'],
    legalReference: '외국인고용법 시행령 제21조',
  };
}
