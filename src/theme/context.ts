import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Colors, type Scheme } from './tokens';

/** A screen that is always dark, such as a viewfinder, provides its own value. */
export const SchemeContext = createContext<Scheme>('light');

export const useScheme = () => useContext(SchemeContext);
export const useColors = () => palettes[useScheme()];

/** Builds a style sheet once per scheme, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (colors: Colors) => Styles) {
  const sheets = { light: StyleSheet.create(build(palettes.light)), dark: StyleSheet.create(build(palettes.dark)) };
  return function useStyles(): Styles {
    return sheets[useScheme()];
  };
}
