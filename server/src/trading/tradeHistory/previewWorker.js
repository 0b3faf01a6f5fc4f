import { holdingsFrom } from '#core/tradeHistory/holdingsFrom';
import { mergeFiles, withoutReversed } from '#core/tradeHistory/mergeFiles';
import { unreadableFile } from '#platform/tables';
import { nameSymbols } from './read/nameSymbols.js';
import { readFile } from './read/readFile.js';

// The reply is checked and written on the trading thread.
const MOST_SKIPPED_NAMED = 1000;
const MOST_PARCELS = 60_000;

/** Runs in a process of its own. `uploads` are `{ name, bytes, options }`. */
export async function previewFiles(uploads, reference) {
  const files = [];
  for (const { name, bytes, options } of uploads)
    files.push({ name, ...nameSymbols(await readFile(bytes, options), options, reference) });

  const merged = mergeFiles(files.map(file => file.trades));
  const { trades, strays } = withoutReversed(merged.trades);
  const { warnings, ...holdings } = holdingsFrom(trades, reference);
  if ([...holdings.items, ...holdings.moved_out].flatMap(item => item.parcels).length > MOST_PARCELS)
    throw unreadableFile(
      `The files leave more than ${MOST_PARCELS.toLocaleString('en-AU')} parcels. Send fewer holdings.`,
    );

  const skipped = files.flatMap(file =>
    [
      ...(file.problem ? [{ line: null, reason: file.problem }] : []),
      ...file.skipped,
      ...file.trades
        .filter(trade => strays.has(trade))
        .map(({ line }) => ({ line, reason: 'It reverses a trade that is not in the files' })),
    ].map(row => ({ file: file.name, ...row })),
  );
  const guesses = new Map(files.flatMap(file => file.warnings).map(each => [`${each.symbol} ${each.message}`, each]));
  return {
    ...holdings,
    warnings: [...guesses.values(), ...warnings],
    skipped: skipped.slice(0, MOST_SKIPPED_NAMED),
    skipped_count: skipped.length,
    files: files.map(({ name, layout, problem, asks, columns, matched, trades: own }) => ({
      name,
      layout,
      problem,
      asks,
      columns: layout ? [] : columns,
      matched: layout ? null : matched,
      trades: own.length,
      repeats: own.filter(trade => merged.repeats.has(trade)).length,
    })),
  };
}
