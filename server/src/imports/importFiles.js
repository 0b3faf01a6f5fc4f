import { sydneyDate } from '#core/calendar/dates';
import { Refusal } from '#core/refusal';
import { mergeEntries } from './mergeEntries.js';
import { rehearsalOf } from './stores.js';

export const REFERENCE_CHANGED = 'reference_changed';
const READER = new URL('./readReferenceFile.js', import.meta.url);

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
export function saveParts({ db, bus, instruments }, stores, parts) {
  // The registry learns of a new instrument at the commit, and research in the same file needs it before then.
  const pending = rehearse({ stores, instruments }).instruments;
  async function upsert(rows) {
    pending.upsert(rows);
    await instruments.upsert(rows);
  }
  return db.transaction(async () => {
    await db.lock('reference data');
    const tallies = await mergeParts({ stores, instruments: { get: pending.get, upsert } }, parts);
    bus.publish(REFERENCE_CHANGED);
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

/**
 * Imports sources from `findSources`. Gives a report for each part of each file: `{ file, error }`, or
 * `{ file, kind, subject, added, changed, unchanged, skipped: [{ line, reason }], notes }`.
 */
export async function importFiles(ctx, stores, sources, { dry_run, progress = () => {}, ...options }) {
  const reports = [];
  const files = [];
  for (const [at, { label, open }] of sources.entries()) {
    progress(`Reading ${label} (${at + 1} of ${sources.length})`);
    try {
      files.push({ label, parts: await ctx.imports.readUpload(READER, 'readReferenceFile', await open(), options) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      reports.push({ file: label, error: error.message });
    }
  }

  // The order changes nothing that is stored, but the report can only say what is listed once listings are in.
  const isListing = file => file.parts[0].kind === 'listings';
  files.sort((a, b) => isListing(b) - isListing(a));
  const rehearsal = dry_run && rehearse({ stores, instruments: ctx.instruments });
  const today = sydneyDate(ctx.clock.now());
  for (const [at, { label, parts }] of files.entries()) {
    progress(`${dry_run ? 'Checking' : 'Saving'} ${label} (${at + 1} of ${files.length})`);
    const tallies = await (dry_run ? mergeParts(rehearsal, parts) : saveParts(ctx, stores, parts));
    reports.push(
      ...parts.map((part, index) => ({
        file: label,
        kind: part.kind,
        subject: part.subject,
        ...tallies[index],
        notes: notesOn(part, today),
      })),
    );
  }
  return reports;
}
