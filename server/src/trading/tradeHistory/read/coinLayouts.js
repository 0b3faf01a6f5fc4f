import { CURRENCIES, dec } from '#core/money';
import { asUnits, coinsIn, kindIn, missing, momentIn, moneyIn, sizeIn, unitsIn } from './cells.js';
import { readTrade } from './tradeRow.js';

const COINS = { market: 'CRYPTO', dateOrder: 'day-first' };
const OPPOSITE = { buy: 'sell', sell: 'buy' };
// Coins that are earned cost what they were worth then.
const EARNED = /reward|income|interest|airdrop|^(?:coinbase )?earn$/i;

const isCash = ticker => CURRENCIES.includes(ticker?.toUpperCase());
const coinKindIn = row => (EARNED.test(row.text('side')) ? 'buy' : kindIn(row));
const inAud = amount => (amount > 0 ? [{ amount: dec(amount).toFixed(), currency: 'AUD' }] : null);
const isNearer = (target, one, other) => one.minus(target).abs().lt(other.minus(target).abs());

/** Swapping coins sells one and buys the other, for the same value. */
const withOtherSide = (trade, other) => [trade, { ...trade, ...other, kind: OPPOSITE[trade.kind] }];

const coinspot = {
  ...COINS,
  name: 'CoinSpot',
  columns: {
    date: ['Transaction Date'],
    side: ['Type'],
    symbol: ['Market'],
    qty: ['Amount'],
    total: ['Total AUD'],
    other: ['Total (inc GST)'],
  },
  read(row) {
    if (row.text('symbol') === null) throw missing(row, 'symbol');
    const [ticker, quoted = 'AUD'] = row.text('symbol').normalize('NFKC').toUpperCase().split('/');
    const trade = { ...momentIn(row), ticker, kind: kindIn(row), qty: unitsIn(row), paid: inAud(sizeIn(row, 'total')) };
    if (isCash(quoted) || !OPPOSITE[trade.kind]) return trade;
    const other = coinsIn(row.text('other'));
    if (!other || isCash(other.ticker)) throw row.problem('other', 'is not an amount of the other coin');
    return withOtherSide(trade, { qty: other.qty, ticker: quoted });
  },
};

/** The sections that list events. The others, such as balances, have headers of their own. */
function eventSections(rows) {
  let isInside = false;
  return rows.filter(({ cells }) => {
    const isHeader = cells.filter(Boolean).length > 1 && !cells.some(cell => /\d/.test(cell));
    if (isHeader) isInside = cells.some(cell => /^event$/i.test(cell));
    return isInside;
  });
}

const eventOf = (row, ticker) => `${row.text('date')} ${row.text('time')} ${ticker}`;

/** The rate tells whether a fee is already inside the row's figures. */
function withSwyftxFee(row, trade) {
  const [fee, rate, value] = ['fee', 'rate', 'value'].map(column => sizeIn(row, column));
  if (!(fee > 0 && rate > 0 && value > 0 && OPPOSITE[trade.kind])) return trade;
  const plain = dec(trade.qty).times(rate);
  if (row.text('fee_asset') !== trade.ticker) {
    const isOnTop = trade.paid && isNearer(value, plain, plain.plus(fee));
    return isOnTop ? { ...trade, paid: [...trade.paid, ...(inAud(sizeIn(row, 'fee_aud')) ?? [])] } : trade;
  }
  const change = trade.kind === 'buy' ? dec(fee).neg() : dec(fee);
  const isInside = isNearer(value, dec(trade.qty).minus(change).times(rate), plain);
  if (change.plus(trade.qty).lte(0)) throw row.problem('fee', 'is more than was bought');
  return isInside ? trade : { ...trade, qty: asUnits(change.plus(trade.qty)) };
}

const swyftx = {
  ...COINS,
  name: 'Swyftx',
  narrow: eventSections,
  columns: {
    date: ['Date'],
    time: ['Time'],
    side: ['Event'],
    symbol: ['Asset'],
    qty: ['Amount'],
    other: ['Currency'],
    value: ['Value'],
    rate: ['Rate'],
    fee_aud: ['AUD Value Fee'],
    total: ['AUD Value'],
    fee: ['Fee Amount'],
    fee_asset: ['Fee Asset'],
    reference: ['UUID'],
  },
  read(row, section) {
    const [ticker, other] = [row.text('symbol'), row.text('other')];
    if (isCash(ticker) || /position/i.test(row.text('side'))) return [];
    if (ticker === null) throw missing(row, 'symbol');
    const trade = withSwyftxFee(row, {
      ...momentIn(row),
      ticker,
      kind: coinKindIn(row),
      qty: unitsIn(row),
      paid: inAud(sizeIn(row, 'total')),
      reference: row.text('reference'),
    });
    if (!other || isCash(other) || !OPPOSITE[trade.kind] || EARNED.test(row.text('side'))) return trade;
    section.events ??= new Set(section.rows.map(each => eventOf(each, each.text('symbol'))));
    const hasOwnRow = section.events.has(eventOf(row, other));
    return hasOwnRow ? trade : withOtherSide(trade, { ticker: other, qty: unitsIn(row, 'value') });
  },
};

const coinbase = {
  ...COINS,
  name: 'Coinbase',
  columns: {
    reference: ['ID'],
    date: ['Timestamp'],
    side: ['Transaction Type'],
    symbol: ['Asset'],
    qty: ['Quantity Transacted'],
    currency: ['Price Currency', 'Spot Price Currency'],
    total: ['Total (inclusive of fees and/or spread)'],
    notes: ['Notes'],
  },
  required: ['date', 'side', 'symbol', 'qty', 'currency', 'total'],
  read(row) {
    if (isCash(row.text('symbol'))) return [];
    if (!/^convert$/i.test(row.text('side'))) {
      const trade = readTrade(row, coinKindIn(row));
      const other = coinsIn(row.text('notes')?.match(/^(?:Bought|Sold) .+ for (\S+ \w+) on /i)?.[1]);
      const isSwap = other && !isCash(other.ticker) && OPPOSITE[trade.kind];
      const total = moneyIn(row, 'total');
      return isSwap ? withOtherSide(trade, { ...other, paid: total && [total] }) : trade;
    }
    const received = coinsIn(row.text('notes')?.match(/ to (\S+ \w+)/i)?.[1]);
    if (!received) throw row.problem('notes', 'does not say which coin was received');
    if (received.ticker === row.text('symbol')) return [];
    return withOtherSide({ ...readTrade(row, 'buy'), kind: 'sell' }, received);
  },
};

export const COIN_LAYOUTS = [coinspot, swyftx, coinbase];
