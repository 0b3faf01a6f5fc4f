import { useInfiniteQuery } from '@tanstack/react-query';
import { askNow, pagedQuery, useIsOnScreen, usePreference } from '../../hooks';
import { api } from '../../services/api';
import { store } from '../../store';
import { candlesEndpoint } from '../instrument';

const layoutPath = symbol => `/charts/${encodeURIComponent(symbol)}`;

export const layoutKey = symbol => ['chart-layout', symbol];
export const fetchLayout = symbol => api.get(layoutPath(symbol));
export const sendLayoutEdit = (symbol, edit) => api.patch(layoutPath(symbol), edit);

const FIRST_INTERVAL = '1D';
const PAGE_SIZE = 500;
const KEPT_MS = 5 * 60_000;

// A chart only places pixels, so its prices are plain numbers.
const toPlotted = ({ ts, open, high, low, close, volume }) => ({
  ts: Date.parse(ts),
  open: Number(open),
  high: Number(high),
  low: Number(low),
  close: Number(close),
  volume,
});

const oldestFirst = ({ pages }) => [...pages].reverse().flatMap(page => page.items.map(toPlotted));

export const useChartInterval = () => usePreference('chartInterval', FIRST_INTERVAL);

const candlesQuery = (symbol, interval) =>
  pagedQuery({
    queryKey: ['candles', symbol, interval],
    path: candlesEndpoint(symbol),
    params: { interval, limit: PAGE_SIZE },
    select: oldestFirst,
    structuralSharing: false,
    gcTime: KEPT_MS,
  });

/** History as one array, oldest first. Each further page is older. */
export const useCandles = (symbol, interval) =>
  useInfiniteQuery({
    ...candlesQuery(symbol, interval),
    // A hidden chart hears no ticks, so it fetches what it missed when it is shown again.
    enabled: useIsOnScreen(),
  });

export const prefetchCandles = symbol =>
  askNow(candlesQuery(symbol, store.getState().preferences.chartInterval ?? FIRST_INTERVAL));
