import { dec, max } from '../money.js';
import { sourceOf } from './facts.js';
import { fundKey } from './fundDirectory.js';
import { identifiable, isOverweight, totalWeight } from './holdings.js';

// A "layer" is one fund as its list gives it: what it holds directly, and the `inner` funds that are still to be opened.

const LOST_TO_ROUNDING_PCT = 1;
const NAMES_A_FUND = /\bETF\b/i;

const listOf = ({ lists }) => lists.complete ?? lists.largest;
const dateOf = entry => listOf(entry).as_of ?? '';
const isOwned = holding => dec(holding.weight_pct).gt(0) && !['cash', 'derivative'].includes(holding.kind);

/** Parts a list into its direct holdings and its funds. A fund that Brolga does not list has no `symbol`. */
function splitList(listed, holder, directory) {
  const parts = { direct: [], inner: [] };
  if (isOverweight(listed)) return parts;
  // A filing lists options on a fund under the fund's name, a line for each.
  const isOnlyLine = holding => listed.every(other => other === holding || other.name !== holding.name);
  for (const holding of listed.filter(isOwned)) {
    const fund = directory.fundHeld(holding, holder);
    const isFund = fund || (NAMES_A_FUND.test(holding.name) && holding.kind !== 'unnamed');
    if (!isFund) parts.direct.push(holding);
    else if (isOnlyLine(holding)) {
      const { name, symbol = null } = fund ?? { name: holding.name };
      parts.inner.push({ name, symbol, key: symbol ?? fundKey(name), weight_pct: holding.weight_pct });
    }
  }
  return parts;
}

/** The fund on the same index with the best list, if this one has none, or only a part that is no newer. */
function standInFor(entry, twins, directory) {
  if (entry.lists.complete) return undefined;
  // A feeder's list may name only the very fund that it would stand in for.
  const isFeeder = twin => splitList(listOf(twin).value.slice(0, 1), twin.fund, directory).inner.length > 0;
  const [best] = twins
    .filter(twin => listOf(twin) && !isOverweight(listOf(twin).value) && !isFeeder(twin))
    .sort((a, b) => Boolean(b.lists.complete) - Boolean(a.lists.complete) || dateOf(b).localeCompare(dateOf(a)));
  return !listOf(entry) || (best?.lists.complete && dateOf(best) >= dateOf(entry)) ? best : undefined;
}

/** `entry` is `{ fund, lists }`, as are its `twins`: the other funds on its index. */
export function layerOf(entry, twins, directory) {
  const { fund } = entry;
  const standIn = standInFor(entry, twins, directory);
  // A geared fund's exposure comes from derivatives, so its holdings would mislead.
  const list = fund.leveraged ? undefined : listOf(standIn ?? entry);
  const listed = list?.value ?? [];
  const { direct, inner } = splitList(listed, (standIn ?? entry).fund, directory);
  const holdings = identifiable(direct, fund.asset_class);
  const known = totalWeight([...holdings, ...inner]);
  const cash = totalWeight(listed.filter(holding => holding.kind === 'cash'));
  const isWhole = Boolean(list && (standIn ?? entry).lists.complete);
  return {
    fund,
    twins: twins.map(twin => twin.fund),
    source: list ? { ...sourceOf(list), stand_in: standIn?.fund.symbol ?? null } : null,
    lists_funds: Boolean(entry.lists.complete) && inner.length > 0,
    direct,
    holdings,
    inner,
    is_partial: !isWhole || totalWeight(listed).minus(cash).minus(known).gt(LOST_TO_ROUNDING_PCT),
    unknown_pct: max(dec(100).minus(known).minus(max(cash, 0)), 0),
  };
}

/**
 * A fund and every fund inside it, each once, with the `share` of the outer fund that reaches it by all paths. A path
 * that leads back to a fund which it came through is dropped, and marks that layer `is_cut`.
 */
export function layersWithin(symbol, layers, opens = () => true) {
  const order = [];
  const seen = new Set();
  const innerOf = layer => (opens(layer) ? layer.inner.filter(part => layers.has(part.symbol)) : []);
  (function visit(layer) {
    if (seen.has(layer)) return;
    seen.add(layer);
    for (const part of innerOf(layer)) visit(layers.get(part.symbol));
    order.unshift(layer);
  })(layers.get(symbol));

  const waiting = new Map(order.map(({ fund }) => [fund.symbol, dec(fund.symbol === symbol ? 1 : 0)]));
  return order.map(layer => {
    const share = waiting.get(layer.fund.symbol);
    waiting.delete(layer.fund.symbol);
    const onward = innerOf(layer).filter(part => waiting.has(part.symbol));
    const whole = onward.length > 0 && max(totalWeight([...layer.direct, ...layer.inner]), 100);
    for (const part of onward)
      waiting.set(part.symbol, waiting.get(part.symbol).plus(share.times(part.weight_pct).div(whole)));
    return { ...layer, share, is_cut: onward.length < innerOf(layer).length };
  });
}

export const scaled = (parts, share) =>
  share.eq(1) ? parts : parts.map(part => ({ ...part, weight_pct: share.times(part.weight_pct) }));
