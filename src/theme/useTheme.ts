import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './theme';

/** Overrides the system colour scheme for a subtree, such as the always-dark scanner. */
export const ColorSchemeContext = createContext<Theme['scheme'] | null>(null);

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const scheme = useContext(ColorSchemeContext) ?? systemScheme;
  return scheme === 'dark' ? darkTheme : lightTheme;
}
