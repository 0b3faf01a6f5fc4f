import { useQuery } from '@tanstack/react-query';
import { useIsOnScreen, usePolling, useSocketEvent } from '../../hooks';
import { api } from '../../services/api';
import { refresh } from '../../services/cache/queryClient';

export const DELETION_PATH = '/me/deletion-request';
const queryKey = ['me', 'deletion'];

/** The user's request and what stands in its way, which a change to any of their accounts can alter. */
export function useDeletion() {
  useSocketEvent('account_update', () => refresh({ queryKey }));
  return useQuery({
    queryKey,
    queryFn: () => api.get(DELETION_PATH),
    staleTime: 0,
    subscribed: useIsOnScreen(),
    meta: usePolling(),
  });
}
