import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { OnScreenContext } from '../hooks/useIsOnScreen';
import { BackContext, PageSkeleton, Screen } from '../shared';
import { ErrorBoundary } from './ErrorBoundary';
import { LazyBoundary } from './lazy';
import { useArrivalFocus } from './useArrivalFocus';

const loading = (
  <Screen title="">
    <PageSkeleton />
  </Screen>
);

/** What surrounds every screen: its way back, a skeleton while its code loads, and a boundary for its crashes. */
export function ScreenFrame({ onBack = null, children }) {
  const isFocused = useIsFocused();
  // In a browser, the Tab key would otherwise reach the tabs that stay mounted behind this one.
  return (
    <View inert={!isFocused} style={styles.fill} {...useArrivalFocus(isFocused)}>
      <OnScreenContext value={isFocused}>
        <BackContext value={onBack}>
          <ErrorBoundary>
            <LazyBoundary fallback={loading}>{children}</LazyBoundary>
          </ErrorBoundary>
        </BackContext>
      </OnScreenContext>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' } });
