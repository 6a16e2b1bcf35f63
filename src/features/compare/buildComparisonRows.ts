import { MONTHS_PER_YEAR } from '@/domain/calendarDate';
import { DEDUCTION_IDS } from '@/domain/netPay/deductions';
import { DEDUCTION_LABELS } from '@/features/netPay/netPayLabels';
import {
  getLineAmount,
  type NetPayLineId,
  type NetPaySnapshot,
} from '@/features/netPay/netPaySnapshot';
import { formatNumber, formatSignedNumber } from '@/shared/format/numberFormat';

const LINE_IDS: readonly NetPayLineId[] = ['monthlyGross', ...DEDUCTION_IDS, 'netPay'];
const LINE_LABELS: Readonly<Record<NetPayLineId, string>> = {
  ...DEDUCTION_LABELS,
  longTermCarePremium: '장기요양',
  monthlyGross: '세전 금액',
  netPay: '실수령액',
};

export type NamedNetPay = NetPaySnapshot & Readonly<{ name: string }>;
export type ComparedPair = Readonly<{ first: NamedNetPay; second: NamedNetPay }>;

export type ComparisonRow = Readonly<{
  id: NetPayLineId;
  label: string;
  /** The first amount, the second, and the second less the first. */
  cells: readonly [string, string, string];
}>;

export function buildComparisonRows(
  { first, second }: ComparedPair,
  isAnnual: boolean,
): ComparisonRow[] {
  const monthCount = isAnnual ? MONTHS_PER_YEAR : 1;
  return LINE_IDS.map((id) => {
    const firstAmount = getLineAmount(first, id) * monthCount;
    const secondAmount = getLineAmount(second, id) * monthCount;
    return {
      id,
      label: LINE_LABELS[id],
      cells: [
        formatNumber(firstAmount),
        formatNumber(secondAmount),
        formatSignedNumber(secondAmount - firstAmount),
      ],
    };
  });
}
