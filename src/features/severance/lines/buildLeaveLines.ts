import { MONTHLY_GRANTS_HIRED_FROM } from '@/domain/leave/buildGrantSchedule';
import type { LeaveResult } from '@/domain/leave/calculateAnnualLeave';
import { DEFAULT_LEAVE_BASIS, type LeaveInput } from '@/domain/leave/leaveInput';
import { compactList } from '@/shared/compactList';
import { formatLongDate } from '@/shared/format/dateFormat';
import { describeRounding } from '@/shared/format/formulaFormat';
import { formatDays, formatWon } from '@/shared/format/numberFormat';
import { buildNoteLine, type LineDraft } from '@/shared/snapshot/lines';
import {
  buildLeaveTableRows,
  describeLeaveTableRow,
  type LeaveTableRow,
} from '../buildLeaveTableRows';
import {
  describeLeaveHours,
  describeOveruse,
  GRANT_STATUS_BADGES,
  LEAVE_BASIS_LABELS,
  SHORT_HOURS_LEAVE_TITLE,
} from '../leaveLabels';
import { buildOrdinaryWageLine } from './buildOrdinaryWageLine';

const SHORT_HOURS_LINE = buildNoteLine({
  id: 'leaveIneligible',
  label: SHORT_HOURS_LEAVE_TITLE,
  formula: '4주를 평균해 주 15시간이 안 돼요',
  explanations: ['법정 연차는 5인 이상 사업장에서 주 15시간 이상 일할 때 생겨요.'],
  legalReference: '근로기준법 제18조',
});

export function buildLeaveLines(input: LeaveInput, result: LeaveResult): LineDraft[] {
  if (!result.isEligible) return [SHORT_HOURS_LINE];
  const rows = buildLeaveTableRows(result, input.leaveBasis ?? DEFAULT_LEAVE_BASIS);
  const buildGrantLines = (status: LeaveTableRow['status']): LineDraft[] =>
    rows.filter((row) => row.status === status).map((row) => buildGrantLine(row, result));

  return compactList([
    buildTotalLine(input, result, rows),
    ...buildGrantLines('current'),
    input.leaveBasis === 'fiscalYear' && buildAdjustmentLine(result),
    buildUsedDaysLine(result),
    buildRemainingDaysLine(result),
    buildOrdinaryWageLine(
      'leaveDailyWage',
      result.details.ordinaryWage,
      '월 통상임금을 넣으면 남은 연차의 수당을 계산해요.',
    ),
    buildLeavePayLine(result),
    ...buildGrantLines('upcoming'),
  ]);
}

function buildTotalLine(
  { start, leaveBasis = DEFAULT_LEAVE_BASIS }: LeaveInput,
  result: LeaveResult,
  rows: readonly LeaveTableRow[],
): LineDraft {
  return {
    id: 'totalGrantedDays',
    kind: 'base',
    label: '입사 후 생긴 연차 합계',
    amount: result.totalGrantedDays,
    unit: 'days',
    steps: rows
      .filter(({ status }) => status !== 'upcoming')
      .map(({ label, dateText, days }) => ({
        label: `${label} · ${dateText}`,
        result: formatDays(days),
      })),
    formula: `${LEAVE_BASIS_LABELS[leaveBasis]} 합계 ${formatDays(result.totalGrantedDays)}`,
    explanations: [
      '마지막 근무일까지 생긴 연차예요. 기한이 지난 것도 들어 있어요.',
      start < MONTHLY_GRANTS_HIRED_FROM &&
        `${formatLongDate(MONTHLY_GRANTS_HIRED_FROM)}보다 먼저 입사하면 첫해의 연차가 처음 15일 안에 들어 있어요.`,
    ],
    legalReference: '근로기준법 제60조, 대법원 2021다227100',
  };
}

function buildGrantLine(row: LeaveTableRow, result: LeaveResult): LineDraft {
  const [{ kind, date }] = row.grants;
  return {
    id: `grant/${kind}/${date}`,
    kind: row.status === 'upcoming' ? 'note' : 'base',
    label: `${row.label} 연차`,
    badge: GRANT_STATUS_BADGES[row.status],
    amount: row.days,
    unit: 'days',
    ...describeLeaveTableRow(row, result),
  };
}

function buildAdjustmentLine({
  adjustmentDays,
  hireDateTotalDays,
  totalGrantedDays,
}: LeaveResult): LineDraft {
  const hireDateTotal = `${LEAVE_BASIS_LABELS.hireDate} ${formatDays(hireDateTotalDays)}`;
  const fiscalYearTotal = `${LEAVE_BASIS_LABELS.fiscalYear} ${formatDays(totalGrantedDays)}`;
  return {
    id: 'adjustmentDays',
    kind: 'addition',
    label: '퇴사할 때 더 받을 연차',
    amount: adjustmentDays,
    unit: 'days',
    formula:
      adjustmentDays > 0
        ? `${hireDateTotal} − ${fiscalYearTotal} = ${formatDays(adjustmentDays)}`
        : `${fiscalYearTotal}이 ${hireDateTotal} 이상이라 0일이에요`,
    explanations: [
      '회계연도 기준으로 받은 연차가 입사일 기준보다 적으면, 퇴사할 때 회사가 그 차이를 채워 줘요.',
    ],
    legalReference: '고용노동부 행정해석 근로기준과-5802',
  };
}

function buildUsedDaysLine({ usedDays }: LeaveResult): LineDraft {
  return {
    id: 'usedLeaveDays',
    kind: 'deduction',
    label: '사용한 연차',
    amount: usedDays,
    unit: 'days',
    formula: `입력한 일수 ${formatDays(usedDays)}`,
    explanations: ['아직 기한이 남은 연차 중에서 쓴 날이에요. 반차는 0.5일이에요.'],
  };
}

function buildRemainingDaysLine(result: LeaveResult): LineDraft {
  const { unexpiredDays, adjustmentDays, usedDays, remainingDays, overusedDays } = result;
  const adjustment = adjustmentDays > 0 ? ` + ${formatDays(adjustmentDays)}` : '';
  return {
    id: 'remainingDays',
    kind: 'result',
    label: '남은 연차',
    amount: remainingDays,
    unit: 'days',
    formula: `${formatDays(unexpiredDays)}${adjustment} − ${formatDays(usedDays)} = ${formatDays(remainingDays - overusedDays)}`,
    explanations: [
      describeOveruse(result) ?? '마지막 근무일에 남아 있는 연차예요.',
      describeLeaveHours(remainingDays, result),
    ],
    legalReference: '근로기준법 제60조',
  };
}

function buildLeavePayLine({
  remainingDays,
  details: { ordinaryWage, unusedLeavePay },
}: LeaveResult): LineDraft | null {
  if (!ordinaryWage || !unusedLeavePay) return null;
  return {
    id: 'unusedLeavePay',
    kind: 'result',
    label: '연차수당',
    badge: { label: '세전', tone: 'neutral' },
    amount: unusedLeavePay.amount,
    formula: `${formatWon(ordinaryWage.amount)} × ${formatDays(remainingDays)} = ${formatWon(unusedLeavePay.unrounded)}`,
    explanations: [
      describeRounding(unusedLeavePay, 'roundHalfUpToWon'),
      '쓰지 못한 연차는 퇴사할 때 하루 통상임금으로 받아요.',
    ],
    legalReference: '근로기준법 제60조',
  };
}
