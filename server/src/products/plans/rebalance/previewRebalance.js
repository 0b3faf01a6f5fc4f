import { ratesAt } from '#core/fees/rates';
import { isCoin } from '#core/crypto/strategyLimit';
import { dec, roundTo, sum, sumIfKnown } from '#core/money';
import { ticketWarnings } from '#core/plans/advice';
import { actualWeights } from '#core/plans/holdings';
import { spendProceeds } from '#core/plans/rebalance/buys';
import { driftOf, runsToTargets } from '#core/plans/rebalance/drift';
import { feesOf, proceedsOf, sumsOfRebalance } from '#core/plans/rebalance/sums';
import { checkCanInvest } from '#core/plans/terms';
import { refusalOf } from '#core/refusal';
import { estimateSale } from '#core/tax/estimateSale';
import { priceConversion } from '#core/transfers/conversion';
import { inAud } from '#core/valuation';
import { opensAt, tryOrder } from '../runs/previewRun.js';
import { carries, symbolsOf } from '../sources.js';
import { buyersAmong, checkAtRest, readStanding, sizeLegs } from './standing.js';

const asFilled = ({ symbol, instrument }, side, { qty, estimate }) => ({
  ...estimate,
  symbol,
  side,
  qty,
  pay_currency: instrument.currency,
});

/** The `orders` of sized legs as if they filled at today's prices, and why some legs have none. It changes nothing. */
export function rehearse(ctx, account, legs, { market, positions, coins }, now) {
  const { fxRate } = market;
  const rates = ratesAt(ctx.controls.fees(), now);
  const price = request => tryOrder(ctx, request, { account, market, now, position: positions.get(request.symbol) });
  const legOf = symbol => legs.find(leg => leg.symbol === symbol);
  const notes = new Map(legs.map(leg => [leg.symbol, leg.note]));

  const sales = [];
  for (const leg of legs.filter(({ selling }) => selling.gt(0))) {
    const request = { symbol: leg.symbol, side: 'sell', type: 'market', tif: 'day', qty: leg.selling };
    const refusal = refusalOf(() => sales.push(asFilled(leg, 'sell', price(request))));
    if (refusal) notes.set(leg.symbol, refusal.code === 'below_minimum' ? null : refusal.code);
  }

  const worthOf = ({ symbol, qty, pay_currency }) => inAud(qty.times(legOf(symbol).quote.last), pay_currency, fxRate);
  const coinsSold = sum(sales.filter(sale => isCoin(legOf(sale.symbol).instrument)).map(worthOf));
  const { conversion, buys } = spendProceeds(
    { proceeds: proceedsOf(sales), legs: buyersAmong(legs), coinRoomAud: coins?.roomAud?.plus(coinsSold) },
    { rates, fxRate, tryOrder: price, placeOrder: price, makeConversion: cash => priceConversion(cash, fxRate, rates) },
  );
  for (const { symbol, note } of buys) notes.set(symbol, note);
  const bought = buys.filter(buy => buy.order).map(buy => asFilled(legOf(buy.symbol), 'buy', buy.order));

  // A sale whose proceeds buy nothing would only cost fees and tax.
  const orders = bought.length > 0 ? [...sales, ...bought] : [];
  const moved = new Map(orders.map(order => [order.symbol, worthOf(order).times(order.side === 'buy' ? 1 : -1)]));
  return {
    orders,
    conversion,
    notes,
    valuesAfter: new Map(legs.map(({ symbol, value }) => [symbol, value.plus(moved.get(symbol) ?? 0)])),
    warnings: orders.flatMap(({ symbol, side }) =>
      ticketWarnings(legOf(symbol).instrument, rates, legOf(symbol).quote, side),
    ),
  };
}

/** By the account's parcel method, as the books will work it out, whoever bought those parcels. */
async function gainOn(ctx, account, sale, now) {
  const [{ items: parcels, taxpayer }] = await ctx.hooks.taxParcelsOf(account, sale.symbol);
  const proceedsAud = inAud(sale.pay_total, sale.pay_currency, sale.fx_rate);
  const estimate = estimateSale({ account, taxpayer, parcels, qty: sale.qty, proceedsAud, now });
  const waits = estimate.parcels.filter(parcel => parcel.wait_days).map(parcel => parcel.discount_from);
  return { gain_aud: estimate.gain_aud, held_a_year_on: waits.sort().at(-1) };
}

/** A plan's own runs, or for a basket more investments like its last. */
async function withoutSelling(ctx, source, legs, { fxRate }) {
  const latest = {
    where: { account_id: source.account_id, basket_id: source.id },
    order: [['seq', 'DESC']],
    raw: true,
  };
  const { amount, currency } = (carries(source) ? source : await ctx.db.models.Run.findOne(latest)) ?? {};
  const amountAud = amount && inAud(amount, currency, fxRate);
  if (!amountAud) return null;
  const runsIf = keepToTargets => runsToTargets(legs, amountAud, { keepToTargets });
  return { amount, currency, runs: runsIf(source.keep_to_targets), runs_keeping_to_targets: runsIf(true) };
}

export async function previewRebalance(ctx, source, { sells_removed: sellsRemoved }, user) {
  const { account } = source;
  const { Run, Rebalance } = ctx.db.models;
  const unfinished = { where: { account_id: account.id, finished_at: null }, raw: true };
  checkCanInvest(account);
  checkAtRest(source, { runs: await Run.findAll(unfinished), rebalances: await Rebalance.findAll(unfinished) });

  const now = ctx.clock.now();
  const standing = await readStanding(ctx, source, user);
  const legs = sizeLegs(ctx, source, standing, { alsoSold: sellsRemoved ? standing.removed : [], now });
  const { orders, conversion, notes, valuesAfter, warnings } = rehearse(ctx, account, legs, standing, now);
  const trades = [];
  for (const order of orders) {
    trades.push({
      ...order,
      ...(order.side === 'sell' && (await gainOn(ctx, account, order, now))),
      currency: order.pay_currency,
      fees: feesOf(order),
      opens_at: opensAt(ctx, order.symbol, now),
    });
  }

  const symbols = symbolsOf({ legs });
  const before = actualWeights(symbols, new Map(legs.map(leg => [leg.symbol, leg.value])));
  const after = actualWeights(symbols, valuesAfter);
  const sales = trades.filter(trade => trade.side === 'sell');
  const inMix = legs.filter(leg => dec(leg.pct).gt(0));
  return {
    legs: legs.map(({ symbol, pct }, at) => ({
      symbol,
      target_pct: pct,
      actual_pct: before[at],
      after_pct: after[at],
      note: notes.get(symbol) ?? null,
    })),
    drift_points: roundTo(driftOf(legs), 2),
    removed: standing.removed,
    sales,
    buys: trades.filter(trade => trade.side === 'buy'),
    conversion,
    sums: sumsOfRebalance(orders, conversion),
    gain_aud: sumIfKnown(sales.map(sale => sale.gain_aud)),
    without_selling: await withoutSelling(ctx, source, inMix, standing.market),
    warnings,
  };
}
