import { getFreelanceRate } from '@/domain/netPay/calculateIncomeTax';
import type { DeductionId } from '@/domain/netPay/deductions';
import type { ArithmeticCause, InputCause, PayslipCause } from '@/domain/payslip/payslip';
import { getRatesForMonth } from '@/domain/rates/getRatesForMonth';
import { formatPercent, formatWon } from '@/shared/format/numberFormat';

export type CauseDescription = Readonly<{ title: string; advice: string }>;

const UNKNOWN_CAUSE: CauseDescription = {
  title: '이 금액이 나오는 조건을 찾지 못했어요.',
  advice:
    '정산이나 상여금이 있었거나, 한 달을 다 일하지 않았을 수 있어요. 급여 담당자에게 물어보세요.',
};

const ARITHMETIC_CAUSES: Readonly<Record<ArithmeticCause['kind'], CauseDescription>> = {
  employerShare: {
    title: '회사가 낼 몫까지 함께 적혔을 수 있어요.',
    advice: '계산한 금액의 딱 2배예요. 절반은 회사가 내는 돈이니 급여 담당자에게 확인해 보세요.',
  },
  combinedHealthLine: {
    title: '건강보험과 장기요양보험을 한 줄에 적었을 수 있어요.',
    advice: '두 보험료를 더하면 명세서의 건강보험 금액과 같아요.',
  },
  duplicateLongTermCare: {
    title: '장기요양보험료가 두 번 들어갔을 수 있어요.',
    advice:
      '이 금액은 두 보험료의 합과 같은데, 장기요양보험도 따로 적혀 있어요. 급여 담당자에게 확인해 보세요.',
  },
  followsHealthPremium: {
    title: '명세서의 건강보험료로 계산하면 이 금액이 나와요.',
    advice: '건강보험료가 바뀌면 이 금액도 함께 바뀌어요. 건강보험료가 맞는지 먼저 확인해 보세요.',
  },
  followsIncomeTax: {
    title: '명세서의 소득세로 계산하면 이 금액이 나와요.',
    advice: '소득세가 바뀌면 이 금액도 함께 바뀌어요. 소득세가 맞는지 먼저 확인해 보세요.',
  },
};

export function describeCause(id: DeductionId, cause: PayslipCause | undefined): CauseDescription {
  if (!cause) return UNKNOWN_CAUSE;
  if (!cause.scenario) return ARITHMETIC_CAUSES[cause.kind];
  const [condition, advice] = describeInputCause(id, cause);
  return { title: `${condition} 이 금액이 나와요.`, advice };
}

function describeInputCause(
  id: DeductionId,
  { kind, scenario: { input, rateSet } }: InputCause,
): [condition: string, advice: string] {
  const rates = getRatesForMonth(rateSet, input.payMonth);
  switch (kind) {
    case 'notEnrolled':
      return [
        '이 보험에 가입하지 않았다면',
        `나이, 근무시간, 비자에 따라 내지 않을 수 있어요.${id === 'employmentPremium' ? '' : ' 입사한 달에도 보통 내지 않아요.'}`,
      ];
    case 'otherRates':
      return [
        `${rateSet.year}년 ${input.payMonth}월 요율이면`,
        '명세서가 몇 년 몇 월 급여인지 확인해 보세요.',
      ];
    case 'nonTaxable':
      return [
        `비과세액이 ${formatWon(input.nonTaxable)}이면`,
        '회사가 식대 같은 비과세 항목을 다르게 계산했을 수 있어요.',
      ];
    case 'withholdingPercent':
      return [
        `원천징수 비율이 ${input.withholdingPercent}%이면`,
        '더 내거나 덜 낸 세금은 연말정산에서 정산돼요.',
      ];
    case 'familySize':
      return [
        `부양가족 ${input.dependents}명, 자녀 ${input.children}명이면`,
        '회사에 알린 가족 수가 다를 수 있어요.',
      ];
    case 'flatTax':
      return [
        `외국인 단일세율 ${formatPercent(rates.foreignFlatTaxRate)}이면`,
        '단일세율은 본인이 신청했을 때만 적용돼요.',
      ];
    case 'tableTax':
      return ['단일세율이 아닌 보통 세율이면', '단일세율 신청이 반영됐는지 회사에 물어보세요.'];
    case 'freelance':
      return [
        `프리랜서로 ${formatPercent(getFreelanceRate(rates, input.isExceptedOccupation))}를 떼면`,
        '사업소득으로 신고되고 있을 수 있어요. 근로계약을 했다면 4대보험 가입 여부도 물어보세요.',
      ];
    case 'assessedBase':
      return id === 'pensionPremium'
        ? [
            `기준소득월액이 ${formatWon(input.pensionBase ?? 0)}이면`,
            '연금은 지난해 소득으로 정해져요. 이 기준이 맞는지는 국민연금공단에서 확인할 수 있어요.',
          ]
        : [
            `보수월액이 ${formatWon(input.healthBase ?? 0)}이면`,
            '건강보험은 지난해 소득으로 정해져요. 이 기준이 맞는지는 건강보험공단에서 확인할 수 있어요.',
          ];
  }
}
