import { withQuote } from '@brolga/core/charts/liveCandle';
import { INTERVAL_MS } from '@brolga/core/market/candles';
import { useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useQuote } from '../../hooks';
import { useTradingRules } from '../instrument';

/** The fetched history, with its last candle and any after it kept up to date from the quote stream. */
export function useLiveCandles({ data: history, refetch }, instrument, interval, splitTime) {
  const calendar = useTradingRules().data?.calendar;
  const quote = useQuote(calendar && instrument.symbol);
  const fetched = history.at(-1);
  const [live, setLive] = useState({ fetched, tail: history.slice(-1) });

  const isRefetched = !shallowEqual(live.fetched, fetched);
  if (isRefetched || live.quote !== quote) {
    const tail = isRefetched ? history.slice(-1) : live.tail;
    // History already holds a quote from before it was fetched, and after a split holds it in other units.
    const isNew = quote && quote !== live.quote && Date.parse(quote.ts) > splitTime;
    const isTrade = isNew && calendar.sessionFor(instrument, new Date(quote.ts)).isOpen;
    const chart = { interval, market: instrument.market };
    setLive({ fetched, quote, tail: isTrade ? withQuote(tail, quote, live.quote, chart) : tail });
  }

  // Candles that went by unseen, as while the feed was down, may be known to the server.
  const { tail } = live;
  const gapEndsAt = tail.at(-1)?.ts - tail.at(-2)?.ts > 1.5 * INTERVAL_MS[interval] && tail.at(-1).ts;
  useEffect(() => {
    if (gapEndsAt) refetch();
  }, [gapEndsAt, refetch]);

  return useMemo(() => history.slice(0, -1).concat(tail), [history, tail]);
}
