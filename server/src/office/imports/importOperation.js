import { z } from 'zod';
import { formatQty } from '#core/format';
import { groupSkipped, importOptions, loadsRows } from '#core/imports/options';
import { findSources } from './sources.js';

const BRIEF = 20;

function shorten(items, limit, describeRest) {
  return items.length > limit ? [...items.slice(0, limit), describeRest(formatQty(items.length - limit))] : items;
}

function describeLines(verb, problems, limit) {
  const reasons = groupSkipped(problems).map(
    ({ reason, lines }) =>
      `${verb} ${lines.length > 1 ? 'lines' : 'line'} ${shorten(lines, limit, more => `and ${more} more`).join(', ')}: ${reason}`,
  );
  return shorten(reasons, limit, more => `and ${more} more reasons; --verbose lists them`);
}

const describeUnused = (what, names) => (names.length > 0 ? [`${what} not used: "${names.join('", "')}"`] : []);

function describeReport({ file, error, kind, subject, added, changed, unchanged, skipped, ...report }, limit) {
  if (error) return [`${file}: NOT IMPORTED. ${error}`];
  const counts = Object.entries({ added, changed, unchanged, skipped: skipped.length }).map(
    ([what, rows]) => `${formatQty(rows)} ${what}`,
  );
  const details = [
    ...describeLines('skipped', skipped, limit),
    ...describeLines('left a value out of', report.left_out, limit),
    ...describeUnused('columns', report.unused_columns),
    ...describeUnused('sheets', report.unused_sheets),
    ...report.notes,
  ];
  return [
    `${file} (${subject ? `${kind} of ${subject}` : kind}): ${counts.join(', ')}`,
    ...details.map(detail => `  ${detail}`),
  ];
}

export const importOperation = {
  name: 'import',
  summary:
    'Load listings, fund research, holdings, dividends, tax components, the CPI, exchange rates and prices from files, folders or URLs',
  input: importOptions.extend({
    paths: z.array(z.string().min(1)).min(1).describe('Files, folders or URLs'),
    dry_run: z.boolean().default(false).describe('Report what would change, and change nothing'),
    verbose: z.boolean().default(false).describe('List every skipped line'),
  }),
  positional: ['paths'],
  paths: ['paths'],
  async run(ctx, { paths, verbose, ...options }, { progress }) {
    const reports = await ctx.imports.run(await findSources(paths), { ...options, progress });
    // What went wrong comes last, where it is seen.
    const inOrder = [...reports].sort((a, b) => Boolean(a.error) - Boolean(b.error));
    const lines = inOrder.flatMap(report => describeReport(report, verbose ? Infinity : BRIEF));
    const areAllRead = reports.every(report => !report.error);
    const isLoaded = reports.some(loadsRows);
    if (areAllRead && !isLoaded) lines.push('Nothing was loaded: every row was skipped, for the reasons above.');
    if (options.dry_run) lines.push('Dry run: nothing was changed.');
    // A URL's query or password may be a key to the source.
    const logged = { ...options, paths: reports.map(report => report.file) };
    return { logged, ok: areAllRead && isLoaded, message: lines.join('\n'), reports };
  },
};
