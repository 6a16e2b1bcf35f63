import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { LeaveResult } from '@/domain/leave/calculateAnnualLeave';
import { compactList } from '@/shared/compactList';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { FormulaRow } from '@/shared/components/FormulaRow';
import { WrappingRow } from '@/shared/components/WrappingRow';
import { formatDays } from '@/shared/format/numberFormat';
import { createThemedStyles, useTheme } from '@/shared/theme/theme';
import { radius } from '@/shared/theme/tokens';
import { describeLeaveTableRow, type LeaveTableRow } from '../buildLeaveTableRows';
import { formatLeaveHours, GRANT_STATUS_BADGES } from '../leaveLabels';

const COLUMN_WIDTHS = { label: 54, date: 70, bar: 56 };
/** On a narrower screen, or with larger text, the bar gives its room to the text. */
const MIN_WIDTH_FOR_BAR = 390;

type Props = Readonly<{ row: LeaveTableRow; result: LeaveResult; maxDays: number }>;

export function LeaveGrantRow({ row, result, maxDays }: Props): ReactElement {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const hasBar = useWindowDimensions().width >= MIN_WIDTH_FOR_BAR * fontScale;
  const badge = GRANT_STATUS_BADGES[row.status];
  const hours = formatLeaveHours(row.days, result);

  return (
    <FormulaRow
      accessibilityLabel={compactList([
        row.label,
        row.dateText,
        badge?.label,
        formatDays(row.days),
        hours,
      ]).join(', ')}
      details={describeLeaveTableRow(row, result)}
    >
      <WrappingRow style={styles.row}>
        <AppText variant="detailStrong" style={{ minWidth: COLUMN_WIDTHS.label * fontScale }}>
          {row.label}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          style={{ minWidth: COLUMN_WIDTHS.date * fontScale }}
        >
          {row.dateText}
        </AppText>
        {hasBar && (
          <View style={styles.barColumn}>
            <View
              style={[
                styles.bar,
                row.status === 'current' && styles.currentBar,
                { width: (COLUMN_WIDTHS.bar * row.days) / maxDays },
              ]}
            />
          </View>
        )}
        {badge && <Badge {...badge} />}
        <View style={styles.days}>
          <AppText variant="label" isAmount>
            {formatDays(row.days)}
          </AppText>
          {hours !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {hours}
            </AppText>
          )}
        </View>
      </WrappingRow>
    </FormulaRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { columnGap: 5 },
  barColumn: { width: COLUMN_WIDTHS.bar },
  bar: { height: 8, borderRadius: radius.pill, backgroundColor: colors.border },
  currentBar: { backgroundColor: colors.primary },
  days: { marginLeft: 'auto', alignItems: 'flex-end' },
}));
