import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { LeaveResult } from '@/domain/leave/calculateAnnualLeave';
import { compactList } from '@/shared/compactList';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { FormulaPanel } from '@/shared/components/FormulaPanel';
import { FormulaRow } from '@/shared/components/FormulaRow';
import { WrappingRow } from '@/shared/components/WrappingRow';
import { formatDays } from '@/shared/format/numberFormat';
import { createThemedStyles } from '@/shared/theme/theme';
import { radius } from '@/shared/theme/tokens';
import { describeLeaveTableRow, type LeaveTableRow } from '../buildLeaveTableRows';
import { formatLeaveHours, GRANT_STATUS_BADGES } from '../leaveLabels';

const MAX_BAR_WIDTH = 56;

type RowProps = Readonly<{ row: LeaveTableRow; result: LeaveResult }>;

export function LeaveGrantRow({
  row,
  result,
  maxDays,
  hasBar,
}: RowProps & Readonly<{ maxDays: number; hasBar: boolean }>): ReactElement {
  const styles = useStyles();
  const badge = GRANT_STATUS_BADGES[row.status];
  const days = formatDays(row.days);
  const hours = formatLeaveHours(row.days, result);

  return (
    <FormulaRow
      accessibilityLabel={compactList([row.label, row.dateText, badge?.label, days, hours]).join(
        ', ',
      )}
      panel={<GrantFormula row={row} result={result} />}
    >
      <WrappingRow style={styles.row}>
        <AppText variant="detailStrong" style={styles.label}>
          {row.label}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={styles.date}>
          {row.dateText}
        </AppText>
        {hasBar && <GrantBar ratio={row.days / maxDays} isCurrent={row.status === 'current'} />}
        {badge && <Badge {...badge} />}
        <GrantAmount days={days} hours={hours} />
      </WrappingRow>
    </FormulaRow>
  );
}

function GrantFormula({ row, result }: RowProps): ReactElement {
  return <FormulaPanel details={describeLeaveTableRow(row, result)} />;
}

const GrantBar = memo(function GrantBar({
  ratio,
  isCurrent,
}: Readonly<{ ratio: number; isCurrent: boolean }>): ReactElement {
  const styles = useStyles();
  const width = MAX_BAR_WIDTH * ratio;
  return (
    <View
      style={[
        styles.bar,
        isCurrent && styles.currentBar,
        { width, marginRight: MAX_BAR_WIDTH - width },
      ]}
    />
  );
});

const GrantAmount = memo(function GrantAmount({
  days,
  hours,
}: Readonly<{ days: string; hours: string | undefined }>): ReactElement {
  return (
    <View style={useStyles().amount}>
      <AppText variant="label" isAmount>
        {days}
      </AppText>
      {hours !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hours}
        </AppText>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flex: 1, columnGap: 5 },
  label: { minWidth: 54 },
  date: { minWidth: 70 },
  bar: { height: 8, borderRadius: radius.pill, backgroundColor: colors.inactive },
  currentBar: { backgroundColor: colors.primary },
  amount: { marginLeft: 'auto', alignItems: 'flex-end' },
}));
