import { nanoid } from '@reduxjs/toolkit';
import { deviceToken } from '../device/deviceToken';
import { tokenVault } from '../device/tokenVault';
import { ApiError } from './ApiError';
import { guestApi } from './client';

// One object per sign-in, so that a late answer for an earlier one cannot touch the present one.
let current = null;
let onExpiry = () => {};

const signedOutError = () => new ApiError({ code: 'unauthorized' }, 401);

// The retry key lets a refresh whose answer was lost be repeated. Any other reuse of a token ends the sign-in.
const pairOf = ({ access_token, refresh_token }) =>
  refresh_token ? { access_token, refresh_token, retry_key: nanoid() } : { access_token };

const tokenInHand = signIn => !signIn?.refreshing && signIn?.pair.access_token;

// Only the server's refusal ends a sign-in. A bad connection never does.
function failFor(signIn, error) {
  if (error.status === 401 && signIn === current) onExpiry();
  throw error;
}

export async function requestTokens(path, fields) {
  const held = await deviceToken.read();
  const answer = await guestApi.post(path, { ...fields, device_token: held, ...tokenVault.requestFields });
  if (answer.device_token !== held) await deviceToken.keep(answer.device_token);
  return answer;
}

async function exchange(signIn) {
  try {
    const { refresh_token, retry_key } = signIn.pair;
    const fresh = await requestTokens('/auth/refresh', { refresh_token, retry_key });
    if (signIn !== current) throw signedOutError();
    signIn.pair = pairOf(fresh);
    await tokenVault.write(signIn.pair);
    return fresh.access_token;
  } catch (error) {
    return failFor(signIn, error);
  }
}

export const tokens = {
  /** Resumes the sign-in that this device kept, and says whether there was one. */
  async restore() {
    const pair = await tokenVault.read().catch(() => null);
    if (pair && !pair.ended_token) current ??= { pair };
    return Boolean(current);
  },

  async keep(answer) {
    const pair = pairOf(answer);
    await tokenVault.open(pair);
    current = { pair };
  },

  /** Forgets the sign-in at once, and gives what the server needs to end it. */
  async discard() {
    const pair = current?.pair;
    current = null;
    await tokenVault.clear();
    return pair;
  },

  /** An access token other than `refused`. Everyone who needs a new one shares a single refresh. */
  async access(refused, signIn = current) {
    if (!signIn || signIn !== current) throw signedOutError();
    const held = tokenInHand(signIn);
    if (held && held !== refused) return held;
    signIn.refreshing ??= tokenVault.exclusively(() => exchange(signIn)).finally(() => (signIn.refreshing = null));
    return signIn.refreshing;
  },

  /** Runs `call(headers)` with the access token, and after a 401 once more with a fresh one. */
  async authorise(call) {
    const signIn = current;
    const callWith = token => call({ Authorization: `Bearer ${token}` });
    // Any wait, however short, would hold the request until React has drawn the screen that asked for it.
    const token = tokenInHand(signIn) || (await tokens.access());
    try {
      return await callWith(token);
    } catch (refusal) {
      if (refusal.status !== 401) throw refusal;
      return callWith(await tokens.access(token, signIn)).catch(error => failFor(signIn, error));
    }
  },

  whenExpired(listener) {
    onExpiry = listener;
  },
};
