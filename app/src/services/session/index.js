import { Platform } from 'react-native';
import { store } from '../../store';
import { signedIn, signedOut, suspended } from '../../store/session';
import { checkReachable } from '../api/client';
import { offline } from '../api/reachability';
import { requestTokens, tokens } from '../api/tokens';
import { keepFresh } from '../cache/keepFresh';
import { keepAnswers, keepQuotes, restoreOfflineCopy } from '../cache/offlineCopy';
import { queryClient } from '../cache/queryClient';
import { appLock } from '../device/appLock';
import { deviceName } from '../device/build';
import { watchNetwork } from '../device/network';
import { notifier } from '../device/notifier';
import { userStorage } from '../device/storage';
import { openSocket } from '../socket/connection';
import { quoteBoard } from '../socket/quoteBoard';
import { keepChoices, restoreChoices, restoreTheme } from './choices';
import { finishSignOut, keepFinishingSignOut, noteSignOut, tryToFinishSignOut } from './unfinishedSignOut';

let stops = [];

const stopAll = () => stops.splice(0).forEach(stop => stop());

function begin(session) {
  store.dispatch(signedIn(session));
  stops = [openSocket(), keepFresh(), keepAnswers(), keepQuotes(), keepChoices()];
}

/** Leaves nothing of the user on this device. Gives the tokens that it held. */
async function end(endedBy) {
  stopAll();
  const discarding = tokens.discard();
  store.dispatch(signedOut({ endedBy }));
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'about' });
  queryClient.getMutationCache().clear();
  quoteBoard.clear();
  await Promise.all([userStorage.clear(), notifier.clear()]);
  return discarding;
}

async function restore() {
  const [isSignedIn] = await Promise.all([tokens.restore(), restoreTheme()]);
  if (isSignedIn) {
    const [accountId, isLocked] = await Promise.all([restoreChoices(), appLock.isAvailable(), restoreOfflineCopy()]);
    return begin({ accountId, isLocked });
  }
  await userStorage.clear();
  store.dispatch(signedOut());
}

/**
 * Resumes the device's sign-in without waiting for the server, so that the app also opens offline. Gives a function
 * that suspends it: Android can close the app's window and later reopen it in the same process.
 */
export function resumeSession() {
  tokens.whenExpired(() => end('server'));
  const stopWatching = watchNetwork(isConnected =>
    isConnected ? offline.get() && checkReachable() : offline.set(true),
  );
  const stopFinishing = keepFinishingSignOut();
  restore();
  return () => {
    stopWatching();
    stopFinishing();
    stopAll();
    store.dispatch(suspended());
  };
}

/** Posts to a route that gives tokens (sign-in, sign-up or reset) and starts that user's session. */
export async function signInThrough(path, fields) {
  // The new token or cookie takes the place of the one that ends the last sign-in.
  await finishSignOut();
  const device = { name: deviceName(), platform: Platform.OS };
  const answer = await requestTokens(path, { ...fields, device });
  await tokens.keep(answer);
  queryClient.setQueryData(['me'], answer.user);
  queryClient.invalidateQueries();
  begin();
}

export async function signOut() {
  const pair = await end('user');
  await noteSignOut(pair?.refresh_token);
  await tryToFinishSignOut();
}
