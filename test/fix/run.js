import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { hasPublicData, publicData } from '../support/publicData.js';
import { buildExamples } from './quickfix.js';

if (!hasPublicData) throw new Error(`Nothing was tested: QuickFIX's dictionaries are not in ${publicData('fix')}.`);
await buildExamples();

// The examples listen on every interface, so they and their clients get a network of their own with only loopback in it.
const namespace = process.getuid() === 0 ? ['--net'] : ['--net', '--map-root-user'];
const suite = fileURLToPath(new URL('suite.js', import.meta.url));
const command = ['sh', '-c', 'ip link set lo up && exec "$0" "$1"', process.execPath, suite];
const { status, error } = spawnSync('unshare', [...namespace, ...command], { stdio: 'inherit' });
if (error) throw error;
process.exitCode = status ?? 1;
