import { SETTINGS } from '../server/src/areas.js';
import { createServer } from '../server/src/createServer.js';
import { listen } from '../server/src/http/listen.js';
import { serveCommands } from '../server/src/operations/commandSocket.js';
import { BASE_SETTINGS, readSettings } from '../server/src/runtime/settings.js';
import { restoreBackup } from '../server/src/system/backup.js';

export const REAL_CLOCK = { now: () => new Date() };

/** The first signal shuts down in good order. Later ones are ignored, since npm passes on the terminal's own. */
function closeOnSignal(close) {
  let closing;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (closing ??= close().then(() => process.exit(0))));
}

export async function runSandbox() {
  const { printWelcome, startSandbox } = await import('../dev/sandbox.js');
  let stopCommands;
  const sandbox = await startSandbox(process.env, {
    beforeReady: async ctx => (stopCommands = await serveCommands(ctx)),
  });
  closeOnSignal(() => sandbox.close().then(stopCommands));
  await printWelcome(sandbox);
}

export async function serve() {
  const { createLinks, LINK_SETTINGS } = await import('../server/src/links/index.js');
  const settings = readSettings({ ...SETTINGS, ...LINK_SETTINGS }, process.env);
  const listener = await listen(settings);
  const ctx = await createServer({ settings, clock: REAL_CLOCK, createLinks });
  await ctx.system.claimDatabase('production');
  await ctx.start();
  // On PostgreSQL a command opens the database itself.
  const stopCommands = ctx.db.embedded ? await serveCommands(ctx) : undefined;
  ctx.serve(listener);
  closeOnSignal(() => ctx.close().then(stopCommands));
  ctx.log.info({ port: listener.address().port, version: ctx.version }, 'ready');
}

export async function restore(file) {
  const settings = readSettings(BASE_SETTINGS, process.env, { allowMissing: true });
  await restoreBackup(settings, file);
  console.log(`Restored into ${settings.BROLGA_DATA_DIR}. Run "brolga audit" to prove it.`);
  console.log('Payments, plan runs and orders are on hold. Run "brolga restore-checklist" to see what to check first.');
}
