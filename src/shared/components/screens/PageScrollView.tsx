import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';

/** Room under the caret for the rest of the field and its error. */
const FOCUSED_FIELD_MARGIN = 64;

type Props = Readonly<{
  /** Set when no bar lies between the page and the bottom of the screen. */
  hasBottomInset?: boolean;
  /** The height of a footer that moves up with the keyboard. */
  stickyFooterHeight?: number;
  children: ReactNode;
}>;

/** A scrolling column of cards that keeps the focused field above the keyboard. */
export function PageScrollView({
  hasBottomInset = false,
  stickyFooterHeight = 0,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.xl + (hasBottomInset ? insets.bottom : 0);
  return (
    <KeyboardAwareScrollView
      bottomOffset={stickyFooterHeight + FOCUSED_FIELD_MARGIN}
      disableScrollOnKeyboardHide
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingHorizontal: spacing.lg } });
