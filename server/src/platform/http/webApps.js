import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { serveStatic } from '@hono/node-server/serve-static';

const DIST = fileURLToPath(new URL('../../../../dist', import.meta.url));
const NOT_A_PAGE = /^\/(?:v1|sandbox|assets|console\/assets)(?:\/|$)/;

/** Serves the built app at / and console at /console. Any other path of theirs is a screen, so it gets the page. */
export function serveWebApps(app) {
  for (const [prefix, folder] of [
    ['/console', 'console'],
    ['', 'app'],
  ]) {
    const root = path.join(DIST, folder);
    if (!fs.existsSync(root)) continue;
    const page = serveStatic({ root, precompressed: true, path: 'index.html' });
    app.get(
      `${prefix}/*`,
      async (c, next) => {
        await next();
        const isFingerprinted = c.res.ok && c.req.path.startsWith(`${prefix}/assets/`);
        c.res.headers.set('Vary', 'Accept-Encoding');
        c.res.headers.set('Cache-Control', isFingerprinted ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
      serveStatic({ root, precompressed: true, rewriteRequestPath: requested => requested.slice(prefix.length) }),
      (c, next) => (NOT_A_PAGE.test(c.req.path) ? c.notFound() : page(c, next)),
    );
  }
}
