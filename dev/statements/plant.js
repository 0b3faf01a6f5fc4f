import { randomUUID } from 'node:crypto';
import { formatDate } from '#core/calendar/dates';
import { marketOf } from '#core/instruments/symbols';
import { dec, PRICE_PLACES, roundTo } from '#core/money';
import { VENUES } from '#core/reconciling/checks';
import { found } from '#core/refusal';
import { referencesIn } from '#core/transfers/reference';
import { bankLines } from './write.js';

/** Changes a venue's record of its latest trade, without a word to Brolga. */
const inLatestTrade =
  change =>
  (sandbox, { venue }) => {
    const { custody } = sandbox.exchange;
    const trade = found(
      custody.trades.values().findLast(each => each.venue === venue && !each.isPlanted),
      'A trade at that venue',
    );
    const { at, symbol } = change(custody, trade, sandbox) ?? trade;
    const date = sandbox.ctx.controls.calendar().tradeDate(marketOf(symbol), at);
    return `the ${VENUES[venue].label}'s statements of ${formatDate(date)}`;
  };

/** Changes the bank's record of the latest line that `isWanted`. */
const inLatestLine = (what, isWanted, change) => async sandbox => {
  const latest = found(
    (await bankLines(sandbox)).findLast(line => !line.isPlanted && isWanted(line)),
    what,
  );
  const line = { ...latest, ...change(latest) };
  sandbox.bank.lines.set(line.id, line);
  return `the ${line.currency} bank statement, at ${formatDate(line.date)}`;
};

const isDeposit = line => referencesIn(line.narrative).length > 0;
const isSettlement = line => line.narrative.endsWith('settlement');
const neverPaid = () => ({ amount: '0', isPlanted: true });

/** Each kind of difference, as `[title, plant]`. One that `isPlanted` is the outside's own mistake, which it can take back. */
export const DIFFERENCES = {
  price: [
    'A trade at another price',
    inLatestTrade(({ trades }, trade) => {
      const price = roundTo(dec(trade.price).times(trade.side === 'buy' ? '0.99' : '1.01'), PRICE_PLACES).toFixed();
      trades.set(trade.exec_id, { ...trade, price });
    }),
  ],
  unreported_bust: [
    'A bust that was never reported',
    inLatestTrade(({ trades }, trade) => void trades.delete(trade.exec_id)),
  ],
  unreported_fill: [
    'A fill of a cancelled order, never reported',
    inLatestTrade(({ addTrade }, { venue }, { exchange }) => {
      const isUnfilled = order =>
        order.venue === venue && order.status === 'cancelled' && order.qty && order.filled_qty === '0';
      const order = found(exchange.orders.all().findLast(isUnfilled), 'A cancelled order at that venue');
      addTrade(order, { exec_id: `late-${order.id}`, qty: order.qty, price: order.limit_price, at: order.received_at });
      return { at: order.received_at, symbol: order.symbol };
    }),
  ],
  strange_trade: [
    "Someone else's trade",
    inLatestTrade(({ trades }, trade) => {
      const id = randomUUID();
      trades.set(id, {
        ...trade,
        exec_id: id,
        order_id: `X-${id.slice(0, 8)}`,
        account: 'other',
        side: 'buy',
        isPlanted: true,
      });
    }),
  ],
  holding: [
    'A holding that is one unit over',
    inLatestTrade(({ move }, { account, symbol, at }) =>
      move({ id: randomUUID(), account, symbol, at, qty: '1', isPlanted: true }),
    ),
  ],
  strange_debit: [
    'A debit that nobody ordered',
    inLatestLine(
      'A line',
      line => line.currency === 'AUD',
      () => ({ id: randomUUID(), amount: '-87.50', narrative: 'Account keeping fee', isPlanted: true }),
    ),
  ],
  uncredited_deposit: [
    'A deposit that was not imported',
    inLatestLine('A bank deposit', isDeposit, () => ({ id: randomUUID(), amount: '321.00' })),
  ],
  lost_deposit: [
    'A credited deposit that never arrived',
    inLatestLine('A bank deposit', isDeposit, () => ({ amount: '0' })),
  ],
  wrong_settlement: [
    'A settlement for the wrong amount',
    inLatestLine('A settlement', isSettlement, line => ({
      amount: dec(line.amount).times('1.01').toFixed(2),
      isPlanted: true,
    })),
  ],
  unpaid_settlement: ['A settlement that was never paid', inLatestLine('A settlement', isSettlement, neverPaid)],
  unpaid_batch: [
    'A payment batch that was never paid',
    inLatestLine('A paid batch', line => line.narrative.includes('batch'), neverPaid),
  ],
};

export function takeBackMistakes({ exchange: { custody }, bank }) {
  for (const table of [custody.trades, custody.moves, bank.lines]) {
    for (const key of table.keys()) if (table.get(key).isPlanted) table.delete(key);
  }
}
