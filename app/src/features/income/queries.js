import { HOUR_MS } from '@brolga/core/calendar/dates';
import { reinvestmentApproval, spendsIncome } from '@brolga/core/plans/reinvestment';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { apiQuery, askNow, usePolling } from '../../hooks';
import { accountListQuery, accountPartQuery, changeAccount } from '../accounts';
import { useApproval } from '../approval';

/** `params` is a financial `year`, a `symbol`, or both. */
export const usePayments = (account, params, options) =>
  useInfiniteQuery(askNow(accountListQuery(account.id, 'income', { params, ...options })));
export const useIncomeSummary = account => useQuery(askNow(accountPartQuery(account.id, 'income/summary')));

const historyQuery = symbol =>
  apiQuery(['instruments', symbol, 'dividends'], `/instruments/${encodeURIComponent(symbol)}/dividends`);

export const usePaymentHistory = symbol => useQuery({ ...historyQuery(symbol), meta: usePolling(HOUR_MS) });
export const prefetchPaymentHistory = symbol => askNow(historyQuery(symbol));

export const useChoices = (account, options) =>
  useQuery(askNow({ ...accountPartQuery(account.id, 'reinvestment'), ...options }));

/** Saves a holding's `choice`, or without a `symbol` the account's. One that spends income is approved in `words`. */
export function useChooseIncome(account, symbol) {
  const approve = useApproval();
  const path = symbol ? `/reinvestment/${encodeURIComponent(symbol)}` : '/reinvestment';
  return useMutation({
    mutationFn({ choice, ...words }) {
      const send = approval => changeAccount(account, 'put', path, { ...choice, approval });
      if (!spendsIncome(choice)) return send();
      return approve({ ...words, subject: reinvestmentApproval(account.id, symbol, choice), send });
    },
  });
}
