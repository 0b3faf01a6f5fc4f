import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { sydneyDate } from '#core/calendar/dates';
import { dec } from '#core/money';
import { totalsOf } from '#core/orders/fills';
import { inAud } from '#core/valuation';
import { acquire, dispose, holdingRows } from '../../../server/src/money/books/holdings.js';
import { venueFor } from '../../../server/src/trading/orders/placeOrder.js';
import { audit } from '../../../server/src/office/system/audit.js';
import { openFeedServer } from '../../support/feedServer.js';

function addFilledOrder(book, instrument, signedQty, price) {
  const { account, now } = book;
  const qty = Math.abs(signedQty);
  const cost = dec(qty).times(price);
  const figures = { ...totalsOf([]), qty, cost, total: cost, pay_total: cost };
  const order = book.insert('orders', {
    ...figures,
    ...{
      account_id: account.id,
      user_id: account.user_id,
      symbol: instrument.symbol,
      venue: venueFor(account, instrument),
    },
    ...{ side: signedQty > 0 ? 'buy' : 'sell', type: 'market', tif: 'day', status: 'filled', filled_qty: qty },
    ...{ pay_currency: instrument.currency, estimate: {}, max_total: cost },
    ...{ created_at: now, submitted_at: now, release_at: now, expires_at: now, ended_at: now },
  });
  book.insert('fills', {
    ...figures,
    ...{ order_id: order.id, number: 1, reports: [], first_qty: qty, price, venue_price: price, total_aud: cost },
    ...{ ts: now, settles_on: sydneyDate(now) },
  });
  return order;
}

/** One server with a scripted feed for a file of stories about `symbols`, audited after each. */
export function useActionsDesk(symbols, { funds = [] } = {}) {
  const rowsOf = (model, order) => (account, where) =>
    desk.ctx().db.models[model].findAll({ where: { account_id: account.id, ...where }, order, raw: true });

  const desk = {
    ctx: () => desk.server.ctx,
    operate: (name, input) => desk.ctx().operations.run(name, input, { actor: 'test' }),
    tick: (...quote) => desk.server.tick(...quote),
    value: async account => JSON.parse(JSON.stringify(await desk.ctx().accounts.value(account))),
    cash: async (account, currency) => (await rowsOf('CashBalance')(account, { currency }))[0].available,
    held: async account => (await desk.value(account)).positions.map(position => Number(position.qty)),
    parcels: rowsOf('Parcel', ['acquired_at']),
    disposals: rowsOf('Disposal', ['disposed_at', 'acquired_at']),
    income: rowsOf('Income', ['gross']),
    notices: rowsOf('Notification', ['seq']),

    async goTo(instant) {
      desk.server.clock.advance(new Date(instant) - desk.server.clock.now());
      for (const job of ['corporate_actions', 'closing_prices']) await desk.ctx().jobs.step(job);
    },
    async price(symbol, last) {
      desk.server.quote(symbol, last);
      await desk.ctx().prices.quote(symbol);
      await desk.ctx().bus.idle();
    },
    async investor(cash = { AUD: '10000', USD: '10000' }) {
      const { account } = await desk.server.investor();
      for (const deposit of Object.entries(cash)) await desk.server.deposit(account, ...deposit);
      return account;
    },
    /** Books a trade without fees, at a price that the feed also shows. A negative `qty` sells. */
    async trade(account, symbol, qty, price) {
      await desk.price(symbol, price);
      const instrument = desk.ctx().instruments.get(symbol);
      const { currency } = instrument;
      const cost = dec(qty).times(price);
      const fxRate = desk.ctx().prices.fxRate();
      const amounts = { amount: cost.abs(), amountAud: inAud(cost.abs(), currency, fxRate), fxRate };
      await desk.ctx().books.run({
        account,
        load: holdingRows(account.id, symbol),
        decide(book) {
          const order = addFilledOrder(book, instrument, qty, price);
          const entry = { kind: 'trade', description: 'Trade', contra: order.venue, refId: order.id };
          (qty > 0 ? acquire : dispose)(book, { ...entry, ...amounts, symbol, qty: Math.abs(qty) });
          book.post({ ...entry, currency, amount: cost.neg() });
        },
      });
    },
  };

  beforeAll(async () => {
    desk.server = await openFeedServer([
      ...symbols.map(symbol => ({ symbol, class: 'share' })),
      ...funds.map(symbol => ({ symbol, class: 'etf' })),
    ]);
  });
  afterEach(async () => expect((await audit(desk.ctx())).problems).toEqual([]));
  afterAll(() => desk.server.close());
  return desk;
}
