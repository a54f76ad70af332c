import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SIZES } from '../constants/theme';

export const ThemeContext = createContext(null);

/** Returns `{ colors, isDark, isMotionReduced }`. */
export function useTheme() {
  return useContext(ThemeContext);
}

export function useIsWide() {
  return useWindowDimensions().width >= SIZES.wideBreakpoint;
}

/** Returns a hook that gives the stylesheet `getStyles(colors)`, built once for each palette. */
export function createStylesHook(getStyles) {
  const stylesByPalette = new Map();
  function getCachedStyles(colors) {
    if (!stylesByPalette.has(colors)) {
      stylesByPalette.set(colors, StyleSheet.create(getStyles(colors)));
    }
    return stylesByPalette.get(colors);
  }
  return function useStyles() {
    return getCachedStyles(useTheme().colors);
  };
}
