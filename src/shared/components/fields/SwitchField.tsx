import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import type { ChoiceBinding } from '../../form/bindForm';
import { useTheme } from '../../theme/theme';
import { sizes, spacing } from '../../theme/tokens';
import { RowLabel } from '../RowLabel';

type Props = ChoiceBinding<boolean> &
  Readonly<{ label: string; caption?: string; isDisabled?: boolean }>;

/** The platform's switch. Its label toggles it too, which makes the whole row the touch target. */
export const SwitchField = memo(function SwitchField({
  label,
  caption,
  value,
  onChange,
  isDisabled = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.labelArea}
      >
        <RowLabel label={label} caption={caption} />
      </Pressable>
      <View>
        <Switch
          accessible
          accessibilityLabel={label}
          accessibilityHint={caption}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor={colors.onHero}
          trackColor={{ false: colors.inactive, true: colors.primary }}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  labelArea: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingRight: spacing.md,
  },
});
