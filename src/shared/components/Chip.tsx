import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { radius, spacing, type ColorName } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const CHIP_COLORS = {
  accent: { background: 'primarySubtle', foreground: 'primary' },
  onCard: { background: 'field', foreground: 'text' },
  onPage: { background: 'surface', foreground: 'text' },
  selected: { background: 'primary', foreground: 'onPrimary' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

type Props = Readonly<{
  label: string;
  onPress: () => void;
  variant?: 'accent' | 'onCard' | 'onPage';
  accessibilityLabel?: string;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  /** Makes the chip a radio button. */
  isSelected?: boolean;
}>;

export const Chip = memo(function Chip({
  label,
  onPress,
  variant = 'accent',
  accessibilityLabel = label,
  leadingIcon,
  trailingIcon,
  isSelected,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = CHIP_COLORS[isSelected ? 'selected' : variant];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {leadingIcon && <Icon name={leadingIcon} size={15} color={foreground} />}
        <AppText variant="captionStrong" color={foreground}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={foreground} />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
});
