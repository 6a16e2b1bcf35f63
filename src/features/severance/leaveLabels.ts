import { convertLeaveToHours, type LeaveResult } from '@/domain/leave/calculateAnnualLeave';
import { formatLongDate } from '@/shared/format/dateFormat';
import { formatDays, formatHours } from '@/shared/format/numberFormat';

const NEAR_INCREASE_DAYS = 30;

export const LEAVE_BASIS_LABELS = { hireDate: '입사일 기준', fiscalYear: '회계연도 기준' } as const;
export const GRANT_STATUS_BADGES = {
  expired: undefined,
  current: { label: '현재', tone: 'primary' },
  upcoming: { label: '예정', tone: 'warning' },
} as const;
export const SHORT_HOURS_LEAVE_TITLE = '주 15시간 미만은 연차가 없어요';

/** Returns `days` in hours for a part-time worker, and undefined at full time. */
export function formatLeaveHours(
  days: number,
  { partTimeDailyHours }: LeaveResult,
): string | undefined {
  return partTimeDailyHours === null
    ? undefined
    : formatHours(convertLeaveToHours(days, partTimeDailyHours));
}

export function describeLeaveHours(days: number, result: LeaveResult): string | null {
  if (result.partTimeDailyHours === null) return null;
  return `시간으로는 ${formatDays(days)} × ${formatHours(result.partTimeDailyHours)}이라 ${formatLeaveHours(days, result)}이에요. 1시간 미만은 올려요.`;
}

/** Says what staying a little longer adds. Returns undefined when the next increase is far off. */
export function describeNearIncrease({ nextIncrease, nextGrant }: LeaveResult): string | undefined {
  if (!nextIncrease || nextIncrease.daysAfterEnd > NEAR_INCREASE_DAYS) return undefined;
  const { date, daysAfterEnd, addedDays } = nextIncrease;
  const condition = `${formatLongDate(date)}까지 ${formatDays(daysAfterEnd)} 더 다니면`;
  if (nextGrant?.date === date && nextGrant.days === addedDays) {
    return `${condition} 연차가 ${formatDays(addedDays)} 더 생겨요.`;
  }
  return `${condition} 퇴사할 때 정산하는 연차 합계가 ${formatDays(addedDays)} 늘어요. 입사일 기준과 비교한 결과예요.`;
}

export function describeOveruse({ overusedDays }: LeaveResult): string | undefined {
  return overusedDays > 0
    ? `생긴 연차보다 ${formatDays(overusedDays)} 더 썼어요. 남은 연차가 없어 수당은 0원이에요.`
    : undefined;
}
