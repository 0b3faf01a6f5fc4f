// node test/bundles/boot.js PLATFORM BUNDLE SERVER_URL
// Starts a release bundle with only its native side faked, signs in to the in-memory backend, awaits a live price
// and opens every screen by its link. Any error or warning that the app logs is a failure.
import { setTimeout as pause } from 'node:timers/promises';
import { createBackend } from '../backend/backend.js';
import { PASSWORD, USER } from '../backend/fixtures.js';
import { MEMBER_CONTENT, MEMBER_SCREENS } from '../phones/screens.js';
import { launch } from './device.js';

const PATIENCE_MS = 30_000;

const [platform, bundle, serverUrl] = process.argv.slice(2);
const backend = createBackend();
backend.furnish();

function fail(reason) {
  console.error(`The ${platform} bundle failed. ${reason}`);
  process.exit(1);
}

async function see(words) {
  const deadline = Date.now() + PATIENCE_MS;
  while (!display.texts().some(text => text.includes(words))) {
    if (Date.now() > deadline) fail(`It never showed "${words}", only: ${display.texts().join(' | ')}`);
    await pause(20);
  }
}

const display = launch(bundle, { platform, serverUrl, backend, fail });
await see('Create an account');

display.tap('Sign in');
await see('Password');
display.type('E-mail', USER.email);
display.type('Password', PASSWORD);
await pause(50);
display.tap('Sign in');
await see('11,000.00');

backend.pushQuote('VOO', '512.34');
await see('512.34');

for (const { name, path } of MEMBER_SCREENS) {
  display.openLink(`brolga:/${path}`);
  await pause(50);
  await see(MEMBER_CONTENT[name]);
}
process.exit();
