import type { NetPayResult } from '@/domain/netPay/calculateNetPay';
import type { NetPayInput } from '@/domain/netPay/netPayInput';
import { describeTaxRounding, formatRateFormula } from '@/shared/format/formulaFormat';
import { formatWon } from '@/shared/format/numberFormat';
import { ESTIMATE_BADGE, type LineDraft } from '@/shared/snapshot/lines';
import { DEDUCTION_LABELS } from '../netPayLabels';
import { buildTableTaxSteps } from './buildTableTaxSteps';

export function buildIncomeTaxLine(input: NetPayInput, result: NetPayResult): LineDraft {
  const { incomeTax: tax, rates } = result.details;
  const line = {
    id: 'incomeTax',
    kind: 'deduction',
    label: DEDUCTION_LABELS.incomeTax,
    amount: tax.amount,
  } as const;
  const rounding = describeTaxRounding(tax, rates);

  switch (tax.method) {
    case 'table':
      return {
        ...line,
        badge: ESTIMATE_BADGE,
        steps: buildTableTaxSteps(tax, input, rates),
        formula: `${formatWon(tax.taxAfterChildCredit)} × 원천징수 ${tax.withholdingPercent}% = ${formatWon(tax.unrounded)}`,
        explanations: [
          rounding,
          '회사는 국세청 간이세액표대로 매달 세금을 미리 떼요. 정확한 세금은 연말정산에서 정해져요.',
        ],
        legalReference: '소득세법 제134조',
      };
    case 'flat':
      return {
        ...line,
        badge: ESTIMATE_BADGE,
        formula: formatRateFormula(tax),
        explanations: [
          rounding,
          '외국인 단일세율은 비과세와 공제 없이 월급 전체에 매겨요. 한국에서 처음 일한 때부터 20년 동안 고를 수 있어요.',
        ],
        legalReference: '조세특례제한법 제18조의2',
      };
    case 'freelance':
      return {
        ...line,
        formula: formatRateFormula(tax),
        explanations: [rounding, '돈을 주는 곳에서 사업소득세를 미리 떼요.'],
        legalReference: '소득세법 제129조',
      };
  }
}
