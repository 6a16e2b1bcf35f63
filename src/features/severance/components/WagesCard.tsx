import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WINDOW_MONTHS, type WageWindow } from '@/domain/severance/getWageWindow';
import { Card } from '@/shared/components/Card';
import { AmountField } from '@/shared/components/fields/AmountField';
import type { BoundForm } from '@/shared/form/bindForm';
import { positiveAmountFieldSchema } from '@/shared/form/fieldSchemas';
import { parseQuantityText } from '@/shared/form/quantityText';
import { formatDateRange } from '@/shared/format/dateFormat';
import { formatDays, formatKoreanWon } from '@/shared/format/numberFormat';
import { spacing } from '@/shared/theme/tokens';
import type { SeveranceFormValues } from '../severanceForm';
import { OrdinaryWageField } from './OrdinaryWageField';

type Props = Readonly<{ form: BoundForm<SeveranceFormValues>; wageWindow: WageWindow | null }>;

export function WagesCard({ form, wageWindow }: Props): ReactElement {
  const excludedDays = parseQuantityText(form.values.excludedDays) ?? 0;
  return (
    <Card style={styles.card}>
      <AmountField
        label="최근 3개월 임금 합계 (세전)"
        caption={describeWindow(wageWindow, excludedDays)}
        highlight={
          excludedDays === 0 ? describeMonthlyAverage(form.values.last3MonthsWages) : undefined
        }
        {...form.bindText('last3MonthsWages')}
      />
      <AmountField label="연간 상여금" {...form.bindText('annualBonus')} />
      <AmountField
        label="지난 1년 연차수당"
        caption="퇴사하면서 받는 연차수당은 빼고 넣어요."
        {...form.bindText('leavePay')}
      />
      <OrdinaryWageField {...form.bindText('monthlyOrdinaryWage')} />
    </Card>
  );
}

function describeWindow(wageWindow: WageWindow | null, excludedDays: number): string {
  const range = wageWindow ? formatDateRange(wageWindow.start, wageWindow.end) : '마지막 3개월';
  if (!wageWindow || excludedDays === 0 || excludedDays >= wageWindow.dayCount)
    return `${range} · 고정 식대·교통비 포함`;
  return `${range} 중 제외 기간을 뺀 ${formatDays(wageWindow.dayCount - excludedDays)}의 임금만 넣어요.`;
}

function describeMonthlyAverage(wagesText: string): string | undefined {
  const wages = positiveAmountFieldSchema.safeParse(wagesText).data;
  if (wages === undefined) return undefined;
  return `한 달 평균 ${formatKoreanWon(Math.floor(wages / WINDOW_MONTHS))}`;
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
