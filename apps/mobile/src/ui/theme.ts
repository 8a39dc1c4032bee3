import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { COLORS_BY_SCHEME, type Colors, type ColorScheme } from './tokens.ts';

/** Overrides the system's color scheme for a subtree. */
export const ColorSchemeContext = createContext<ColorScheme | null>(null);

export function useActiveColorScheme(): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return use(ColorSchemeContext) ?? systemScheme;
}

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useActiveColorScheme()];
}
