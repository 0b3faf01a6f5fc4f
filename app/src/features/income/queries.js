import { HOUR_MS } from '@brolga/core/calendar/dates';
import { useApiQuery, usePolling } from '../../hooks';
import { useAccountList, useAccountPart } from '../accounts';

/** `params` is a financial `year`, a `symbol`, or both. */
export const usePayments = (account, params) => useAccountList(account.id, 'income', { params });
export const useIncomeSummary = account => useAccountPart(account.id, 'income/summary');

export const usePaymentHistory = symbol =>
  useApiQuery(['instruments', symbol, 'dividends'], `/instruments/${encodeURIComponent(symbol)}/dividends`, {
    meta: usePolling(HOUR_MS),
  });
