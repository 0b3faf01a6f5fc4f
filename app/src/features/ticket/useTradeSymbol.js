import { hasExpired } from '@brolga/core/orders/checks';
import { useQuery } from '@tanstack/react-query';
import i18next from 'i18next';
import { useEffect } from 'react';
import { usePreference } from '../../hooks';
import { fetchBestKnown, useInstrument, useTradingRules } from '../instrument';
import { fetchWatchlist } from '../watchlist';

const isLasting = instrument => instrument.state !== 'delisted' && !instrument.expiry;

async function findDefault() {
  const watched = (await fetchWatchlist()).items.find(isLasting);
  const instrument = watched ?? (await fetchBestKnown());
  if (!instrument) throw new Error(i18next.t('search:noneListed'));
  return instrument.symbol;
}

function isGone({ data: instrument, error }, rules) {
  if (!instrument?.expiry) return error?.code === 'not_found' || instrument?.state === 'delisted';
  const { calendar, now } = rules.data ?? {};
  return (
    instrument.state === 'delisted' || (Boolean(now) && hasExpired(instrument, calendar.sessionFor(instrument, now)))
  );
}

/**
 * The `symbol` to trade and the `query` of its instrument. Unless one is `asked` for, it is the last one shown while
 * that still trades, or else the top of the watchlist, or else the best-known listing.
 */
export function useTradeSymbol(asked) {
  const rules = useTradingRules();
  const [lastSymbol, setLastSymbol] = usePreference('tradeSymbol');
  const last = useInstrument(asked ? undefined : lastSymbol);
  const wanted = asked ?? (isGone(last, rules) ? undefined : lastSymbol);
  const fallback = useQuery({ queryKey: ['default-symbol'], queryFn: findDefault, enabled: !wanted });
  const symbol = wanted ?? fallback.data;
  const query = useInstrument(symbol);

  const toRemember = !isGone(query, rules) && query.data?.symbol;
  useEffect(() => {
    if (toRemember) setLastSymbol(toRemember);
  }, [toRemember, setLastSymbol]);

  return { symbol, query: symbol ? query : fallback };
}
