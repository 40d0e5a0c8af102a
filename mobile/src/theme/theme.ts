import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, type Colors, type Scheme } from './colors';

export const SchemeContext = createContext<Scheme>('light');

export function useColors(): Colors {
  return COLORS[use(SchemeContext)];
}

/** Gives a hook for styles that depend on the theme. Each theme's are made once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(define(COLORS.light)),
    dark: StyleSheet.create(define(COLORS.dark)),
  };
  return function useStyles() {
    return sheets[use(SchemeContext)];
  };
}
