import { valuingPrice } from '#core/market/quotes';
import { dec } from '#core/money';

/** Quotes that a person or a test has fixed. Earlier pins are kept, so that past valuations see what held then. */
export function createPins(journal, clock) {
  const current = journal.table('pins');
  const pastOf = symbol => journal.table(`pinned ${symbol}`);

  function note(symbol, last) {
    const since = clock.now().getTime();
    pastOf(symbol).set(since, { since, last });
  }

  return {
    get: current.get,
    all: current.values,
    set(symbol, { bid, ask, last, size }) {
      current.set(symbol, { symbol, bid, ask, last, size });
      note(symbol, valuingPrice(current.get(symbol)));
    },
    remove(symbol) {
      current.delete(symbol);
      note(symbol, undefined);
    },
    /** Counts a fill against the pin's size. */
    use(symbol, qty) {
      const pin = current.get(symbol);
      if (pin?.size !== undefined) current.set(symbol, { ...pin, size: dec(pin.size).minus(qty).toFixed() });
    },
    /** Gives a function from a moment to the last price that was pinned then, if any. */
    history(symbol) {
      const past = pastOf(symbol).values();
      return ms => past.findLast(({ since }) => since <= ms)?.last;
    },
  };
}
