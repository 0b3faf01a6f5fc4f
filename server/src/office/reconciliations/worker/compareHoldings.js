import { dec } from '#core/money';
import { VENUES } from '#core/reconciling/checks';
import { unreadableFile } from '#platform/tables';
import { rowsOf } from './askBooks.js';
import { limitDifferences } from './limitDifferences.js';
import { readHoldings } from './readHoldings.js';

const add = (totals, symbol, qty) => totals.set(symbol, dec(qty).plus(totals.get(symbol) ?? 0));

/** The house's own units are those that customers `surrendered`, and the fractions traded beyond what they can hold. */
async function readBooks(ask, { venue, market, until, tradedBefore, splits, surrendered }) {
  const [customers, house] = [new Map(), new Map()];
  function addToHouse([symbol, at, qty]) {
    const since = splits.filter(split => split.symbol === symbol && split.effective_at > new Date(at));
    const units = since.reduce((before, { ratio }) => before.times(ratio.to).div(ratio.from), dec(qty));
    add(house, symbol, units);
  }
  for await (const rows of rowsOf(ask, 'held', market, until, tradedBefore)) {
    for (const [symbol, qty] of rows) add(customers, symbol, qty);
  }
  for await (const rows of rowsOf(ask, 'residues', venue, new Date(0), tradedBefore)) rows.forEach(addToHouse);
  surrendered.forEach(addToHouse);
  return { customers, house };
}

function describeDifference(line, noun) {
  const isShort = dec(line.difference).lt(0);
  const own = line.house_qty === '0' ? '' : `, beside the house's ${line.house_qty}`;
  return {
    identity: `${line.symbol} ${line.difference}`,
    message: `${line.symbol}: the ${noun} holds ${line.provider_qty} and customers hold ${line.customer_qty}${own}, so the ${noun} is ${dec(line.difference).abs().toFixed()} ${isShort ? 'short' : 'over'}.`,
    detail: line,
  };
}

export async function compareHoldings(bytes, asked, ask) {
  const stated = await readHoldings(bytes, asked);
  const { customers, house } = await readBooks(ask, asked);
  const lines = [...new Set([stated, customers, house].flatMap(held => [...held.keys()]))].sort().flatMap(symbol => {
    const [theirs, ours, own] = [stated, customers, house].map(held => dec(held.get(symbol) ?? 0));
    // A venue may drop dust and worthless units, which takes nothing from customers.
    if (!stated.has(symbol) && ours.eq(0)) return [];
    return {
      symbol,
      provider_qty: theirs.toFixed(),
      customer_qty: ours.toFixed(),
      house_qty: own.toFixed(),
      difference: theirs.minus(ours).minus(own).toFixed(),
    };
  });
  if (stated.size === 0 && asked.market === 'CRYPTO' && lines.length > 0)
    throw unreadableFile('The statement lists no coins.');
  const differing = limitDifferences(lines.filter(line => !dec(line.difference).eq(0)));
  return {
    compared: lines.length,
    // The coins are few, and a fund's auditor may ask to see one that agreed.
    lines: asked.market === 'CRYPTO' ? lines : differing,
    differences: differing.map(line => describeDifference(line, VENUES[asked.venue].noun)),
  };
}
