import type { LeaveResult } from '@/domain/leave/calculateAnnualLeave';
import type { Eligibility } from '@/domain/severance/assessEligibility';
import type { EligibleSeverance } from '@/domain/severance/calculateSeverance';
import { formatDays } from '@/shared/format/numberFormat';
import type { Summary } from '@/shared/snapshot/calculationSnapshot';

/** The one figure that the footer, the summary card and the saved list show. */
type Headline = Pick<Summary, 'title' | 'amount' | 'unit'>;

export const HEADLINE_TITLES = { severance: '예상 퇴직금 (세전)', leave: '남은 연차' } as const;

/** Shows the service days, and no amount, when severance is not due. */
export function getSeveranceHeadline(
  { serviceDays }: Eligibility,
  result: EligibleSeverance | null,
): Headline {
  return result
    ? { title: HEADLINE_TITLES.severance, amount: result.severancePay, unit: 'won' }
    : { title: '재직일수', amount: serviceDays, unit: 'days' };
}

/** Shows the remaining days when `unusedLeavePay` is null. */
export function getLeaveHeadline({ unusedLeavePay, remainingDays }: LeaveResult): Headline {
  return unusedLeavePay === null
    ? { title: HEADLINE_TITLES.leave, amount: remainingDays, unit: 'days' }
    : {
        title: `남은 ${formatDays(remainingDays)}의 연차수당`,
        amount: unusedLeavePay,
        unit: 'won',
      };
}
