import fs from 'node:fs/promises';
import path from 'node:path';
import { Refusal } from '#core/refusal';
import { checkTableSize, unreadableFile } from '#platform/tables';

const DOWNLOAD_SECONDS = 120;
const TABLE_FILE = /\.(?:csv|tsv|txt|xlsx?)$|components[^/\\]*\.json$/i;
// Hidden files, and what Excel and macOS leave beside real ones.
const CLUTTER = /(?:^|[/\\])(?:\.|~\$|__MACOSX)/;
const FILE_PROBLEMS = { ENOENT: 'There is no such file or folder.', EACCES: 'Brolga is not allowed to read it.' };

const isUrl = place => /^https?:\/\//i.test(place);

async function download(address) {
  const response = await fetch(address, { signal: AbortSignal.timeout(DOWNLOAD_SECONDS * 1000) });
  if (!response.ok) throw unreadableFile(`The server answered ${response.status}.`);
  const chunks = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    checkTableSize(size);
    chunks.push(chunk);
  }
  return {
    name: decodeURIComponent(path.posix.basename(new URL(address).pathname)),
    bytes: Buffer.concat(chunks),
    saved_at: Date.parse(response.headers.get('last-modified')) || Date.now(),
  };
}

async function readFromDisk(file) {
  const stats = await fs.stat(file);
  if (!stats.isFile()) throw unreadableFile('It is not an ordinary file.');
  checkTableSize(stats.size);
  return { name: path.basename(file), bytes: await fs.readFile(file), saved_at: Math.floor(stats.mtimeMs) };
}

function explain(error) {
  if (error instanceof Refusal) throw error;
  throw unreadableFile(FILE_PROBLEMS[error.code] ?? `It could not be read: ${error.cause?.message ?? error.message}.`);
}

const source = (label, open) => ({ label, open: () => open().catch(explain) });

export async function tableFilesIn(folder) {
  const names = await fs.readdir(folder, { recursive: true });
  return names.filter(name => TABLE_FILE.test(name) && !CLUTTER.test(name)).sort();
}

async function sourcesAt(place) {
  // An address may carry a key after its "?".
  if (isUrl(place)) return [source(place.replace(/[?#].*/, ''), () => download(place))];
  try {
    if (!(await fs.stat(place)).isDirectory()) return [source(path.basename(place), () => readFromDisk(place))];
    const names = await tableFilesIn(place);
    if (names.length === 0) throw unreadableFile('The folder has no CSV, TXT or XLSX files.');
    return names.map(name => source(name, () => readFromDisk(path.join(place, name))));
  } catch (error) {
    return [source(place, () => Promise.reject(error))];
  }
}

/** Files, folders and URLs as `[{ label, open }]`. `open()` gives `{ name, bytes, saved_at }` or refuses. */
export const findSources = async places => (await Promise.all(places.map(sourcesAt))).flat();
