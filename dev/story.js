import fs from 'node:fs';
import { DAY_MS, HOUR_MS } from '#core/calendar/dates';
import { nextOpen } from './controls/market.js';

const MIGRATIONS = new URL('../server/src/platform/db/migrations/', import.meta.url);
const STORY_DAYS = 560;

/** `untold`, `unfinished` (a first start was killed halfway) or `told`. */
export async function storyState(db) {
  await db.query('CREATE TABLE IF NOT EXISTS sandbox_story (state text NOT NULL)');
  return (await db.one('SELECT state FROM sandbox_story'))?.state ?? 'untold';
}

export const setStoryState = (db, state) =>
  db.query('WITH gone AS (DELETE FROM sandbox_story) INSERT INTO sandbox_story VALUES ($1)', [state]);

/** Drops what Brolga's migrations made, and nothing else. Nobody has used a sandbox whose story is unfinished. */
export function forgetUnfinishedStory(db) {
  const sql = fs.readdirSync(MIGRATIONS).map(name => fs.readFileSync(new URL(name, MIGRATIONS), 'utf8'));
  const made = sql.join('\n').matchAll(/^CREATE (?:UNLOGGED )?(TABLE|VIEW|FUNCTION|SEQUENCE|TYPE) (\w+)/gm);
  const drops = [...made].map(([, kind, name]) => `DROP ${kind} IF EXISTS ${name} CASCADE`);
  return db.transaction(() => db.query([...drops, 'DROP TABLE migrations, sandbox_story'].join(';')));
}

/** Moments in the test logins' past, counted back from the sandbox's first business time. */
export function createPast(ctx, end) {
  const daysAgo = days => new Date(end.getTime() - days * DAY_MS);
  return {
    start: daysAgo(STORY_DAYS),
    end,
    daysAgo,
    /** An hour into the first session of `market` after `days` ago. */
    session: (market, days) => new Date(nextOpen(ctx.controls.calendar(), market, daysAgo(days)).getTime() + HOUR_MS),
  };
}

const PAY_DAYS = `
  SELECT DISTINCT due_at FROM corporate_actions WHERE applied_at IS NULL AND due_at > $1 AND due_at < $2 ORDER BY due_at`;

/** A jump is like downtime, so one over a payment's day would book it late, and out of order in Activity. */
async function travelTo({ ctx, clock, jumpTo, settle }, instant) {
  for (const { due_at: dueAt } of await ctx.db.query(PAY_DAYS, [clock.now(), instant])) {
    await jumpTo(dueAt);
    await settle();
  }
  await jumpTo(instant);
}

/** Plays every part's steps in time order, through the real clock, books and exchange. */
export async function playStory(sandbox) {
  const { parts, logins, past, settle } = sandbox;
  Object.assign(logins.main, await sandbox.investor({ ...logins.main, options: false, crypto: true }));
  const steps = [];
  sandbox.skippedSteps = [];
  for (const part of parts) steps.push(...((await part.story?.(sandbox, logins)) ?? []));
  const timed = steps.map(step => ({ ...step, at: new Date(step.at) })).filter(({ at }) => at <= past.end);
  for (const { at, run } of timed.sort((a, b) => a.at - b.at)) {
    if (at > sandbox.clock.now()) await travelTo(sandbox, at);
    try {
      await run?.();
    } catch (error) {
      // The past depends on the day it is told. A gap in it is better than a sandbox that will not start.
      sandbox.ctx.log.warn({ err: error }, "part of the test logins' past was skipped");
      sandbox.skippedSteps.push(error);
    }
    await settle();
    for (const part of parts) await part.afterStoryStep?.(sandbox);
  }
  await travelTo(sandbox, past.end);
  await settle();
}
