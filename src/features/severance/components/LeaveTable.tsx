import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Employment } from '@/domain/employment';
import { calculateAnnualLeave } from '@/domain/leave/calculateAnnualLeave';
import type { LeaveBasis } from '@/domain/leave/leaveInput';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { TextButton } from '@/shared/components/TextButton';
import { WrappingRow } from '@/shared/components/WrappingRow';
import { formatDays } from '@/shared/format/numberFormat';
import { useTheme } from '@/shared/theme/theme';
import { spacing } from '@/shared/theme/tokens';
import { buildLeaveTableRows } from '../buildLeaveTableRows';
import { LeaveGrantRow } from './LeaveGrantRow';

/** A longer table shows only its last rows at first, which keeps the current one on screen. */
const MAX_UNCOLLAPSED_ROWS = 7;
const COLLAPSED_ROW_COUNT = 4;
/** Bars are hidden on a screen narrower than this × `fontScale`. */
const MIN_WIDTH_FOR_BAR = 390;

type Props = Employment & Readonly<{ leaveBasis: LeaveBasis }>;

/** Takes only the fields that change its rows, so typing in any other field does not render it. */
export const LeaveTable = memo(function LeaveTable(input: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { fontScale } = useTheme();
  const hasBar = useWindowDimensions().width >= MIN_WIDTH_FOR_BAR * fontScale;
  const result = calculateAnnualLeave(input);
  const rows = buildLeaveTableRows(result, input.leaveBasis);
  const earlierRowCount =
    rows.length > MAX_UNCOLLAPSED_ROWS ? rows.length - COLLAPSED_ROW_COUNT : 0;
  const visibleRows = isExpanded ? rows : rows.slice(earlierRowCount);
  const maxDays = Math.max(...rows.map(({ days }) => days));

  return (
    <Card isList>
      <WrappingRow isJustified style={styles.text}>
        <AppText role="heading" variant="heading">
          연도별 연차
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
        >{`지금까지 ${formatDays(result.totalGrantedDays)} 발생`}</AppText>
      </WrappingRow>
      {earlierRowCount > 0 && (
        <TextButton
          label={isExpanded ? '이전 연차 접기' : `이전 연차 ${earlierRowCount}개 보기`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {visibleRows.map((row) => (
        <LeaveGrantRow
          hasBar={hasBar}
          key={row.label}
          row={row}
          result={result}
          maxDays={maxDays}
        />
      ))}
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        출근율 80% 이상으로 계산했어요. 5인 미만 사업장에는 법정 연차가 없어요.
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({ text: { paddingVertical: spacing.sm } });
