import { useMemo } from 'react';
import { KitContext } from './kitContext';
import { ConfirmProvider } from './overlays/confirm';
import { ToastHost } from './overlays/toast';

/** Tells the kit what it cannot ask a service for, and hosts its questions and short messages. */
export function KitProvider({ isOffline = false, simulationUrl = null, serverUrl = '', children }) {
  const facts = useMemo(() => ({ isOffline, simulationUrl, serverUrl }), [isOffline, simulationUrl, serverUrl]);
  return (
    <KitContext value={facts}>
      <ConfirmProvider>{children}</ConfirmProvider>
      <ToastHost />
    </KitContext>
  );
}
