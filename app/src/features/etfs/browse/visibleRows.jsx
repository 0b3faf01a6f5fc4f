import { createContext, useContext, useMemo, useState, useSyncExternalStore } from 'react';
import { OnScreenContext, useIsOnScreen } from '../../../hooks/useIsOnScreen';
import { createSignal } from '../../../services/signal';

// One row past each edge has its price by the time that it is read.
const MARGIN = 1;
const VIEWABILITY = { minimumViewTime: 0 };

const VisibleSymbols = createContext([]);

function watchRange() {
  const range = createSignal([0, 0]);
  function onViewableItemsChanged({ viewableItems }) {
    const indexes = viewableItems.map(item => item.index);
    if (indexes.length > 0) range.set([Math.min(...indexes), Math.max(...indexes)]);
  }
  return { range, listProps: { onViewableItemsChanged, viewabilityConfig: VIEWABILITY } };
}

/** A recycling list keeps spare rows mounted, so mounted is not visible. Give the list `listProps`, and `VisibleFunds` the `range`. */
export const useVisibleRange = () => useState(watchRange)[0];

/** Only this renders again when other rows come into view, and not the list inside it. */
export function VisibleFunds({ funds, range, children }) {
  const [first, last] = useSyncExternalStore(range.subscribe, range.get);
  const symbols = useMemo(
    () => funds?.slice(Math.max(first - MARGIN, 0), last + MARGIN + 1).map(fund => fund.symbol) ?? [],
    [funds, first, last],
  );
  return <VisibleSymbols value={symbols}>{children}</VisibleSymbols>;
}

/** Prices inside stream only while the symbol's row can be seen. */
export function WhileVisible({ symbol, children }) {
  const isVisible = useContext(VisibleSymbols).includes(symbol);
  return <OnScreenContext value={useIsOnScreen() && isVisible}>{children}</OnScreenContext>;
}
