import { getMinimumWageShortfall, type HourlyResult } from '@/domain/hourly/calculateHourlyPay';
import type { RateSet } from '@/domain/rates/rateSet';
import { formatHours, formatWon } from '@/shared/format/numberFormat';
import type { BreakdownLine } from '@/shared/snapshot/calculationSnapshot';

const ELIGIBLE_BADGE = { label: '주 15시간 이상', tone: 'primary' } as const;
const INELIGIBLE_BADGE = { label: '대상 아님', tone: 'neutral' } as const;

/** Returns undefined for a rate that reaches the minimum wage. */
export function describeMinimumWageShortfall(
  hourlyRate: number,
  rateSet: RateSet,
): string | undefined {
  const shortfall = getMinimumWageShortfall(hourlyRate, rateSet);
  if (shortfall === 0) return undefined;
  return `${rateSet.year}년 최저임금 ${formatWon(rateSet.minWageHourly)}보다 ${formatWon(shortfall)} 적어요`;
}

export function getHolidayBadge({
  holidayHours,
}: HourlyResult): NonNullable<BreakdownLine['badge']> {
  return holidayHours > 0 ? ELIGIBLE_BADGE : INELIGIBLE_BADGE;
}

export function describeHolidayIneligibility({
  overtimeHours,
  contractualHours,
}: HourlyResult): string {
  const rule = '주 15시간 미만이면 주휴수당이 없어요.';
  return overtimeHours > 0
    ? `하루 8시간까지만 세면 주 ${formatHours(contractualHours)}이에요. ${rule}`
    : rule;
}

export function getMonthlyPayTitle(isOnProbation: boolean): string {
  return isOnProbation ? '수습 중 세전 월급' : '세전 월급';
}
