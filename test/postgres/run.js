import { spawnSync } from 'node:child_process';
import { startPostgres } from '../support/postgres.js';

const postgres = await startPostgres();
const env = { ...process.env, BROLGA_TEST_POSTGRES_URL: postgres.url };
const { status } = spawnSync('npx', ['vitest', 'run', ...process.argv.slice(2)], { env, stdio: 'inherit' });
postgres.remove();
process.exitCode = status ?? 1;
