import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {darkPalette, lightPalette, type Palette} from '../styles/colors';

export const ThemeContext = createContext(lightPalette);

export const usePalette = () => useContext(ThemeContext);

/** Builds a style sheet once for each theme, and returns a hook that picks. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  describe: (palette: Palette) => T,
) {
  const light = StyleSheet.create(describe(lightPalette));
  const dark = StyleSheet.create(describe(darkPalette));
  return function useStyles() {
    return usePalette().dark ? dark : light;
  };
}
