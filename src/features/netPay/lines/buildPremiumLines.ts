import type { NetPayResult } from '@/domain/netPay/calculateNetPay';
import type { AppliedLimit, Premium } from '@/domain/netPay/calculatePremiums';
import { getPremiumId } from '@/domain/netPay/deductions';
import { INSURANCES, type Insurance, type NetPayInput } from '@/domain/netPay/netPayInput';
import type { OptionalItem } from '@/shared/compactList';
import { describeRounding, formatRateFormula } from '@/shared/format/formulaFormat';
import { formatWon } from '@/shared/format/numberFormat';
import type { LineDraft } from '@/shared/snapshot/lines';
import {
  ASSESSED_BASE_LABELS,
  DEDUCTION_LABELS,
  EXEMPTION_REASONS,
  LONG_TERM_CARE_DEPENDENCY,
} from '../netPayLabels';

const LEGAL_REFERENCES: Readonly<Record<Insurance, string>> = {
  pension: '국민연금법 제88조',
  health: '국민건강보험법 제69조',
  longTermCare: '노인장기요양보험법 제9조',
  employment: '고용산재보험료징수법 제13조',
};

const LIMIT_LABELS: Readonly<Record<NonNullable<AppliedLimit>, string>> = {
  min: '하한',
  max: '상한',
};

export function buildPremiumLines(input: NetPayInput, result: NetPayResult): LineDraft[] {
  const { premiums } = result.details;
  if (!premiums) return [];

  return INSURANCES.map((insurance): LineDraft => {
    const premium = premiums[insurance];
    const id = getPremiumId(insurance);
    const line = {
      id,
      kind: 'deduction',
      label: DEDUCTION_LABELS[id],
      amount: premium.amount,
      legalReference: LEGAL_REFERENCES[insurance],
    } as const;

    if (premium.isExempt) {
      const followsHealth = insurance === 'longTermCare' && premiums.health.isExempt;
      return {
        ...line,
        badge: { label: '제외', tone: 'neutral' },
        formula: '가입하지 않은 조건이라 0원이에요',
        explanations: [followsHealth ? LONG_TERM_CARE_DEPENDENCY : EXEMPTION_REASONS[insurance]],
      };
    }
    return {
      ...line,
      badge: premium.appliedLimit
        ? { label: LIMIT_LABELS[premium.appliedLimit], tone: 'neutral' }
        : undefined,
      formula: formatRateFormula(premium.product),
      explanations: [
        ...explainPremium(insurance, premium, input, result),
        describeEmployerShare(insurance, premium),
      ],
    };
  });
}

function explainPremium(
  insurance: Insurance,
  { product, appliedLimit, amount }: Premium,
  input: NetPayInput,
  result: NetPayResult,
): OptionalItem<string>[] {
  const truncation = describeRounding(product, 'truncateToTenWon');
  const taxableBase =
    input.nonTaxable > 0
      ? `비과세 ${formatWon(input.nonTaxable)}을 뺀 금액이 기준이에요.`
      : '세전 월급이 기준이에요.';
  const describeBase = (name: 'pension' | 'health'): string => {
    const assessedBase = input[`${name}Base`];
    return assessedBase
      ? `직접 넣은 ${ASSESSED_BASE_LABELS[name]} ${formatWon(assessedBase)}이 기준이에요.`
      : taxableBase;
  };

  switch (insurance) {
    case 'pension':
      return [
        truncation,
        describeBase('pension'),
        appliedLimit
          ? `다만 기준 금액에 ${LIMIT_LABELS[appliedLimit]}이 있어서 ${formatWon(product.base)}으로 계산해요.`
          : product.base !== (input.pensionBase || result.taxablePay) &&
            '기준 금액의 1,000원 미만은 버려요.',
      ];
    case 'health':
      return [
        appliedLimit
          ? `보험료에 ${LIMIT_LABELS[appliedLimit]}이 있어서 ${formatWon(amount)}을 내요.`
          : truncation,
        describeBase('health'),
      ];
    case 'longTermCare':
      return [truncation, '월급이 아니라 건강보험료가 기준이에요.'];
    case 'employment':
      return [truncation, taxableBase];
  }
}

function describeEmployerShare(insurance: Insurance, { amount }: Premium): string {
  return insurance === 'employment'
    ? `회사도 실업급여 몫으로 ${formatWon(amount)}을 따로 내요.`
    : `회사도 ${formatWon(amount)}을 따로 내요.`;
}
