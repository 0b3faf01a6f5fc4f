export { contentWidths, DESKTOP_WIDTH, fonts, radius, sizes, space, typeScale } from './metrics';
export { Greyed, makeStyles, ThemeProvider, useIsDesktop, useTheme } from './ThemeProvider';
