// Installs and builds whatever is missing. It runs before anything is installed, so it uses only Node's own modules.
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const INSTALLED = 'node_modules/.brolga-installed';
const BUILT = 'dist/.built';
const NOT_WEB_SOURCE = /^(node_modules|android|ios|\..*)$|\.test\.jsx?$/;

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

async function npm(command) {
  // An outer "npm install -g" or "npm pack --dry-run" passes its flags down through the environment.
  const env = { ...process.env, npm_config_global: 'false', npm_config_dry_run: 'false', npm_config_json: 'false' };
  // Standard output is left to the caller: "npm pack" prints its result there.
  const [code] = await once(spawn(`npm ${command}`, { shell: true, env, stdio: ['ignore', 2, 2] }), 'exit');
  if (code !== 0) process.exit(code ?? 1);
}

const filesIn = folder =>
  fs
    .readdirSync(folder, { withFileTypes: true })
    .filter(entry => !NOT_WEB_SOURCE.test(entry.name))
    .flatMap(entry => (entry.isDirectory() ? filesIn(path.join(folder, entry.name)) : path.join(folder, entry.name)));

/** Does `work` unless `stamp` shows that it was last done for these very files. */
async function whenChanged(files, stamp, work) {
  const digest = files
    .reduce((hash, file) => hash.update(file).update(fs.readFileSync(file)), createHash('sha1'))
    .digest('hex');
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === digest) return;
  await work();
  fs.writeFileSync(stamp, digest);
}

const hasJustInstalled = ['ci', 'install'].includes(process.env.npm_command) && fs.existsSync('node_modules/vite');

await whenChanged(['package-lock.json'], INSTALLED, () => hasJustInstalled || npm('ci --include=dev --ignore-scripts'));
if (!process.argv.includes('--no-build')) {
  await whenChanged(['package-lock.json', ...['app', 'console', 'core'].flatMap(filesIn)], BUILT, () =>
    Promise.all(['app', 'console'].map(workspace => npm(`run build --workspace ${workspace}`))),
  );
}
