import { compareFacts, saysTheSame } from '#core/catalogue/facts';
import { needsGearingWarning } from '#core/catalogue/gearing';
import { inBatches } from './inBatches.js';

const STORE_OF_KIND = {
  listings: 'facts',
  research: 'facts',
  holdings: 'holdings',
  prices: 'prices',
  'exchange rates': 'prices',
};
const SYMBOLS_AT_ONCE = { facts: 500, holdings: 500, prices: 10 };

/** Puts an entry's newer facts into `held`, and says what that amounted to. */
function mergeInto(held, { facts }, newFields) {
  const results = Object.entries(facts).map(([field, fact]) => {
    const old = held[field];
    const isNewer = !old || compareFacts(fact, old) > 0;
    if (isNewer) {
      held[field] = fact;
      newFields.add(field);
    }
    if (!old) return 'added';
    if (saysTheSame(fact, old)) return 'unchanged';
    if (isNewer) return 'changed';
    return fact.as_of
      ? 'newer figures are already held'
      : 'it has no date, and later or dated figures are already held';
  });
  return ['changed', 'added', 'unchanged'].find(outcome => results.includes(outcome)) ?? results[0];
}

function instrumentFrom(symbol, facts, known) {
  const name = facts.name?.value ?? known.name;
  // The ASX's list of companies has a few funds in it.
  const kind = facts.class?.value ?? known?.class ?? (/\bETF$/i.test(name) ? 'etf' : 'share');
  const leveraged = needsGearingWarning({ name, class: kind }, facts);
  return { symbol, name, class: kind, sector: facts.sector?.value ?? known?.sector ?? null, leveraged };
}

/** Such rows are stored all the same, so that a listing which arrives later finds them. */
function whyNotShown(kind, instrument) {
  if (instrument?.state === 'delisted' && kind === 'listings') return 'delisted by operations';
  if (kind !== 'research' && kind !== 'holdings') return undefined;
  if (!instrument) return 'not in any listing';
  return instrument.class === 'etf' ? undefined : 'not listed as a fund';
}

function groupBySymbol(entries) {
  const groups = new Map(entries.map(({ symbol }) => [symbol, []]));
  for (const entry of entries) groups.get(entry.symbol).push(entry);
  return groups;
}

/** Merges one part of a file into the stores, field by field, and counts its rows by what became of them. */
export async function mergeEntries({ stores, instruments }, { kind, entries, skipped = [] }) {
  const storeName = STORE_OF_KIND[kind];
  const tally = { added: 0, changed: 0, unchanged: 0, skipped: [...skipped] };
  const groups = groupBySymbol(entries);

  function count({ lines = [] }, outcome) {
    if (outcome in tally) tally[outcome] += lines.length;
    else for (const line of lines) tally.skipped.push({ line, reason: outcome });
  }

  for await (const symbols of inBatches([...groups.keys()], SYMBOLS_AT_ONCE[storeName])) {
    const stored = await stores[storeName].read(symbols);
    const changes = [];
    const listed = [];
    for (const symbol of symbols) {
      const known = instruments.get(symbol);
      const facts = { ...stored.get(symbol) };
      const fields = new Set();
      for (const entry of groups.get(symbol)) {
        const outcome = mergeInto(facts, entry, fields);
        const isRelisting = kind === 'listings' && known && outcome === 'added';
        count(entry, whyNotShown(kind, known) ?? (isRelisting ? 'changed' : outcome));
      }
      if (fields.size > 0) changes.push({ symbol, facts, fields: [...fields] });
      if (kind === 'listings' || (kind === 'research' && known)) listed.push(instrumentFrom(symbol, facts, known));
    }
    if (changes.length > 0) await stores[storeName].write(changes);
    await instruments.upsert(listed);
  }
  tally.skipped.sort((a, b) => a.line - b.line);
  return tally;
}
