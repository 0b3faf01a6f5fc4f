import { ratesAt } from '#core/fees/rates';
import { marketOf } from '#core/instruments/symbols';
import { convert } from '#core/money';
import { allocate } from '#core/plans/allocate';
import { valueHoldings } from '#core/plans/holdings';
import { marketsOf } from '#core/plans/terms';
import { Refusal } from '#core/refusal';
import { carries, pctOf } from '../sources.js';

/** The regular hours that are open at `now`, or else the next. */
export const regularHours = (ctx, market, now) => ctx.controls.calendar().sessionFor({ market }, now);

/** Why a leg cannot be bought right now, or null. */
export function obstacleTo(ctx, symbol, { quotes }, now) {
  const instrument = ctx.instruments.get(symbol);
  if (instrument.state === 'delisted') return 'not_tradable';
  if (ctx.controls.haltOf(instrument)) return 'halted';
  const isStale = !ctx.prices.isLive(symbol) && regularHours(ctx, instrument.market, now).isOpen;
  return isStale || !quotes.has(symbol) ? 'quote_stale' : null;
}

const lacksRate = ({ legs }, currency, fxRate) =>
  !fxRate && (currency === 'USD' || marketsOf(legs).some(market => market !== 'ASX'));

/** Nobody is there to approve an old rate for a run that starts by itself. */
export const lacksLiveRate = (ctx, source, currency, { fxRate }) =>
  lacksRate(source, currency, ctx.prices.isFeedSilent('FX') ? null : fxRate);

export function checkHasRate(source, currency, fxRate) {
  if (lacksRate(source, currency, fxRate)) {
    throw new Refusal('quote_stale', 'The exchange rate is not available right now. Try again shortly.');
  }
}

export const coinObstacle = (symbol, coins) =>
  marketOf(symbol) === 'CRYPTO' && !coins.isWarningAccepted ? 'disclosure_required' : null;

/** Gathers what the allocator needs to know about a source. Gives its legs, and what it was worth before them. */
export function allocateRun(ctx, source, { amount, currency, cash }, { now, market, holdingsOf, coins, placeOrder }) {
  checkHasRate(source, currency, market.fxRate);
  const { values, ...before } = valueHoldings(holdingsOf(source), currency, market);
  const legs = source.legs.map(leg => ({
    instrument: ctx.instruments.get(leg.symbol),
    pct: pctOf(leg),
    quote: market.quotes.get(leg.symbol),
    carry: source.carry?.[leg.symbol] ?? 0,
    value: values.get(leg.symbol) ?? 0,
    obstacle: obstacleTo(ctx, leg.symbol, market, now) ?? coinObstacle(leg.symbol, coins),
  }));
  const coinRoom = coins?.roomAud && convert(coins.roomAud, 'AUD', currency, market.fxRate);
  const facts = { rates: ratesAt(ctx.controls.fees(), now), fxRate: market.fxRate, placeOrder };
  return {
    before,
    legs: allocate(
      { amount, currency, cash, carries: carries(source), keepToTargets: source.keep_to_targets, coinRoom, legs },
      facts,
    ),
  };
}
