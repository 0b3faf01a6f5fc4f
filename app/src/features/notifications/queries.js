import { usePagedQuery, usePolling } from '../../hooks';
import { api } from '../../services/api';
import { queryClient } from '../../services/cache/queryClient';

const queryKey = ['notifications'];

export const useNotifications = () =>
  usePagedQuery({ queryKey, path: '/notifications', params: { limit: 30 }, meta: usePolling() });

export const refreshNotifications = () => queryClient.invalidateQueries({ queryKey });

/** Without `ids`, marks them all. */
export const markRead = ids => api.post('/notifications/read', { ids }).then(refreshNotifications);

export const fetchUnshown = async () =>
  (await api.get('/notifications', { params: { unshown: true, limit: 200 } })).items;
export const markShown = ids => api.post('/notifications/shown', { ids });
