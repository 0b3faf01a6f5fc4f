import { groupBy } from '../groupBy.js';

const termsOf = ({ date, symbol, kind, qty, price }) => `${date} ${symbol} ${kind} ${qty} ${Number(price).toFixed(2)}`;

/** Of trades on the same terms, those that earlier files had. A reference or a time tells them apart, if all have one. */
function repeatsOf(earlier, trades) {
  const both = [...earlier, ...trades];
  const mark = ['reference', 'time'].find(field => both.every(trade => trade[field]));
  const unmatched = groupBy(earlier, trade => trade[mark]);
  return trades.filter(trade => unmatched.get(trade[mark])?.pop());
}

/** Joins each file's trades. One that several files have counts once, but twins within a file both count. */
export function mergeFiles(files) {
  const kept = new Map();
  const repeats = new Set();
  for (const trades of files) {
    for (const [terms, alike] of groupBy(trades, termsOf)) {
      const earlier = kept.get(terms) ?? [];
      for (const trade of repeatsOf(earlier, alike)) repeats.add(trade);
      kept.set(terms, earlier.concat(alike.filter(trade => !repeats.has(trade))));
    }
  }
  return { trades: files.flat().filter(trade => !repeats.has(trade)), repeats };
}

/** Leaves out each row that `reverses` another, and that other. `strays` are reversals of a trade that is not there. */
export function withoutReversed(trades) {
  const reversals = trades.filter(trade => trade.reverses);
  const reversed = new Set(reversals.map(trade => `${trade.symbol} ${trade.reverses}`));
  const isReversed = trade => reversed.has(`${trade.symbol} ${trade.reference}`);
  const found = new Set(trades.filter(isReversed).map(trade => trade.reference));
  return {
    trades: trades.filter(trade => !trade.reverses && !isReversed(trade)),
    strays: new Set(reversals.filter(trade => !found.has(trade.reverses))),
  };
}
