import { DAY_MS, MINUTE_MS } from '#core/calendar/dates';
import { ratesAt } from '#core/fees/rates';
import { marketOf } from '#core/instruments/symbols';
import { sumOf } from '#core/money';
import { valueHoldings } from '#core/plans/holdings';
import { spendProceeds, worthInAud } from '#core/plans/rebalance/buys';
import { proceedsOf } from '#core/plans/rebalance/sums';
import { accountOf } from '#money/books';
import { coinObstacle, lacksLiveRate, obstacleTo } from '../runs/allocateRun.js';
import { isRoomAsSeen, readCoinRules } from '../runs/coinRules.js';
import { isAsSeen, runRows } from '../runs/placeRun.js';
import { tryOrder } from '../runs/previewRun.js';
import { setAside } from '../runs/setAside.js';
import { sourceOf } from '../sources.js';
import { dueRebalances } from '../sql.js';
import { readHoldings, readValuation } from '../valuation.js';
import { finishedNotice } from './notices.js';
import { presentRebalance } from './presentRebalance.js';
import { placeFor } from './startRebalance.js';
import { stoppingRows, stopRebalances } from './stopRebalance.js';

const BATCH = 20;
const LONGEST_WAIT_MS = DAY_MS;

const ordersOf = (book, { id }) => book.find('orders', { source_id: id });

function finish(ctx, book, seen) {
  const row = book.update('rebalances', seen, { state: 'done', check_at: null, finished_at: book.now });
  ctx.notifications.write(book, finishedNotice(presentRebalance({ ...seen, ...row }, ordersOf(book, row))));
}

async function readBuyingFacts(ctx, seen) {
  const source = { ...seen, id: sourceOf(seen).id };
  const { market, holdingsOf } = await readValuation(ctx, [source]);
  const { values, money_in: moneyIn } = valueHoldings(holdingsOf(source), 'AUD', market);
  const hadItNotSold = await readHoldings(ctx, [source], { withoutRebalance: seen.id });
  return {
    market,
    values,
    paidForSold: sumOf(hadItNotSold, 'cost').minus(moneyIn),
    coins: await readCoinRules(ctx, seen.account_id, seen, [seen.approved_by]),
  };
}

/** Frees the proceeds and spends them in one step, so that nothing else can take them in between. */
function buy(ctx, book, rebalance, { market, values, paidForSold, coins, outages }) {
  const { account, now } = book;
  const stop = reason => stopRebalances(ctx, book, ({ id }) => id === rebalance.id, reason);
  if (account.state !== 'active') return stop('account_restricted');

  const sales = ordersOf(book, rebalance);
  const legs = rebalance.legs.map(({ symbol, pct }) => ({
    symbol,
    pct,
    instrument: ctx.instruments.get(symbol),
    quote: market.quotes.get(symbol),
    value: values.get(symbol) ?? 0,
    obstacle: obstacleTo(ctx, symbol, market, now) ?? coinObstacle(symbol, coins),
  }));
  const lacksRate = lacksLiveRate(ctx, { legs: [...legs, ...sales] }, 'AUD', market);
  const mayClear = leg => ['halted', 'quote_stale'].includes(leg.obstacle) || outages.outageIn(marketOf(leg.symbol));
  if (sumOf(sales, 'pay_total').gt(0) && (lacksRate || legs.some(mayClear))) {
    const after = ms => new Date(now.getTime() + ms);
    const givesUpAt = rebalance.gives_up_at ?? after(LONGEST_WAIT_MS);
    if (givesUpAt > now)
      return book.update('rebalances', rebalance, { check_at: after(MINUTE_MS), gives_up_at: givesUpAt });
    if (lacksRate) return stop('no_rate');
  }

  const proceeds = proceedsOf(sales);
  for (const sale of sales) ctx.orders.freeProceeds(book, sale);
  const { conversion, buys } = spendProceeds(
    { proceeds, legs, coinRoomAud: coins?.roomAud },
    {
      rates: ratesAt(ctx.controls.fees(), now),
      fxRate: market.fxRate,
      tryOrder: request => tryOrder(ctx, request, { account, market, now }),
      placeOrder: request => placeFor(ctx, book, rebalance, request, market),
      makeConversion(cash) {
        const { make, ...price } = ctx.transfers.offerConversion(book, cash);
        make();
        return price;
      },
    },
  );
  const worth = worthInAud(proceeds, market.fxRate);
  book.update('rebalances', rebalance, {
    state: 'buying',
    conversion,
    notes: buys.filter(leg => !leg.order).map(({ symbol, note }) => ({ symbol, note })),
    paid_per_aud: worth.gt(0) ? paidForSold.div(worth) : null,
  });
  ctx.hooks.onCashArrived(book);
}

async function advance(ctx, seen, outages) {
  const facts = seen.state === 'selling' && (await readBuyingFacts(ctx, seen));
  await ctx.books.run({
    account: accountOf(seen),
    load: [
      ...runRows(ctx, 'rebalances', seen),
      { from: 'orders', by: { source_id: seen.id } },
      ...stoppingRows(seen),
      ...ctx.transfers.conversionRows(seen.account_id),
    ],
    decide(book) {
      const current = () => book.get('rebalances', seen);
      const hasEnded = state => current().state === state && ordersOf(book, seen).every(order => order.ended_at);
      // One that has changed since it was read is left for the next batch.
      if (facts && hasEnded('selling') && isAsSeen(seen, current()) && isRoomAsSeen(book, facts.coins))
        buy(ctx, book, current(), { ...facts, outages });
      if (hasEnded('buying')) finish(ctx, book, seen);
      ctx.accounts.announce(book);
    },
  });
}

/** Moves on a batch of rebalances whose orders have all ended: from selling to buying, or from buying to done. */
export async function advanceRebalances(ctx, outages, now) {
  const { Rebalance } = ctx.db.models;
  const ids = (await dueRebalances(ctx.db, now, BATCH)).map(({ id }) => id);
  if (ids.length === 0) return 0;

  // One at a time, so that each sees the coins that the one before it has ordered.
  for (const seen of await Rebalance.scope('withSource').findAll({ where: { id: ids }, order: ['seq'] })) {
    await advance(ctx, seen, outages).catch(error =>
      setAside(ctx, error, {
        key: `rebalance ${seen.id}`,
        what: "A rebalance's next step",
        account_id: seen.account_id,
        detail: { rebalance_id: seen.id },
        delay: later => Rebalance.update(later, { where: { id: seen.id, finished_at: null } }),
      }),
    );
  }
  return ids.length;
}
