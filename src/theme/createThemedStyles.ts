import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './theme';
import { useTheme } from './useTheme';

/** Builds the style sheet once per colour scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(lightTheme)),
    dark: StyleSheet.create(createStyles(darkTheme)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
