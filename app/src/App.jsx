import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { features } from './features';
import { LockGate } from './features/auth';
import { useIsDelayed, useIsOffline, usePreference, useServerInfo } from './hooks';
import { setUpText } from './i18n';
import { openPath, pathTo } from './navigation';
import { AppNavigation } from './navigation/AppNavigation';
import { ErrorBoundary } from './navigation/ErrorBoundary';
import { notFound } from './navigation/NotFoundScreen';
import { registerFeatures } from './navigation/registry';
import { queryClient } from './services/cache/queryClient';
import { startCrashReports } from './services/crashReports';
import { serverUrl } from './services/device/build';
import { SystemBars } from './services/device/SystemBars';
import { resumeSession } from './services/session';
import { KitProvider } from './shared';
import { addReducers, store } from './store';
import { ThemeProvider, useTheme } from './theme';

setUpText(features);
addReducers(features);
registerFeatures({ ...features, notFound });
Object.values(features).forEach(feature => feature.start?.());

const openHelp = () => openPath(pathTo.help());

function Screens() {
  const { colors } = useTheme();
  const status = useSelector(state => state.session.status);
  const isLocked = useSelector(state => state.session.isLocked);
  const { simulation_url, sentry_dsn, is_on_hold } = useServerInfo();

  useEffect(() => startCrashReports(sentry_dsn), [sentry_dsn]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <SystemBars />
      <KitProvider
        key={status}
        isOffline={useIsOffline()}
        isDelayed={useIsDelayed()}
        isLocked={isLocked}
        isOnHold={is_on_hold && status === 'signedIn' && !isLocked}
        serverUrl={serverUrl}
        openHelp={openHelp}
        simulationUrl={simulation_url}
      >
        <ErrorBoundary>
          <LockGate>
            <AppNavigation isSignedIn={status === 'signedIn'} />
          </LockGate>
        </ErrorBoundary>
      </KitProvider>
    </GestureHandlerRootView>
  );
}

function Started() {
  const [theme] = usePreference('theme');
  const isStarting = useSelector(state => state.session.status === 'starting');
  useEffect(() => resumeSession(), []);
  return <ThemeProvider mode={theme}>{!isStarting && <Screens />}</ThemeProvider>;
}

export function App() {
  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Started />
        </SafeAreaProvider>
      </QueryClientProvider>
    </Provider>
  );
}
