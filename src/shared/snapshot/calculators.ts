import type { IconName } from '../components/Icon';
import type { Tone } from '../theme/tokens';
import type { CalculationType } from './calculationSnapshot';

type CalculatorMetadata = Readonly<{
  label: string;
  caption: string;
  icon: IconName;
  tone: Tone;
  route: 'NetPay' | 'Hourly' | 'Severance';
}>;

export const CALCULATION_TYPES: readonly CalculationType[] = ['net', 'hourly', 'severance'];

export const CALCULATORS: Readonly<Record<CalculationType, CalculatorMetadata>> = {
  net: {
    label: '실수령액',
    caption: '보험·세금 빼고 얼마',
    icon: 'wallet',
    tone: 'primary',
    route: 'NetPay',
  },
  hourly: {
    label: '시급',
    caption: '주휴수당까지 한 번에',
    icon: 'time',
    tone: 'info',
    route: 'Hourly',
  },
  severance: {
    label: '퇴직금·연차',
    caption: '그만둘 때 받을 돈',
    icon: 'briefcase',
    tone: 'warning',
    route: 'Severance',
  },
};

export const ESTIMATE_NOTICE =
  '입력한 조건으로 계산한 추정치예요. 회사 급여에는 다른 항목이 있을 수 있어 실제 금액과 다를 수 있어요.';
