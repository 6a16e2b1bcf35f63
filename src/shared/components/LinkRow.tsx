import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type ColorName } from '../theme/tokens';
import { Icon } from './Icon';
import { RowLabel } from './RowLabel';
import { Touchable } from './Touchable';

type Props = Readonly<{
  label: string;
  onPress: () => void;
  caption?: string;
  color?: ColorName;
  leading?: ReactNode;
}>;

export const LinkRow = memo(function LinkRow({
  label,
  onPress,
  caption,
  color = 'primary',
  leading,
}: Props): ReactElement {
  return (
    <Touchable aria-label={label} accessibilityHint={caption} onPress={onPress} style={styles.row}>
      {leading}
      <RowLabel label={label} caption={caption} color={color} />
      <Icon name="chevron-forward" color={color === 'text' ? 'textSecondary' : color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
});
