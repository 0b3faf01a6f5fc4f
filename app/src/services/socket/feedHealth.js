import { FX_SYMBOL, marketOf } from '@brolga/core/instruments/symbols';
import { createSignal } from '../signal';
import { quoteBoard } from './quoteBoard';

export const DELAYED_AFTER_MS = 10_000;

/** `stream` is connecting, live or delayed. `silentMarkets` are those whose prices the server itself has lost. */
export const feedHealth = createSignal({ stream: 'connecting', silentMarkets: [] });

export function feedStatusOf(market) {
  const { stream, silentMarkets } = feedHealth.get();
  const isSilent = market ? silentMarkets.includes(market) : silentMarkets.length > 0;
  return isSilent ? 'delayed' : stream;
}

// The exchange rate belongs to no market, so only a broken stream delays it.
const statusOfSymbol = symbol => (symbol === FX_SYMBOL ? feedHealth.get().stream : feedStatusOf(marketOf(symbol)));

/** Whether any price on show has stopped. Only the screen in front watches prices. */
export const shownPricesDelayed = {
  get: () => feedStatusOf() === 'delayed' && quoteBoard.watchedSymbols().map(statusOfSymbol).includes('delayed'),
  subscribe(listener) {
    const stops = [feedHealth.subscribe(listener), quoteBoard.onWatchersChanged(listener)];
    return () => stops.forEach(stop => stop());
  },
};
