import { TOTP } from 'otpauth';
import { accepted } from './sandbox.js';

/** What an authenticator app with this key shows, `steps` half-minutes from now. */
export const appCode = (key, steps = 0) =>
  new TOTP({ secret: key }).generate({ timestamp: Date.now() + steps * 30_000 });

export const beginAuthenticator = async ({ post, approval }) =>
  accepted(await post('/me/authenticator/key', { approval })).key;

/** Gives its `key` and `recovery_codes`. The present code is used up, so the next is `appCode(key, 1)`. */
export async function addAuthenticator(investor) {
  const key = await beginAuthenticator(investor);
  return { key, ...accepted(await investor.post('/me/authenticator', { code: appCode(key) })) };
}
