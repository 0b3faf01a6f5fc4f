import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';

/** With the order's `revision`, they are read again whenever the order changes. */
export const useConfirmations = ({ id, revision }, options) =>
  useQuery({
    queryKey: ['confirmations', id, revision],
    queryFn: () => api.get(`/orders/${id}/confirmations`),
    staleTime: 0,
    ...options,
  });

export const confirmationFile = (orderId, { version, number }) => ({
  path: `/orders/${orderId}/confirmations/${version}/pdf`,
  filename: `confirmation-${number}.pdf`,
});
