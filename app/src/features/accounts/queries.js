import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { api } from '../../services/api';
import { accountSelected, selectAccountId } from '../../store/session';

export const isPaper = account => account?.type === 'paper';

export const useAccounts = () => useQuery({ queryKey: ['accounts'], queryFn: () => api.get('/accounts') });

const useAccountPart = (accountId, part) =>
  useQuery({
    queryKey: ['accounts', accountId, part],
    queryFn: () => api.get(`/accounts/${accountId}/${part}`),
    enabled: Boolean(accountId),
  });

export const useCash = accountId => useAccountPart(accountId, 'cash');
export const usePositions = accountId => useAccountPart(accountId, 'positions');

/** The account that the user chose, or else their first active real one. With `realOnly` it is never the paper one. */
export function useCurrentAccount({ realOnly = false } = {}) {
  const query = useAccounts();
  const dispatch = useDispatch();
  const chosenId = useSelector(selectAccountId);
  const select = useCallback(id => dispatch(accountSelected(id)), [dispatch]);

  const all = query.data?.items ?? [];
  const real = all.filter(account => !isPaper(account));
  const accounts = realOnly ? real : [...real, ...all.filter(isPaper)];
  const account =
    accounts.find(({ id }) => id === chosenId) ?? real.find(({ state }) => state === 'active') ?? accounts[0];
  return { account, accounts, select, query };
}
