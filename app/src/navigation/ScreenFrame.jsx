import { useIsFocused } from '@react-navigation/native';
import { OnScreenContext } from '../hooks/useIsOnScreen';
import { BackContext, PageSkeleton, Screen } from '../shared';
import { ErrorBoundary } from './ErrorBoundary';
import { LazyBoundary } from './lazy';

const loading = (
  <Screen title="">
    <PageSkeleton />
  </Screen>
);

/** What surrounds every screen: its way back, a skeleton while its code loads, and a boundary for its crashes. */
export function ScreenFrame({ onBack = null, children }) {
  return (
    <OnScreenContext value={useIsFocused()}>
      <BackContext value={onBack}>
        <ErrorBoundary>
          <LazyBoundary fallback={loading}>{children}</LazyBoundary>
        </ErrorBoundary>
      </BackContext>
    </OnScreenContext>
  );
}
