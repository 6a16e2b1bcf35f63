import type { HourlyResult } from '@/domain/hourly/calculateHourlyPay';
import type { HourlyInput } from '@/domain/hourly/hourlyInput';
import type { RateSet } from '@/domain/rates/rateSet';
import { WEEKS_PER_MONTH } from '@/domain/workingHours';
import { compactList } from '@/shared/compactList';
import { describeRounding } from '@/shared/format/formulaFormat';
import { formatHours, formatPercent, formatWon } from '@/shared/format/numberFormat';
import type { BreakdownLine } from '@/shared/snapshot/calculationSnapshot';
import {
  assembleLines,
  buildNoteLine,
  MAIN_SECTION_TITLE,
  NOTES_SECTION_TITLE,
  type LineDraft,
} from '@/shared/snapshot/lines';
import { describeHolidayIneligibility, getHolidayBadge } from './hourlyLabels';

export function buildHourlyLines(
  input: HourlyInput,
  result: HourlyResult,
  rateSet: RateSet,
): BreakdownLine[] {
  const hasPremiumHours = result.overtimeHours + result.nightHours > 0;
  return assembleLines([
    {
      title: MAIN_SECTION_TITLE,
      lines: [
        buildRateLine(input, result, rateSet),
        buildWeeklyPayLine(input, result),
        buildHolidayLine(result),
        hasPremiumHours && buildPremiumLine(input, result, rateSet),
        buildMonthlyPayLine(result),
      ],
    },
    {
      title: NOTES_SECTION_TITLE,
      lines: [
        buildContractMonthLine(result),
        input.probation && buildProbationNote(input, result, rateSet),
      ],
    },
  ]);
}

function buildRateLine(input: HourlyInput, result: HourlyResult, rateSet: RateSet): LineDraft {
  const { hourlyRate } = result.details;
  const probationPercent = formatPercent(rateSet.probationFactor);
  return {
    id: 'effectiveHourlyRate',
    kind: 'base',
    label: '시급',
    badge: input.probation ? { label: `수습 ${probationPercent}`, tone: 'warning' } : undefined,
    amount: hourlyRate.amount,
    formula: input.probation
      ? `${formatWon(input.rate)} × ${probationPercent} = ${formatWon(hourlyRate.unrounded)}`
      : `입력한 시급 ${formatWon(input.rate)}`,
    explanations: [
      describeRounding(hourlyRate, 'truncateToWon'),
      `${rateSet.year}년 최저임금은 ${formatWon(rateSet.minWageHourly)}이에요.`,
    ],
    legalReference: '최저임금법 제5조',
  };
}

function buildWeeklyPayLine(
  input: HourlyInput,
  { effectiveHourlyRate, details: { weeklyPay } }: HourlyResult,
): LineDraft {
  return {
    id: 'weeklyPay',
    kind: 'base',
    label: '주급',
    amount: weeklyPay.amount,
    formula: `${formatWon(effectiveHourlyRate)} × ${formatHours(input.weeklyHours)} = ${formatWon(weeklyPay.unrounded)}`,
    explanations: [
      describeRounding(weeklyPay, 'truncateToWon'),
      '휴게시간을 빼고, 한 주에 일한 시간의 임금이에요.',
    ],
  };
}

function buildHolidayLine(result: HourlyResult): LineDraft {
  const { holidayAllowance } = result.details;
  const hours = formatHours(result.contractualHours);
  const line = {
    id: 'holidayAllowance',
    kind: 'addition',
    label: '주휴수당',
    badge: getHolidayBadge(result),
    amount: holidayAllowance.amount,
    legalReference: '근로기준법 제18조, 제55조',
  } as const;
  if (result.holidayHours === 0) {
    return {
      ...line,
      formula: `주 ${hours}이라 0원이에요`,
      explanations: [describeHolidayIneligibility(result)],
    };
  }
  return {
    ...line,
    formula: `${hours} ÷ 40시간 × 8시간 × ${formatWon(result.effectiveHourlyRate)} = ${formatWon(holidayAllowance.unrounded)}`,
    explanations: [
      describeRounding(holidayAllowance, 'truncateToWon'),
      '주 15시간 이상 일하고 결근하지 않으면 하루치 임금을 더 받아요.',
      result.overtimeHours > 0 &&
        `하루 8시간이나 주 40시간을 넘는 ${formatHours(result.overtimeHours)}은 연장근로라 여기에 넣지 않아요.`,
    ],
  };
}

