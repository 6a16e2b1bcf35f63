import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PeriodControl } from '@/features/netPay/PeriodControl';
import { compactList } from '@/shared/compactList';
import { AppText } from '@/shared/components/AppText';
import { Card, Divider } from '@/shared/components/Card';
import { FormulaPanel } from '@/shared/components/FormulaPanel';
import { FormulaRow } from '@/shared/components/FormulaRow';
import { ValueRow } from '@/shared/components/ValueRow';
import { WrappingRow } from '@/shared/components/WrappingRow';
import type { BreakdownLine } from '@/shared/snapshot/calculationSnapshot';
import { formatLineAmount, type LineSection } from '@/shared/snapshot/lines';
import { spacing } from '@/shared/theme/tokens';
import { annualizeLine } from '../annualizeLine';

type Props = Readonly<{ section: LineSection; hasAnnualView: boolean }>;

export function LinesCard({ section, hasAnnualView }: Props): ReactElement {
  const [isAnnual, setIsAnnual] = useState(false);
  const lines = isAnnual ? section.lines.map(annualizeLine) : section.lines;
  return (
    <Card isList>
      <WrappingRow isJustified style={styles.header}>
        <AppText role="heading" variant="heading">
          {section.title}
        </AppText>
        {hasAnnualView && <PeriodControl isAnnual={isAnnual} onChange={setIsAnnual} />}
      </WrappingRow>
      {lines.map((line, index) => (
        <Fragment key={line.id}>
          {startsGroup(line, lines[index - 1]) && <Divider />}
          <LineRow line={line} />
        </Fragment>
      ))}
    </Card>
  );
}

function startsGroup(line: BreakdownLine, previousLine: BreakdownLine | undefined): boolean {
  return line.kind === 'result' || (line.kind === 'deduction' && previousLine?.kind === 'base');
}

function LineRow({ line }: Readonly<{ line: BreakdownLine }>): ReactElement {
  const amountText = formatLineAmount(line);
  return (
    <FormulaRow
      accessibilityLabel={compactList([line.label, line.badge?.label, amountText]).join(', ')}
      panel={<FormulaPanel details={line} />}
    >
      <View style={styles.line}>
        <ValueRow
          label={line.label}
          labelColor="text"
          badge={line.badge}
          value={amountText}
          isResult={line.kind === 'result'}
        />
      </View>
    </FormulaRow>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1 },
  header: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
