import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme/theme';
import { MAX_FONT_SCALE, sizes, typography, type TextVariant } from '../../theme/tokens';

export type AppTextInputProps = TextInputProps &
  Readonly<{ 'aria-label': string; variant?: TextVariant; ref?: Ref<TextInput> }>;

export function AppTextInput({
  variant = 'label',
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  // lineHeight is omitted because it shifts a single-line input's text downward on iOS.
  const { fontFamily, fontSize } = typography[variant];
  return (
    <TextInput
      autoComplete="off"
      autoCorrect={false}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.primary}
      {...inputProps}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, minHeight: sizes.touchTarget, padding: 0 },
});
