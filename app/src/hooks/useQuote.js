import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import { quoteBoard } from '../services/socket/quoteBoard';
import { useIsOnScreen } from './useIsOnScreen';

const symbolsIn = list => (list ? list.split(',') : []);

// A hidden screen keeps its last prices, and neither streams nor renders.
function useWatcher(list) {
  const isOnScreen = useIsOnScreen();
  return useCallback(
    changed => {
      const stops = isOnScreen ? symbolsIn(list).map(symbol => quoteBoard.watch(symbol, changed)) : [];
      return () => stops.forEach(stop => stop());
    },
    [list, isOnScreen],
  );
}

/**
 * A symbol's live quote, or its last known one; undefined until there is one. Each tick re-renders the caller, so
 * call it in the smallest component that shows the price. `select` narrows that to changes of one plain value.
 */
export function useQuote(symbol, select) {
  return useSyncExternalStore(useWatcher(symbol), () => {
    const quote = quoteBoard.get(symbol);
    return quote && select ? select(quote) : quote;
  });
}

/** `{ [symbol]: quote }`, for a figure that depends on several prices. */
export function useQuotes(symbols) {
  const list = symbols.join(',');
  const read = useMemo(() => {
    let shown = {};
    return () => {
      const known = symbolsIn(list).map(quoteBoard.get).filter(Boolean);
      const latest = Object.fromEntries(known.map(quote => [quote.symbol, quote]));
      if (!shallowEqual(latest, shown)) shown = latest;
      return shown;
    };
  }, [list]);
  return useSyncExternalStore(useWatcher(list), read);
}
