import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme, type ThemeColors } from '../constants/theme';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Returns a hook that gives the style sheet for the current theme. Each is built on first use. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const sheets = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(buildStyles(theme.colors));
    sheets.set(theme, sheet);
    return sheet;
  };
}
