import { DAY_MS, HOUR_MS } from '#core/calendar/dates';
import { rescalePrice, unitsOf } from '#core/market/splitPrices';
import { cutOffOf, isDated } from './dates.js';

const LOOK_BACK_MS = 7 * DAY_MS;

const hoursBefore = (ctx, symbol, instant, until = instant) =>
  ctx.prices.heardHours(symbol, new Date(instant - LOOK_BACK_MS), until);

async function readDated(ctx, action, quote) {
  const { symbol, terms } = action;
  const cutOff = cutOffOf(ctx, action);
  const lastHour = (await hoursBefore(ctx, symbol, new Date(cutOff - 1))).at(-1);
  const priceThen = lastHour && rescalePrice(lastHour.close, terms.ratio);
  const units =
    [terms.price, priceThen].map(price => price && unitsOf(quote.last, price, terms.ratio)).find(Boolean) ??
    (new Date(quote.ts) >= new Date(terms.trades_from) ? 'new' : 'old');
  if (units === 'old') return {};
  const { opensAt } = ctx.controls.calendar().sessionFor(ctx.instruments.get(symbol), cutOff);
  const repricedAt = new Date(Math.min(Math.max(opensAt, cutOff), new Date(quote.ts)));
  return { newPricesFrom: cutOff, repricedAt, priceThen };
}

/** Hours from around an earlier split may hold prices in the units from before that one. */
async function hoursSinceLastSplit(ctx, symbol, dueAt, now) {
  const appliedAt = await ctx.db.models.PriceSplit.max('applied_at', { where: { symbol } });
  return (await hoursBefore(ctx, symbol, dueAt, now)).filter(hour => !appliedAt || hour.ts > appliedAt);
}

async function readUndated(ctx, { symbol, due_at: dueAt, terms: { price, ratio } }, quote) {
  const now = ctx.clock.now();
  const isOld = heard => unitsOf(heard, quote.last, ratio) === 'old';
  const hours = await hoursSinceLastSplit(ctx, symbol, dueAt, now);
  const lastOldHour = hours.findLast(({ open, high, low, close }) => [open, high, low, close].some(isOld));
  const units = (price && unitsOf(quote.last, price, ratio)) ?? (lastOldHour ? 'new' : 'old');
  if (units === 'old') return {};
  const newPricesFrom = lastOldHour
    ? lastOldHour.ts.getTime() + (isOld(lastOldHour.close) ? HOUR_MS : 0)
    : now - LOOK_BACK_MS;
  return { newPricesFrom: new Date(newPricesFrom), repricedAt: now };
}

/**
 * How prices stand to a split, or null without any.
 *
 *   last           the last price, in new units
 *   priceThen      the last price when the split took effect, in new units
 *   newPricesFrom  the instant from which the feed's prices are in new units, if they are yet
 *   repricedAt     the instant from which customers' own orders and alerts are
 */
export async function priceSplit(ctx, action) {
  const { price, ratio } = action.terms;
  const quote = await ctx.prices.quote(action.symbol);
  if (!quote) return price ? { last: price, priceThen: price } : null;
  const read = await (isDated(action) ? readDated : readUndated)(ctx, action, quote);
  const last = read.repricedAt ? quote.last : rescalePrice(quote.last, ratio);
  return { ...read, last, priceThen: read.priceThen ?? last };
}
