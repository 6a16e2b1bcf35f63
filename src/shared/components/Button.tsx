import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/theme';
import { radius, sizes, spacing, type ColorName } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primarySubtle', foreground: 'primary' },
  danger: { background: 'danger', foreground: 'onDanger' },
  disabled: { background: 'track', foreground: 'textSecondary' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

type Props = Readonly<{
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}>;

export const Button = memo(function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="heading" color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});
