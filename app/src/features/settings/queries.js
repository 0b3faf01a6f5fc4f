import { useMutation, useQuery } from '@tanstack/react-query';
import { useApiQuery, usePolling } from '../../hooks';
import { api } from '../../services/api';
import { queryClient } from '../../services/cache/queryClient';
import { approvalKey } from '../../services/device/approvalKey';
import { showFailure } from '../../shared';

const useMine = name => useApiQuery(['me', name], `/me/${name}`, { staleTime: 0, meta: usePolling() });

export const useKeys = () => useMine('keys');
export const useRecoveries = () => useMine('recoveries');
export const useSessions = () => useMine('sessions');

/** What this device can approve with: null if only the password, undefined until known. */
export const useKeyKind = () =>
  useQuery({ queryKey: ['keyKind'], queryFn: approvalKey.kind, staleTime: 0, meta: { persist: false } }).data;

/** Whether this device holds one of `keys`. Undefined until known. */
export const useHoldsKey = keys =>
  useQuery({ queryKey: ['me', 'keys', keys], queryFn: () => approvalKey.isAmong(keys), meta: { persist: false } }).data;

// Ending a sign-in also removes that phone's key, so both lists are fetched again.
export const refreshSecurity = () => queryClient.invalidateQueries({ queryKey: ['me'] });

const useRevoke = endpoint =>
  useMutation({ mutationFn: () => api.delete(endpoint), onError: showFailure, onSettled: refreshSecurity });

export const useStopRecovery = () => useRevoke('/me/recoveries');
export const useRevokeKey = id => useRevoke(`/me/keys/${id}`);
/** Without an `id`, it ends every sign-in but this one. */
export const useEndSession = id => useRevoke(id ? `/me/sessions/${id}` : '/me/sessions');

export const changePassword = passwords => api.post('/me/password', passwords);
