import { createRequire } from 'node:module';
import { createHooks, createLog } from '#platform/runtime';
import { AREAS, MODELS } from './areas.js';
import { setUpAreas } from './setUpAreas.js';

export const { version: VERSION } = createRequire(import.meta.url)('../../package.json');

/** Assembles Brolga from settings, a clock and links. Nothing runs in the background until `start`. */
export async function createServer({
  settings,
  clock,
  createLinks = () => ({ venues: {} }),
  booksOptions,
  embeddedOptions,
}) {
  const log = createLog(settings.BROLGA_LOG_LEVEL);
  const hooks = createHooks();
  const given = {
    settings,
    clock,
    log,
    hooks,
    createLinks,
    booksOptions,
    embeddedOptions,
    version: VERSION,
    allModels: MODELS,
  };
  const server = await setUpAreas(AREAS, given);
  await hooks.load();

  return {
    ...server,
    /** Begins links and timed work. */
    async start() {
      await hooks.start();
      await server.leadership.start();
      server.jobs.start();
    },
    /** Begins answering on a listener from `listen`. */
    serve: server.http.frontDoor.open,
    async close() {
      await server.http.frontDoor.close();
      await server.jobs.stop();
      await server.leadership.stop();
      await hooks.stop();
      await server.books.idle();
      await server.bus.close();
      await server.db.close();
    },
  };
}
