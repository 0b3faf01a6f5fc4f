import { couldReplace, sameHoldingsPct } from '#core/catalogue/sameExposure';
import { dec } from '#core/money';
import { openFunds } from './openFunds.js';

const MOST_SHOWN = 5;
const MOST_LISTS_COMPARED = 8;
const LEAST_ALIKE_IN_LENGTH = 0.5;

async function withSameHoldings(ctx, snapshot, fund, candidates) {
  const lengthOf = ({ symbol }) => snapshot.completeLengths.get(symbol);
  const likeness = other => Math.min(lengthOf(fund) / lengthOf(other), lengthOf(other) / lengthOf(fund));
  const others = candidates
    .filter(other => likeness(other) >= LEAST_ALIKE_IN_LENGTH)
    .filter(other => ['asset_class', 'region', 'sector'].every(field => other[field] === fund[field]))
    .sort((a, b) => likeness(b) - likeness(a))
    .slice(0, MOST_LISTS_COMPARED);
  if (others.length === 0) return [];
  const [own, ...opened] = await openFunds(
    ctx,
    snapshot,
    [fund, ...others].map(({ symbol }) => symbol),
  );
  return opened
    .map(other => ({ ...other.fund, overlap_pct: sameHoldingsPct(own.contents, other.contents) }))
    .filter(other => other.overlap_pct);
}

/** Funds that cost less for the same hedging and the same index, market or holdings. The cheapest comes first. */
export async function cheaperFunds(ctx, snapshot, fund) {
  const isCheaper = other => couldReplace(fund, other);
  const twins = snapshot.directory.onSameIndex(fund).filter(isCheaper);
  const rivals = snapshot.directory.onSameMarket(fund).filter(isCheaper);
  const byIndex = [...twins, ...rivals];
  const listed = snapshot.funds.filter(other => snapshot.completeLengths.has(other.symbol) && !byIndex.includes(other));
  const found = Object.entries({
    index: twins,
    market: rivals,
    holdings: await withSameHoldings(ctx, snapshot, fund, listed.filter(isCheaper)),
  }).flatMap(([same, others]) => others.map(other => ({ ...other, same })));
  const byFee = (a, b) => dec(a.expense_ratio_pct).cmp(b.expense_ratio_pct);
  const isAbroad = other => other.market !== fund.market;
  // Cheap US funds must not crowd out the one that needs no other currency.
  return found
    .sort((a, b) => isAbroad(a) - isAbroad(b) || byFee(a, b))
    .slice(0, MOST_SHOWN)
    .sort(byFee);
}
