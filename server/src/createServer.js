import { createRequire } from 'node:module';
import { AREAS, OPERATIONS } from './areas.js';
import { createBooks } from './books/books.js';
import { openDatabase } from './db/database.js';
import { createApi } from './http/api.js';
import { createEdge } from './http/edge.js';
import { createFrontDoor } from './http/frontDoor.js';
import { createOperations } from './operations/operations.js';
import { createBus } from './runtime/bus.js';
import { createJobs } from './runtime/jobs.js';
import { createLeadership } from './runtime/leadership.js';
import { createLog } from './runtime/log.js';
import { createRateLimits } from './runtime/rateLimits.js';

export const { version: VERSION } = createRequire(import.meta.url)('../../package.json');

/**
 * Assembles Brolga from settings, a clock and links. The result, `ctx`, is what every area receives: the shared
 * parts below, and each area's service under the area's name. Nothing runs in the background until `start`.
 */
export async function createServer({ settings, clock, createLinks = () => ({ venues: {} }), booksOptions }) {
  const log = createLog(settings.BROLGA_LOG_LEVEL);
  const ctx = { settings, clock, log, version: VERSION, edge: createEdge(settings) };
  ctx.db = await openDatabase(settings, log);
  ctx.bus = await createBus(ctx);
  ctx.jobs = createJobs(ctx);
  ctx.leadership = createLeadership(ctx);
  ctx.rateLimits = createRateLimits(ctx);
  ctx.operations = createOperations(ctx, OPERATIONS);
  ctx.http = createApi(ctx);
  ctx.books = createBooks(ctx, booksOptions);
  const frontDoor = createFrontDoor(ctx);
  ctx.links = await createLinks(ctx);

  /** Calls a hook on every service that has it, and gives their answers. */
  const offering = hook => AREAS.map(area => ctx[area.name]).filter(service => service[hook]);
  ctx.tell = (hook, ...args) => offering(hook).map(service => service[hook](...args));
  ctx.ask = async (hook, ...args) => {
    const answers = [];
    for (const service of offering(hook)) answers.push(await service[hook](...args));
    return answers;
  };

  /** Begins links and timed work. */
  ctx.start = async () => {
    await ctx.ask('start');
    await ctx.leadership.start();
    ctx.jobs.start();
  };

  /** Begins answering on a listener from `listen`. */
  ctx.serve = frontDoor.open;

  ctx.close = async () => {
    await frontDoor.close();
    await ctx.jobs.stop();
    await ctx.leadership.stop();
    for (const service of offering('stop').reverse()) await service.stop();
    await ctx.books.idle();
    await ctx.bus.close();
    await ctx.db.close();
  };

  for (const area of AREAS) ctx[area.name] = area.setup(ctx);
  await ctx.ask('load');
  return ctx;
}
