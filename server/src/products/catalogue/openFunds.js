import { LRUCache } from 'lru-cache';
import { contentsOfFund } from '#core/catalogue/contents';
import { layerOf } from '#core/catalogue/layers';
import { readFunds } from './readFunds.js';

// A fund that is opened weighs what its lists and contents hold.
const MOST_HOLDINGS_KEPT = 100_000;

const sizeOf = ({ lists, contents }) =>
  Object.values(lists).reduce((size, list) => size + (list?.value?.length ?? 0), 20 + contents.holdings.length);

/** Where a snapshot keeps the funds that were opened lately. Any change to the catalogue makes a new snapshot. */
export const createOpenedFunds = () => new LRUCache({ maxSize: MOST_HOLDINGS_KEPT, sizeCalculation: sizeOf });

async function openAfresh(ctx, directory, symbols) {
  const entries = new Map();
  async function read(wanted) {
    const unread = [...new Set(wanted)].filter(symbol => !entries.has(symbol));
    if (unread.length > 0) for (const entry of await readFunds(ctx, unread)) entries.set(entry.fund.symbol, entry);
    return wanted.flatMap(symbol => entries.get(symbol) ?? []);
  }
  const twinsOf = ({ fund }) => directory.onSameIndex(fund).map(twin => twin.symbol);

  const outer = await read(symbols);
  const layers = new Map();
  for (let level = outer; level.length > 0;) {
    await read(level.flatMap(twinsOf));
    for (const entry of level) layers.set(entry.fund.symbol, layerOf(entry, await read(twinsOf(entry)), directory));
    const inner = level.flatMap(({ fund }) => layers.get(fund.symbol).inner.map(part => part.symbol));
    level = await read([...new Set(inner)].filter(symbol => symbol && !layers.has(symbol)));
  }
  return outer.map(entry => ({ ...entry, contents: contentsOfFund(entry.fund.symbol, layers) }));
}

/** The funds among some symbols, as `readFunds` gives them, each with its `contents` opened up to any depth. Leave them unchanged. */
export async function openFunds(ctx, { directory, opened }, symbols) {
  const entries = new Map(symbols.map(symbol => [symbol, opened.get(symbol)]));
  const unopened = symbols.filter(symbol => !entries.get(symbol) && ctx.instruments.get(symbol)?.class === 'etf');
  for (const entry of await openAfresh(ctx, directory, unopened)) {
    entries.set(entry.fund.symbol, entry);
    opened.set(entry.fund.symbol, entry);
  }
  return symbols.flatMap(symbol => entries.get(symbol) ?? []);
}
