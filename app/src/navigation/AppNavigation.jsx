import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import i18next from 'i18next';
import { useEffect, useMemo } from 'react';
import { useTheme } from '../theme';
import { DesktopFrame } from './DesktopFrame';
import { fetchCodeAhead } from './lazy';
import { linkingFor } from './linking';
import { navigationRef, openWaitingPath, rootState } from './navigate';
import { GuestNavigator, MemberNavigator } from './navigators';
import { screens } from './registry';
import { Slot } from './Slot';

const documentTitle = {
  formatter(options, route) {
    const screen = screens.find(({ name }) => name === route?.name);
    const key = screen?.title ?? (screen?.tab && `tabs.${screen.tab}`);
    const title = options?.title ?? (key && i18next.t(key, { replace: route.params }));
    return title ? i18next.t('pageTitle', { title }) : i18next.t('name');
  },
};

const publishState = () => rootState.set(navigationRef.getRootState());

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [colors, isDark]);
}

export function AppNavigation({ isSignedIn }) {
  const linking = useMemo(() => linkingFor(isSignedIn), [isSignedIn]);
  useEffect(() => (isSignedIn ? fetchCodeAhead() : undefined), [isSignedIn]);

  function onReady() {
    publishState();
    if (isSignedIn) openWaitingPath();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={documentTitle}
      onReady={onReady}
      onStateChange={publishState}
    >
      {isSignedIn ? (
        <DesktopFrame>
          <MemberNavigator />
          <Slot name="app.overlays" />
        </DesktopFrame>
      ) : (
        <GuestNavigator />
      )}
    </NavigationContainer>
  );
}
