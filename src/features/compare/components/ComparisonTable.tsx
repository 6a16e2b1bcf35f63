import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PeriodControl } from '@/features/netPay/PeriodControl';
import { AppText } from '@/shared/components/AppText';
import { Card, Divider } from '@/shared/components/Card';
import { WrappingRow } from '@/shared/components/WrappingRow';
import { useTheme } from '@/shared/theme/theme';
import { spacing } from '@/shared/theme/tokens';
import { buildComparisonRows, type ComparedPair, type ComparisonRow } from '../buildComparisonRows';

const LABEL_WIDTH = 60;
const CHARACTER_WIDTH = 7.4;
const HORIZONTAL_INSETS = 2 * (spacing.lg + spacing.xl);
const DIFFERENCE_COLUMN_INDEX = 2;

/** `inline` has four columns, `labelAbove` three under the label, and `list` one amount a line. */
type TableLayout = 'inline' | 'labelAbove' | 'list';
type RowProps = Readonly<{ row: ComparisonRow; headers: readonly string[]; layout: TableLayout }>;

export function ComparisonTable(pair: ComparedPair): ReactElement {
  const [isAnnual, setIsAnnual] = useState(false);
  const rows = buildComparisonRows(pair, isAnnual);
  const layout = useTableLayout(rows);
  const headers = [pair.first.name, pair.second.name, '차이'];

  return (
    <Card style={styles.card}>
      <WrappingRow isJustified>
        <AppText role="heading" variant="heading">
          항목별 비교 (원)
        </AppText>
        <PeriodControl isAnnual={isAnnual} onChange={setIsAnnual} />
      </WrappingRow>
      {layout !== 'list' && (
        <View aria-hidden style={styles.line}>
          {layout === 'inline' && <LabelColumn />}
          {headers.map((header, index) => (
            <AppText
              key={index}
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
              style={[styles.cell, styles.header]}
            >
              {header}
            </AppText>
          ))}
        </View>
      )}
      {rows.map((row) => (
        <Fragment key={row.id}>
          {(isTotalRow(row) || layout === 'list') && <Divider />}
          <TableRow row={row} headers={headers} layout={layout} />
        </Fragment>
      ))}
      {isAnnual && (
        <AppText variant="caption" color="textSecondary">
          1년 금액은 한 달 금액의 12배예요.
        </AppText>
      )}
    </Card>
  );
}

/** Picks the most compact layout in which the longest amount stays on one line. */
function useTableLayout(rows: readonly ComparisonRow[]): TableLayout {
  const { fontScale } = useTheme();
  const availableWidth = (useWindowDimensions().width - HORIZONTAL_INSETS) / fontScale;
  const maxCellLength = Math.max(...rows.flatMap(({ cells }) => cells.map((cell) => cell.length)));
  const cellsWidth = 3 * maxCellLength * CHARACTER_WIDTH;
  if (LABEL_WIDTH + cellsWidth <= availableWidth) return 'inline';
  return cellsWidth <= availableWidth ? 'labelAbove' : 'list';
}

function isTotalRow({ id }: ComparisonRow): boolean {
  return id === 'monthlyGross' || id === 'netPay';
}

function LabelColumn({ children }: Readonly<{ children?: ReactNode }>): ReactElement {
  return <View style={{ width: LABEL_WIDTH * useTheme().fontScale }}>{children}</View>;
}

function TableRow({ row, headers, layout }: RowProps): ReactElement {
  const variant = isTotalRow(row) ? 'captionStrong' : 'caption';
  const accessibilityLabelParts = row.cells.map((cell, index) => `${headers[index]} ${cell}원`);
  const label = (
    <AppText
      variant={layout === 'inline' ? variant : 'captionStrong'}
      color={isTotalRow(row) || layout === 'list' ? 'text' : 'textSecondary'}
    >
      {row.label}
    </AppText>
  );
  const cells = row.cells.map((cell, index) => (
    <AppText
      key={index}
      variant={variant}
      color={row.id === 'netPay' && index === DIFFERENCE_COLUMN_INDEX ? 'primary' : 'text'}
      isAmount
      style={layout !== 'list' && styles.cell}
    >
      {cell}
    </AppText>
  ));

  return (
    <View
      accessible
      aria-label={[row.label, ...accessibilityLabelParts].join(', ')}
      style={styles.row}
    >
      {layout !== 'inline' && label}
      {layout === 'list' ? (
        cells.map((cell, index) => (
          <View key={index} style={styles.line}>
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.listHeader}
            >
              {headers[index]}
            </AppText>
            {cell}
          </View>
        ))
      ) : (
        <View style={styles.line}>
          {layout === 'inline' && <LabelColumn>{label}</LabelColumn>}
          {cells}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingBottom: spacing.xl },
  row: { gap: spacing.xs },
  line: { flexDirection: 'row' },
  cell: { flex: 1, textAlign: 'right' },
  header: { paddingLeft: spacing.sm },
  listHeader: { flex: 1, paddingRight: spacing.md },
});
