import { createCalendar } from '@brolga/core/calendar/calendar';
import { ratesAt } from '@brolga/core/fees/rates';
import { useQuery } from '@tanstack/react-query';
import { useIsOnScreen } from '../../hooks';
import { guestApi } from '../../services/api';

function select({ now, fees, closures, halts, fx_rate: fxRate }) {
  return { now: new Date(now), calendar: createCalendar(closures), rates: ratesAt(fees, now), halts, fxRate };
}

/** What core's rules need from the server. `now` is the server's time, since a device's clock may be wrong. */
export const useTradingRules = () =>
  useQuery({
    queryKey: ['trading-rules'],
    queryFn: () => guestApi.get('/trading-rules'),
    select,
    staleTime: 2000,
    refetchInterval: 10_000,
    subscribed: useIsOnScreen(),
  });
