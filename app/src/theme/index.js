export { contentWidths, fonts, radius, sizes, space, typeScale } from './metrics';
export { Greyed, makeStyles, styleFor, ThemeProvider, useHasLargeText, useIsDesktop, useTheme } from './ThemeProvider';
