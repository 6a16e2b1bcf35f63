import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { radius, tones, type Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

type Props = Readonly<{ icon: IconName; tone: Tone; isLarge?: boolean }>;

export function IconTile({ icon, tone, isLarge = false }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        isLarge && styles.large,
        { backgroundColor: colors[tones[tone].background] },
      ]}
    >
      <Icon name={icon} size={isLarge ? 40 : 22} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 14 },
  large: { width: 88, height: 88, borderRadius: radius.pill },
});
