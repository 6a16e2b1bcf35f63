import { getPremiumId, type DeductionId } from '@/domain/netPay/deductions';
import {
  DEFAULT_WITHHOLDING_PERCENT,
  INSURANCES,
  type Insurance,
  type NetPayInput,
} from '@/domain/netPay/netPayInput';
import { compactList } from '@/shared/compactList';
import { describeAmountText } from '@/shared/form/amountText';
import type { NetPayFormValues } from './netPayForm';

export const DEDUCTION_LABELS: Readonly<Record<DeductionId, string>> = {
  pensionPremium: '국민연금',
  healthPremium: '건강보험',
  longTermCarePremium: '장기요양보험',
  employmentPremium: '고용보험',
  incomeTax: '소득세',
  localIncomeTax: '지방소득세',
};

export const ASSESSED_BASE_LABELS = { pension: '기준소득월액', health: '보수월액' } as const;

export const EXEMPTION_REASONS: Readonly<Record<Insurance, string>> = {
  pension:
    '60세 이상이거나 월 60시간 미만이면 보통 내지 않아요. 외국인은 국적과 비자에 따라 달라요.',
  health: '외국인도 가입해야 해요. 월 60시간 미만으로 일하면 보통 내지 않아요.',
  longTermCare: 'E-9, H-2, D-3, E-8 비자는 신청하면 내지 않아요.',
  employment:
    '65세 이후에 새로 입사했다면 내지 않아요. E 계열, F-4, H-2 비자는 원할 때만 가입해요.',
};

export const LONG_TERM_CARE_DEPENDENCY = '건강보험을 내지 않으면 장기요양보험도 내지 않아요.';

export const FREELANCE_CAVEAT =
  '프리랜서는 국민연금과 건강보험을 따로 내고, 5월에 종합소득세를 신고해요. 직장인의 실수령액과 그대로 비교하기는 어려워요.';

export function getPeriodLabel({ mode, period }: Pick<NetPayInput, 'mode' | 'period'>): string {
  if (mode === 'freelance') return period === 'annual' ? '연 수입' : '월 수입';
  return period === 'annual' ? '연봉' : '월급';
}

/** Lists the advanced options that differ from the default and take part in the calculation. */
export function describeAdvancedOptions(values: NetPayFormValues): string[] {
  if (values.mode === 'freelance') return values.isExceptedOccupation ? ['세율 예외 업종'] : [];

  const isExempt = (insurance: Insurance): boolean => values.exemptInsurances.includes(insurance);
  const describeBase = (insurance: 'pension' | 'health'): string | null =>
    isExempt(insurance)
      ? null
      : describeAmountText(ASSESSED_BASE_LABELS[insurance], values[`${insurance}Base`]);

  return compactList([
    ...INSURANCES.filter(isExempt).map(
      (insurance) => `${DEDUCTION_LABELS[getPremiumId(insurance)]} 제외`,
    ),
    describeBase('pension'),
    describeBase('health'),
    values.isFlatTax && '외국인 단일세율',
    !values.isFlatTax &&
      values.withholdingPercent !== DEFAULT_WITHHOLDING_PERCENT &&
      `원천징수 ${values.withholdingPercent}%`,
    values.includesSeverance && values.period === 'annual' && '퇴직금 포함 연봉',
  ]);
}

export function describeNegativeNetPay({ pensionBase, healthBase }: NetPayInput): string {
  const reason =
    pensionBase || healthBase
      ? '국민연금과 건강보험은 이번 달 월급이 아니라 넣은 기준 금액으로 계산하고, 최저 보험료도 있어요.'
      : '국민연금과 건강보험은 월급이 적어도 최저 보험료를 내기 때문이에요.';
  return `공제액이 월급보다 많아요. ${reason} 가입 대상이 아니라면 상세 조건에서 꺼 주세요.`;
}
