import { DAY_MS } from '../calendar/dates.js';
import { dec } from '../money.js';
import { costInAud } from './costInAud.js';
import { asGivenParcel, createParcelPile } from './parcelPile.js';

// A broker books a split some days after the market does.
const SAME_SPLIT_MS = 10 * DAY_MS;
const ORDER_IN_A_DAY = { split: 0, capital_return: 1, demerger: 2, in: 3, buy: 3, sell: 4, out: 4 };

const compare = (a, b) => Number(a > b) - Number(a < b);
const inOrder = (a, b) =>
  compare(a.date, b.date) || compare(a.time ?? '', b.time ?? '') || ORDER_IN_A_DAY[a.kind] - ORDER_IN_A_DAY[b.kind];
const oldestFirst = parcels => parcels.filter(parcel => parcel.qty.gt(0)).sort((a, b) => a.seq - b.seq);

/**
 * Plays one symbol's trades, each a `buy`, `sell`, transfer `in` or `out`, or `split` that adds `qty` units. `splits` are
 * the `{ date, ratio }` that Brolga knows of, and `costChanges` its `{ kind, date, costAfter }`. Gives what is still held,
 * the `last_out` to be transferred away, and `doubts`, each `{ kind, date, qty }`.
 */
export function replayTrades(trades, { splits = [], costChanges, rates, method }) {
  const pile = createParcelPile(method);
  const doubts = [];
  let lastOut = [];

  const isKnownSplit = ({ kind, date }) =>
    kind === 'split' && splits.some(split => Math.abs(Date.parse(split.date) - Date.parse(date)) <= SAME_SPLIT_MS);
  const events = [
    ...splits.map(split => ({ ...split, kind: 'split' })),
    ...costChanges,
    ...trades.filter(trade => !isKnownSplit(trade)),
  ].sort(inOrder);

  for (const [seq, event] of events.entries()) {
    const { kind, date, qty } = event;
    const held = pile.held();
    if (kind === 'buy') pile.add({ seq, date, acquired_on: date, qty, ...costInAud(event, rates) });
    else if (kind === 'in') pile.add({ seq, date, acquired_on: null, qty, cost_aud: null, doubt: 'moved_in' });
    else if (event.costAfter) {
      pile.changeCosts(event.costAfter);
      if (held.gt(0)) doubts.push({ kind, date, qty: held });
    } else if (kind === 'split') {
      const ratio = event.ratio ?? { from: held, to: held.plus(qty) };
      if (held.gt(0) && dec(ratio.to).gt(0)) {
        pile.split(ratio);
        doubts.push({ kind: 'split', date, qty: pile.held() });
      } else if (!event.ratio) doubts.push({ kind: 'short', date, qty: dec(qty).abs() });
    } else {
      if (held.lt(qty)) doubts.push({ kind: 'short', date, qty: dec(qty).minus(held) });
      const taken = pile.take(qty);
      if (kind === 'out') lastOut = taken;
    }
  }

  const parcels = oldestFirst(pile.parcels());
  for (const { doubt, date, qty } of oldestFirst([...lastOut, ...parcels]))
    if (doubt) doubts.push({ kind: doubt, date, qty });
  return {
    qty: pile.held().toFixed(),
    parcels: parcels.map(asGivenParcel),
    last_out: oldestFirst(lastOut).map(asGivenParcel),
    doubts,
  };
}
