import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { MAX_AMOUNT } from '@/domain/limits';
import { calculateMonthlyGross } from '@/domain/netPay/calculateMonthlyGross';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Chip } from '@/shared/components/Chip';
import { LargeAmountField } from '@/shared/components/fields/LargeAmountField';
import { SegmentedControl } from '@/shared/components/fields/SegmentedControl';
import { WrappingRow } from '@/shared/components/WrappingRow';
import { parseAmountText, toAmountText } from '@/shared/form/amountText';
import type { BoundForm, ChoiceBinding } from '@/shared/form/bindForm';
import { formatKoreanNumber, formatKoreanWon } from '@/shared/format/numberFormat';
import { spacing } from '@/shared/theme/tokens';
import type { NetPayFormValues } from '../netPayForm';
import { getPeriodLabel } from '../netPayLabels';
import { isLikelyInTenThousands, UnitSuggestionChip } from './UnitSuggestionChip';

const PERIODS = ['monthly', 'annual'] as const;
const INCREMENTS = {
  monthly: [1_000_000, 500_000, 100_000],
  annual: [10_000_000, 1_000_000, 100_000],
};

type Props = Readonly<{ form: BoundForm<NetPayFormValues>; gross: number | undefined }>;

export function GrossCard({ form, gross }: Props): ReactElement {
  const { values } = form;
  const setGross = (amount: number): void => form.setValues({ gross: toAmountText(amount) });
  const addToGross = useLatestCallback((increment: number) => {
    const amount = parseAmountText(values.gross.trim() || '0');
    if (typeof amount === 'number' && amount <= MAX_AMOUNT) setGross(amount + increment);
  });

  return (
    <Card style={styles.card}>
      <PeriodRow mode={values.mode} {...form.bindChoice('period')} />
      <LargeAmountField
        label="세전 금액"
        readback={describeGross(values, gross)}
        {...form.bindText('gross')}
      />
      <WrappingRow>
        {gross !== undefined && isLikelyInTenThousands(gross) ? (
          <UnitSuggestionChip amount={gross} onAccept={setGross} />
        ) : (
          <IncrementChips period={values.period} onAdd={addToGross} />
        )}
      </WrappingRow>
    </Card>
  );
}

type PeriodRowProps = Pick<NetPayFormValues, 'mode'> & ChoiceBinding<NetPayFormValues['period']>;

const PeriodRow = memo(function PeriodRow({ mode, ...binding }: PeriodRowProps): ReactElement {
  const options = PERIODS.map((period) => ({
    value: period,
    label: getPeriodLabel({ mode, period }),
  }));
  return (
    <WrappingRow isJustified>
      <AppText variant="label">세전 금액</AppText>
      <SegmentedControl label="금액의 기간" options={options} isCompact {...binding} />
    </WrappingRow>
  );
});

type IncrementChipsProps = Pick<NetPayFormValues, 'period'> &
  Readonly<{ onAdd: (increment: number) => void }>;

const IncrementChips = memo(function IncrementChips({
  period,
  onAdd,
}: IncrementChipsProps): ReactElement[] {
  return INCREMENTS[period].map((increment) => (
    <Chip
      key={increment}
      variant="onCard"
      label={`+${formatKoreanNumber(increment)}`}
      accessibilityLabel={`${formatKoreanWon(increment)} 더하기`}
      onPress={() => onAdd(increment)}
    />
  ));
});

function describeGross(values: NetPayFormValues, gross: number | undefined): string {
  if (gross === undefined) {
    return values.mode === 'employee' ? '비과세를 포함한, 세금 떼기 전 금액' : '세금 떼기 전 금액';
  }
  if (values.period === 'monthly') return formatKoreanWon(gross);
  const monthlyGross = calculateMonthlyGross({ ...values, gross });
  return `${formatKoreanWon(gross)} · 월 ${formatKoreanWon(monthlyGross.amount)}`;
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingBottom: spacing.md } });
