import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../theme/theme';
import { MAX_FONT_SCALE, typography, type ColorName, type TextVariant } from '../theme/tokens';

type Props = TextProps &
  Readonly<{
    variant?: TextVariant;
    color?: ColorName;
    isCentered?: boolean;
    /** Uses tabular figures on a single line. */
    isAmount?: boolean;
  }>;

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isAmount,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors, fontScale } = useTheme();
  // iOS shrinks auto-fitted text to 4 points when rounding leaves its frame under one line high.
  const minHeight = typography[variant].lineHeight * fontScale + 1;
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      numberOfLines={isAmount ? 1 : undefined}
      adjustsFontSizeToFit={isAmount}
      {...textProps}
      style={[
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isAmount && [styles.amount, { minHeight }],
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  ...typography,
  centered: { textAlign: 'center' },
  amount: { fontVariant: ['tabular-nums'] },
});
