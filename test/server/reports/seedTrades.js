import { DAY_MS, startOfSydneyDay } from '#core/calendar/dates';
import { dec, toCents } from '#core/money';
import { firstDayOf } from '#core/tax/years';
import { acquire, dispose, holdingRows } from '../../../server/src/money/books/holdings.js';

const COINS = { 'BTC-USD': 100_000, 'ETH-USD': 3500, 'SOL-USD': 160, 'LTC-USD': 95, 'LINK-USD': 15 };
const SYMBOLS = Object.keys(COINS);
const RATE = '0.65';
const PER_COMMAND = 1000;
// Trades share their instants, as the fills of a basket do, so that some ties fall across the pages of a report.
const PER_INSTANT = 3;

function bookTrade(book, index, at) {
  const symbol = SYMBOLS[index % SYMBOLS.length];
  const isBuy = Math.floor(index / SYMBOLS.length) % 2 === 0;
  const qty = isBuy
    ? dec(100_000 + ((index * 7919) % 900_000)).div(1e6)
    : dec(book.position(symbol).qty).times('0.9').round(8);
  const price = dec(COINS[symbol])
    .times(9000 + ((index * 31) % 2000))
    .div(10_000);
  const [value, spread] = [toCents(qty.times(price)), dec('0.30')];
  const amount = isBuy ? value.plus(spread) : value.minus(spread);
  const description = `${isBuy ? 'Bought' : 'Sold'} ${qty} ${symbol} at ${price}`;
  const entry = { currency: 'USD', effectiveAt: at };
  book.post({ ...entry, kind: 'trade', contra: 'crypto_provider', amount: isBuy ? value.neg() : value, description });
  book.post({
    ...entry,
    kind: 'spread',
    contra: 'crypto_spread',
    amount: spread.neg(),
    description: `Spread on ${symbol}`,
  });
  (isBuy ? acquire : dispose)(book, {
    symbol,
    qty,
    amount,
    amountAud: toCents(amount.div(RATE)),
    fxRate: RATE,
    contra: 'crypto_provider',
    description,
    at,
  });
}

/** Books `count` crypto trades across a financial year, straight through the books: half buys and half sales. */
export async function seedTrades({ books }, { account_id: id, user_id }, { count, year }) {
  const start = startOfSydneyDay(firstDayOf(year));
  const instantOf = index => new Date(start.getTime() + ((index - (index % PER_INSTANT)) * 364 * DAY_MS) / count);
  for (let first = 0; first < count; first += PER_COMMAND) {
    await books.run({
      account: { id, user_id },
      load: SYMBOLS.flatMap(symbol => holdingRows(id, symbol)),
      decide(book) {
        if (first === 0)
          book.post({
            currency: 'USD',
            amount: '50000000',
            contra: 'bank',
            kind: 'deposit',
            description: 'Deposit',
            effectiveAt: start,
          });
        for (let index = first; index < Math.min(first + PER_COMMAND, count); index += 1)
          bookTrade(book, index, instantOf(index));
      },
    });
  }
}
