import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Colors, type ColorScheme } from './tokens';

export type Theme = Readonly<{ scheme: ColorScheme; colors: Colors; fontScale: number }>;

export const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: palettes.light,
  fontScale: 1,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Creates a style sheet per color scheme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
