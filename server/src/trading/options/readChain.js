import { formatDate } from '#core/calendar/dates';
import { ratesAt } from '#core/fees/rates';
import { isOptionUnderlying } from '#core/instruments/symbols';
import { impliedVolatility } from '#core/options/volatility';
import { found, Refusal } from '#core/refusal';

// The feed is asked only for the contracts nearest the money. The app subscribes to others as they scroll into view.
const MOST_QUOTED = 120;

function nearestTheMoney(contracts, spot) {
  const distanceOf = contract => Math.abs(contract.strike - spot);
  return contracts.toSorted((a, b) => distanceOf(a) - distanceOf(b)).slice(0, MOST_QUOTED);
}

/** One expiry's contracts with their figures: by default the nearest expiry's. */
export async function readChain(ctx, listings, symbol, askedExpiry) {
  if (!isOptionUnderlying(found(ctx.instruments.get(symbol), symbol))) {
    throw new Refusal('invalid_request', 'Options are listed only on US shares and ETFs');
  }
  const spot = (await ctx.prices.quote(symbol))?.last ?? null;
  const isUpToDate = await listings.refresh(symbol, spot);

  const listed = (await listings.contractsOf(symbol)).filter(contract => contract.state === 'active');
  if (listed.length === 0 && !isUpToDate) {
    throw new Refusal('quote_stale', 'The options price feed is not answering. Try again shortly.');
  }
  const expiries = [...new Set(listed.map(contract => contract.expiry))];
  const expiry = askedExpiry ?? expiries[0] ?? null;
  if (askedExpiry && !expiries.includes(askedExpiry)) {
    throw new Refusal('invalid_request', `No ${symbol} options are trading that expire on ${formatDate(expiry)}`, {
      field: 'expiry',
      expiries,
    });
  }

  const contracts = listed.filter(contract => contract.expiry === expiry);
  const quotes = await ctx.prices.quotes(nearestTheMoney(contracts, spot).map(contract => contract.symbol));
  const now = ctx.clock.now();
  const facts = { spot, now, calendar: ctx.controls.calendar(), rates: ratesAt(ctx.controls.fees(), now) };

  function withFigures(contract) {
    const quote = quotes.get(contract.symbol);
    const { bid = null, ask = null, last = null, volume = null, open_interest = null } = quote ?? {};
    const implied_volatility = impliedVolatility(contract, { ...facts, quote });
    return { ...contract, bid, ask, last, volume, open_interest, implied_volatility };
  }
  return { underlying: symbol, underlying_price: spot, expiry, expiries, items: contracts.map(withFigures) };
}
