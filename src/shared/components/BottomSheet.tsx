import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/theme';
import { ANIMATION_DURATION_MS, radius, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';

const SLIDE_DISTANCE = 80;
/** Android reports a dialog as shown just before its window can open the keyboard. */
const FOCUS_DELAY_MS = 100;

type Props = Readonly<{
  title: string;
  /** Called for the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Called once a field in the sheet can take focus. */
  onShow?: () => void;
  /** Blocks closing, so that a pending write can still report its failure here. */
  isBusy?: boolean;
  /** Set when `children` is a virtualized list, which must not be nested in a scroll view. */
  hasOwnScrollView?: boolean;
  children: ReactNode;
}>;

/** Open while mounted. A native modal covers toasts, so a sheet shows its errors inline. */
export function BottomSheet({
  title,
  onClose,
  onShow,
  isBusy = false,
  hasOwnScrollView = false,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS })), [offset]);

  function requestClose(): void {
    if (!isBusy) onClose();
  }

  const content = (
    <View style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {children}
    </View>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={requestClose}
      onShow={onShow && (() => setTimeout(onShow, FOCUS_DELAY_MS))}
    >
      <Pressable
        role="button"
        aria-label="닫기"
        onPress={requestClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Animated.View
          onAccessibilityEscape={requestClose}
          style={[styles.sheet, { marginTop: insets.top + sizes.touchTarget }, slideStyle]}
        >
          {hasOwnScrollView ? (
            content
          ) : (
            <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
              {content}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { flexShrink: 1, gap: spacing.lg, paddingTop: 28, paddingHorizontal: spacing.xl },
}));
