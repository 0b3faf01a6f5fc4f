import { FX_SYMBOL } from '@brolga/core/instruments/symbols';
import { valuingPrice } from '@brolga/core/market/quotes';
import { valueAccount, valuePosition } from '@brolga/core/valuation';
import { useQueries } from '@tanstack/react-query';
import { shallowEqual } from 'react-redux';
import { useQuote, useQuotes } from '../../hooks';
import { usePositionsQuery } from './queries';

// Smaller holdings keep the server's figures, so that a huge account stays within the limit on subscriptions.
const MOST_STREAMED = 100;

export const useFxRate = () => useQuote(FX_SYMBOL, valuingPrice);

export const byValue = (a, b) => Number(b.market_value_aud) - Number(a.market_value_aud);

function combine(queries) {
  const answers = queries.map(query => query.data);
  const symbols = answers
    .flatMap(answer => answer?.items ?? [])
    .sort(byValue)
    .map(position => position.symbol);
  return { answers, streamed: [...new Set(symbols)].slice(0, MOST_STREAMED).sort() };
}

/** Remembers `work`'s last result for each subject, since a screen shows one valuation in many places. */
function keepingLast(work) {
  const last = new WeakMap();
  return (subject, ...inputs) => {
    if (!shallowEqual(last.get(subject)?.inputs, inputs))
      last.set(subject, { inputs, result: work(subject, ...inputs) });
    return last.get(subject).result;
  };
}

const valuedInAud = keepingLast(valuePosition);
const valuedInOwnCurrency = keepingLast(valuePosition);
const valuedAccount = keepingLast(({ cash, totals }, fxRate, ...positions) =>
  valueAccount({ cash, positions, fxRate, closedDayChange: totals.closed_day_change }),
);

/** Each account's totals and positions at live prices. Every tick re-renders the caller, so keep it small. */
export function useValuations(accounts) {
  const positionsQuery = usePositionsQuery();
  const { answers, streamed } = useQueries({ queries: accounts.map(({ id }) => positionsQuery(id)), combine });
  const quotes = useQuotes(streamed);
  const liveRate = useFxRate();

  return accounts.map((account, index) => {
    if (!answers[index]) return { ...account, positions: [] };
    const { items, totals } = answers[index];
    const fxRate = liveRate ?? totals.fx_rate;
    const positions = items.map(held => (quotes[held.symbol] ? valuedInAud(held, quotes[held.symbol], fxRate) : held));
    return valuedAccount(answers[index], fxRate, ...positions);
  });
}

export const useValuation = account => useValuations([account])[0];

/** One position at its live price, in its own currency. */
export function useLivePosition(position) {
  const quote = useQuote(position.symbol);
  return quote ? valuedInOwnCurrency(position, quote) : position;
}
