import { useMutation, useQuery } from '@tanstack/react-query';
import { usePagedQuery, usePolling } from '../../hooks';
import { api } from '../../services/api';
import { refresh, refreshAccount } from '../../services/cache/queryClient';

// In case an announcement is lost.
const RECHECK_MS = 60_000;

export const orderPath = id => `/orders/${encodeURIComponent(id)}`;

export const useOrder = id =>
  useQuery({ queryKey: ['orders', id], queryFn: () => api.get(orderPath(id)), meta: usePolling(RECHECK_MS) });

export const useOrders = (accountId, tab) =>
  usePagedQuery({
    queryKey: ['accounts', accountId, 'orders', tab],
    path: `/accounts/${accountId}/orders`,
    params: { tab },
    meta: usePolling(RECHECK_MS),
  });

export const refreshOrder = id => refresh({ queryKey: ['orders', id] });

export const useCancelOrder = order =>
  useMutation({
    mutationFn: () => api.post(`${orderPath(order.id)}/cancel`),
    onSettled: () => Promise.all([refreshOrder(order.id), refreshAccount(order.account_id)]),
  });
