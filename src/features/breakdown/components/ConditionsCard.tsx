import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { WrappingRow } from '@/shared/components/WrappingRow';
import type { LabelledText } from '@/shared/snapshot/calculationSnapshot';

export function ConditionsCard({
  conditions,
}: Readonly<{ conditions: readonly LabelledText[] }>): ReactElement {
  return (
    <Card>
      <AppText role="heading" variant="heading">
        입력한 조건
      </AppText>
      {conditions.map(({ label, text }) => (
        <WrappingRow key={label} accessible isJustified>
          <AppText variant="detail" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="detailStrong" style={styles.value}>
            {text}
          </AppText>
        </WrappingRow>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 1 } });
