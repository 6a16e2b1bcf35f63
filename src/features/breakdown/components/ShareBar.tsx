import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getLineAmount,
  getTotalDeduction,
  type NetPaySnapshot,
} from '@/features/netPay/netPaySnapshot';
import { AppText } from '@/shared/components/AppText';
import { WrappingRow } from '@/shared/components/WrappingRow';
import { formatPercent } from '@/shared/format/numberFormat';
import { useTheme } from '@/shared/theme/theme';
import { radius, spacing } from '@/shared/theme/tokens';

const BAR_HEIGHT = 10;

/** Shows how the gross divides into net pay, insurance and tax. A negative net pay has no bar. */
export function ShareBar({
  snapshot,
}: Readonly<{ snapshot: NetPaySnapshot }>): ReactElement | null {
  const { colors } = useTheme();
  const gross = getLineAmount(snapshot, 'monthlyGross');
  const netPay = getLineAmount(snapshot, 'netPay');
  if (netPay < 0) return null;

  const tax = getLineAmount(snapshot, 'incomeTax') + getLineAmount(snapshot, 'localIncomeTax');
  const shares = [
    { label: '실수령', amount: netPay, backgroundColor: colors.heroAccent },
    {
      label: '4대보험',
      amount: getTotalDeduction(snapshot) - tax,
      backgroundColor: colors.heroChartSecondary,
    },
    { label: '세금', amount: tax, backgroundColor: colors.onHero },
  ].filter(({ amount }) => amount > 0);

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.bar}>
        {shares.map(({ label, amount, backgroundColor }) => (
          <View
            key={label}
            style={[styles.segment, { flex: (amount / gross) * 100, backgroundColor }]}
          />
        ))}
      </View>
      <WrappingRow style={styles.legend}>
        {shares.map(({ label, amount, backgroundColor }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.marker, { backgroundColor }]} />
            <AppText
              variant="caption"
              color="onHeroSecondary"
            >{`${label} ${formatPercent(amount / gross, 1)}`}</AppText>
          </View>
        ))}
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  bar: { flexDirection: 'row', gap: 2 },
  segment: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radius.pill },
  legend: { columnGap: spacing.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  marker: { width: 8, height: 8, borderRadius: radius.pill },
});
