import { useState } from 'react';
import { useSocketEvent } from '../../hooks';
import { queryClient, refresh } from '../../services/cache/queryClient';
import { layoutKey } from './queries';

/** Reads a chart afresh when its symbol splits. Gives the time of such a split in milliseconds, or 0. */
export function useSplitTime(symbol) {
  const [splitTime, setSplitTime] = useState(0);
  useSocketEvent('split', split => {
    if (split.symbol === symbol) setSplitTime(Date.parse(split.at));
    queryClient.resetQueries({ queryKey: ['candles', split.symbol] });
    refresh({ queryKey: layoutKey(split.symbol) });
  });
  return splitTime;
}
