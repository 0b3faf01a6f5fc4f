import { shallowEqual } from 'react-redux';
import { createListeners } from './listeners';

const BATCH_MS = 50;
const MOST_QUOTES = 1000;

// In order of arrival, so that the quote heard longest ago is the first to go.
const quotes = new Map();
const arrivals = new Map();
const watchers = createListeners();
const events = createListeners();
let batchTimer = null;

function flush() {
  batchTimer = null;
  const changed = [...arrivals.values()].filter(quote => !shallowEqual(quote, quotes.get(quote.symbol)));
  arrivals.clear();
  for (const quote of changed) {
    quotes.delete(quote.symbol);
    quotes.set(quote.symbol, quote);
  }
  forgetOldest();
  for (const quote of changed) watchers.call(quote.symbol, quote);
  if (changed.length > 0) events.call('flush');
}

function forgetOldest() {
  if (quotes.size <= MOST_QUOTES) return;
  const watched = new Set(watchers.keys());
  for (const symbol of quotes.keys()) {
    if (quotes.size > MOST_QUOTES && !watched.has(symbol)) quotes.delete(symbol);
  }
}

/** The latest quote of each symbol. Ticks are applied in batches, and reach only the watchers of their symbol. */
export const quoteBoard = {
  get: symbol => quotes.get(symbol),
  latest: () => [...quotes.values()],
  watchedSymbols: watchers.keys,
  onFlush: listener => events.add('flush', listener),
  onWatchersChanged: listener => events.add('watchers', listener),

  /** The symbol streams for as long as anybody watches it. */
  watch(symbol, listener) {
    const remove = watchers.add(symbol, listener);
    events.call('watchers');
    return () => {
      remove();
      events.call('watchers');
    };
  },

  receive(quote) {
    arrivals.set(quote.symbol, quote);
    batchTimer ??= setTimeout(flush, BATCH_MS);
  },

  forget(symbol) {
    arrivals.delete(symbol);
    quotes.delete(symbol);
  },

  restore(saved) {
    for (const quote of saved) quotes.set(quote.symbol, quote);
  },

  clear() {
    arrivals.clear();
    quotes.clear();
  },
};
