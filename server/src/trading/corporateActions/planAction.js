import { Op } from 'sequelize';
import { MARKET_ZONES } from '#core/calendar/calendar';
import { dateIn } from '#core/calendar/dates';
import { CAPITAL_KINDS, kindInWords } from '#core/corporateActions/outcomes';
import { formatPrice } from '#core/format';
import { marketOf } from '#core/instruments/symbols';
import { isSamePayment } from '#core/market/dividendHistory';
import { unitsOf } from '#core/market/splitPrices';
import { percentOf } from '#core/money';
import { found, Refusal } from '#core/refusal';
import { cutOffOf, hasExDate, startOfDay } from './dates.js';
import { priceSplit } from './priceSplit.js';
import { lastMovedAt } from './sql.js';

// Each plan checks an operator's input and gives the action that it asks for, without recording it.

const USUAL_PAYMENT_PCT = 20;
const SECURITIES = { classes: ['share', 'etf'], name: 'shares and ETFs' };
const COINS = { classes: ['crypto'], name: 'coins' };
const APPLIES_TO = {
  symbol_change: { classes: ['share', 'etf', 'crypto'], name: 'shares, ETFs and coins' },
  chain_split: COINS,
  airdrop: COINS,
};

export const invalid = message => new Refusal('invalid_request', message);

function listedSecurity(ctx, symbol, { classes, name } = SECURITIES) {
  const instrument = found(ctx.instruments.get(symbol), symbol);
  if (!classes.includes(instrument.class)) throw invalid(`This action applies to ${name}`);
  return { ...instrument, today: dateIn(ctx.clock.now(), MARKET_ZONES[instrument.market]) };
}

export function planChange(ctx, kind, { symbol, date }, terms) {
  const { today, state, market } = listedSecurity(ctx, symbol, APPLIES_TO[kind]);
  if (state === 'delisted' && !['delisting', 'worthless'].includes(kind) && !terms.is_retirement)
    throw invalid(`${symbol} is no longer listed`);
  if (!date) return { kind, symbol, date: today, terms, due_at: ctx.clock.now() };
  const start = startOfDay(symbol, date);
  return {
    kind,
    symbol,
    date,
    terms: { ...terms, trades_from: ctx.controls.calendar().sessionFor({ market }, start).opensAt },
    due_at: hasExDate({ kind }) ? cutOffOf(ctx, { symbol, date }) : start,
  };
}

/** A later action was worked out on units that this split would change. */
async function checkNothingFollows({ db }, { symbol, date }) {
  const where = { symbol, kind: ['split', 'dividend', 'distribution', ...CAPITAL_KINDS], date: { [Op.gt]: date } };
  const later = await db.models.CorporateAction.scope('standing').findOne({ where, raw: true });
  if (!later) return;
  const remedy = later.kind === 'split' ? 'Splits must be entered in order' : `Reverse it first: its id is ${later.id}`;
  throw invalid(
    `The ${kindInWords(later.kind)} of ${later.date} was applied to units that this split would change. ${remedy}.`,
  );
}

/** Without a date, units that were bought at the new price would be split again. */
async function checkNoneTradedSince({ db }, { symbol, terms }, { last, newPricesFrom }) {
  const fills = await db.models.Fill.findAll({
    attributes: ['price'],
    include: { association: 'order', attributes: [], where: { symbol } },
    where: { ts: { [Op.gte]: newPricesFrom }, is_busted: false },
    group: 'price',
    raw: true,
  });
  if (fills.some(fill => unitsOf(fill.price, last, terms.ratio) === 'new')) {
    throw invalid(
      `${symbol} has already traded at prices from after this split, so give the date on which it took effect (--date). If its price has only moved, give the price after the split (--price).`,
    );
  }
}

export async function planSplit(ctx, input) {
  const { symbol, from, to, price } = input;
  if (to === from) throw invalid('That ratio changes nothing');
  const action = planChange(ctx, 'split', input, { ratio: { from, to }, price });
  const prices = await priceSplit(ctx, action);
  if (!prices) throw invalid(`There is no quote for ${symbol}, so give the price at which fractions are paid`);
  if (input.date) await checkNothingFollows(ctx, action);
  else if (prices.newPricesFrom) await checkNoneTradedSince(ctx, action, prices);
  return action;
}

export async function planSymbolChange(ctx, input) {
  const { symbol, new_symbol } = input;
  if (new_symbol === symbol || marketOf(new_symbol) !== marketOf(symbol))
    throw invalid('The new symbol must be another one in the same market');
  if ((await lastMovedAt(ctx.db, new_symbol)) || (await ctx.orders.openIn([new_symbol])).length > 0)
    throw invalid(`Customers have already traded ${new_symbol}`);
  return planChange(ctx, 'symbol_change', input, { new_symbol });
}

export const planDelisting = (ctx, input) => planChange(ctx, 'delisting', input, { price: input.price });

/** Payments are often announced in cents, so a large one is more likely a slip than a windfall. */
async function checkUsualSize(ctx, { symbol, currency }, amount) {
  const quote = await ctx.prices.quote(symbol);
  if (quote && percentOf(quote.last, USUAL_PAYMENT_PCT).gte(amount)) return;
  const doubt = quote
    ? `is over ${USUAL_PAYMENT_PCT}% of the price of ${symbol}, ${formatPrice(quote.last)}`
    : `cannot be checked, as ${symbol} has no price`;
  throw new Refusal(
    'confirmation_required',
    `${currency} ${formatPrice(amount)} a unit ${doubt}. If that is right, and is in dollars rather than cents, confirm it (--confirm).`,
  );
}

/** A colleague may have confirmed it from a file whose ex-date is a day out, which the action's own key would miss. */
export async function checkNotConfirmedFromFile({ db }, { symbol, ex_date, pay_date, amount, special, confirm }) {
  if (confirm) return;
  const payment = { ex_date, pay_date, amount, is_special: Boolean(special) };
  const isSet = { [Op.ne]: null };
  const where = { symbol, ex_date: { [Op.ne]: ex_date }, action_id: isSet, saved_at: isSet };
  const twin = (await db.models.Dividend.findAll({ where, raw: true })).find(other => isSamePayment(other, payment));
  if (!twin) return;
  throw new Refusal(
    'confirmation_required',
    `A payment of ${formatPrice(twin.amount)} a unit is already confirmed with the ex-date ${twin.ex_date}, as ${twin.action_id}. If this is another payment, confirm it (--confirm).`,
  );
}

export async function planDividend(ctx, { symbol, ex_date: date, pay_date: payDate, special, confirm, ...terms }) {
  const security = listedSecurity(ctx, symbol);
  if ((payDate ?? security.today) < date) throw invalid('Give a pay date that is on or after the ex-date');
  if (Number(terms.franked_pct) > 0 && security.market !== 'ASX')
    throw invalid('Only Australian dividends are franked');
  if (!confirm) await checkUsualSize(ctx, security, terms.amount);
  return {
    kind: security.class === 'etf' ? 'distribution' : 'dividend',
    symbol,
    date,
    is_special: Boolean(special),
    terms: { ...terms, entitled_before: cutOffOf(ctx, { symbol, date }) },
    due_at: payDate ? startOfDay(symbol, payDate) : ctx.clock.now(),
  };
}
