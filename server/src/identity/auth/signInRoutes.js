import { randomBytes } from 'node:crypto';
import { CODE_MINUTES } from '#core/auth/schemas';
import { z } from '#platform/http';
import { privateCookie } from './cookies.js';
import { KNOWN_DAYS } from './knownDevices.js';
import {
  codeRequest,
  newPasswordRequest,
  refreshRequest,
  signInRequest,
  signOutRequest,
  tokensSchema,
} from './schemas.js';
import { bearerToken, readRefreshToken } from './tokens.js';

// A browser's tabs share one cookie, so they count as one device. No request body can give a key this short.
const COOKIE_RETRY_KEY = 'cookie';

export function addSignInRoutes({ http, settings }, { arrivals, sessions, identify }) {
  const cookie = privateCookie(settings, { name: 'brolga_refresh', path: '/v1/auth', maxAge: 30 * 24 * 3600 });
  const deviceCookie = privateCookie(settings, {
    name: 'brolga_device',
    path: '/v1/auth',
    maxAge: KNOWN_DAYS * 24 * 3600,
  });
  const post = (path, route, handle) => http.route({ method: 'post', path, access: 'public', ...route }, handle);
  const withAddress = ({ body, c }) => ({ ...body, address: http.edge.clientAddress(c.env.incoming) });
  const refreshTokenOf = ({ body, c }) => (body.use_cookie ? cookie.read(c) : (body.refresh_token ?? undefined));

  function tokenRoute(path, summary, schema, obtain) {
    post(path, { summary, body: schema, response: tokensSchema }, async request => {
      const { body, c } = request;
      const deviceToken =
        (body.use_cookie ? deviceCookie.read(c) : body.device_token) || randomBytes(32).toString('base64url');
      const tokens = await obtain(request, deviceToken);
      if (!body.use_cookie) return { ...tokens, device_token: deviceToken };
      cookie.set(c, tokens.refresh_token);
      deviceCookie.set(c, deviceToken);
      return { ...tokens, refresh_token: null, device_token: null };
    });
  }

  const arrivalRoute = (path, summary, schema, arrive) =>
    tokenRoute(path, summary, schema, (request, token) =>
      arrive({ ...withAddress(request), device: { ...request.body.device, token } }),
    );

  post(
    '/auth/codes',
    { summary: 'Mail a one-time code', body: codeRequest, response: z.object({ expires_in: z.int() }) },
    async request => {
      await arrivals.requestCode(withAddress(request));
      return { expires_in: CODE_MINUTES * 60 };
    },
  );

  arrivalRoute('/auth/sign-up', 'Sign up with a mailed code', newPasswordRequest, arrivals.signUp);
  arrivalRoute('/auth/sign-in', 'Sign in with a password or a code', signInRequest, arrivals.signIn);
  arrivalRoute('/auth/reset', 'Reset a password with a mailed code', newPasswordRequest, arrivals.reset);
  tokenRoute('/auth/refresh', 'Exchange a refresh token for a new pair', refreshRequest, (request, deviceToken) => {
    const retryKey = request.body.use_cookie ? COOKIE_RETRY_KEY : request.body.retry_key;
    return sessions.refresh(refreshTokenOf(request), retryKey, deviceToken);
  });

  post('/auth/sign-out', { summary: 'Sign this device out', body: signOutRequest }, async request => {
    const { body, c } = request;
    const isByBearer = !body.use_cookie && !body.refresh_token;
    const id = isByBearer
      ? (await identify(bearerToken(c))).session.id
      : readRefreshToken(settings, refreshTokenOf(request))?.sessionId;
    if (id) await sessions.end({ id });
    if (body.use_cookie) cookie.clear(c);
  });
}
