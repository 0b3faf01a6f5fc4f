import { sydneyDate } from '#core/calendar/dates';
import { Refusal } from '#core/refusal';
import { inBatches } from '#platform/runtime';
import { checkMarket } from './checkMarket.js';
import { mergeEntries } from './mergeEntries.js';
import { rehearsalOf } from './rehearsal.js';
import { freeReusedSymbols, screenParts } from './reusedSymbols.js';

const READER = new URL('./referenceWorker.js', import.meta.url);

async function readParts(ctx, file, options) {
  const parts = [];
  for (const { batches, ...part } of await ctx.uploads.read(READER, 'readInBatches', file, options)) {
    const entries = [];
    for await (const [batch] of inBatches(batches, 1)) entries.push(...JSON.parse(batch));
    parts.push({ ...part, entries });
  }
  return parts;
}

const storesOf = ({ instruments, dividends, reports }) => ({
  ...instruments.stores,
  ...reports.stores,
  dividends: dividends.store,
});

function rehearse({ stores, instruments }) {
  const listed = new Map();
  return {
    stores: Object.fromEntries(Object.entries(stores).map(([name, store]) => [name, rehearsalOf(store)])),
    instruments: {
      get: symbol => listed.get(symbol) ?? instruments.get(symbol),
      upsert: rows => rows.forEach(row => listed.set(row.symbol, { ...instruments.get(row.symbol), ...row })),
    },
  };
}

async function mergeParts(target, parts) {
  const tallies = [];
  for (const part of parts) tallies.push(await mergeEntries(target, part));
  return tallies;
}

/** Writes the parts of one file, all or none, and gives a tally for each. */
export function saveParts(ctx, parts) {
  const { db, bus, instruments } = ctx;
  const stores = storesOf(ctx);
  // The registry learns of a new instrument at the commit, and research in the same file needs it before then.
  const pending = rehearse({ stores, instruments }).instruments;
  async function upsert(rows) {
    pending.upsert(rows);
    await instruments.upsert(rows);
  }
  return db.transaction(async () => {
    await db.lock('reference data');
    const tallies = await mergeParts({ stores, instruments: { get: pending.get, upsert } }, parts);
    bus.publish('reference_changed');
    return tallies;
  });
}

function notesOn({ entries }, today) {
  const hasDate = test => entries.some(entry => Object.values(entry.facts).some(fact => test(fact.as_of)));
  return [
    hasDate(date => date === null) && 'Rows without a date never replace dated figures.',
    hasDate(date => date > today) &&
      'Some rows are dated in the future, so files dated before then will not replace them.',
  ].filter(Boolean);
}

async function importParts(ctx, target, partsRead, options) {
  const onMarket = checkMarket(target.instruments, partsRead[0], options);
  const parts = await screenParts(ctx, target, partsRead);
  const freed = await freeReusedSymbols(ctx, parts[0], options);
  const tallies = await (options.dry_run ? mergeParts(target, parts) : saveParts(ctx, parts));
  const onFile = [...onMarket, ...freed, ...notesOn(parts[0], sydneyDate(ctx.clock.now()))];
  return parts.map(({ kind, subject, left_out = [], unused_columns = [], unused_sheets = [] }, at) => ({
    kind,
    subject,
    ...tallies[at],
    left_out,
    unused_columns,
    unused_sheets,
    notes: [...tallies[at].notes, ...(at === 0 ? onFile : [])],
  }));
}

/**
 * Imports sources from `findSources`. Gives `{ file, error }` for a file that is refused, and for each part of any other
 * a report as `ImportReport` in routes.js.
 */
export async function importFiles(ctx, sources, { progress = () => {}, ...options } = {}) {
  const reports = [];
  async function attempt(file, step) {
    try {
      await step();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      reports.push({ file, error: error.message });
    }
  }

  const files = [];
  for (const [at, { label, open }] of sources.entries()) {
    progress(`Reading ${label} (${at + 1} of ${sources.length})`);
    await attempt(label, async () => {
      files.push({ label, parts: await readParts(ctx, await open(), options) });
    });
  }

  // What the other files are about is known only once listings are in.
  const isListing = file => file.parts[0].kind === 'listings';
  files.sort((a, b) => isListing(b) - isListing(a));
  const real = { stores: storesOf(ctx), instruments: ctx.instruments };
  const target = options.dry_run ? rehearse(real) : real;
  for (const [at, { label, parts }] of files.entries()) {
    progress(`${options.dry_run ? 'Checking' : 'Saving'} ${label} (${at + 1} of ${files.length})`);
    await attempt(label, async () => {
      for (const report of await importParts(ctx, target, parts, options)) reports.push({ file: label, ...report });
    });
  }
  return reports;
}
