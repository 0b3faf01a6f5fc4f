import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { DESKTOP_WIDTH } from './metrics';
import { dark, greyed, light } from './palettes';

const pairOf = (colors, isDark) => ({ live: { colors, isDark }, greyed: { colors: greyed(colors), isDark } });
const THEMES = { light: pairOf(light, false), dark: pairOf(dark, true) };

const ThemeContext = createContext(THEMES.light.live);

export function ThemeProvider({ mode = 'system', children }) {
  const systemMode = useColorScheme();
  const isDark = (mode === 'system' ? systemMode : mode) === 'dark';
  return <ThemeContext value={THEMES[isDark ? 'dark' : 'light'].live}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);

/** Draws its children in grey while `when` holds. Unlike a lowered opacity, this keeps the text's contrast. */
export function Greyed({ when = true, children }) {
  const theme = useTheme();
  return <ThemeContext value={when ? THEMES[theme.isDark ? 'dark' : 'light'].greyed : theme}>{children}</ThemeContext>;
}

/** Turns `theme => styles` into a hook. Each theme's sheet is built once. */
export function makeStyles(build) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme);
  };
}

/**
 * Turns `(...values) => style` into a function that builds each style once, for the parts that fill every screen. A
 * browser gets a class for it, where an inline style is worked out and parsed for each element.
 */
export function styleFor(build) {
  const built = new Map();
  return (...values) => {
    const key = values.join();
    if (!built.has(key)) built.set(key, StyleSheet.create({ style: build(...values) }).style);
    return built.get(key);
  };
}

export const useIsDesktop = () => useWindowDimensions().width >= DESKTOP_WIDTH;

/** True where the phone's text size is set so high that crowded rows need a roomier layout. */
export const useHasLargeText = () => useWindowDimensions().fontScale > 1.2;
