import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

type Props = Readonly<{ icon: IconName; tone?: Tone; title: string; message: string }>;

/** The illustration and text of a screen that has nothing to show, or that failed. */
export function EmptyState({ icon, tone = 'primary', title, message }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} isLarge />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs, paddingTop: 56, paddingBottom: spacing.xxl },
  title: { marginTop: spacing.lg },
});
