import { StatusBar } from 'react-native';
import { useTheme } from '../../theme';

/** Matches what the system draws around the app to the theme. */
export const SystemBars = () => <StatusBar barStyle={useTheme().isDark ? 'light-content' : 'dark-content'} />;
