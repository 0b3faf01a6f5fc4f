import { ratesAt } from '#core/fees/rates';
import { convert, max, percentOf, ZERO } from '#core/money';
import { chargesFor } from '#core/orders/charges';
import { tradeOf } from '#core/orders/pricing';
import { reviewOrder } from '#core/orders/review';
import { takesFractions } from '#core/orders/sizes';
import { blendedExpenseRatio, brokerageWarning } from '#core/plans/advice';
import { carriedBack, sumsOfLeg, sumsOfRun } from '#core/plans/runSums';
import { checkAmount, checkCanInvest } from '#core/plans/terms';
import { inAud } from '#core/valuation';
import { carries, pctOf } from '../sources.js';
import { readValuation } from '../valuation.js';
import { allocateRun, regularHours } from './allocateRun.js';
import { readCoinRules } from './coinRules.js';
import { warningsAbout } from './warnings.js';

const availableCash = async (ctx, accountId, currency) =>
  (await ctx.db.models.CashBalance.findOne({ where: { account_id: accountId, currency }, raw: true })).available;

/** Prices a leg's order as placing it would, or throws its refusal. A sale needs the account's `position`. */
export function tryOrder(ctx, { budget, ...request }, { market, ...facts }) {
  const instrument = ctx.instruments.get(request.symbol);
  const review = reviewOrder(request, {
    ...facts,
    instrument,
    quote: market.quotes.get(request.symbol),
    fxRate: market.fxRate,
    rates: ratesAt(ctx.controls.fees(), facts.now),
    session: regularHours(ctx, instrument.market, facts.now),
    cash: budget,
  });
  if (review.refusal) throw review.refusal;
  return review;
}

/** When a leg's order would leave the queue, or null if at once. */
export function opensAt(ctx, symbol, now) {
  const hours = regularHours(ctx, ctx.instruments.get(symbol).market, now);
  return hours.isOpen ? null : hours.opensAt;
}

/** A leg as it would stand if its order filled at the estimate. */
function asIfFilled(ctx, { order, ...leg }, { source, now }) {
  const instrument = ctx.instruments.get(leg.symbol);
  const filled = order ? { ...order.estimate, status: 'filled' } : undefined;
  const settled = { carried: filled ? carriedBack(leg, filled) : ZERO };
  return {
    ...leg,
    ...sumsOfLeg({ ...leg, settled }, filled, { carries: carries(source) }),
    name: instrument.name,
    qty: order?.qty ?? 0,
    price: order?.estimate.price ?? null,
    opens_at: opensAt(ctx, leg.symbol, now),
  };
}

/** Judged on a leg's usual order, so that one which is only saving up this time is warned about too. */
function warnOfBrokerage(ctx, leg, { amount, currency }, { quotes, fxRate }, rates) {
  const instrument = ctx.instruments.get(leg.symbol);
  const share = convert(percentOf(amount, pctOf(leg)), currency, instrument.currency, fxRate);
  const smallest = takesFractions(instrument) ? rates.fractional_min : (quotes.get(leg.symbol)?.ask ?? 0);
  const chargesOn = cost => chargesFor(tradeOf({ side: 'buy' }, instrument, rates), 1, cost);
  const size = max(share, chargesOn(smallest).total);
  const { brokerage } = chargesOn(size);
  const toPay = figure => convert(figure, instrument.currency, currency, fxRate);
  return brokerageWarning({ symbol: leg.symbol, size: toPay(size), brokerage: toPay(brokerage) }, currency);
}

async function expenseRatioOf(ctx, symbol) {
  if (ctx.instruments.get(symbol).class !== 'etf') return 0;
  return (await ctx.catalogue.get(symbol))?.expense_ratio_pct ?? null;
}

/** What a run of a plan or basket would do at today's prices, supposing that its amount is there. It changes nothing. */
export async function previewRun(ctx, account, source, { amount, currency }, { user, isByHand = true }) {
  checkCanInvest(account);
  checkAmount({ amount, currency });
  const now = ctx.clock.now();
  const rates = ratesAt(ctx.controls.fees(), now);
  const available = await availableCash(ctx, account.id, currency);
  const { market, holdingsOf } = await readValuation(ctx, [source]);

  const placeOrder = request => tryOrder(ctx, request, { account, market, now });
  const investment = { amount, currency, cash: max(available, amount) };
  const toArrive = inAud(investment.cash.minus(available), currency, market.fxRate) ?? 0;
  const coins = await readCoinRules(ctx, account.id, source, [user.id], toArrive);
  const allocated = allocateRun(ctx, source, investment, { now, market, holdingsOf, coins, placeOrder });
  const legs = allocated.legs.map(leg => asIfFilled(ctx, leg, { source, now }));
  const ratios = await Promise.all(
    source.legs.map(async leg => ({ pct: pctOf(leg), expense_ratio_pct: await expenseRatioOf(ctx, leg.symbol) })),
  );
  return {
    ...sumsOfRun(amount, legs),
    amount,
    currency,
    available,
    legs,
    fx_rate: market.fxRate,
    expense_ratio: blendedExpenseRatio(ratios),
    overlaps: await ctx.catalogue.overlaps(source.legs.map(leg => leg.symbol)),
    warnings: [
      ...warningsAbout(ctx, source, { buying: isByHand ? legs.filter(leg => !leg.note) : [], market }),
      ...source.legs.map(leg => warnOfBrokerage(ctx, leg, investment, market, rates)).filter(Boolean),
    ],
  };
}
