import type { Employment } from '@/domain/employment';
import type { RateSet } from '@/domain/rates/rateSet';
import {
  PAYMENT_DEADLINE_DAYS,
  type EligibleSeverance,
} from '@/domain/severance/calculateSeverance';
import { formatLongDate } from '@/shared/format/dateFormat';
import { formatDays, formatPercent } from '@/shared/format/numberFormat';
import { buildNoteLine, type LineDraft } from '@/shared/snapshot/lines';

export function buildSeveranceNotes(
  { paymentDeadline }: EligibleSeverance,
  rateSet: RateSet,
): LineDraft[] {
  const deadlineDays = formatDays(PAYMENT_DEADLINE_DAYS);
  return [
    {
      id: 'deadlineNote',
      label: `퇴직 후 ${deadlineDays} 안에 받아요`,
      formula: `마지막 근무일 + ${deadlineDays} = ${formatLongDate(paymentDeadline)} 무렵`,
      explanations: [
        `늦어지면 1년에 ${formatPercent(rateSet.latePaymentInterestRate)}의 이자가 붙어요. 못 받은 퇴직금은 3년 안에 청구해야 해요.`,
      ],
      legalReference: '근로자퇴직급여 보장법 제9조, 제10조, 근로기준법 제37조',
    },
    {
      id: 'irpNote',
      label: '보통 IRP 계좌로 들어와요',
      formula: '개인형 퇴직연금(IRP)에는 세전 금액이 들어와요',
      explanations: ['세금은 나중에 그 계좌에서 돈을 찾을 때 내요.'],
      legalReference: '근로자퇴직급여 보장법 제9조',
    },
    {
      id: 'definedContributionNote',
      label: 'DC형 퇴직연금은 금액이 달라요',
      formula: '회사가 넣은 돈 + 운용 수익',
      explanations: ['확정기여형(DC)에 가입했다면 이 계산이 아니라 계좌에 쌓인 금액을 받아요.'],
      legalReference: '근로자퇴직급여 보장법 제20조',
    },
  ].map(buildNoteLine);
}

/** Workplaces under five employees accrue severance in full only from this date. */
const SMALL_WORKPLACE_FULL_ACCRUAL_FROM = '2013-01-01';

export function buildSmallWorkplaceNote({ start }: Employment): LineDraft | null {
  if (start >= SMALL_WORKPLACE_FULL_ACCRUAL_FROM) return null;
  return buildNoteLine({
    id: 'smallWorkplaceNote',
    label: '5인 미만 사업장이면 더 적을 수 있어요',
    formula: '2010년 11월까지 일한 기간은 퇴직금이 없고, 그 뒤 2012년까지는 절반이에요',
    explanations: [
      '직원이 5명보다 적은 곳은 2013년부터 퇴직금이 모두 쌓여요. 이 계산은 5인 이상 기준이에요.',
    ],
    legalReference: '근로자퇴직급여 보장법 부칙',
  });
}

export const LEAVE_NOTES: readonly LineDraft[] = [
  {
    id: 'leaveConditionsNote',
    label: '연차는 출근율 80% 이상 기준이에요',
    formula: '5인 이상 사업장, 주 15시간 이상, 출근율 80% 이상',
    explanations: [
      '첫해의 연차는 결근하지 않은 달에만 생겨요. 직원이 5명보다 적은 곳에는 법정 연차가 없어요.',
    ],
    legalReference: '근로기준법 제11조, 제60조',
  },
  {
    id: 'expiredLeaveNote',
    label: '기한이 지난 연차도 수당이 돼요',
    formula: '기한이 지난 연차는 이 계산에 넣지 않았어요',
    explanations: [
      '못 쓰고 기한이 지난 연차는 3년 동안 수당으로 청구할 수 있어요. 회사가 절차에 따라 쓰라고 알렸다면(사용촉진) 받을 수 없어요.',
    ],
    legalReference: '근로기준법 제49조, 제61조',
  },
].map(buildNoteLine);
