import { createCalendar } from '@brolga/core/calendar/calendar';
import { sydneyDate } from '@brolga/core/calendar/dates';
import { ratesAt } from '@brolga/core/fees/rates';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { apiQuery, askNow, useIsOnScreen, usePagedQuery, usePolling } from '../../hooks';
import { api, guestApi } from '../../services/api';
import { queryClient } from '../../services/cache/queryClient';

const FIVE_MINUTES_MS = 5 * 60_000;
const TREND = { interval: '1D', limit: 30 };

const endpointOf = symbol => `/instruments/${encodeURIComponent(symbol)}`;
export const candlesEndpoint = symbol => `${endpointOf(symbol)}/candles`;

const instrumentQuery = symbol => apiQuery(['instruments', symbol], endpointOf(symbol));

export const useInstrument = symbol =>
  useQuery({ ...instrumentQuery(symbol), enabled: Boolean(symbol), meta: usePolling(FIVE_MINUTES_MS) });

export const prefetchInstrument = symbol => askNow(instrumentQuery(symbol));

/** Lets a list's copy stand in until the instrument is fetched, so that its screen opens at once, and offline too. */
export function rememberInstrument(listed) {
  // Positions and orders name an instrument without carrying all of it.
  if (!listed.state) return;
  queryClient.setQueryData(['instruments', listed.symbol], known => (known ? undefined : listed), { updatedAt: 0 });
}

const keyStatsQuery = symbol =>
  apiQuery(['instruments', symbol, 'stats'], `${endpointOf(symbol)}/stats`, { staleTime: FIVE_MINUTES_MS });

export const useKeyStats = symbol => useQuery({ ...keyStatsQuery(symbol), meta: usePolling(FIVE_MINUTES_MS) });
export const prefetchKeyStats = symbol => askNow(keyStatsQuery(symbol));

/** The last 30 daily closes, for a sparkline. */
export const useTrend = symbol =>
  useQuery({
    queryKey: ['instruments', symbol, 'trend'],
    queryFn: async () => (await api.get(candlesEndpoint(symbol), { params: TREND })).items.map(candle => candle.close),
    staleTime: FIVE_MINUTES_MS,
  });

export const fetchBestKnown = async () => (await api.get('/instruments', { params: { limit: 1 } })).items[0];

/** `filter` is a class, or one of the Search screen's filters. */
export function useInstrumentSearch({ search = '', filter, market, samples, limit = 40, enabled }) {
  const params = { q: search.trim() || undefined, class: filter, market, samples, limit };
  return usePagedQuery({
    queryKey: ['instrument-search', params],
    path: '/instruments',
    params,
    enabled,
    placeholderData: keepPreviousData,
    staleTime: FIVE_MINUTES_MS,
    meta: { persist: !params.q },
  });
}

function toRules({ now, fees, closures, halts, fx_rate: fxRate }) {
  return { now: new Date(now), calendar: createCalendar(closures), rates: ratesAt(fees, now), halts, fxRate };
}

export const fetchTradingRules = () => guestApi.get('/trading-rules');

/** What core's rules need from the server. `now` is the server's time, since a device's clock may be wrong. */
export const useTradingRules = options =>
  useQuery({
    queryKey: ['trading-rules'],
    queryFn: fetchTradingRules,
    select: toRules,
    staleTime: 2000,
    refetchInterval: 10_000,
    subscribed: useIsOnScreen(),
    ...options,
  });

/** The server's Sydney date. */
export const useToday = () => sydneyDate(useTradingRules().data?.now ?? new Date());
