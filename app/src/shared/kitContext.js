import { createContext, useContext } from 'react';

export const KitContext = createContext({
  isOffline: false,
  isDelayed: false,
  isLocked: false,
  isOnHold: false,
  simulationUrl: null,
  serverUrl: '',
});
export const useKit = () => useContext(KitContext);

/** What a toolbar's back button does on this screen, or null where there is no way back. */
export const BackContext = createContext(null);

/** Set around a screen that is shown inside another, as in the workspace's column. */
export const DockContext = createContext(null);
