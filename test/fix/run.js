import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { hasPublicData } from '../support/publicData.js';
import { buildExecutor } from './executor.js';

if (hasPublicData) {
  buildExecutor();
  // The executor listens on every interface, so it and its client get a network of their own with only loopback in it.
  const namespace = process.getuid() === 0 ? ['--net'] : ['--net', '--map-root-user'];
  const suite = fileURLToPath(new URL('suite.js', import.meta.url));
  const command = ['sh', '-c', 'ip link set lo up && exec "$0" "$1"', process.execPath, suite];
  const { status, error } = spawnSync('unshare', [...namespace, ...command], { stdio: 'inherit' });
  if (error) throw error;
  process.exitCode = status ?? 1;
} else {
  console.log("Skipped: QuickFIX's dictionaries are not in the public data folder beside this checkout.");
}
