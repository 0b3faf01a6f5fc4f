import { contentsOfFund } from '#core/catalogue/contents';
import { layerOf } from '#core/catalogue/layers';
import { readFunds } from './readFunds.js';

/** The funds among some symbols, as `readFunds` gives them, each with its `contents` opened up to any depth. */
export async function openFunds(ctx, { directory }, symbols) {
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
