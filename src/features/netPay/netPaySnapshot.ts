import { MONTHS_PER_YEAR } from '@/domain/calendarDate';
import { calculateNetPay } from '@/domain/netPay/calculateNetPay';
import type { DeductionId } from '@/domain/netPay/deductions';
import type { NetPayInput } from '@/domain/netPay/netPayInput';
import type { RateSet } from '@/domain/rates/rateSet';
import type { RatePeriod } from '@/features/rates/useRateSet';
import { compactList } from '@/shared/compactList';
import { formatKoreanWon, formatWon } from '@/shared/format/numberFormat';
import type { LabelledText, SnapshotOfType } from '@/shared/snapshot/calculationSnapshot';
import { buildNetPayLines } from './lines/buildNetPayLines';
import { toNetPayFormValues } from './netPayForm';
import { describeAdvancedOptions, describeNegativeNetPay, getPeriodLabel } from './netPayLabels';

export type NetPaySnapshot = SnapshotOfType<'net'>;
export type NetPayLineId = 'monthlyGross' | DeductionId | 'netPay';

export function buildNetPaySnapshot(input: NetPayInput, rateSet: RateSet): NetPaySnapshot {
  const result = calculateNetPay(input, rateSet);
  return {
    type: 'net',
    input,
    rateYear: rateSet.year,
    description: `${getPeriodLabel(input)} ${formatKoreanWon(input.gross)}`,
    conditions: describeConditions(input, rateSet.year),
    summary: {
      title: '월 실수령액',
      amount: result.netPay,
      unit: 'won',
      basis: `${rateSet.year}년 ${input.payMonth}월 기준`,
      caption: `1년이면 ${formatWon(result.netPay * MONTHS_PER_YEAR)}`,
      warning: result.netPay < 0 ? describeNegativeNetPay(input) : undefined,
      metrics: [],
    },
    lines: buildNetPayLines(input, result),
  };
}

export function recalculateNetPaySnapshot(
  { input }: NetPaySnapshot,
  { rateSet, payMonth }: RatePeriod,
): NetPaySnapshot {
  return buildNetPaySnapshot({ ...input, payMonth }, rateSet);
}

/** Reads a monthly figure as it was saved. A freelancer has no premium lines, which read as 0. */
export function getLineAmount({ lines }: NetPaySnapshot, lineId: NetPayLineId): number {
  return lines.find(({ id }) => id === lineId)?.amount ?? 0;
}

export function getTotalDeduction(snapshot: NetPaySnapshot): number {
  return getLineAmount(snapshot, 'monthlyGross') - getLineAmount(snapshot, 'netPay');
}

function describeConditions(input: NetPayInput, rateYear: number): LabelledText[] {
  const isEmployee = input.mode === 'employee';
  const advancedOptions = describeAdvancedOptions(toNetPayFormValues(input, rateYear));
  return compactList([
    { label: '일하는 형태', text: isEmployee ? '직장인' : '알바·프리랜서' },
    { label: `${getPeriodLabel(input)} (세전)`, text: formatWon(input.gross) },
    isEmployee && { label: '월 비과세액', text: formatWon(input.nonTaxable) },
    isEmployee && {
      label: '부양가족',
      text: `본인 포함 ${input.dependents}명 (자녀 ${input.children}명)`,
    },
    advancedOptions.length > 0 && { label: '상세 조건', text: advancedOptions.join(', ') },
  ]);
}
