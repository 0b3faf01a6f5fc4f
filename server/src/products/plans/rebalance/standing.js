import { dec, max } from '#core/money';
import { valueHoldings } from '#core/plans/holdings';
import { sizeSales } from '#core/plans/rebalance/sales';
import { Refusal } from '#core/refusal';
import { lacksLiveRate, obstacleTo } from '../runs/allocateRun.js';
import { readCoinRules } from '../runs/coinRules.js';
import { pctOf, symbolsOf } from '../sources.js';
import { readValuation } from '../valuation.js';

/** What a rebalance's sales are sized from. Positions come first, so that any trade made during the reading shows in them. */
export async function readStanding(ctx, source, user) {
  const positions = await ctx.db.models.Position.findAll({ where: { account_id: source.account_id }, raw: true });
  const { market, holdingsOf } = await readValuation(ctx, [source]);
  const holdings = holdingsOf(source);
  return {
    positions: new Map(positions.map(position => [position.symbol, position])),
    market,
    holdings,
    removed: Object.keys(holdings).filter(symbol => !symbolsOf(source).includes(symbol)),
    coins: await readCoinRules(ctx, source.account_id, source, [user.id]),
  };
}

/** The source's legs with their sales. `alsoSold` are holdings that have left its mix. */
export function sizeLegs(ctx, source, { positions, market, holdings, coins }, { alsoSold, now }) {
  const targets = [...source.legs, ...alsoSold.map(symbol => ({ symbol, pct: 0 }))];
  const { values } = valueHoldings(holdings, 'AUD', market);
  const legs = targets.map(({ symbol, ...leg }) => ({
    symbol,
    instrument: ctx.instruments.get(symbol),
    quote: market.quotes.get(symbol),
    pct: pctOf(leg),
    qty: holdings[symbol]?.qty ?? 0,
    value: values.get(symbol) ?? dec(0),
    free: max(dec(positions.get(symbol)?.qty ?? 0).minus(positions.get(symbol)?.held_qty ?? 0), 0),
    obstacle: obstacleTo(ctx, symbol, market, now),
  }));
  if (legs.some(leg => leg.obstacle === 'quote_stale') || lacksLiveRate(ctx, { legs }, 'AUD', market))
    throw new Refusal('quote_stale', 'Prices are delayed. Try again shortly.');
  return sizeSales(legs, coins);
}

/** The sized legs that the proceeds may buy. */
export const buyersAmong = legs => legs.filter(leg => leg.excess.lt(0));

/** Weights mean little while some of a source's orders have filled and others have not. */
export function checkAtRest(source, { runs, rebalances }) {
  const isUnderWay = row => !row.finished_at && [row.plan_id, row.basket_id].includes(source.id);
  if (rebalances.some(isUnderWay)) throw new Refusal('wrong_state', 'A rebalance is already under way');
  if (runs.some(isUnderWay))
    throw new Refusal('wrong_state', 'Some of its orders are still open. Rebalance once they have ended.');
}
