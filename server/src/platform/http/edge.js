import net from 'node:net';
import { secureHeaders } from 'hono/secure-headers';
import { Refusal } from '#core/refusal';
import { isLoopback } from '#platform/runtime';

const familyOf = address => (net.isIPv6(address) ? 'ipv6' : 'ipv4');

/** Who a request really came from, and whether it was encrypted on the way, given the declared proxies. */
export function createEdge({ BROLGA_TRUSTED_PROXIES = '' }) {
  const proxies = new net.BlockList();
  for (const range of BROLGA_TRUSTED_PROXIES.split(/[\s,]+/).filter(Boolean)) {
    const [address, bits] = range.split('/');
    if (!net.isIP(address))
      throw new Refusal('invalid_settings', `BROLGA_TRUSTED_PROXIES: "${range}" is not an address or range`);
    if (bits) proxies.addSubnet(address, Number(bits), familyOf(address));
    else proxies.addAddress(address, familyOf(address));
  }
  const isProxy = address => net.isIP(address) > 0 && proxies.check(address, familyOf(address));

  return {
    /** Takes a Node request: `c.env.incoming` in a route. A client can forge every hop before the first proxy. */
    clientAddress({ socket, headers }) {
      const hops = [...(headers['x-forwarded-for']?.split(',') ?? []), socket.remoteAddress ?? ''].map(hop =>
        hop.trim(),
      );
      return hops.findLast(hop => !isProxy(hop)) ?? hops[0];
    },
    isPrivate({ socket, headers }) {
      if (isProxy(socket.remoteAddress)) return headers['x-forwarded-proto'] === 'https';
      return Boolean(socket.encrypted) || isLoopback(socket.remoteAddress);
    },
  };
}

export const securityHeaders = ({ BROLGA_SENTRY_DSN }) =>
  secureHeaders({
    xFrameOptions: 'SAMEORIGIN',
    contentSecurityPolicy: {
      defaultSrc: ["'self'"],
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      fontSrc: ["'self'", 'data:'],
      frameSrc: ["'self'", 'blob:'],
      connectSrc: ["'self'", 'blob:', ...(BROLGA_SENTRY_DSN ? [new URL(BROLGA_SENTRY_DSN).origin] : [])],
      frameAncestors: ["'self'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
    },
  });
