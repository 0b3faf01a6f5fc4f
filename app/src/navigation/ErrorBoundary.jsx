import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../hooks/useConnection';
import { reportCrash } from '../services/crashReports';
import { restart } from '../services/device/restart';
import { EmptyState, OfflineState, Screen } from '../shared';

function Crashed({ onRetry }) {
  const { t } = useTranslation();
  // Offline, the likely cause is a screen whose script has not been downloaded.
  if (useIsOffline())
    return (
      <Screen title="">
        <OfflineState onRetry={onRetry} />
      </Screen>
    );
  return (
    <Screen title="">
      <EmptyState
        role="alert"
        icon="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ title: t('crash.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

/** Keeps a crash inside one screen, so that the rest of the app still works. `quiet` shows nothing in its place. */
export class ErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  componentDidCatch(error) {
    reportCrash(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return this.props.quiet ? null : <Crashed onRetry={() => restart(() => this.setState({ hasCrashed: false }))} />;
  }
}
