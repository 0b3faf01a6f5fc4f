import { Refusal } from '#core/refusal';
import { isLoopback } from '../../server/src/platform/runtime/loopback.js';

const FORWARDING = /^(forwarded|via|x-forwarded-.*|x-real-ip)$/;

/** The controls need no sign-in, so only this machine's own programs and the sandbox's own pages may reach them. */
export function onlyFromThisMachine(c, next) {
  const { headers } = c.env.incoming;
  const { host = '', origin } = headers;
  const isOwn =
    isLoopback(host.replace(/:\d+$/, '')) &&
    (origin === undefined || origin === `http://${host}`) &&
    !Object.keys(headers).some(name => FORWARDING.test(name));
  if (!isOwn) throw new Refusal('forbidden', 'The sandbox controls answer only this machine', { status: 403 });
  return next();
}
