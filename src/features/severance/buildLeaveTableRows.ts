import { addCalendarDays, DAYS_PER_YEAR, getYear } from '@/domain/calendarDate';
import {
  BASE_YEARLY_DAYS,
  MAX_YEARLY_DAYS,
  MONTHLY_GRANT_COUNT,
  type LeaveGrant,
} from '@/domain/leave/buildGrantSchedule';
import type { LeaveResult } from '@/domain/leave/calculateAnnualLeave';
import type { LeaveBasis } from '@/domain/leave/leaveInput';
import { compactList } from '@/shared/compactList';
import type { FormulaDetails } from '@/shared/components/FormulaPanel';
import { formatDate, formatLongDate } from '@/shared/format/dateFormat';
import { formatDays } from '@/shared/format/numberFormat';
import { describeLeaveHours } from './leaveLabels';

export type LeaveTableRow = Readonly<{
  label: string;
  dateText: string;
  days: number;
  status: 'expired' | 'current' | 'upcoming';
  /** The first-year row holds every monthly grant so far. Any other row holds one grant. */
  grants: readonly [LeaveGrant, ...LeaveGrant[]];
}>;

export function buildLeaveTableRows(result: LeaveResult, leaveBasis: LeaveBasis): LeaveTableRow[] {
  function buildRow(grant: LeaveGrant): LeaveTableRow {
    const status = result.unexpiredGrants.includes(grant) ? 'current' : 'expired';
    return {
      label: getGrantLabel(grant, leaveBasis),
      dateText: formatDate(grant.date),
      days: grant.days,
      status,
      grants: [grant],
    };
  }

  const [firstMonthlyGrant, ...laterMonthlyGrants] = result.grants.filter(
    ({ kind }) => kind === 'monthly',
  );
  return compactList<LeaveTableRow>([
    firstMonthlyGrant && {
      ...buildRow(firstMonthlyGrant),
      label: '1년 미만',
      dateText: '매월 1일씩',
      days: 1 + laterMonthlyGrants.length,
      grants: [firstMonthlyGrant, ...laterMonthlyGrants],
    },
    ...result.grants.filter(({ kind }) => kind !== 'monthly').map(buildRow),
    result.nextGrant && { ...buildRow(result.nextGrant), status: 'upcoming' },
  ]);
}

function getGrantLabel(grant: LeaveGrant, leaveBasis: LeaveBasis): string {
  if (grant.kind === 'monthly') return `${grant.monthCount}개월`;
  return grant.kind === 'yearly' && leaveBasis === 'hireDate'
    ? `만 ${grant.yearCount}년`
    : `${getYear(grant.date)}년`;
}

export function describeLeaveTableRow(row: LeaveTableRow, result: LeaveResult): FormulaDetails {
  const lastUsableDate = formatLongDate(addCalendarDays(row.grants[0].expiryDate, -1));
  const { explanations, ...details } = describeGrantFormula(row);
  return {
    ...details,
    explanations: compactList([
      ...explanations,
      describeLeaveHours(row.days, result),
      `${lastUsableDate}까지 쓸 수 ${row.status === 'expired' ? '있었어요' : '있어요'}.`,
      row.status === 'upcoming' &&
        `${formatLongDate(row.grants[0].date)}에도 회사에 다니고 있어야 생겨요.`,
    ]),
    legalReference: '근로기준법 제60조',
  };
}

function describeGrantFormula({ grants, days }: LeaveTableRow): FormulaDetails {
  const [grant] = grants;
  switch (grant.kind) {
    case 'monthly':
      return {
        steps: grants.map((monthlyGrant) => ({
          label: formatDate(monthlyGrant.date),
          result: formatDays(monthlyGrant.days),
        })),
        formula: `1일 × ${grants.length}개월 = ${formatDays(days)}`,
        explanations: [
          `첫해에는 한 달을 결근 없이 일할 때마다 1일씩, 최대 ${formatDays(MONTHLY_GRANT_COUNT)} 생겨요.`,
        ],
      };
    case 'prorated':
      return {
        formula: `${formatDays(BASE_YEARLY_DAYS)} × ${formatDays(grant.employedDays)} ÷ ${DAYS_PER_YEAR} = ${formatDays(days)}`,
        explanations: [
          '입사한 해에 일한 기간에 비례해 첫 1월 1일에 생겨요. 소수 셋째 자리에서 올림해요.',
        ],
      };
    case 'yearly': {
      const uncappedDays = BASE_YEARLY_DAYS + grant.seniorityDays;
      return {
        formula: `기본 ${formatDays(BASE_YEARLY_DAYS)} + 가산 ${formatDays(grant.seniorityDays)} = ${formatDays(uncappedDays)}`,
        explanations: compactList([
          uncappedDays > days && `연차는 한 해에 최대 ${formatDays(MAX_YEARLY_DAYS)}이에요.`,
          '만 3년부터 2년마다 1일씩 늘어요.',
          `가산: (${grant.yearCount}년 − 1) ÷ 2, 소수는 버려요.`,
        ]),
      };
    }
  }
}
