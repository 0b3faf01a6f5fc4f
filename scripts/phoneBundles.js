// Builds the iOS and Android release bundles with Metro and Hermes, as Xcode and Gradle would, and boots each.
// This catches what the browser cannot: an import that only the web resolves, or syntax that Hermes lacks.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const HERMESC = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };

const app = fileURLToPath(new URL('../app/', import.meta.url));
const boot = fileURLToPath(new URL('../test/bundles/boot.js', import.meta.url));
const folderOf = name => path.dirname(createRequire(app).resolve(`${name}/package.json`));
const cli = path.join(folderOf('react-native'), 'cli.js');
const hermesc = path.join(folderOf('hermes-compiler'), 'hermesc', HERMESC[process.platform]);
const hasHermes = process.platform !== 'linux' || process.arch === 'x64';

const env = { BROLGA_SERVER_URL: 'https://brolga.example', ...process.env };
const run = (program, args) => execFileSync(program, args, { cwd: app, env, stdio: ['ignore', 'ignore', 'inherit'] });
const sizeOf = file => `${(fs.statSync(file).size / 1e6).toFixed(1)} MB`;

function build(platform, folder) {
  const bundle = path.join(folder, `${platform}.js`);
  const bytecode = path.join(folder, `${platform}.hbc`);
  const options = {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'assets-dest': folder,
  };
  run(process.execPath, [
    cli,
    'bundle',
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, `${value}`]),
  ]);
  run(process.execPath, [boot, platform, bundle, env.BROLGA_SERVER_URL]);
  if (!hasHermes) {
    process.exitCode = 1;
    return `${sizeOf(bundle)} of script, booted but NOT compiled: Hermes has no compiler for Linux on ${process.arch}`;
  }

  run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);
  return `${sizeOf(bundle)} of script, booted and compiled to ${sizeOf(bytecode)} of bytecode`;
}

const asked = process.argv.slice(2);
const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'brolga-bundles-'));
try {
  for (const platform of asked.length > 0 ? asked : ['ios', 'android'])
    console.log(`${platform}: ${build(platform, folder)}`);
} finally {
  fs.rmSync(folder, { recursive: true });
}
