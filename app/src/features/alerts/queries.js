import { useMutation } from '@tanstack/react-query';
import { useApiQuery, usePolling, useSocketEvent } from '../../hooks';
import { api } from '../../services/api';
import { queryClient } from '../../services/cache/queryClient';

const queryKey = ['alerts'];
// One page holds as many alerts as a user can have.
const params = { limit: 200 };

const refresh = () => queryClient.invalidateQueries({ queryKey });
const useChange = mutationFn => useMutation({ mutationFn, onSuccess: refresh });

export const useAlerts = () => useApiQuery(queryKey, '/alerts', { params, meta: usePolling() });
export const useCreateAlert = () => useChange(alert => api.post('/alerts', alert));
export const useRearmAlert = () => useChange(id => api.post(`/alerts/${id}/rearm`));
export const useDeleteAlert = () => useChange(id => api.delete(`/alerts/${id}`));

export function AlertListener() {
  useSocketEvent('alert_fired', refresh);
  return null;
}
