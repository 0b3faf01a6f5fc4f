import { getRequestListener } from '@hono/node-server';
import { Refusal } from '#core/refusal';
import { jsonReply } from './compression.js';
import { securityHeaders } from './edge.js';
import { serveWebApps } from './webApps.js';

const DRAIN_MS = 10_000;

/** What every request passes first, and the opening and graceful closing of the port. */
export function createFrontDoor(ctx, { app, document }, edge) {
  let listener;

  app.use(securityHeaders(ctx.settings));
  app.get('/healthz', async c => {
    const isReady = (await ctx.db.isWritable()) && listener.listening;
    return c.json({ status: isReady ? 'ready' : 'unavailable', version: ctx.version }, isReady ? 200 : 503);
  });
  app.use((c, next) => {
    if (!edge.isPrivate(c.env.incoming)) throw new Refusal('https_required', 'Use HTTPS', { status: 403 });
    return next();
  });
  app.use('/v1/*', async (c, next) => {
    await next();
    if (!c.res.headers.has('Cache-Control')) c.res.headers.set('Cache-Control', 'no-store');
  });
  app.get('/v1/openapi.json', c => jsonReply(c, JSON.stringify(document())));

  return {
    open(bound) {
      listener = bound;
      serveWebApps(app);
      listener.removeAllListeners('request').on('request', getRequestListener(app.fetch));
      ctx.hooks.onListening(listener);
    },
    /** Lets requests in flight finish, for up to ten seconds. */
    async close() {
      if (!listener) return;
      const closed = new Promise(resolve => listener.close(resolve));
      await ctx.hooks.onClosing();
      const sweep = setInterval(() => listener.closeIdleConnections(), 50);
      const deadline = setTimeout(() => listener.closeAllConnections(), DRAIN_MS);
      await closed;
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
