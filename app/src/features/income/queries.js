import { HOUR_MS } from '@brolga/core/calendar/dates';
import { reinvestmentApproval, spendsIncome } from '@brolga/core/plans/reinvestment';
import { useMutation } from '@tanstack/react-query';
import { useApiQuery, usePolling } from '../../hooks';
import { changeAccount, useAccountList, useAccountPart } from '../accounts';
import { useApproval } from '../approval';

/** `params` is a financial `year`, a `symbol`, or both. */
export const usePayments = (account, params) => useAccountList(account.id, 'income', { params });
export const useIncomeSummary = account => useAccountPart(account.id, 'income/summary');

export const usePaymentHistory = symbol =>
  useApiQuery(['instruments', symbol, 'dividends'], `/instruments/${encodeURIComponent(symbol)}/dividends`, {
    meta: usePolling(HOUR_MS),
  });

export const useChoices = (account, options) => useAccountPart(account.id, 'reinvestment', options);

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
