import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';
import { typography, type ColorName, type TextVariant } from '../theme/tokens';
import { AppText } from './AppText';

const UNIT_FONT_RATIO = 0.6;
/** Upper bounds of Pretendard Bold's glyph widths, in em. */
const GLYPH_WIDTHS = { punctuation: 0.3, digit: 0.67, hangul: 0.9 };

type Props = Readonly<{ text: string; unit?: string; variant: TextVariant; color?: ColorName }>;

function estimateWidthInEm(text: string): number {
  return [...text].reduce((width, character) => {
    if (/[,. ]/.test(character)) return width + GLYPH_WIDTHS.punctuation;
    return width + (/[가-힣]/.test(character) ? GLYPH_WIDTHS.hangul : GLYPH_WIDTHS.digit);
  }, 0);
}

/** A headline figure that shrinks, with its smaller unit, to fit one line of constant height. */
export function FittedAmount({ text, unit = '', variant, color }: Props): ReactElement {
  const { fontScale } = useTheme();
  const [availableWidth, setAvailableWidth] = useState(0);
  const widthInEm = estimateWidthInEm(text) + estimateWidthInEm(unit) * UNIT_FONT_RATIO;
  const maxFontSize = availableWidth > 0 ? availableWidth / widthInEm : Infinity;
  const fontSize = Math.min(typography[variant].fontSize * fontScale, maxFontSize);
  const lineHeight = typography[variant].lineHeight * fontScale;
  const textProps = { variant, color, allowFontScaling: false };

  return (
    <View onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}>
      <AppText {...textProps} numberOfLines={1} style={{ fontSize, lineHeight }}>
        {text}
        {unit !== '' && (
          <AppText {...textProps} style={{ fontSize: fontSize * UNIT_FONT_RATIO, lineHeight }}>
            {unit}
          </AppText>
        )}
      </AppText>
    </View>
  );
}
