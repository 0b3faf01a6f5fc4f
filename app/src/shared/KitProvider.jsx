import { useMemo } from 'react';
import { KitContext } from './kitContext';
import { ConfirmProvider } from './overlays/confirm';
import { OverlayStack } from './overlays/overlayStack';
import { ToastHost } from './overlays/toast';

/** Tells the kit what it cannot ask a service for, and hosts its questions and short messages. */
export function KitProvider({
  isOffline = false,
  isDelayed = false,
  isLocked = false,
  isOnHold = false,
  simulationUrl = null,
  serverUrl = '',
  openHelp,
  children,
}) {
  const facts = useMemo(
    () => ({ isOffline, isDelayed, isLocked, isOnHold, simulationUrl, serverUrl, openHelp }),
    [isOffline, isDelayed, isLocked, isOnHold, simulationUrl, serverUrl, openHelp],
  );
  return (
    <KitContext value={facts}>
      <OverlayStack>
        <ConfirmProvider>{children}</ConfirmProvider>
      </OverlayStack>
      <ToastHost />
    </KitContext>
  );
}
