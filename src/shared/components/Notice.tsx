import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { radius, spacing, tones } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { WrappingRow } from './WrappingRow';

const MIN_MESSAGE_WIDTH = 180;
const NOTICE_ICONS = {
  primary: 'checkmark-circle',
  info: 'information-circle',
  warning: 'alert-circle',
} as const;

export type NoticeProps = Readonly<{
  message: string;
  tone?: keyof typeof NOTICE_ICONS;
  action?: Readonly<{ label: string; onPress: () => void; isDisabled?: boolean }>;
}>;

export const Notice = memo(function Notice({
  message,
  tone = 'info',
  action,
}: NoticeProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <WrappingRow style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={[styles.content, { width: MIN_MESSAGE_WIDTH * fontScale }]}>
        <Icon name={NOTICE_ICONS[tone]} color={foreground} />
        <AppText variant="detail" color={foreground} style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <TextButton {...action} color={foreground} />}
    </WrappingRow>
  );
});

const styles = StyleSheet.create({
  notice: { justifyContent: 'flex-end', paddingHorizontal: 14, borderRadius: radius.button },
  content: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  message: { flex: 1 },
});
