import fs from 'node:fs';
import { renderPage } from './page.js';

const FILES = { 'page.css': 'text/css', 'page.browser.js': 'text/javascript' };

export function addControlPage(sandbox) {
  for (const path of ['', '/']) {
    sandbox.control({ method: 'get', path }, ({ c }) =>
      c.html(renderPage(sandbox), 200, { 'Cache-Control': 'no-store' }),
    );
  }
  for (const [name, type] of Object.entries(FILES)) {
    sandbox.control({ method: 'get', path: `/${name}` }, ({ c }) =>
      c.body(fs.readFileSync(new URL(name, import.meta.url)), 200, { 'Content-Type': `${type}; charset=utf-8` }),
    );
  }
}
