import { getRequestListener } from '@hono/node-server';
import { Refusal } from '#core/refusal';
import { isJsonReply, jsonReply } from './compression.js';
import { standingHeaders } from './edge.js';
import { serveWebApps } from './webApps.js';

const DRAIN_MS = 10_000;

/** What every request passes first, and the opening and graceful closing of the port. */
export async function createFrontDoor(ctx, { app, document }, edge) {
  const headers = await standingHeaders(ctx.settings);
  let listener;

  app.get('/healthz', async c => {
    const isReady = (await ctx.db.isWritable()) && listener.listening;
    return c.json({ status: isReady ? 'ready' : 'unavailable', version: ctx.version }, isReady ? 200 : 503);
  });
  app.use((c, next) => {
    if (!edge.isPrivate(c.env.incoming)) throw new Refusal('https_required', 'Use HTTPS', { status: 403 });
    return next();
  });
  app.get('/v1/openapi.json', c => jsonReply(c, JSON.stringify(document())));

  async function answer(request, env) {
    const reply = await app.fetch(request, env);
    env.outgoing.setHeaders(isJsonReply(reply) ? headers.json : headers.page);
    return reply;
  }

  return {
    open(bound) {
      listener = bound;
      serveWebApps(app);
      listener.removeAllListeners('request').on('request', getRequestListener(answer));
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
