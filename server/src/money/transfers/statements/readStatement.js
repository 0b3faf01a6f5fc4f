import { dec, toCents } from '#core/money';
import { findDirections } from '#core/statements/directions';
import { unreadableFile } from '#platform/tables';
import { isOfx, readOfx } from './readOfx.js';
import { readRows } from './readRows.js';

const LARGEST_AMOUNT = '1e12';
const MOST_PLACES_NAMED = 5;

const refuse = (entry, reason) => unreadableFile(`${entry.place}: ${reason}`);

function check(entry, currency) {
  const other = entry.currencies.find(named => named !== currency);
  if (other) throw refuse(entry, `it is in ${other}, but this was imported as a statement in ${currency}.`);
  if (!toCents(entry.size).eq(entry.size) || entry.size.gte(LARGEST_AMOUNT)) {
    throw refuse(entry, `${entry.size.toFixed()} is not dollars and cents`);
  }
}

function noteOn(what, entries) {
  const named = entries.slice(0, MOST_PLACES_NAMED).map(entry => entry.place.toLowerCase());
  const more = entries.length > named.length ? ` and ${entries.length - named.length} more` : '';
  return entries.length > 0 && `Left out ${what}: ${named.join(', ')}${more}.`;
}

function toLine(entry, { direction, conflict }) {
  if (conflict) {
    const [one, other] = conflict.map(sign => `${sign.source} says money ${sign.direction}`);
    throw refuse(entry, `${one}, but ${other}. Download the whole statement again.`);
  }
  const { date, size, narrative, type, balance, stamp } = entry;
  const amount = (direction === 'out' ? size.neg() : size).toFixed(2);
  return { date, amount, narrative, type, balance, stamp, isUnclear: direction === 'unclear' };
}

/**
 * A bank statement in `currency`, as its `lines` and `notes` on whatever else it held. A line's `amount` is below zero
 * for money out. One bad line refuses the file.
 */
export async function readStatement(content, { currency }) {
  const bytes = Buffer.from(content);
  const { entries, asides = [] } = isOfx(bytes) ? readOfx(bytes) : await readRows(bytes);
  if (entries.length === 0) throw unreadableFile('The statement has no transactions.');
  for (const entry of entries) check(entry, currency);

  const isEmpty = entry => dec(entry.size).eq(0);
  const moves = entries.filter(entry => !entry.isUnsettled && !isEmpty(entry));
  const { verdicts, gaps } = findDirections(moves);
  const notes = [
    noteOn('as not a transaction', asides),
    noteOn(
      'as not settled',
      entries.filter(entry => entry.isUnsettled),
    ),
    noteOn('for having no amount', entries.filter(isEmpty)),
    gaps > 0 &&
      `The running balance does not follow on in ${gaps === 1 ? 'one place' : `${gaps} places`}, so lines may be missing.`,
  ];
  return { lines: moves.map((entry, index) => toLine(entry, verdicts[index])), notes: notes.filter(Boolean) };
}
