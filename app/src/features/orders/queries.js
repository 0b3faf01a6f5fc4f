import { useMutation } from '@tanstack/react-query';
import { useApiQuery, usePolling } from '../../hooks';
import { api } from '../../services/api';
import { refresh, refreshAccount } from '../../services/cache/queryClient';
import { useAccountList } from '../accounts';

// In case an announcement is lost.
const RECHECK_MS = 60_000;

export const orderEndpoint = id => `/orders/${encodeURIComponent(id)}`;

export const useOrder = id => useApiQuery(['orders', id], orderEndpoint(id), { meta: usePolling(RECHECK_MS) });

export const useOrders = (accountId, tab, symbol) =>
  useAccountList(accountId, 'orders', { params: { tab, symbol }, meta: usePolling(RECHECK_MS) });

export const refreshOrder = id => refresh({ queryKey: ['orders', id] });

export const useCancelOrder = order =>
  useMutation({
    mutationFn: () => api.post(`${orderEndpoint(order.id)}/cancel`),
    onSettled: () => Promise.all([refreshOrder(order.id), refreshAccount(order.account_id)]),
  });
