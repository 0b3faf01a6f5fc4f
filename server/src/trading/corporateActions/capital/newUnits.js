import { DAY_MS, HOUR_MS } from '#core/calendar/dates';
import { marketOf, tickerOf } from '#core/instruments/symbols';
import { rescalePrice } from '#core/market/splitPrices';
import { dec, percentOf } from '#core/money';
import { Refusal } from '#core/refusal';

const LOOK_BACK_MS = 7 * DAY_MS;

/** The instrument whose units an action gives. One that is not listed yet goes by its ticker until a listing is imported. */
export function instrumentGiven({ instruments }, { terms: { into } }) {
  const market = marketOf(into);
  const itsClass = market === 'CRYPTO' ? 'crypto' : 'share';
  return instruments.get(into) ?? { symbol: into, market, class: itsClass, name: tickerOf(into) };
}

/** The last price in the week before an instant. Without one, today's serves only if the instant is as recent. */
async function priceAt({ prices, instruments, clock }, symbol, instant) {
  if (!instruments.get(symbol)) return undefined;
  const quote = await prices.quote(symbol);
  if (clock.now() - instant < HOUR_MS) return quote?.last;
  const heard = (await prices.heardHours(symbol, new Date(instant - LOOK_BACK_MS), instant)).at(-1);
  return heard?.close ?? (clock.now() - instant < LOOK_BACK_MS ? quote?.last : undefined);
}

async function impliedByOldUnits(ctx, { symbol, due_at: dueAt, terms: { ratio, cost_pct: pct = 100, amount = 0 } }) {
  const old = await priceAt(ctx, symbol, dueAt);
  return old && rescalePrice(percentOf(old, pct).minus(amount), ratio);
}

/** What a new unit is worth as it is given: the operator's figure, the market's, or what the old units' price implies. */
export async function valueOfNewUnit(ctx, action) {
  const { kind, terms } = action;
  if (!terms.into || terms.price || terms.is_free) return terms.price;
  const quoted = await priceAt(ctx, terms.into, action.due_at);
  const price = quoted ?? (kind === 'airdrop' ? undefined : await impliedByOldUnits(ctx, action));
  if (price && dec(price).gt(0)) return dec(price).toFixed();
  const message = `There is no price for ${terms.into} on ${action.date}, so give what one unit was worth (--price).`;
  throw new Refusal('invalid_request', message);
}
