import { useTheme } from '../../theme';

// React moves these into the document's head. They colour the scroll bars and the installed app's title bar.
export function SystemBars() {
  const { colors, isDark } = useTheme();
  return (
    <>
      <meta name="color-scheme" content={isDark ? 'dark' : 'light'} />
      <meta name="theme-color" content={colors.page} />
    </>
  );
}
