import { hasExpired } from '@brolga/core/orders/checks';
import { useQuery } from '@tanstack/react-query';
import i18next from 'i18next';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { UNREAD } from '../../hooks';
import { preferencesChanged } from '../../store/preferences';
import { fetchBestKnown, useInstrument, useTradingRules } from '../instrument';
import { fetchWatchlist } from '../watchlist';

const isLasting = instrument => instrument.state !== 'delisted' && !instrument.expiry;

async function findDefault() {
  const watched = (await fetchWatchlist()).items.find(isLasting);
  const instrument = watched ?? (await fetchBestKnown());
  if (!instrument) throw new Error(i18next.t('search:noneListed'));
  return instrument.symbol;
}

function useIsGone({ data: instrument, error }) {
  // The rules are read again every few seconds, which would draw the whole screen again. Only an option needs them.
  const rules = useTradingRules(instrument?.expiry ? {} : UNREAD);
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
  const dispatch = useDispatch();
  const lastSymbol = useSelector(state => (asked ? undefined : state.preferences.tradeSymbol));
  const isLastGone = useIsGone(useInstrument(lastSymbol));
  const wanted = asked ?? (isLastGone ? undefined : lastSymbol);
  const fallback = useQuery({ queryKey: ['default-symbol'], queryFn: findDefault, enabled: !wanted });
  const symbol = wanted ?? fallback.data;
  const query = useInstrument(symbol);

  const toRemember = !useIsGone(query) && query.data?.symbol;
  useEffect(() => {
    if (toRemember) dispatch(preferencesChanged({ tradeSymbol: toRemember }));
  }, [toRemember, dispatch]);

  return { symbol, query: symbol ? query : fallback };
}
