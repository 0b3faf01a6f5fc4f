import { z } from 'zod';
import { HOUR_MS, instantAt, MINUTE_MS, SYDNEY } from '#core/calendar/dates';
import { parseOptionSymbol } from '#core/instruments/optionSymbol';
import { FX_SYMBOL } from '#core/instruments/symbols';
import { dec, midOf, PRICE_PLACES, QTY_PLACES, roundTo } from '#core/money';
import { found, Refusal } from '#core/refusal';
import { positiveDecimal } from '../../server/src/platform/http/schemas.js';
import { decimalFromZero } from './schemas.js';

const LATEST = new Date('2100-01-01T00:00:00Z');
const price = positiveDecimal(PRICE_PLACES);

const clockRequest = z.union(
  [
    z.object({ now: z.iso.datetime({ offset: true }) }),
    z.object({ next_open: z.enum(['US', 'ASX']) }),
    z.object({ sydney_time: z.iso.datetime({ local: true }) }),
    z.object({ hours: z.number().positive().max(100_000) }),
  ],
  { error: 'Give now, such as "2027-03-02T15:00:00Z", or next_open, "US" or "ASX"' },
);

const quoteRequest = z.object({
  bid: decimalFromZero(PRICE_PLACES).optional(),
  ask: price.optional(),
  last: price.optional(),
  size: decimalFromZero(QTY_PLACES, 20).nullish(),
});

const faultsRequest = z.object({
  broker: z.enum(['reject', 'down']).nullable().optional(),
  feed: z.enum(['down']).nullable().optional(),
});

export function nextOpen(calendar, market, now) {
  const share = { market, class: 'share' };
  const session = calendar.sessionFor(share, now);
  return (session.isOpen ? calendar.sessionFor(share, session.closesAt) : session).opensAt;
}

function timeAsked({ now: instant, sydney_time, hours, next_open }, now, calendar) {
  if (next_open) return nextOpen(calendar, next_open, now);
  if (sydney_time) return instantAt(...sydney_time.split('T'), SYDNEY);
  return new Date(instant ?? now.getTime() + hours * HOUR_MS);
}

function completeQuote({ bid, ask, last, size }) {
  const touch = { bid: bid ?? ask ?? last, ask: ask ?? bid ?? last };
  if (!touch.bid) throw new Refusal('invalid_request', 'Give a bid and an ask, or a last price');
  if (dec(touch.bid).gt(touch.ask)) throw new Refusal('invalid_request', 'The bid cannot be above the ask');
  return { ...touch, last: last ?? roundTo(midOf(touch), PRICE_PLACES).toFixed(), size: size ?? undefined };
}

/** The controls for time, quotes, halts and faults. */
export function addMarketControls({ ctx, clock, exchange, control, jumpTo }) {
  async function listedSymbol(params) {
    const symbol = params.symbol.trim().toUpperCase();
    if (symbol === FX_SYMBOL || ctx.instruments.get(symbol)) return symbol;
    const contract = parseOptionSymbol(symbol);
    found(contract && ctx.instruments.get(contract.underlying), 'Instrument');
    await ctx.instruments.upsert([contract]);
    return symbol;
  }

  /** The step from a simulated price to a first pin is no market move, yet its size could pass for a split's. */
  async function forgetSimulatedTicks(symbol) {
    await ctx.jobs.step('save_ticks');
    await ctx.db.models.TickCandle.destroy({ where: { symbol } });
  }

  control({ method: 'get', path: '/clock' }, () => ({ now: clock.now() }));

  control({ method: 'put', path: '/clock', body: clockRequest }, async ({ body }) => {
    const now = clock.now();
    const wanted = timeAsked(body, now, ctx.controls.calendar());
    // The clock runs on, so asking again for the time that was just set is not a step back.
    if (now - wanted > MINUTE_MS) {
      throw new Refusal('invalid_request', `The clock only moves forward, and it is already ${now.toISOString()}`);
    }
    if (wanted >= LATEST) throw new Refusal('invalid_request', 'Choose a time before the year 2100');
    await jumpTo(wanted);
    return { now: clock.now() };
  });

  control({ method: 'put', path: '/quotes/:symbol', body: quoteRequest }, async ({ params, body }) => {
    const quote = completeQuote(body);
    const symbol = await listedSymbol(params);
    if (quote.bid === '0' && !parseOptionSymbol(symbol))
      throw new Refusal('invalid_request', 'Only an option can have no bid');
    if (symbol !== FX_SYMBOL && !exchange.pins.get(symbol)) await forgetSimulatedTicks(symbol);
    exchange.pin(symbol, quote);
    if (exchange.faults.feed !== 'down') await ctx.prices.quote(symbol);
    return { symbol, ...quote, size: quote.size ?? null };
  });

  control({ method: 'delete', path: '/quotes/:symbol' }, async ({ params }) =>
    exchange.pin(await listedSymbol(params)),
  );

  control(
    { method: 'put', path: '/halts/:symbol', body: z.object({ halted: z.boolean().default(true) }) },
    async ({ params, body }) => {
      const symbol = await listedSymbol(params);
      exchange.setHalt(symbol, body.halted);
      if (exchange.faults.feed !== 'down') await ctx.prices.quote(symbol);
      return { symbol, ...body };
    },
  );

  control({ method: 'put', path: '/faults', body: faultsRequest }, ({ body }) => {
    exchange.setFaults(body);
    return exchange.faults;
  });
}
