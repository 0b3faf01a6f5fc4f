import { useEffect } from 'react';
import { useIsOnScreen } from '../../hooks';
import { createSignal } from '../../services/signal';

/** The `{ symbol, price }` of the limit on the ticket in view, for the chart beside it. */
export const typedLimit = createSignal(null);

export function useShowLimit({ symbol, limit_price: price }) {
  const isOnScreen = useIsOnScreen();
  useEffect(() => {
    if (!isOnScreen || !price) return;
    typedLimit.set({ symbol, price });
    return () => typedLimit.set(null);
  }, [isOnScreen, symbol, price]);
}
