import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { WrappingRow } from './WrappingRow';

export type RowLabelProps = Readonly<{
  label: string;
  caption?: string;
  badge?: BadgeProps;
  color?: ColorName;
}>;

/** A label over its caption, filling the free width of a row. */
export const RowLabel = memo(function RowLabel({
  label,
  caption,
  badge,
  color,
}: RowLabelProps): ReactElement {
  return (
    <View style={styles.container}>
      <WrappingRow>
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
        {badge && <Badge {...badge} />}
      </WrappingRow>
      {caption !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ container: { flex: 1 }, label: { flexShrink: 1 } });
