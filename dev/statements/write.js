import { MARKET_ZONES } from '#core/calendar/calendar';
import { addDays, dateIn, sydneyDate } from '#core/calendar/dates';
import { tickerOf } from '#core/instruments/symbols';
import { dec, ZERO } from '#core/money';
import { VENUES } from '#core/reconciling/checks';
import { csvHeading, csvLines } from '../../server/src/platform/tables/writeCsv.js';
import { replay } from '../exchange/replay.js';

// All that a statement takes from the server is what the outside world is told: holidays, issuers' announcements,
// tax and transfer forms, and payment files. Nothing comes from the ledger, positions or fills.

const ANNOUNCEMENTS = `
  SELECT kind, symbol, date::text, terms, due_at, applied_at FROM corporate_actions
  WHERE applied_at IS NOT NULL AND reversal_reason IS NULL ORDER BY seq`;

const PAYMENT_FILES = `
  SELECT batch.id, batch.seq, batch.currency, batch.created_at, -sum(amount) AS amount
  FROM payment_batches batch JOIN transfers ON batch_id = batch.id
  WHERE status = 'done' OR (status = 'pending' AND downloaded_at IS NOT NULL AND transfers.id NOT IN (TABLE withheld_payments))
  GROUP BY batch.id ORDER BY batch.seq`;

const TRANSFER_FORMS = `
  SELECT id, account_id AS account, symbol, CASE direction WHEN 'in' THEN qty ELSE -qty - coalesce(network_fee, 0) END AS qty, ended_at AS at
  FROM holding_transfers WHERE status = 'done'`;

const US_FORMS = `
  SELECT own.account_id, own.submitted_at, own.us_tax_signed_on::text AS renewed_on, holder.us_tax_signed_on::text AS holder_renewed_on
  FROM applications own LEFT JOIN applications holder
    ON own.kind = 'individual' AND holder.kind = 'identity' AND holder.user_id = own.user_id
  WHERE own.account_id IS NOT NULL AND own.submitted_at IS NOT NULL`;

/** The days on which each account's W-8 was signed, earliest first. */
const signingsIn = forms =>
  new Map(
    forms.map(form => [
      form.account_id,
      [sydneyDate(form.submitted_at), form.renewed_on, form.holder_renewed_on].filter(Boolean).sort(),
    ]),
  );

const csv = (headings, rows) => csvHeading(headings) + csvLines(rows);

async function hearNews({ ctx, exchange }) {
  for (const form of await ctx.db.query(TRANSFER_FORMS)) exchange.custody.move(form);
  return {
    announcements: await ctx.db.query(ANNOUNCEMENTS),
    usForms: signingsIn(await ctx.db.query(US_FORMS)),
    calendar: ctx.controls.calendar(),
  };
}

export function tradesStatement({ ctx, exchange }, { venue, date, basis }) {
  const [calendar, { market }] = [ctx.controls.calendar(), VENUES[venue]];
  const rows = exchange.custody.trades.values().flatMap(({ at, ...trade }) => {
    const dates = { trade: calendar.tradeDate(market, at), settlement: calendar.settlement(market, at).date };
    if (trade.venue !== venue || (date && dates[basis] !== date)) return [];
    const { order_id: orderId, exec_id: execId, symbol, side, qty, price } = trade;
    return [[dates.trade, dates.settlement, at, orderId, execId, tickerOf(symbol), side, qty, price]];
  });
  return csv(
    ['Trade Date', 'Settlement Date', 'Time', 'Order ID', 'Exec ID', 'Symbol', 'Side', 'Quantity', 'Price'],
    rows,
  );
}

/** What a venue holds now, or held at the end of `date`. */
export async function holdingsStatement({ ctx, exchange }, { venue, date, basis }) {
  const [facts, { market }] = [await hearNews({ ctx, exchange }), VENUES[venue]];
  const settledBy = date ?? dateIn(ctx.clock.now(), MARKET_ZONES[market]);
  function counts({ at, price, cash }) {
    if (basis === 'settlement' && (price || cash)) return facts.calendar.settlement(market, at).date <= settledBy;
    return !date || facts.calendar.tradeDate(market, at) <= date;
  }
  const rows = replay(exchange, facts, counts)
    .holdings.filter(({ instrument }) => instrument.market === market)
    .map(({ account, symbol, qty }) => [account, tickerOf(symbol), qty.toFixed()]);
  return csv(['Account', 'Symbol', 'Quantity'], rows);
}

/** Every line up to today. New York and the crypto provider settle after Sydney's banking day has ended. */
export async function bankLines({ ctx, exchange, bank }) {
  const { settlements, income } = replay(exchange, await hearNews({ ctx, exchange }));
  const batches = await ctx.db.query(PAYMENT_FILES);
  const lines = [
    ...batches.map(({ seq, created_at: at, ...batch }) => ({
      ...batch,
      date: sydneyDate(at),
      narrative: `Brolga batch ${seq}`,
    })),
    ...settlements.map(({ market, date, ...line }) => ({
      ...line,
      id: `${market} ${date}`,
      date: market === 'ASX' ? date : addDays(date, 1),
      narrative: `${market} settlement`,
    })),
    ...income.map(({ symbol, at, ...line }) => ({
      ...line,
      id: `${symbol} ${sydneyDate(at)}`,
      date: sydneyDate(at),
      narrative: `BROLGA ISSUERS ${symbol}`,
    })),
  ];
  // A line that was planted takes the place of the one with its id.
  return [...new Map([...lines, ...bank.lines.values()].map(line => [line.id, line])).values()]
    .filter(({ date, amount }) => date >= bank.openedOn && date <= sydneyDate(ctx.clock.now()) && !dec(amount).eq(0))
    .sort((a, b) => a.date.localeCompare(b.date) || dec(b.amount).s - dec(a.amount).s);
}

/** An account's lines from `date`, or from when it was opened. */
export async function bankStatement(sandbox, { currency, date: from = '' }) {
  let balance = ZERO;
  const rows = (await bankLines(sandbox))
    .filter(line => line.currency === currency)
    .map(({ id, date, amount, narrative }) => {
      balance = balance.plus(amount);
      return [date, narrative, dec(amount).toFixed(2), balance.toFixed(2), currency, id];
    });
  const headings = ['Date', 'Narrative', 'Amount', 'Balance', 'Currency', 'Transaction ID'];
  return csv(
    headings,
    rows.filter(([date]) => date >= from),
  );
}
