import { SETTINGS } from '../server/src/areas.js';
import { readSettings } from '../server/src/platform/runtime/settings.js';
import { rotateSecret } from '../server/src/office/system/rotateSecret.js';
import { commandActor, openHere } from './operationCommand.js';

const SECRETS = {
  BROLGA_SECRET: SETTINGS.BROLGA_SECRET.describe('The secret in use'),
  BROLGA_NEW_SECRET: SETTINGS.BROLGA_SECRET.describe('32 or more random characters, to take its place'),
};

/** Not an operation, since those are logged with their input and handed to a running server. */
export async function rotate() {
  const { BROLGA_NEW_SECRET } = readSettings(SECRETS, process.env);
  const ctx = await openHere(readSettings(SETTINGS, process.env, { allowMissing: true }), { needsExistingData: true });
  console.log(await rotateSecret(ctx, BROLGA_NEW_SECRET, commandActor()).finally(ctx.close));
}
