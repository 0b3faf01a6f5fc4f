import { openLater } from './navigate';
import { pathConfig, stateFor } from './paths';

function memberState(path) {
  const isGuestPage = Boolean(stateFor(path, false));
  return stateFor(path, true) ?? stateFor(isGuestPage ? '/' : '/not-found', true);
}

function guestState(path) {
  const state = stateFor(path, false);
  if (!state) openLater(path);
  return state;
}

/** Ties screens to the browser's address bar, and to brolga:// links on a phone. */
export const linkingFor = isSignedIn => ({
  prefixes: ['brolga://'],
  config: pathConfig(isSignedIn),
  getStateFromPath: isSignedIn ? memberState : guestState,
});
