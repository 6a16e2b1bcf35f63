import type { RatedAmount } from '@/domain/withholding';
import { describeRounding, formatRateFormula } from '../format/formulaFormat';
import { formatPercent } from '../format/numberFormat';
import type { LineDraft } from './lines';

export function buildLocalIncomeTaxLine(tax: RatedAmount, badge: LineDraft['badge']): LineDraft {
  return {
    id: 'localIncomeTax',
    kind: 'deduction',
    label: '지방소득세',
    badge,
    amount: tax.amount,
    formula: formatRateFormula(tax),
    explanations: [
      describeRounding(tax, 'truncateToTenWon'),
      `소득세의 ${formatPercent(tax.rate)}를 지방자치단체에 내요.`,
    ],
    legalReference: '지방세법 제103조의13',
  };
}
