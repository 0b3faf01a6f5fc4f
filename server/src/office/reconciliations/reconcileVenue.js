import { Op } from 'sequelize';
import { MARKET_ZONES } from '#core/calendar/calendar';
import { addDays, dateIn } from '#core/calendar/dates';
import { isCoin } from '#core/crypto/strategyLimit';
import { symbolAfter } from '#core/instruments/renames';
import { marketOf } from '#core/instruments/symbols';
import { dec } from '#core/money';
import { VENUES } from '#core/reconciling/checks';
import { tradedBefore } from '#core/reconciling/days';
import { Refusal } from '#core/refusal';
import { linkConfigsIn } from '#platform/links';
import { withCauses } from './holdingCauses.js';
import { orderQuestions } from './orderQuestions.js';
import { recordCheck } from './recordCheck.js';

const notYet = message => new Refusal('invalid_request', message);

async function renamesSince({ db }, instant) {
  const where = { kind: 'symbol_change', applied_at: { [Op.gte]: instant }, reversed_at: null };
  const actions = await db.models.CorporateAction.findAll({ where, order: ['applied_at', 'seq'], raw: true });
  return actions.map(({ symbol, terms, applied_at: at }) => ({ symbol, became: terms.new_symbol, at }));
}

/** What it takes to read the symbols that a venue wrote at `instant`. */
async function namingAt(ctx, venue, instant) {
  const { market } = VENUES[venue];
  const { aliases = [] } = linkConfigsIn(ctx.settings).find(({ name }) => name === venue) ?? {};
  const coins = market === 'CRYPTO' ? ctx.instruments.all().filter(isCoin) : [];
  const names = [...coins.map(coin => [coin.name, coin.symbol]), ...aliases.map(([ours, theirs]) => [theirs, ours])];
  return { venue, market, names, renames: await renamesSince(ctx, instant) };
}

async function splitsBefore(ctx, instant) {
  const renames = await renamesSince(ctx, new Date(0));
  const splits = await ctx.db.models.PriceSplit.findAll({ where: { effective_at: { [Op.lt]: instant } }, raw: true });
  const symbolNow = split =>
    symbolAfter(
      renames.filter(({ at }) => at >= split.applied_at),
      split.symbol,
    );
  return splits.map(split => ({ ...split, symbol: symbolNow(split) }));
}

async function surrenderedBefore({ db }, market, instant) {
  const all = await db.models.Movement.findAll({ where: { cause: 'surrender', at: { [Op.lt]: instant } }, raw: true });
  return all
    .filter(({ symbol }) => marketOf(symbol) === market)
    .map(({ symbol, at, qty }) => [symbol, at, dec(qty).neg().toFixed()]);
}

/** A statement is struck at a time, at the end of a date, or now. Today's is struck now. */
function whenStruck(ctx, market, given) {
  const now = ctx.clock.now();
  const dateOf = instant => dateIn(new Date(instant - 1), MARKET_ZONES[market]);
  const isDate = given && !given.includes('T');
  const instant = given && !isDate ? new Date(given) : now;
  if (instant > now || (isDate && given > dateOf(now))) {
    throw notYet("That time has not come yet. Give the statement's own time, or none for now.");
  }
  if (!isDate) return { date: dateOf(instant), until: instant };
  return { date: given, until: new Date(Math.min(now, tradedBefore(ctx.controls.calendar(), market, given))) };
}

/** Compares what a venue says it holds with what customers and the house held when its statement was struck. */
export async function reconcileHoldings(ctx, { bytes, ...source }, { venue, date: given, basis }) {
  const { market, noun } = VENUES[venue];
  const { date, until } = whenStruck(ctx, market, given);
  const settledBefore = tradedBefore(ctx.controls.calendar(), market, date, basis);
  const asked = {
    ...(await namingAt(ctx, venue, until)),
    basis,
    until,
    tradedBefore: basis === 'trade' ? until : new Date(Math.min(until, settledBefore)),
    splits: await splitsBefore(ctx, until),
    surrendered: await surrenderedBefore(ctx, market, until),
  };
  const result = await ctx.reconciliations.compare('compareHoldings', [bytes, asked]);
  const differences = await withCauses(ctx, venue, result.differences);
  const check = { kind: 'holdings', subject: venue, date, basis, as_at: until };
  return recordCheck(ctx, { ...check, ...source, ...result, differences }, `${noun}_holdings`);
}

/** Compares a venue's trades of one trade date, or of one settlement date, with the fills that were booked. */
export async function reconcileTrades(ctx, { bytes, ...source }, { venue, date, basis }) {
  const { market } = VENUES[venue];
  const [calendar, now] = [ctx.controls.calendar(), ctx.clock.now()];
  const [from, until] = [addDays(date, -1), date].map(day => tradedBefore(calendar, market, day, basis));
  if (from > now) throw notYet("That day's trading has not begun. Give the date in the venue's own market.");
  const asked = { ...(await namingAt(ctx, venue, until)), date, basis, from, until };
  const result = await ctx.reconciliations.compare('compareTrades', [bytes, asked], orderQuestions(ctx, asked));
  const check = { kind: 'trades', subject: venue, date, basis, as_at: new Date(Math.min(now, until)) };
  return recordCheck(ctx, { ...check, ...source, ...result }, 'trade_difference');
}
