import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

export { fontAssets, typography } from './typography';

/** `lg` is the screen margin. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { hero: 22, card: 18, control: 14, tile: 12, pill: 999 };

export const sizes = { touchTarget: 44, control: 50 };

/** Headers and footers do not scroll, so larger text in them would leave no room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

const LIGHT_THEME = { colors: LIGHT_COLORS, isDark: false };
const DARK_THEME = { colors: DARK_COLORS, isDark: true };

/** Holds a colour scheme that overrides the phone's. */
export const ColorSchemeContext = createContext(null);

export function useTheme() {
  const deviceColorScheme = useColorScheme();
  const colorScheme = useContext(ColorSchemeContext) ?? deviceColorScheme;
  return colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Returns a `useStyles` hook. `createStyles(theme)` runs once per colour scheme. */
export function createThemedStyles(createStyles) {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
