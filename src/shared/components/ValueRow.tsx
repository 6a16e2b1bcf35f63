import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { WrappingRow } from './WrappingRow';

type Props = Readonly<{
  label: string;
  value?: string;
  badge?: BadgeProps;
  /** Small text after the label. */
  caption?: string;
  /** Small text before the value. */
  valuePrefix?: string;
  labelColor?: ColorName;
  isResult?: boolean;
}>;

/** A label on the left and a figure on the right, which moves to its own line rather than wrap. */
export const ValueRow = memo(function ValueRow({
  label,
  value,
  badge,
  caption,
  valuePrefix,
  labelColor = 'textSecondary',
  isResult = false,
}: Props): ReactElement {
  return (
    <WrappingRow>
      <AppText
        variant={isResult ? 'label' : 'body'}
        color={isResult ? 'text' : labelColor}
        style={styles.label}
      >
        {label}
      </AppText>
      {badge && <Badge {...badge} />}
      {caption !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
      {value !== undefined && (
        <AppText
          variant="label"
          color={isResult ? 'primary' : 'text'}
          isAmount
          style={styles.value}
        >
          {valuePrefix !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {valuePrefix}
            </AppText>
          )}
          {value}
        </AppText>
      )}
    </WrappingRow>
  );
});

const styles = StyleSheet.create({ label: { flexShrink: 1 }, value: { marginLeft: 'auto' } });
