import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { radius, tones, type Tone } from '../theme/tokens';
import { AppText } from './AppText';

export type BadgeProps = Readonly<{ label: string; tone: Tone }>;

export const Badge = memo(function Badge({ label, tone }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[tones[tone].background] }]}>
      <AppText variant="badge" color={tones[tone].foreground}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: radius.badge },
});
