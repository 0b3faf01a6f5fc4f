import { COMPANY_FIGURES, compareFacts, saysTheSame } from '#core/catalogue/facts';
import { needsGearingWarning } from '#core/catalogue/gearing';
import { inBatches } from '#platform/runtime';
import { groupBy } from '#core/groupBy';
import { TERM_NAMES } from './kinds/tradingTerms.js';

const STORE_OF_KIND = {
  listings: 'facts',
  research: 'facts',
  'trading terms': 'facts',
  holdings: 'holdings',
  prices: 'prices',
  'exchange rates': 'prices',
  dividends: 'dividends',
  'tax components': 'components',
  CPI: 'cpi',
};
const SYMBOLS_AT_ONCE = { facts: 500, holdings: 500, prices: 10, dividends: 100, components: 100, cpi: 1 };
const UNLISTED = 'not in any listing';
const SHOWN_FOR_SHARES = [...COMPANY_FIGURES, 'domicile'];
const NEWLY_LISTED = { state: 'active', sample: false, popularity: 0 };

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
  const latest = field => facts[field]?.value ?? known?.[field] ?? null;
  return { symbol, name, class: kind, sector: latest('sector'), domicile: latest('domicile'), leveraged };
}

const valuesOf = (facts, names) => Object.fromEntries(names.map(name => [name, facts[name]?.value ?? null]));

/** Such rows are stored all the same, so that a listing which arrives later finds them. */
function whyNotShown(kind, instrument, { facts }) {
  if (['listings', 'exchange rates', 'CPI'].includes(kind)) return undefined;
  if (!instrument) return UNLISTED;
  if (instrument.class === 'share' && SHOWN_FOR_SHARES.some(field => field in facts)) return undefined;
  return ['prices', 'dividends', 'trading terms'].includes(kind) || instrument.class === 'etf'
    ? undefined
    : 'not listed as a fund';
}

/** Merges one part of a file into the stores, field by field, and counts its rows by what became of them. */
export async function mergeEntries({ stores, instruments }, { kind, entries, skipped = [], notes = [] }) {
  const storeName = STORE_OF_KIND[kind];
  const tally = { added: 0, changed: 0, unchanged: 0, skipped: [...skipped], notes: [...notes] };
  const groups = groupBy(entries, ({ symbol }) => symbol);

  function count({ lines = [] }, outcome) {
    if (outcome in tally) tally[outcome] += lines.length;
    else for (const line of lines) tally.skipped.push({ line, reason: outcome });
  }

  function mergeSymbol(symbol, storedFacts) {
    const group = groups.get(symbol);
    // An instrument that takes over a symbol starts with nothing of the last one's.
    const reused_on = group.find(entry => entry.reused_on)?.reused_on;
    const known = reused_on ? undefined : instruments.get(symbol);
    const facts = reused_on ? {} : { ...storedFacts };
    const fields = new Set();
    for (const entry of group) {
      const outcome = mergeInto(facts, entry, fields);
      const isRelisting = kind === 'listings' && known && outcome === 'added';
      count(entry, whyNotShown(kind, known, entry) ?? (isRelisting ? 'changed' : outcome));
    }
    const change = { symbol, facts, fields: [...fields] };
    if (kind === 'trading terms' && known) {
      // Only those that this file gives: the venue's own list may have changed the others since.
      const given = group.flatMap(entry => Object.keys(entry.facts));
      return { ...change, instrument: { symbol, ...valuesOf(facts, given) } };
    }
    if (kind !== 'listings' && !(kind === 'research' && known)) return change;

    const instrument = {
      ...(!known && { ...NEWLY_LISTED, ...valuesOf(facts, TERM_NAMES), reused_on }),
      ...instrumentFrom(symbol, facts, known),
    };
    if (known && instrument.name !== known.name && group.some(entry => entry.is_held)) {
      tally.notes.push(`${symbol}, which customers have held, is renamed from ${known.name} to ${instrument.name}.`);
    }
    return { ...change, instrument };
  }

  for await (const symbols of inBatches([...groups.keys()], SYMBOLS_AT_ONCE[storeName])) {
    const stored = await stores[storeName].read(symbols);
    const merged = symbols.map(symbol => mergeSymbol(symbol, stored.get(symbol)));
    const changes = merged.filter(({ fields }) => fields.length > 0);
    if (changes.length > 0) await stores[storeName].write(changes);
    await instruments.upsert(merged.flatMap(({ instrument }) => instrument ?? []));
  }
  if (tally.skipped.some(({ reason }) => reason === UNLISTED)) {
    tally.notes.push('Rows that are not in any listing stay out of sight until a listing names their symbol.');
  }
  tally.skipped.sort((a, b) => a.line - b.line);
  return tally;
}
