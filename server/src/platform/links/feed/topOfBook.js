import { DAY_MS, HOUR_MS } from '#core/calendar/dates';
import { readDecimal, readTime, Type } from '#platform/fix';

/** MDEntryType codes, by the field of a quote that each gives. FIX 4.2 lacks the two that give sizes. */
export const PRICE_ENTRIES = { bid: '0', ask: '1', last: '2', open: '4', prev_close: '5', high: '7', low: '8' };
export const SIZE_ENTRIES = { volume: 'B', open_interest: 'C' };

const FIELDS = new Map(Object.entries({ ...PRICE_ENTRIES, ...SIZE_ENTRIES }).map(([field, code]) => [code, field]));
const DELETE = '2';
const LARGEST_SIZE = 1e15;
const TIMED = ['bid', 'ask', 'last'];

/** A volume or a count, unless it is unreadable or beyond what can be stored. */
function readSize(text) {
  const size = readDecimal(text);
  return size >= 0 && size <= LARGEST_SIZE ? size : undefined;
}

function timeOf(entry, message) {
  const time = entry.get('MDEntryTime');
  const sendingTime = message.get('SendingTime');
  const date = entry.get('MDEntryDate');
  const at = time && readTime(`${date ?? sendingTime.slice(0, 8)}-${time}`)?.getTime();
  // A time just before midnight, in a message sent just after it.
  return at && !date && at - readTime(sendingTime) > HOUR_MS ? at - DAY_MS : at;
}

// Only the order of two prices is needed here, which floats keep.
const isBetter = (field, price, best) =>
  field === 'bid' ? Number(price) > Number(best) : Number(price) < Number(best);

/** A print that is flagged, as an average-price or late-reported trade is, counts towards volume and sets no price. */
function applyTrade(book, entry, price, regularTrades) {
  book.tradedSinceSnapshot = (book.tradedSinceSnapshot ?? 0) + Number(readSize(entry.get('MDEntrySize')) ?? 0);
  const conditions = entry.get('TradeCondition')?.match(/\S+/g) ?? [];
  if (!conditions.every(condition => regularTrades.includes(condition))) {
    book.last ??= book.lastBeforeSnapshot;
    return;
  }
  book.last = price;
  if (Number(price) > Number(book.high)) book.high = price;
  if (Number(price) > 0 && Number(price) < Number(book.low)) book.low = price;
}

/**
 * One instrument's best prices after the `entries` of `message`. The order of messages decides what is current, since
 * quotes and trades are stamped by different clocks, so the book's time never goes back.
 */
export function applyEntries(before, entries, message, { regularTrades }) {
  const isSnapshot = message.type === Type.MarketDataSnapshot;
  const book = isSnapshot
    ? { volume: readSize(message.get('TotalVolumeTraded')), lastBeforeSnapshot: before.last }
    : { ...before };
  const sidesSet = new Set();
  const times = [];
  for (const entry of entries) {
    const field = FIELDS.get(entry.get('MDEntryType'));
    const price = readDecimal(entry.get('MDEntryPx'));
    const isSide = field === 'bid' || field === 'ask';
    if (TIMED.includes(field)) times.push(timeOf(entry, message) ?? 0);
    book.volume = readSize(entry.get('TotalVolumeTraded')) ?? book.volume;

    if (entry.get('MDUpdateAction') === DELETE) {
      if (isSide && !sidesSet.has(field) && (!price || price === book[field])) delete book[field];
    } else if (isSide) {
      if (!sidesSet.has(field) || isBetter(field, price, book[field])) book[field] = price;
      sidesSet.add(field);
    } else if (field === 'last') applyTrade(book, entry, price, regularTrades);
    else if (field) book[field] = field in SIZE_ENTRIES ? readSize(entry.get('MDEntrySize')) : price;
  }
  const stamped = times.length > 0 ? times.reduce((latest, time) => Math.max(latest, time)) : before.quotedAt;
  book.quotedAt = Math.max(before.quotedAt ?? 0, stamped || readTime(message.get('SendingTime')));
  return book;
}

/** An empty side is given as zero, so that the quote is dropped and counted like any other unusable one. */
export function quoteOf(symbol, book) {
  const { bid = '0', ask = '0', last, open, high, low, prev_close, open_interest, quotedAt } = book;
  return {
    ...{ symbol, bid, ask, last, open, high, low, prev_close },
    volume: book.volume ?? book.tradedSinceSnapshot,
    ts: new Date(quotedAt),
    ...(open_interest && { open_interest: Math.floor(Number(open_interest)) }),
  };
}