function buildPremiumLine(input: HourlyInput, result: HourlyResult, rateSet: RateSet): LineDraft {
  const premium = result.details.overtimeNightPremium;
  const hours = `(연장 ${formatHours(result.overtimeHours)} + 야간 ${formatHours(result.nightHours)})`;
  const formula = `${hours} × ${formatWon(result.effectiveHourlyRate)} × ${formatPercent(rateSet.overtimeNightPremiumRate)} = ${formatWon(premium.unrounded)}`;
  const line = {
    id: 'overtimeNightPay',
    kind: 'addition',
    label: '연장·야간 가산수당',
    amount: result.overtimeNightPay,
    legalReference: '근로기준법 제56조',
  } as const;
  if (!input.hasFiveOrMoreEmployees) {
    return {
      ...line,
      formula: '5인 미만 사업장이라 0원이에요',
      explanations: [`5인 이상이라면 ${formula}을 매주 더 받아요.`],
    };
  }
  return {
    ...line,
    formula,
    explanations: [
      describeRounding(premium, 'truncateToWon'),
      '5인 이상 사업장은 연장근로와 야간근로에 수당을 더 줘요.',
    ],
  };
}

function buildMonthlyPayLine(result: HourlyResult): LineDraft {
  const { monthlyPay } = result.details;
  const terms = compactList([
    result.weeklyPay,
    result.holidayAllowance || null,
    result.overtimeNightPay || null,
  ]).map(formatWon);
  const weeklyTotal = terms.length > 1 ? `(${terms.join(' + ')})` : formatWon(result.weeklyPay);
  return {
    id: 'monthlyPay',
    kind: 'result',
    label: '월급',
    amount: monthlyPay.amount,
    formula: `${weeklyTotal} × ${WEEKS_PER_MONTH}주 = ${formatWon(monthlyPay.unrounded)}`,
    explanations: [
      describeRounding(monthlyPay, 'truncateToWon'),
      `한 달은 평균 ${WEEKS_PER_MONTH}주예요. 보험료와 세금을 떼기 전 금액이에요.`,
    ],
  };
}

function buildContractMonthLine({
  contractMonth,
  effectiveHourlyRate,
  overtimeHours,
  nightHours,
}: HourlyResult): LineDraft | null {
  if (!contractMonth) return null;
  const hours = formatHours(contractMonth.hours);
  return {
    id: 'contractMonthPay',
    kind: 'note',
    label: `월 ${hours}으로 치면`,
    amount: contractMonth.pay,
    formula: `${formatWon(effectiveHourlyRate)} × ${hours} = ${formatWon(contractMonth.pay)}`,
    explanations: [
      `근로계약서와 최저임금 고시는 주휴를 포함한 한 달을 ${hours}으로 반올림해요. 그래서 ${WEEKS_PER_MONTH}주로 계산한 금액과 달라요.`,
      overtimeHours + nightHours > 0 && '연장근로 임금과 가산수당은 이 금액에 들어 있지 않아요.',
    ],
    legalReference: '최저임금법 시행령 제5조',
  };
}

function buildProbationNote(input: HourlyInput, result: HourlyResult, rateSet: RateSet): LineDraft {
  const isBelowMinimum = result.isBelowMinimumWageOnProbation;
  return buildNoteLine({
    id: 'probationNote',
    label: isBelowMinimum ? '수습 시급이 최저임금보다 적어요' : '수습 시급은 처음 3개월만이에요',
    formula: `처음 3개월 ${formatWon(result.effectiveHourlyRate)}, 4개월째부터 ${formatWon(input.rate)}`,
    explanations: [
      isBelowMinimum
        ? '최저임금보다 적게 주는 것은 1년 이상 계약의 처음 3개월에만 가능해요. 단순노무(배달, 청소 등)는 안 돼요.'
        : '수습 기간에도 최저임금 이상이에요.',
      result.isBelowMinimumWage &&
        `수습이어도 최저임금의 ${formatPercent(rateSet.probationFactor)}보다 적게 줄 수는 없어요.`,
    ],
    legalReference: '최저임금법 제5조',
  });
}
