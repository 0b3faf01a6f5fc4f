import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { serveStatic } from '@hono/node-server/serve-static';
import { INDEX, manualPage } from './manualPage.js';

const FOLDER = fileURLToPath(new URL('../../../../docs/investors', import.meta.url));
const MISSING = `# There is no such page\n\nIt may have moved. [See all the guides](${INDEX}.md).`;

/** The investors' pages of the manual: fees.md is /help/fees, and `?theme=` overrides the device's theme. */
export function serveManual(app) {
  const pictures = serveStatic({
    root: FOLDER,
    rewriteRequestPath: requested => requested.slice('/help'.length),
    onFound: (file, c) => c.header('Cache-Control', 'public, max-age=3600'),
  });

  app.on('GET', ['/help', '/help/', '/help/:page'], async c => {
    const name = c.req.param('page') ?? INDEX;
    const file = (await fs.readdir(FOLDER)).find(each => each === `${name}.md`);
    const markdown = file ? await fs.readFile(path.join(FOLDER, file), 'utf8') : MISSING;
    const theme = ['light', 'dark'].find(each => each === c.req.query('theme'));
    return c.html(manualPage(markdown, theme), file ? 200 : 404);
  });
  // A fixed folder beside :page would put every request on Hono's slower router.
  app.get('/help/:folder/*', pictures, c => c.notFound());
}
