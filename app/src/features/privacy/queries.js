import { useQuery } from '@tanstack/react-query';
import { useIsOnScreen, usePolling, useSocketEvent } from '../../hooks';
import { api } from '../../services/api';
import { refresh } from '../../services/cache/queryClient';

const DELETION = '/me/deletion-request';
const queryKey = ['me', 'deletion'];

export const EXPORT_FILE = { path: '/me/export', filename: 'brolga-data.json' };

export const fetchDeletion = () => api.get(DELETION);
export const requestDeletion = approval => api.post(DELETION, { approval });
export const cancelDeletion = () => api.delete(DELETION);
export const surrenderHolding = ({ account_id, symbol, qty }, approval) =>
  api.post(`/accounts/${account_id}/surrenders`, { symbol, qty, approval });

/** The user's request and what stands in its way, which a change to any of their accounts can alter. */
export function useDeletion() {
  useSocketEvent('account_update', () => refresh({ queryKey }));
  return useQuery({
    queryKey,
    queryFn: fetchDeletion,
    staleTime: 0,
    subscribed: useIsOnScreen(),
    meta: usePolling(),
  });
}
