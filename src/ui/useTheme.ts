import { createContext, use } from 'react';
import {
  StyleSheet,
  useColorScheme,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import { THEMES, type ColorScheme, type Theme } from './theme';

/** Overrides the system's colour scheme for a subtree. */
export const ColorSchemeOverride = createContext<ColorScheme | undefined>(undefined);

export function useTheme(): Theme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return THEMES[use(ColorSchemeOverride) ?? systemScheme];
}

/** Returns a hook that selects the style sheet of the current theme. Call it at module level. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(defineStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(THEMES.light)),
    dark: StyleSheet.create(defineStyles(THEMES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
