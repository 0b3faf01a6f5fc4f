import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OnScreenContext } from '../hooks/useIsOnScreen';
import { refetchDue } from '../services/cache/keepFresh';
import { BackContext, PageSkeleton, Screen, useArrivalFocus } from '../shared';
import { ErrorBoundary } from './ErrorBoundary';
import { LazyBoundary } from './lazy';
import { useFollowAccount } from './useFollowAccount';

const HEAD_START_MS = 1000;

const loading = (
  <Screen title="">
    <PageSkeleton />
  </Screen>
);

/** Any link may name its `account`. The name is used once, so that the user can then switch. */
function useAccountOfLink(accountId) {
  const navigation = useNavigation();
  useFollowAccount(accountId, { closes: false });
  useEffect(() => {
    if (accountId) navigation.setParams({ account: undefined });
  }, [accountId, navigation]);
}

/** A link puts Home beneath its screen. Home then waits, so that it does not hold up the screen in front. */
function useHasBegun(isFocused) {
  const [hasBegun, setHasBegun] = useState(isFocused);
  if (isFocused && !hasBegun) setHasBegun(true);
  useEffect(() => {
    if (hasBegun) return undefined;
    const timer = setTimeout(() => setHasBegun(true), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [hasBegun]);
  return hasBegun;
}

/** A screen's way back, a skeleton while its code loads, and a boundary for its crashes. */
export function FramedScreen({ isShown, recordId, onBack, children }) {
  // In a browser, the Tab key would otherwise reach the tabs that stay mounted behind this one.
  return (
    <View inert={!isShown} style={styles.fill} {...useArrivalFocus(isShown)}>
      <OnScreenContext value={isShown}>
        <BackContext value={onBack}>
          {/* A link to another record can reuse the screen, which must then start afresh. */}
          <ErrorBoundary key={recordId}>
            <LazyBoundary fallback={loading}>{children}</LazyBoundary>
          </ErrorBoundary>
        </BackContext>
      </OnScreenContext>
    </View>
  );
}

/** What surrounds every screen of a navigator. */
export function ScreenFrame({ onBack = null, children }) {
  const isFocused = useIsFocused();
  const { account, id } = useRoute().params ?? {};
  const hasBegun = useHasBegun(isFocused);
  useAccountOfLink(isFocused ? account : undefined);
  useEffect(() => {
    if (isFocused) refetchDue();
  }, [isFocused]);
  return (
    <FramedScreen isShown={isFocused} recordId={id} onBack={onBack}>
      {hasBegun ? children : loading}
    </FramedScreen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' } });
