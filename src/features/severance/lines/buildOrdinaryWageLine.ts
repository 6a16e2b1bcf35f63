import type { OrdinaryDailyWage } from '@/domain/employment';
import { describeRounding } from '@/shared/format/formulaFormat';
import { formatHours, formatWon } from '@/shared/format/numberFormat';
import type { LineDraft } from '@/shared/snapshot/lines';

const DEFINITION =
  '통상임금은 기본급 + 고정 수당 + 정기 상여금 ÷ 12예요. 연장·야간수당은 고정이어도 넣지 않아요.';

/** `missingExplanation` says what an empty ordinary wage means for the section that shows the line. */
export function buildOrdinaryWageLine(
  id: string,
  wage: OrdinaryDailyWage | null,
  missingExplanation: string,
): LineDraft {
  const line = {
    id,
    kind: 'base',
    label: '1일 통상임금',
    legalReference: '근로기준법 시행령 제6조, 대법원 2020다247190',
  } as const;
  if (!wage) {
    return {
      ...line,
      badge: { label: '입력 안 함', tone: 'warning' },
      amount: null,
      formula: '월 통상임금을 넣지 않았어요',
      explanations: [missingExplanation, DEFINITION],
    };
  }
  return {
    ...line,
    amount: wage.amount,
    formula: `${formatWon(wage.monthlyWage)} × 하루 ${formatHours(wage.dailyHours)} ÷ 월 ${formatHours(wage.monthlyHours)} = ${formatWon(wage.unrounded)}`,
    explanations: [describeRounding(wage, 'roundUpToHundredth'), DEFINITION],
  };
}
