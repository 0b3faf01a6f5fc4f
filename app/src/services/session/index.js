import { Platform } from 'react-native';
import { store } from '../../store';
import { signedIn, signedOut, suspended } from '../../store/session';
import { checkReachable, guestApi } from '../api/client';
import { offline } from '../api/reachability';
import { tokens } from '../api/tokens';
import { keepAnswers, keepQuotes, restoreOfflineCopy } from '../cache/offlineCopy';
import { queryClient, refreshAccount } from '../cache/queryClient';
import { appLock } from '../device/appLock';
import { deviceName } from '../device/build';
import { watchForeground } from '../device/foreground';
import { watchNetwork } from '../device/network';
import { notifier } from '../device/notifier';
import { deviceStorage, userStorage } from '../device/storage';
import { tokenVault } from '../device/tokenVault';
import { openSocket, socketEvents } from '../socket/connection';
import { quoteBoard } from '../socket/quoteBoard';
import { keepChoices, restoreChoices, restoreTheme } from './choices';

const UNFINISHED_SIGN_OUT = 'unfinishedSignOut';

let stops = [];

const stopAll = () => stops.splice(0).forEach(stop => stop());

function begin(session) {
  store.dispatch(signedIn(session));
  stops = [
    openSocket(),
    socketEvents.add('reconnected', () => queryClient.invalidateQueries()),
    socketEvents.add('account_update', ({ account_id }) => refreshAccount(account_id)),
    socketEvents.add('user_update', () => queryClient.invalidateQueries({ queryKey: ['me'] })),
    watchForeground({ onReturn: () => queryClient.refetchQueries({ type: 'active', stale: true }) }),
    keepAnswers(),
    keepQuotes(),
    keepChoices(),
  ];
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

// Only the server can remove its cookie, so a sign-out made offline is finished on the next start.
async function revoke(refresh_token) {
  await deviceStorage.write(UNFINISHED_SIGN_OUT, true);
  const isDone = await guestApi.post('/auth/sign-out', { refresh_token, ...tokenVault.requestFields }).then(
    () => true,
    error => error.isRefusal,
  );
  if (isDone) await deviceStorage.remove(UNFINISHED_SIGN_OUT);
}

async function restore() {
  const [isSignedIn] = await Promise.all([tokens.restore(), restoreTheme()]);
  if (isSignedIn) {
    const [accountId, isLocked] = await Promise.all([restoreChoices(), appLock.isAvailable(), restoreOfflineCopy()]);
    return begin({ accountId, isLocked });
  }
  await userStorage.clear();
  store.dispatch(signedOut());
  if (await deviceStorage.read(UNFINISHED_SIGN_OUT)) await revoke();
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
  restore();
  return () => {
    stopWatching();
    stopAll();
    store.dispatch(suspended());
  };
}

/** Posts to a route that gives tokens (sign-in, sign-up or reset) and starts that user's session. */
export async function signInThrough(path, fields) {
  const device = { name: deviceName(), platform: Platform.OS };
  const answer = await guestApi.post(path, { ...fields, device, ...tokenVault.requestFields });
  await deviceStorage.remove(UNFINISHED_SIGN_OUT);
  await tokens.keep(answer);
  queryClient.setQueryData(['me'], answer.user);
  queryClient.invalidateQueries();
  begin();
}

export async function signOut() {
  const pair = await end('user');
  await revoke(pair?.refresh_token);
}
