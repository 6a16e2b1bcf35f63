import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { ThemeContext, type Theme } from './theme';
import { MAX_FONT_SCALE, palettes } from './tokens';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const theme = useMemo<Theme>(
    () => ({ scheme, colors: palettes[scheme], fontScale }),
    [scheme, fontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
