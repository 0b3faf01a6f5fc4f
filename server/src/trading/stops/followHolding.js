import { kindInWords } from '#core/corporateActions/outcomes';
import { formatQty } from '#core/format';
import { dec } from '#core/money';
import { predatesSplit, rescaleStop } from '#core/stops/split';
import { actOnEach, BookedStop } from './bookedStop.js';
import { headsHolding, rescaleTrails } from './sql.js';

// What becomes of stops when something else changes the units that they have set aside.

const newestFirst = (a, b) => b.created_at - a.created_at || b.seq - a.seq;

export const stopsHolding = (ctx, book, values) =>
  book
    .find('stops', { account_id: book.accountId, ...values })
    .filter(row => dec(row.held).gt(0))
    .sort(newestFirst)
    .map(row => new BookedStop(ctx, book, row));

/** Cuts stops down, the newest first, to the units that are left. `cause` opens a sentence. */
export function trimStops(ctx, book, symbol, cause) {
  for (const stop of stopsHolding(ctx, book, { symbol })) {
    const left = book.freeUnits(symbol).plus(stop.row.held);
    if (left.gte(stop.row.held)) return;
    if (left.lte(0)) {
      stop.cancelAndTell(`${cause} left no units for it to sell.`);
    } else {
      const message = `${cause} left fewer units, so it covers ${formatQty(left)} ${symbol}.`;
      stop.write({ held: left.toFixed(), ...(stop.isArmed && { qty: left.toFixed() }) });
      stop.record('reduced', message);
      stop.notify('stop_reduced', 'Stop reduced', message);
    }
  }
}

/** `split` is as `predatesSplit` takes it. */
export function rescaleStops(ctx, book, symbol, split) {
  const cause = `The ${split.ratio.to} for ${split.ratio.from} split`;
  for (const stop of stopsHolding(ctx, book, { symbol }).filter(({ row }) => predatesSplit(row, split))) {
    const rescaled = rescaleStop(stop.row, split.ratio, stop.instrument);
    if (dec(rescaled.held).eq(0)) {
      stop.cancelAndTell(`${cause} left it less than one unit to sell.`);
    } else {
      stop.write({ ...rescaled, armed_at: book.now });
      stop.record('split', `${cause} rescaled its prices, and it covers ${formatQty(rescaled.held)} ${symbol}.`);
    }
  }
}

/** The symbol is halted by then, so no stop is set or fired meanwhile. */
export async function cancelForAction(ctx, { kind, symbol }) {
  if (kind === 'split') return;
  const reason = `${symbol} had a ${kindInWords(kind)}, which ends its stops. Set a new one if you still want it.`;
  const heads = await headsHolding(ctx.db, symbol);
  await actOnEach(ctx, heads, stop => dec(stop.row.held).gt(0) && stop.cancelAndTell(reason));
  if (heads.length > 0 && (await headsHolding(ctx.db, symbol)).length > 0)
    throw new Error(`Stops still have units of ${symbol} set aside`);
}

export async function followSplit(ctx, action) {
  if (action.kind !== 'split') return;
  await rescaleTrails(ctx.db, action, { now: ctx.clock.now(), last: ctx.prices.latest(action.symbol)?.last ?? null });
  ctx.bus.publish('stops_moved', action.symbol);
}
