import { dec, sumOf } from '#core/money';
import { kindIn, missing, momentIn, moneyIn, unitsIn } from './cells.js';

const US_EXCHANGE = /^(?:usa?|nasdaq|nyse|amex|arca|bats|cboe|otc|xnas|xnys)/i;
// A total may differ from its parts by a rounded price, or by a fee that has no column.
const TOLERANCE = { share: '0.1', dollars: 150 };

function marketIn(row) {
  const name = row.text('market');
  if (name === null) return /asx/i.test(row.heading('symbol')) ? 'ASX' : undefined;
  if (/^(?:x?asx|aus?$|cxa|chi-?x)|australia/i.test(name)) return 'ASX';
  if (US_EXCHANGE.test(name)) return 'US';
  if (/crypto/i.test(name)) return 'CRYPTO';
  throw row.problem('market', 'is not a market that Brolga trades');
}

function feesIn(row) {
  const [fee, gst, ...others] = ['fee', 'gst', 'other_fee', 'levy'].map(column => moneyIn(row, column));
  // GST is a tenth of a fee that leaves it out, and an eleventh of one that has it.
  const isOnTop = (fee ?? others[0])?.amount < 10.5 * gst?.amount;
  return [fee, isOnTop && gst, ...others].filter(Boolean);
}

/**
 * The amounts that make up a purchase's cost, or null if the row has none. A `total` has the fees inside it. Whether
 * a `value` does is told from the price.
 */
function paidIn(row, qty, price) {
  const fees = feesIn(row);
  const total = moneyIn(row, 'total');
  const stated = total ?? moneyIn(row, 'value');
  const gross = price && dec(price.amount).times(qty);
  if (!stated) return price && [{ ...price, amount: gross.toFixed() }, ...fees];
  if (!price || [price, ...fees].some(part => part.currency !== stated.currency))
    return total ? [total] : [stated, ...fees];

  const withFees = gross.plus(sumOf(fees, 'amount'));
  const [offGross, offTotal] = [gross, withFees].map(expected => expected.minus(stated.amount).abs());
  if (offTotal.gt(withFees.times(TOLERANCE.share).plus(TOLERANCE.dollars)))
    throw row.problem(total ? 'total' : 'value', 'is far from the units times the price');
  return offGross.lt(offTotal) ? [stated, ...fees] : [stated];
}

export function readTrade(row, kind = kindIn(row)) {
  const ticker = row.text('symbol');
  if (ticker === null) throw missing(row, 'symbol');
  const qty = unitsIn(row);
  const price = moneyIn(row, 'price');
  return {
    ...momentIn(row),
    ticker,
    market: marketIn(row),
    currency: price?.currency ?? row.text('currency')?.toUpperCase(),
    kind,
    qty,
    price: price?.amount,
    paid: kind === 'buy' ? paidIn(row, qty, price) : null,
    reference: row.text('reference')?.replace(/^0+/, ''),
  };
}
