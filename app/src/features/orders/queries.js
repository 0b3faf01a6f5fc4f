import { useMutation } from '@tanstack/react-query';
import { useApiQuery, usePolling } from '../../hooks';
import { api } from '../../services/api';
import { refresh, refreshAccount } from '../../services/cache/queryClient';
import { useAccountAction, useAccountList } from '../accounts';

// In case an announcement is lost.
const RECHECK_MS = 60_000;

export const orderEndpoint = id => `/orders/${encodeURIComponent(id)}`;

export const useOrder = id => useApiQuery(['orders', id], orderEndpoint(id), { meta: usePolling(RECHECK_MS) });

export const useOrders = (accountId, tab, filter, options) =>
  useAccountList(accountId, 'orders', { params: { tab, ...filter }, meta: usePolling(RECHECK_MS), ...options });

export function useOrderTotals(accountId, tab, filter) {
  const params = { tab, ...filter };
  return useApiQuery(['accounts', accountId, 'order-totals', params], `/accounts/${accountId}/orders/totals`, {
    params,
    meta: usePolling(RECHECK_MS),
  });
}

export const refreshOrder = id => refresh({ queryKey: ['orders', id] });

export const useCancelOrder = order =>
  useMutation({
    mutationFn: () => api.post(`${orderEndpoint(order.id)}/cancel`),
    onSettled: () => Promise.all([refreshOrder(order.id), refreshAccount(order.account_id)]),
  });

/** Takes the newest order on show, so that one placed since is left alone. */
export const useCancelAll = account =>
  useAccountAction(account.id, newest => api.post(`/accounts/${account.id}/orders/cancel`, { up_to_id: newest.id }));
