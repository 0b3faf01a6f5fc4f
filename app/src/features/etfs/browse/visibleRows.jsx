import { createContext, useCallback, useContext, useMemo, useState } from 'react';
import { OnScreenContext, useIsOnScreen } from '../../../hooks/useIsOnScreen';

// One row past each edge has its price by the time that it is read.
const MARGIN = 1;
const VIEWABILITY = { minimumViewTime: 0 };

export const VisibleSymbols = createContext([]);

/** A recycling list keeps spare rows mounted, so mounted is not visible. Give the list `listProps`. */
export function useVisibleSymbols(funds) {
  const [[first, last], setRange] = useState([0, 0]);
  const onViewableItemsChanged = useCallback(({ viewableItems }) => {
    const indexes = viewableItems.map(item => item.index);
    if (indexes.length > 0) setRange([Math.min(...indexes), Math.max(...indexes)]);
  }, []);
  const symbols = useMemo(
    () => funds?.slice(Math.max(first - MARGIN, 0), last + MARGIN + 1).map(fund => fund.symbol) ?? [],
    [funds, first, last],
  );
  return { symbols, listProps: { onViewableItemsChanged, viewabilityConfig: VIEWABILITY } };
}

/** Prices inside stream only while the symbol's row can be seen. */
export function WhileVisible({ symbol, children }) {
  const isVisible = useContext(VisibleSymbols).includes(symbol);
  return <OnScreenContext value={useIsOnScreen() && isVisible}>{children}</OnScreenContext>;
}
