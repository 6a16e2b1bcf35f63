import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { playErrorHaptic } from '../../platform/haptics';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Shows `message`, with one haptic and one announcement when an error first appears. */
export function FieldError({
  message,
}: Readonly<{ message: string | undefined }>): ReactElement | null {
  const hasError = message !== undefined;
  const signalError = useEffectEvent(() => {
    playErrorHaptic();
    AccessibilityInfo.announceForAccessibility(message ?? '');
  });
  useEffect(() => {
    if (hasError) signalError();
  }, [hasError]);

  return hasError ? <FieldAlert message={message} /> : null;
}

export function FieldAlert({ message }: Readonly<{ message: string }>): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText role="alert" variant="caption" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
