import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';

export const confirmationPath = (orderId, version) => `/orders/${orderId}/confirmations/${version}`;

/** With the order's `revision`, they are read again whenever the order changes. */
export const useConfirmations = ({ id, revision }, options) =>
  useQuery({
    queryKey: ['confirmations', id, revision],
    queryFn: () => api.get(`/orders/${id}/confirmations`),
    staleTime: 0,
    ...options,
  });
