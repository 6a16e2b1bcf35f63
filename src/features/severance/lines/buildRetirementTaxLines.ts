import type { RateSet } from '@/domain/rates/rateSet';
import type { RetirementTax } from '@/domain/severance/calculateRetirementTax';
import type { EligibleSeverance } from '@/domain/severance/calculateSeverance';
import { formatLongDate } from '@/shared/format/dateFormat';
import { describeTaxRounding, formatMarginalFormula } from '@/shared/format/formulaFormat';
import { formatWon } from '@/shared/format/numberFormat';
import { buildLocalIncomeTaxLine } from '@/shared/snapshot/buildLocalIncomeTaxLine';
import type { FormulaStep } from '@/shared/snapshot/calculationSnapshot';
import { buildNoteLine, ESTIMATE_BADGE, type LineDraft } from '@/shared/snapshot/lines';

const LEGAL_REFERENCE = '소득세법 제48조, 제55조';

export function buildRetirementTaxLines(
  { severancePay, details: { tax } }: EligibleSeverance,
  rateSet: RateSet,
): LineDraft[] {
  if (!tax) {
    return [
      buildNoteLine({
        id: 'retirementTaxUnavailable',
        label: '퇴직소득세는 계산하지 않았어요',
        formula: `${formatLongDate(rateSet.retirementTax.effectiveFrom)}보다 먼저 퇴직했어요`,
        explanations: [
          '그때는 세금을 계산하는 방법이 달랐어요. 회사의 퇴직소득 원천징수영수증을 확인해 주세요.',
        ],
        legalReference: LEGAL_REFERENCE,
      }),
    ];
  }
  return [
    {
      id: 'incomeTax',
      kind: 'deduction',
      label: '퇴직소득세',
      badge: ESTIMATE_BADGE,
      amount: tax.incomeTax.amount,
      steps: buildTaxSteps(severancePay, tax),
      formula: `${formatWon(tax.bracketTax.amount)} × ${tax.serviceYears}년 ÷ 12 = ${formatWon(tax.incomeTax.unrounded)}`,
      explanations: [
        describeTaxRounding(tax.incomeTax, rateSet),
        '오래 일할수록 공제가 커져요. 단계마다 1원 미만은 버려요.',
      ],
      legalReference: LEGAL_REFERENCE,
    },
    buildLocalIncomeTaxLine(tax.localIncomeTax, ESTIMATE_BADGE),
    {
      id: 'afterTaxPay',
      kind: 'result',
      label: '세후 퇴직금',
      amount: tax.afterTaxPay,
      formula: `${[severancePay, tax.incomeTax.amount, tax.localIncomeTax.amount].map(formatWon).join(' − ')} = ${formatWon(tax.afterTaxPay)}`,
      explanations: ['한 번에 받을 때 통장에 들어오는 금액이에요.'],
    },
  ];
}

function buildTaxSteps(severancePay: number, tax: RetirementTax): FormulaStep[] {
  const { serviceYears, serviceDeduction, convertedPay, convertedPayDeduction } = tax;
  const lastStepDeduction = `${formatWon(serviceDeduction.rate)} × ${serviceDeduction.excess}년`;
  return [
    {
      label: '근속연수',
      formula: '1년이 안 되는 기간은 1년으로 올려요',
      result: `${serviceYears}년`,
    },
    {
      label: '근속연수 공제',
      formula:
        serviceDeduction.lowerBound > 0
          ? `${serviceDeduction.lowerBound}년까지 ${formatWon(serviceDeduction.baseAmount)} + ${lastStepDeduction}`
          : lastStepDeduction,
      result: formatWon(serviceDeduction.amount),
    },
    {
      label: '환산급여',
      formula:
        severancePay < serviceDeduction.amount
          ? '공제가 퇴직금보다 커서 0원'
          : `(${formatWon(severancePay)} − ${formatWon(serviceDeduction.amount)}) × 12 ÷ ${serviceYears}년`,
      result: formatWon(convertedPay),
    },
    {
      label: '환산급여 공제',
      formula: formatMarginalFormula(convertedPayDeduction),
      result: formatWon(convertedPayDeduction.amount),
    },
    {
      label: '과세표준',
      formula: `${formatWon(convertedPay)} − ${formatWon(convertedPayDeduction.amount)}`,
      result: formatWon(tax.taxBase),
    },
    {
      label: '환산 산출세액',
      formula: formatMarginalFormula(tax.bracketTax),
      result: formatWon(tax.bracketTax.amount),
    },
  ];
}
