import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { SETTINGS } from '../server/src/areas.js';
import { LINK_SETTINGS } from '../server/src/platform/links/index.js';
import { BASE_SETTINGS, readSettings } from '../server/src/platform/runtime/settings.js';
import { replaceFile, sandboxFile } from './store/files.js';

const LOOPBACK = '127.0.0.1';
// Whatever the environment says, a sandbox is reached only from this machine, and reaches no real venue.
const NEVER_EXPOSED = {
  BROLGA_HOST: LOOPBACK,
  BROLGA_TLS_CERT_FILE: '',
  BROLGA_TLS_KEY_FILE: '',
  BROLGA_TRUSTED_PROXIES: '',
  ...Object.fromEntries(Object.keys(LINK_SETTINGS).map(name => [name, ''])),
};

/** The few settings that are needed before the port is known. */
export function readPlace(env) {
  const { PORT, BROLGA_DATA_DIR } = BASE_SETTINGS;
  return { ...readSettings({ PORT, BROLGA_DATA_DIR }, env), BROLGA_HOST: LOOPBACK };
}

function sandboxSecretOf(dataDir) {
  const file = sandboxFile(dataDir, 'secret');
  if (!fs.existsSync(file)) replaceFile(file, randomBytes(32).toString('hex'));
  return fs.readFileSync(file, 'utf8');
}

/** The server's settings: the sandbox's defaults, then the environment, then what points it at the sandbox's own `links`. */
export function sandboxSettings({ env, dataDir, origin, parts, links }) {
  const defaults = Object.assign(
    {
      BROLGA_SECRET: sandboxSecretOf(dataDir),
      BROLGA_BROKER_NAME: 'Sandbox Securities Pty Ltd',
      BROLGA_CRYPTO_PROVIDER_NAME: 'Sandbox Digital Assets Pty Ltd',
      BROLGA_MAIL_FROM: 'Brolga <hello@brolga.example>',
      BROLGA_SUPPORT_PHONE: '1300 975 707',
      BROLGA_LICENCE: 'Brolga Sandbox Pty Ltd, AFSL 000000',
      BROLGA_DISPUTE_SCHEME: 'Example Complaints Authority, member 00000: 1800 160 401, disputes.example',
      BROLGA_LOG_LEVEL: 'warn',
    },
    ...parts.map(part => part.settings?.({ origin })),
  );
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '' && value !== undefined));
  const fixed = { ...NEVER_EXPOSED, ...links, BROLGA_PUBLIC_URL: origin, BROLGA_SIMULATION_URL: `${origin}/sandbox` };
  return readSettings({ ...SETTINGS, ...LINK_SETTINGS }, { ...defaults, ...given, ...fixed });
}
