import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import type { IconName } from '@/shared/components/Icon';
import { IconTile } from '@/shared/components/IconTile';
import { spacing, type Tone } from '@/shared/theme/tokens';

type Props = Readonly<{
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}>;

/** Replaces a section's fields when there is nothing to calculate. */
export function StatusCard({
  icon,
  tone = 'warning',
  title,
  message,
  children,
}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxl },
  text: { gap: spacing.xs },
});
