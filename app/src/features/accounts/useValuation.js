import { FX_SYMBOL } from '@brolga/core/instruments/symbols';
import { valuingPrice } from '@brolga/core/market/quotes';
import { valueAccount, valuePosition } from '@brolga/core/valuation';
import { useMemo } from 'react';
import { useQuote, useQuotes } from '../../hooks';
import { usePositions } from './queries';

// Smaller holdings keep the server's figures, so that a huge account stays within the limit on subscriptions.
const MOST_STREAMED = 100;

export const useFxRate = () => useQuote(FX_SYMBOL, valuingPrice);

export const byValue = (a, b) => Number(b.market_value_aud) - Number(a.market_value_aud);

/** An account's totals and positions at live prices. Every tick re-renders the caller, so keep it small. */
export function useValuation(account) {
  const { data } = usePositions(account.id);
  const streamed = useMemo(
    () =>
      [...(data?.items ?? [])]
        .sort(byValue)
        .slice(0, MOST_STREAMED)
        .map(position => position.symbol),
    [data],
  );
  const quotes = useQuotes(streamed);
  const fxRate = useFxRate() ?? account.fx_rate;

  return useMemo(() => {
    if (!data) return { ...account, positions: [] };
    const positions = data.items.map(position =>
      quotes[position.symbol] ? valuePosition(position, quotes[position.symbol], fxRate) : position,
    );
    return valueAccount({ cash: data.cash, positions, fxRate });
  }, [account, data, quotes, fxRate]);
}
