import { SETTINGS } from '../server/src/areas.js';
import { createServer } from '../server/src/createServer.js';
import { listen } from '../server/src/platform/http/listen.js';
import { serveCommands } from '../server/src/platform/operations/commandSocket.js';
import { halt } from '../server/src/platform/runtime/halt.js';
import { BASE_SETTINGS, readSettings } from '../server/src/platform/runtime/settings.js';
import { restoreBackup } from '../server/src/office/restore/backup.js';

export const REAL_CLOCK = { now: () => new Date() };

const SHUTDOWN_SECONDS = 25;
const embeddedOptions = { onThread: true };

/** The first signal shuts down in good order. Later ones are ignored, since npm passes on the terminal's own. */
function closeOnSignal(log, close) {
  let closing;
  function shutDown() {
    setTimeout(() => halt(log, `Not shut down after ${SHUTDOWN_SECONDS} seconds`), SHUTDOWN_SECONDS * 1000);
    return close().then(() => process.exit(0));
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (closing ??= shutDown()));
}

export async function runSandbox() {
  const { printWelcome, startSandbox } = await import('../dev/sandbox.js');
  let stopCommands;
  const sandbox = await startSandbox(process.env, {
    embeddedOptions,
    beforeReady: async ctx => (stopCommands = await serveCommands(ctx)),
  });
  closeOnSignal(sandbox.ctx.log, () => sandbox.close().then(stopCommands));
  await printWelcome(sandbox);
}

export async function serve() {
  const { createLinks, LINK_SETTINGS } = await import('../server/src/platform/links/index.js');
  const settings = readSettings({ ...SETTINGS, ...LINK_SETTINGS }, process.env);
  const listener = await listen(settings);
  const ctx = await createServer({ settings, clock: REAL_CLOCK, createLinks, embeddedOptions });
  await ctx.system.claimDatabase('production');
  await ctx.start();
  // On PostgreSQL a command opens the database itself.
  const stopCommands = ctx.db.embedded ? await serveCommands(ctx) : undefined;
  ctx.serve(listener);
  closeOnSignal(ctx.log, () => ctx.close().then(stopCommands));
  ctx.log.info({ port: listener.address().port, version: ctx.version }, 'ready');
}

export async function restore(file) {
  const settings = readSettings(BASE_SETTINGS, process.env, { allowMissing: true });
  await restoreBackup(settings, file);
  console.log(`Restored into ${settings.BROLGA_DATA_DIR}. Run "brolga audit" to prove it.`);
  console.log('Payments, plan runs and orders are on hold. Run "brolga restore-checklist" to see what to check first.');
}
