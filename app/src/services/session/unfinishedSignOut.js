import { guestApi } from '../api/client';
import { offline } from '../api/reachability';
import { deviceStorage } from '../device/storage';
import { tokenVault } from '../device/tokenVault';

const KEY = 'unfinishedSignOut';
const RETRY_MS = 15_000;

let finishing = null;

/** Notes that the server has a sign-in to end. A phone keeps its token for that alone; a browser still has its cookie. */
export async function noteSignOut(refreshToken) {
  if (refreshToken) await tokenVault.write({ ended_token: refreshToken });
  await deviceStorage.write(KEY, true);
}

async function tellServer() {
  if (!(await deviceStorage.read(KEY))) return;
  const kept = await tokenVault.read().catch(() => null);
  try {
    await guestApi.post('/auth/sign-out', { refresh_token: kept?.ended_token, ...tokenVault.requestFields });
  } catch (error) {
    if (!error.isFinal) throw error;
  }
  await tokenVault.clear();
  await deviceStorage.remove(KEY);
}

/** Resolves once the server knows of the last sign-out, and throws if it cannot be told. */
export const finishSignOut = () => (finishing ??= tokenVault.exclusively(tellServer).finally(() => (finishing = null)));

export const tryToFinishSignOut = () => finishSignOut().catch(() => {});

/** Tries now, when the network returns, and from time to time. Gives a function that stops it. */
export function keepFinishingSignOut() {
  tryToFinishSignOut();
  const timer = setInterval(tryToFinishSignOut, RETRY_MS);
  const unsubscribe = offline.subscribe(isOffline => !isOffline && tryToFinishSignOut());
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
