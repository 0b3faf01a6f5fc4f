import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsOnScreen, usePagedQuery, usePolling } from '../../hooks';
import { openPath } from '../../navigation';
import { api } from '../../services/api';
import { queryClient, refreshAccount } from '../../services/cache/queryClient';
import { showToast } from '../../shared';
import { useAccounts } from '../accounts/queries';

const RATE_REFRESH_MS = 15_000;
// The value of a plan or basket drifts with prices, unannounced.
const REVALUE_MS = 60_000;
// Bank details stay off the device's disk.
const NOT_KEPT = { meta: { persist: false } };

const keyOf = (accountId, part) => ['accounts', accountId, part];

export const useAccountQuery = (accountId, part, options) =>
  useQuery({
    queryKey: keyOf(accountId, part),
    queryFn: () => api.get(`/accounts/${accountId}/${part}`),
    meta: usePolling(REVALUE_MS),
    ...options,
  });
export const useAccountList = (accountId, part, options) =>
  usePagedQuery({ queryKey: keyOf(accountId, part), path: `/accounts/${accountId}/${part}`, ...options });
/** One transfer, plan, basket or run. `kind` is the first part of its route. */
export const useRecord = (kind, id, options) =>
  useQuery({
    queryKey: [kind, id],
    queryFn: () => api.get(`/${kind}/${encodeURIComponent(id)}`),
    meta: usePolling(REVALUE_MS),
    ...options,
  });

/** The account that a record belongs to. It has only its id until the accounts have loaded. */
export const useAccountOf = record =>
  useAccounts().data?.items.find(account => account.id === record?.account_id) ?? { id: record?.account_id };

export const useFunding = accountId => useAccountQuery(accountId, 'funding');
export const useBankAccounts = accountId => useAccountQuery(accountId, 'bank-accounts', NOT_KEPT);
export const useTransfers = accountId => useAccountList(accountId, 'transfers', NOT_KEPT);
export const useYieldDays = accountId => useAccountList(accountId, 'yield-days');
export const useTransfer = id => useRecord('transfers', id, NOT_KEPT);

export const useConversionRate = accountId =>
  useQuery({
    ...NOT_KEPT,
    // Apart from the account's other queries, so that a fill elsewhere does not change the rate on show.
    queryKey: ['conversion-rate', { accountId }],
    queryFn: () => api.get(`/accounts/${accountId}/conversion-rate`),
    gcTime: 0,
    refetchInterval: RATE_REFRESH_MS,
    subscribed: useIsOnScreen(),
  });

/** A change that needs no form. It stays pending until the account shows it, and a failure is shown as a toast. */
export const useAccountAction = (accountId, mutationFn) =>
  useMutation({ mutationFn, onSuccess: () => refreshAccount(accountId), onError: error => showToast(error.message) });

/** Takes in a record that the server has just saved. */
export function remember(kind, record) {
  queryClient.setQueryData([kind, record.id], record);
  refreshAccount(record.account_id);
}

/** Leaves a form for the page of the record that it made. */
export function showSaved(kind, record) {
  remember(kind, record);
  openPath(`/${kind}/${record.id}`, { replace: true });
}
