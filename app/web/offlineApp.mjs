import { createHash } from 'node:crypto';
import fs from 'node:fs';

/** Emits the service worker, with the list of this build's files. */
export const offlineApp = () => ({
  name: 'offline-app',
  generateBundle(_, bundle) {
    const assets = Object.keys(bundle).filter(name => /^assets\/(?!sentry)/.test(name));
    const files = ['/', '/manifest.json', '/icons/192.png', ...assets.map(name => `/${name}`)];
    const id = createHash('sha256').update(files.join()).digest('hex').slice(0, 16);
    const worker = fs.readFileSync(new URL('serviceWorker.js', import.meta.url), 'utf8');
    this.emitFile({
      type: 'asset',
      fileName: 'serviceWorker.js',
      source: `const BUILD = ${JSON.stringify({ id, files })};\n${worker}`,
    });
  },
});
