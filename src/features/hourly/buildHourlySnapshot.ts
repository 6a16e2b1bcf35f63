import { calculateHourlyPay, calculatePayAfterProbation } from '@/domain/hourly/calculateHourlyPay';
import type { HourlyInput } from '@/domain/hourly/hourlyInput';
import type { RateSet } from '@/domain/rates/rateSet';
import { compactList } from '@/shared/compactList';
import { formatDays, formatHours, formatWon } from '@/shared/format/numberFormat';
import type { SnapshotOfType } from '@/shared/snapshot/calculationSnapshot';
import { buildHourlyLines } from './buildHourlyLines';
import { describeMinimumWageShortfall, getMonthlyPayTitle } from './hourlyLabels';

export function buildHourlySnapshot(
  input: HourlyInput,
  rateSet: RateSet,
): SnapshotOfType<'hourly'> {
  const result = calculateHourlyPay(input, rateSet);
  return {
    type: 'hourly',
    input,
    rateYear: rateSet.year,
    description: `시급 ${formatWon(input.rate)} · 주 ${formatHours(input.weeklyHours)}`,
    conditions: compactList([
      { label: '계약 시급', text: formatWon(input.rate) },
      {
        label: '근무',
        text: `주 ${formatDays(input.daysPerWeek)}, ${formatHours(input.weeklyHours)}`,
      },
      result.nightHours > 0 && { label: '야간 근무', text: `주 ${formatHours(result.nightHours)}` },
      input.probation && { label: '수습 기간', text: '적용' },
      input.hasFiveOrMoreEmployees && { label: '사업장', text: '5인 이상' },
    ]),
    summary: {
      title: getMonthlyPayTitle(input.probation),
      amount: result.monthlyPay,
      unit: 'won',
      basis: `${rateSet.year}년 기준`,
      warning: describeMinimumWageShortfall(input.rate, rateSet),
      metrics: [
        { label: '한 주에 받는 돈', text: formatWon(result.weeklyTotal) },
        input.probation
          ? {
              label: '4개월째부터 월급',
              text: formatWon(calculatePayAfterProbation(input, rateSet)),
            }
          : { label: '그중 주휴수당', text: formatWon(result.holidayAllowance) },
      ],
    },
    lines: buildHourlyLines(input, result, rateSet),
  };
}
