import { useEffect } from 'react';
import { useIsOnScreen } from '../../hooks';
import { createSignal } from '../../services/signal';

/** The `{ symbol, price }` of the limit or stop in the form in view, for the chart beside it. */
export const typedPrice = createSignal(null);

export function useShowTypedPrice(symbol, price) {
  const isOnScreen = useIsOnScreen();
  useEffect(() => {
    if (!isOnScreen || !price) return;
    typedPrice.set({ symbol, price });
    return () => typedPrice.set(null);
  }, [isOnScreen, symbol, price]);
}
