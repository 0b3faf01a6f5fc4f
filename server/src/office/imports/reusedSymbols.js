import { companyKey } from '#core/catalogue/holdings';
import { ENDING_KINDS } from '#core/corporateActions/outcomes';
import { tickerOf } from '#core/instruments/symbols';
import { Refusal } from '#core/refusal';

// Exchanges give the ticker of a delisted instrument to another. No figure of one may reach the other.

async function delistingDates({ db }, symbols) {
  const actions = await db.models.CorporateAction.findAll({
    where: { kind: ['delisting', 'symbol_change', ...ENDING_KINDS], symbol: symbols },
    order: ['seq'],
    raw: true,
  });
  const ends = actions.filter(action => action.applied_at && !action.terms.is_retirement);
  return new Map(ends.map(({ symbol, date }) => [symbol, date]));
}

async function everHeld({ db }, symbols) {
  const rows = await db.models.Position.count({ where: { symbol: symbols }, group: ['symbol'] });
  return new Set(rows.map(({ symbol }) => symbol));
}

const hasOtherName = ({ facts }, known) => companyKey(facts.name.value) !== companyKey(known.name);
const hasOtherClass = ({ facts }, known) => Boolean(facts.class) && facts.class.value !== known.class;
const isHistory = kind => ['prices', 'dividends', 'tax components'].includes(kind);
const dateOf = (kind, { facts }) =>
  isHistory(kind) ? Object.keys(facts)[0].slice(0, 10) : Object.values(facts)[0].as_of;

/** From when a listing's row is of another instrument than the one delisted on `endedOn`, or undefined if it is not. */
function reusedFrom(entry, known, heldFacts, endedOn) {
  const date = entry.facts.name.as_of ?? '';
  if (!endedOn || date < (known.reused_on ?? '')) return undefined;
  if (date >= endedOn) return endedOn;
  // Until its last day a company may take a new name, but it does not become a fund.
  return hasOtherClass(entry, known) && date >= (heldFacts?.name?.as_of ?? '') ? date || endedOn : undefined;
}

/**
 * Skips the rows of a file that are about another instrument than the one which has their symbol. A listing's entry
 * that takes a delisted symbol over gains `reused_on`.
 */
export async function screenParts(ctx, { instruments, stores }, parts) {
  const knownAs = ({ symbol }) => instruments.get(symbol);
  const symbolsOf = entries => [...new Set(entries.map(({ symbol }) => symbol))];
  const isDelisted = entry => knownAs(entry)?.state === 'delisted';
  const isRenamed = entry =>
    knownAs(entry) && entry.facts.name.value !== knownAs(entry).name && hasOtherName(entry, knownAs(entry));

  const renamed = new Set(parts[0].kind === 'listings' ? parts[0].entries.filter(isRenamed) : []);
  const ended = await delistingDates(ctx, symbolsOf(parts.flatMap(({ entries }) => entries.filter(isDelisted))));
  const held = await everHeld(ctx, symbolsOf([...renamed]));
  const stored = await stores.facts.read(symbolsOf([...renamed].filter(isDelisted)));
  const reused = new Map();
  for (const entry of renamed) {
    entry.reused_on = reusedFrom(entry, knownAs(entry), stored.get(entry.symbol), ended.get(entry.symbol));
    if (entry.reused_on) reused.set(entry.symbol, entry.reused_on);
  }

  function objectionTo(kind, entry) {
    const { symbol } = entry;
    const known = knownAs(entry);
    const date = dateOf(kind, entry);
    const start = reused.get(symbol) ?? known?.reused_on;
    if (date && date < start) return `${symbol} was another instrument before ${start}`;
    if (!known || reused.has(symbol)) return undefined;
    if (isDelisted(entry)) {
      if (isHistory(kind) && date <= ended.get(symbol)) return undefined;
      if (!renamed.has(entry) || !ended.has(symbol)) return 'delisted by operations';
      return `${symbol} is the delisted ${known.name}. Only a row dated from ${ended.get(symbol)} can list another instrument in its place`;
    }
    if (!renamed.has(entry) || !held.has(symbol) || !hasOtherClass(entry, known)) return undefined;
    return `customers have held ${symbol} as ${known.name}. If another instrument has its ticker, delist it first`;
  }

  return parts.map(part => {
    const entries = [];
    const skipped = [...part.skipped];
    for (const entry of part.entries) {
      const reason = objectionTo(part.kind, entry);
      if (reason) for (const line of entry.lines) skipped.push({ line, reason });
      else entries.push(renamed.has(entry) ? { ...entry, is_held: held.has(entry.symbol) } : entry);
    }
    return { ...part, entries, skipped };
  });
}

/** ABC.OLD.AX, or ABC.OLD2.AX if the ticker has been reused before. */
function retiredSymbol(instruments, symbol, times = 1) {
  const retired = symbol.replace(tickerOf(symbol), ticker => `${ticker}.OLD${times > 1 ? times : ''}`);
  return instruments.get(retired) ? retiredSymbol(instruments, symbol, times + 1) : retired;
}

/** Moves each delisted instrument whose symbol a listing takes over, and gives a note for the report on each. */
export async function freeReusedSymbols(ctx, { entries }, { dry_run }) {
  const notes = [];
  for (const symbol of new Set(entries.filter(entry => entry.reused_on).map(entry => entry.symbol))) {
    const { name } = ctx.instruments.get(symbol);
    const retired = retiredSymbol(ctx.instruments, symbol);
    if (!dry_run && !(await ctx.corporateActions.retire(symbol, retired))) {
      throw new Refusal(
        'symbol_in_use',
        `${name} is still being moved from ${symbol} to ${retired}. Try again shortly.`,
      );
    }
    notes.push(`${symbol} has been reused. The delisted ${name} becomes ${retired}, with its holdings and history.`);
  }
  return notes;
}
