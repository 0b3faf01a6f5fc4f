import { keepPreviousData } from '@tanstack/react-query';
import { useApiQuery, usePolling } from '../../hooks';
import { useToday } from '../instrument';
import { PERIODS } from './performance/periods';

const MOST_POINTS = 400;

/** How an account has done over one of `PERIODS`, up to now. */
export function usePerformance(accountId, period, benchmark) {
  const today = useToday();
  const params = { from: PERIODS[period](today), benchmark, max_points: MOST_POINTS };
  return useApiQuery(['accounts', accountId, 'performance', params], `/accounts/${accountId}/performance`, {
    params,
    placeholderData: keepPreviousData,
    meta: usePolling(60_000),
  });
}
