import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = Readonly<{
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  color?: ColorName;
  isDisabled?: boolean;
}>;

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  size = 24,
  color = 'text',
  isDisabled = false,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({ button: { alignItems: 'center' }, disabled: { opacity: 0.3 } });
