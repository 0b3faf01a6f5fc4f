import { useIsOnScreen, usePagedQuery } from '../../hooks';
import { api } from '../../services/api';
import { candlesEndpoint } from '../instrument';

const layoutPath = symbol => `/charts/${encodeURIComponent(symbol)}`;

export const layoutKey = symbol => ['chart-layout', symbol];
export const fetchLayout = symbol => api.get(layoutPath(symbol));
export const sendLayoutEdit = (symbol, edit) => api.patch(layoutPath(symbol), edit);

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

/** History as one array, oldest first. Each further page is older. */
export const useCandles = (symbol, interval) =>
  usePagedQuery({
    queryKey: ['candles', symbol, interval],
    path: candlesEndpoint(symbol),
    params: { interval, limit: PAGE_SIZE },
    select: oldestFirst,
    structuralSharing: false,
    gcTime: KEPT_MS,
    // A hidden chart hears no ticks, so it fetches what it missed when it is shown again.
    enabled: useIsOnScreen(),
  });
