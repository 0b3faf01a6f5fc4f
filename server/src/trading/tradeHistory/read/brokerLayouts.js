import { instantAt, NEW_YORK, sydneyDate } from '#core/calendar/dates';
import { dec } from '#core/money';
import { asUnits, sizeIn } from './cells.js';
import { readTrade } from './tradeRow.js';

// A layout is the table reader's, with a `name`, any `market` or `likelyMarket`, `narrow(rows)` to pick its part
// of a sheet, and `read(row, section)`, which gives a row's trade or trades.

const commsec = {
  name: 'CommSec',
  market: 'ASX',
  dateOrder: 'day-first',
  columns: {
    symbol: ['Code'],
    date: ['Date'],
    side: ['Type'],
    qty: ['Quantity'],
    price: ['Unit Price'],
    fee: ['Brokerage+GST'],
    reference: ['Contract Note'],
    total: ['Total Value'],
  },
};

const stake = {
  name: 'Stake',
  market: 'US',
  columns: {
    date: ['Date (US)'],
    reference: ['Reference'],
    symbol: ['Symbol'],
    side: ['Side'],
    qty: ['Units'],
    price: ['Effective Price (USD)'],
    fee: ['Brokerage Fee (USD)'],
    other_fee: ['TAF Fee (USD)'],
    levy: ['SEC Fee (USD)'],
    value: ['Value (USD)'],
    rate: ['FX Rate'],
  },
  read(row) {
    const rate = sizeIn(row, 'rate');
    return { ...readTrade(row), aud_per_usd: rate > 0 ? rate : undefined };
  },
};

const selfwealth = {
  name: 'Selfwealth',
  likelyMarket: 'ASX',
  dateOrder: 'day-first',
  columns: {
    date: ['Trade Date'],
    side: ['Action'],
    reference: ['Reference'],
    symbol: ['Code'],
    qty: ['Units'],
    price: ['Average Price'],
    value: ['Consideration'],
    fee: ['Brokerage'],
    total: ['Total'],
  },
};

const cmc = {
  name: 'CMC',
  market: 'ASX',
  dateOrder: 'day-first',
  columns: {
    symbol: ['AsxCode'],
    reference: ['Confirmation Number'],
    side: ['Order Type'],
    date: ['Trade Date'],
    price: ['Price'],
    qty: ['Quantity'],
    fee: ['Brokerage'],
    gst: ['GST'],
    total: ['Consideration'],
    reverses: ['Reverse Confirmation Number'],
  },
  read(row) {
    const reverses = row.text('reverses')?.replace(/^0+/, '');
    return reverses ? { ...readTrade(row, 'reversal'), reverses } : readTrade(row);
  },
};

const sharesight = {
  name: 'Sharesight',
  dateOrder: 'day-first',
  columns: {
    symbol: ['Code'],
    market: ['Market Code'],
    date: ['Date'],
    side: ['Type'],
    qty: ['Qty'],
    price: ['Price'],
    currency: ['Instrument Currency'],
    unit_cost: ['Cost Base Per Share (aud)'],
    fee: ['Brokerage'],
    fee_currency: ['Brokerage Currency'],
  },
  read(row) {
    if (/^(?:split|consolidation|bonus)$/i.test(row.text('side'))) {
      const split = readTrade(row, 'split');
      return { ...split, qty: /^c/i.test(row.text('side')) ? `-${split.qty}` : asUnits(row.number('qty')) };
    }
    if (!/^opening.balance$/i.test(row.text('side'))) return readTrade(row);
    const [opening, unitCost] = [readTrade(row, 'buy'), sizeIn(row, 'unit_cost')];
    const paid = unitCost > 0 ? [{ amount: dec(unitCost).times(opening.qty).toFixed(), currency: 'AUD' }] : null;
    return { ...opening, paid };
  },
};

/** Each order is listed whole and then as its executions, unless the statement has only the executions. */
function ordersOnly(rows) {
  const section = rows.filter(({ cells }) => /^trades$/i.test(cells[0]));
  const level = section.some(({ cells }) => /^order$/i.test(cells[2])) ? /^order$/i : /^trade$/i;
  return section.filter(({ cells }) => /^header$/i.test(cells[1]) || level.test(cells[2]));
}

const interactiveBrokers = {
  name: 'Interactive Brokers',
  narrow: ordersOnly,
  columns: {
    level: ['DataDiscriminator'],
    category: ['Asset Category'],
    currency: ['Currency'],
    symbol: ['Symbol'],
    date: ['Date/Time'],
    qty: ['Quantity'],
    price: ['T. Price'],
    value: ['Proceeds'],
    fee: ['Comm/Fee'],
  },
  required: ['level', 'category', 'symbol', 'date', 'qty'],
  read(row) {
    if (!/^stocks/i.test(row.text('category'))) throw row.problem('category', 'is not shares or ETFs');
    const trade = readTrade(row);
    const market = { AUD: 'ASX', USD: 'US' }[trade.currency];
    // Statements are in New York time unless their holder chose otherwise, which puts the ASX's day in the night.
    const isNewYorkTime = market === 'ASX' && (trade.time < '09:00' || (trade.time > '17:00' && trade.time < '24:00'));
    const at = isNewYorkTime && instantAt(trade.date, trade.time, NEW_YORK);
    return { ...trade, market, ...(at && { date: sydneyDate(at), time: at.toISOString() }) };
  },
};

export const BROKER_LAYOUTS = [commsec, stake, selfwealth, cmc, sharesight, interactiveBrokers];
