import { pathTo } from '@brolga/core/paths';
import { launchLink } from '../services/device/launchLink';
import { store } from '../store';
import { openLater } from './navigate';
import { pathConfig, stateFor } from './routes';

function memberState(path) {
  const isGuestPage = Boolean(stateFor(path, false));
  return stateFor(path, true) ?? stateFor(isGuestPage ? pathTo.home() : pathTo.notFound(), true);
}

function guestState(path) {
  const state = stateFor(path, false);
  // The page that someone signed out on is not where the next person should start.
  if (!state && store.getState().session.endedBy !== 'user') openLater(path);
  return state ?? stateFor(pathTo.welcome(), false);
}

/** Ties screens to the browser's address bar, and to brolga:// links on a phone. */
export const linkingFor = isSignedIn => ({
  prefixes: ['brolga://'],
  getInitialURL: launchLink,
  config: pathConfig(isSignedIn),
  getStateFromPath: isSignedIn ? memberState : guestState,
});
