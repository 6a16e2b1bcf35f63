import { useRef, type ReactElement, type RefObject } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme/theme';
import { MAX_FONT_SCALE, sizes, typography, type TextVariant } from '../../theme/tokens';

export type AppTextInputProps = TextInputProps &
  Readonly<{ 'aria-label': string; variant?: TextVariant; ref?: RefObject<TextInput | null> }>;

export function AppTextInput({
  variant = 'label',
  ref,
  selectTextOnFocus,
  onFocus,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const ownRef = useRef<TextInput>(null);
  const inputRef = ref ?? ownRef;
  // lineHeight is omitted because it shifts a single-line input's text downward on iOS.
  const { fontFamily, fontSize } = typography[variant];

  return (
    <TextInput
      ref={inputRef}
      autoComplete="off"
      autoCorrect={false}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.placeholder}
      selectionColor={Platform.select({ ios: colors.primary })}
      // Android's own selectTextOnFocus selects again at the next layout, which drops a typed
      // digit, and iOS applies it only to focus(). So the handler selects the text on both.
      selectTextOnFocus={selectTextOnFocus && Platform.OS !== 'android'}
      onFocus={(event) => {
        if (selectTextOnFocus) inputRef.current?.setSelection?.(0, inputProps.value?.length ?? 0);
        onFocus?.(event);
      }}
      {...inputProps}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, minHeight: sizes.touchTarget, padding: 0 },
});
