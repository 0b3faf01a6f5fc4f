import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf)$/;
const [brotli, gzip] = [zlib.brotliCompress, zlib.gzip].map(promisify);
// Brotli's two highest levels would add half again to the build's time.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

async function writeCompressed(file) {
  const content = await fs.readFile(file);
  await fs.writeFile(`${file}.br`, await brotli(content, BROTLI));
  await fs.writeFile(`${file}.gz`, await gzip(content, { level: 9 }));
}

/** Writes a .br and a .gz beside each built file, for the server to send in its place. The console uses it too. */
export const precompress = () => ({
  name: 'precompress',
  async writeBundle({ dir }) {
    const names = (await fs.readdir(dir, { recursive: true })).filter(name => COMPRESSIBLE.test(name));
    await Promise.all(names.map(name => writeCompressed(path.join(dir, name))));
  },
});
