import net from 'node:net';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import proxyAddr from 'proxy-addr';
import { Refusal } from '#core/refusal';
import { isLoopback } from '#platform/runtime';

// proxy-addr takes no /0, so each family's whole range is given in parts.
const EVERY_ADDRESS = { 4: ['0.0.0.0/1', '128.0.0.0/1'], 6: ['::/1', '8000::/1', '::ffff:0:0/96'] };

function subnetsOf(range) {
  const [address, bits] = range.split('/');
  const family = net.isIP(address);
  if (!family) throw new Refusal('invalid_settings', `BROLGA_TRUSTED_PROXIES: "${range}" is not an address or range`);
  return bits === '0' ? EVERY_ADDRESS[family] : range;
}

/** Who a request really came from, and whether it was encrypted on the way, given the declared proxies. */
export function createEdge({ BROLGA_TRUSTED_PROXIES = '' }) {
  const ranges = BROLGA_TRUSTED_PROXIES.split(/[\s,]+/).filter(Boolean);
  const isProxy = proxyAddr.compile(ranges.flatMap(subnetsOf));

  return {
    /** Takes a Node request: `c.env.incoming` in a route. A socket that has closed has no address. */
    clientAddress: request => proxyAddr(request, isProxy) ?? '',
    isPrivate({ socket, headers }) {
      if (isProxy(socket.remoteAddress)) return headers['x-forwarded-proto'] === 'https';
      return Boolean(socket.encrypted) || isLoopback(socket.remoteAddress);
    },
  };
}

const forPages = ({ BROLGA_SENTRY_DSN }) => ({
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

// OWASP's REST Security Cheat Sheet. Those that are left out bear only on a page or a file that a browser opens.
const FOR_JSON = {
  xFrameOptions: 'DENY',
  contentSecurityPolicy: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

async function headersFrom(options) {
  const { headers } = await new Hono().get('/', secureHeaders(options), c => c.body(null)).request('/');
  return new Map(headers).set('Cache-Control', 'no-store');
}

/** The headers that a reply starts with. They never vary, and Node sets them far faster than the middleware does. */
export const standingHeaders = async settings => ({
  json: await headersFrom(FOR_JSON),
  page: await headersFrom(forPages(settings)),
});
