import { HOUR_MS } from '@brolga/core/calendar/dates';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { pagedQuery, useApiQuery, usePolling } from '../../hooks';
import { api } from '../../services/api';
import { refreshAccount } from '../../services/cache/queryClient';
import { showFailure } from '../../shared';
import { accountSelected, selectAccountId } from '../../store/session';

export const isPaper = account => account?.type === 'paper';

// Changes are announced, but each account's total also drifts with prices.
export const useAccounts = () => useApiQuery(['accounts'], '/accounts', { meta: usePolling(5 * 60_000) });

/** The account that a record belongs to. It has only its id until the accounts have loaded. */
export const useAccountOf = record =>
  useAccounts().data?.items.find(account => account.id === record?.account_id) ?? { id: record?.account_id };

export const accountPartQuery = (accountId, part) => ({
  queryKey: ['accounts', accountId, part],
  queryFn: () => api.get(`/accounts/${accountId}/${part}`),
  enabled: Boolean(accountId),
});

/** Reads `part` under an account. It is read again whenever the account changes. */
export const useAccountPart = (accountId, part, options) =>
  useQuery({ ...accountPartQuery(accountId, part), ...options });

export const accountListQuery = (accountId, part, options) =>
  pagedQuery({
    queryKey: ['accounts', accountId, part, options?.params],
    path: `/accounts/${accountId}/${part}`,
    ...options,
  });

export const useAccountList = (...list) => useInfiniteQuery(accountListQuery(...list));

/** Sends a change to `path` under an account, and resolves once the screens show it. */
export async function changeAccount(account, method, path, body) {
  const result = await api[method](`/accounts/${account.id}${path}`, body);
  await refreshAccount(account.id);
  return result;
}

/** A change that needs no form. It stays pending until the account shows it, and a failure is shown as a toast. */
export const useAccountAction = (accountId, mutationFn) =>
  useMutation({ mutationFn, onSuccess: () => refreshAccount(accountId), onError: showFailure });

// Prices stream, but weights and what counts as today's trades come from the server.
export function usePositionsQuery() {
  const meta = usePolling(60_000);
  return accountId => ({ ...accountPartQuery(accountId, 'positions'), meta });
}

export const usePositions = accountId => useQuery(usePositionsQuery()(accountId));

// Days that have ended do not change, so the key is one that a trade does not refetch.
export const useDailyValues = accountId =>
  useQuery({
    ...accountPartQuery(accountId, 'daily-values'),
    queryKey: ['daily-values', { accountId }],
    staleTime: HOUR_MS,
  });

/** The account that the user chose, or else their first active real one. With `realOnly` it is never the paper one. */
export function useCurrentAccount({ realOnly = false } = {}) {
  const query = useAccounts();
  const dispatch = useDispatch();
  const chosenId = useSelector(selectAccountId);
  const select = useCallback(id => dispatch(accountSelected(id)), [dispatch]);

  // A withdrawn or rejected application leaves an empty, closed account behind. One that its holder closed shows only while chosen.
  const all = (query.data?.items ?? []).filter(
    account =>
      account.state !== 'closed' || Number(account.total_value) !== 0 || (account.closed_at && account.id === chosenId),
  );
  const real = all.filter(account => !isPaper(account));
  const accounts = realOnly ? real : [...real, ...all.filter(isPaper)];
  const account =
    accounts.find(({ id }) => id === chosenId) ?? real.find(({ state }) => state === 'active') ?? accounts[0];
  return { account, accounts, select, query };
}
